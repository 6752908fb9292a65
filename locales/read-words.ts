import { readdirSync, readFileSync } from "node:fs";
import { basename, join } from "node:path";
import type { Language } from "@incotro/domain/languages";

export interface WordTree {
  [key: string]: string | WordTree;
}

/** Every namespace of a language, read from disk. For Node only: the app bundles its own. */
export function readWords(language: Language): WordTree {
  const folder = join(import.meta.dirname, language);
  return Object.fromEntries(
    readdirSync(folder)
      .filter((file) => file.endsWith(".json"))
      .map((file) => [
        basename(file, ".json"),
        JSON.parse(readFileSync(join(folder, file), "utf8")) as WordTree,
      ]),
  );
}
