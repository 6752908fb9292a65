import type { Change, ServerEvents } from "@incotro/domain/socket-events";
import { createListeners } from "./listeners";

// These outlive any one socket, so a hooks file can listen from its top level.
const events =
  createListeners<{ [Name in keyof ServerEvents]: Parameters<ServerEvents[Name]>[0] }>();
const changes = createListeners<{ [Each in Change as Each["resource"]]: Each }>();

events.on("changed", (change) => changes.tell(change.resource, change));

export const onSocketEvent = events.on;
export const onChanged = changes.on;
export const announceSocketEvent = events.tell;
