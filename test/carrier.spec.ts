import { DETAILS, PINS } from "@incotro/backend/test/samples";
import { button, CARRIER_TAB, makePending, pick } from "./support/carriers";
import { expect, test } from "./support/fixtures";
import { field, tap } from "./support/sign-in";

const heading = (page, name) => page.getByRole("heading", { name, exact: true });
const topOf = async (locator) => (await locator.boundingBox()).y;

test("a customer becomes a carrier, past a typo, a rejection and an outage", async ({
  server,
  open,
  t,
}) => {
  server.companies.set("14399840", {
    name: "ȘTEFAN TRANS S.R.L.",
    county: "RO-CJ",
    registeredOn: "2015-03-02",
    ceased: null,
  });
  const [person, shipper] = await Promise.all([server.customer(), server.customer()]);
  await shipper.post({ pickup: PINS.stuttgart, dropoff: PINS.cluj });
  const page = await open(person, CARRIER_TAB);

  await tap(page, t("carrier.intro.start"));
  await field(page, t("carrier.company.taxId")).fill("14399841");
  await field(page, t("carrier.company.name")).fill("Another Company SRL");
  await tap(page, t("carrier.company.verify"));
  await expect(page.getByText(t("errors.field.invalid_tax_id"))).toBeVisible();

  await field(page, t("carrier.company.taxId")).fill("ro 14399840");
  await tap(page, t("carrier.company.verify"));
  await expect(heading(page, t("carrier.check.title.rejected"))).toBeVisible();
  await expect(page.getByRole("main")).toContainText(t("carrier.check.reason.name_mismatch"));

  server.outages.taxRegistry = true;
  await tap(page, t("common.retry"));
  await field(page, t("carrier.company.name")).fill("stefan trans");
  await tap(page, t("carrier.company.verify"));
  await expect(heading(page, t("carrier.check.title.unavailable"))).toBeVisible();

  await tap(page, t("common.continue"));
  await pick(page, t("carrier.coverage.county"), "Cluj");
  await button(page, t("carrier.coverage.addRegions")).click();
  await field(page, t("common.search")).fill("bucuresti");
  await page.getByRole("checkbox", { name: "București" }).click();
  await tap(page, t("common.done"));
  await tap(page, t("carrier.coverage.addIlfov"));
  await tap(page, t("carrier.coverage.addRoute"));
  await pick(page, t("carrier.from"), "Cluj");
  await pick(page, t("carrier.to"), "Germany");
  await tap(page, t("common.done"));
  await tap(page, t("common.back"));
  await tap(page, t("common.unsaved.keep"));
  await tap(page, t("common.save"));

  await expect(heading(page, "stefan trans")).toBeVisible();
  server.outages.taxRegistry = false;
  await server.travel({ hours: 6 });
  await expect(heading(page, "ȘTEFAN TRANS S.R.L.")).toBeVisible();
  await expect(button(page, "Stuttgart")).toContainText("Your route: Germany → Cluj");
  expect(await person.call("GET /carriers/me")).toMatchObject({
    regions: ["RO-CJ", "RO-B", "RO-IF"],
    routes: [
      { from: "RO-CJ", to: "DE" },
      { from: "DE", to: "RO-CJ" },
    ],
  });
});

test("check 3: a pending carrier's Offer button is disabled and says why, until the check passes", async ({
  server,
  open,
  t,
}) => {
  const [carrier, customer] = await Promise.all([server.carrier(), server.customer()]);
  await makePending(server, carrier);
  await customer.post({
    pickup: { ...PINS.cluj, address: "Str. Horea 12" },
    description: "Call 0722 123 456",
  });
  const page = await open(carrier, CARRIER_TAB);

  await button(page, "Your region: Cluj").click();
  const screen = page.getByRole("main");
  await expect(button(page, t("carrier.load.offer"))).toBeDisabled();
  await expect(screen).toContainText(t("carrier.load.cannotOffer.pending"));
  await expect(screen).not.toContainText(/Horea|123 456/);
  await expect(button(page, t("carrier.load.ask"))).toBeHidden();

  await server.travel({ minutes: 10 });
  await expect(button(page, t("carrier.load.offer"))).toBeEnabled();
  await expect(button(page, t("carrier.load.ask"))).toBeVisible();
});

test("check 4: a load from Cluj appears in a Cluj carrier's For you, with a push", async ({
  server,
  open,
  t,
}) => {
  const [carrier, customer] = await Promise.all([server.carrier(), server.customer()]);
  const page = await open(carrier, CARRIER_TAB);
  await tap(page, `${t("carrier.section.forYou")}: 0`);
  await expect(heading(page, t("carrier.forYou.empty.title"))).toBeVisible();
  await expect.poll(async () => (await carrier.call("GET /me")).pushTokens).toHaveLength(1);

  await customer.post({ pickup: PINS.sibiu });
  await customer.post({ pickup: PINS.cluj });

  const loads = button(page, "Your region");
  await expect(button(page, t("notices.title.load"))).toBeVisible();
  await expect(loads).toHaveText([/Cluj-Napoca/]);

  await page.getByRole("radio", { name: t("terms.requestType.move") }).click();
  await expect(heading(page, t("carrier.forYou.empty.title"))).toBeVisible();
  await tap(page, t("common.back"));
  await expect(button(page, `${t("carrier.section.forYou")}: 1`)).toBeVisible();
});

