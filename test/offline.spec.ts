import type { Page } from "@playwright/test";
import { chatting, say, storedTexts, threadScreen } from "./support/chat";
import { expect, test } from "./support/fixtures";
import { goOffline, goOnline } from "./support/network";
import { customerAtHome, posting } from "./support/posting";
import { askForCode, field, tap } from "./support/sign-in";

const storedOn = (page: Page) => page.evaluate(() => Object.values(localStorage).join());

test("check 12: a request finished offline is kept, with its photos and across a restart, and published on reconnecting", async ({
  server,
  open,
  t,
}) => {
  const { customer, page, app } = await customerAtHome({ server, open, t });
  const published = async () => (await customer.call("GET /requests")).items;
  await app.freightUpTo("details");

  await goOffline(page);
  await app.addPhotos("red", "blue");
  await app.button(t("post.photos.remove", { position: 2 })).waitFor();
  await app.publish();
  await expect(app.shown(t("request.queued.offline"))).toBeVisible();

  // This also drops the picker's own copies of the photos, as a phone does that clears its cache.
  await page.reload();
  await expect(app.shown(t("request.queued.offline"))).toBeVisible();
  expect(await published()).toEqual([]);

  await goOnline(page);
  await expect(app.shown(t("home.noOffers"))).toBeVisible();
  await expect(app.button(t("common.discard"))).toHaveCount(0);
  const [request, ...others] = await published();
  expect(others).toEqual([]);
  const photos = await Promise.all(request.photos.map((url) => fetch(url)));
  expect(photos.map(({ status }) => status)).toEqual([200, 200]);
});

test("lists and details already seen stay readable offline after a restart, and other actions say why not", async ({
  server,
  open,
  t,
}) => {
  const { customer, carrier, offer } = await server.negotiation({ description: "Two crates" });
  await say(carrier, offer, "Is there a forklift?", "I can come at nine");
  const page = await open(customer);
  const app = posting(page, t);

  async function lookAround() {
    await app.button("Cluj-Napoca").click();
    await expect(app.shown("Two crates")).toBeVisible();
    await expect(app.shown(carrier.companyName)).toBeVisible();
    await tap(page, t("common.back"));
    await page.getByRole("tab", { name: t("common.tabs.messages") }).click();
    await app.button("I can come at nine").click();
    await expect(app.shown("Is there a forklift?")).toBeVisible();
    await tap(page, t("common.back"));
  }

  await lookAround();
  await expect.poll(() => storedOn(page)).toContain("forklift");
  await goOffline(page);
  // Twice, since the refreshes that fail in the first run must not spoil what is stored.
  for (let restarts = 0; restarts < 2; restarts++) {
    await page.reload();
    await lookAround();
  }

  // Release 0.1.0 stored a request's offers under the name of their order.
  await page.addInitScript(
    (queryKey) => {
      const cache = JSON.parse(localStorage.cache);
      const offers = cache.clientState.queries.find(
        (query) => query.queryKey[2] === queryKey[2] && query.queryKey[0] === "offers",
      );
      Object.assign(offers, { queryKey, queryHash: JSON.stringify(queryKey) });
      localStorage.cache = JSON.stringify(cache);
    },
    ["offers", "list", offer.requestId, "price"],
  );
  await page.reload();
  await lookAround();

  await page.getByRole("tab", { name: t("common.tabs.account") }).click();
  await expect(
    page.getByRole("status").filter({ hasText: t("common.offline.notice") }),
  ).toBeVisible();
  await page.getByRole("button", { name: /^Profile/ }).click();
  await field(page, t("account.profile.name")).fill("Ana Popescu");
  await tap(page, t("common.save"));
  await expect(app.shown(t("errors.offline"))).toBeVisible();
});

test("a token that stops working asks for a sign-in, and loses nothing that was unsent", async ({
  server,
  open,
  t,
}) => {
  const { customer, offer } = await server.negotiation();
  const page = await open(customer, threadScreen(offer));
  const chat = chatting(page, t);
  await chat.box.waitFor();

  await goOffline(page);
  await chat.send("Salut");
  await customer.call("POST /auth/sign-out");
  await goOnline(page);

  await tap(page, t("signIn.welcome.email"));
  expect(await storedOn(page)).not.toContain(customer.token);
  const code = await askForCode(page, { server, t }, customer.email);
  await field(page, t("signIn.code.label")).fill(code);
  await expect(page.getByRole("tab", { name: t("common.tabs.home") })).toBeVisible();
  const elsewhere = await server.signIn(customer.email);
  await expect.poll(() => storedTexts(elsewhere, offer)).toEqual(["Salut"]);
});
