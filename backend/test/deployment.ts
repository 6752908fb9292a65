import { spawn } from "node:child_process";
import { once } from "node:events";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import pg from "pg";
import { afterAll, vi } from "vitest";

import { castFor } from "./cast";
import { createDatabase } from "./database";
import { anafRecord, startLocalAnaf } from "./local-anaf";
import { freePort, startSmtp, startWire } from "./loopback";
import { TEST_ENV } from "./test-server";

const ROOT = join(import.meta.dirname, "../..");

/** Runs `npm start`, and resolves once it serves. */
async function startProcess(env) {
  const [port, metricsPort] = await Promise.all([freePort(), freePort()]);
  const npm = spawn("npm", ["start"], {
    cwd: ROOT,
    env: { ...process.env, ...env, PORT: port, METRICS_PORT: metricsPort },
    detached: true,
  });
  const running = {
    port,
    url: `http://127.0.0.1:${port}`,
    output: "",
    isAlive: true,
    exitCode: once(npm, "close").then(([code]) => {
      running.isAlive = false;
      return code;
    }),
    metrics: async () => (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text(),
    /** A supervisor signals only the process that it started. */
    terminate: () => npm.kill("SIGTERM"),
    async kill() {
      if (running.isAlive) process.kill(-npm.pid, "SIGKILL");
      await running.exitCode;
    },
  };
  for (const stream of [npm.stdout, npm.stderr])
    stream.on("data", (text) => (running.output += text));

  const serves = () =>
    fetch(`${running.url}/health`).then(
      ({ ok }) => ok,
      () => false,
    );
  await vi.waitUntil(() => !running.isAlive || serves(), 50_000).catch(running.kill);
  if (!running.isAlive) throw new Error(`npm start did not come up:\n${running.output}`);
  return running;
}

/**
 * Production processes on one database behind a load balancer, for one test file.
 * They reach PostgreSQL, SMTP and ANAF over `wires`.
 */
export async function deploymentForFile(settings = {}) {
  const [database, smtp, anaf] = await Promise.all([
    createDatabase(),
    startSmtp(),
    startLocalAnaf(),
  ]);
  const { hostname, port } = new URL(database.url);
  const processes = [];
  const alive = () => processes.filter((running) => running.isAlive);
  let turn = 0;
  const wires = {
    database: await startWire(() => ({ host: hostname, port: port || 5432 })),
    smtp: await startWire(() => ({ port: smtp.port })),
    anaf: await startWire(() => ({ port: new URL(anaf.url).port })),
    balancer: await startWire(() => ({
      port: (alive()[turn++ % alive().length] ?? processes[0]).port,
    })),
  };
  const at = (wire) => `127.0.0.1:${wire.port}`;
  const env = {
    ...TEST_ENV,
    PUBLIC_URL: `http://${at(wires.balancer)}`,
    DATABASE_URL: Object.assign(new URL(database.url), { host: at(wires.database) }).href,
    SMTP_URL: `smtp://${at(wires.smtp)}`,
    ANAF_URL: `http://${at(wires.anaf)}`,
    MEDIA_DIR: await mkdtemp(join(tmpdir(), "incotro-media-")),
    LOG_LEVEL: "info",
    ...settings,
  };
  const companies = {
    set(taxId, { name }) {
      const record = anafRecord(taxId);
      record.date_generale.denumire = name;
      anaf.records.set(taxId, record);
    },
  };
  const cast = castFor({ url: env.PUBLIC_URL, mails: smtp.mails, companies });
  const db = new pg.Client(database.url);
  await db.connect();

  afterAll(async () => {
    cast.disconnectAll();
    await Promise.all([db.end(), ...processes.map((running) => running.kill())]);
    for (const part of [...Object.values(wires), smtp, anaf]) part.close();
    await Promise.all([database.drop(), rm(env.MEDIA_DIR, { recursive: true })]);
  });

  /** Starts as many as are lacking, all at once, and gives those that are running. */
  async function run(count) {
    const startOne = async () => processes.push(await startProcess(env));
    await Promise.all(Array.from({ length: count - alive().length }, startOne));
    return alive();
  }

  return {
    ...cast,
    mails: smtp.mails,
    anaf,
    companies,
    db,
    wires,
    run,
    tryStart: (changes) => startProcess({ ...env, ...changes }),
  };
}
