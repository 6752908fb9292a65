import { randomUUID } from "node:crypto";

import { addHours } from "@incotro/domain/days";
import { Refusal } from "@incotro/domain/errors";
import { LIMITS } from "@incotro/domain/limits";
import type { FastifyRequest } from "fastify";
import pLimit from "p-limit";

import type { Context } from "../../context";
import { photoUrl } from "./attachments";
import { fileKey, PHOTO_SIZES } from "./photo-files";
import { preparePhoto } from "./prepare-photo";

// One photo at a time: a second takes a core and some 80 MB from the API.
const inTurn = pLimit(1);
/** Waiting uploads are held in memory. Past this many, the app is told to try again. */
const MOST_WAITING = 64;

async function receiveFile(http: FastifyRequest): Promise<Buffer | undefined> {
  try {
    const part = await http.file();
    return await part?.toBuffer();
  } catch (error) {
    // The parser's limits carry a status. Any other failure is a broken or interrupted form.
    if (error instanceof Error && "statusCode" in error) throw error;
    throw new Refusal("invalid", { file: "invalid" });
  }
}

export async function uploadPhoto(
  ctx: Context,
  ownerId: string,
  http: FastifyRequest,
): Promise<{ url: string }> {
  const upload = await receiveFile(http);
  if (!upload) throw new Refusal("invalid", { file: "required" });
  if (inTurn.pendingCount >= MOST_WAITING) throw new Refusal("unavailable");
  const files = await inTurn(() => preparePhoto(upload));

  // The row comes first, so that the sweep finds the files even if this call dies halfway.
  const id = randomUUID();
  await ctx.db
    .insertInto("media")
    .values({
      id,
      owner_id: ownerId,
      created_at: ctx.now(),
      sweep_at: addHours(ctx.now(), LIMITS.unusedPhotoHours),
    })
    .execute();
  try {
    await Promise.all(PHOTO_SIZES.map((size) => ctx.storage.put(fileKey(id, size), files[size])));
  } catch (error) {
    ctx.log.error({ err: error }, "a photo could not be stored");
    throw new Refusal("unavailable");
  }
  return { url: photoUrl(ctx.settings, id) };
}
