import type { Page, Request, Route, WebSocketRoute } from "@playwright/test";
import { splitEndpointName } from "@incotro/domain/api/endpoint";
import type { EndpointName } from "@incotro/domain/api/endpoints";
import { isAppFile } from "./web-export";

interface Line {
  sockets: WebSocketRoute[];
  pending: Set<Request>;
}

const lines = new WeakMap<Page, Line>();

function lineOf(page: Page) {
  const line = lines.get(page);
  if (!line) throw new Error("This page was not made by open().");
  return line;
}

export async function watchNetwork(page: Page) {
  const line: Line = { sockets: [], pending: new Set() };
  lines.set(page, line);
  page.on("request", (request) => {
    if (request.isNavigationRequest()) line.pending.clear();
    if (!request.url().includes("/socket.io/")) line.pending.add(request);
  });
  page.on("requestfinished", (request) => line.pending.delete(request));
  page.on("requestfailed", (request) => line.pending.delete(request));

  // Chromium's offline mode leaves open sockets alone, so they pass through here.
  await page.routeWebSocket(/socket\.io/, (socket) => {
    line.sockets.push(socket, socket.connectToServer());
  });
}

export function pendingRequests(page: Page) {
  return [...lineOf(page).pending];
}

async function serveAsInstalled(route: Route) {
  await route.fulfill({ response: await route.fetch() });
}

/** Takes the signal away. As on a phone, the app itself can still be closed and opened. */
export async function goOffline(page: Page) {
  const line = lineOf(page);
  await page.route(isAppFile, serveAsInstalled);
  // Chromium takes a page served that way for a public one, which must ask to reach localhost.
  await page.context().grantPermissions(["local-network-access"]);
  await page.context().setOffline(true);
  await Promise.all(line.sockets.splice(0).map((socket) => socket.close()));
}

export async function goOnline(page: Page) {
  await page.context().setOffline(false);
}

export function isCallTo(endpoint: EndpointName, request: Request) {
  const { method, path } = splitEndpointName(endpoint);
  const pattern = new RegExp(`^${path.replace(/:\w+/g, "[\\da-f_-]{36,}")}$`);
  return (
    request.method() === method &&
    !request.isNavigationRequest() &&
    pattern.test(new URL(request.url()).pathname)
  );
}
