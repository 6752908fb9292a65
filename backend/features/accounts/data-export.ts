import { sql, type RawBuilder } from "kysely";

import type { Scope } from "../../context";
import { photoUrl } from "../media/attachments";
import { readAccount } from "./profile";

/**
 * Each part names its columns, and takes only what the user wrote or what is about them. The other
 * side's words and contact details are theirs, and an export must not be a way around masking.
 */
function partsFor(userId: string): Record<string, RawBuilder<unknown>> {
  return {
    carrierProfile: sql`
      select tax_id, company_name, verification, rejection_reason, verified_at, county, regions, routes, vehicle_types
      from carriers where user_id = ${userId}`,
    requests: sql`
      select id, type, details, pickup, dropoff, date_from, date_to, description, status, created_at
      from requests where customer_id = ${userId} order by seq`,
    offers: sql`
      select id, request_id, (price_minor / 100.0)::float as price, currency, pickup_date, delivery_date, status,
             jsonb_path_query_array(history, '$[*] ? (@.by == $side)', jsonb_build_object('side', side)) as my_moves
      from (
        select *, 'carrier' as side from offers where carrier_id = ${userId}
        union all
        select *, 'customer' from offers where request_id in (select id from requests where customer_id = ${userId})
      ) offers order by seq`,
    trips: sql`
      select id, request_id, offer_id, side, status, events,
             case when cancellation->>'by' = side then cancellation else cancellation - 'reason' end as cancellation
      from trips, lateral (select case when customer_id = ${userId} then 'customer' else 'carrier' end as side) mine
      where ${userId} in (customer_id, carrier_id) order by seq`,
    emptyVehicles: sql`
      select id, vehicle_type, origin, destination, date, capacity, note, created_at
      from empty_vehicles where carrier_id = ${userId} order by created_at`,
    messages: sql`
      select id, thread_id, text, photo_id, sent_at, read_at from messages
      where thread_id in (select id from threads where ${userId} in (customer_id, carrier_id))
        and sender_id = ${userId}
      order by sent_at`,
    reviewsWritten: sql`
      select trip_id, overall, punctuality, care, communication, comment, created_at
      from reviews where author_id = ${userId} order by seq`,
    ratingsReceived: sql`
      select trip_id, overall, punctuality, care, communication, created_at
      from reviews where target_id = ${userId} order by seq`,
    notifications: sql`
      select kind, request_id, created_at, read_at from notices where user_id = ${userId} order by seq`,
    passkeys: sql`select name, created_at, last_used_at from passkeys where user_id = ${userId}`,
    signIns: sql`select created_at, push_token from sessions where user_id = ${userId}`,
    blocks: sql`select blocked_id, created_at from blocks where blocker_id = ${userId}`,
    reports: sql`
      select subject, subject_id, reason, comment, created_at, settled_at
      from reports where reporter_id = ${userId} order by number`,
  };
}

export async function exportAccount(
  scope: Scope,
  userId: string,
): Promise<Record<string, unknown>> {
  const photos = await scope.db
    .selectFrom("media")
    .select("id")
    .where("owner_id", "=", userId)
    .execute();
  const data: Record<string, unknown> = {
    exportedAt: scope.now(),
    account: await readAccount(scope, userId),
    photos: photos.map(({ id }) => photoUrl(scope.settings, id)),
  };
  for (const [name, query] of Object.entries(partsFor(userId))) {
    data[name] = (await query.execute(scope.db)).rows;
  }
  return data;
}
