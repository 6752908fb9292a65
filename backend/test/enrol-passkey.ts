import { softwarePasskey } from "./authenticator";

/** Adds a new passkey to a person's account. */
export async function enrolPasskey(person, origin, name = "Telefon") {
  const authenticator = softwarePasskey(origin);
  const credential = authenticator.create(await person.call("POST /me/passkeys/options"));
  const passkey = await person.call("POST /me/passkeys", { body: { name, credential } });
  return { authenticator, passkey };
}
