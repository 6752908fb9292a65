import assert from "node:assert/strict";
import { randomUUID } from "node:crypto";
import { setTimeout } from "node:timers/promises";

import { expect } from "vitest";

import { say } from "./talk";

const PAIRS = 3;
const LINES = ["unu", "doi", "trei"];
const RETRY_MS = 50;

/** Tries again as the app's outbox does: after a lost connection or a 503, and nothing else. */
async function persistently(act, signal) {
  for (;;) {
    try {
      return await act();
    } catch (error) {
      if (error.code === "ERR_ASSERTION" && !error.message.includes('"unavailable"')) throw error;
      await setTimeout(RETRY_MS, undefined, { signal });
    }
  }
}

async function playRound({ customer, carrier, socket }, signal) {
  const id = randomUUID();
  const request = await persistently(() => customer.post({ id }), signal);
  const offer = await persistently(async () => {
    const { items } = await carrier.call("GET /offers", { query: { requestId: id } });
    return items[0] ?? carrier.offer(request);
  }, signal);
  for (const text of LINES) {
    const message = { id: randomUUID() };
    await persistently(async () => {
      // As in the app: a socket turned away during an outage doesn't try again by itself.
      if (!socket.active) socket.connect();
      const answer = await say(socket, offer.threadId, text, message);
      assert(!answer.error, JSON.stringify(answer));
    }, signal);
  }
  return offer;
}

async function expectKeptOnce({ customer, acknowledged }) {
  const requests = await customer.list("GET /requests");
  expect(requests.map(({ id }) => id).reverse()).toEqual(
    acknowledged.map((offer) => offer.requestId),
  );
  for (const offer of acknowledged) {
    const offers = await customer.list("GET /offers", { query: { requestId: offer.requestId } });
    expect(offers.map(({ id }) => id)).toEqual([offer.id]);
    const messages = await customer.list("GET /threads/:threadId/messages", { params: offer });
    expect(messages.reverse()).toMatchObject(
      LINES.map((text, index) => ({ text, seq: index + 1 })),
    );
  }
}

/**
 * Has customers and carriers post, offer and chat through each of the `faults` in turn. Then checks
 * that all that the server acknowledged is there, once and in order.
 */
export async function workThrough(site, faults) {
  const pairs = await Promise.all(
    Array.from({ length: PAIRS }, async () => {
      const [customer, carrier] = await Promise.all([site.customer(), site.carrier()]);
      return { customer, carrier, socket: await carrier.connect(), acknowledged: [] };
    }),
  );
  const abandon = new AbortController();

  for (const fault of faults) {
    let isOver = false;
    async function work(pair) {
      while (!isOver) pair.acknowledged.push(await playRound(pair, abandon.signal));
    }
    async function strike() {
      const before = pairs[0].acknowledged.length;
      await expect.poll(() => pairs[0].acknowledged.length).toBeGreaterThan(before);
      await fault();
      isOver = true;
    }
    await Promise.all([strike(), ...pairs.map(work)]).catch((error) => {
      isOver = true;
      abandon.abort();
      throw error;
    });
  }
  for (const pair of pairs) {
    pair.acknowledged.push(await playRound(pair, abandon.signal));
    await expectKeptOnce(pair);
  }
}
