import type { z } from "zod";

import { accountEndpoints } from "./accounts";
import { authEndpoints } from "./auth";
import { carrierEndpoints } from "./carriers";
import { chatEndpoints } from "./chat";
import { dealEndpoints } from "./deals";
import { placeAndMediaEndpoints } from "./places-and-media";
import { requestEndpoints } from "./requests";

/** The whole HTTP API. The server's routes, its OpenAPI document and the app's client follow it. */
export const endpoints = {
  ...authEndpoints,
  ...accountEndpoints,
  ...placeAndMediaEndpoints,
  ...requestEndpoints,
  ...dealEndpoints,
  ...carrierEndpoints,
  ...chatEndpoints,
};

export type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

type ParamNames<Path> = Path extends `${string}:${infer Name}/${infer Rest}`
  ? Name | ParamNames<Rest>
  : Path extends `${string}:${infer Name}`
    ? Name
    : never;

export type Params<Name extends EndpointName> = Record<ParamNames<Name>, string>;

/** A part of a call, optional when all of its own fields are. */
type Part<Key extends string, Value> = object extends Value
  ? Partial<Record<Key, Value>>
  : Record<Key, Value>;

type Sent<Name extends EndpointName, Key extends "query" | "body"> =
  Endpoints[Name] extends Record<Key, infer Schema> ? Part<Key, z.input<Schema>> : unknown;

/** What a client gives: `{ params, query, body }`, each only where the endpoint has it. */
export type ClientInput<Name extends EndpointName> = Part<"params", Params<Name>> &
  Sent<Name, "query"> &
  (Endpoints[Name] extends { multipart: true } ? { body: FormData } : Sent<Name, "body">);

/** The query or body once its schema has read it. */
export type Parsed<Name extends EndpointName, Key extends "query" | "body"> =
  Endpoints[Name] extends Record<Key, infer Schema> ? z.output<Schema> : undefined;

export type Answer<Name extends EndpointName> = Endpoints[Name] extends { response: infer Schema }
  ? z.output<Schema>
  : void;
