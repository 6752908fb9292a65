import type { Language } from "@incotro/domain/languages";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { deviceLanguage } from "@/i18n/device-language";
import { loadLanguage } from "@/i18n/load-language";

interface Preferences {
  language: Language;
}

/** What belongs to the device and outlives a sign-out. */
const usePreferences = create<Preferences>()(
  persist(() => ({ language: deviceLanguage() }), {
    name: "preferences",
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
  }),
);

/** Reads the stored preferences and loads their language. Nothing can be shown before that. */
export async function restorePreferences(): Promise<void> {
  await usePreferences.persist.rehydrate();
  await loadLanguage(usePreferences.getState().language);
}

export async function chooseLanguage(language: Language): Promise<void> {
  await loadLanguage(language);
  usePreferences.setState({ language });
}

export function useLanguage(): Language {
  return usePreferences((preferences) => preferences.language);
}
