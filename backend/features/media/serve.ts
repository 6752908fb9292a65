import type { FastifyInstance } from "fastify";

import type { Context } from "../../context";
import { notFound } from "../../refusals";
import { photoIdOf } from "./attachments";
import { fileKey } from "./photo-files";

// "private" keeps shared caches from holding a photo after its owner has deleted it.
const KEEP_ON_THE_DEVICE = "private, max-age=31536000, immutable";

/** Needs no token, as image views send none: the random address is the permission. */
export function servePhotos(app: FastifyInstance, { storage }: Context): void {
  app.get<{ Params: { name: string }; Querystring: { size?: string } }>(
    "/media/:name",
    { schema: { hide: true } },
    async ({ params, query }, reply) => {
      const id = photoIdOf(`/media/${params.name}`);
      const bytes =
        id && (await storage.get(fileKey(id, query.size === "thumb" ? "thumb" : "full")));
      if (!bytes) throw notFound();
      return reply.type("image/jpeg").header("cache-control", KEEP_ON_THE_DEVICE).send(bytes);
    },
  );
}
