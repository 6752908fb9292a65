// Hermes has neither PluralRules nor RelativeTimeFormat. Without them i18next and luxon
// fall back to English forms and raise no error.
import "intl-pluralrules";
import "@formatjs/intl-relativetimeformat/polyfill-force.js";
import type { Language } from "@incotro/domain/languages";

export const loadRelativeTimeData: Record<Language, () => Promise<unknown>> = {
  ro: () => import("@formatjs/intl-relativetimeformat/locale-data/ro.js"),
  en: () => import("@formatjs/intl-relativetimeformat/locale-data/en-GB.js"),
  hu: () => import("@formatjs/intl-relativetimeformat/locale-data/hu.js"),
  de: () => import("@formatjs/intl-relativetimeformat/locale-data/de.js"),
  it: () => import("@formatjs/intl-relativetimeformat/locale-data/it.js"),
  es: () => import("@formatjs/intl-relativetimeformat/locale-data/es.js"),
  fr: () => import("@formatjs/intl-relativetimeformat/locale-data/fr.js"),
  nl: () => import("@formatjs/intl-relativetimeformat/locale-data/nl.js"),
  pt: () => import("@formatjs/intl-relativetimeformat/locale-data/pt-PT.js"),
  pl: () => import("@formatjs/intl-relativetimeformat/locale-data/pl.js"),
  cs: () => import("@formatjs/intl-relativetimeformat/locale-data/cs.js"),
  bg: () => import("@formatjs/intl-relativetimeformat/locale-data/bg.js"),
  el: () => import("@formatjs/intl-relativetimeformat/locale-data/el.js"),
  uk: () => import("@formatjs/intl-relativetimeformat/locale-data/uk.js"),
  tr: () => import("@formatjs/intl-relativetimeformat/locale-data/tr.js"),
};
