import path from "node:path";
import type { Page, Route } from "@playwright/test";
import type { EndpointName } from "@incotro/domain/api/endpoints";
import { Refusal } from "@incotro/domain/errors";
import { languageSchema } from "@incotro/domain/accounts";
import { expect, test, type Fixtures } from "./fixtures";
import { setTextScale } from "./large-text";
import { isCallTo, pendingRequests } from "./network";
import { phoneLayoutFaults } from "./phone-layout";
import type { PictureOrder } from "./take-pictures";
import { findMisfitText } from "./text-fit";
import { seriousWcagFaults } from "./wcag";
import { ROOT } from "./web-export";

type Reach = (fixtures: Fixtures) => Promise<Page>;
type State = "ready" | "loading" | "error";

/** Set by `npm run screens`. Without it, each scene is checked once and no picture is kept. */
const wantsPictures = Boolean(process.env.PICTURE_ORDER);
const order: PictureOrder = process.env.PICTURE_ORDER
  ? JSON.parse(process.env.PICTURE_ORDER)
  : { languages: ["ro"], themes: ["light"], widths: [390], height: 844, textScale: 1 };
const scalesText = order.textScale !== 1;

/** Resolves once fonts and images are in, and some frames have passed with no element changing. */
function nextStillFrames() {
  return new Promise<void>((resolve) => {
    let stillFrames = 0;
    let frames = 0;
    // A placeholder pulses for ever, so styles count only for as long as an entrance can take.
    const observer = new MutationObserver((changes) => {
      if (frames < 45 || changes.some((change) => change.type === "childList")) stillFrames = 0;
    });
    observer.observe(document.body, { subtree: true, childList: true, attributes: true });
    requestAnimationFrame(function count() {
      const busy =
        document.fonts.status !== "loaded" ||
        document
          .getAnimations()
          .some((it) => it.playState === "running" && it.effect?.getTiming().iterations === 1);
      frames += 1;
      stillFrames = busy ? 0 : stillFrames + 1;
      if (stillFrames < 12) return void requestAnimationFrame(count);
      observer.disconnect();
      resolve();
    });
  });
}

async function settle(page: Page, held?: EndpointName) {
  await expect(async () => {
    const before = await page.locator("body").innerText();
    await page.evaluate(nextStillFrames);
    const awaited = pendingRequests(page).filter((request) => !held || !isCallTo(held, request));
    expect(awaited.map((request) => request.url())).toEqual([]);
    expect(before.trim()).not.toBe("");
    expect(await page.locator("body").innerText()).toBe(before);
  }).toPass({ intervals: [0], timeout: 30_000 });
}

async function inspect(page: Page, variant: string) {
  expect.soft(await seriousWcagFaults(page), `WCAG faults in ${variant}`).toEqual([]);

  const text = await page.locator("body").innerText();
  const leaks = text.match(/\{\{.*?\}\}|\bundefined\b|\bNaN\b|^[a-z][A-Za-z]+(\.\w+)+$/gm);
  expect.soft(leaks, `Untranslated text in ${variant}`).toBeNull();
}

function setTheme(page: Page, theme: string) {
  return page.emulateMedia({ colorScheme: theme === "dark" ? "dark" : "light" });
}

async function capture(page: Page, file: string, held?: EndpointName) {
  for (const theme of order.themes) {
    await setTheme(page, theme);
    for (const width of order.widths) {
      await page.setViewportSize({ width, height: order.height });
      await settle(page, held);
      expect.soft(await page.evaluate(findMisfitText), `Text at ${width} wide`).toEqual([]);
      if (wantsPictures) await page.screenshot({ path: `${file}.${theme}.${width}.png` });
      expect.soft(await phoneLayoutFaults(page), `Layout on a phone, ${width} wide`).toEqual([]);
    }
    await inspect(page, `the ${theme} theme`);
  }
}

function stage(state: State, endpoint: EndpointName) {
  return async (route: Route) => {
    if (!isCallTo(endpoint, route.request())) return route.fallback();
    if (state === "error")
      await route.fulfill({ status: 500, json: new Refusal("internal").toBody() });
  };
}

/**
 * Lists a screen in one of its states. `reach` gets there as a user would, in any language.
 * `loads` names the call that fills the screen: holding and failing it gives two more pictures.
 */
export function scene(name: string, reach: Reach, { loads }: { loads?: EndpointName } = {}) {
  const states: State[] = wantsPictures && loads ? ["ready", "loading", "error"] : ["ready"];
  for (const code of order.languages) {
    for (const state of states) {
      const title = state === "ready" ? name : `${name}-${state}`;
      test.describe(code, () => {
        test.use({ language: languageSchema.parse(code) });
        test(title, async ({ server, open, t, language, preparations }, { titlePath }) => {
          // The web build can miss a change of theme that comes while it is still rendering.
          preparations.push((page) => setTheme(page, order.themes[0]));
          if (scalesText) preparations.push((page) => setTextScale(page, order.textScale));
          if (loads && state !== "ready") {
            preparations.push((page) => page.route("**", stage(state, loads)));
          }
          const page = await reach({ server, open, t, language });
          if (state === "error") {
            await page
              .getByRole("button", { name: t("common.retry") })
              .first()
              .waitFor();
          }
          const flow = path.parse(titlePath[0] ?? "").name;
          const size = scalesText ? `.text-${order.textScale}` : "";
          const file = path.join(ROOT, "screens", flow, `${title}.${language}${size}`);
          await capture(page, file, state === "loading" ? loads : undefined);
        });
      });
    }
  }
}
