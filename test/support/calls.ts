import { endpoints, type EndpointName } from "@incotro/domain/api/endpoints";
import { expect, type Page, type Request } from "@playwright/test";
import { isCallTo, pendingRequests } from "./network";

/** The other two serve signing in and the connection, not a screen. */
const READS = (Object.keys(endpoints) as EndpointName[]).filter(
  (name) => name.startsWith("GET ") && name !== "GET /me" && name !== "GET /health",
);

/** Timers fire in order, so one of this length ends after any refresh that the app has put off. */
const outlastTimers = () => new Promise((resolve) => setTimeout(resolve, 200));

const readOf = (request: Request) => READS.find((name) => isCallTo(name, request));

/** Records what a phone reads from the server, by path, and can keep the answers from it. */
export async function watchReads(page: Page) {
  const made: string[] = [];
  let gate = Promise.resolve();
  let openGate = () => {};

  await page.route("**", async (route) => {
    const read = readOf(route.request());
    if (read) {
      made.push(read.replace("GET ", ""));
      await gate;
    }
    await route.fallback();
  });

  /** Lets every answer through, waits until no call follows, and gives the reads since last time. */
  async function settle() {
    openGate();
    await expect(async () => {
      const count = made.length;
      expect(pendingRequests(page).filter(readOf)).toEqual([]);
      await page.evaluate(outlastTimers);
      expect(made).toHaveLength(count);
    }).toPass({ intervals: [20] });
    return made.splice(0).sort();
  }

  return {
    settle,
    hold: () => void (gate = new Promise((resolve) => (openGate = resolve))),
    waitFor: (paths: string[]) =>
      expect.poll(() => made, { intervals: [20] }).toEqual(expect.arrayContaining(paths)),
  };
}
