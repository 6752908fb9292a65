import type { Side } from "@incotro/domain/people";

import { notFound } from "../refusals";

/** A user's side in a deal. To anyone else, the deal doesn't exist. */
export function sideIn(deal: { customer_id: string; carrier_id: string }, userId: string): Side {
  if (userId === deal.customer_id) return "customer";
  if (userId === deal.carrier_id) return "carrier";
  throw notFound();
}
