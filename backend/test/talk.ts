import { randomUUID } from "node:crypto";

/** Sends a chat message, and gives its acknowledgement. */
export function say(socket, threadId, text, more?) {
  return socket.emitWithAck("message:send", { id: randomUUID(), threadId, text, ...more });
}
