import { scene } from "../support/scenes";

const withoutTheApp = { extraHTTPHeaders: {} };

scene("link", async ({ server, open }) => {
  const request = await (await server.customer()).post();
  return open(null, `/r/${request.id}`, withoutTheApp);
});

scene("link-closed", async ({ server, open }) => {
  const { request } = await server.booking();
  return open(null, `/r/${request.id}`, withoutTheApp);
});

scene("privacy", ({ open }) => open(null, "/privacy"));
