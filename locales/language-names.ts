import type { Language } from "@incotro/domain/languages";

/** Each language in its own words, so that a person finds theirs whichever one is showing. */
export const LANGUAGE_NAMES: Record<Language, string> = {
  ro: "Română",
  en: "English",
  hu: "Magyar",
  de: "Deutsch",
  it: "Italiano",
  es: "Español",
  fr: "Français",
  nl: "Nederlands",
  pt: "Português",
  pl: "Polski",
  cs: "Čeština",
  bg: "Български",
  el: "Ελληνικά",
  uk: "Українська",
  tr: "Türkçe",
};
