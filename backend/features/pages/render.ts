import { join } from "node:path";

import { DEFAULT_LANGUAGE, type Language, languageOf } from "@incotro/domain/languages";
import { translatorFor } from "@incotro/locales/translator";
import { clsx } from "clsx";
import { Eta } from "eta";
import type { FastifyInstance } from "fastify";

export interface Page {
  template: "request" | "legal";
  title: string;
  status?: number;
  content: object;
}

const templates = new Eta({ views: join(import.meta.dirname, "templates"), cache: true });

/** The app names its language in the address. Anyone else gets the best that their browser asks for. */
function readersLanguage(chosen: unknown, acceptLanguage = ""): Language {
  const [preferred] = acceptLanguage
    .split(",")
    .map((range) => range.split(/;\s*q=/))
    .map(([tag = "", quality = 1]) => ({ language: languageOf(tag), quality: Number(quality) }))
    .filter(({ language, quality }) => language && quality > 0)
    .sort((a, b) => b.quality - a.quality);
  return languageOf(String(chosen)) ?? preferred?.language ?? DEFAULT_LANGUAGE;
}

export function servePage<Params>(
  app: FastifyInstance,
  path: string,
  build: (language: Language, params: Params) => Page | Promise<Page>,
): void {
  app.get<{ Querystring: { lang?: unknown } }>(
    path,
    { schema: { hide: true } },
    async (http, reply) => {
      const language = readersLanguage(http.query.lang, http.headers["accept-language"]);
      const {
        template,
        title,
        status = 200,
        content,
      } = await build(language, http.params as Params);
      return reply
        .code(status)
        .type("text/html; charset=utf-8")
        .headers({ vary: "accept-language", "cache-control": "no-cache" })
        .send(
          templates.render(template, {
            ...content,
            title,
            language,
            t: translatorFor(language),
            clsx,
          }),
        );
    },
  );
}
