import { existsSync } from "node:fs";
import path from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "chrome.exe"];

/** Each new window would load two hidden pages for its address bar: a second of CPU per phone. */
const COSTLY_FEATURES =
  "WebUIOmniboxPopup,WebUIOmniboxAimPopup,WebUIOmniboxFullPopup,InitialWebUI,PreloadTopChromeWebUI";
/** Our list replaces Playwright's, so it repeats those that reach the network or upset its control. */
const PLAYWRIGHT_FEATURES = [
  "MediaRouter,OptimizationHints,NetworkTimeServiceQuerying,PreconnectToSearch,AimEnabled",
  "LensOverlay,HttpsUpgrades,HttpsFirstBalancedModeAutoEnable,DestroyProfileOnBrowserClose",
  "PaintHolding,AvoidUnnecessaryBeforeUnloadCheckSync,AvoidCorsURLLoaderRestartOnRedirect",
];

interface Tuning {
  disabledFeatures?: string[];
  args?: string[];
}

/** A test's phone shows one page for seconds, so spare processes and optimising compilers only cost CPU. */
export const FOR_BRIEF_PAGES: Tuning = {
  disabledFeatures: ["SpareRendererForSitePerProcess", "RenderDocument"],
  args: ["--disable-site-isolation-trials", "--js-flags=--no-maglev --no-turbofan"],
};

function findChromium() {
  const folders = process.env.PATH?.split(path.delimiter) ?? [];
  const onPath = NAMES.flatMap((name) => folders.map((folder) => path.join(folder, name)));
  const found = process.env.CHROMIUM_PATH || onPath.find((file) => existsSync(file));
  if (!found) throw new Error("Chromium is not on PATH. Set CHROMIUM_PATH to its executable.");
  return found;
}

/** The system's Chromium, able to reach nothing but this computer. */
export function launchOptions({ disabledFeatures = [], args = [] }: Tuning = {}) {
  return {
    executablePath: findChromium(),
    args: [
      "--disable-background-networking",
      "--disable-gpu",
      "--disable-quic",
      `--disable-features=${[COSTLY_FEATURES, ...PLAYWRIGHT_FEATURES, ...disabledFeatures].join()}`,
      "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1",
      ...args,
    ],
  };
}
