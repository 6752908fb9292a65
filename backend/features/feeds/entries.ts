import { isEmergency, type Cargo } from "@incotro/domain/cargo";
import { requestKeys } from "@incotro/domain/matching";

import type { Transaction } from "../../context";
import type { RequestRow } from "../../db/tables/deals";
import type { FeedTables } from "../../db/tables/feeds";

/** Every emergency is listed under this key, and again under it followed by its county. */
export const EMERGENCY_KEY = "!";

export function entriesOf(request: RequestRow): FeedTables["feed_entries"][] {
  const { id, seq, customer_id, type, expires_at } = request;
  const { county } = request.pickup;
  const keys = requestKeys(request);
  if (isEmergency(request as Cargo)) {
    keys.push(EMERGENCY_KEY, ...(county ? [EMERGENCY_KEY + county] : []));
  }
  return keys.map((key) => ({ key, request_id: id, seq, customer_id, type, county, expires_at }));
}

export async function addToFeeds({ db }: Transaction, request: RequestRow): Promise<void> {
  await db.insertInto("feed_entries").values(entriesOf(request)).execute();
}

export async function removeFromFeeds({ db }: Transaction, request: RequestRow): Promise<void> {
  await db.deleteFrom("feed_entries").where("request_id", "=", request.id).execute();
}
