import { setTimeout } from "node:timers/promises";

import type { RejectionReason } from "@incotro/domain/carriers";
import { isSameCompanyName } from "@incotro/domain/company-name";
import { addHours, dayAt, HOME_TIME_ZONE } from "@incotro/domain/days";
import { LIMITS } from "@incotro/domain/limits";
import { sql, type Updateable } from "kysely";

import type { RegisteredCompany, TaxRegistry } from "../../adapters/tax-registry";
import type { Scope, Transaction } from "../../context";
import type { CarrierRow, CarrierTables } from "../../db/tables/carriers";
import type { Job } from "../../jobs/job";

/** How long the carrier's own call waits for the result. */
export const RESULT_WAIT_MS = 4000;

const NO_LIMIT = { idsPerCall: 1000, msBetweenCalls: 0 };

type Verdict = Updateable<CarrierTables["carriers"]>;

export function rejection(reason: RejectionReason): Verdict {
  return {
    verification: "rejected",
    rejection_reason: reason,
    check_due_at: null,
    verified_at: null,
    registered_on: null,
  };
}

export function verifiedHolderOf({ db }: Scope, taxId: string): Promise<CarrierRow | undefined> {
  return db
    .selectFrom("carriers")
    .selectAll()
    .where("tax_id", "=", taxId)
    .where("verification", "=", sql.lit("verified"))
    .executeTakeFirst();
}

async function verdictOn(
  scope: Scope,
  claim: CarrierRow,
  company: RegisteredCompany | "not_found" | undefined,
): Promise<Verdict> {
  const now = scope.now();
  if (!company) {
    return { verification: "unavailable", check_due_at: addHours(now, LIMITS.taxRetryHours) };
  }
  if (company === "not_found") return rejection("not_found");
  if (company.ceased) return rejection(company.ceased);
  if (!isSameCompanyName(claim.company_name, company.name)) return rejection("name_mismatch");
  if (await verifiedHolderOf(scope, claim.tax_id)) return rejection("tax_id_taken");
  return {
    verification: "verified",
    check_due_at: null,
    verified_at: now,
    company_name: company.name,
    registered_on: company.registeredOn,
    county: claim.county ?? company.county,
  };
}

async function record(tx: Transaction, claim: CarrierRow, verdict: Verdict): Promise<void> {
  const carrier = await tx.db
    .updateTable("carriers")
    .set(verdict)
    .where("user_id", "=", claim.user_id)
    .returningAll()
    .executeTakeFirstOrThrow();
  if (carrier.verification === claim.verification) return;
  tx.tell([carrier.user_id], { resource: "carrier" });

  const waitedMs = Number(tx.now()) - Number(claim.check_due_at);
  const seenAtOnce = claim.verification === "pending" && waitedMs < RESULT_WAIT_MS;
  if (!seenAtOnce && carrier.verification !== "unavailable") {
    await tx.announce("carrier.checkedLater", { carrier });
  }
}

/** The latest first, so that someone who is watching the screen goes before the retries. */
async function dueTaxIds({ db, now }: Scope, most: number): Promise<string[]> {
  const due = await db
    .selectFrom("carriers")
    .select("tax_id")
    .where("check_due_at", "<=", now())
    .orderBy("check_due_at", "desc")
    .limit(most)
    .execute();
  return [...new Set(due.map((claim) => claim.tax_id))];
}

/** Makes one call to the registry, unless another job has the turn. Gives whether it had it. */
async function checkBatch(tx: Transaction, registry: TaxRegistry): Promise<boolean> {
  const { idsPerCall, msBetweenCalls } = registry.limit ?? NO_LIMIT;
  const turn = await tx.db
    .selectFrom("tax_registry_turn")
    .select(sql<number>`ceil(1000 * date_part('epoch', next_call_at - now()))`.as("wait_ms"))
    .forUpdate()
    .skipLocked()
    .executeTakeFirst();
  if (!turn) return false;
  if (turn.wait_ms > 0) await setTimeout(turn.wait_ms);

  const taxIds = await dueTaxIds(tx, idsPerCall);
  if (taxIds.length === 0) return true;
  const companies = await registry
    .lookUp(taxIds, dayAt(tx.now(), HOME_TIME_ZONE))
    .catch((err: unknown) => void tx.log.warn({ err }, "the tax registry is unavailable"));
  await tx.db
    .updateTable("tax_registry_turn")
    .set({ next_call_at: sql`clock_timestamp() + ${msBetweenCalls}::float * interval '1 ms'` })
    .execute();

  // Read only now, since a carrier may have corrected their claim during the call.
  const claims = await tx.db
    .selectFrom("carriers")
    .selectAll()
    .where("check_due_at", "<=", tx.now())
    .where("tax_id", "=", sql<string>`any(${taxIds})`)
    .orderBy("check_due_at")
    .forNoKeyUpdate()
    .execute();
  for (const claim of claims) {
    await record(tx, claim, await verdictOn(tx, claim, companies?.get(claim.tax_id)));
  }
  return true;
}

/** A job that finds the turn taken can stop: its holder looks for more after letting go. */
export const checkCompanies: Job = {
  name: "check-companies",
  schedule: "* * * * *",
  async run(ctx) {
    while ((await dueTaxIds(ctx, 1)).length > 0) {
      if (!(await ctx.transaction((tx) => checkBatch(tx, ctx.taxRegistry)))) return;
    }
  },
};
