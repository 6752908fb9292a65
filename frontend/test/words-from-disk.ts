import { readdirSync } from "node:fs";
import { basename, dirname, join } from "node:path";

const locales = dirname(require.resolve("@incotro/locales/package.json"));

/** Jest has no `require.context`, so it reads the files that Metro would have bundled. */
export function bundledWords(language) {
  const folder = join(locales, language);
  return Object.fromEntries(
    readdirSync(folder).map((file) => [
      basename(file, ".json"),
      jest.requireActual(join(folder, file)),
    ]),
  );
}
