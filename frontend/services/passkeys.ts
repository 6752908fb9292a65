import type { SignedIn } from "@incotro/domain/accounts";
import type { Passkey } from "@incotro/domain/api/accounts";
import { create, get } from "react-native-passkeys";
import { api } from "./api";

// The server's WebAuthn library writes these options; our contract names only their challenge.
type CreationOptions = Parameters<typeof create>[0];

/** Each throws an `ApiError` when the server refuses, and any other error when the device does. */
export async function signInWithPasskey(): Promise<SignedIn> {
  const assertion = await get(await api("POST /auth/passkey/options"));
  if (!assertion) throw new Error("The device offered no passkey");
  return api("POST /auth/passkey/verify", {
    body: { ...assertion, response: { ...assertion.response } },
  });
}

export async function addPasskey(name: string): Promise<Passkey> {
  const made = await create((await api("POST /me/passkeys/options")) as CreationOptions);
  if (!made) throw new Error("The device made no passkey");
  const credential = { ...made, response: { ...made.response } };
  return api("POST /me/passkeys", { body: { name, credential } });
}
