import type { Language } from "@incotro/domain/languages";
import { createInstance, type TFunction } from "i18next";
import { localeTag } from "./locale-tags";
import { I18N_OPTIONS } from "./options";
import { readWords } from "./read-words";
import type { ServerWords } from "./words";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: ServerWords };
  }
}

export type Translator = TFunction;

const i18n = createInstance();
void i18n.init({ ...I18N_OPTIONS, resources: {} });

/** The server's `t` for one reader. A language is read from disk when it is first asked for. */
export function translatorFor(language: Language): Translator {
  const tag = localeTag(language);
  if (!i18n.hasResourceBundle(tag, "translation")) {
    i18n.addResourceBundle(tag, "translation", readWords(language));
  }
  return i18n.getFixedT(tag);
}
