import { PINS } from "@incotro/backend/test/samples";
import { goOffline } from "../support/network";
import { posting } from "../support/posting";
import { scene } from "../support/scenes";

scene("home-empty", async ({ server, open }) => open(await server.customer()), {
  loads: "GET /requests",
});

scene("home", async ({ server, open }) => {
  const { customer, carrier } = await server.booking("loaded");
  await customer.call("PATCH /me", { body: { county: "RO-CJ" } });
  await carrier.offer(await customer.post({ type: "vehicle", pickup: PINS.stuttgart }));
  await customer.post({ type: "move", dropoff: PINS.sibiu });
  return open(customer);
});

scene("home-drafts", async ({ server, open, t }) => {
  const page = await open(await server.customer());
  const app = posting(page, t);
  await app.freightUpTo("details");
  await app.addPhotos("tan", "slategrey");
  await goOffline(page);
  await app.publish();
  await app.shown(t("request.queued.offline")).waitFor();
  await app.button(t("common.back")).click();
  await app.start("move");
  await app.next("where");
  await app.button(t("post.finishLater")).click();
  return page;
});
