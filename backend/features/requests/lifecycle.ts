import { addHours } from "@incotro/domain/days";
import { Refusal } from "@incotro/domain/errors";
import { LIMITS } from "@incotro/domain/limits";
import { expiryOf, statusAt } from "@incotro/domain/request-rules";
import type { RequestStatus } from "@incotro/domain/requests";
import type { Updateable } from "kysely";

import type { Scope, Transaction } from "../../context";
import type { DealTables, RequestRow } from "../../db/tables/deals";
import { notFound } from "../../refusals";

type Changes = Updateable<DealTables["requests"]>;
type Standing = Pick<RequestRow, "status" | "expires_at">;

export function statusOf({ now }: Scope, request: Standing): RequestStatus {
  return statusAt({ status: request.status, expiresAt: request.expires_at }, now());
}

export function isOpen(scope: Scope, request: Standing): boolean {
  return statusOf(scope, request) === "open";
}

/**
 * Every change to a request, its offers or its trips takes this lock first and reads the rest
 * afterwards. So racing calls run one by one, and each sees what the last one did.
 */
export function lockRequest({ db }: Transaction, requestId: string): Promise<RequestRow> {
  return db
    .selectFrom("requests")
    .selectAll()
    .where("id", "=", requestId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(notFound);
}

export async function lockOwnRequest(
  tx: Transaction,
  customerId: string,
  requestId: string,
): Promise<RequestRow> {
  const request = await lockRequest(tx, requestId);
  if (request.customer_id !== customerId) throw new Refusal("forbidden");
  return request;
}

export async function updateRequest(
  tx: Transaction,
  { id }: RequestRow,
  changes: Changes,
): Promise<RequestRow> {
  const request = await tx.db
    .updateTable("requests")
    .set(changes)
    .where("id", "=", id)
    .returningAll()
    .executeTakeFirstOrThrow();
  tx.tell(
    [request.customer_id, request.booked_carrier_id].filter((userId) => userId !== null),
    { resource: "request", id },
  );
  return request;
}

/** Takes an open request off the market. */
export async function closeRequest(
  tx: Transaction,
  open: RequestRow,
  changes: Changes & { status: "accepted" | "cancelled" | "expired" },
): Promise<void> {
  await tx.announce("request.closed", { request: await updateRequest(tx, open, changes) });
}

const UNBOOKED = { accepted_offer_id: null, booked_carrier_id: null };

export function cancelBookedRequest(tx: Transaction, booked: RequestRow): Promise<RequestRow> {
  return updateRequest(tx, booked, { ...UNBOOKED, status: "cancelled" });
}

export async function isBarredByOperator({ db }: Scope, requestId: string): Promise<boolean> {
  const { hidden_at, suspended_at } = await db
    .selectFrom("requests")
    .innerJoin("users", "users.id", "customer_id")
    .select(["hidden_at", "suspended_at"])
    .where("requests.id", "=", requestId)
    .executeTakeFirstOrThrow();
  return hidden_at !== null || suspended_at !== null;
}

/**
 * Puts a request back on the market, with time to choose new dates if its own have passed.
 * One that was hidden while booked, or whose customer is suspended, is cancelled instead.
 */
export async function reopenRequest(
  tx: Transaction,
  booked: RequestRow,
  formerCarrierId: string,
): Promise<void> {
  if (await isBarredByOperator(tx, booked.id)) {
    await cancelBookedRequest(tx, booked);
    return;
  }
  const now = tx.now();
  const expiry = expiryOf(
    { type: booked.type, dateTo: booked.date_to, timeZone: booked.time_zone },
    now,
  );
  const request = await updateRequest(tx, booked, {
    ...UNBOOKED,
    status: "open",
    expires_at: expiry > now ? expiry : addHours(now, LIMITS.newDatesHours),
  });
  await tx.announce("request.reopened", { request, formerCarrierId });
}
