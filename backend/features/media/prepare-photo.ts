import { Refusal } from "@incotro/domain/errors";
import { LIMITS } from "@incotro/domain/limits";
import sharp from "sharp";

import type { PhotoSize } from "./photo-files";

const LONGEST_SIDE = { full: 2048, thumb: 480 };
const JPEG_QUALITY = 80;

// Told by the first bytes, so that sharp's many other decoders never see an upload.
const JPEG_PNG_OR_WEBP = /^(ffd8ff|89504e470d0a1a0a|52494646.{8}57454250)/;

// Each photo is read once and keeps to one core, which leaves the others to the API.
sharp.cache(false);
sharp.concurrency(1);

/** sharp writes no metadata unless asked, so the position and the camera are gone. */
function uprightJpeg(image: Buffer, size: PhotoSize): Promise<Buffer> {
  // Some phones write harmless faults, which the default level would refuse.
  return sharp(image, { failOn: "truncated", autoOrient: true })
    .resize(LONGEST_SIDE[size], LONGEST_SIDE[size], { fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: JPEG_QUALITY })
    .toBuffer();
}

function refuseAsUnreadable(): never {
  throw new Refusal("unsupported_type");
}

export async function preparePhoto(upload: Buffer): Promise<Record<PhotoSize, Buffer>> {
  if (!JPEG_PNG_OR_WEBP.test(upload.toString("hex", 0, 12))) refuseAsUnreadable();
  const { width, height } = await sharp(upload, { limitInputPixels: false, failOn: "truncated" })
    .metadata()
    .catch(refuseAsUnreadable);
  if (width * height > LIMITS.photoPixels) throw new Refusal("too_large");

  const full = await uprightJpeg(upload, "full").catch(refuseAsUnreadable);
  return { full, thumb: await uprightJpeg(full, "thumb") };
}
