import type { InitOptions } from "i18next";

/** What the app's and the server's i18next have in common. */
export const I18N_OPTIONS = {
  initAsync: false,
  // Every language is complete, so no second one has to be loaded behind it.
  fallbackLng: false,
  // Translations are plain text. React and the server's templates escape what they show.
  interpolation: { escapeValue: false },
} satisfies InitOptions;
