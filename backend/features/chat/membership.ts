import { readThreadId } from "@incotro/domain/chat";
import { Refusal, type ErrorCode } from "@incotro/domain/errors";
import { sql, type RawBuilder, type SelectQueryBuilder } from "kysely";

import type { Scope } from "../../context";
import { asRows, batched } from "../../db/batching";
import type { Tables } from "../../db/database";
import type { ThreadRow } from "../../db/tables/chat";
import type { RequestRow } from "../../db/tables/deals";
import { Disclosure, isBookedPair } from "../../privacy/disclosure";
import { blockedBetween, isVerifiedCarrier, type UserId } from "../../privacy/standing";
import { notFound, refuseWith } from "../../refusals";
import { isOpen } from "../requests/lifecycle";

/** A thread, with what decides whether the viewer may write in it and what they see of it. */
export interface Membership extends ThreadRow {
  other_id: string;
  other_active: boolean;
  blocked: boolean;
  carrier_verified: boolean;
  status: RequestRow["status"] | null;
  expires_at: Date | null;
  booked_carrier_id: string | null;
}

export type MembershipQuery<Row = Membership> = SelectQueryBuilder<Tables, "threads", Row>;

export function otherMember(viewerId: UserId): RawBuilder<string> {
  return sql`case when threads.customer_id = ${viewerId} then threads.carrier_id else threads.customer_id end`;
}

/** A thread that may not be stored yet, in the shape of its table. */
export function asSource(thread: Partial<ThreadRow>): RawBuilder<unknown> {
  return sql`json_populate_record(null::threads, ${JSON.stringify(thread)})`;
}

/** `source` is the table, or some rows of its shape. */
export function selectMemberships(
  { db }: Scope,
  viewerId: UserId,
  source: RawBuilder<unknown> = sql`threads`,
): MembershipQuery {
  return db
    .selectFrom(source.$castTo<ThreadRow>().as("threads"))
    .leftJoin("requests", "requests.id", "threads.request_id")
    .selectAll("threads")
    .select([
      "requests.status",
      "requests.expires_at",
      "requests.booked_carrier_id",
      otherMember(viewerId).as("other_id"),
      sql<boolean>`(
        select deleted_at is null and suspended_at is null from users where id = ${otherMember(viewerId)}
      )`.as("other_active"),
      blockedBetween(viewerId, otherMember(viewerId)).as("blocked"),
      isVerifiedCarrier(sql.ref("threads.carrier_id")).as("carrier_verified"),
    ])
    .where(
      sql<boolean>`${viewerId} in (threads.customer_id, threads.carrier_id)`,
    ) as unknown as MembershipQuery;
}

export function isBooked(thread: Membership): boolean {
  return isBookedPair(thread, thread.customer_id, thread.carrier_id);
}

export function disclosureIn(thread: Membership, viewerId: string): Disclosure {
  return new Disclosure(viewerId, isBooked(thread));
}

/** Why the viewer can't write in the thread, if they can't. */
export function writingRefusal(scope: Scope, thread: Membership): ErrorCode | undefined {
  const { status, expires_at } = thread;
  if (thread.blocked) return "blocked";
  if (!thread.other_active) return "thread_read_only";
  if (isBooked(thread)) return undefined;
  if (status && expires_at && !isOpen(scope, { status, expires_at })) return "thread_read_only";
  const writesAsCarrier = thread.other_id === thread.customer_id;
  return writesAsCarrier && !thread.carrier_verified ? "carrier_not_verified" : undefined;
}

/** The thread that answering a request or an empty vehicle would start. */
async function unstartedThread(scope: Scope, threadId: string): Promise<Partial<ThreadRow>> {
  const { postId, enquirerId } = readThreadId(threadId);
  const blank = { id: threadId, last_seq: 0, updated_at: scope.now() };

  const request = await scope.db
    .selectFrom("requests")
    .select(["customer_id", "status", "expires_at"])
    .where("id", "=", postId)
    .where("hidden_at", "is", null)
    .executeTakeFirst();
  if (request) {
    if (!isOpen(scope, request)) throw new Refusal("request_closed");
    return {
      ...blank,
      request_id: postId,
      customer_id: request.customer_id,
      carrier_id: enquirerId,
    };
  }

  const vehicle = await scope.db
    .selectFrom("empty_vehicles")
    .select(["carrier_id", "origin", "destination", "expires_at"])
    .where("id", "=", postId)
    .where("deleted_at", "is", null)
    .executeTakeFirstOrThrow(notFound);
  if (vehicle.expires_at <= scope.now()) throw new Refusal("vehicle_expired");
  return {
    ...blank,
    empty_vehicle_id: postId,
    vehicle_route: { from: vehicle.origin.label, to: vehicle.destination.label },
    customer_id: enquirerId,
    carrier_id: vehicle.carrier_id,
  };
}

/** To anyone but who may start it, there is no such thread. */
async function startableThread(
  scope: Scope,
  viewerId: string,
  threadId: string,
): Promise<Membership> {
  if (readThreadId(threadId).enquirerId !== viewerId) throw notFound();
  const columns = await unstartedThread(scope, threadId);
  if (columns.customer_id === columns.carrier_id) throw new Refusal("own_request");
  const thread = await selectMemberships(
    scope,
    viewerId,
    asSource(columns),
  ).executeTakeFirstOrThrow();
  refuseWith(writingRefusal(scope, thread));
  return thread;
}

const findStarted = batched(
  async (scope: Scope, visits: readonly { viewer_id: string; thread_id: string }[]) => {
    const membership = selectMemberships(scope, sql.ref("visit.viewer_id")).where(
      sql<boolean>`threads.id = visit.thread_id`,
    );
    const { rows } = await sql<Membership & { ordinality: number }>`
      select ordinality, membership.*
      from ${asRows(visits, "viewer_id uuid, thread_id text")} visit, lateral ${membership} membership
    `.execute(scope.db);
    return visits.map((_, index) => rows.find((row) => row.ordinality === index + 1));
  },
);

/** The only way into a thread: it is the viewer's, or one that they may start. */
export async function enterThread(
  scope: Scope,
  viewerId: string,
  threadId: string,
): Promise<Membership> {
  const started = await findStarted(scope, { viewer_id: viewerId, thread_id: threadId });
  return started ?? startableThread(scope, viewerId, threadId);
}
