import { createHmac, randomUUID, timingSafeEqual } from "node:crypto";

import { addMinutes } from "@incotro/domain/days";
import { Refusal } from "@incotro/domain/errors";

import type { Scope } from "../../context";
import type { Job } from "../../jobs/job";
import { passkeyDomain, passkeyOrigins } from "./relying-party";

export const CHALLENGE_MINUTES = 5;

/** Signing in, or adding a passkey to one account. */
export type Purpose = "sign-in" | `add:${string}`;

export function passkeyRefused(): Refusal {
  return new Refusal("passkey_refused");
}

function signed({ settings }: Scope, purpose: Purpose, nonce: string, expiry: string): string {
  const signature = createHmac("sha256", settings.APP_SECRET)
    .update(["passkey", purpose, nonce, expiry].join("\n"))
    .digest("base64url");
  return [nonce, expiry, signature].join(".");
}

/** Signed rather than stored, so that asking for one, which anyone may, writes nothing. */
export function issueChallenge(scope: Scope, purpose: Purpose): string {
  const expiry = addMinutes(scope.now(), CHALLENGE_MINUTES).getTime();
  return signed(scope, purpose, randomUUID(), String(expiry));
}

function isFresh(scope: Scope, purpose: Purpose, challenge: Buffer): boolean {
  const [nonce = "", expiry = ""] = challenge.toString().split(".");
  const ours = Buffer.from(signed(scope, purpose, nonce, expiry));
  return (
    challenge.length === ours.length &&
    timingSafeEqual(challenge, ours) &&
    scope.now().getTime() < Number(expiry)
  );
}

interface Expectations {
  expectedChallenge: (encoded: string) => boolean;
  expectedOrigin: string[];
  expectedRPID: string;
  requireUserVerification: true;
}

/** Runs one of the WebAuthn library's checks with what we expect of any answer, and spends its challenge. */
export async function verifyAnswer<Result extends { verified: boolean }>(
  scope: Scope,
  purpose: Purpose,
  verify: (expectations: Expectations) => Promise<Result>,
): Promise<Result & { verified: true }> {
  let challenge = Buffer.alloc(0);
  // The library throws on anything that it doesn't accept.
  const result = await verify({
    expectedChallenge(encoded) {
      challenge = Buffer.from(String(encoded), "base64url");
      return isFresh(scope, purpose, challenge);
    },
    expectedOrigin: passkeyOrigins(scope.settings),
    expectedRPID: passkeyDomain(scope.settings),
    requireUserVerification: true,
  }).catch((error: unknown) => scope.log.info({ err: error }, "passkey refused"));
  if (!result?.verified) throw passkeyRefused();

  await scope.db
    .insertInto("spent_challenges")
    .values({
      challenge: challenge.toString(),
      expires_at: addMinutes(scope.now(), CHALLENGE_MINUTES),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning("challenge")
    .executeTakeFirstOrThrow(passkeyRefused);
  return { ...result, verified: true };
}

export const sweepChallenges: Job = {
  name: "sweep-challenges",
  schedule: "23 * * * *",
  async run({ db, now }) {
    await db.deleteFrom("spent_challenges").where("expires_at", "<", now()).execute();
  },
};
