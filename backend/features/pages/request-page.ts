import { idSchema } from "@incotro/domain/fields";
import type { Language } from "@incotro/domain/languages";
import { statusAt } from "@incotro/domain/request-rules";
import { formatsFor } from "@incotro/locales/formats";
import { translatorFor } from "@incotro/locales/translator";

import type { Scope } from "../../context";
import { storeLinks } from "./app-links";
import type { Page } from "./render";

/** What a shared link shows to someone without the app: the type, the towns and the dates, no more. */
export async function requestPage(
  { db, now, settings }: Scope,
  language: Language,
  typedId: string,
): Promise<Page> {
  const id = idSchema.safeParse(typedId).data;
  const request =
    id &&
    (await db
      .selectFrom("requests")
      .select([
        "type",
        "pickup",
        "dropoff",
        "date_from",
        "date_to",
        "status",
        "expires_at as expiresAt",
      ])
      .where("id", "=", id)
      .where("hidden_at", "is", null)
      .executeTakeFirst());

  const t = translatorFor(language);
  const stores = storeLinks(settings);
  if (!request || statusAt(request, now()) !== "open") {
    const state = request ? "closed" : "unknown";
    return {
      template: "request",
      status: request ? 200 : 404,
      title: t(`pages.link.${state}.title`),
      content: { help: t(`pages.link.${state}.help`), stores },
    };
  }

  const format = formatsFor(language);
  const { type, pickup, dropoff } = request;
  const urgent = type === "assistance";
  return {
    template: "request",
    title: format.route(pickup, dropoff),
    content: {
      help: t("pages.link.help"),
      stores,
      request: {
        urgent,
        type: t(`terms.requestType.${type}`),
        pickup: format.place(pickup),
        dropoff: dropoff && format.place(dropoff),
        when: urgent ? t("terms.now") : format.dayRange(request.date_from, request.date_to),
        appLink: `incotro://r/${id}`,
      },
    },
  };
}
