import { sql } from "kysely";
import { expect, test } from "vitest";

import { serverForFile } from "../../test/server-for-file";

const server = await serverForFile({ env: { LOG_LEVEL: "silent" } });
const ask = (email, locale?) =>
  server.anonymous.attempt("POST /auth/email-code", { body: { email, locale } });
const verify = (email, code) =>
  server.anonymous.attempt("POST /auth/email-code/verify", { body: { email, code } });
const WRONG = { status: 400, code: "code_wrong" };

async function codeFor(email) {
  await ask(email);
  return server.codeSentTo(email);
}

test("an address in any case, and a code with a space in it, reach the same account", async () => {
  const first = await server.signIn("maria@example.com");
  await ask("  Maria@Example.COM ");
  const code = server.codeSentTo("maria@example.com");
  const { body } = await verify("MARIA@example.com", `${code.slice(0, 3)} ${code.slice(3)}`);
  expect(body.user.id).toBe(first.id);
});

test("the mail and the new account are in the asker's language", async () => {
  await ask("limba@example.com", "ro");
  expect(server.mails.at(-1).subject).toContain("codul tău");
  const { body } = await verify("limba@example.com", server.codeSentTo("limba@example.com"));
  expect(body.user).toMatchObject({ locale: "ro", displayName: null, roles: ["customer"] });
});

test("a code works once, even when sent twice at the same moment", async () => {
  const code = await codeFor("once@example.com");
  const answers = await Promise.all([1, 2, 3].map(() => verify("once@example.com", code)));
  expect(answers.map((answer) => answer.status).sort()).toEqual([200, 400, 400]);
});

test.each([
  [4, 200],
  [5, 400],
])("after %i wrong tries the right code answers %i", async (tries, status) => {
  const email = `tries${tries}@example.com`;
  const code = await codeFor(email);
  const wrong = code === "000000" ? "000001" : "000000";
  for (let tried = 0; tried < tries; tried++)
    expect(await verify(email, wrong)).toMatchObject(WRONG);
  expect((await verify(email, code)).status).toBe(status);
});

test("a code expires after ten minutes", async () => {
  const code = await codeFor("late@example.com");
  await server.travel({ minutes: 10, runJobs: false });
  expect(await verify("late@example.com", code)).toMatchObject(WRONG);
});

test("an address gets five codes an hour, and mail that failed doesn't count", async () => {
  server.outages.mail = true;
  expect(await ask("often@example.com")).toMatchObject({ status: 503, code: "unavailable" });
  server.outages.mail = false;
  const statuses = [];
  for (let asked = 0; asked < 6; asked++) statuses.push((await ask("often@example.com")).status);
  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});

test("neither a code nor a token is stored as it was sent", async () => {
  const { token } = await server.signIn();
  const code = await codeFor("stored@example.com");
  const rows = await server.query(
    sql`select token_hash as stored from sessions union all select email_hash || code_hash from email_codes`,
  );
  for (const secret of [token, code, "stored@example.com"])
    expect(JSON.stringify(rows)).not.toContain(secret);
});

test("nothing but the profile can be written until it is complete", async () => {
  const newcomer = await server.signIn();
  await expect(newcomer.post()).rejects.toThrow("profile_incomplete");
  const user = await newcomer.call("PATCH /me", {
    body: { displayName: " Dan  Ilie ", phone: "0722 123 456" },
  });
  expect(user).toMatchObject({ displayName: "Dan Ilie", phone: "+40722123456" });
  expect(await newcomer.post()).toMatchObject({ status: "open" });
});

test("signing out revokes that token and closes its socket, and no other", async () => {
  const phone = await server.signIn("two@example.com");
  const tablet = await server.signIn("two@example.com");
  const [phoneSocket, tabletSocket] = await Promise.all([phone.connect(), tablet.connect()]);
  await phone.call("POST /auth/sign-out");

  await expect.poll(() => phoneSocket.connected).toBe(false);
  expect(await phone.attempt("GET /me")).toMatchObject({ status: 401, code: "unauthorized" });
  await expect(phone.connect()).rejects.toThrow("unauthorized");
  expect(tabletSocket.connected).toBe(true);
  expect((await tablet.attempt("GET /me")).status).toBe(200);
});
