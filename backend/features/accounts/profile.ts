import type { AccountChanges, User } from "@incotro/domain/accounts";
import { Refusal } from "@incotro/domain/errors";
import { sql } from "kysely";

import type { Scope } from "../../context";

export async function readAccount({ db }: Scope, userId: string): Promise<User> {
  const user = await db
    .selectFrom("users")
    .selectAll()
    .select([
      sql<boolean>`exists (select from carriers where user_id = users.id)`.as("is_carrier"),
      sql<string[]>`array(
        select push_token from sessions where user_id = users.id and push_token is not null
      )`.as("push_tokens"),
    ])
    .where("id", "=", userId)
    .executeTakeFirst();
  if (!user?.email) throw new Refusal("unauthorized");
  return {
    id: user.id,
    email: user.email,
    displayName: user.display_name,
    phone: user.phone,
    locale: user.locale,
    roles: user.is_carrier ? ["customer", "carrier"] : ["customer"],
    county: user.county,
    createdAt: user.created_at.toISOString(),
    pushTokens: user.push_tokens,
    notifications: {
      offers: user.notify_offers,
      messages: user.notify_messages,
      loads: user.notify_loads,
    },
  };
}

export async function changeAccount(
  scope: Scope,
  userId: string,
  changes: AccountChanges,
): Promise<User> {
  const columns = {
    display_name: changes.displayName,
    phone: changes.phone,
    locale: changes.locale,
    county: changes.county,
    notify_offers: changes.notifications?.offers,
    notify_messages: changes.notifications?.messages,
    notify_loads: changes.notifications?.loads,
  };
  if (Object.values(columns).some((value) => value !== undefined)) {
    await scope.db
      .updateTable("users")
      .set(columns)
      .where("id", "=", userId)
      .where("deleted_at", "is", null)
      .execute();
  }
  return readAccount(scope, userId);
}
