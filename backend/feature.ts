import type {
  Answer,
  EndpointName,
  Endpoints,
  Params,
  Parsed,
} from "@incotro/domain/api/endpoints";
import type { Access } from "@incotro/domain/api/endpoint";
import type { ClientEvents } from "@incotro/domain/socket-events";
import type { FastifyInstance, FastifyRequest } from "fastify";

import type { Context, Transaction, Viewer } from "./context";
import type { Events } from "./events";
import type { Job } from "./jobs/job";

export interface Call<Name extends EndpointName> {
  viewer: Endpoints[Name] extends { access: "public" } ? undefined : Viewer;
  params: Params<Name>;
  query: Parsed<Name, "query">;
  body: Parsed<Name, "body">;
  http: FastifyRequest;
}

export type Routes = {
  [Name in EndpointName]?: (ctx: Context, call: Call<Name>) => Answer<Name> | Promise<Answer<Name>>;
};

export type Listeners = {
  [Name in keyof Events]?: (tx: Transaction, event: Events[Name]) => unknown;
};

export interface SocketHandler {
  access: Exclude<Access, "public">;
  /** Its result, or its refusal, is the acknowledgement. */
  handle: (ctx: Context, viewer: Viewer, payload: unknown) => Promise<unknown>;
}

/** All the ways into one feature. Each only names the service that does the work. */
export interface Feature {
  routes?: Routes;
  /** Routes outside the JSON API: pages and files. */
  pages?: (app: FastifyInstance, ctx: Context) => void;
  socket?: Partial<Record<keyof ClientEvents, SocketHandler>>;
  jobs?: Job<never>[];
  listeners?: Listeners;
}
