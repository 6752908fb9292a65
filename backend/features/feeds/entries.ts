import { isEmergency, type Cargo } from "@incotro/domain/cargo";
import { requestKeys } from "@incotro/domain/matching";

import type { Transaction } from "../../context";
import type { RequestRow } from "../../db/tables/deals";

/** Every emergency is listed under this key, and again under it followed by its county. */
export const EMERGENCY_KEY = "!";

export function feedKeysOf(
  request: Pick<RequestRow, "type" | "details" | "pickup" | "dropoff">,
): string[] {
  const keys = requestKeys(request);
  if (!isEmergency(request as Cargo)) return keys;
  const { county } = request.pickup;
  return [...keys, EMERGENCY_KEY, ...(county ? [EMERGENCY_KEY + county] : [])];
}

export async function removeFromFeeds({ db }: Transaction, request: RequestRow): Promise<void> {
  await db.deleteFrom("feed_entries").where("request_id", "=", request.id).execute();
}

export async function addToFeeds({ db }: Transaction, request: RequestRow): Promise<void> {
  const { id, seq, customer_id, type, pickup, expires_at } = request;
  const entry = { request_id: id, seq, customer_id, type, county: pickup.county, expires_at };
  await db
    .insertInto("feed_entries")
    .values(feedKeysOf(request).map((key) => ({ key, ...entry })))
    .execute();
}
