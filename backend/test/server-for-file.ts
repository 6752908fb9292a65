import { afterAll } from "vitest";

import { startTestServer } from "./test-server";

/** One server for a test file, closed after its last test. */
export async function serverForFile(options?) {
  const server = await startTestServer(options);
  afterAll(() => server.close());
  return server;
}
