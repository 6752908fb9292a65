import Constants from "expo-constants";
import { openSettings } from "expo-linking";
import type { Services } from "@/services/services";
import { phoneMaps } from "./maps";
import { PhoneDayPicker } from "./PhoneDayPicker";
import { phonePhotoFiles } from "./photo-files";
import { removeSavedJson, saveJson } from "./save-json";
import { phoneTokenStore } from "./token-store";

export const phoneServices: Services = {
  serverUrl: Constants.expoConfig?.extra?.serverUrl as string,
  tokenStore: phoneTokenStore,
  photoFiles: phonePhotoFiles,
  maps: phoneMaps,
  DayPicker: PhoneDayPicker,
  saveJson,
  removeSavedJson,
  openSettings,
};
