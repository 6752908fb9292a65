import { plainJpeg } from "@incotro/backend/test/samples";
import type { Page } from "@playwright/test";
import type { Fixtures } from "./fixtures";

/** Options for `open`: a phone that is at this point and lets the app know. */
export const standingAt = ({ lat, lng }) => ({
  permissions: ["geolocation"],
  geolocation: { latitude: lat, longitude: lng },
});

/** What a customer does on Home and in the wizard, in any language. */
export function posting(page: Page, t: Fixtures["t"]) {
  const button = (name: string) => page.getByRole("button", { name });
  const field = (name: string) => page.getByRole("textbox", { name });
  const choose = (name: string) => page.getByRole("radio", { name, exact: true }).click();
  const inDialog = (name: string) => page.getByRole("dialog").getByRole("button", { name });
  const next = (step: "where" | "details") =>
    button(t("post.step.next", { step: t(`post.step.${step}`) })).click();
  const openStop = (end) =>
    page.getByRole("button", { name: new RegExp(`^${t(`common.${end}`)}`, "i") }).click();

  async function describeFreight(weight = "800") {
    await field(t("post.cargo.weightKg")).fill(weight);
    await field(t("post.cargo.lengthCm")).fill("120");
    await field(t("post.cargo.widthCm")).fill("80");
    await field(t("post.cargo.heightCm")).fill("150");
  }

  async function searchFor(typed: string, town = typed) {
    await field(t("post.place.search")).fill(typed);
    await inDialog(town).first().click();
  }

  async function routeFromCluj() {
    await openStop("pickup");
    await searchFor("cluj napoca", "Cluj-Napoca");
    await openStop("dropoff");
    await searchFor("str. Palat 1, Iaşi", "Iași");
    await page.getByText(t("post.when.tomorrow"), { exact: true }).click();
  }

  async function addPhotos(...photos: (string | Buffer)[]) {
    const buffers = await Promise.all(
      photos.map((photo) => (typeof photo === "string" ? plainJpeg(photo) : photo)),
    );
    await button(t("post.photos.add")).click();
    const [chooser] = await Promise.all([
      page.waitForEvent("filechooser"),
      inDialog(t("post.photos.library")).click(),
    ]);
    await chooser.setFiles(
      buffers.map((buffer, index) => ({ name: `${index}.jpg`, mimeType: "image/jpeg", buffer })),
    );
  }

  const start = (type) =>
    page.getByRole("button", { name: t(`terms.requestType.${type}`), exact: true }).click();

  async function freightUpTo(step: "where" | "details") {
    await start("freight");
    await describeFreight();
    await next("where");
    if (step === "where") return;
    await routeFromCluj();
    await next("details");
  }

  return {
    button,
    field,
    choose,
    inDialog,
    start,
    next,
    openStop,
    searchFor,
    describeFreight,
    routeFromCluj,
    freightUpTo,
    addPhotos,
    publish: () => button(t("post.publish")).click(),
    /** Screens lower in the stack stay in the page, hidden. */
    shown: (text: string | RegExp) =>
      page.getByText(text, { exact: true }).filter({ visible: true }),
  };
}

/** A new customer, with the app open on Home. */
export async function customerAtHome({ server, open, t }: Omit<Fixtures, "language">) {
  const customer = await server.customer();
  const page = await open(customer);
  return { customer, page, app: posting(page, t) };
}
