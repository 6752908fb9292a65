import { once } from "node:events";

import { beforeEach, expect, test } from "vitest";

import { clientFor } from "./client";
import { deploymentForFile } from "./deployment";
import { taxIdNumbered } from "./samples";
import { say } from "./talk";
import { workThrough } from "./workload";

const site = await deploymentForFile({ JOB_RESCUE_SECONDS: "2" });
let first, second;

beforeEach(async () => {
  [first, second] = await site.run(2);
});

async function chatAcrossProcesses() {
  const { customer, carrier, offer } = await site.negotiation();
  const [reader, writer] = [await customer.connect(first.url), await carrier.connect(second.url)];
  const write = (text) => say(writer, offer.threadId, text);
  const heard = () => reader.heard("message:new").map(({ text }) => text);
  return { customer, reader, write, heard };
}

async function claimCompany(number) {
  const [person, taxId, companyName] = [
    await site.customer(),
    taxIdNumbered(number),
    "Drum Bun SRL",
  ];
  site.companies.set(taxId, { name: companyName });
  return {
    verify: () => person.attempt("POST /carriers/verify", { body: { taxId, companyName } }),
    verification: async () => (await person.call("GET /carriers/me")).verification,
  };
}

async function dropEveryConnection() {
  await site.db.query(`select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
}

async function takeDatabaseAway() {
  const { database } = site.wires;
  const before = database.turnedAway;
  database.cut();
  expect((await fetch(`${first.url}/health`)).status).toBe(503);
  await expect.poll(() => database.turnedAway - before).toBeGreaterThan(100);
  database.mend();
}

test("two processes share sockets, sign-outs and sign-in limits", async () => {
  const { customer, reader, write, heard } = await chatAcrossProcesses();
  const lines = [..."abcdefghij"];
  for (const line of lines) await write(line);
  await expect.poll(heard).toEqual(lines);

  await clientFor(second.url, customer.token).call("POST /auth/sign-out");
  await expect.poll(() => reader.connected).toBe(false);

  const statuses = [];
  for (const { url } of [first, second, first, second, first, second]) {
    const body = { email: "keen@example.com" };
    statuses.push((await clientFor(url).attempt("POST /auth/email-code", { body })).status);
  }
  expect(statuses).toEqual([204, 204, 204, 204, 204, 429]);
});

test("losing the database loses and doubles nothing, and crashes neither process", async () => {
  await workThrough(site, [dropEveryConnection, takeDatabaseAway, dropEveryConnection]);
  expect([first.isAlive, second.isAlive]).toEqual([true, true]);
  await expect.poll(listeners).toBe(2);
});

async function listeners() {
  const { rowCount } = await site.db.query(`select from pg_stat_activity
    where datname = current_database() and state = 'idle' and query like 'LISTEN "socket.io%'`);
  return rowCount;
}

test("after a dropped connection, apps are made to catch up and chat crosses processes again", async () => {
  const { reader, write, heard } = await chatAcrossProcesses();
  const reconnected = once(reader, "connect");
  await dropEveryConnection();
  await reconnected;
  await expect.poll(() => write("Mai ești?").then(heard)).toContain("Mai ești?");
});

test("work goes on without SMTP and ANAF, and what waited for them is done when they return", async () => {
  const [customer, carrier, claim] = await Promise.all([
    site.customer(),
    site.carrier(),
    claimCompany(9001),
  ]);
  const askForCode = () =>
    site.anonymous.attempt("POST /auth/email-code", { body: { email: "late@example.com" } });
  const mailsToCustomer = () => site.mails.filter(({ to }) => to === customer.email).length;
  /** Spares the test the queue's waits, and gives the failures so far. */
  async function hurryMail() {
    const { rows } = await site.db.query(
      `select last_error from graphile_worker.reschedule_jobs(
         array(select id from graphile_worker.jobs where key like 'mail:%' || $1), run_at => now())`,
      [customer.id],
    );
    return rows.filter((job) => job.last_error).length;
  }

  site.wires.smtp.cut();
  site.wires.anaf.cut();
  expect(await askForCode()).toMatchObject({ status: 503, code: "unavailable" });
  await claim.verify();
  await expect.poll(claim.verification).toBe("unavailable");
  await carrier.offer(await customer.post());
  await expect.poll(hurryMail).toBe(1);
  const mailsBefore = mailsToCustomer();

  site.wires.smtp.mend();
  site.wires.anaf.mend();
  expect((await askForCode()).status).toBe(204);
  await expect.poll(() => hurryMail().then(mailsToCustomer)).toBe(mailsBefore + 1);
  await claim.verify();
  await expect.poll(claim.verification).toBe("verified");
});

test("killing a process loses and doubles nothing", async () => {
  await workThrough(site, [first.kill]);
  expect(second.isAlive).toBe(true);
});

test("a job whose worker is killed runs again", async () => {
  const claim = await claimCompany(9002);
  const asked = new Promise((resolve) => (site.anaf.instead = resolve));
  void claim.verify().catch(() => "Its server is about to be killed.");
  await asked;
  await Promise.all([first.kill(), second.kill()]);
  const locked = "select id from graphile_worker.jobs where locked_at is not null";
  const held = (await site.db.query(locked)).rows.map(({ id }) => id);
  expect(held).not.toEqual([]);

  site.anaf.instead = undefined;
  await site.run(1);
  const left = () => site.db.query("select from graphile_worker.jobs where id = any($1)", [held]);
  await expect.poll(async () => (await left()).rowCount).toBe(0);
  await expect.poll(claim.verification).toBe("verified");
});
