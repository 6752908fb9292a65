import type { Language } from "@incotro/domain/languages";
import type { Notice } from "@incotro/domain/notifications";
import { requestLink } from "@incotro/domain/request-rules";
import { translatorFor } from "@incotro/locales/translator";

import type { Mail } from "../../adapters/mailer";
import type { Scope } from "../../context";
import type { MailLane } from "../../db/tables/notices";
import { enqueue, type Job } from "../../jobs/job";
import { actorName, noticeView } from "./notice-view";

/** Long enough to read a notice in the app, and for a mail that is on its way to be done. */
const GATHER_MINUTES = 0.25;
/** After a mail, what comes next waits this long and goes as one. */
const PAUSE_MINUTES: Record<MailLane, number> = { urgent: 2, ordinary: 15 };
const MOST_LISTED = 10;

interface Mailbox {
  userId: string;
  lane: MailLane;
}

/** `notices` is newest first. */
function digestOf({ settings }: Scope, notices: Notice[], language: Language): Omit<Mail, "to"> {
  const t = translatorFor(language);
  const [only] = notices.length === 1 ? notices : [];
  const entries = notices
    .slice(0, MOST_LISTED)
    .map(({ title, body, requestId }) =>
      [title, body, requestId && requestLink(settings.PUBLIC_URL, requestId)].join("\n"),
    );
  return {
    subject: only?.title ?? t("mail.subject", { count: notices.length }),
    text: [...entries, t("mail.why")].join("\n\n"),
  };
}

export const mailNotices: Job<Mailbox> = {
  name: "mail-notices",
  async run(ctx, { userId, lane }) {
    const waiting = await ctx.db
      .selectFrom("notices")
      .innerJoin("users", "users.id", "notices.user_id")
      .selectAll("notices")
      .select(["email", "locale", actorName])
      .where("user_id", "=", userId)
      .where("read_at", "is", null)
      .where("mail_lane", "=", lane)
      .orderBy("seq", "desc")
      .execute();
    const [{ email, locale } = {}] = waiting;
    if (!email || !locale) return;

    const isAway = !(await ctx.live.connectedAmong([userId])).has(userId);
    if (isAway) {
      const notices = waiting.map((row) => noticeView(row, locale));
      await ctx.mailer.send({ to: email, ...digestOf(ctx, notices, locale) });
    }
    await ctx.db
      .updateTable("notices")
      .set({ mail_lane: null })
      .where("user_id", "=", userId)
      .where((eb) => eb("seq", "=", eb.fn.any(eb.val(waiting.map((row) => row.seq)))))
      .execute();
    if (isAway) await queueMail(ctx, { userId, lane }, PAUSE_MINUTES[lane]);
  },
};

/** A mailbox has one waiting job, and later notices leave its time as it is. */
export function queueMail(
  scope: Scope,
  mailbox: Mailbox,
  delayMinutes = GATHER_MINUTES,
): Promise<void> {
  const key = `mail:${mailbox.lane}:${mailbox.userId}`;
  return enqueue(scope, mailNotices, mailbox, { delayMinutes, key });
}
