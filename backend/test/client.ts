import assert from "node:assert/strict";

import { splitEndpointName } from "@incotro/domain/api/endpoint";
import { endpoints } from "@incotro/domain/api/endpoints";

/** Calls the API by endpoint name. `params` may be any object that has them, such as an answer. */
export function clientFor(baseUrl, token?) {
  /** Gives `{status, body}`, with a refusal's `code` and `fields` beside them. */
  async function attempt(name, { params, query = {}, body } = {}) {
    const { method, path } = splitEndpointName(name);
    const url = new URL(
      path.replace(/:(\w+)/g, (_, key) => encodeURIComponent(params[key])),
      baseUrl,
    );
    for (const [key, value] of Object.entries(query))
      if (value != null) url.searchParams.set(key, value);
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
    // Parsing drops unknown fields, so this also fails on any that the contract doesn't name.
    if (response.status === 200) assert.deepEqual(answer, endpoints[name].response.parse(answer));
    return { status: response.status, body: answer, ...answer?.error };
  }

  /** Gives the answer, and throws on a refusal. */
  async function call(name, input?) {
    const { status, body } = await attempt(name, input);
    assert(status < 300, `${name} answered ${status}: ${JSON.stringify(body)}`);
    return body;
  }

  /** Every item of a list, page by page. */
  async function list(name, input = {}) {
    const items = [];
    let cursor;
    do {
      const page = await call(name, { ...input, query: { ...input.query, cursor } });
      items.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    return items;
  }

  return { attempt, call, list };
}
