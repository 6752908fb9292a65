import { endpoints } from "@incotro/domain/api/endpoints";
import { ERRORS } from "@incotro/domain/errors";

import { features } from "../features/features";

export const SOCKET_EVENTS = features.flatMap((feature) => Object.keys(feature.socket ?? {}));

/** Tries a route or a socket event, and gives either's outcome as `attempt` does. */
export async function attemptAny(caller, name, input) {
  if (name in endpoints) return caller.attempt(name, input);
  caller.socket ??= caller.connect();
  const body = await caller.socket.then(
    (socket) => socket.emitWithAck(name, input.body),
    (refused) => refused.data,
  );
  return { status: body.error ? ERRORS[body.error.code][0] : 200, body, ...body.error };
}
