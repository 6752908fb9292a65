import { randomBytes, randomUUID } from "node:crypto";
import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { afterAll, describe, expect, it } from "vitest";

import { diskStorage } from "./disk-storage";
import { s3Storage } from "./s3-storage";

const TEST_S3_URL = process.env.TEST_S3_URL;
const TEST_S3_REGION = process.env.TEST_S3_REGION ?? "us-east-1";

function behavesAsStorage(open) {
  it("gives another process the same bytes, until they are removed", async () => {
    const [key, bytes] = [`${randomUUID()}.jpg`, randomBytes(300_000)];
    await open().put(key, bytes);
    expect((await open().get(key)).equals(bytes)).toBe(true);

    await open().remove(key);
    expect(await open().get(key)).toBeNull();
  });

  it("removes what isn't there without complaint", async () => {
    await expect(open().remove(`${randomUUID()}.jpg`)).resolves.toBeUndefined();
  });
}

describe("a folder on disk", () => {
  const folder = join(tmpdir(), `incotro-storage-${randomUUID()}`);
  afterAll(() => rm(folder, { recursive: true, force: true }));
  behavesAsStorage(() => diskStorage(folder));
});

describe.runIf(TEST_S3_URL)("the S3 bucket at TEST_S3_URL", () => {
  behavesAsStorage(() => s3Storage(TEST_S3_URL, TEST_S3_REGION));

  it("fails on a wrong secret, rather than report the photo missing", async () => {
    const wrong = Object.assign(new URL(TEST_S3_URL), { password: "wrong" });
    await expect(s3Storage(wrong.href, TEST_S3_REGION).get("any.jpg")).rejects.toThrow(/403/);
  });
});
