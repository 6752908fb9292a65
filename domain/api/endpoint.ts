import type { z } from "zod";

export type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

/** `member` is someone signed in whose profile has a name and a phone number. */
export type Access = "public" | "signedIn" | "member";

export interface Endpoint {
  summary: string;
  /** By default `signedIn` to read and `member` to write. */
  access?: Access;
  query?: z.ZodType;
  body?: z.ZodType;
  /** The body is a multipart form with one `file`. */
  multipart?: true;
  /** Without one, the answer is 204. */
  response?: z.ZodType;
}

export type EndpointTable = Record<`${Method} /${string}`, Endpoint>;

export function splitEndpointName(name: string): { method: Method; path: string } {
  const [method, path] = name.split(" ") as [Method, string];
  return { method, path };
}

export function accessOf(method: Method, endpoint: Endpoint): Access {
  return endpoint.access ?? (method === "GET" ? "signedIn" : "member");
}
