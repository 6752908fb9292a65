import type { Page } from "@playwright/test";
import type { Fixtures } from "./fixtures";
import { tap } from "./sign-in";

export const CARRIER_TAB = { screen: "Tabs", params: { screen: "Carrier" } };

export function button(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name });
}

/** Opens the picker with that label, and picks one of its options. */
export async function pick(page: Page, label: string, option: string) {
  await button(page, `${label}:`).click();
  await page.getByRole("radio", { name: option }).click();
}

/** Puts a carrier's check back in the queue, due in ten minutes. */
export function makePending(server: Fixtures["server"], carrier) {
  return server.ctx.db
    .updateTable("carriers")
    .set({
      verification: "pending",
      verified_at: null,
      check_due_at: new Date(Number(server.now()) + 600_000),
    })
    .where("user_id", "=", carrier.id)
    .execute();
}

/** A new customer opens the form for reporting a new carrier's profile. */
export async function startReportOnCarrier({ server, open, t }: Omit<Fixtures, "language">) {
  const [customer, carrier] = await Promise.all([server.customer(), server.carrier()]);
  const page = await open(customer, {
    screen: "CarrierProfile",
    params: { carrierId: carrier.id },
  });
  await tap(page, t("safety.menu"));
  await tap(page, t("safety.report.profile"));
  return { carrier, page };
}
