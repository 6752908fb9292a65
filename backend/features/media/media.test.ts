import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";

import { LIMITS } from "@incotro/domain/limits";
import { thumbnailOf } from "@incotro/domain/photos";
import sharp from "sharp";
import { describe, expect, it, vi } from "vitest";

import { plainJpeg } from "../../test/samples";
import { serverForFile } from "../../test/server-for-file";
import { photoIdOf } from "./attachments";

const server = await serverForFile();
const ana = await server.customer();

const canvas = (width, height, background = "red") =>
  sharp({ create: { width, height, channels: 4, background } });
const download = async (url) => Buffer.from(await (await fetch(url)).arrayBuffer());
const statusOf = async (url) => (await fetch(url, { method: "HEAD" })).status;
const filesOf = async (url) =>
  (await readdir(server.settings.MEDIA_DIR)).filter((name) => name.includes(photoIdOf(url)));

async function colourAt(image, left, top) {
  const pixel = await sharp(image).extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  return [...pixel].map((channel) => Math.round(channel / 255));
}

function send(bytes, caller = ana) {
  const body = new FormData();
  body.set("file", new Blob([bytes], { type: "image/jpeg" }), "photo.jpg");
  return caller.attempt("POST /media", { body });
}

function sendRaw(contentType, body) {
  return fetch(`${server.url}/media`, {
    method: "POST",
    headers: { authorization: `Bearer ${ana.token}`, "content-type": contentType },
    body,
  });
}

it("says to try again while the store is away, and serves the photo when it is back", async () => {
  const url = await ana.upload();
  const logged = vi.spyOn(server.ctx.log, "error").mockReturnValueOnce().mockReturnValueOnce();
  for (const call of ["get", "put"])
    vi.spyOn(server.ctx.storage, call).mockRejectedValueOnce(new Error("The store is away."));

  expect(await send(await plainJpeg())).toMatchObject({ status: 503 });
  expect(await statusOf(url)).toBe(503);
  expect(await statusOf(url)).toBe(200);
  expect(logged).toHaveBeenCalledTimes(2);
});

describe("an uploaded photo", () => {
  it("is turned upright when the camera stored it sideways", async () => {
    const blueHalf = { input: await canvas(200, 200, "blue").png().toBuffer(), left: 0, top: 0 };
    const sideways = canvas(400, 200).composite([blueHalf]).withMetadata({ orientation: 6 });
    const served = await download(await ana.upload(await sideways.jpeg().toBuffer()));

    expect(await sharp(served).metadata()).toMatchObject({ width: 200, height: 400 });
    expect(await colourAt(served, 100, 50)).toEqual([0, 0, 1]);
    expect(await colourAt(served, 100, 350)).toEqual([1, 0, 0]);
  });

  it("is served without the position where it was taken", async () => {
    const tagged = await canvas(800, 600)
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "46/1 46/1 16/1" } })
      .jpeg()
      .toBuffer();
    expect((await sharp(tagged).metadata()).exif).toBeDefined();

    const url = await ana.upload(tagged);
    for (const address of [url, thumbnailOf(url)]) {
      expect((await sharp(await download(address)).metadata()).exif).toBeUndefined();
    }
  });

  it.each(["png", "webp"])("in %s becomes a JPEG on white, with a thumbnail", async (format) => {
    const url = await ana.upload(
      await canvas(3000, 1500, "transparent").toFormat(format).toBuffer(),
    );
    const [full, thumbnail] = await Promise.all([download(url), download(thumbnailOf(url))]);

    expect(await sharp(full).metadata()).toMatchObject({ format: "jpeg", width: 2048 });
    expect(await sharp(thumbnail).metadata()).toMatchObject({ width: 480, height: 240 });
    expect(await colourAt(full, 0, 0)).toEqual([1, 1, 1]);
  });

  it("is stored when sent as Android's HTTP client writes a form", async () => {
    const photo = await plainJpeg();
    const head = [
      "--b1",
      'content-disposition: form-data; name="file"; filename="a.jpg"; filename*=utf-8\'\'a.jpg',
      "Content-Type: image/jpeg",
      `Content-Length: ${photo.length}`,
    ];
    const form = new Blob([head.join("\r\n"), "\r\n\r\n", photo, "\r\n--b1--\r\n"]);
    const { url } = await (await sendRaw("multipart/form-data; boundary=b1", form)).json();
    expect(await statusOf(url)).toBe(200);
  });

  it("gets its own address, also among many sent at once", async () => {
    const urls = await Promise.all(Array.from({ length: 24 }, () => ana.upload()));
    expect(new Set(urls).size).toBe(24);
    expect(new Set(await Promise.all(urls.map(statusOf)))).toEqual(new Set([200]));
  });
});

