export interface Call {
  endpoint: string;
  headers: Record<string, string>;
  body: unknown;
}

/** `null` is a connection that drops before any answer comes. */
export type Reply = { status?: number; json?: unknown } | null;

/** Takes the place of the phone's networking, below axios. Gives the calls made so far. */
export function answerCalls(replyTo: (call: Call) => Reply) {
  const calls: Call[] = [];
  Object.assign(XMLHttpRequest.prototype, {
    open(method, url) {
      this.call = { endpoint: `${method} ${url.replace(/^\w+:\/\/[^/]+|\?.*/g, "")}`, headers: {} };
    },
    setRequestHeader(name, value) {
      this.call.headers[name.toLowerCase()] = value;
    },
    getAllResponseHeaders: () => "content-type: application/json",
    abort() {},
    async send(body) {
      calls.push({ ...this.call, body: typeof body === "string" ? JSON.parse(body) : body });
      const reply = await replyTo(calls.at(-1));
      if (!reply) return this.onerror({});
      this.status = reply.status ?? 200;
      this.responseText = JSON.stringify(reply.json);
      this.onloadend();
    },
  });
  return calls;
}
