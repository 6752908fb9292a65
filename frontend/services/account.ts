import type { SignedIn } from "@incotro/domain/accounts";
import { Image } from "expo-image";
import { clearDrafts, useDrafts } from "@/store/drafts";
import { useMessageDrafts } from "@/store/message-drafts";
import { useOutboxStore } from "@/store/outbox";
import { NO_SESSION, useSession } from "@/store/session";
import type { Services } from "./services";
import { eraseCache, restoreCache } from "./stored-cache";

/** Brings back all that the last run left, so that the first screen needs no connection. */
export async function restoreAccount({ tokenStore }: Services): Promise<void> {
  const [token] = await Promise.all([
    // A keystore that has lost its key can't be read, which only means signing in again.
    tokenStore.read().catch(() => null),
    useSession.persist.rehydrate(),
    useOutboxStore.persist.rehydrate(),
    useDrafts.persist.rehydrate(),
    useMessageDrafts.persist.rehydrate(),
  ]);
  const { user } = useSession.getState();
  if (!token || !user) return;
  await restoreCache(user.id);
  useSession.setState({ token });
}

export async function signIn(services: Services, { token, user }: SignedIn): Promise<void> {
  const previous = useSession.getState();
  const returning = previous.user?.id === user.id;
  if (previous.user && !returning) await eraseAccountData(services);
  await services.tokenStore.write(token);
  useSession.setState({ token, user, setupDone: returning && previous.setupDone });
}

/** Removes the stored token when a session ends, by signing out or by a 401. Returns how to stop. */
export function dropEndedTokens({ tokenStore }: Services): () => void {
  return useSession.subscribe(({ token }, before) => {
    if (before.token && !token) void tokenStore.remove();
  });
}

/** Signs out on this device, and leaves nothing of the account on it. */
export async function forgetAccount(services: Services): Promise<void> {
  useSession.setState(NO_SESSION);
  useOutboxStore.setState({ items: [] });
  await eraseAccountData(services);
}

async function eraseAccountData({ photoFiles, removeSavedJson }: Services): Promise<void> {
  // An emergency written while signed out belongs to whoever signs in next.
  useOutboxStore.setState(({ items }) => ({ items: items.filter((item) => !item.ownerId) }));
  clearDrafts();
  useMessageDrafts.setState({}, true);
  await Promise.all([eraseCache(), photoFiles.removeAll(), Image.clearDiskCache()]);
  removeSavedJson?.();
}
