// react-native-web has no system text size: it always reports a scale of 1, and drops the props
// that cap the growth. This supplies both from outside, so that the app's source needs no switch.
import type { Page } from "@playwright/test";

const FIXED_SCALE = /\bfontScale: 1,/g;

interface TextProps {
  allowFontScaling?: boolean;
  maxFontSizeMultiplier?: number;
  adjustsFontSizeToFit?: boolean;
}

interface Fiber {
  return: Fiber | null;
  stateNode: unknown;
  memoizedProps: TextProps | null;
}

/** Runs in the page. */
function keepTextScaled(systemScale: number) {
  const SHRINK_STEP = 0.05;

  function propsOf(text: HTMLElement): TextProps {
    const own = Object.entries(text).find(([key]) => key.startsWith("__reactFiber$"));
    if (!own) return {};
    const props: TextProps = {};
    let fiber = (own[1] as Fiber).return;
    for (; fiber && !(fiber.stateNode instanceof Element); fiber = fiber.return)
      Object.assign(props, fiber.memoizedProps);
    return props;
  }

  function scaleAll() {
    const texts = [...document.querySelectorAll<HTMLElement>("[dir=auto], [dir=auto] span")];
    texts.forEach((text) => text.removeAttribute("data-scaled"));
    const plans = texts.map((text) => {
      const { fontSize, lineHeight } = getComputedStyle(text);
      const props = propsOf(text);
      const cap = props.allowFontScaling === false ? 1 : props.maxFontSizeMultiplier || Infinity;
      function apply(scale: number) {
        const scaled = (size: string) => (size === "normal" ? size : `calc(${size} * ${scale})`);
        text.style.setProperty("--font-size", scaled(fontSize));
        text.style.setProperty("--line-height", scaled(lineHeight));
        text.setAttribute("data-scaled", "");
      }
      return { text, props, apply, scale: Math.min(systemScale, cap) };
    });
    plans.forEach(({ apply, scale }) => apply(scale));
    for (const { text, apply, scale } of plans.filter(({ props }) => props.adjustsFontSizeToFit)) {
      const isCut = () =>
        text.scrollWidth > text.clientWidth || text.scrollHeight > text.clientHeight + 4;
      for (let less = scale; less >= 1 && isCut(); less -= SHRINK_STEP) apply(less - SHRINK_STEP);
    }
  }

  const sheet = new CSSStyleSheet();
  sheet.replaceSync(
    "[data-scaled] { font-size: var(--font-size) !important; line-height: var(--line-height) !important }",
  );
  document.adoptedStyleSheets = [sheet];
  const changes = { subtree: true, childList: true, attributeFilter: ["class"] };
  new MutationObserver(scaleAll).observe(document, changes);
  addEventListener("resize", scaleAll);
}

/** Gives the phone a system text size, as a multiple of the usual one. */
export async function setTextScale(page: Page, scale: number) {
  await page.addInitScript(keepTextScaled, scale);
  await page.route("**/_expo/static/js/web/BrowserApp-*.js", async (route) => {
    const response = await route.fetch();
    const bundle = await response.text();
    const body = bundle.replace(FIXED_SCALE, `fontScale: ${scale},`);
    if (body === bundle) throw new Error("react-native-web no longer fixes its font scale.");
    await route.fulfill({ response, body });
  });
}
