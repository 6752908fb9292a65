import { setTimeout } from "node:timers/promises";

import type { CarrierProfile, CompanyInput } from "@incotro/domain/carriers";
import { isSameCompanyName } from "@incotro/domain/company-name";
import { Refusal } from "@incotro/domain/errors";
import { taxIdSchema } from "@incotro/domain/tax-id";
import { parseOrRefuse } from "@incotro/domain/validation";

import type { Context, Transaction } from "../../context";
import { enqueue } from "../../jobs/job";
import { notFound } from "../../refusals";
import { checkCompanies, rejection, RESULT_WAIT_MS, verifiedHolderOf } from "./company-check";
import { readCarrier } from "./profile";

const FIRST_PAUSE_MS = 10;
const LONGEST_PAUSE_MS = 160;
const HIDDEN_NAME = "•••";

async function claimCompany(
  tx: Transaction,
  userId: string,
  { taxId, companyName }: CompanyInput,
): Promise<void> {
  const holder = await verifiedHolderOf(tx, taxId);
  if (holder && holder.user_id !== userId) throw new Refusal("tax_id_taken");
  // Sending the same company again must not cost the badge during an outage.
  if (holder && isSameCompanyName(companyName, holder.company_name)) return;

  const claim = {
    tax_id: taxId,
    company_name: companyName,
    verification: "pending" as const,
    rejection_reason: null,
    check_due_at: tx.now(),
    verified_at: null,
    registered_on: null,
  };
  await tx.db
    .insertInto("carriers")
    .values({ user_id: userId, ...claim })
    .onConflict((conflict) => conflict.column("user_id").doUpdateSet(claim))
    .execute();
  await enqueue(tx, checkCompanies, undefined);
}

/** Gives the result if the registry answers within a few seconds, and else the pending profile. */
export async function verifyCompany(
  ctx: Context,
  userId: string,
  company: CompanyInput,
): Promise<CarrierProfile> {
  await ctx.transaction((tx) => claimCompany(tx, userId, company));
  // Any process may run the check, so its result is read from the database.
  const patience = AbortSignal.timeout(RESULT_WAIT_MS);
  for (let pause = FIRST_PAUSE_MS; ; pause = Math.min(2 * pause, LONGEST_PAUSE_MS)) {
    await setTimeout(pause);
    const profile = await readCarrier(ctx, userId, userId);
    if (profile.verification !== "pending" || patience.aborted) return profile;
  }
}

/** For the operator: frees a tax ID from whoever wrongly holds it. Gives that user's id. */
export async function releaseTaxId(tx: Transaction, typedTaxId: string): Promise<string> {
  const carrier = await tx.db
    .updateTable("carriers")
    .set(rejection("tax_id_taken"))
    .where("tax_id", "=", parseOrRefuse(taxIdSchema, typedTaxId))
    .where("verification", "=", "verified")
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  tx.tell([carrier.user_id], { resource: "carrier" });
  await tx.announce("carrier.checkedLater", { carrier });
  return carrier.user_id;
}

/** For the operator. A verified name stays: it is the registry's, not something that its owner typed. */
export async function hideClaimedName(tx: Transaction, userId: string): Promise<void> {
  await tx.db
    .updateTable("carriers")
    .set({ ...rejection("name_mismatch"), company_name: HIDDEN_NAME })
    .where("user_id", "=", userId)
    .where("verification", "<>", "verified")
    .execute();
  tx.tell([userId], { resource: "carrier" });
}
