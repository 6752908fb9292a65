import { EventEmitter, once } from "node:events";
import { Socket } from "node:net";

import { createAdapter } from "@socket.io/postgres-adapter";
import type pg from "pg";
import type { Logger } from "pino";

import { openPool } from "../db/connection";

/** Carries socket events between processes, through PostgreSQL. */
export class Relay extends EventEmitter<{ listening: [] }> {
  readonly adapter: ReturnType<typeof createAdapter>;
  readonly ready = once(this, "listening");
  // One connection listens and one sends: with more, events would overtake each other.
  private readonly listener: pg.Pool;
  private readonly sender: pg.Pool;
  private line?: Promise<pg.PoolClient>;
  private wire?: Socket;
  private unanswered = 0;

  constructor(databaseUrl: string, log: Logger) {
    super();
    this.listener = openPool(databaseUrl, 1, log);
    this.sender = openPool(databaseUrl, 1, log, {
      pipeline: true,
      stream: () => (this.wire = new Socket()),
    });
    const pool = { connect: () => this.lendListener(), query: this.send.bind(this) };
    this.adapter = createAdapter(pool as pg.Pool, {
      errorHandler: (err) => log.warn({ err }, "could not relay a socket event"),
    });
  }

  async close(): Promise<void> {
    // A pool that is ending drops its queue, so wait behind the events that are still in it.
    await this.send("select").catch(() => undefined);
    await Promise.all([this.listener.end(), this.sender.end()]);
  }

  /** Events share the connection while any is under way, so none waits out another's round trip. */
  private async send(statement: string, values?: unknown[]): Promise<pg.QueryResult> {
    let client: pg.PoolClient | undefined;
    this.unanswered++;
    try {
      client = await (this.line ??= this.sender.connect());
      // The events of one turn of the event loop leave in one write.
      const { wire } = this;
      wire?.cork();
      setImmediate(() => wire?.uncork());
      return await client.query(statement, values);
    } finally {
      if (--this.unanswered === 0) {
        this.line = undefined;
        client?.release();
      }
    }
  }

  /** The adapter never gives a broken connection back, which would leave it none to reconnect on. */
  private async lendListener(): Promise<pg.PoolClient> {
    const client = await this.listener.connect();
    const discard = (): void => client.release(true);
    client.once("end", discard);
    this.listener.once("release", () => client.off("end", discard));
    // The adapter's one query here is its LISTEN, whose result it takes in on the same turn.
    client.once("drain", () => setImmediate(() => this.emit("listening")));
    return client;
  }
}