test("For you scrolls on past its first page, and a new load does not move it", async ({
  server,
  open,
}) => {
  const [carrier, customer] = await Promise.all([server.carrier(), server.customer()]);
  const postCar = (model) =>
    customer.post({ type: "vehicle", details: { ...DETAILS.vehicle, model } });
  for (const model of ["Oldest", ...Array(22).fill("Logan")]) await postCar(model);
  await server.settle();
  const page = await open(carrier, { screen: "ForYou" });
  const scrollTo = (row, step) =>
    expect(async () => {
      await page.mouse.wheel(0, step);
      await expect(row).toBeInViewport({ ratio: 1, timeout: 300 });
    }).toPass({ intervals: [0] });

  const oldest = button(page, "Dacia Oldest");
  await button(page, "Dacia Logan").first().hover();
  await scrollTo(oldest, 3000);
  const place = await topOf(oldest);

  const listHeight = () =>
    oldest.evaluate((part) => {
      while (part.scrollTop === 0) part = part.parentElement;
      return part.scrollHeight;
    });
  const height = await listHeight();

  await postCar("Newest");
  await expect.poll(listHeight).toBeGreaterThan(height + 100);
  await expect.poll(async () => Math.abs((await topOf(oldest)) - place)).toBeLessThan(2);
  await scrollTo(button(page, /Dacia Newest.*Your region/), -3000);
});

test("check 10: Emergencies lists the carrier's own county first", async ({ server, open, t }) => {
  const [carrier, driver] = await Promise.all([
    server.carrier({ county: "RO-IS" }),
    server.customer(),
  ]);
  await driver.post({ type: "assistance", pickup: PINS.iasi, details: { problem: "battery" } });
  await driver.post({ type: "assistance", pickup: PINS.cluj, details: { problem: "fuel" } });
  await server.settle();
  const page = await open(carrier, CARRIER_TAB);

  await tap(page, `${t("carrier.section.emergencies")}: 2`);

  const fromTheTop = [
    heading(page, "Your county: Iași"),
    button(page, /Flat battery.*Iași/),
    heading(page, t("carrier.emergencies.elsewhere")),
    button(page, /Out of fuel.*Cluj/),
  ];
  await expect(async () => {
    const tops = await Promise.all(fromTheTop.map(topOf));
    expect(tops).toEqual([...new Set(tops)].sort((one, other) => one - other));
  }).toPass();
});

test("the dashboard follows a load from question and offer to trip and backing out, and drops one that has closed", async ({
  server,
  open,
  t,
}) => {
  const [carrier, customer] = await Promise.all([server.carrier(), server.customer()]);
  const cancelled = await customer.post({ dropoff: PINS.iasi });
  const request = await customer.post({ dropoff: PINS.sibiu });
  await server.settle();
  const page = await open(carrier, CARRIER_TAB);
  const loadTo = (town) => button(page, new RegExp(`${town}.*Your region`));

  await loadTo("Iași").waitFor();
  await customer.call("POST /requests/:id/cancel", { params: cancelled, body: {} });
  await loadTo("Iași").click();
  await expect(heading(page, t("request.closed"))).toBeVisible();
  await tap(page, t("common.back"));
  await expect(loadTo("Iași")).toBeHidden();

  await loadTo("Sibiu").click();
  await tap(page, t("carrier.load.ask"));
  await expect(field(page, t("chat.message"))).toBeEditable();
  await tap(page, t("common.back"));
  await tap(page, t("carrier.load.offer"));
  await page.getByRole("textbox").first().fill("900");
  await tap(page, t("offers.form.send"));
  await expect(button(page, t("offers.form.send"))).toBeHidden();
  await tap(page, t("common.back"));
  await expect(button(page, /^Your offer: RON\s900/)).toBeVisible();
  await tap(page, t("common.back"));
  await expect(loadTo("Sibiu")).toContainText(/Your offer: RON\s900/);
  await tap(page, `${t("carrier.section.myOffers")}: 1`);
  await expect(button(page, "Sibiu")).toContainText(/RON\s900/);
  await tap(page, t("common.back"));

  const offers = await customer.call("GET /offers", { query: { requestId: request.id } });
  await customer.accept(offers.items[0]);
  await expect(button(page, `${t("carrier.section.activeTrips")}: 1`)).toBeVisible();
  await expect(button(page, `${t("carrier.section.myOffers")}: 0`)).toBeVisible();
  await expect(heading(page, t("carrier.forYou.empty.title"))).toBeVisible();

  await tap(page, `${t("carrier.section.activeTrips")}: 1`);
  await page.getByRole("main").getByRole("button", { name: "Sibiu" }).click();
  await tap(page, t("trips.callOff.carrier.action"));
  await field(page, t("trips.callOff.reason")).fill("The van broke down");
  await tap(page, t("trips.callOff.carrier.action"));
  await expect(page.getByText(t("trips.cancelled.backed_out"))).toBeVisible();
  await expect(page.getByText(/\+40 722/)).toHaveCount(0);
  expect(await customer.list("GET /trips")).toMatchObject([
    { cancellation: { kind: "backed_out", reason: "The van broke down" } },
  ]);
  expect((await customer.call("GET /requests/:id", { params: request })).status).toBe("open");
});
