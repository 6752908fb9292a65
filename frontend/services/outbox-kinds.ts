import type { Message } from "@incotro/domain/chat";
import { LIMITS } from "@incotro/domain/limits";
import type { TransportRequest } from "@incotro/domain/requests";
import type { Trip } from "@incotro/domain/trips";
import type { OutboxItem, OutboxKind } from "@/store/outbox";
import { api } from "./api";
import { errorCode } from "./api-error";
import { emit } from "./socket";

export interface OutboxAnswers {
  request: TransportRequest;
  message: Message;
  tripStep: Trip;
}

interface Delivery<Kind extends OutboxKind> {
  /** Items in one lane go out in order. Lanes don't wait for one another. */
  lane: (item: OutboxItem<Kind>) => string;
  /** Harmless to repeat, since an answer can be lost after the server has acted. */
  send: (item: OutboxItem<Kind>, photoUrls: string[]) => Promise<OutboxAnswers[Kind]>;
}

const deliveries: { [Kind in OutboxKind]: Delivery<Kind> } = {
  request: {
    // A call for help never waits behind another request's photos.
    lane: ({ body }) => (body.type === "assistance" ? "emergencies" : "requests"),
    send: ({ body }, photos) => api("POST /requests", { body: { ...body, photos } }),
  },
  message: {
    lane: ({ body }) => body.threadId,
    send: ({ id, body }, [photoUrl]) => emit("message:send", { ...body, id, photoUrl }),
  },
  tripStep: {
    lane: ({ body }) => body.tripId,
    async send({ body: { tripId, status } }, photos) {
      const params = { id: tripId };
      try {
        return await api("POST /trips/:id/status", { params, body: { status, photos } });
      } catch (error) {
        if (errorCode(error) !== "trip_step_out_of_order") throw error;
        const trip = await api("GET /trips/:id", { params });
        const alreadyTaken = trip.events.some((event) => event.status === status);
        if (alreadyTaken) return trip;
        throw error;
      }
    },
  },
};

export function laneOf<Kind extends OutboxKind>(item: OutboxItem<Kind>): string {
  return deliveries[item.kind].lane(item);
}

export function deliver<Kind extends OutboxKind>(
  item: OutboxItem<Kind>,
  photoUrls: string[],
): Promise<OutboxAnswers[Kind]> {
  return deliveries[item.kind].send(item, photoUrls);
}

/** The driver may have been helped since, so it is not sent without asking. */
export function isStaleEmergency(item: OutboxItem, now: number): boolean {
  if (item.kind !== "request" || item.body.type !== "assistance") return false;
  return now - Date.parse(item.queuedAt) > LIMITS.staleEmergencyMinutes * 60_000;
}
