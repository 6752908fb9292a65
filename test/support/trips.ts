import type { Page } from "@playwright/test";
import { plainJpeg } from "@incotro/backend/test/samples";
import { REVIEW_ASPECTS } from "@incotro/domain/reviews";
import type { Fixtures } from "./fixtures";

export const trackerOf = (trip: { id: string }) => ({
  screen: "TripTracker",
  params: { tripId: trip.id },
});

export async function giveStars(
  page: Page,
  t: Fixtures["t"],
  value: number,
  aspects = [...REVIEW_ASPECTS],
) {
  for (const aspect of aspects) {
    await page
      .getByRole("radiogroup", { name: t(`terms.aspect.${aspect}`), exact: true })
      .getByRole("radio", { name: t("common.stars", { value }) })
      .click();
  }
}

/** Leaves the sheet open. */
export async function addConditionPhoto(page: Page, t: Fixtures["t"]) {
  await page.getByRole("button", { name: t("trips.photos.add") }).click();
  await page.getByRole("button", { name: t("post.photos.add"), exact: true }).click();
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: t("post.photos.library") }).click();
  await (
    await chooser
  ).setFiles({ name: "load.jpg", mimeType: "image/jpeg", buffer: await plainJpeg("tan") });
  await page.getByRole("button", { name: t("post.photos.remove", { position: 1 }) }).waitFor();
}
