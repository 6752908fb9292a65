// The stories commit call by call, so Ctrl-C can leave them half told. A table marks that state.
import { queryOnce } from "../database";
import { PEOPLE } from "./people";

const MARK = "sample_data_unfinished";

export async function whileMarkedUnfinished(
  databaseUrl: string,
  addSampleData: () => Promise<void>,
): Promise<void> {
  await queryOnce(databaseUrl, `create table ${MARK} ()`);
  await addSampleData();
  await queryOnce(databaseUrl, `drop table ${MARK}`);
}

/** The stories sign each sample person in once. Any other account or sign-in is a developer's. */
async function hasBeenUsed(databaseUrl: string): Promise<boolean> {
  const { rows } = await queryOnce(
    databaseUrl,
    `select from users
     where email is null or email <> all($1) or (select count(*) from sessions where user_id = users.id) > 1`,
    [Object.values(PEOPLE).map(({ email }) => email)],
  );
  return rows.length > 0;
}

/** Empties a database that holds half of the sample data and nothing else. Call it before a server starts. */
export async function clearUnfinishedSampleData(databaseUrl: string): Promise<void> {
  const marks = await queryOnce(databaseUrl, "select where to_regclass($1) is not null", [MARK]);
  if (marks.rows.length === 0) return;
  if (await hasBeenUsed(databaseUrl)) {
    console.warn(
      "The sample data is incomplete, but this database has been used since, so it is left as it is. Drop it to start afresh.",
    );
    await queryOnce(databaseUrl, `drop table ${MARK}`);
    return;
  }
  // One transaction. The server makes the job queue's schema again.
  await queryOnce(
    databaseUrl,
    `truncate users, notices, email_codes, rate_limits cascade;
     drop schema graphile_worker cascade;
     drop table ${MARK}`,
  );
}
