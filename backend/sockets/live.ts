import type { ServerEvents } from "@incotro/domain/socket-events";
import { chunk } from "es-toolkit/array";

import type { SocketServer } from "./hub";

/** So many fit one NOTIFY. A larger event goes through a table, which costs far more. */
const USERS_PER_EVENT = 150;

/** The connected apps, on whichever process. */
export interface Live {
  emit: <Name extends keyof ServerEvents>(
    userIds: string[],
    name: Name,
    ...payload: Parameters<ServerEvents[Name]>
  ) => void;
  /** Closes the sockets of a user, or of one session. */
  disconnect: (userOrSessionId: string) => void;
  connectedAmong: (userIds: string[]) => Promise<Set<string>>;
}

/** Each socket is in two rooms, named by its user's id and its session's. */
export function liveOn(io: SocketServer): Live {
  return {
    emit(userIds, name, ...payload) {
      for (const some of chunk(userIds, USERS_PER_EVENT))
        io.to(some).emit(name, ...(payload as never));
    },
    // The app hangs up the transport itself; doing it here too would cut off its goodbye.
    disconnect: (room) => io.in(room).disconnectSockets(),
    async connectedAmong(userIds) {
      // To Socket.IO, no rooms means everyone.
      const sockets = userIds.length > 0 ? await io.in(userIds).fetchSockets() : [];
      return new Set(sockets.map((socket) => socket.data.userId));
    },
  };
}
