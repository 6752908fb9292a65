import { isEmergency, type Cargo } from "@incotro/domain/cargo";
import { dayAt } from "@incotro/domain/days";
import { LIMITS } from "@incotro/domain/limits";
import { countiesAround, type AlertReason } from "@incotro/domain/matching";
import { sql } from "kysely";

import type { Context, Transaction } from "../../context";
import type { RequestRow } from "../../db/tables/deals";
import { takeTurn } from "../../db/turns";
import { enqueue, type Job } from "../../jobs/job";
import { isOpen } from "../requests/lifecycle";
import { matchingCarriers, passingCarriers, towingCarriers, type Audience } from "./audience";

const NOBODY: Audience = { everyone: [], keen: [] };

/** Those already alerted, and those who have bid: they hear of the request as its bidders. */
async function awareOf({ db }: Transaction, { id }: RequestRow): Promise<Set<string>> {
  const { rows } = await sql<{ id: string }>`
    select unnest(carrier_ids) as id from request_alerts where request_id = ${id}
    union all
    select carrier_id from offers where request_id = ${id}`.execute(db);
  return new Set(rows.map((row) => row.id));
}

/** Notes who has been told, and shows the customer how many they are. */
export async function recordAlert(
  tx: Transaction,
  request: RequestRow,
  carrierIds: string[],
): Promise<void> {
  await tx.db
    .insertInto("request_alerts")
    .values({ request_id: request.id, carrier_ids: carrierIds })
    .onConflict((conflict) =>
      conflict.column("request_id").doUpdateSet({
        carrier_ids: sql`array(select distinct unnest(request_alerts.carrier_ids || excluded.carrier_ids))`,
      }),
    )
    .execute();
  tx.tell([request.customer_id], { resource: "request", id: request.id });
}

/** Tells each carrier once for a request, under the first reason that holds for them. */
async function alertOnce(
  tx: Transaction,
  request: RequestRow,
  audiences: [AlertReason, Audience][],
): Promise<void> {
  const aware = await awareOf(tx, request);
  for (const [reason, { keen }] of audiences) {
    const carrierIds = keen.filter((id) => !aware.has(id));
    if (carrierIds.length === 0) continue;
    for (const id of carrierIds) aware.add(id);
    await tx.announce("carriers.alerted", { request, carrierIds, reason });
  }
  const everyone = new Set(audiences.flatMap(([, audience]) => audience.everyone));
  tx.tell([...everyone], { resource: "feed", requestId: request.id });
}

/** The request may have been booked, cancelled or erased since the job was queued. */
function whileOpen(
  ctx: Context,
  requestId: string,
  work: (tx: Transaction, request: RequestRow) => Promise<void>,
): Promise<void> {
  return ctx.transaction(async (tx) => {
    // Not the request's own lock: offers and edits would wait while thousands are told.
    await takeTurn(tx, `alert:${requestId}`);
    const request = await tx.db
      .selectFrom("requests")
      .selectAll()
      .where("id", "=", requestId)
      .forKeyShare()
      .executeTakeFirst();
    if (request && isOpen(tx, request)) await work(tx, request);
  });
}

export const alertCarriers: Job<{ requestId: string }> = {
  name: "alert-carriers",
  pace: "bulk",
  run: (ctx, { requestId }) =>
    whileOpen(ctx, requestId, async (tx, request) => {
      const county = isEmergency(request as Cargo) && request.pickup.county;
      await alertOnce(tx, request, [
        ["emergency", county ? await towingCarriers(tx, request, [county]) : NOBODY],
        ["return_load", await passingCarriers(tx, request)],
        ["match", await matchingCarriers(tx, request)],
      ]);
    }),
};

/** The same work, which a stranded driver must not wait for behind a run of ordinary loads. */
export const alertAtOnce: Job<{ requestId: string }> = {
  ...alertCarriers,
  name: "alert-at-once",
  pace: "urgent",
};

export const widenAlert: Job<{ requestId: string }> = {
  name: "widen-alert",
  run: (ctx, { requestId }) =>
    whileOpen(ctx, requestId, async (tx, request) => {
      const liveOffer = await tx.db
        .selectFrom("offers")
        .select("id")
        .where("request_id", "=", requestId)
        .where("live", "=", 1)
        .executeTakeFirst();
      if (liveOffer) return;
      const neighbours = await towingCarriers(tx, request, countiesAround(request.pickup));
      await alertOnce(tx, request, [["wider_emergency", neighbours]]);
    }),
};

export async function queueAlerts(tx: Transaction, request: RequestRow): Promise<void> {
  const payload = { requestId: request.id };
  if (!isEmergency(request as Cargo)) return enqueue(tx, alertCarriers, payload);
  await enqueue(tx, alertAtOnce, payload);
  // A tow planned for another day is no reason to call on the counties around.
  if (request.date_from <= dayAt(tx.now(), request.time_zone)) {
    await enqueue(tx, widenAlert, payload, {
      delayMinutes: LIMITS.widerAlertMinutes,
      key: `${widenAlert.name}:${request.id}`,
    });
  }
}
