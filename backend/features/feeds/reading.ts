import type { Answer, Parsed } from "@incotro/domain/api/endpoints";
import type { RequestType } from "@incotro/domain/cargo";
import { LIMITS } from "@incotro/domain/limits";
import { matchOf } from "@incotro/domain/matching";
import { sql, type RawBuilder } from "kysely";

import type { Scope } from "../../context";
import { readCursor, toPage } from "../../db/paging";
import { canDeal } from "../../privacy/standing";
import { requestView, selectRequests } from "../requests/request-view";
import { EMERGENCY_KEY } from "./entries";

const ROWS_PER_PAGE = LIMITS.pageSize + 1;
const TOP = Number.MAX_SAFE_INTEGER;

function shownTo({ now }: Scope, viewerId: string): RawBuilder<boolean> {
  return sql`expires_at > ${now()} and ${canDeal(viewerId, sql.ref("customer_id"))}`;
}

/** Merges the top of each of the carrier's keys. Of a request's keys, a route's sorts last. */
export function forYouEntries(
  scope: Scope,
  viewerId: string,
  { most, before = TOP, type }: { most: number; before?: number; type?: RequestType },
): RawBuilder<{ request_id: string; seq: number; key: string }> {
  return sql`(
    select distinct on (seq) seq, request_id, mine.key
    from unnest((select match_keys from carriers where user_id = ${viewerId})) as mine (key),
    lateral (
      select seq, request_id from feed_entries
      where key = mine.key and seq < ${before} and ${shownTo(scope, viewerId)}
        ${type ? sql`and type = ${type}` : sql``}
      order by seq desc limit ${sql.lit(most)}
    ) newest
    order by seq desc, mine.key desc limit ${sql.lit(most)}
  )`;
}

export async function listForYou(
  scope: Scope,
  viewerId: string,
  { cursor, type }: Parsed<"GET /requests/for-you", "query">,
): Promise<Answer<"GET /requests/for-you">> {
  const [before] = cursor ? readCursor(cursor, 1) : [];
  const entries = forYouEntries(scope, viewerId, { most: ROWS_PER_PAGE, before, type });
  const rows = await selectRequests(scope.db, viewerId)
    .innerJoin(entries.as("entry"), "entry.request_id", "requests.id")
    .select(["entry.key", sql<string>`entry.seq::text`.as("cursor")])
    .orderBy("entry.seq", "desc")
    .execute();
  return toPage(rows, (row) =>
    Object.assign(requestView(scope, viewerId, row), { match: matchOf(row.key) }),
  );
}

/** `near` is 1 in the viewer's county and 0 elsewhere; `before` is the last `[near, seq]` seen. */
export function emergencyEntries(
  scope: Scope,
  viewerId: string,
  { most, before: [near = 1, seq = TOP] = [] }: { most: number; before?: number[] },
): RawBuilder<{ request_id: string; near: number; seq: number }> {
  const newest = sql`${shownTo(scope, viewerId)} order by seq desc limit ${sql.lit(most)}`;
  return sql`(
    with home as (
      select coalesce(c.county, u.county, 'none')
      from users u left join carriers c on c.user_id = u.id where u.id = ${viewerId}
    )
    (select 1 as near, seq, request_id from feed_entries
     where key = ${sql.lit(EMERGENCY_KEY)} || (table home) and seq < ${near ? seq : 0} and ${newest})
    union all
    (select 0, seq, request_id from feed_entries
     where key = ${sql.lit(EMERGENCY_KEY)} and county is distinct from (table home)
       and seq < ${near ? TOP : seq} and ${newest})
    order by near desc, seq desc limit ${sql.lit(most)}
  )`;
}

export async function listEmergencies(
  scope: Scope,
  viewerId: string,
  cursor?: string,
): Promise<Answer<"GET /requests/emergencies">> {
  const before = cursor ? readCursor(cursor, 2) : undefined;
  const entries = emergencyEntries(scope, viewerId, { most: ROWS_PER_PAGE, before });
  const rows = await selectRequests(scope.db, viewerId)
    .innerJoin(entries.as("entry"), "entry.request_id", "requests.id")
    .select(sql<string>`entry.near || '_' || entry.seq`.as("cursor"))
    .orderBy("entry.near", "desc")
    .orderBy("entry.seq", "desc")
    .execute();
  return toPage(rows, (row) => requestView(scope, viewerId, row));
}
