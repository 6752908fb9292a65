import { PINS } from "@incotro/backend/test/samples";
import { addMinutes } from "@incotro/domain/days";
import { expect, test } from "./support/fixtures";
import { goOffline, goOnline } from "./support/network";
import { posting, standingAt } from "./support/posting";
import { askForCode, completeProfile, tap } from "./support/sign-in";

/** Makes the phone's location call hang until `giveFix()` is run in the page. */
function withholdFix() {
  navigator.geolocation.getCurrentPosition = (onFix) => {
    window.giveFix = ({ lat, lng }) => onFix({ coords: { latitude: lat, longitude: lng } });
  };
}

test("three taps alert the county's tow trucks, and the driver books the one that comes first", async ({
  server,
  open,
  t,
}) => {
  const [driver, near, cheap] = await Promise.all([
    server.customer(),
    server.carrier({ companyName: "Tractari Turda SRL", vehicleTypes: ["tow_truck"] }),
    server.carrier({ companyName: "Platforma Dej SRL", vehicleTypes: ["tow_truck"] }),
  ]);
  const cab = posting(await open(near, { screen: "Emergencies" }), t);
  const page = await open(driver, "/", standingAt(PINS.cluj));
  const roadside = posting(page, t);

  await roadside.button("Emergency").click();
  await roadside.choose("Flat battery");
  await roadside.button(t("emergency.send")).click();
  await expect(roadside.shown("2 carriers alerted")).toBeVisible();

  const [request] = (await driver.call("GET /requests")).items;
  await cheap.offer(request, { price: 150, etaMinutes: 70 });
  await cab.button("Flat battery").last().click();
  await cab.button(t("carrier.load.offer")).click();
  await cab.field(t("offers.form.price")).fill("220");
  await cab.field(t("offers.form.eta")).fill("20");
  await cab.button(t("offers.form.send")).click();

  await expect(roadside.button("Arrives in")).toContainText(["20 min", "70 min"]);
  await roadside.button("Arrives in 20 min").click();
  await tap(page, t("offers.action.accept"));
  await roadside.inDialog(t("offers.action.accept")).click();
  await cab.button(t("request.seeTrip")).click();
  await cab.button(t("trips.markAs", { status: "Help on the way" })).click();

  await expect
    .poll(() => driver.call("GET /trips"))
    .toMatchObject({
      items: [{ status: "departed", booking: { price: 220, pickup: PINS.cluj } }],
    });
});

test("someone signed out asks for help first and signs in last", async ({ server, open, t }) => {
  const tow = await server.carrier({ regions: ["RO-SB"] });
  const page = await open(null, "/", standingAt(PINS.sibiu));
  const app = posting(page, t);
  // On a weak signal, the answer to publishing comes after the carriers were alerted.
  await page.route("**/requests", async (route) => {
    if (route.request().method() !== "POST") return route.fallback();
    const response = await route.fetch();
    await expect.poll(() => tow.list("GET /notifications")).toHaveLength(1);
    await route.fulfill({ response });
  });
  await app.button(t("signIn.welcome.emergency")).click();
  await app.choose("Flat tyre");
  await app.button(t("emergency.send")).click();
  await app.field(t("signIn.email.label")).waitFor();

  // Second thoughts replace the waiting request and don't add another.
  await app.button(t("common.back")).click();
  await app.choose("Engine trouble");
  await app.button(t("emergency.send")).click();
  const code = await askForCode(page, { server, t }, "stranded@example.com");
  await app.field(t("signIn.code.label")).fill(code);
  await completeProfile(page, { server, t });

  await expect(app.shown("1 carrier alerted")).toBeVisible();
  const driver = await server.signIn("stranded@example.com");
  expect((await driver.call("GET /requests")).items).toMatchObject([
    { details: { problem: "engine" }, pickup: PINS.sibiu },
  ]);
});

test("with no signal the call for help is kept, and is not sent stale without asking", async ({
  server,
  open,
  t,
}) => {
  const driver = await server.customer();
  const page = await open(driver, "/", standingAt(PINS.sibiu));
  const app = posting(page, t);
  await app.shown(t("home.empty")).waitFor();
  await goOffline(page);

  await app.button("Emergency").click();
  await app.choose("Out of fuel");
  await app.field("Kilometre").fill("247,5");
  await app.button(t("emergency.send")).click();
  await expect(app.shown(t("request.queued.offline"))).toBeVisible();
  await expect(app.shown("45.79833, 24.15222").last()).toBeVisible();
  await expect(app.button("Call 112")).toBeVisible();

  await page.clock.setSystemTime(addMinutes(new Date(), 31));
  await goOnline(page);
  await expect(app.shown(t("errors.stale_emergency"))).toBeVisible();
  expect((await driver.call("GET /requests")).items).toEqual([]);
  await app.button(t("request.queued.send")).click();

  await expect(app.shown("Open")).toBeVisible();
  expect((await driver.call("GET /requests")).items).toMatchObject([
    { details: { problem: "fuel", kilometre: 247.5 }, pickup: PINS.sibiu },
  ]);
});

test("Send tapped before the phone has a fix goes out with the fix", async ({
  server,
  open,
  t,
}) => {
  const page = await open(await server.customer(), "/", standingAt(PINS.cluj));
  const app = posting(page, t);
  await page.evaluate(withholdFix);

  await app.button("Emergency").click();
  await app.choose("Accident");
  await app.button(t("emergency.send")).click();
  await expect(app.shown(t("post.place.finding"))).toBeVisible();
  await page.evaluate((point) => window.giveFix(point), PINS.timisoara);

  await expect(app.shown("Open")).toBeVisible();
  await expect(app.shown("Timișoara, Timiș")).toBeVisible();
});

test("with no fix in ten seconds the driver types the place", async ({ server, open, t }) => {
  const page = await open(await server.customer(), "/", standingAt(PINS.cluj));
  const app = posting(page, t);
  await page.evaluate(withholdFix);
  await page.clock.install();

  await app.button("Emergency").click();
  await app.choose("Stuck");
  await expect(app.shown(t("post.place.finding"))).toBeVisible();
  await page.clock.fastForward(10_000);
  await expect(app.shown(t("post.place.locationUnavailable"))).toBeVisible();
  await app.openStop("location");
  await app.searchFor("Sinaia");
  await app.button(t("emergency.send")).click();

  await expect(app.shown("Open")).toBeVisible();
  await expect(app.shown("Sinaia, Prahova")).toBeVisible();
});
