import type { RequestType } from "@incotro/domain/cargo";
import type { CountyCode } from "@incotro/domain/regions";

import type { WayEnd } from "./carriers";

/** Copied from an open request, so that lists are chosen without reading it. */
interface Listing {
  request_id: string;
  seq: number;
  customer_id: string;
  expires_at: Date;
}

export interface FeedTables {
  feed_entries: Listing & { key: string; type: RequestType; county: CountyCode | null };
  request_alerts: { request_id: string; carrier_ids: string[] };
  load_ways: Listing & WayEnd<"pickup" | "dropoff"> & { span: string; days: string };
  invitations: { request_id: string; carrier_id: string };
}
