import { LIMITS } from "@incotro/domain/limits";
import { once } from "node:events";
import { expect, onTestFinished, test } from "vitest";

import { serverForFile } from "./server-for-file";
import { say } from "./talk";
import { startTestServer } from "./test-server";

const WRITES_PER_MINUTE = 20;
// This file runs four servers, beside other files' servers, on PostgreSQL's 100 connections.
const SMALL_POOL = { DATABASE_POOL_SIZE: "4" };
const [server, direct, proxied] = await Promise.all(
  [{}, {}, { TRUST_PROXY: "loopback" }].map((env) =>
    serverForFile({ env: { ...SMALL_POOL, WRITES_PER_MINUTE: String(WRITES_PER_MINUTE), ...env } }),
  ),
);

async function send({ url }, path, init) {
  const response = await fetch(url + path, { method: "POST", ...init });
  return [response.status, (await response.json()).error?.code];
}

test.each([
  ["broken JSON", "application/json", '{"email":', [400, "invalid"]],
  ["a poisoned prototype", "application/json", '{"__proto__":{"a":1}}', [400, "invalid"]],
  [
    "bytes that are not UTF-8",
    "application/json",
    Buffer.from([0x22, 0xff, 0x22]),
    [400, "invalid"],
  ],
  ["deep nesting", "application/json", "[".repeat(30_000) + "]".repeat(30_000), [400, "invalid"]],
  ["over 64 KB", "application/json", JSON.stringify("x".repeat(70_000)), [413, "too_large"]],
  ["another format", "text/xml", "<email/>", [415, "unsupported_type"]],
])("a body of %s is refused in the API's own shape", async (_what, type, body, refusal) => {
  expect(
    await send(server, "/auth/email-code", { headers: { "content-type": type }, body }),
  ).toEqual(refusal);
});

test("the longest message passes, and an oversized frame closes only its own socket", async () => {
  const { customer, offer } = await server.negotiation();
  const [greedy, polite] = [await customer.connect(), await customer.connect()];
  greedy.emit("message:send", "x".repeat(70_000));
  await once(greedy, "disconnect");
  const text = "ș".repeat(LIMITS.messageLength);
  expect(await say(polite, offer.threadId, text)).toMatchObject({ text });
});

test("someone who writes too fast must wait, over HTTP and the socket, but can still read", async () => {
  const { customer, carrier, offer } = await server.negotiation();
  const write = (person) => person.attempt("POST /notifications/read");
  await Promise.all(Array.from({ length: WRITES_PER_MINUTE }, () => write(customer)));

  expect(await write(customer)).toMatchObject({ status: 429, code: "too_many_requests" });
  expect((await say(await customer.connect(), offer.threadId, "Alo")).error.code).toBe(
    "too_many_requests",
  );
  expect((await customer.attempt("GET /requests")).status).toBe(200);
  expect((await write(carrier)).status).toBe(204);
});

/** Makes three signed-out writes too many, each forwarded for `addressOf` its number. */
async function refusalsOf(target, addressOf) {
  const answers = await Promise.all(
    Array.from({ length: WRITES_PER_MINUTE + 3 }, (_, caller) =>
      send(target, "/auth/passkey/options", { headers: { "x-forwarded-for": addressOf(caller) } }),
    ),
  );
  return answers.filter(([status]) => status === 429).length;
}

test("a proxy's header names the caller only when the settings trust that proxy", async () => {
  expect(await refusalsOf(direct, (caller) => `192.0.2.${caller}`)).toBe(3);
  expect(await refusalsOf(proxied, (caller) => `192.0.2.${caller}`)).toBe(0);
});

test("the addresses of one IPv6 line share an allowance, and other lines have their own", async () => {
  expect(await refusalsOf(proxied, (caller) => `2001:db8:a:1::${caller}`)).toBe(3);
  expect(await refusalsOf(proxied, (caller) => `2001:db8:b:${caller}::1`)).toBe(0);
  expect(await refusalsOf(proxied, (caller) => `::ffff:198.51.100.${caller}`)).toBe(0);
});

test("a process that lags gives 503 and says when to retry, then serves again", async () => {
  const lagging = await startTestServer({ env: { ...SMALL_POOL, EVENT_LOOP_DELAY_MS: "40" } });
  const health = () => fetch(`${lagging.url}/health`);
  // The server shares this event loop, and each turn of it is held up.
  const stall = setInterval(() => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 70));
  onTestFinished(() => {
    clearInterval(stall);
    return lagging.close();
  });

  let answer;
  await expect.poll(async () => (answer = await health()).status).toBe(503);
  clearInterval(stall);
  expect(answer.headers.get("retry-after")).toBe("5");
  expect(await answer.json()).toMatchObject({ error: { code: "unavailable" } });
  await expect.poll(async () => (await health()).status).toBe(200);
});

test("a phone is told to keep no answer in its HTTP cache", async () => {
  const { token } = await server.customer();
  const { headers } = await fetch(`${server.url}/me`, {
    headers: { authorization: `Bearer ${token}` },
  });
  expect(headers.get("cache-control")).toBe("no-store");
});
