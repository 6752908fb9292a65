import * as Linking from "expo-linking";
import { openWhenSignedIn } from "./destination";

/** Reads `https://<server>/r/<id>` and `incotro://r/<id>`. */
function openLink(url: string | null): void {
  const requestId = url?.match(/^[^?#]*\/r\/([\w-]+)/)?.[1];
  if (requestId) openWhenSignedIn("RequestLink", { requestId: requestId.toLowerCase() });
}

/** Follows the link that started the app and any that come later. Returns how to stop. */
export function followLinks(): () => void {
  void Linking.getInitialURL().then(openLink);
  const subscription = Linking.addEventListener("url", ({ url }) => openLink(url));
  return () => subscription.remove();
}
