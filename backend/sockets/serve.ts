import type { FastifyInstance } from "fastify";

import type { Context } from "../context";
import type { Feature, SocketHandler } from "../feature";
import { admit } from "../features/auth/sessions";
import { toRefusal } from "../http/errors";
import type { Throttle } from "../throttle";
import type { SocketServer } from "./hub";

export function serveSockets(
  io: SocketServer,
  app: FastifyInstance,
  ctx: Context,
  features: Feature[],
  throttle: Throttle,
): void {
  const handlers = features.flatMap((feature) => Object.entries(feature.socket ?? {}));

  /** The token is checked again for each event, so a revoked one stops at once. */
  async function answer(
    handler: SocketHandler,
    token: unknown,
    payload: unknown,
  ): Promise<unknown> {
    try {
      throttle.refuseIfOverloaded();
      const viewer = await admit(ctx, token, handler.access);
      await throttle.countWrites(viewer.id);
      return await handler.handle(ctx, viewer, payload);
    } catch (error) {
      return toRefusal(error, ctx.log).toBody();
    }
  }

  io.use((socket, next) => {
    admit(ctx, socket.handshake.auth.token, "signedIn").then(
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
    for (const [event, handler] of handlers) {
      socket.on(event, (...sent) => {
        const acknowledge = sent.at(-1);
        void answer(handler, socket.handshake.auth.token, sent[0]).then((result) => {
          if (typeof acknowledge === "function") (acknowledge as (result: unknown) => void)(result);
        });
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
