import type { ServerEvents } from "@incotro/domain/socket-events";
import type { Logger } from "pino";
import { Server, type DefaultEventsMap } from "socket.io";

import type { Settings } from "../settings";
import { Relay } from "./relay";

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
export async function openSocketHub(settings: Settings, log: Logger): Promise<SocketHub> {
  const relay = new Relay(settings.DATABASE_URL, log);
  const io: SocketServer = new Server({
    serveClient: false,
    cors: { origin: "*" },
    maxHttpBufferSize: MOST_PAYLOAD_BYTES,
    adapter: relay.adapter,
  });
  await relay.ready;
  // Events are lost while the relay is down. Apps catch up when they reconnect, so make them.
  relay.on("listening", () => io.sockets.sockets.forEach((socket) => socket.conn.close()));
  return {
    io,
    async close() {
      await io.sockets.adapter.close();
      await relay.close();
    },
  };
}
