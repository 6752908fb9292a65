import type { Passkey } from "@incotro/domain/api/accounts";
import type { Answer } from "@incotro/domain/api/endpoints";
import { Refusal } from "@incotro/domain/errors";
import type { Page } from "@incotro/domain/fields";
import { LIMITS } from "@incotro/domain/limits";
import {
  generateRegistrationOptions,
  verifyRegistrationResponse,
  type RegistrationResponseJSON,
} from "@simplewebauthn/server";
import { decodeAttestationObject, isoBase64URL } from "@simplewebauthn/server/helpers";

import type { Scope } from "../../context";
import type { PasskeyRow } from "../../db/tables/passkeys";
import { notFound } from "../../refusals";
import { readAccount } from "../accounts/profile";
import { CHALLENGE_MINUTES, issueChallenge, passkeyRefused, verifyAnswer } from "./challenges";
import { passkeyDomain } from "./relying-party";

function passkeyView(row: PasskeyRow): Passkey {
  return {
    id: row.id,
    name: row.name,
    createdAt: row.created_at.toISOString(),
    lastUsedAt: row.last_used_at?.toISOString() ?? null,
  };
}

function passkeysOf({ db }: Scope, userId: string): Promise<PasskeyRow[]> {
  return db
    .selectFrom("passkeys")
    .selectAll()
    .where("user_id", "=", userId)
    .orderBy("created_at", "desc")
    .execute();
}

function refuseIfFull(passkeys: PasskeyRow[]): void {
  if (passkeys.length >= LIMITS.passkeys) throw new Refusal("too_many_passkeys");
}

export async function listPasskeys(scope: Scope, userId: string): Promise<Page<Passkey>> {
  return { items: (await passkeysOf(scope, userId)).map(passkeyView), nextCursor: null };
}

export async function newPasskeyOptions(
  scope: Scope,
  userId: string,
): Promise<Answer<"POST /me/passkeys/options">> {
  const [user, passkeys] = await Promise.all([
    readAccount(scope, userId),
    passkeysOf(scope, userId),
  ]);
  refuseIfFull(passkeys);
  const options = await generateRegistrationOptions({
    rpName: "Incotro",
    rpID: passkeyDomain(scope.settings),
    userID: new TextEncoder().encode(userId),
    userName: user.email,
    userDisplayName: user.displayName ?? user.email,
    challenge: issueChallenge(scope, `add:${userId}`),
    timeout: CHALLENGE_MINUTES * 60_000,
    excludeCredentials: passkeys.map((passkey) => ({ id: passkey.credential_id })),
    authenticatorSelection: { residentKey: "required", userVerification: "required" },
  });
  return { ...options };
}

/** We ask for no attestation. Checking one sent anyway would fetch the addresses in its certificates. */
function refuseCertificates({ response }: RegistrationResponseJSON): void {
  const attestation = decodeAttestationObject(isoBase64URL.toBuffer(response.attestationObject));
  const isPlain = ["none", "packed"].includes(attestation.get("fmt"));
  if (!isPlain || attestation.get("attStmt").get("x5c")) throw passkeyRefused();
}

export async function addPasskey(
  scope: Scope,
  userId: string,
  { name, credential }: { name: string; credential: { id: string } },
): Promise<Passkey> {
  refuseIfFull(await passkeysOf(scope, userId));
  const response = credential as RegistrationResponseJSON;
  const { registrationInfo } = await verifyAnswer(scope, `add:${userId}`, async (expectations) => {
    refuseCertificates(response);
    return verifyRegistrationResponse({ ...expectations, response });
  });
  const made = registrationInfo.credential;
  if (made.id !== credential.id) throw passkeyRefused();
  const row = await scope.db
    .insertInto("passkeys")
    .values({
      user_id: userId,
      credential_id: made.id,
      public_key: Buffer.from(made.publicKey),
      counter: made.counter,
      name,
      created_at: scope.now(),
    })
    .onConflict((conflict) => conflict.doNothing())
    .returningAll()
    .executeTakeFirstOrThrow(passkeyRefused);
  return passkeyView(row);
}

export async function renamePasskey(
  { db }: Scope,
  userId: string,
  passkeyId: string,
  name: string,
): Promise<Passkey> {
  const row = await db
    .updateTable("passkeys")
    .set({ name })
    .where("id", "=", passkeyId)
    .where("user_id", "=", userId)
    .returningAll()
    .executeTakeFirstOrThrow(notFound);
  return passkeyView(row);
}

export async function removePasskey(
  { db }: Scope,
  userId: string,
  passkeyId: string,
): Promise<void> {
  await db
    .deleteFrom("passkeys")
    .where("id", "=", passkeyId)
    .where("user_id", "=", userId)
    .returning("id")
    .executeTakeFirstOrThrow(notFound);
}

export async function removePasskeysOf({ db }: Scope, userId: string): Promise<void> {
  await db.deleteFrom("passkeys").where("user_id", "=", userId).execute();
}
