import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout } from "node:timers/promises";

import { dayAt, endOfDay, HOME_TIME_ZONE } from "@incotro/domain/days";
import { retry } from "es-toolkit/function";
import { sql } from "kysely";

import { diskStorage } from "../adapters/disk-storage";
import { features } from "../features/features";
import { enqueue } from "../jobs/job";
import { startServer } from "../server";
import { readSettings } from "../settings";
import { castFor } from "./cast";
import { createDatabase, emptyTables } from "./database";
import { jobsSettled } from "./jobs-settled";

export const TEST_ENV = {
  PUBLIC_URL: "http://localhost",
  APP_SECRET: "a secret for tests, long enough to be taken",
  SMTP_URL: "smtp://127.0.0.1:1",
  MAIL_FROM: "Incotro <hello@example.com>",
  PORT: "0",
  LOG_LEVEL: process.env.LOG_LEVEL ?? "error",
  EUR_RON_RATE: "5",
  // Tests work faster than any person, and share the server's event loop.
  WRITES_PER_MINUTE: "1000000",
  EVENT_LOOP_DELAY_MS: "0",
};

/** A test that names today would find it turned into yesterday, so the day's last minute is sat out. */
async function keepClearOfMidnight() {
  const msLeft = endOfDay(dayAt(new Date(), HOME_TIME_ZONE), HOME_TIME_ZONE).getTime() - Date.now();
  if (msLeft < 60_000) await setTimeout(msLeft);
}

/** The real server on a database of its own, with a mailbox, a tax registry and a clock that tests hold. */
export async function startTestServer({ env = {}, ...parts } = {}) {
  await keepClearOfMidnight();
  const database = await createDatabase();
  const mediaDir = await mkdtemp(join(tmpdir(), "incotro-media-"));
  const settings = readSettings({
    ...TEST_ENV,
    DATABASE_URL: database.url,
    MEDIA_DIR: mediaDir,
    ...env,
  });
  const mails = [];
  const pushes = [];
  const companies = new Map();
  const outages = { mail: false, taxRegistry: false };
  let minutesAhead = 0;
  const now = () => new Date(Date.now() + minutesAhead * 60_000);

  const start = () =>
    startServer({
      settings,
      now,
      storage: diskStorage(mediaDir),
      push: { send: async (token, notice) => void pushes.push({ token, notice }) },
      mailer: {
        async send(mail) {
          if (outages.mail) throw new Error("The mail server is away.");
          mails.push(mail);
        },
      },
      taxRegistry: {
        async lookUp(taxIds) {
          if (outages.taxRegistry) throw new Error("The tax registry is away.");
          return new Map(taxIds.map((taxId) => [taxId, companies.get(taxId) ?? "not_found"]));
        },
      },
      ...parts,
    });

  let running = await start();
  // The port is known only now; a restart keeps it.
  settings.PORT = Number(new URL(running.url).port);
  const url = `http://localhost:${settings.PORT}`;
  settings.PUBLIC_URL = env.PUBLIC_URL ?? url;

  const query = async (statement) => (await statement.execute(running.ctx.db)).rows;

  const settle = () => jobsSettled(running.ctx.db);

  /** Moves the clock on and, unless told not to, runs the jobs that would have run meanwhile. */
  async function travel({ minutes = 0, hours = 0, days = 0, runJobs = true }) {
    const skipped = minutes + 60 * (hours + 24 * days);
    minutesAhead += skipped;
    if (!runJobs) return;
    await settle();
    await query(sql`select graphile_worker.reschedule_jobs(array[id], run_at => run_at - ${skipped}::float * interval '1 minute')
      from graphile_worker.jobs`);
    for (const job of features.flatMap((feature) => feature.jobs ?? [])) {
      if (job.schedule) await enqueue(running.ctx, job, undefined);
    }
    await settle();
  }

  const cast = castFor({ url, mails, companies, now });
  return {
    ...cast,
    url,
    settings,
    mails,
    pushes,
    companies,
    outages,
    now,
    query,
    settle,
    travel,
    get ctx() {
      return running.ctx;
    },
    async restart(whileDown?) {
      await running.close();
      await whileDown?.();
      running = await start();
    },
    /** Makes it as new, for far less than starting another. */
    async reset() {
      cast.disconnectAll();
      await settle();
      // A call that the last test left under way can collide with it.
      await retry(() => emptyTables(running.ctx.db), 3);
      mails.length = pushes.length = minutesAhead = 0;
      outages.mail = outages.taxRegistry = false;
      companies.clear();
      await keepClearOfMidnight();
    },
    async close() {
      cast.disconnectAll();
      await running.close();
      await Promise.all([database.drop(), rm(mediaDir, { recursive: true })]);
    },
  };
}
