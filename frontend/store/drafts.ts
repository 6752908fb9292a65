import { LIMITS } from "@incotro/domain/limits";
import type { RequestContent } from "@incotro/domain/requests";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { isBlank, type RequestDraft } from "@/utils/request-draft";
import { queueRequest } from "./outbox";

interface Drafts {
  request: RequestDraft | null;
  /** Apart, so that a call for help never has to ask about replacing anything. */
  emergency: { draft: RequestDraft; savedAt: number } | null;
}

const NO_DRAFTS: Drafts = { request: null, emergency: null };

/** A change to `RequestDraft` needs a new version and a `migrate`. */
export const useDrafts = create<Drafts>()(
  persist(() => NO_DRAFTS, {
    name: "drafts",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Reads it without subscribing, as it changes with each key that is typed. */
export function storedRequestDraft(): RequestDraft | null {
  return useDrafts.getState().request;
}

export function saveRequestDraft(draft: RequestDraft | null): void {
  useDrafts.setState({ request: draft && !isBlank(draft) ? draft : null });
}

export function saveEmergencyDraft(draft: RequestDraft): void {
  useDrafts.setState({ emergency: isBlank(draft) ? null : { draft, savedAt: Date.now() } });
}

/** An older one names a road that the driver has long left. */
export function recentEmergencyDraft(): RequestDraft | undefined {
  const { emergency } = useDrafts.getState();
  const isRecent =
    emergency && Date.now() - emergency.savedAt < LIMITS.staleEmergencyMinutes * 60_000;
  return isRecent ? emergency.draft : undefined;
}

/** Moves a checked draft to the outbox: the one way that a request is published. */
export function publishDraft(
  slot: keyof Drafts,
  draft: RequestDraft,
  content: RequestContent,
): void {
  const { id, emptyVehicleId, photos } = draft;
  // The server ignores the places' names. They are for showing while the request waits.
  const pickup = { ...draft.pickup, ...content.pickup };
  const dropoff = content.dropoff && { dropoff: { ...draft.dropoff, ...content.dropoff } };
  queueRequest({ ...content, id, emptyVehicleId, pickup, ...dropoff }, photos);
  useDrafts.setState({ [slot]: null });
}

export function clearDrafts(): void {
  useDrafts.setState(NO_DRAFTS);
}
