import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import multipart from "@fastify/multipart";
import underPressure from "@fastify/under-pressure";
import { LIMITS } from "@incotro/domain/limits";
import Fastify, {
  LogController,
  type FastifyBaseLogger,
  type FastifyInstance,
  type FastifyReply,
} from "fastify";

import type { Context } from "../context";
import type { Feature } from "../feature";
import { notFound } from "../refusals";
import type { Throttle } from "../throttle";
import { toRefusal } from "./errors";
import { serveOpenApi } from "./openapi";
import { routeOf, serveRoutes } from "./routes";

const MOST_BODY_BYTES = 64 * 1024;
/** Time enough to upload a photo on one bar of signal. */
const RECEIVE_WITHIN_MS = 180_000;
const RETRY_AFTER_SECONDS = 5;
const PREFLIGHT_SECONDS = 7200;

/** Many clients say that they send JSON on a POST with no body. */
function acceptEmptyJson(app: FastifyInstance): void {
  const parseJson = app.getDefaultJsonParser("error", "error");
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    "application/json",
    { parseAs: "string" },
    (request, body, done) => parseJson(request, body || "{}", done),
  );
}

function logAnswers(app: FastifyInstance, { log }: Context): void {
  app.addHook("onResponse", (request, reply, done) => {
    log.info({
      route: routeOf(request),
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
    done();
  });
}

/** A connection that was busy when closing began would otherwise be kept alive, and hold it up. */
function hangUpWhileClosing(app: FastifyInstance): void {
  app.addHook("onSend", (_request, reply, _payload, done) => {
    if (!app.server.listening) void reply.header("connection", "close");
    done();
  });
}

export async function buildHttp(
  ctx: Context,
  features: Feature[],
  throttle: Throttle,
): Promise<FastifyInstance> {
  function refuse(error: unknown, reply: FastifyReply): void {
    const refusal = toRefusal(error, ctx.log);
    if (refusal.code === "unavailable") void reply.header("retry-after", RETRY_AFTER_SECONDS);
    void reply.code(refusal.status).send(refusal.toBody());
  }

  const { TRUST_PROXY } = ctx.settings;
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MOST_BODY_BYTES,
    requestTimeout: RECEIVE_WITHIN_MS,
    return503OnClosing: false,
    trustProxy: TRUST_PROXY.length > 0 && TRUST_PROXY,
    frameworkErrors: (error, _request, reply) => refuse(error, reply),
  });
  app.setErrorHandler((error, _request, reply) => refuse(error, reply));
  app.setNotFoundHandler((_request, reply) => refuse(notFound(), reply));
  acceptEmptyJson(app);
  logAnswers(app, ctx);
  hangUpWhileClosing(app);

  await app.register(helmet, { crossOriginResourcePolicy: { policy: "cross-origin" } });
  // Any origin may call: there are no cookies, so a page can act only with a token that it holds.
  await app.register(cors, { methods: "GET,POST,PUT,PATCH,DELETE", maxAge: PREFLIGHT_SECONDS });
  await app.register(underPressure, { maxEventLoopDelay: ctx.settings.EVENT_LOOP_DELAY_MS });
  app.addHook("onRequest", async () => throttle.refuseIfOverloaded());
  await app.register(multipart, { limits: { files: 1, fields: 5, fileSize: LIMITS.photoBytes } });
  await serveOpenApi(app, ctx.settings);

  for (const feature of features) {
    serveRoutes(app, ctx, feature.routes ?? {}, throttle);
    feature.pages?.(app, ctx);
  }
  return app;
}
