import { expect, test } from "vitest";

import { clientFor } from "./client";
import { deploymentForFile } from "./deployment";

const site = await deploymentForFile({ DATABASE_QUEUE_SIZE: "20" });
const [server] = await site.run(1);

/** Holds up every signed-in call while `meanwhile` runs. */
async function whileDatabaseStalls(meanwhile) {
  await site.db.query("begin; lock table sessions");
  await meanwhile().finally(() => site.db.query("commit"));
}

test("npm start signs someone in with the code that it sent over SMTP, and logs nothing of them", async () => {
  const email = "ana.pop@example.com";
  await site.anonymous.call("POST /auth/email-code", { body: { email: " Ana.Pop@Example.com" } });
  const code = site.codeSentTo(email);
  const verify = (code) =>
    site.anonymous.attempt("POST /auth/email-code/verify", { body: { email, code } });

  expect((await verify(code === "000000" ? "111111" : "000000")).code).toBe("code_wrong");
  const { token } = (await verify(code)).body;
  expect((await verify(code)).code).toBe("code_wrong");
  const ana = clientFor(server.url, token);
  await ana.call("GET /places", { query: { q: "Putna" } });
  expect(await ana.call("GET /me")).toMatchObject({ email });

  await expect.poll(() => server.output).toContain('"GET /me"');
  for (const personal of [email, token, "Putna"]) expect(server.output).not.toContain(personal);
});

test("metrics have a port of their own, and the public one has neither them nor the dev page", async () => {
  const metrics = await server.metrics();
  expect(metrics).toContain('duration_seconds_count{route="GET /health",status="200"}');
  expect(metrics).toContain("incotro_jobs_failing 0");
  for (const path of ["/metrics", "/dev"])
    expect((await fetch(server.url + path)).status).toBe(404);
});

test("a malformed setting stops the server with one line that names it", async () => {
  await expect(site.tryStart({ APP_SECRET: "short" })).rejects.toThrow(
    /\n\nAPP_SECRET: must be 32 characters or more\n$/,
  );
});

test("under overload, calls and sockets beyond the queue get 503 at once and the rest are served", async () => {
  const ana = await site.customer();
  const statuses = [];
  const call = async () => statuses.push((await ana.attempt("GET /me")).status);
  await whileDatabaseStalls(async () => {
    for (let count = 0; count < 100; count++) void call();
    await expect.poll(() => statuses.length).toBeGreaterThanOrEqual(70);
    expect(new Set(statuses)).toEqual(new Set([503]));
    await expect(ana.connect()).rejects.toThrow("unavailable");
  });
  await expect.poll(() => statuses.length).toBe(100);
  expect(new Set(statuses)).toEqual(new Set([503, 200]));
  expect((await ana.attempt("GET /me")).status).toBe(200);
});

test("SIGTERM finishes the calls in hand, sends apps to another process, and exits cleanly", async () => {
  const ana = await site.customer();
  const socket = await ana.connect();
  let posting;
  await whileDatabaseStalls(async () => {
    posting = ana.post();
    const waiting = "select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))";
    await expect.poll(async () => (await site.db.query(waiting)).rowCount).toBeGreaterThan(0);
    server.terminate();
    await expect.poll(() => socket.connected).toBe(false);
  });

  expect(socket.active).toBe(true);
  expect(await posting).toMatchObject({ status: "open" });
  expect(await server.exitCode).toBe(0);
});
