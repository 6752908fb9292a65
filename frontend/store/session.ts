import type { User } from "@incotro/domain/accounts";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";

interface Session {
  /** Held in memory only. Between runs it rests in the token store. */
  token: string | null;
  /** Whose data is on this device. Outlives an expired token, so that unsent work does too. */
  user: User | null;
  setupDone: boolean;
  /** The side that the user last worked on, where the app next opens. */
  startTab: "Home" | "Carrier";
  /** A screen to open once signed in. Stored, as fetching the e-mail code may close the app. */
  destination: { name: string; params?: object } | null;
}

export const NO_SESSION: Session = {
  token: null,
  user: null,
  setupDone: false,
  startTab: "Home",
  destination: null,
};

export const useSession = create<Session>()(
  persist(() => NO_SESSION, {
    name: "session",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    partialize: ({ user, setupDone, startTab, destination }) => ({
      user,
      setupDone,
      startTab,
      destination,
    }),
    skipHydration: true,
  }),
);

export type SessionStage = "signedOut" | "setup" | "ready";

export function stageOf({ token, user, setupDone }: Session): SessionStage {
  if (!token || !user) return "signedOut";
  return setupDone && user.displayName && user.phone ? "ready" : "setup";
}

/** The signed-in account, if there is one. */
export function accountIdOf({ token, user }: Session): string | null {
  return token && user ? user.id : null;
}

/** Leaves the screens that follow signing in. The profile must be complete by then. */
export function finishSetup(): void {
  useSession.setState({ setupDone: true });
}

export function startNextTimeOn(startTab: Session["startTab"]): void {
  useSession.setState({ startTab });
}

/** The server no longer knows this token. A late answer to an older one changes nothing. */
export function expireSession(token: string): void {
  if (useSession.getState().token === token) useSession.setState({ token: null });
}

export function updateUser(user: User): void {
  if (useSession.getState().user?.id === user.id) useSession.setState({ user });
}
