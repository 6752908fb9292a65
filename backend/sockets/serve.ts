import { setTimeout } from "node:timers/promises";

import { Refusal } from "@incotro/domain/errors";
import type { FastifyInstance } from "fastify";
import pLimit from "p-limit";

import type { Context, Viewer } from "../context";
import type { Feature, SocketHandler } from "../feature";
import { admit } from "../features/auth/sessions";
import { toRefusal } from "../http/errors";
import type { Throttle } from "../throttle";
import type { SocketServer } from "./hub";

const MOST_WAITING_EVENTS = 500;
const GATHER_MS = 5;

export function serveSockets(
  io: SocketServer,
  app: FastifyInstance,
  ctx: Context,
  features: Feature[],
  throttle: Throttle,
): void {
  const handlers = features.flatMap((feature) => Object.entries(feature.socket ?? {}));

  let gathering: Promise<void> | undefined;

  /** Events that come close together start in one tick, and so share their statements. */
  function gather(): Promise<void> {
    return (gathering ??= setTimeout(GATHER_MS).then(() => (gathering = undefined)));
  }

  /** The token is checked again for each event, so a revoked one stops at once. */
  async function answer(
    handler: SocketHandler,
    token: unknown,
    payload: unknown,
  ): Promise<unknown> {
    try {
      throttle.refuseIfOverloaded();
      await gather();
      const viewer = await admit(ctx, token, handler.access);
      await throttle.countWrites(viewer.id);
      return await handler.handle(ctx, viewer, payload);
    } catch (error) {
      return toRefusal(error, ctx.log).toBody();
    }
  }

  async function admitSocket(token: unknown): Promise<Viewer> {
    throttle.refuseIfOverloaded();
    return admit(ctx, token, "signedIn");
  }

  io.use((socket, next) => {
    admitSocket(socket.handshake.auth.token).then(
      (viewer) => {
        socket.data = { userId: viewer.id, sessionId: viewer.sessionId };
        next();
      },
      (error: unknown) => {
        const refusal = toRefusal(error, ctx.log);
        next(Object.assign(new Error(refusal.code), { data: refusal.toBody() }));
      },
    );
  });

  io.on("connection", (socket) => {
    void socket.join([socket.data.userId, socket.data.sessionId]);
    // One event at a time, so that messages sent without waiting are stored in their order.
    const inTurn = pLimit(1);
    for (const [event, handler] of handlers) {
      socket.on(event, async (...sent) => {
        const result =
          inTurn.pendingCount < MOST_WAITING_EVENTS
            ? await inTurn(() => answer(handler, socket.handshake.auth.token, sent[0]))
            : new Refusal("too_many_requests").toBody();
        const acknowledge = sent.at(-1);
        if (typeof acknowledge === "function") (acknowledge as (result: unknown) => void)(result);
      });
    }
  });

  io.attach(app.server);
  // Closing the transport, unlike disconnecting, makes clients reconnect to another process.
  app.addHook("preClose", (done) => {
    io.engine.close();
    done();
  });
}
