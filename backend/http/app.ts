import cors from "@fastify/cors";
import helmet from "@fastify/helmet";
import multipart from "@fastify/multipart";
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
import { toRefusal } from "./errors";
import { serveOpenApi } from "./openapi";
import { serveRoutes } from "./routes";

const MOST_BODY_BYTES = 64 * 1024;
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

/** Logs the route's pattern, since its address can hold a search or a position. */
function logAnswers(app: FastifyInstance, { log }: Context): void {
  app.addHook("onResponse", (request, reply, done) => {
    const route = `${request.method} ${request.routeOptions.url ?? "(unknown)"}`;
    log.info({ route, status: reply.statusCode, ms: Math.round(reply.elapsedTime) });
    done();
  });
}

export async function buildHttp(ctx: Context, features: Feature[]): Promise<FastifyInstance> {
  function refuse(error: unknown, reply: FastifyReply): void {
    const refusal = toRefusal(error, ctx.log);
    void reply.code(refusal.status).send(refusal.toBody());
  }

  const { TRUST_PROXY } = ctx.settings;
  const app = Fastify({
    loggerInstance: ctx.log as FastifyBaseLogger,
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: MOST_BODY_BYTES,
    trustProxy: TRUST_PROXY.length > 0 && TRUST_PROXY,
    frameworkErrors: (error, _request, reply) => refuse(error, reply),
  });
  app.setErrorHandler((error, _request, reply) => refuse(error, reply));
  app.setNotFoundHandler((_request, reply) => refuse(notFound(), reply));
  acceptEmptyJson(app);
  logAnswers(app, ctx);

  await app.register(helmet, { crossOriginResourcePolicy: { policy: "cross-origin" } });
  // Any origin may call: there are no cookies, so a page can act only with a token that it holds.
  await app.register(cors, { methods: "GET,POST,PUT,PATCH,DELETE", maxAge: PREFLIGHT_SECONDS });
  await app.register(multipart, { limits: { files: 1, fields: 5, fileSize: LIMITS.photoBytes } });
  await serveOpenApi(app, ctx.settings);

  for (const feature of features) {
    serveRoutes(app, ctx, feature.routes ?? {});
    feature.pages?.(app, ctx);
  }
  return app;
}
