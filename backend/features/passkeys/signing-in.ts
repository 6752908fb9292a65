import type { SignedIn } from "@incotro/domain/accounts";
import type { Answer } from "@incotro/domain/api/endpoints";
import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
  type AuthenticationResponseJSON,
} from "@simplewebauthn/server";

import type { Context, Scope } from "../../context";
import { startSession } from "../auth/sessions";
import { CHALLENGE_MINUTES, issueChallenge, passkeyRefused, verifyAnswer } from "./challenges";
import { passkeyDomain } from "./relying-party";

/** Names no account: the phone offers the passkeys that it has for our domain. */
export async function signInOptions(scope: Scope): Promise<Answer<"POST /auth/passkey/options">> {
  const options = await generateAuthenticationOptions({
    rpID: passkeyDomain(scope.settings),
    challenge: issueChallenge(scope, "sign-in"),
    timeout: CHALLENGE_MINUTES * 60_000,
    userVerification: "required",
  });
  return { ...options };
}

export function signInWithPasskey(ctx: Context, assertion: { id: string }): Promise<SignedIn> {
  return ctx.transaction(async (tx) => {
    const passkey = await tx.db
      .selectFrom("passkeys")
      .innerJoin("users", "users.id", "passkeys.user_id")
      .selectAll("passkeys")
      .select("suspended_at")
      .where("credential_id", "=", assertion.id)
      .forUpdate("passkeys")
      .executeTakeFirstOrThrow(passkeyRefused);

    const { authenticationInfo } = await verifyAnswer(tx, "sign-in", (expectations) =>
      verifyAuthenticationResponse({
        ...expectations,
        response: assertion as AuthenticationResponseJSON,
        credential: {
          id: passkey.credential_id,
          publicKey: new Uint8Array(passkey.public_key),
          counter: passkey.counter,
        },
      }),
    );
    await tx.db
      .updateTable("passkeys")
      .set({ counter: authenticationInfo.newCounter, last_used_at: tx.now() })
      .where("id", "=", passkey.id)
      .execute();
    return startSession(tx, { id: passkey.user_id, suspended_at: passkey.suspended_at });
  });
}
