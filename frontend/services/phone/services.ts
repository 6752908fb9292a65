import { openSettings } from "expo-linking";
import type { Services } from "@/services/services";
import { phoneMaps } from "./maps";
import { PhoneDayPicker } from "./PhoneDayPicker";
import { phonePhotoFiles } from "./photo-files";
import { saveJson } from "./save-json";
import { phoneTokenStore } from "./token-store";

export function phoneServices(serverUrl: string): Services {
  return {
    serverUrl,
    tokenStore: phoneTokenStore,
    photoFiles: phonePhotoFiles,
    maps: phoneMaps,
    DayPicker: PhoneDayPicker,
    saveJson,
    openSettings,
  };
}
