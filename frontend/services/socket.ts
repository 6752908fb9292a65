import type { ErrorBody } from "@incotro/domain/errors";
import type { ClientEvents } from "@incotro/domain/socket-events";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { io, type Socket } from "socket.io-client";
import { api } from "./api";
import { ApiError, isErrorBody } from "./api-error";
import { announceSocketEvent } from "./live-updates";

const ACKNOWLEDGE_WITHIN_MS = 15_000;
const RETRY_AFTER_DISMISSAL_MS = 5_000;

let current: Socket | undefined;

interface SocketOptions {
  serverUrl: string;
  token: string;
  /** `afterGap` is true when events may have been missed. */
  onConnect: (afterGap: boolean) => void;
}

/** Keeps one socket connected for this token. Returns how to close it. */
export function openSocket({ serverUrl, token, onConnect }: SocketOptions): () => void {
  // WebSocket alone, since long polling would tie a phone to one server process.
  const socket = io(serverUrl, { auth: { token }, transports: ["websocket"], forceNew: true });
  let afterGap = false;
  let retry: ReturnType<typeof setTimeout> | undefined;

  function reconnectNow(worthTrying: boolean): void {
    if (worthTrying && !socket.connected) socket.disconnect().connect();
  }

  function noteLoss(reason: Error | Socket.DisconnectReason): void {
    afterGap = true;
    if (reason === "io client disconnect") return;
    // This call finds out why: it notices both an outage and a revoked token.
    if (onlineManager.isOnline()) api("GET /me").catch(() => undefined);
    // Socket.IO retries by itself, unless it was the server that turned it away.
    clearTimeout(retry);
    if (!socket.active) retry = setTimeout(() => socket.connect(), RETRY_AFTER_DISMISSAL_MS);
  }

  socket.onAny(announceSocketEvent);
  socket.on("disconnect", noteLoss);
  socket.on("connect_error", noteLoss);
  socket.on("connect", () => {
    onlineManager.setOnline(true);
    onConnect(afterGap);
  });
  const stopOnline = onlineManager.subscribe(reconnectNow);
  const stopFocus = focusManager.subscribe(reconnectNow);
  current = socket;

  return () => {
    stopOnline();
    stopFocus();
    clearTimeout(retry);
    socket.disconnect();
  };
}

type Payload<Name extends keyof ClientEvents> = Parameters<ClientEvents[Name]>[0];
type Result<Name extends keyof ClientEvents> = Exclude<
  Parameters<Parameters<ClientEvents[Name]>[1]>[0],
  ErrorBody
>;

/** Sends an event and gives its acknowledgement. Fails as `api` does, and never buffers. */
export async function emit<Name extends keyof ClientEvents>(
  name: Name,
  payload: Payload<Name>,
): Promise<Result<Name>> {
  const socket = current;
  if (!socket?.connected) throw new ApiError("offline");
  const answer: unknown = await socket
    .timeout(ACKNOWLEDGE_WITHIN_MS)
    .emitWithAck(name as string, payload)
    .catch(() => {
      // A connection that died in a tunnel looks open until the next heartbeat.
      if (socket.connected) socket.disconnect().connect();
      throw new ApiError("offline");
    });
  if (isErrorBody(answer)) throw ApiError.fromBody(answer);
  return answer as Result<Name>;
}
