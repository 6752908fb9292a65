import type { ServerEvents } from "@incotro/domain/socket-events";
import { createAdapter } from "@socket.io/postgres-adapter";
import type { Logger } from "pino";
import { Server, type DefaultEventsMap } from "socket.io";

import { openPool } from "../db/connection";
import type { Settings } from "../settings";

const MOST_PAYLOAD_BYTES = 64 * 1024;

/** What clients send is unknown until a handler has parsed it. */
type Incoming = Record<string, (...sent: unknown[]) => void>;

export type SocketServer = Server<
  Incoming,
  ServerEvents,
  DefaultEventsMap,
  { userId: string; sessionId: string }
>;

export interface SocketHub {
  io: SocketServer;
  close: () => Promise<void>;
}

/** A Socket.IO server whose events reach every process on the database. */
export function openSocketHub(settings: Settings, log: Logger): SocketHub {
  // One connection listens and one sends: with more, events would overtake each other.
  const pool = openPool(settings.DATABASE_URL, 2, log);
  const io: SocketServer = new Server({
    serveClient: false,
    cors: { origin: "*" },
    maxHttpBufferSize: MOST_PAYLOAD_BYTES,
    adapter: createAdapter(pool, { errorHandler: (err) => log.warn({ err }, "socket adapter") }),
  });
  return {
    io,
    async close() {
      await io.sockets.adapter.close();
      await pool.end();
    },
  };
}
