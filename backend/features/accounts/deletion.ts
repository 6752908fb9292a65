import type { Transaction } from "../../context";
import { enqueue, type Job } from "../../jobs/job";

export async function signOutEverywhere(tx: Transaction, userId: string): Promise<void> {
  await tx.db.deleteFrom("sessions").where("user_id", "=", userId).execute();
  tx.afterCommit((live) => live.disconnect(userId));
}

/** What is left is a nameless row, which the other side's trips and reviews show as "former user". */
async function erase(tx: Transaction, userId: string): Promise<void> {
  await tx.announce("account.deleting", { userId });
  await signOutEverywhere(tx, userId);
  await tx.db
    .updateTable("users")
    .set({ email: null, display_name: null, phone: null, county: null, deleted_at: tx.now() })
    .where("id", "=", userId)
    .where("deleted_at", "is", null)
    .execute();
}

/** Removes whatever a call that was already under way wrote after the deletion. */
export const eraseAgain: Job<{ userId: string }> = {
  name: "erase-account-again",
  run: (ctx, { userId }) => ctx.transaction((tx) => erase(tx, userId)),
};

export async function deleteAccount(tx: Transaction, userId: string): Promise<void> {
  await erase(tx, userId);
  await enqueue(tx, eraseAgain, { userId }, { delayMinutes: 5 });
}
