import { randomUUID } from "node:crypto";

import { describe, expect, it } from "vitest";

import { PINS } from "../../test/samples";
import { serverForFile } from "../../test/server-for-file";

const server = await serverForFile({
  env: {
    OPERATOR_NAME: "Drum & <Fiii> SRL",
    OPERATOR_CONTACT: "contact@example.com",
    IOS_APP_ID: "ABCDE12345.ro.incotro.app",
    ANDROID_PACKAGE: "ro.incotro.app",
    ANDROID_CERT_SHA256: `${"ab".repeat(32)}, ${Array(32).fill("0F").join(":")}`,
  },
});
const ana = await server.customer();

async function open(path, language = "en") {
  const response = await fetch(server.url + path, { headers: { "accept-language": language } });
  return {
    status: response.status,
    type: response.headers.get("content-type"),
    text: await response.text(),
  };
}

describe("a request's link, without the app", () => {
  it("shows the type and the towns, a way into the app, and nothing private", async () => {
    const request = await ana.post({
      type: "vehicle",
      pickup: { ...PINS.cluj, address: "Str. Memorandumului 28" },
      description: "Cheia e sub preș",
      photos: [await ana.upload()],
    });
    const { status, text } = await open(`/r/${request.id}`);

    expect(status).toBe(200);
    for (const shown of [
      "Car transport",
      "Cluj-Napoca → București",
      `incotro://r/${request.id}`,
      "Google Play",
    ]) {
      expect(text).toContain(shown);
    }
    for (const secret of [
      "Memorandumului",
      "Cheia",
      "Dacia",
      "/media/",
      "46.77",
      ana.displayName,
      ana.phone,
    ]) {
      expect(text).not.toContain(secret);
    }
  });

  it("says only that it has closed, from the moment it is cancelled or expires", async () => {
    const [cancelled, expired] = [await ana.post(), await ana.post({ type: "assistance" })];
    await ana.call("POST /requests/:id/cancel", { params: cancelled, body: {} });
    expect((await open(`/r/${expired.id}`)).text).toContain("Roadside assistance");
    await server.travel({ hours: 24, runJobs: false });

    for (const { id } of [cancelled, expired]) {
      const { text } = await open(`/r/${id}`);
      expect(text).toContain("no longer open");
      expect(text).not.toContain("Cluj");
    }
  });

  it.each([randomUUID(), "cut-short", "%00"])(
    "has a page of its own for the unknown id %s",
    async (id) => {
      const { status, text } = await open(`/r/${id}`, "ro");
      expect(status).toBe(404);
      expect(text).toContain("Nu găsim această cerere");
    },
  );
});

it.each(["/terms", "/privacy", "/delete-account"])(
  "%s names the operator, as text",
  async (path) => {
    const { type, text } = await open(path);
    expect(type).toBe("text/html; charset=utf-8");
    expect(text).toContain("Drum &amp; &lt;Fiii&gt; SRL");
    expect(text).toContain("contact@example.com");
    expect(text).not.toMatch(/pages\.|undefined/);
  },
);

it.each([
  ["", "ro-RO,ro;q=0.9,en;q=0.8", "ro"],
  ["", "ja, en;q=0.5, ro; q=0.7", "ro"],
  ["", "ro;q=0, *", "en"],
  ["?lang=ro", "en", "ro"],
  ["?lang=xx&lang=yy", "ro", "ro"],
])("/terms%s for a browser that asks for %j is in %s", async (query, asked, language) => {
  expect((await open(`/terms${query}`, asked)).text).toContain(`<html lang="${language}">`);
});

describe("the files that tie links and passkeys to the app", () => {
  it("name it for iOS", async () => {
    const { type, text } = await open("/.well-known/apple-app-site-association");
    const apps = ["ABCDE12345.ro.incotro.app"];
    expect(type).toMatch(/^application\/json/);
    expect(JSON.parse(text)).toEqual({
      applinks: { details: [{ appIDs: apps, components: [{ "/": "/r/*" }] }] },
      webcredentials: { apps },
    });
  });

  it("name it for Android, however the fingerprints were pasted", async () => {
    const [{ target }] = JSON.parse((await open("/.well-known/assetlinks.json")).text);
    expect(target.package_name).toBe("ro.incotro.app");
    expect(target.sha256_cert_fingerprints).toEqual(
      ["AB", "0F"].map((pair) => Array(32).fill(pair).join(":")),
    );
  });
});
