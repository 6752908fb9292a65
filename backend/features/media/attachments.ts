import { Refusal } from "@incotro/domain/errors";
import { idSchema } from "@incotro/domain/fields";

import type { Scope } from "../../context";
import type { Settings } from "../../settings";

export function photoUrl(settings: Settings, photoId: string): string {
  return `${settings.PUBLIC_URL}/media/${photoId}.jpg`;
}

export function photoIdOf(url: string): string | undefined {
  return idSchema.safeParse(/\/media\/([^/]+)\.jpg$/.exec(url)?.[1]).data;
}

interface Attachment {
  ownerId: string;
  /** What shows the photos: the id of a request or a message, say. */
  holder: string;
  urls: string[];
  /** The field to name if one is not the owner's upload. */
  field: string;
}

/** Gives the photos' ids, and keeps them from the sweep until their holder releases them. */
export async function attachPhotos(
  { db }: Scope,
  { ownerId, holder, urls, field }: Attachment,
): Promise<string[]> {
  if (urls.length === 0) return [];
  const named = [...new Set(urls.map(photoIdOf))];
  const ids = named.filter((id) => id !== undefined);
  const attached = await db
    .insertInto("media_uses")
    .columns(["holder", "media_id"])
    .expression((eb) =>
      eb
        .selectFrom("media")
        .select([eb.val(holder).as("holder"), "id"])
        .where("owner_id", "=", ownerId)
        .where("id", "=", eb.fn.any(eb.val(ids)))
        .forKeyShare(),
    )
    .onConflict((conflict) => conflict.columns(["holder", "media_id"]).doUpdateSet({ holder }))
    .returning("media_id")
    .execute();
  if (attached.length < named.length) throw new Refusal("invalid", { [field]: "unknown_photo" });
  return ids;
}

/** The next sweep deletes those that nothing has attached by then. */
export async function releasePhotos({ db, now }: Scope, holder: string): Promise<void> {
  await db
    .with("released", (query) =>
      query.deleteFrom("media_uses").where("holder", "=", holder).returning("media_id"),
    )
    .updateTable("media")
    .set({ sweep_at: now() })
    .where("id", "in", (eb) => eb.selectFrom("released").select("media_id"))
    .execute();
}
