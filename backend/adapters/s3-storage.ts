import { S3mini } from "s3mini";

import type { Storage } from "./storage";

const TIMEOUT_MS = 20_000;

/** `bucketUrl` is `https://ACCESS_KEY:SECRET_KEY@host/bucket`, for any S3-compatible store. */
export function s3Storage(bucketUrl: string, region: string): Storage {
  const { origin, pathname, username, password } = new URL(bucketUrl);
  const bucket = new S3mini({
    endpoint: origin + pathname,
    accessKeyId: decodeURIComponent(username),
    secretAccessKey: decodeURIComponent(password),
    region,
    requestAbortTimeout: TIMEOUT_MS,
  });
  return {
    async put(key, bytes) {
      await bucket.putObject(key, bytes, "image/jpeg");
    },
    async get(key) {
      const bytes = await bucket.getObjectArrayBuffer(key);
      return bytes && Buffer.from(bytes);
    },
    async remove(key) {
      await bucket.deleteObject(key);
    },
  };
}
