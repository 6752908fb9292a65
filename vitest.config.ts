import { defineConfig } from "vitest/config";
import { BaseSequencer, type TestSpecification } from "vitest/node";

const LONG_RUNNING = /\/(bad-input|faults|deal-model|access)\.test\.ts$/;

/** Until Vitest has timed the files it goes by their size, and a long one started last leaves a core idle. */
class LongRunningFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const sorted = await super.sort(files);
    return [
      ...new Set([...sorted.filter(({ moduleId }) => LONG_RUNNING.test(moduleId)), ...sorted]),
    ];
  }
}

export default defineConfig({
  test: {
    // Enough to fill two cores, and few enough for PostgreSQL's default 100 connections.
    maxWorkers: 3,
    // Importing the server takes seconds, so files share their modules. Each starts its own server.
    isolate: false,
    sequence: { sequencer: LongRunningFirst },
    include: ["{domain,locales,backend,dev/server}/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
