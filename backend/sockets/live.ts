import type { ServerEvents } from "@incotro/domain/socket-events";

import type { SocketServer } from "./hub";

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
  // To Socket.IO, no rooms means everyone; hence the checks for an empty list.
  return {
    emit(userIds, name, ...payload) {
      if (userIds.length > 0) io.to(userIds).emit(name, ...(payload as never));
    },
    // The app hangs up the transport itself; doing it here too would cut off its goodbye.
    disconnect: (room) => io.in(room).disconnectSockets(),
    async connectedAmong(userIds) {
      const sockets = userIds.length > 0 ? await io.in(userIds).fetchSockets() : [];
      return new Set(sockets.map((socket) => socket.data.userId));
    },
  };
}
