import { Refusal } from "@incotro/domain/errors";
import type { Page } from "@incotro/domain/fields";
import type { Block } from "@incotro/domain/safety";
import { sql } from "kysely";

import type { Context, Scope } from "../../context";
import { seek, toPage } from "../../db/paging";
import { Disclosure } from "../../privacy/disclosure";
import { knownName } from "../../privacy/known-name";
import { isVerifiedCarrier } from "../../privacy/standing";
import { notFound } from "../../refusals";

/** Ends offers, chat and feed rows between the two. A booked trip stands: its goods must still arrive. */
export async function blockUser(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  if (blockerId === blockedId) throw new Refusal("forbidden");
  await ctx.transaction(async (tx) => {
    await tx.db
      .selectFrom("users")
      .select("id")
      .where("id", "=", blockedId)
      .where("deleted_at", "is", null)
      .executeTakeFirstOrThrow(notFound);
    const added = await tx.db
      .insertInto("blocks")
      .values({ blocker_id: blockerId, blocked_id: blockedId, created_at: tx.now() })
      .onConflict((conflict) => conflict.doNothing())
      .returning("seq")
      .executeTakeFirst();
    if (added) await tx.announce("user.blocked", { blockerId, blockedId });
  });
}

export function unblockUser(ctx: Context, blockerId: string, blockedId: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    const removed = await tx.db
      .deleteFrom("blocks")
      .where("blocker_id", "=", blockerId)
      .where("blocked_id", "=", blockedId)
      .returning("seq")
      .executeTakeFirst();
    if (removed) await tx.announce("user.unblocked", { blockerId, blockedId });
  });
}

export async function listBlocks(
  { db }: Scope,
  userId: string,
  cursor?: string,
): Promise<Page<Block>> {
  const blocked = sql.ref("blocks.blocked_id");
  const mine = db
    .selectFrom("blocks")
    .select(["blocked_id", "created_at", knownName(blocked, isVerifiedCarrier(blocked)).as("name")])
    .where("blocker_id", "=", userId);
  const rows = await seek(mine, { by: ["seq"], direction: "desc" }, cursor).execute();
  return toPage(rows, (row) => ({
    userId: row.blocked_id,
    name: row.name && Disclosure.toAnyone.text(row.blocked_id, row.name),
    createdAt: row.created_at.toISOString(),
  }));
}

export async function forgetBlocksOf({ db }: Scope, userId: string): Promise<void> {
  await db
    .deleteFrom("blocks")
    .where((eb) => eb.or({ blocker_id: userId, blocked_id: userId }))
    .execute();
}
