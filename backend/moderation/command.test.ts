import { execFile } from "node:child_process";
import { promisify } from "node:util";

import { expect, test } from "vitest";

import { serverForFile } from "../test/server-for-file";
import { say } from "../test/talk";
import { TEST_ENV } from "../test/test-server";
import { readCommand } from "./command";

const server = await serverForFile();
const list = (name) => readCommand([name], "irina")(server.ctx);
const act = (...words) => readCommand([...words, "--reason", "Verificat"], "irina")(server.ctx);

test("a report is listed with what was written at the time, until it is settled", async () => {
  const { customer, carrier, request } = await server.negotiation({
    description: "Țigări \u001b[2J",
  });
  await carrier.call("POST /reports", {
    body: { subject: "request", subjectId: request.id, reason: "illegal" },
  });
  await customer.call("PATCH /requests/:id", { params: request, body: { description: "Cărți" } });
  expect(await list("reports")).toContain("Țigări \\x1B[2J");

  await act("hide", "request", request.id);
  await act("settle", "1");
  expect(await carrier.attempt("GET /requests/:id", { params: request })).toMatchObject({
    status: 404,
  });
  expect(await list("reports")).toBe("None.");
  expect(await list("record")).toMatch(
    new RegExp(`irina.*settle.*Verificat.*hide.*request ${request.id}`, "s"),
  );
});

test("a hidden message, review or name is out of sight everywhere", async () => {
  const { customer, carrier, trip } = await server.booking("delivered");
  await customer.call("PATCH /me", { body: { displayName: "Insultă" } });
  const message = await say(await customer.connect(), trip.threadId, "Insultă");
  const review = await customer.review(trip, 1, "Insultă");
  await act("hide", "message", message.id);
  await act("hide", "review", review.id);
  await act("hide", "profile", customer.id);

  const seen = await Promise.all([
    carrier.list("GET /threads/:threadId/messages", { params: trip }),
    carrier.list("GET /threads"),
    carrier.list("GET /notifications"),
    carrier.list("GET /reviews", { query: { targetId: carrier.id } }),
  ]);
  expect(seen[0]).toMatchObject([{ seq: 1, text: "" }]);
  expect(JSON.stringify(seen)).not.toContain("Insultă");
});

test("a reported carrier is listed with all that they typed, and hiding takes it off their profile", async () => {
  const { customer, carrier, offer } = await server.negotiation({}, { note: "Notă urâtă" });
  const truck = await carrier.postTruck({ note: "Anunț urât" });
  const claim = (companyName) =>
    carrier.call("POST /carriers/verify", { body: { taxId: carrier.taxId, companyName } });
  await say(await carrier.connect(), offer.threadId, "Bună ziua");
  await claim("Insultă SRL");
  await customer.call("POST /reports", {
    body: { subject: "profile", subjectId: carrier.id, reason: "illegal" },
  });
  expect(await list("reports")).toMatch(/Insultă SRL.*Anunț urât.*Notă urâtă/s);

  await act("hide", "profile", carrier.id);
  const profile = () => customer.call("GET /carriers/:userId", { params: { userId: carrier.id } });
  const seen = await Promise.all([
    profile(),
    customer.call("GET /offers/:id", { params: offer }),
    customer.list("GET /threads"),
    customer.list("GET /notifications"),
  ]);
  expect(JSON.stringify(seen)).not.toContain("Insultă");

  await carrier.call("PATCH /me", { body: { displayName: "Ion Radu" } });
  await claim(carrier.companyName);
  await expect.poll(profile).toMatchObject({ verification: "verified" });
  expect((await customer.attempt("GET /empty-vehicles/:id", { params: truck })).status).toBe(404);
});

test("hiding a verified carrier's profile keeps the registered name and the badge", async () => {
  const carrier = await server.carrier();
  await act("hide", "profile", carrier.id);
  expect(await carrier.call("GET /carriers/me")).toMatchObject({
    displayName: null,
    companyName: carrier.companyName,
    verification: "verified",
  });
});

test("the real command suspends a user on a running server, until they are reinstated", async () => {
  const { customer, carrier, offer } = await server.negotiation();
  const socket = await carrier.connect();
  const { stdout } = await promisify(execFile)(
    process.execPath,
    [
      "--import",
      "tsx",
      "backend/operator.ts",
      "suspend",
      carrier.email.toUpperCase(),
      "--reason",
      "Fraudă",
    ],
    { env: { ...process.env, ...TEST_ENV, DATABASE_URL: server.settings.DATABASE_URL } },
  );
  expect(stdout).toBe(`Done: suspend, user ${carrier.id}\n`);
  await expect.poll(() => socket.connected).toBe(false);
  await expect(server.signIn(carrier.email)).rejects.toThrow("account_suspended");
  expect(await customer.call("GET /offers/:id", { params: offer })).toMatchObject({
    status: "withdrawn",
  });

  await act("reinstate", carrier.id);
  expect((await server.signIn(carrier.email)).id).toBe(carrier.id);
});

