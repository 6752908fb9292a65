import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
  type TestInfo,
} from "@playwright/test";
import type { startTestServer } from "@incotro/backend/test/test-server";
import type { Language } from "@incotro/domain/languages";
import { translatorFor } from "@incotro/locales/translator";
import { watchConsole } from "./console";
import { watchNetwork } from "./network";
import { HAS_APP_HEADER, serveWebApp } from "./web-export";

type Server = Awaited<ReturnType<typeof startTestServer>>;
type Person = Awaited<ReturnType<Server["customer"]>>;
/** A path such as `/r/<id>`, or one of the navigator's screens. */
type Destination = string | { screen: string; params?: object };

export interface Fixtures {
  language: Language;
  t: ReturnType<typeof translatorFor>;
  /** The real server, on an empty database. */
  server: Server;
  /** Opens the app on a phone of its own: signed in as that person, or signed out. */
  open: (person?: Person | null, to?: Destination, phone?: BrowserContextOptions) => Promise<Page>;
}

function addressOf(to: Destination, token?: string) {
  const fragment = new URLSearchParams({
    ...(token && { token }),
    ...(typeof to !== "string" && { screen: to.screen, params: JSON.stringify(to.params ?? {}) }),
  });
  return `${typeof to === "string" ? to : "/"}${fragment.size > 0 ? `#${fragment}` : ""}`;
}

/** Playwright's own "only-on-failure" pictures every phone that closes, in case the test fails later. */
async function attachPictures(phones: BrowserContext[], testInfo: TestInfo) {
  const pages = phones.flatMap((phone) => phone.pages());
  await Promise.allSettled(
    pages.map(async (page, index) => {
      const path = testInfo.outputPath(`test-failed-${index + 1}.png`);
      await page.screenshot({ path, timeout: 5000 });
      testInfo.attachments.push({ name: "screenshot", path, contentType: "image/png" });
    }),
  );
}

export const test = base.extend<
  Fixtures & { preparations: ((page: Page) => Promise<unknown>)[] },
  { workersServer: Server }
>({
  language: ["en", { option: true }],
  t: ({ language }, use) => use(translatorFor(language)),
  preparations: ({}, use) => use([]),

  workersServer: [
    async ({}, use) => {
      // Imported here, so that the process that only lists the tests doesn't load the server.
      const { startTestServer } = await import("@incotro/backend/test/test-server");
      const server = await startTestServer({ extend: serveWebApp });
      await use(server);
      await server.close();
    },
    { scope: "worker" },
  ],

  async server({ workersServer }, use) {
    await use(workersServer);
    await workersServer.reset();
  },

  async open({ browser, server, language, preparations }, use, testInfo) {
    const phones: BrowserContext[] = [];
    const faults: string[] = [];

    await use(async (person, to = "/", options) => {
      const phone = await browser.newContext({
        baseURL: server.url,
        locale: language,
        extraHTTPHeaders: { [HAS_APP_HEADER]: "yes" },
        ...options,
      });
      phones.push(phone);
      const page = await phone.newPage();
      watchConsole(page, faults);
      await watchNetwork(page);
      for (const prepare of preparations) await prepare(page);
      if (person && language !== "en")
        await person.call("PATCH /me", { body: { locale: language } });
      await page.goto(addressOf(to, person?.token));
      return page;
    });

    if (testInfo.errors.length > 0 || faults.length > 0) await attachPictures(phones, testInfo);
    await Promise.all(phones.map((phone) => phone.close()));
    expect(faults, "Errors in the browser's console").toEqual([]);
  },
});

export { expect };
