import { PINS } from "@incotro/backend/test/samples";
import { posting, standingAt } from "../support/posting";
import { scene } from "../support/scenes";

scene("emergency", async ({ server, open }) =>
  open(await server.customer(), { screen: "Emergency" }, standingAt(PINS.cluj)),
);

scene("emergency-signed-out-no-location", async ({ open, t }) => {
  const page = await open(null, "/", { permissions: [] });
  await page.getByRole("button", { name: t("signIn.welcome.emergency") }).click();
  return page;
});

scene("emergency-sent", async ({ server, open, t }) => {
  await server.carrier({ vehicleTypes: ["tow_truck"] });
  const page = await open(await server.customer(), { screen: "Emergency" }, standingAt(PINS.cluj));
  const app = posting(page, t);
  await app.choose(t("terms.problem.flat_tyre"));
  await app.button(t("emergency.send")).click();
  await app.shown(t("request.alerted", { count: 1 })).waitFor();
  return page;
});
