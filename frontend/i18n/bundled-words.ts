/// <reference types="expo/types/metro-require" />
import type { Language } from "@incotro/domain/languages";

// Metro bundles every file that matches, and evaluates one only when it is asked for.
// The pattern leaves out the server's words and the system's permission prompts.
const files = require.context(
  "../../locales",
  true,
  /^\.\/[a-z]{2}\/(?!(mail|notices|pages|permissions|signInMail)\.)\w+\.json$/,
);

/** The app's namespaces in one language. */
export function bundledWords(language: Language): Record<string, unknown> {
  const paths = files.keys().filter((path) => path.startsWith(`./${language}/`));
  return Object.fromEntries(paths.map((path) => [path.replace(/^.*\/|\.json$/g, ""), files(path)]));
}
