import { onlineManager } from "@tanstack/react-query";
import { belongsTo, changeItem, useOutboxStore, type OutboxItem } from "@/store/outbox";
import { isRefusal } from "./api-error";
import { createListeners } from "./listeners";
import { deliver, isStaleEmergency, laneOf, type OutboxAnswers } from "./outbox-kinds";
import { discardItem, forgetUploads, namesSweptPhoto, uploadItemPhoto } from "./outbox-photos";
import type { PhotoFiles } from "./photo-files";

const FIRST_RETRY_MS = 1_000;
const LONGEST_RETRY_MS = 30_000;

const sent = createListeners<OutboxAnswers>();

/** Hears the server's answer just before the item leaves the outbox, so that no row blinks. */
export const onSent = sent.on;

export interface OutboxSender {
  /** Tries every waiting item now. */
  wake: () => void;
  stop: () => void;
}

/** Sends an account's outbox, and whatever joins it, until stopped. */
export function startOutboxSender(accountId: string, photoFiles: PhotoFiles): OutboxSender {
  const busyLanes = new Set<string>();
  const restingLanes = new Map<string, ReturnType<typeof setTimeout>>();
  const failuresByLane = new Map<string, number>();
  const uploadedAgain = new Set<string>();
  let stopped = false;

  /** One upload, or the item itself: between steps the user may still take it back. */
  async function step(item: OutboxItem): Promise<void> {
    if (isStaleEmergency(item, Date.now())) {
      return changeItem(item.id, { refusal: { code: "stale_emergency" } });
    }
    const file = item.photos.find((photo) => !photo.url)?.file;
    if (file) return uploadItemPhoto(photoFiles, item.id, file);

    const photoUrls = item.photos.flatMap((photo) => photo.url ?? []);
    const answer = await deliver(item, photoUrls);
    if (!stopped) sent.tell(item.kind, answer);
    await discardItem(photoFiles, item.id);
  }

  function rest(lane: string): void {
    const failures = failuresByLane.get(lane) ?? 0;
    failuresByLane.set(lane, failures + 1);
    const delay = Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS);
    const resume = (): void => {
      restingLanes.delete(lane);
      advance();
    };
    restingLanes.set(lane, setTimeout(resume, delay));
  }

  function handleFailure(item: OutboxItem, error: unknown): void {
    if (!isRefusal(error)) {
      if (!stopped) rest(laneOf(item));
    } else if (namesSweptPhoto(error) && !uploadedAgain.has(item.id)) {
      uploadedAgain.add(item.id);
      forgetUploads(item);
    } else {
      changeItem(item.id, { refusal: { code: error.code, fields: error.fields } });
    }
  }

  async function work(lane: string, item: OutboxItem): Promise<void> {
    busyLanes.add(lane);
    try {
      await step(item);
      failuresByLane.delete(lane);
    } catch (error) {
      handleFailure(item, error);
    }
    busyLanes.delete(lane);
    advance();
  }

  /** Starts on the oldest waiting item of each free lane. */
  function advance(): void {
    if (stopped) return;
    for (const item of useOutboxStore.getState().items) {
      if (item.refusal || !belongsTo(accountId, item)) continue;
      const lane = laneOf(item);
      if (!busyLanes.has(lane) && !restingLanes.has(lane)) void work(lane, item);
    }
  }

  function wake(): void {
    restingLanes.forEach((timer) => clearTimeout(timer));
    restingLanes.clear();
    advance();
  }

  const stopWatchingItems = useOutboxStore.subscribe(advance);
  const stopWatchingConnection = onlineManager.subscribe((online) => online && wake());
  advance();

  return {
    wake,
    stop() {
      stopped = true;
      stopWatchingItems();
      stopWatchingConnection();
      restingLanes.forEach((timer) => clearTimeout(timer));
    },
  };
}
