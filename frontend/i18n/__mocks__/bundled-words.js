// Jest has no `require.context`, so tests read the same files from disk.
const { existsSync, readdirSync } = require("node:fs");
const { basename, join } = require("node:path");

const locales = join(require.resolve("@incotro/locales/package.json"), "..");

exports.bundledWords = (language) => {
  const folder = join(locales, existsSync(join(locales, language)) ? language : "en");
  return Object.fromEntries(
    readdirSync(folder).map((file) => [basename(file, ".json"), require(join(folder, file))]),
  );
};
