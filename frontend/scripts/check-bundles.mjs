// Fails the build if a production bundle holds anything of dev/, the server or the tests.
import { readFileSync, statSync } from "node:fs";
import { join } from "node:path";

const DIST = join(import.meta.dirname, "../dist");
const FOREIGN =
  /^\/?(dev|backend|bench|test|frontend\/test)\/|node_modules\/(react-native-web|leaflet)\//;

const readJson = (path) => JSON.parse(readFileSync(join(DIST, path), "utf8"));
const megabytes = (paths) =>
  (paths.reduce((sum, path) => sum + statSync(join(DIST, path)).size, 0) / 1e6).toFixed(1);

for (const platform of ["ios", "android"]) {
  const { bundle, assets } = readJson("metadata.json").fileMetadata[platform];
  const { sources } = readJson(`${bundle}.map`);

  if (!sources.includes("/frontend/App.tsx")) {
    throw new Error(`The ${platform} source map does not name files from the repository's root`);
  }
  const foreign = sources.filter((source) => FOREIGN.test(source));
  if (foreign.length > 0) throw new Error(`The ${platform} bundle holds ${foreign.join(", ")}`);

  const assetPaths = [...new Set(assets.map((asset) => asset.path))];
  console.log(
    `${platform}: ${megabytes([bundle])} MB of code and ${megabytes(assetPaths)} MB of assets, nothing from dev/`,
  );
}
