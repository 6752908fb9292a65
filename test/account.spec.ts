import { readFile } from "node:fs/promises";
import { startReportOnCarrier } from "./support/carriers";
import { expect, test } from "./support/fixtures";
import { expectLegalPagesToOpen } from "./support/legal-pages";
import { enterByCode, field, tap } from "./support/sign-in";

test("nothing of one account shows or arrives after another signs in on the phone", async ({
  server,
  open,
  t,
}) => {
  const ana = await server.customer({ displayName: "Ana Zamfirescu" });
  const bogdan = await server.customer({ displayName: "Bogdan Ilie" });
  const carrier = await server.carrier();
  const request = await ana.post({ description: "A walnut piano" });
  const offer = await carrier.offer(request);
  await server.settle();
  const tokensOf = async (person: typeof ana) => (await person.call("GET /me")).pushTokens;

  // A session of its own, so that signing out on the phone leaves this test's calls working.
  const page = await open(await server.signIn(ana.email), {
    screen: "Thread",
    params: { threadId: `${request.id}_${carrier.id}` },
  });
  await page.getByRole("textbox").fill("A secret, half typed");
  await tap(page, t("common.back"));
  await expect(page.getByText(request.pickup.label).first()).toBeVisible();
  await expect.poll(() => tokensOf(ana)).toHaveLength(1);
  const deviceTokens = await tokensOf(ana);

  await page.getByRole("tab", { name: t("common.tabs.account") }).click();
  await tap(page, t("account.signOut.action"));
  await expect(page.getByText(t("account.signOut.unsent"))).toBeVisible();
  await tap(page, t("account.signOut.action"));

  await enterByCode(page, { server, t }, bogdan.email);
  await tap(page, t("common.continue"));
  await expect.poll(() => tokensOf(bogdan)).toEqual(deviceTokens);
  await carrier.call("POST /offers/:id/counter", { params: offer, body: { price: 900 } });
  await server.settle();

  expect(await tokensOf(ana)).toEqual([]);
  expect(server.pushes).toEqual([]);
  await tap(page, t("account.notifications.title"));
  await expect(page.getByText(t("account.notifications.emptyTitle"))).toBeVisible();
  const onThePhone = await page.evaluate(
    () => JSON.stringify(localStorage) + document.body.textContent,
  );
  for (const trace of [ana.id, ana.email, "Zamfirescu", request.id, "walnut", "half typed"]) {
    expect(onThePhone).not.toContain(trace);
  }
});

test("a notification opens its subject, and a toggle stops the next one", async ({
  server,
  open,
  t,
}) => {
  const { customer, carrier, offer } = await server.negotiation();
  await server.settle();
  const page = await open(customer);
  const title = t("account.notifications.title");
  const noticesOf = async () => (await customer.call("GET /notifications")).items;
  const [notice] = await noticesOf();

  await tap(page, t("common.withUnread", { label: title, unread: 1 }));
  await page.getByRole("button", { name: notice.title }).click();
  await expect(page.getByRole("button", { name: t("offers.action.accept") })).toBeVisible();
  await tap(page, t("common.back"));

  await tap(page, t("account.notifications.settings"));
  await page.getByRole("switch", { name: t("account.notifications.offersHint") }).click();
  await expect
    .poll(async () => (await customer.call("GET /me")).notifications)
    .toEqual({ offers: false, messages: true, loads: true });
  await carrier.call("POST /offers/:id/counter", { params: offer, body: { price: 900 } });
  await server.settle();
  expect(await noticesOf()).toEqual([{ ...notice, readAt: expect.any(String) }]);
});

test("Account says when notifications are denied, opens the legal pages, and saves a changed profile", async ({
  server,
  open,
  t,
}) => {
  const customer = await server.customer();
  const page = await open(
    customer,
    { screen: "Tabs", params: { screen: "Account" } },
    { permissions: ["geolocation"] },
  );
  await expect(page.getByText(t("account.notifications.denied"))).toBeVisible();
  await expectLegalPagesToOpen(page, t, "button");

  await tap(page, t("account.profile.title"));
  await field(page, t("account.profile.name")).fill("Ana Maria Pop");
  await page.getByRole("button", { name: t("account.profile.county") }).click();
  await field(page, t("common.search")).fill("iasi");
  await page.getByRole("radio", { name: "Iași" }).click();
  await tap(page, t("common.back"));
  await tap(page, t("common.unsaved.keep"));
  await tap(page, t("common.save"));

  await expect(page.getByText("Ana Maria Pop", { exact: true })).toBeVisible();
  expect(await customer.call("GET /me")).toMatchObject({
    displayName: "Ana Maria Pop",
    county: "RO-IS",
  });
});

test("a profile can be reported, and its owner blocked and unblocked", async ({
  server,
  open,
  t,
}) => {
  const { carrier, page } = await startReportOnCarrier({ server, open, t });
  await tap(page, t("safety.send"));
  await expect(page.getByRole("alert")).toHaveText(t("errors.field.required"));
  await page.getByRole("radio", { name: t("safety.reason.fraud") }).click();
  await tap(page, t("safety.send"));
  await page.getByRole("button", { name: t("safety.sent") }).click();
  expect(await server.ctx.db.selectFrom("reports").selectAll().execute()).toMatchObject([
    { subject_id: carrier.id, reason: "fraud" },
  ]);

  await tap(page, t("safety.menu"));
  await tap(page, t("safety.block.action"));
  await tap(page, t("safety.block.confirm"));
  await expect(page.getByText(t("safety.block.done"))).toBeVisible();

  await page.reload();
  await page.getByRole("tab", { name: t("common.tabs.account") }).click();
  await tap(page, t("safety.blocked.title"));
  await tap(page, t("safety.blocked.unblock"));
  await expect(page.getByText(t("safety.blocked.emptyTitle"))).toBeVisible();
});

test("a user downloads their data and deletes the account, and their review stays", async ({
  server,
  open,
  t,
}) => {
  const { customer, carrier, trip } = await server.booking("delivered");
  await customer.review(trip, 5, "Careful and on time");
  const page = await open(customer, { screen: "DeleteAccount" });

  const [download] = await Promise.all([
    page.waitForEvent("download"),
    tap(page, t("account.download")),
  ]);
  expect(await readFile(await download.path(), "utf8")).toContain(customer.email);

  await tap(page, t("account.deletion.action"));
  await tap(page, t("common.delete"));
  await expect(page.getByText(t("account.deletion.done"))).toBeVisible();
  await expect(page.getByRole("button", { name: t("signIn.welcome.email") })).toBeVisible();
  await expect(customer.call("GET /me")).rejects.toThrow("unauthorized");

  const profile = await open(carrier, {
    screen: "CarrierProfile",
    params: { carrierId: carrier.id },
  });
  await expect(profile.getByText("Careful and on time")).toBeVisible();
  await expect(profile.getByText(t("common.formerUser"))).toBeVisible();
});
