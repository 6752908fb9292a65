import { chunk } from "es-toolkit/array";

import type { Context, Scope, Viewer } from "../../context";
import { takeTurn } from "../../db/turns";
import { enqueue, type Job } from "../../jobs/job";
import { actorName, noticeView } from "./notice-view";

const DEVICES_PER_JOB = 100;
/** With the queue's growing pauses, about half an hour; after that the news is stale. */
const MOST_TRIES = 8;

/** A phone has one token, so it leaves whichever session had it before. */
export function registerPushToken(ctx: Context, viewer: Viewer, token: string): Promise<void> {
  return ctx.transaction(async (tx) => {
    await takeTurn(tx, `push:${token}`);
    const sessions = tx.db.updateTable("sessions");
    await sessions.set({ push_token: null }).where("push_token", "=", token).execute();
    await sessions.set({ push_token: token }).where("id", "=", viewer.sessionId).execute();
  });
}

/** Names sessions, not tokens, so that nothing goes to a phone that has signed out since. */
export const pushNotice: Job<{ seq: number; sessionIds: string[] }> = {
  name: "push-notice",
  async run(ctx, { seq, sessionIds }) {
    const { push } = ctx;
    if (!push) return;
    const devices = await ctx.db
      .selectFrom("sessions")
      .innerJoin("users", "users.id", "sessions.user_id")
      .innerJoin("notices", "notices.user_id", "sessions.user_id")
      .selectAll("notices")
      .select(["sessions.id as session_id", "push_token", "locale", actorName])
      .where((eb) => eb("sessions.id", "=", eb.fn.any(eb.val(sessionIds))))
      .where("notices.seq", "=", seq)
      .where("push_token", "is not", null)
      .$narrowType<{ push_token: string }>()
      .execute();

    const sends = await Promise.allSettled(
      devices.map((device) => push.send(device.push_token, noticeView(device, device.locale))),
    );
    const failure = sends.find((send) => send.status === "rejected");
    if (!failure) return;
    const missed = devices.filter((_, index) => sends[index]?.status === "rejected");
    if (missed.length === devices.length) throw failure.reason;
    // Failing this job would send to the others again, so the missed ones get a job of their own.
    await queuePushes(
      ctx,
      seq,
      missed.map((device) => device.session_id),
    );
  },
};

export async function queuePushes(scope: Scope, seq: number, sessions: string[]): Promise<void> {
  for (const sessionIds of chunk(sessions, DEVICES_PER_JOB)) {
    await enqueue(scope, pushNotice, { seq, sessionIds }, { maxAttempts: MOST_TRIES });
  }
}
