import { createHmac, randomInt } from "node:crypto";

import type { SignedIn } from "@incotro/domain/accounts";
import { addMinutes } from "@incotro/domain/days";
import { Refusal } from "@incotro/domain/errors";
import { DEFAULT_LANGUAGE, type Language } from "@incotro/domain/languages";
import { LIMITS } from "@incotro/domain/limits";
import { translatorFor } from "@incotro/locales/translator";

import type { Mail } from "../../adapters/mailer";
import type { Context } from "../../context";
import type { Job } from "../../jobs/job";
import { refundCodeAllowance, spendCodeAllowance } from "./code-allowance";
import { startSession } from "./sessions";

/** Six digits are quick to guess from a plain hash, so the hash needs the server's secret. */
function keyedHash({ settings }: Context, ...parts: string[]): string {
  return createHmac("sha256", settings.APP_SECRET).update(parts.join("\n")).digest("base64url");
}

function codeMail(to: string, code: string, locale: Language): Mail {
  const t = translatorFor(locale);
  return {
    to,
    subject: t("signInMail.subject", { code }),
    text: t("signInMail.body", { code, minutes: LIMITS.codeMinutes }),
  };
}

/** Never looks at accounts, so that its answer can't tell whether one exists. */
export async function sendCode(
  ctx: Context,
  { email, locale = DEFAULT_LANGUAGE }: { email: string; locale?: Language },
  networkAddress: string,
): Promise<void> {
  const asker = { email: keyedHash(ctx, email), network: keyedHash(ctx, networkAddress) };
  await spendCodeAllowance(ctx.db, asker);

  const code = String(randomInt(10 ** LIMITS.codeDigits)).padStart(LIMITS.codeDigits, "0");
  const stored = {
    email_hash: asker.email,
    code_hash: keyedHash(ctx, email, code),
    locale,
    tries: 0,
    expires_at: addMinutes(ctx.now(), LIMITS.codeMinutes),
  };
  // Sent at once, as a queued job would have to hold the code in the clear; and sent before it is
  // stored, so that an outage neither kills the previous code nor hands out free guesses.
  try {
    await ctx.mailer.send(codeMail(email, code, locale));
  } catch (error) {
    ctx.log.error({ err: error }, "could not mail a sign-in code");
    await refundCodeAllowance(ctx.db, asker);
    throw new Refusal("unavailable");
  }
  await ctx.db
    .insertInto("email_codes")
    .values(stored)
    .onConflict((conflict) => conflict.column("email_hash").doUpdateSet(stored))
    .execute();
}

export async function signInWithCode(
  ctx: Context,
  { email, code }: { email: string; code: string },
): Promise<SignedIn> {
  // A wrong try must commit, so the refusal is thrown outside the transaction.
  const signedIn = await ctx.transaction(async (tx) => {
    const emailHash = keyedHash(ctx, email);
    const sent = await tx.db
      .updateTable("email_codes")
      .set((eb) => ({ tries: eb("tries", "+", 1) }))
      .where("email_hash", "=", emailHash)
      .where("tries", "<", LIMITS.codeTries)
      .where("expires_at", ">", tx.now())
      .returning(["code_hash", "locale"])
      .executeTakeFirst();
    if (sent?.code_hash !== keyedHash(ctx, email, code)) return undefined;

    await tx.db.deleteFrom("email_codes").where("email_hash", "=", emailHash).execute();
    const user = await tx.db
      .insertInto("users")
      .values({ email, locale: sent.locale, created_at: tx.now() })
      .onConflict((conflict) => conflict.column("email").doUpdateSet({ email }))
      .returning(["id", "suspended_at"])
      .executeTakeFirstOrThrow();
    return startSession(tx, user);
  });
  if (!signedIn) throw new Refusal("code_wrong");
  return signedIn;
}

export const sweepSignIns: Job = {
  name: "sweep-sign-ins",
  schedule: "17 * * * *",
  async run({ db, now }) {
    await db.deleteFrom("email_codes").where("expires_at", "<", now()).execute();
    await db.deleteFrom("rate_limits").where("expire", "<", now().getTime()).execute();
  },
};
