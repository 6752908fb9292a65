import type { Transaction } from "../../context";
import { enqueue, type Job } from "../../jobs/job";
import { notFound } from "../../refusals";
import { photoIdOf } from "./attachments";

export const PHOTO_SIZES = ["full", "thumb"] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export function fileKey(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.jpg`;
}

export const removePhotoFiles: Job<{ photoIds: string[] }> = {
  name: "remove-photo-files",
  async run({ storage }, { photoIds }) {
    for (const id of photoIds) {
      await Promise.all(PHOTO_SIZES.map((size) => storage.remove(fileKey(id, size))));
    }
  },
};

/** The rows go now and the files by a job, which outlasts a store that is away. */
export async function deletePhotos(
  tx: Transaction,
  by: "id" | "owner_id",
  values: string[],
): Promise<void> {
  const deleted = await tx.db
    .deleteFrom("media")
    .where((eb) => eb(by, "=", eb.fn.any(eb.val(values))))
    .returning("id")
    .execute();
  if (deleted.length > 0)
    await enqueue(tx, removePhotoFiles, { photoIds: deleted.map(({ id }) => id) });
}

/** For the operator. Gives the photo's id. */
export async function deletePhotoAt(tx: Transaction, url: string): Promise<string> {
  const photoId = photoIdOf(url);
  if (!photoId) throw notFound();
  const { owner_id: ownerId } = await tx.db
    .selectFrom("media")
    .select("owner_id")
    .where("id", "=", photoId)
    .executeTakeFirstOrThrow(notFound);
  await deletePhotos(tx, "id", [photoId]);
  await tx.announce("photo.deleted", { photoId, ownerId });
  return photoId;
}
