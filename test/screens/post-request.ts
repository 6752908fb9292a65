import { PINS } from "@incotro/backend/test/samples";
import { posting, standingAt } from "../support/posting";
import { scene } from "../support/scenes";

/** A scene that a new customer reaches from Home. */
function fromHome(name: string, steps: (app: ReturnType<typeof posting>, t) => Promise<unknown>) {
  scene(name, async ({ server, open, t }) => {
    const page = await open(await server.customer(), "/", standingAt(PINS.sibiu));
    await steps(posting(page, t), t);
    return page;
  });
}

fromHome("what-vehicle", (app) => app.start("vehicle"));
fromHome("what-move", (app) => app.start("move"));

fromHome("what-freight-errors", async (app) => {
  await app.start("freight");
  await app.next("where");
});

fromHome("where", async (app) => {
  await app.freightUpTo("where");
  await app.routeFromCluj();
});

fromHome("where-assistance", async (app, t) => {
  await app.start("assistance");
  await app.choose(t("terms.problem.battery"));
  await app.next("where");
  await app.openStop("location");
  await app.inDialog(t("post.place.myLocation")).click();
});

fromHome("place-search", async (app, t) => {
  await app.freightUpTo("where");
  await app.openStop("pickup");
  await app.field(t("post.place.search")).fill("Floresti");
  await app.inDialog("Florești").first().waitFor();
});

fromHome("map-pin", async (app, t) => {
  await app.freightUpTo("where");
  await app.openStop("pickup");
  await app.inDialog(t("post.place.onMap")).click();
});

fromHome("day-picker", async (app, t) => {
  await app.freightUpTo("where");
  await app.button(t("post.when.from")).click();
});

fromHome("details", async (app) => {
  await app.start("move");
  await app.next("where");
  await app.routeFromCluj();
  await app.next("details");
  await app.addPhotos("tan", "slategrey");
});

fromHome("replace-draft", async (app, t) => {
  await app.freightUpTo("where");
  await app.button(t("post.finishLater")).click();
  await app.start("move");
});
