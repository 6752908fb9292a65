import type { Language } from "@incotro/domain/languages";

const EUROPEAN_VARIANTS: Partial<Record<Language, string>> = { en: "en-GB", pt: "pt-PT" };

/** The tag for dates, numbers and plurals. Bare "en" and "pt" would mean the US and Brazil. */
export function localeTag(language: Language): string {
  return EUROPEAN_VARIANTS[language] ?? language;
}
