import { sql, type Expression, type RawBuilder, type SqlBool } from "kysely";

/** Selects what others call a user: a carrier goes by its company. Null for a former user. */
export function knownName(
  user: Expression<unknown>,
  asCarrier: Expression<SqlBool>,
): RawBuilder<string | null> {
  return sql`(
    select coalesce(c.company_name, u.display_name)
    from users u left join carriers c on c.user_id = u.id and ${asCarrier}
    where u.id = ${user}
  )`;
}
