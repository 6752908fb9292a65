import type { ExpoConfig } from "expo/config";
import "tsx/cjs";
import { describeApp } from "../frontend/app.config";

const ASSETS = "../frontend/assets";

const config: ExpoConfig = {
  ...describeApp(ASSETS),
  platforms: ["ios", "android", "web"],
  web: { output: "single", favicon: `${ASSETS}/favicon.png` },
};

export default config;
