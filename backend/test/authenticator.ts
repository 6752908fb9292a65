import { generateKeyPairSync, hash, randomBytes, sign } from "node:crypto";

import { isoCBOR } from "@simplewebauthn/server/helpers";

const FLAGS = { present: 0x01, verified: 0x04, hasCredential: 0x40 };
const sha256 = (data: string | Buffer) => hash("sha256", data, "buffer");
const encode = (bytes: Uint8Array) => Buffer.from(bytes).toString("base64url");

type Options = { challenge: string; rp?: { id: string }; rpId?: string };
type Quirks = { origin?: string; verified?: boolean };
type Cbor = Parameters<typeof isoCBOR.encode>[0];

/** One passkey in software. Like those that phones sync, it leaves its counter at zero. */
export function softwarePasskey(usualOrigin: string) {
  const { publicKey, privateKey } = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const id = randomBytes(16);

  function ceremony(
    type: string,
    { challenge, rp, rpId = rp?.id ?? "" }: Options,
    { origin = usualOrigin, verified = true }: Quirks,
    flags = 0,
  ) {
    const clientData = Buffer.from(JSON.stringify({ type, challenge, origin }));
    const allFlags = flags | FLAGS.present | (verified ? FLAGS.verified : 0);
    return { clientData, head: Buffer.concat([sha256(rpId), Buffer.from([allFlags, 0, 0, 0, 0])]) };
  }

  const answer = (clientData: Buffer, response: object) => ({
    id: encode(id),
    rawId: encode(id),
    type: "public-key",
    clientExtensionResults: {},
    response: { clientDataJSON: encode(clientData), ...response },
  });

  return {
    create(options: Options, quirks: Quirks = {}) {
      const { clientData, head } = ceremony(
        "webauthn.create",
        options,
        quirks,
        FLAGS.hasCredential,
      );
      const { x, y } = publicKey.export({ format: "jwk" });
      const bytes = (part = "") => new Uint8Array(Buffer.from(part, "base64url"));
      // prettier-ignore
      const coseKey = new Map<number, Cbor>([[1, 2], [3, -7], [-1, 1], [-2, bytes(x)], [-3, bytes(y)]]);
      const authData = Buffer.concat([
        head,
        Buffer.alloc(16),
        Buffer.from([0, id.length]),
        id,
        isoCBOR.encode(coseKey),
      ]);
      const attestation = { fmt: "none", attStmt: new Map(), authData: new Uint8Array(authData) };
      return answer(clientData, {
        attestationObject: encode(
          isoCBOR.encode(new Map<string, Cbor>(Object.entries(attestation))),
        ),
      });
    },
    get(options: Options, quirks: Quirks = {}) {
      const { clientData, head } = ceremony("webauthn.get", options, quirks);
      const signature = sign("sha256", Buffer.concat([head, sha256(clientData)]), privateKey);
      return answer(clientData, { authenticatorData: encode(head), signature: encode(signature) });
    },
  };
}
