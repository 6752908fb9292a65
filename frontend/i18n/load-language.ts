import type { Language } from "@incotro/domain/languages";
import { localeTag } from "@incotro/locales/locale-tags";
import { I18N_OPTIONS } from "@incotro/locales/options";
import { createInstance } from "i18next";
import { initReactI18next } from "react-i18next";
import { bundledWords } from "./bundled-words";
import { loadRelativeTimeData } from "./intl-polyfills";

/** Components use `useTranslation()`. This is for the few words that are needed outside React. */
export const i18n = createInstance();
void i18n.use(initReactI18next).init({ ...I18N_OPTIONS, resources: {} });

export async function loadLanguage(language: Language): Promise<void> {
  await loadRelativeTimeData[language]();
  const tag = localeTag(language);
  i18n.addResourceBundle(tag, "translation", bundledWords(language));
  await i18n.changeLanguage(tag);
}
