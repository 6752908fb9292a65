import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import { existsSync, readFileSync, writeFileSync } from "node:fs";
import { availableParallelism } from "node:os";
import path from "node:path";
import type { FastifyInstance } from "fastify";
import sirv from "sirv";

export const ROOT = path.resolve(import.meta.dirname, "../..");
const EXPORT = path.join(ROOT, ".cache/web");
const STAMP = path.join(EXPORT, ".sources");
const SOURCES = [
  ...["domain", "locales", "frontend", "dev", "backend/data", "package-lock.json"],
  ...[":!dev/server", ":!*.test.*", ":!*/test/*"],
];

function fingerprint() {
  const files = execFileSync("git", ["ls-files", "-zco", "--exclude-standard", "--", ...SOURCES], {
    cwd: ROOT,
    encoding: "utf8",
  });
  const hash = createHash("sha256");
  for (const name of files.split("\0").filter(Boolean).sort()) {
    const file = path.join(ROOT, name);
    if (existsSync(file)) hash.update(name).update(readFileSync(file));
  }
  return hash.digest("hex");
}

/** Builds the dev app for the browser, unless its sources are as they were at the last build. */
export default function exportWebApp() {
  const sources = fingerprint();
  if (existsSync(STAMP) && readFileSync(STAMP, "utf8") === sources) return;

  console.log("Building the app for the browser…");
  // Left to itself, Metro uses only one of two cores.
  const workers = availableParallelism() === 2 ? ["--max-workers", "2"] : [];
  execFileSync(
    "npx",
    ["expo", "export", "--platform", "web", "--no-minify", "--output-dir", EXPORT, ...workers],
    {
      cwd: path.join(ROOT, "dev"),
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      stdio: ["ignore", "ignore", "inherit"],
    },
  );
  writeFileSync(STAMP, sources);
}

/** Whether a phone would answer this from the installed app, rather than ask the server. */
export function isAppFile(url: URL) {
  return /^\/($|r\/|_expo\/|assets\/|favicon\.ico)/.test(url.pathname);
}

/** Sent by phones that have the app. Others get the server's page for a link, as in real life. */
export const HAS_APP_HEADER = "x-has-app";

const HEADERS_OF_SERVER_PAGES = [
  "content-security-policy",
  "cross-origin-opener-policy",
  "origin-agent-cluster",
];

/** Serves the built app from the server's own origin, as passkeys and links need. */
export function serveWebApp(http: FastifyInstance) {
  const files = sirv(EXPORT, { single: true, dotfiles: true });
  http.addHook("onRequest", (request, reply, done) => {
    const url = new URL(request.url, "http://localhost");
    if (!request.headers[HAS_APP_HEADER] || !isAppFile(url)) return done();
    reply.hijack();
    for (const name of HEADERS_OF_SERVER_PAGES) reply.raw.removeHeader(name);
    files(request.raw, reply.raw);
  });
}
