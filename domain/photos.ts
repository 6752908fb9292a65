import { z } from "zod";

import { text } from "./fields";
import { LIMITS } from "./limits";

/** An address that `POST /media` gave. */
export const photoUrlSchema = text(500);

export const photoListSchema = z.array(photoUrlSchema).max(LIMITS.photos);

export function thumbnailOf(photoUrl: string): string {
  return `${photoUrl}?size=thumb`;
}
