import assert from "node:assert/strict";

import { splitEndpointName, type Endpoint } from "@incotro/domain/api/endpoint";
import {
  endpoints,
  type Answer,
  type ClientInput,
  type EndpointName,
} from "@incotro/domain/api/endpoints";
import type { ErrorBody } from "@incotro/domain/errors";
import type { Page } from "@incotro/domain/fields";

interface AnyInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: unknown;
}

/** Calls the API by endpoint name. `params` may be any object that has them, such as an answer. */
export function clientFor(baseUrl: string, token?: string) {
  /** Gives `{status, body}`, with a refusal's `code` and `fields` beside them. */
  async function attempt(name: EndpointName, { params, query = {}, body }: AnyInput = {}) {
    const { method, path } = splitEndpointName(name);
    const url = new URL(
      path.replace(/:(\w+)/g, (_, key) => encodeURIComponent(String(params?.[key]))),
      baseUrl,
    );
    for (const [key, value] of Object.entries(query))
      if (value != null) url.searchParams.set(key, String(value));
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(url, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { "content-type": "application/json" }),
      },
      body: isJson ? JSON.stringify(body) : body,
    });
    const answer = response.status === 204 ? undefined : await response.json();
    const { response: contract }: Endpoint = endpoints[name];
    // Parsing drops unknown fields, so this also fails on any that the contract doesn't name.
    if (response.status === 200) assert.deepEqual(answer, contract?.parse(answer));
    return { status: response.status, body: answer, ...(answer as Partial<ErrorBody>)?.error };
  }

  /** Gives the answer, and throws on a refusal. */
  async function call<Name extends EndpointName>(name: Name, input?: ClientInput<Name>) {
    const { status, body } = await attempt(name, input as AnyInput);
    assert(status < 300, `${name} answered ${status}: ${JSON.stringify(body)}`);
    return body as Answer<Name>;
  }

  /** Every item of a list, page by page. */
  async function list(name: EndpointName, input: AnyInput = {}) {
    const items = [];
    let cursor;
    do {
      const paged = { ...input, query: { ...input.query, cursor } };
      const page = (await call(name, paged as never)) as unknown as Page<unknown>;
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  return { attempt, call, list };
}
