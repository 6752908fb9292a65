import { accessOf, splitEndpointName, type Endpoint } from "@incotro/domain/api/endpoint";
import { endpoints, type EndpointName } from "@incotro/domain/api/endpoints";
import { threadIdSchema } from "@incotro/domain/chat";
import { ERRORS, Refusal } from "@incotro/domain/errors";
import { idSchema } from "@incotro/domain/fields";
import { check } from "@incotro/domain/validation";
import type {
  FastifyInstance,
  FastifyRequest,
  FastifySchema,
  FastifySchemaCompiler,
} from "fastify";
import { z } from "zod";

import type { Context, Viewer } from "../context";
import type { Routes } from "../feature";
import { admit } from "../features/auth/sessions";
import type { Throttle } from "../throttle";
import { networkOf } from "./network";

const WRITES_PER_UPLOAD = 5;

declare module "fastify" {
  interface FastifyRequest {
    viewer?: Viewer;
  }
}

const errorBody = z.object({
  error: z.object({
    code: z.enum(Object.keys(ERRORS)),
    message: z.string(),
    fields: z.record(z.string(), z.string()).optional(),
  }),
});

const validatorCompiler: FastifySchemaCompiler<z.ZodType> =
  ({ schema }) =>
  (input: unknown) => {
    const checked = check(schema, input ?? {});
    return checked.ok
      ? { value: checked.value }
      : { error: new Refusal("invalid", checked.fields) };
  };

function schemaOf(path: string, endpoint: Endpoint, isPublic: boolean): FastifySchema {
  const params = (path.match(/(?<=:)\w+/g) ?? []).map(
    (name) => [name, name === "threadId" ? threadIdSchema : idSchema] as const,
  );
  return {
    summary: endpoint.summary,
    security: isPublic ? [] : [{ bearer: [] }],
    ...(params.length > 0 && { params: z.object(Object.fromEntries(params)) }),
    ...(endpoint.query && { querystring: endpoint.query }),
    ...(endpoint.body && { body: endpoint.body }),
    ...(endpoint.multipart && { consumes: ["multipart/form-data"] }),
    response: {
      ...(endpoint.response ? { 200: endpoint.response } : { 204: z.null() }),
      default: errorBody,
    },
  };
}

/** The route's pattern, for logs and metrics: its address can hold a search or a position. */
export function routeOf(request: FastifyRequest): string {
  return `${request.method} ${request.routeOptions.url ?? "(unknown)"}`;
}

/** Serves a feature's routes with the access and schemas that the endpoint table gives them. */
export function serveRoutes(
  app: FastifyInstance,
  ctx: Context,
  routes: Routes,
  throttle: Throttle,
): void {
  for (const name of Object.keys(routes) as EndpointName[]) {
    const endpoint: Endpoint = endpoints[name];
    const handle = routes[name] as (ctx: Context, call: object) => unknown;
    const { method, path } = splitEndpointName(name);
    const access = accessOf(method, endpoint);
    const isPersonal = access !== "public" || method !== "GET";

    app.route({
      method,
      url: path,
      schema: schemaOf(path, endpoint, access === "public"),
      validatorCompiler: validatorCompiler as FastifySchemaCompiler<FastifySchema>,
      // Views already decide each field that leaves; the tests hold answers to their schemas.
      serializerCompiler: () => (answer) => JSON.stringify(answer),
      async onRequest(http, reply) {
        // A phone's own HTTP cache would keep answers on disk after the user has signed out.
        if (isPersonal) void reply.header("cache-control", "no-store");
        const token = /^Bearer (.+)/i.exec(http.headers.authorization ?? "")?.[1];
        if (access !== "public") http.viewer = await admit(ctx, token, access);
        if (method === "GET") return;
        await throttle.countWrites(
          http.viewer?.id ?? networkOf(http.ip),
          endpoint.multipart && WRITES_PER_UPLOAD,
        );
      },
      async handler(http, reply) {
        const { viewer, params, query, body } = http;
        const answer = await handle(ctx, { viewer, params, query, body, http });
        return endpoint.response ? answer : reply.code(204).send();
      },
    });
  }
}
