import { sql } from "kysely";
import { expect, test } from "vitest";

import { serverForFile } from "../../test/server-for-file";
import { say } from "../../test/talk";

const server = await serverForFile();
const block = (blocker, { id }) =>
  blocker.attempt("PUT /blocks/:userId", { params: { userId: id } });
const report = (reporter, subject, { id }, reason = "spam") =>
  reporter.attempt("POST /reports", { body: { subject, subjectId: id, reason } });

test("a block ends offers, chat and feed rows both ways, until it is lifted", async () => {
  const { customer, carrier, request, offer } = await server.negotiation();
  const sockets = await Promise.all([customer.connect(), carrier.connect()]);
  const feed = async () => (await carrier.list("GET /requests/for-you")).map(({ id }) => id);
  await block(customer, carrier);
  await block(customer, carrier);

  expect(await customer.list("GET /blocks")).toMatchObject([
    { userId: carrier.id, name: carrier.companyName },
  ]);
  expect(await carrier.list("GET /blocks")).toEqual([]);
  await expect(customer.accept(offer)).rejects.toThrow(/answered 40[39]/);
  await expect(carrier.offer(request)).rejects.toThrow(/answered 40[34]/);
  expect(await feed()).not.toContain(request.id);
  await carrier.call("DELETE /blocks/:userId", { params: { userId: customer.id } });
  for (const socket of sockets)
    expect((await say(socket, offer.threadId, "Alo")).error.code).toBe("blocked");

  await customer.call("DELETE /blocks/:userId", { params: { userId: carrier.id } });
  expect(await feed()).toContain(request.id);
  expect(await say(sockets[1], offer.threadId, "Alo")).toMatchObject({ seq: 1 });
});

test("a block silences a booked pair's chat, but the goods still get delivered", async () => {
  const { customer, carrier, trip } = await server.booking("loaded");
  await block(carrier, customer);
  expect(await customer.call("GET /threads/:threadId", { params: trip })).toMatchObject({
    readOnly: true,
  });
  expect(await customer.call("GET /trips/:id", { params: trip })).toMatchObject({
    carrier: { phone: carrier.phone },
  });
  expect(await customer.review(await carrier.drive(trip), 1)).toMatchObject({ overall: 1 });
});

test("nobody blocks or reports themselves, or what isn't there", async () => {
  const person = await server.customer();
  const request = await person.post();
  expect(await block(person, person)).toMatchObject({ status: 403 });
  expect(await block(person, request)).toMatchObject({ status: 404 });
  expect(await report(person, "request", request)).toMatchObject({ status: 403 });
  expect(await report(person, "review", request)).toMatchObject({ status: 404 });
});

test("only its receiver reports a message, and reporting it twice makes one report", async () => {
  const { customer, carrier, offer } = await server.negotiation();
  const message = await say(await carrier.connect(), offer.threadId, "Plătește în avans");
  expect(await report(await server.customer(), "message", message)).toMatchObject({ status: 404 });
  await report(customer, "message", message);
  await report(customer, "message", message, "fraud");
  expect(await server.query(sql`select author_id, reason, content from reports`)).toEqual([
    { author_id: carrier.id, reason: "fraud", content: message.text },
  ]);
});
