import type { Answer } from "@incotro/domain/api/endpoints";
import { addHours } from "@incotro/domain/days";
import type { Page } from "@incotro/domain/fields";
import { LIMITS } from "@incotro/domain/limits";
import type { Notice } from "@incotro/domain/notifications";
import { MOST_COUNTED } from "@incotro/domain/carriers";
import { sql, type RawBuilder } from "kysely";

import type { Scope } from "../../context";
import { seek, toPage } from "../../db/paging";
import type { Job } from "../../jobs/job";
import { actorName, noticeView } from "./notice-view";

export async function listNotices(
  { db }: Scope,
  userId: string,
  cursor?: string,
): Promise<Page<Notice>> {
  const mine = db
    .selectFrom("notices")
    .innerJoin("users", "users.id", "notices.user_id")
    .selectAll("notices")
    .select(["locale", actorName])
    .where("user_id", "=", userId);
  const rows = await seek(mine, { by: ["seq"], direction: "desc" }, cursor).execute();
  return toPage(rows, (row) => noticeView(row, row.locale));
}

/** All of them, or only a thread's. */
export async function markNoticesRead(
  { db, now }: Scope,
  userId: string,
  threadId?: string,
): Promise<void> {
  const unread = db
    .updateTable("notices")
    .set({ read_at: now() })
    .where("user_id", "=", userId)
    .where("read_at", "is", null);
  await (threadId ? unread.where("thread_id", "=", threadId) : unread).execute();
}

/** Whoever makes a move has seen what led to it: news of that offer or, with none, of them all. */
export async function markAnswered(
  { db, now }: Scope,
  userId: string,
  requestId: string,
  offerId?: string,
): Promise<void> {
  const news = db
    .updateTable("notices")
    .set({ read_at: now() })
    .where((eb) => eb.and({ user_id: userId, request_id: requestId }))
    .where("actor_id", "is not", null)
    .where("thread_id", "is", null)
    .where("read_at", "is", null);
  await (offerId ? news.where("offer_id", "=", offerId) : news).execute();
}

function countUnread(table: string, owner: string, userId: string): RawBuilder<number> {
  return sql`(select count(*) from (
    select from ${sql.table(table)} where ${sql.ref(owner)} = ${userId} and read_at is null
    limit ${sql.lit(MOST_COUNTED)}
  ) unread)`;
}

export function unreadCounts({ db }: Scope, userId: string): Promise<Answer<"GET /me/unread">> {
  return db
    .selectNoFrom([
      countUnread("notices", "user_id", userId).as("notifications"),
      countUnread("messages", "receiver_id", userId).as("messages"),
    ])
    .executeTakeFirstOrThrow();
}

/** Its text may be what the thread's notice shows. */
export async function forgetMessage({ db }: Scope, messageId: string): Promise<void> {
  await db
    .deleteFrom("notices")
    .using("messages")
    .where("messages.id", "=", messageId)
    .whereRef("notices.thread_id", "=", "messages.thread_id")
    .whereRef("notices.user_id", "=", "messages.receiver_id")
    .execute();
}

export async function forgetNoticesOf({ db }: Scope, userId: string): Promise<void> {
  await db.deleteFrom("notices").where("user_id", "=", userId).execute();
}

export const sweepNotices: Job = {
  name: "sweep-notices",
  schedule: "41 1 * * *",
  async run({ db, now }) {
    const oldest = addHours(now(), -24 * LIMITS.noticeDays);
    await db.deleteFrom("notices").where("created_at", "<", oldest).execute();
  },
};
