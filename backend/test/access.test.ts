import { subscribe, unsubscribe } from "node:diagnostics_channel";

import { expect, test } from "vitest";

import { attemptAny, SOCKET_EVENTS } from "./any-call";
import { INPUT_OF, PRIVATE, STAGE_OF, stageDeal } from "./every-call";
import { PINS } from "./samples";
import { serverForFile } from "./server-for-file";

// The status that each caller gets on the customer's and the carrier's deal. A newcomer has no
// profile yet, a stranger is another customer, and a rival is another verified carrier.
const ACCESS = `
                                    signedOut newcomer stranger rival customer carrier
  GET /health                             200      200      200   200      200     200
  POST /auth/email-code                   204      204      204   204      204     204
  POST /auth/email-code/verify            200      200      200   200      200     200
  POST /auth/passkey/options              200      200      200   200      200     200
  POST /auth/passkey/verify               200      200      200   200      200     200
  POST /auth/sign-out                     401      204      204   204      204     204
  GET /me                                 401      200      200   200      200     200
  PATCH /me                               401      200      200   200      200     200
  DELETE /me                              401      204      204   204      204     204
  GET /me/export                          401      200      200   200      200     200
  GET /me/unread                          401      200      200   200      200     200
  PUT /me/push-token                      401      204      204   204      204     204
  GET /me/passkeys                        401      200      200   200      200     200
  POST /me/passkeys/options               401      403      200   200      200     200
  POST /me/passkeys                       401      403      400   400      200     400
  PATCH /me/passkeys/:id                  401      403      404   404      200     404
  DELETE /me/passkeys/:id                 401      403      404   404      204     404
  GET /notifications                      401      200      200   200      200     200
  POST /notifications/read                401      403      204   204      204     204
  POST /reports                           401      403      404   404      204     403
  GET /blocks                             401      200      200   200      200     200
  PUT /blocks/:userId                     401      403      204   204      204     403
  DELETE /blocks/:userId                  401      403      204   204      204     204
  GET /places                             200      200      200   200      200     200
  GET /places/reverse                     200      200      200   200      200     200
  POST /media                             401      403      200   200      200     200
  POST /requests                          401      403      200   200      200     200
  GET /requests                           401      200      200   200      200     200
  GET /requests/for-you                   401      200      200   200      200     200
  GET /requests/emergencies               401      200      200   200      200     200
  GET /requests/:id                       401      200      200   200      200     200
  PATCH /requests/:id                     401      403      403   403      200     403
  POST /requests/:id/cancel               401      403      403   403      200     403
  GET /requests/:id/trucks                401      403      403   403      200     403
  POST /offers                            401      403      403   200      403     409
  GET /offers                             401      200      200   200      200     200
  GET /offers/:id                         401      404      404   404      200     200
  POST /offers/:id/counter                401      403      404   404      200     200
  POST /offers/:id/agree                  401      403      404   404      403     200
  POST /offers/:id/accept                 401      403      404   404      200     403
  POST /offers/:id/decline                401      403      404   404      200     403
  POST /offers/:id/withdraw               401      403      404   404      403     200
  GET /trips                              401      200      200   200      200     200
  GET /trips/:id                          401      404      404   404      200     200
  POST /trips/:id/status                  401      403      404   404      403     200
  POST /trips/:id/cancel                  401      403      404   404      409     200
  POST /reviews                           401      403      404   404      200     200
  PATCH /reviews/:id                      401      403      403   403      200     403
  GET /reviews                            401      200      200   200      200     200
  POST /carriers/verify                   401      403      409   409      409     200
  GET /carriers/me                        401      404      404   200      404     200
  PATCH /carriers/me                      401      403      404   200      404     200
  GET /carriers/me/counts                 401      200      200   200      200     200
  GET /carriers/:userId                   401      200      200   200      200     200
  GET /empty-vehicles                     401      200      200   200      200     200
  POST /empty-vehicles                    401      403      403   200      403     200
  GET /empty-vehicles/:id                 401      200      200   200      200     200
  PATCH /empty-vehicles/:id               401      403      403   403      403     200
  DELETE /empty-vehicles/:id              401      403      403   403      403     204
  GET /empty-vehicles/:id/loads           401      403      403   403      403     200
  POST /empty-vehicles/:id/invite         401      403      403   403      204     403
  GET /threads                            401      200      200   200      200     200
  GET /threads/:threadId                  401      404      404   404      200     200
  GET /threads/:threadId/messages         401      404      404   404      200     200
  join                                    401      404      404   404      200     200
  message:send                            401      403      404   404      200     200
  message:read                            401      403      404   404      200     200
`;

/** These take no token, so everyone gets the same. Their features' tests say what that is. */
const PUBLIC_PAGES = [
  "/r/:id",
  "/terms",
  "/privacy",
  "/delete-account",
  "/openapi.json",
  "/media/:name",
  "/.well-known/apple-app-site-association",
  "/.well-known/assetlinks.json",
];
const CHANGES_THE_CALLER = ["POST /auth/sign-out", "PATCH /me", "DELETE /me"];

const [roles, ...rows] = ACCESS.trim()
  .split("\n")
  .map((line) => line.trim().split(/ +(?!\/)/));

const served = [];
const listRoutes = ({ fastify }) =>
  fastify.addHook("onRoute", ({ method, url }) => void served.push(`${method} ${url}`));
subscribe("fastify.initialization", listRoutes);
const server = await serverForFile();
unsubscribe("fastify.initialization", listRoutes);

async function makeOutsiders() {
  const [newcomer, stranger, rival] = await Promise.all([
    server.signIn(),
    server.customer(),
    server.carrier(),
  ]);
  return { signedOut: server.anonymous, newcomer, stranger, rival };
}
const usualOutsiders = await makeOutsiders();
const unchangedDeals = {};

test("the table names every route and socket event", () => {
  const listed = [...rows.map(([name]) => name), ...PUBLIC_PAGES.map((path) => `GET ${path}`)];
  const routes = served.filter((route) => !/^(HEAD|OPTIONS) /.test(route));
  expect(listed.sort()).toEqual([...routes, ...SOCKET_EVENTS].sort());
});

test.each(rows)("%s lets in only whom it should", async (name, ...statuses) => {
  const stage = STAGE_OF[name];
  const deal = name.startsWith("GET")
    ? (unchangedDeals[stage] ??= await stageDeal(server, stage))
    : await stageDeal(server, stage);
  const outsiders = CHANGES_THE_CALLER.includes(name) ? await makeOutsiders() : usualOutsiders;
  const secrets = [
    ...Object.values(PRIVATE),
    String(PINS.cluj.lat),
    ...[deal.customer, deal.carrier].flatMap(({ phone, email }) => [phone, email]),
  ];
  const expected = Object.fromEntries(
    roles.map((role, column) => [role, Number(statuses[column])]),
  );

  const got = {};
  // Those to be refused go first, while the call could still succeed.
  for (const role of roles.toSorted((a, b) => expected[b] - expected[a])) {
    const input = await INPUT_OF[name]?.(deal);
    const { status, body } = await attemptAny(outsiders[role] ?? deal[role], name, input);
    got[role] = status;
    const leaked = secrets.filter((secret) => JSON.stringify(body)?.includes(secret));
    if (role in outsiders) expect(leaked, `shown to the ${role}`).toEqual([]);
  }
  expect(got).toEqual(expected);
});
