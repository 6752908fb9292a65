import type { Message } from "@incotro/domain/chat";
import type { OfferHistoryEntry } from "@incotro/domain/offers";
import type { OutboxItem } from "@/store/outbox";

export type ThreadEntry = { key: string; at: string } & (
  | { kind: "day" }
  | { kind: "message"; message: Message }
  | { kind: "move"; move: OfferHistoryEntry }
  | { kind: "unsent"; item: OutboxItem<"message"> }
);

interface ThreadContent {
  /** Newest first. */
  messages: Message[];
  hasOlderMessages: boolean;
  /** Oldest first, as is `unsent`. */
  moves: OfferHistoryEntry[];
  unsent: OutboxItem<"message">[];
}

function localDay(instant: string | number): number {
  return new Date(instant).setHours(0, 0, 0, 0);
}

export function isSameDay(one: string | number, other: string | number): boolean {
  return localDay(one) === localDay(other);
}

/** All that a thread shows, newest first: each day's entries are followed by its separator. */
export function threadEntries(content: ThreadContent): ThreadEntry[] {
  const { messages, hasOlderMessages, moves, unsent } = content;
  const entries = messages.map((message): ThreadEntry => ({
    kind: "message",
    key: message.id,
    at: message.sentAt,
    message,
  }));

  // Messages keep the server's order. Moves on the offer are slotted between them by time.
  moves.forEach((move, index) => {
    const place = entries.findIndex(({ at }) => Date.parse(at) <= Date.parse(move.at));
    const entry: ThreadEntry = { kind: "move", key: `move-${index}`, at: move.at, move };
    if (place !== -1) entries.splice(place, 0, entry);
    else if (!hasOlderMessages) entries.push(entry);
  });

  for (const item of unsent) {
    // With its acknowledgement lost, a message is both stored and still queued.
    if (messages.some(({ id }) => id === item.id)) continue;
    const newest = entries[0]?.at ?? item.queuedAt;
    const at = Date.parse(newest) > Date.parse(item.queuedAt) ? newest : item.queuedAt;
    entries.unshift({ kind: "unsent", key: item.id, at, item });
  }

  const days = entries.map(({ at }) => localDay(at));
  return entries.flatMap((entry, index): ThreadEntry[] => {
    const isOldest = index === entries.length - 1;
    const opensDay = isOldest ? !hasOlderMessages : days[index] !== days[index + 1];
    return opensDay ? [entry, { kind: "day", key: `day-${entry.key}`, at: entry.at }] : [entry];
  });
}
