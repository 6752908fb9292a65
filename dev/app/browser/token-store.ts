import AsyncStorage from "@react-native-async-storage/async-storage";
import type { TokenStore } from "@/services/token-store";

const KEY = "token";

/** A browser has no keychain, so the preview keeps its token with the rest of its data. */
export const browserTokenStore: TokenStore = {
  read: () => AsyncStorage.getItem(KEY),
  write: (token) => AsyncStorage.setItem(KEY, token),
  remove: () => AsyncStorage.removeItem(KEY),
};
