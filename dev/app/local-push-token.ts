import AsyncStorage from "@react-native-async-storage/async-storage";
import uuid from "react-native-uuid";

const KEY = "local-push-token";

/** Stays the same for a device, whoever signs in on it, as a vendor's token does. */
export async function localPushToken(): Promise<string> {
  const token = (await AsyncStorage.getItem(KEY)) ?? `local-${uuid.v4()}`;
  await AsyncStorage.setItem(KEY, token);
  return token;
}
