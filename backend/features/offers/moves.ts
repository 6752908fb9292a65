import { Refusal } from "@incotro/domain/errors";
import { tryMove, type Negotiation, type OfferAction } from "@incotro/domain/negotiation";
import type { Side } from "@incotro/domain/people";
import { sql, type Updateable } from "kysely";

import type { Transaction } from "../../context";
import type { DealTables, OfferRow, RequestRow } from "../../db/tables/deals";
import { sideIn } from "../../privacy/sides";
import { notFound } from "../../refusals";
import { isOpen, lockRequest } from "../requests/lifecycle";

export type OfferChanges = Updateable<DealTables["offers"]>;

/** A move that the table allows, on an offer whose request is locked. */
export interface Move {
  offer: OfferRow;
  request: RequestRow;
  by: Side;
  action: OfferAction;
  next: Negotiation;
}

export function tellOfOffer(tx: Transaction, offer: OfferRow, request: RequestRow): void {
  tx.tell([request.customer_id, offer.carrier_id], {
    resource: "offer",
    id: offer.id,
    requestId: request.id,
  });
}

/** Changes the live offers of a locked request: all of them, or one. Each change is a new version. */
export async function updateLiveOffers(
  tx: Transaction,
  request: RequestRow,
  changes: OfferChanges,
  onlyOfferId?: string,
): Promise<OfferRow[]> {
  const offers = await tx.db
    .updateTable("offers")
    .set({ ...changes, version: sql`version + 1`, updated_at: tx.now() })
    .where((eb) => eb.and({ request_id: request.id, id: onlyOfferId }))
    .where("live", "=", sql.lit(1))
    .returningAll()
    .execute();
  for (const offer of offers) tellOfOffer(tx, offer, request);
  return offers;
}

/** Refuses unless the user may take this action now, on the `version` that they saw. */
export async function beginMove(
  tx: Transaction,
  userId: string,
  offerId: string,
  action: OfferAction,
  version?: number,
): Promise<Move> {
  const read = tx.db.selectFrom("offers").selectAll().where("id", "=", offerId);
  const request = await lockRequest(tx, (await read.executeTakeFirstOrThrow(notFound)).request_id);
  // Read again: it may have changed while we waited for the lock.
  const offer = await read.executeTakeFirstOrThrow(notFound);

  const by = sideIn({ customer_id: request.customer_id, carrier_id: offer.carrier_id }, userId);
  const outcome = tryMove(offer, by, action);
  if ("refusal" in outcome) throw new Refusal(outcome.refusal);
  if (!isOpen(tx, request)) throw new Refusal("request_closed");
  if (version !== undefined && version !== offer.version) throw new Refusal("offer_changed");
  return { offer, request, by, action, next: outcome.next };
}

export async function finishMove(
  tx: Transaction,
  { next, ...move }: Move,
  changes?: OfferChanges,
): Promise<void> {
  for (const offer of await updateLiveOffers(
    tx,
    move.request,
    { ...changes, ...next },
    move.offer.id,
  )) {
    await tx.announce("offer.moved", { ...move, offer });
  }
}

/** When its trip is cancelled, an accepted offer ends as if that side had ended it. */
export async function undoAcceptance(
  tx: Transaction,
  request: RequestRow,
  offerId: string,
  by: Side,
): Promise<void> {
  const offer = await tx.db
    .updateTable("offers")
    .set({ status: by === "carrier" ? "withdrawn" : "declined", updated_at: tx.now() })
    .where("id", "=", offerId)
    .returningAll()
    .executeTakeFirstOrThrow();
  tellOfOffer(tx, offer, request);
}
