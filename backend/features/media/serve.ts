import { Refusal } from "@incotro/domain/errors";
import type { FastifyInstance } from "fastify";

import type { Context } from "../../context";
import { notFound } from "../../refusals";
import { photoIdOf } from "./attachments";
import { fileKey } from "./photo-files";

// "private" keeps shared caches from holding a photo after its owner has deleted it.
const KEEP_ON_THE_DEVICE = "private, max-age=31536000, immutable";

/** Needs no token, as image views send none: the random address is the permission. */
export function servePhotos(app: FastifyInstance, { storage, log }: Context): void {
  function refuseForNow(err: unknown): never {
    log.error({ err }, "a photo could not be read");
    throw new Refusal("unavailable");
  }

  app.get<{ Params: { name: string }; Querystring: { size?: string } }>(
    "/media/:name",
    { schema: { hide: true } },
    async ({ params, query }, reply) => {
      const id = photoIdOf(`/media/${params.name}`);
      const size = query.size === "thumb" ? "thumb" : "full";
      const bytes = id && (await storage.get(fileKey(id, size)).catch(refuseForNow));
      if (!bytes) throw notFound();
      return reply.type("image/jpeg").header("cache-control", KEEP_ON_THE_DEVICE).send(bytes);
    },
  );
}
