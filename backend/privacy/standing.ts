import { sql, type Expression, type RawBuilder } from "kysely";

/** A user's id, as a value or as a column. */
export type UserId = string | Expression<unknown>;

/** Not an EXISTS, which in a list PostgreSQL answers by first reading every carrier. */
export function isVerifiedCarrier(user: UserId): RawBuilder<boolean> {
  return sql`((select c.verification = 'verified' from carriers c where c.user_id = ${user}) is true)`;
}

/** Whether either has blocked the other. In a list, give the viewer first: their blocks are then read once. */
export function blockedBetween(one: UserId, other: UserId): RawBuilder<boolean> {
  return sql`(${other}::uuid in (
    select blocked_id from blocks where blocker_id = ${one}
    union all
    select blocker_id from blocks where blocked_id = ${one}
  ))`;
}

/** Two different users, neither of whom has blocked the other. */
export function canDeal(one: UserId, other: UserId): RawBuilder<boolean> {
  return sql`(${other} <> ${one} and not ${blockedBetween(one, other)})`;
}
