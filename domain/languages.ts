// prettier-ignore
export const LANGUAGES = [
  "ro", "en", "hu", "de", "it", "es", "fr", "nl", "pt", "pl", "cs", "bg", "el", "uk", "tr",
] as const;

export type Language = (typeof LANGUAGES)[number];

export const DEFAULT_LANGUAGE: Language = "en";

/** Our language for a tag such as `ro-MD`, if we have it. */
export function languageOf(tag: string): Language | undefined {
  const [primary] = tag.trim().toLowerCase().split(/[-_]/);
  return LANGUAGES.find((language) => language === primary);
}
