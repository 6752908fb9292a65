import { idSchema } from "@incotro/domain/fields";

import type { Transaction } from "../../context";
import { notFound } from "../../refusals";
import { signOutEverywhere } from "./deletion";

/** Gives the user's id. */
export async function setSuspended(
  tx: Transaction,
  idOrEmail: string,
  suspended: boolean,
): Promise<string> {
  const { id: userId } = await tx.db
    .updateTable("users")
    .set({ suspended_at: suspended ? tx.now() : null })
    .where(idSchema.safeParse(idOrEmail).success ? "id" : "email", "=", idOrEmail)
    .returning("id")
    .executeTakeFirstOrThrow(notFound);
  if (suspended) {
    await tx.announce("account.suspended", { userId });
    await signOutEverywhere(tx, userId);
  }
  return userId;
}

/** Without a name the profile is incomplete, so its owner must choose another before writing anything. */
export async function hideDisplayName({ db }: Transaction, userId: string): Promise<void> {
  await db
    .updateTable("users")
    .set({ display_name: null })
    .where("id", "=", userId)
    .returning("id")
    .executeTakeFirstOrThrow(notFound);
}