test.each([
  ["hidden", ({ request }) => ["hide", "request", request.id]],
  ["suspended", ({ customer }) => ["suspend", customer.id]],
])(
  "what was %s while booked stays off the market when the carrier backs out",
  async (_, wordsFor) => {
    const [deal, rival] = await Promise.all([server.booking(), server.carrier()]);
    await act(...wordsFor(deal));
    await deal.carrier.call("POST /trips/:id/cancel", {
      params: deal.trip,
      body: { reason: "Marfă ilegală" },
    });

    expect(await rival.list("GET /requests/for-you")).not.toContainEqual(
      expect.objectContaining({ id: deal.request.id }),
    );
    await expect(rival.offer(deal.request)).rejects.toThrow("request_closed");
  },
);

test("a deleted photo's address stops working, and the request's other photo stays", async () => {
  const customer = await server.customer();
  const photos = [await customer.upload(), await customer.upload()];
  const params = await customer.post({ photos });

  await act("delete-photo", photos[0]);
  const edit = { params, body: { description: "Fragil" } };
  expect((await customer.call("PATCH /requests/:id", edit)).photos).toEqual([photos[1]]);
  await server.settle();
  const answers = await Promise.all(
    [...photos, `${photos[0]}?size=thumb`].map((url) => fetch(url)),
  );
  expect(answers.map(({ status }) => status)).toEqual([404, 200, 404]);
  await expect(act("delete-photo", photos[0])).rejects.toThrow("no such thing");
});

test("a deleted handover photo leaves the trip's timeline", async () => {
  const { customer, carrier, trip: params } = await server.booking("departed");
  const photos = [await carrier.upload(), await carrier.upload()];
  await carrier.call("POST /trips/:id/status", { params, body: { status: "loaded", photos } });

  await act("delete-photo", photos[0]);
  const { events } = await customer.call("GET /trips/:id", { params });
  expect(events.flatMap((event) => event.photos)).toEqual([photos[1]]);
});

test("backing out of a hidden request doesn't tell its customer that it is open again", async () => {
  const { customer, carrier, request, trip } = await server.booking();
  await act("hide", "request", request.id);
  await carrier.call("POST /trips/:id/cancel", { params: trip, body: { reason: "Marfă ilegală" } });
  expect((await customer.list("GET /notifications"))[0].kind).toBe("tripCancelled");
});

test("an account is deleted for its owner, and the record keeps no address", async () => {
  const { customer, carrier, trip } = await server.booking("loaded");
  await expect(act("delete-account", carrier.email)).rejects.toMatchObject({
    code: "goods_on_board",
  });
  await carrier.drive(trip);

  await act("delete-account", carrier.email);
  await expect(carrier.call("GET /me")).rejects.toThrow("unauthorized");
  expect(await customer.call("GET /trips/:id", { params: trip })).toMatchObject({
    carrier: { displayName: null, companyName: null },
  });
  const record = await list("record");
  expect(record).toContain(`user ${carrier.id}`);
  expect(record).not.toContain(carrier.email);
});

test("a released tax ID can be claimed by its company", async () => {
  const [impostor, owner] = await Promise.all([server.carrier(), server.customer()]);
  await act("release-tax-id", `RO${impostor.taxId}`);
  await owner.call("POST /carriers/verify", {
    body: { taxId: impostor.taxId, companyName: impostor.companyName },
  });
  await expect
    .poll(() => owner.call("GET /carriers/me"))
    .toMatchObject({ verification: "verified" });
  expect(await impostor.call("GET /carriers/me")).toMatchObject({ verification: "rejected" });
});

test("a stuck trip is listed, and closing it tells both sides", async () => {
  const { customer, carrier, trip } = await server.booking("loaded");
  expect(await list("late-trips")).not.toContain(trip.id);
  await server.travel({ days: 4, runJobs: false });
  expect(await list("late-trips")).toContain(trip.id);

  await act("close-trip", trip.id, "cancelled");
  for (const person of [customer, carrier]) {
    expect(await person.list("GET /notifications")).toContainEqual(
      expect.objectContaining({ kind: "tripCancelled", tripId: trip.id }),
    );
  }
});

test("a wrong command says how to call it, and nothing that failed is recorded", async () => {
  const before = await list("record");
  expect(() => readCommand([], "irina")).toThrow("release-tax-id <taxId>");
  expect(() => readCommand(["settle", "1"], "irina")).toThrow("settle <number> --reason");
  await expect(act("hide", "photo", "7")).rejects.toThrow("subject: invalid");
  await expect(act("suspend", "nobody@example.com")).rejects.toThrow("no such thing");
  expect(await list("record")).toBe(before);
});
