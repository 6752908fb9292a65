import { sql } from "kysely";

import type { Transaction } from "../../context";
import type { RequestRow } from "../../db/tables/deals";
import { lockRequest } from "../requests/lifecycle";
import { updateLiveOffers } from "./moves";

export async function lapseOffersOn(tx: Transaction, request: RequestRow): Promise<void> {
  const offers = await updateLiveOffers(tx, request, { status: "declined" });
  if (offers.length > 0) await tx.announce("offers.lapsed", { offers, request });
}

export async function unsettleOffersOn(tx: Transaction, request: RequestRow): Promise<void> {
  const offers = await updateLiveOffers(tx, request, { stage: "awaiting_confirmation" });
  if (offers.length > 0) await tx.announce("offers.unsettled", { offers, request });
}

/** Ends a carrier's live offers, to everyone or to one customer, with no notification. */
export async function dropOffersBy(
  tx: Transaction,
  status: "withdrawn" | "declined",
  carrierId: string,
  customerId?: string,
): Promise<void> {
  const offers = await tx.db
    .selectFrom("offers")
    .innerJoin("requests", "requests.id", "request_id")
    .select(["offers.id", "request_id"])
    .where((eb) => eb.and({ carrier_id: carrierId, customer_id: customerId }))
    .where("live", "=", sql.lit(1))
    .orderBy("request_id")
    .execute();
  for (const offer of offers) {
    await updateLiveOffers(tx, await lockRequest(tx, offer.request_id), { status }, offer.id);
  }
}
