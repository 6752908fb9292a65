import { Refusal } from "@incotro/domain/errors";
import type { NewReport, ReportSubject } from "@incotro/domain/safety";
import { sql, type RawBuilder } from "kysely";

import type { Scope } from "../../context";
import { notFound } from "../../refusals";

const MOST_TEXTS_COPIED = 50;

type Lookup = (
  id: string,
  reporterId: string,
) => RawBuilder<{ author_id: string; content: string }>;

/** Who wrote each kind of subject, and what it says. Only its receiver can report a message. */
const LOOKUPS: Record<ReportSubject, Lookup> = {
  request: (id) => sql`
    select customer_id as author_id, concat_ws(' ', description, details) as content
    from requests where id = ${id}`,
  message: (id, reporterId) => sql`
    select sender_id as author_id, text as content
    from messages where id = ${id} and ${reporterId} in (sender_id, receiver_id)`,
  review: (id) => sql`select author_id, comment as content from reviews where id = ${id}`,
  // Empty vehicles and offers' notes have no report of their own, so their words are copied here.
  // Names are not, so that they go when the account does.
  profile: (id, reporterId) => sql`
    select id as author_id, array_to_string(array(
      select concat_ws(' ', capacity, nullif(note, '')) from empty_vehicles
      where carrier_id = users.id and deleted_at is null
      union all
      select entry->>'note'
      from offers join requests on requests.id = request_id, jsonb_array_elements(history) entry
      where entry->>'note' <> '' and (entry->>'by', carrier_id, customer_id)
        in (('carrier', users.id, ${reporterId}::uuid), ('customer', ${reporterId}::uuid, users.id))
      limit ${MOST_TEXTS_COPIED}
    ), ' | ') as content
    from users where id = ${id} and deleted_at is null`,
};

/** Reporting the same thing again, before it is settled, rewords the report. */
export async function fileReport(
  { db, now }: Scope,
  reporterId: string,
  { subject, subjectId, reason, comment }: NewReport,
): Promise<void> {
  const [found] = (await LOOKUPS[subject](subjectId, reporterId).execute(db)).rows;
  if (!found) throw notFound();
  if (found.author_id === reporterId) throw new Refusal("own_request");
  await db
    .insertInto("reports")
    .values({
      ...found,
      reporter_id: reporterId,
      subject,
      subject_id: subjectId,
      reason,
      comment,
      created_at: now(),
    })
    .onConflict((conflict) =>
      conflict
        .columns(["subject_id", "subject", "reporter_id"])
        .where("settled_at", "is", null)
        .doUpdateSet({ reason, comment }),
    )
    .execute();
}

/** Open reports stay, so that deleting an account doesn't bury what it did. */
export async function forgetSettledReportsOf({ db }: Scope, userId: string): Promise<void> {
  await db
    .deleteFrom("reports")
    .where((eb) => eb.or({ reporter_id: userId, author_id: userId }))
    .where("settled_at", "is not", null)
    .execute();
}
