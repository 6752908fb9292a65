import type { ClientInput } from "@incotro/domain/api/endpoints";
import type { TripStatus } from "@incotro/domain/trip-rules";
import type { FieldErrors } from "@incotro/domain/validation";
import AsyncStorage from "@react-native-async-storage/async-storage";
import uuid from "react-native-uuid";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import type { ApiErrorCode } from "@/services/api-error";
import { accountIdOf, useSession } from "./session";

/** `file` names a copy in `PhotoFiles`. `url` is set once it is uploaded, so that happens once. */
export interface OutboxPhoto {
  file?: string;
  url?: string;
}

type WithoutPhotos<Body> = Body extends unknown ? Omit<Body, "photos"> : never;

export interface OutboxBodies {
  request: WithoutPhotos<ClientInput<"POST /requests">["body"]>;
  message: { threadId: string; text: string };
  tripStep: { tripId: string; status: TripStatus };
}
export type OutboxKind = keyof OutboxBodies;

export interface OutboxRefusal {
  code: ApiErrorCode | "stale_emergency";
  fields?: FieldErrors;
}

export type OutboxItem<Kind extends OutboxKind = OutboxKind> = {
  [Each in Kind]: {
    /** Also the id of the request or message, so that sending it twice creates one. */
    id: string;
    kind: Each;
    body: OutboxBodies[Each];
    photos: OutboxPhoto[];
    /** Null when written while signed out. */
    ownerId: string | null;
    queuedAt: string;
    /** While set, the item waits for the user and is not sent. */
    refusal?: OutboxRefusal;
  };
}[Kind];

interface Outbox {
  /** Oldest first. */
  items: OutboxItem[];
}

/** The stored format is described in docs/offline.md. A new version needs a `migrate`. */
export const useOutboxStore = create<Outbox>()(
  persist((): Outbox => ({ items: [] }), {
    name: "outbox",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** The share sent of each file that is being uploaded. Apart, so that progress is never stored. */
export const useUploads = create<Record<string, number | undefined>>(() => ({}));

export function belongsTo(accountId: string | null, item: OutboxItem): boolean {
  return item.ownerId === null || item.ownerId === accountId;
}

function queue<Kind extends OutboxKind>(
  kind: Kind,
  id: string,
  body: OutboxBodies[Kind],
  photos: OutboxPhoto[],
): void {
  const ownerId = accountIdOf(useSession.getState());
  const item = { id, kind, body, photos, ownerId, queuedAt: new Date().toISOString() };
  useOutboxStore.setState(({ items }) => ({
    items: [...items.filter((other) => other.id !== id), item as OutboxItem],
  }));
}

export function queueRequest(body: OutboxBodies["request"], photos: OutboxPhoto[] = []): void {
  queue("request", body.id, body, photos);
}

export function queueMessage(body: OutboxBodies["message"], photo?: OutboxPhoto): void {
  queue("message", uuid.v4(), body, photo ? [photo] : []);
}

/** The id is the step's own, so a double tap queues it once. */
export function queueTripStep(body: OutboxBodies["tripStep"], photos: OutboxPhoto[] = []): void {
  queue("tripStep", `${body.tripId}:${body.status}`, body, photos);
}

export function findItem(id: string): OutboxItem | undefined {
  return useOutboxStore.getState().items.find((item) => item.id === id);
}

export function changeItem(
  id: string,
  changes: Partial<Pick<OutboxItem, "photos" | "queuedAt" | "refusal">>,
): void {
  useOutboxStore.setState(({ items }) => ({
    items: items.map((item) => (item.id === id ? { ...item, ...changes } : item)),
  }));
}

/** Takes an item out and gives it. Its photo files are then the caller's. */
export function removeItem(id: string): OutboxItem | undefined {
  const removed = findItem(id);
  useOutboxStore.setState(({ items }) => ({ items: items.filter((item) => item !== removed) }));
  return removed;
}

/** Sends a refused item again, as if it had just been written. */
export function retryItem(id: string): void {
  changeItem(id, { refusal: undefined, queuedAt: new Date().toISOString() });
}