describe("an upload is refused", () => {
  it.each([
    ["empty", () => ""],
    ["an SVG", () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
    ["a GIF", () => canvas(9, 9).gif().toBuffer()],
    ["a JPEG's header alone", async () => (await plainJpeg()).subarray(0, 20)],
    ["a JPEG cut short", async () => (await plainJpeg()).subarray(0, 900)],
  ])("when it is %s, whatever it is called", async (_, make) => {
    expect(await send(await make())).toMatchObject({ status: 415, code: "unsupported_type" });
  });

  it("above 10 MB, and not at it", async () => {
    const padded = async (length) => Buffer.concat([await plainJpeg()], length);
    expect((await send(await padded(LIMITS.photoBytes))).status).toBe(200);
    expect((await send(await padded(LIMITS.photoBytes + 1))).code).toBe("too_large");
  });

  it("above 50 megapixels, however few its bytes", async () => {
    const huge = await canvas(8000, 6300).png({ compressionLevel: 1 }).toBuffer();
    expect(await send(huge)).toMatchObject({ status: 413, code: "too_large" });
  });

  it("without a file, a whole form or a token", async () => {
    const body = new FormData();
    body.set("file", "just text");
    expect((await ana.attempt("POST /media", { body })).fields).toEqual({ file: "required" });
    expect((await ana.attempt("POST /media", { body: {} })).status).toBe(415);
    expect((await sendRaw("multipart/form-data", "x")).status).toBe(400);
    const cutShort = '--b1\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\nabc';
    expect((await sendRaw("multipart/form-data; boundary=b1", cutShort)).status).toBe(400);
    expect((await send(await plainJpeg(), server.anonymous)).status).toBe(401);
  });
});

it.each([`${randomUUID()}.jpg`, "..%2F..%2Fpackage.json", "%00.jpg"])(
  "there is no photo at /media/%s",
  async (name) => {
    expect(await statusOf(`${server.url}/media/${name}`)).toBe(404);
  },
);

describe("photos are deleted", () => {
  it("with their owner's account", async () => {
    const leaver = await server.customer();
    const [theirs, anothers] = [await leaver.upload(), await ana.upload()];
    await leaver.post({ photos: [theirs] });
    expect(await filesOf(theirs)).toHaveLength(2);

    await leaver.call("DELETE /me");
    await server.settle();
    expect(await filesOf(theirs)).toEqual([]);
    expect(await statusOf(anothers)).toBe(200);
  });

  it("soon after being taken off a request, and after a week if never attached", async () => {
    const urls = await Promise.all([ana.upload(), ana.upload(), ana.upload()]);
    const [kept, takenOff, neverAttached] = urls;
    const request = await ana.post({ photos: [kept, takenOff] });
    await ana.call("PATCH /requests/:id", { params: request, body: { photos: [kept] } });

    await server.travel({ hours: 1 });
    expect(await Promise.all(urls.map(statusOf))).toEqual([200, 404, 200]);

    await server.travel({ hours: LIMITS.unusedPhotoHours });
    expect(await statusOf(kept)).toBe(200);
    expect(await filesOf(neverAttached)).toEqual([]);
  });
});
