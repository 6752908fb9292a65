import type { Page } from "@playwright/test";
import { expect, type Fixtures } from "./fixtures";

/** Follows the screen's links to the terms and the privacy page, which must open in `t`'s language. */
export async function expectLegalPagesToOpen(
  page: Page,
  t: Fixtures["t"],
  role: "link" | "button",
) {
  for (const name of ["terms", "privacy"] as const) {
    const [opened] = await Promise.all([
      page.context().waitForEvent("page"),
      page.getByRole(role, { name: t(`account.${name}`) }).click(),
    ]);
    await expect(opened.getByRole("heading", { level: 1 })).toHaveText(t(`pages.titles.${name}`));
    await opened.close();
  }
}
