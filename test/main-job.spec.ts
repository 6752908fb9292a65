import { expect, test } from "./support/fixtures";
import { posting } from "./support/posting";
import { field, signUp, tap } from "./support/sign-in";

const shown = (page, text) => page.getByText(text).filter({ visible: true }).first();

test("a customer and a carrier go from no account to a delivered trip", async ({
  server,
  open,
  t,
}) => {
  server.companies.set("14399840", {
    name: "SOMEȘ CARGO SRL",
    county: "RO-CJ",
    registeredOn: "2012-04-17",
    ceased: null,
  });
  const [customer, carrier] = await Promise.all([open(), open()]);

  await test.step("both sign up by e-mail code", async () => {
    await signUp(customer, { server, t }, "ioana@example.com", "Ioana Mureșan", "0722 111 222");
    await signUp(carrier, { server, t }, "mihai@example.com", "Mihai Pop", "0744 333 444");
    for (const page of [customer, carrier]) await tap(page, t("common.notNow"));
  });

  await test.step("the carrier's company is verified", async () => {
    await carrier.getByRole("tab", { name: t("common.tabs.carrier") }).click();
    await tap(carrier, t("carrier.intro.start"));
    await field(carrier, t("carrier.company.taxId")).fill("RO14399840");
    await field(carrier, t("carrier.company.name")).fill("Somes Cargo");
    await tap(carrier, t("carrier.company.verify"));
    await expect(shown(carrier, t("carrier.check.title.verified"))).toBeVisible();
    await tap(carrier, t("common.continue"));
    await tap(carrier, t("common.save"));
  });

  await test.step("the customer posts freight", async () => {
    const wizard = posting(customer, t);
    await wizard.freightUpTo("details");
    await wizard.publish();
    await expect(wizard.shown(t("terms.requestStatus.open"))).toBeVisible();
  });

  await test.step("the carrier finds it in For you, and offers", async () => {
    await carrier.reload(); // The app opens again on the dashboard, not on the customer's Home.
    await carrier.getByRole("button", { name: "Your region: Cluj" }).click();
    await tap(carrier, t("carrier.load.offer"));
    await field(carrier, t("offers.form.price")).fill("1200");
    await tap(carrier, t("offers.form.send"));
  });

  await test.step("the customer accepts, and only then do both see a phone number", async () => {
    await customer.getByRole("button", { name: t("common.noReviews") }).click();
    await tap(customer, t("offers.action.accept"));
    await expect(customer.locator("body")).not.toContainText(/333\s?444/);
    await expect(carrier.locator("body")).not.toContainText(/111\s?222/);
    await customer
      .getByRole("dialog")
      .getByRole("button", { name: t("offers.action.accept") })
      .click();
    await expect(shown(customer, /333\s?444/)).toBeVisible();
    await tap(carrier, t("request.seeTrip"));
    await expect(shown(carrier, /111\s?222/)).toBeVisible();
  });

  await test.step("the customer follows each step to delivery", async () => {
    for (const step of ["departed", "loaded", "on_the_way", "delivered"] as const) {
      const status = t(`terms.tripStatus.${step}`);
      await tap(carrier, t("trips.markAs", { status }));
      await expect(customer.getByRole("listitem").filter({ hasText: status })).toContainText(
        /\d\d:\d\d/,
      );
    }
    for (const page of [customer, carrier])
      await expect(shown(page, t("trips.review.leave"))).toBeVisible();
  });
});
