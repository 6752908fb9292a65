import { hash, randomBytes } from "node:crypto";

import type { SignedIn } from "@incotro/domain/accounts";
import { Refusal } from "@incotro/domain/errors";
import { hasProfile } from "@incotro/domain/people";
import { sql } from "kysely";

import type { Context, Scope, Viewer } from "../../context";
import { batched } from "../../db/batching";
import type { UserRow } from "../../db/tables/accounts";
import { readAccount } from "../accounts/profile";

function hashOf(token: string): string {
  return hash("sha256", token, "base64url");
}

/** For a user who has just proved who they are. */
export async function startSession(
  scope: Scope,
  user: Pick<UserRow, "id" | "suspended_at">,
): Promise<SignedIn> {
  if (user.suspended_at) throw new Refusal("account_suspended");
  const token = randomBytes(32).toString("base64url");
  await scope.db
    .insertInto("sessions")
    .values({ token_hash: hashOf(token), user_id: user.id, created_at: scope.now() })
    .execute();
  return { token, user: await readAccount(scope, user.id) };
}

const findHolder = batched(async ({ db }: Scope, hashes: readonly string[]) => {
  const holders = await db
    .selectFrom("sessions")
    .innerJoin("users", "users.id", "sessions.user_id")
    .select([
      "token_hash",
      "users.id",
      "sessions.id as sessionId",
      "display_name as displayName",
      "phone",
      "suspended_at",
    ])
    // The sub-select hides how many they are, or PostgreSQL would plan each call anew.
    .where(sql<boolean>`token_hash = any((select ${hashes}::text[])::text[])`)
    .execute();
  return hashes.map((wanted) => holders.find((holder) => holder.token_hash === wanted));
});

/** The holder of a bearer token, if they have that access. */
export async function admit(
  scope: Scope,
  token: unknown,
  access: "signedIn" | "member",
): Promise<Viewer> {
  if (typeof token !== "string") throw new Refusal("unauthorized");
  const holder = await findHolder(scope, hashOf(token));
  if (!holder) throw new Refusal("unauthorized");
  if (holder.suspended_at) throw new Refusal("account_suspended");
  if (access === "member" && !hasProfile(holder)) throw new Refusal("profile_incomplete");
  return { id: holder.id, sessionId: holder.sessionId };
}

export async function endSession(ctx: Context, { sessionId }: Viewer): Promise<void> {
  await ctx.db.deleteFrom("sessions").where("id", "=", sessionId).execute();
  ctx.live.disconnect(sessionId);
}
