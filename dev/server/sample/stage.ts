import { randomUUID } from "node:crypto";

import { clientFor } from "@incotro/backend/test/client";
import { photoForm } from "@incotro/backend/test/samples";
import type { Cargo } from "@incotro/domain/cargo";
import { addDays, dayAt, HOME_TIME_ZONE } from "@incotro/domain/days";
import type { ErrorBody } from "@incotro/domain/errors";
import type { NewOffer, Offer } from "@incotro/domain/offers";
import type { PlaceInput } from "@incotro/domain/places";
import type { TransportRequest } from "@incotro/domain/requests";
import type { Trip } from "@incotro/domain/trips";
import type { DurationLikeObject } from "luxon";
import { io } from "socket.io-client";

import type { PersonName } from "./people";
import { drawPicture, type PictureName } from "./pictures";

export type Posting = Cargo & {
  pickup: PlaceInput;
  dropoff?: PlaceInput;
  /** The first and last day, counted from the day of posting. */
  days?: [number, number];
  pictures?: PictureName[];
  description?: string;
};

/** Overall, punctuality, care and communication, and a comment. */
export type Verdict = [number, number, number, number, string];

/** What the sample stories are played with. */
export type Stage = Record<PersonName, Actor> & {
  /** Sets the server's clock that far before the present. */
  ago: (duration: DurationLikeObject) => Promise<void>;
};

/** Someone signed in, who does everything through the public API as the app would. */
export class Actor {
  readonly call: ReturnType<typeof clientFor>["call"];

  constructor(
    private readonly serverUrl: string,
    private readonly token: string,
    private readonly now: () => Date,
  ) {
    this.call = clientFor(serverUrl, token).call;
  }

  day(fromToday: number): string {
    return addDays(dayAt(this.now(), HOME_TIME_ZONE), fromToday);
  }

  async post({ days = [1, 3], pictures, ...content }: Posting): Promise<TransportRequest> {
    const always = { id: randomUUID(), photos: await this.upload(pictures) };
    if (content.type === "assistance")
      return this.call("POST /requests", { body: { ...always, ...content } });
    const journey = {
      dropoff: content.dropoff ?? content.pickup,
      dateFrom: this.day(days[0]),
      dateTo: this.day(days[1]),
    };
    return this.call("POST /requests", { body: { ...always, ...content, ...journey } });
  }

  offer(request: TransportRequest, price: number, terms?: Partial<NewOffer>): Promise<Offer> {
    const dates = { pickupDate: request.dateFrom, deliveryDate: request.dateTo };
    return this.call("POST /offers", {
      body: { requestId: request.id, price, currency: "RON", ...dates, ...terms },
    });
  }

  counter(offer: Offer, price: number, note: string): Promise<Offer> {
    return this.call("POST /offers/:id/counter", { params: offer, body: { price, note } });
  }

  accept(offer: Offer): Promise<Trip> {
    return this.call("POST /offers/:id/accept", {
      params: offer,
      body: { version: offer.version },
    });
  }

  async step(trip: Trip, status: Trip["status"], ...pictures: PictureName[]): Promise<void> {
    await this.call("POST /trips/:id/status", {
      params: trip,
      body: { status, photos: await this.upload(pictures) },
    });
  }

  async review(
    trip: Trip,
    [overall, punctuality, care, communication, comment]: Verdict,
  ): Promise<void> {
    await this.call("POST /reviews", {
      body: { tripId: trip.id, overall, punctuality, care, communication, comment },
    });
  }

  async say(
    { threadId }: { threadId: string },
    text: string,
    picture?: PictureName,
  ): Promise<void> {
    const [photoUrl] = await this.upload(picture && [picture]);
    const socket = io(this.serverUrl, {
      auth: { token: this.token },
      transports: ["websocket"],
      forceNew: true,
      ackTimeout: 30_000,
    });
    try {
      const answer: Partial<ErrorBody> = await socket.emitWithAck("message:send", {
        id: randomUUID(),
        threadId,
        text,
        photoUrl,
      });
      if (answer.error) throw new Error(answer.error.message);
      await socket.emitWithAck("message:read", { threadId });
    } finally {
      socket.close();
    }
  }

  private upload(pictures: PictureName[] = []): Promise<string[]> {
    return Promise.all(
      pictures.map(async (name) => {
        const body = photoForm(await drawPicture(name));
        return (await this.call("POST /media", { body })).url;
      }),
    );
  }
}
