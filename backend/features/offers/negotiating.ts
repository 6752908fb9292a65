import { dayAt } from "@incotro/domain/days";
import { Refusal } from "@incotro/domain/errors";
import { toMinorUnits } from "@incotro/domain/money";
import {
  timingErrors,
  type AgreeInput,
  type CounterInput,
  type NewOffer,
  type Offer,
  type OfferTiming,
} from "@incotro/domain/offers";
import { refuseFields } from "@incotro/domain/validation";
import { sql } from "kysely";

import type { Context, Transaction } from "../../context";
import type { OfferRow, RequestRow, StoredHistoryEntry } from "../../db/tables/deals";
import { blockedBetween, isVerifiedCarrier } from "../../privacy/standing";
import { isOpen, lockRequest } from "../requests/lifecycle";
import { beginMove, finishMove, tellOfOffer } from "./moves";
import { readOffer } from "./reading";

type TimingColumns = Pick<OfferRow, "pickup_date" | "delivery_date" | "eta_minutes">;

/** What must hold each time that a carrier names a price. Gives the timing to store with it. */
async function checkPromise(
  tx: Transaction,
  carrierId: string,
  request: RequestRow,
  timing: OfferTiming,
): Promise<TimingColumns> {
  const { verified, blocked } = await tx.db
    .selectNoFrom([
      isVerifiedCarrier(carrierId).as("verified"),
      blockedBetween(carrierId, request.customer_id).as("blocked"),
    ])
    .executeTakeFirstOrThrow();
  if (!verified) throw new Refusal("carrier_not_verified");
  if (blocked) throw new Refusal("blocked");

  const today = dayAt(tx.now(), request.time_zone);
  refuseFields(timingErrors(timing, today, { type: request.type, dateFrom: request.date_from }));
  return {
    pickup_date: timing.pickupDate,
    delivery_date: timing.deliveryDate,
    eta_minutes: request.type === "assistance" ? (timing.etaMinutes ?? null) : null,
  };
}

function timingOf(offer: OfferRow, changes: Partial<OfferTiming>): OfferTiming {
  return {
    pickupDate: changes.pickupDate ?? offer.pickup_date,
    deliveryDate: changes.deliveryDate ?? offer.delivery_date,
    etaMinutes: changes.etaMinutes ?? offer.eta_minutes ?? undefined,
  };
}

function priceNamed(
  tx: Transaction,
  history: StoredHistoryEntry[],
  entry: Omit<StoredHistoryEntry, "at">,
): { price_minor: number; history: string } {
  return {
    price_minor: entry.priceMinor,
    history: JSON.stringify([...history, { ...entry, at: tx.now() }]),
  };
}

export function makeOffer(ctx: Context, carrierId: string, input: NewOffer): Promise<Offer> {
  return ctx.transaction(async (tx) => {
    const request = await lockRequest(tx, input.requestId);
    if (request.customer_id === carrierId) throw new Refusal("own_request");
    if (!isOpen(tx, request)) throw new Refusal("request_closed");

    const offer = await tx.db
      .insertInto("offers")
      .values({
        ...(await checkPromise(tx, carrierId, request, input)),
        ...priceNamed(tx, [], {
          by: "carrier",
          kind: "offer",
          priceMinor: toMinorUnits(input.price),
          note: input.note,
        }),
        request_id: request.id,
        carrier_id: carrierId,
        currency: input.currency,
        status: "pending",
        stage: "customer_turn",
        updated_at: tx.now(),
      })
      .onConflict((conflict) =>
        conflict.columns(["request_id", "carrier_id"]).where("live", "=", sql.lit(1)).doNothing(),
      )
      .returningAll()
      .executeTakeFirstOrThrow(() => new Refusal("offer_exists"));
    tellOfOffer(tx, offer, request);
    await tx.announce("offer.made", { offer, request });
    return readOffer(tx, carrierId, offer.id);
  });
}

export function counterOffer(
  ctx: Context,
  userId: string,
  offerId: string,
  input: CounterInput,
): Promise<Offer> {
  return ctx.transaction(async (tx) => {
    const move = await beginMove(tx, userId, offerId, "counter");
    const { offer, request, by } = move;
    await finishMove(tx, move, {
      ...(by === "carrier" && (await checkPromise(tx, userId, request, timingOf(offer, input)))),
      ...priceNamed(tx, offer.history, {
        by,
        kind: "counter",
        priceMinor: toMinorUnits(input.price),
        note: input.note,
      }),
    });
    return readOffer(tx, userId, offerId);
  });
}

export function agreeToOffer(
  ctx: Context,
  carrierId: string,
  offerId: string,
  input: AgreeInput,
): Promise<Offer> {
  return ctx.transaction(async (tx) => {
    const move = await beginMove(tx, carrierId, offerId, "agree", input.version);
    const { offer, request, by } = move;
    await finishMove(tx, move, {
      ...(await checkPromise(tx, carrierId, request, timingOf(offer, input))),
      ...priceNamed(tx, offer.history, {
        by,
        kind: "agree",
        priceMinor: offer.price_minor,
        note: "",
      }),
    });
    return readOffer(tx, carrierId, offerId);
  });
}

export function endOffer(
  ctx: Context,
  userId: string,
  offerId: string,
  action: "decline" | "withdraw",
): Promise<Offer> {
  return ctx.transaction(async (tx) => {
    await finishMove(tx, await beginMove(tx, userId, offerId, action));
    return readOffer(tx, userId, offerId);
  });
}
