import * as SecureStore from "expo-secure-store";
import type { TokenStore } from "@/services/token-store";

const KEY = "token";

export const phoneTokenStore: TokenStore = {
  read: () => SecureStore.getItemAsync(KEY),
  // iOS may start the app while the phone is locked, and a backup must not carry the token away.
  write: (token) =>
    SecureStore.setItemAsync(KEY, token, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    }),
  remove: () => SecureStore.deleteItemAsync(KEY),
};
