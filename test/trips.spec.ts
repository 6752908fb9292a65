import { PINS } from "@incotro/backend/test/samples";
import { expect, test } from "./support/fixtures";
import { goOffline, goOnline } from "./support/network";
import { addConditionPhoto, giveStars, trackerOf } from "./support/trips";

const button = (within, name) => within.getByRole("button", { name, exact: true });
const markAs = (within, t, status) =>
  button(within, t("trips.markAs", { status: t(`terms.tripStatus.${status}`) }));
const entry = (page, t, status) =>
  page.getByRole("listitem").filter({ hasText: t(`terms.tripStatus.${status}`) });
const TIME = /\d\d:\d\d/;

test("check 8: one button takes a loaded trip on its way, and there is no way back", async ({
  server,
  open,
  t,
}) => {
  const { customer, carrier, trip } = await server.booking("loaded");
  const [driver, watcher] = await Promise.all([
    open(carrier, trackerOf(trip)),
    open(customer, trackerOf(trip)),
  ]);
  await expect(entry(watcher, t, "loaded")).toContainText(TIME);
  await expect(markAs(watcher, t, "on_the_way")).toHaveCount(0);

  await markAs(driver, t, "on_the_way").dblclick();
  await expect(entry(watcher, t, "on_the_way")).toContainText(TIME);
  await expect(markAs(driver, t, "delivered")).toBeEnabled();
  expect((await customer.call("GET /trips/:id", { params: trip })).status).toBe("on_the_way");

  await expect(markAs(driver, t, "departed")).toHaveCount(0);
  const back = await carrier.attempt("POST /trips/:id/status", {
    params: trip,
    body: { status: "departed" },
  });
  expect(back.status).toBe(409);
});

test("check 9: a five-star review adds one to the carrier's count, and editing it doesn't", async ({
  server,
  open,
  t,
}) => {
  const { customer, carrier } = await server.booking("delivered");
  const page = await open(customer);
  await button(page, t("trips.review.leave")).click();
  await button(page, t("trips.review.send")).click();
  await expect(page.getByText(t("trips.review.starsMissing"))).toHaveCount(4);
  expect(await carrier.call("GET /carriers/me")).toMatchObject({ ratingCount: 0 });

  await giveStars(page, t, 5);
  await page.getByRole("textbox", { name: t("trips.review.comment") }).fill("Punctual și atent.");
  await button(page, t("trips.review.send")).click();
  await page.getByRole("button", { name: /Cluj-Napoca.*Delivered$/ }).click();
  await button(page, t("request.seeTrip")).click();
  await expect(page.getByText("Punctual și atent.")).toBeVisible();
  expect(await carrier.call("GET /carriers/me")).toMatchObject({ ratingCount: 1, ratingAvg: 5 });

  await button(page, t("common.edit")).click();
  await giveStars(page, t, 4, ["overall"]);
  await button(page, t("common.save")).click();
  await expect
    .poll(() => carrier.call("GET /carriers/me"))
    .toMatchObject({ ratingCount: 1, ratingAvg: 4 });
});

test("steps and a condition photo taken with no signal survive a restart and reach the customer", async ({
  server,
  open,
  t,
}) => {
  const { customer, carrier, trip } = await server.booking();
  const [driver, watcher] = await Promise.all([
    open(carrier, trackerOf(trip)),
    open(customer, trackerOf(trip)),
  ]);
  await markAs(driver, t, "departed").waitFor();
  await goOffline(driver);
  await markAs(driver, t, "departed").click();
  await addConditionPhoto(driver, t);
  await markAs(driver.getByRole("dialog"), t, "loaded").click();
  await expect(driver.getByText(t("trips.waitingForSignal"))).toHaveCount(2);

  await driver.reload();
  await goOnline(driver);
  const photo = button(
    entry(watcher, t, "loaded"),
    t("post.photos.numbered", { position: 1, total: 1 }),
  );
  await expect(photo).toBeVisible();
  const { events } = await carrier.call("GET /trips/:id", { params: trip });
  expect(events.map(({ status, photos }) => [status, photos.length])).toEqual([
    ["accepted", 0],
    ["departed", 0],
    ["loaded", 1],
  ]);
});

test("a stranded driver reports a no-show once help is overdue, and the request opens again", async ({
  server,
  open,
  t,
  preparations,
}) => {
  preparations.push((page) => page.clock.install());
  const { customer, carrier, trip } = await server.booking("departed", { type: "assistance" });
  const [stranded, helper] = await Promise.all([
    open(customer, trackerOf(trip)),
    open(carrier, trackerOf(trip)),
  ]);
  const report = t("trips.callOff.customer.action");
  const phoneNumber = /\+40 722/;
  await expect(button(stranded, report)).toBeDisabled();
  await expect(helper.getByText(phoneNumber)).toBeVisible();
  await goOffline(helper);
  await button(helper, t("trips.markAs", { status: t("trips.roadsideStatus.loaded") })).click();

  await server.travel({ minutes: 62 });
  await stranded.clock.setSystemTime(server.now());
  await stranded.clock.runFor("01:00");
  await button(stranded, report).click();
  await stranded
    .getByRole("textbox", { name: t("trips.callOff.reason") })
    .fill("Nu a venit nimeni");
  await button(stranded.getByRole("dialog"), report).click();
  await expect(stranded.getByText(t("trips.reopened"))).toBeVisible();
  await expect(stranded.getByText(phoneNumber)).toHaveCount(0);

  await goOnline(helper);
  await expect(helper.getByText("Nu a venit nimeni")).toBeVisible();
  await expect(helper.getByText(t("trips.stepRefused"))).toBeVisible();
  await expect(helper.getByText(phoneNumber)).toHaveCount(0);
});

test("a customer shares the booking as text, then cancels it", async ({ server, open, t }) => {
  const pickup = { ...PINS.cluj, address: "Strada Horea 12" };
  const { customer, carrier, trip } = await server.booking("accepted", { pickup });
  const page = await open(customer, trackerOf(trip), {
    permissions: ["clipboard-read", "clipboard-write"],
  });
  await button(page, t("trips.booking.share")).click();
  await expect(page.getByText(t("trips.booking.copied"))).toBeVisible();
  const shared = await page.evaluate(() => navigator.clipboard.readText());
  for (const fact of [pickup.address, "1,200", "800 kg", carrier.phone])
    expect(shared).toContain(fact);

  await button(page, t("request.cancel.action")).click();
  await button(page.getByRole("dialog"), t("request.cancel.action")).click();
  await expect(page.getByText(t("trips.cancelled.request_cancelled"))).toBeInViewport();
});
