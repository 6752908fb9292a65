import { DEFAULT_LANGUAGE, languageOf, type Language } from "@incotro/domain/languages";
import { getLocales } from "expo-localization";

/** The first of the device's preferred languages that the app speaks. */
export function deviceLanguage(): Language {
  const spoken = getLocales().flatMap(({ languageTag }) => languageOf(languageTag) ?? []);
  return spoken[0] ?? DEFAULT_LANGUAGE;
}
