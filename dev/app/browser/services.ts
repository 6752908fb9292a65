import type { Services } from "@/services/services";
import { BrowserDayPicker } from "./BrowserDayPicker";
import { browserMaps } from "./maps";
import { browserPhotoFiles } from "./photo-files";
import { browserPush } from "./push";
import { saveJson } from "./save-json";
import { browserTokenStore } from "./token-store";

export const browserServices: Services = {
  serverUrl: process.env.EXPO_PUBLIC_API_URL ?? location.origin,
  tokenStore: browserTokenStore,
  photoFiles: browserPhotoFiles,
  maps: browserMaps,
  DayPicker: BrowserDayPicker,
  saveJson,
  push: browserPush,
};
