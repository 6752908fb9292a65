import { idSchema } from "@incotro/domain/fields";

import type { Transaction } from "../../context";
import { notFound } from "../../refusals";
import { signOutEverywhere } from "./deletion";

export async function findUserId({ db }: Transaction, idOrEmail: string): Promise<string> {
  const { id } = await db
    .selectFrom("users")
    .select("id")
    .where(idSchema.safeParse(idOrEmail).success ? "id" : "email", "=", idOrEmail)
    .where("deleted_at", "is", null)
    .executeTakeFirstOrThrow(notFound);
  return id;
}

export async function setSuspended(
  tx: Transaction,
  userId: string,
  suspended: boolean,
): Promise<void> {
  await tx.db
    .updateTable("users")
    .set({ suspended_at: suspended ? tx.now() : null })
    .where("id", "=", userId)
    .execute();
  if (suspended) {
    await tx.announce("account.suspended", { userId });
    await signOutEverywhere(tx, userId);
  }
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
