import type { Settings } from "../../settings";

/** Android names an app by its signing certificate, where iOS and browsers name the site. */
function androidOrigin(certificateSha256: string): string {
  const digest = Buffer.from(certificateSha256.replaceAll(":", ""), "hex");
  return `android:apk-key-hash:${digest.toString("base64url")}`;
}

export function passkeyDomain(settings: Settings): string {
  return new URL(settings.PUBLIC_URL).hostname;
}

export function passkeyOrigins(settings: Settings): string[] {
  return [
    new URL(settings.PUBLIC_URL).origin,
    ...settings.ANDROID_CERT_SHA256.map(androidOrigin),
    ...settings.PASSKEY_ORIGINS,
  ];
}
