import type { Change, ServerEvents } from "@incotro/domain/socket-events";
import { createListeners } from "./listeners";

// These outlive any one socket, so a hooks file can listen from its top level.
const events =
  createListeners<{ [Name in keyof ServerEvents]: Parameters<ServerEvents[Name]>[0] }>();
const changes = createListeners<{ [Each in Change as Each["resource"]]: Each }>();

events.on("changed", announceChange);

export const onSocketEvent = events.on;
export const onChanged = changes.on;
export const announceSocketEvent = events.tell;

/** For a write of our own, which can't count on the socket being up to echo it. */
export function announceChange(change: Change): void {
  changes.tell(change.resource, change);
}
