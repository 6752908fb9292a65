import { generateKeyPairSync, hash, randomBytes, sign } from "node:crypto";

import { isoCBOR } from "@simplewebauthn/server/helpers";

const FLAGS = { present: 0x01, verified: 0x04, hasCredential: 0x40 };
const sha256 = (data) => hash("sha256", data, "buffer");
const encode = (bytes) => Buffer.from(bytes).toString("base64url");

/** One passkey in software. Like those that phones sync, it leaves its counter at zero. */
export function softwarePasskey(usualOrigin) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const id = randomBytes(16);

  function ceremony(type, challenge, rpId, { origin = usualOrigin, verified = true }, flags = 0) {
    const clientData = Buffer.from(JSON.stringify({ type, challenge, origin }));
    const allFlags = flags | FLAGS.present | (verified ? FLAGS.verified : 0);
    return { clientData, head: Buffer.concat([sha256(rpId), Buffer.from([allFlags, 0, 0, 0, 0])]) };
  }

  const answer = (clientData, response) => ({
    id: encode(id),
    rawId: encode(id),
    type: "public-key",
    clientExtensionResults: {},
    response: { clientDataJSON: encode(clientData), ...response },
  });

  return {
    create({ challenge, rp }, quirks = {}) {
      const { clientData, head } = ceremony(
        "webauthn.create",
        challenge,
        rp.id,
        quirks,
        FLAGS.hasCredential,
      );
      const { x, y } = publicKey.export({ format: "jwk" });
      const bytes = (part) => new Uint8Array(Buffer.from(part, "base64url"));
      // prettier-ignore
      const coseKey = new Map([[1, 2], [3, -7], [-1, 1], [-2, bytes(x)], [-3, bytes(y)]]);
      const authData = Buffer.concat([
        head,
        Buffer.alloc(16),
        Buffer.from([0, id.length]),
        id,
        isoCBOR.encode(coseKey),
      ]);
      const attestation = { fmt: "none", attStmt: new Map(), authData: new Uint8Array(authData) };
      return answer(clientData, {
        attestationObject: encode(isoCBOR.encode(new Map(Object.entries(attestation)))),
      });
    },
    get({ challenge, rpId }, quirks = {}) {
      const { clientData, head } = ceremony("webauthn.get", challenge, rpId, quirks);
      const signature = sign("sha256", Buffer.concat([head, sha256(clientData)]), privateKey);
      return answer(clientData, { authenticatorData: encode(head), signature: encode(signature) });
    },
  };
}

/** Adds a new passkey to a person's account. */
export async function enrolPasskey(person, origin, name = "Telefon") {
  const authenticator = softwarePasskey(origin);
  const credential = authenticator.create(await person.call("POST /me/passkeys/options"));
  const passkey = await person.call("POST /me/passkeys", { body: { name, credential } });
  return { authenticator, passkey };
}
