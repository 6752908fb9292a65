import { PINS } from "@incotro/backend/test/samples";
import { button, CARRIER_TAB, pick } from "./support/carriers";
import { expect, test } from "./support/fixtures";
import { field, tap } from "./support/sign-in";

test("a truck from Milan to Iași finds a load from Verona to Cluj, whose customer invites it", async ({
  server,
  open,
  t,
}) => {
  const [carrier, customer] = await Promise.all([
    server.carrier({ regions: [] }),
    server.customer(),
  ]);
  const cab = await open(carrier, CARRIER_TAB);
  async function choosePlace(end, typed, found) {
    await button(cab, `${end} ${t("post.place.choose")}`).click();
    await field(cab, t("post.place.search")).fill(typed);
    await button(cab, found).first().click();
  }

  await tap(cab, `${t("carrier.section.emptyVehicles")}: 0`);
  await tap(cab, t("carrier.vehicles.post"));
  await tap(cab, t("carrier.vehicles.publish"));
  await expect(cab.getByText(t("errors.field.required"))).toHaveCount(3);
  await choosePlace(t("carrier.from"), "milan", /^Milano? Italy/);
  await choosePlace(t("carrier.to"), "iasi", /^Iași/);
  await field(cab, t("carrier.vehicles.capacity")).fill("3 t");
  await tap(cab, t("carrier.vehicles.publish"));
  await expect(cab.getByText(t("carrier.returns.empty.title"))).toBeVisible();

  const dates = { dateFrom: server.day(), dateTo: server.day(2) };
  await customer.post({ pickup: PINS.cluj, dropoff: PINS.verona, ...dates });
  const request = await customer.post({ pickup: PINS.verona, dropoff: PINS.cluj, ...dates });
  await expect(button(cab, t("notices.title.returnLoad"))).toBeVisible();
  await expect(button(cab, "detour")).toHaveText([/Verona.*Cluj-Napoca/]);

  const home = await open(customer, { screen: "RequestDetail", params: { requestId: request.id } });
  await expect(home.getByRole("main")).toContainText(/Trucks passing by.*Trans Rapid SRL/);
  await tap(home, t("carrier.trucks.invite"));

  await button(cab, t("notices.title.invited")).click();
  await expect(button(cab, t("carrier.load.offer"))).toBeEnabled();
  await expect(home.getByText(t("carrier.trucks.invited"), { exact: true })).toBeVisible();
});

test("a carrier offers for an empty vehicle's day, edits it, then deletes it", async ({
  server,
  open,
  t,
}) => {
  const carrier = await server.carrier();
  const customer = await server.customer();
  await customer.post({
    pickup: PINS.verona,
    dropoff: PINS.cluj,
    dateFrom: server.day(),
    dateTo: server.day(3),
  });
  const truck = await carrier.postTruck();
  const page = await open(carrier, CARRIER_TAB);
  await tap(page, `${t("carrier.section.emptyVehicles")}: 1`);

  await button(page, "Iași").click();
  await button(page, "detour").click();
  await tap(page, t("carrier.load.offer"));
  await field(page, t("offers.form.price")).fill("900");
  await tap(page, t("offers.form.send"));
  await tap(page, t("offers.seeRequest"));
  expect(await carrier.list("GET /offers")).toMatchObject([{ pickupDate: truck.date }]);

  await button(page, t("common.back")).dispatchEvent("click"); // A notification may cover it.
  await tap(page, t("common.edit"));
  await pick(page, t("carrier.vehicles.type"), t("terms.vehicleType.flatbed"));
  await field(page, t("carrier.vehicles.capacity")).fill("5 t");
  await tap(page, t("common.save"));
  await expect(page.getByRole("main")).toContainText(/Flatbed.*5 t.*Loads along the way/);

  await tap(page, t("common.delete"));
  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("common.delete") })
    .click();
  await expect(page.getByText(t("carrier.vehicles.empty.title"))).toBeVisible();
  await tap(page, t("common.back"));
  await expect(button(page, `${t("carrier.section.emptyVehicles")}: 0`)).toBeVisible();
});

test("a customer filters the available trucks, reads a carrier's record, writes and requests the truck", async ({
  server,
  open,
  t,
}) => {
  const { carrier, customer, trip } = await server.booking("delivered");
  await customer.review(trip, 4, "Careful with the pallets.");
  await carrier.postTruck();
  await carrier.postTruck({ origin: PINS.stuttgart, destination: PINS.sibiu });
  const page = await open(await server.customer());
  const screen = page.getByRole("main");

  await button(page, t("home.trucks")).click();
  await expect(button(page, t("carrier.trucks.request"))).toHaveCount(2);
  await pick(page, t("carrier.from"), "Germany");
  await expect(button(page, t("carrier.trucks.request"))).toHaveCount(1);

  await button(page, "Trans Rapid SRL").click();
  await expect(screen).toContainText(/Trips completed1Trips backed out of0/);
  await expect(screen).toContainText("Careful with the pallets.");
  await tap(page, t("common.back"));

  await tap(page, t("carrier.trucks.message"));
  await field(page, t("chat.message")).fill("Is there room for a piano?");
  await tap(page, t("chat.send"));
  await expect
    .poll(async () => (await carrier.call("GET /threads")).items[0].lastMessage?.text)
    .toBe("Is there room for a piano?");
  await tap(page, t("common.back"));

  await tap(page, t("carrier.trucks.request"));
  await page.getByRole("radio", { name: t("terms.requestType.move") }).click();
  await tap(page, t("post.step.next", { step: t("post.step.where") }));
  await expect(screen).toContainText(/Stuttgart.*Sibiu/);
  await tap(page, t("post.step.next", { step: t("post.step.details") }));
  await tap(page, t("post.publish"));
  await expect
    .poll(async () => (await carrier.call("GET /notifications")).items.map(({ title }) => title))
    .toContain(t("notices.title.invited"));
});
