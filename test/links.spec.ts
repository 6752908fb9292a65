import { randomUUID } from "node:crypto";
import jsQR from "jsqr";
import sharp from "sharp";
import { expect, test } from "./support/fixtures";
import { posting } from "./support/posting";
import { signUp, tap } from "./support/sign-in";

test("check 11: scanning a request's QR code opens the closed app on that request", async ({
  server,
  open,
  t,
}) => {
  const [customer, carrier] = await Promise.all([server.customer(), server.carrier()]);
  const request = await customer.post({ description: "A piano, in its case" });
  const page = await open(customer, `/r/${request.id}`);
  await page.getByRole("button", { name: t("request.share.title") }).click();

  const picture = await page.getByRole("img", { name: t("request.share.code") }).screenshot();
  const { data, info } = await sharp(picture)
    .ensureAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const link = jsQR(new Uint8ClampedArray(data), info.width, info.height)?.data;
  expect(link).toBe(`${server.url}/r/${request.id}`);

  const scanner = posting(await open(carrier, link), t);
  await expect(scanner.shown("A piano, in its case")).toBeVisible();
  await expect(scanner.button(t("request.edit"))).toBeHidden();
});

test("a link opened signed out survives creating an account", async ({ server, open, t }) => {
  const request = await (await server.customer()).post({ description: "A piano, in its case" });
  const page = await open(null, `/r/${request.id}`);
  await signUp(page, { server, t }, "new@example.com");
  await tap(page, t("common.notNow"));
  await expect(page.getByText("A piano, in its case")).toBeVisible();
});

test("a link to a closed or unknown request says which it is", async ({ server, open, t }) => {
  const [{ request }, stranger] = await Promise.all([server.booking(), server.customer()]);
  const page = await open(stranger, `/r/${request.id}`);
  const app = posting(page, t);
  await expect(app.shown(t("request.closed"))).toBeVisible();

  await page.goto(`/r/${randomUUID()}`);
  await expect(app.shown(t("request.unknown"))).toBeVisible();
  await app.button(t("request.goHome")).click();
  await expect(app.shown(t("home.empty"))).toBeVisible();
});
