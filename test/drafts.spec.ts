import { PINS } from "@incotro/backend/test/samples";
import { addMinutes, endOfDay, HOME_TIME_ZONE } from "@incotro/domain/days";
import { DateTime } from "luxon";
import { expect, test } from "./support/fixtures";
import { goOffline, goOnline } from "./support/network";
import { customerAtHome, posting } from "./support/posting";

test("a queued request whose dates have passed waits on Home, and takes a day picked just after midnight", async ({
  server,
  open,
  t,
}) => {
  const { customer, page, app } = await customerAtHome({ server, open, t });
  await app.freightUpTo("details");
  await app.addPhotos("blue");
  await goOffline(page);
  await app.publish();
  await expect(app.shown(t("request.queued.offline"))).toBeVisible();

  // At 00:30 in Bucharest it is still yesterday in UTC.
  await server.travel({ days: 3 });
  await page.clock.setSystemTime(addMinutes(endOfDay(server.day(-1), HOME_TIME_ZONE), 30));
  await page.reload();
  await goOnline(page);
  await expect(page.getByRole("alert")).toContainText(t("errors.field.in_the_past"));

  await app.button(t("common.edit")).click();
  await expect(app.shown(t("errors.field.in_the_past"))).toHaveCount(2);
  await app.button(t("post.when.from")).click();
  const today = DateTime.fromISO(server.day()).toFormat("d MMMM yyyy");
  await page.getByRole("button", { name: today, exact: true }).click();
  await app.next("details");
  await app.publish();

  await expect(app.shown("Open")).toBeVisible();
  expect((await customer.call("GET /requests")).items).toMatchObject([
    { dateFrom: server.day(), dateTo: server.day(), photos: [expect.any(String)] },
  ]);
});

test("requesting a truck asks before it replaces a draft, then brings its route and date", async ({
  server,
  open,
  t,
}) => {
  const [customer, carrier] = await Promise.all([server.customer(), server.carrier()]);
  const date = server.day(4);
  await carrier.call("POST /empty-vehicles", {
    body: { vehicleType: "van", origin: PINS.milan, destination: PINS.iasi, date, capacity: "1 t" },
  });
  const app = posting(await open(customer), t);
  await app.freightUpTo("where");
  await app.button(t("post.finishLater")).click();

  await app.button(t("home.trucks")).click();
  await app.button("Request this truck").click();
  await expect(app.shown(t("post.draft.exists"))).toBeVisible();
  await app.button(t("post.draft.replace")).click();
  await app.choose("House move");
  await app.next("where");
  await app.next("details");
  await app.publish();

  await expect(app.shown("1 carrier alerted")).toBeVisible();
  expect((await customer.call("GET /requests")).items).toMatchObject([
    { type: "move", pickup: { country: "IT" }, dropoff: { label: "Iași" }, dateFrom: date },
  ]);
});

test("a request reopened by a no-show asks for new dates", async ({ server, open, t }) => {
  const { customer, request, trip } = await server.booking();
  await server.travel({ days: 5 });
  await customer.call("POST /trips/:id/cancel", { params: trip, body: { reason: "Never came" } });
  const page = await open(customer);
  const app = posting(page, t);
  await page.clock.setSystemTime(server.now());

  await app.button("800 kg").click();
  await expect(app.shown(t("request.needsNewDates"))).toBeVisible();
  await app.button(t("request.chooseNewDates")).click();
  await app.shown(t("post.when.tomorrow")).click();
  await app.button(t("common.save")).click();

  await expect(app.button(t("request.edit"))).toBeVisible();
  expect(await customer.call("GET /requests/:id", { params: request })).toMatchObject({
    dateFrom: server.day(1),
    needsNewDates: false,
  });
});
