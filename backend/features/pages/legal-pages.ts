import type { Language } from "@incotro/domain/languages";
import { translatorFor } from "@incotro/locales/translator";

import type { Settings } from "../../settings";
import type { Page } from "./render";

export const LEGAL_PAGES = ["terms", "privacy", "delete-account"] as const;
type LegalPageName = (typeof LEGAL_PAGES)[number];

const SECTIONS = {
  terms: ["service", "deals", "carriers", "conduct"],
  privacy: ["collected", "shared", "kept", "rights"],
  "delete-account": ["howToDelete", "deleted", "kept"],
} as const satisfies Record<LegalPageName, string[]>;

export function legalPage(settings: Settings, language: Language, name: LegalPageName): Page {
  const t = translatorFor(language);
  return {
    template: "legal",
    title: t(`pages.titles.${name}`),
    content: {
      operator: t("pages.operator", {
        name: settings.OPERATOR_NAME,
        contact: settings.OPERATOR_CONTACT ?? settings.MAIL_FROM,
      }),
      sections: SECTIONS[name].map((section) => ({
        title: t(`pages.sections.${section}.title`),
        text: t(`pages.sections.${section}.text`),
      })),
    },
  };
}
