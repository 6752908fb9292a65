import { LIMITS } from "@incotro/domain/limits";
import { expect, test } from "vitest";

import { softwarePasskey } from "../../test/authenticator";
import { clientFor } from "../../test/client";
import { enrolPasskey } from "../../test/enrol-passkey";
import { serverForFile } from "../../test/server-for-file";

const server = await serverForFile({
  env: {
    ANDROID_CERT_SHA256: Array(32).fill("FB").join(":"),
    PASSKEY_ORIGINS: "http://localhost:8081",
  },
});
const android = (byte) => `android:apk-key-hash:${Buffer.alloc(32, byte).toString("base64url")}`;
const REFUSED = { status: 400, code: "passkey_refused" };

const options = () => server.anonymous.call("POST /auth/passkey/options");
const verify = (body) => server.anonymous.attempt("POST /auth/passkey/verify", { body });

async function enrolled() {
  const person = await server.customer();
  return { person, ...(await enrolPasskey(person, server.url)) };
}

test("a passkey signs in with no e-mail typed, and can be listed and renamed", async () => {
  const { person, authenticator, passkey } = await enrolled();
  const { body } = await verify(authenticator.get(await options()));
  const phone = clientFor(server.url, body.token);
  expect((await phone.call("GET /me")).id).toBe(person.id);

  await phone.call("PATCH /me/passkeys/:id", { params: passkey, body: { name: "Pixel" } });
  expect(await phone.list("GET /me/passkeys")).toMatchObject([
    { name: "Pixel", lastUsedAt: expect.any(String) },
  ]);
});

test("an assertion works once, even when sent several times at the same moment", async () => {
  const assertion = (await enrolled()).authenticator.get(await options());
  const answers = await Promise.all([1, 2, 3].map(() => verify(assertion)));
  expect(answers.map(({ status }) => status).sort()).toEqual([200, 400, 400]);
  await server.travel({ hours: 2 });
  expect(await verify(assertion)).toMatchObject(REFUSED);
});

test("only its owner removes a passkey, and then it is refused", async () => {
  const { person, authenticator, passkey } = await enrolled();
  const stranger = await server.customer();
  expect(await stranger.attempt("DELETE /me/passkeys/:id", { params: passkey })).toMatchObject({
    status: 404,
  });
  await person.call("DELETE /me/passkeys/:id", { params: passkey });
  expect(await verify(authenticator.get(await options()))).toMatchObject(REFUSED);
});

test.each([
  ["our Android app", { origin: android(0xfb) }, 200],
  ["a web origin from the settings", { origin: "http://localhost:8081" }, 200],
  ["another Android app", { origin: android(0x01) }, 400],
  ["another site", { origin: "https://example.com" }, 400],
  ["a phone that didn't verify its user", { verified: false }, 400],
])("an assertion from %s", async (_, quirks, status) => {
  const { authenticator } = await enrolled();
  expect(await verify(authenticator.get(await options(), quirks))).toMatchObject({ status });
});

test("a challenge that is made up, meant for something else or stale is refused", async () => {
  const { person, authenticator } = await enrolled();
  const fresh = await options();
  const forAdding = await person.call("POST /me/passkeys/options");
  for (const challenge of ["bWFkZSB1cA", forAdding.challenge]) {
    expect(await verify(authenticator.get({ ...fresh, challenge }))).toMatchObject(REFUSED);
  }
  await server.travel({ minutes: 6, runJobs: false });
  expect(await verify(authenticator.get(fresh))).toMatchObject(REFUSED);
});

test("another key's signature is refused", async () => {
  const fresh = await options();
  const genuine = (await enrolled()).authenticator.get(fresh);
  const { response } = softwarePasskey(server.url).get(fresh);
  expect(await verify({ ...genuine, response })).toMatchObject(REFUSED);
});

test("a passkey can't be added with another's challenge, or taken from another account", async () => {
  const { person, authenticator } = await enrolled();
  const other = await server.customer();
  const add = (credential) =>
    other.attempt("POST /me/passkeys", { body: { name: "Al meu", credential } });
  const theirs = await person.call("POST /me/passkeys/options");
  expect(theirs.excludeCredentials).toHaveLength(1);
  expect(await add(softwarePasskey(server.url).create(theirs))).toMatchObject(REFUSED);
  expect(
    await add(authenticator.create(await other.call("POST /me/passkeys/options"))),
  ).toMatchObject(REFUSED);
});

test("a full account is told so before the phone makes another passkey", async () => {
  const person = await server.customer();
  for (let count = 0; count < LIMITS.passkeys; count++) await enrolPasskey(person, server.url);
  expect(await person.attempt("POST /me/passkeys/options")).toMatchObject({
    code: "too_many_passkeys",
  });
});
