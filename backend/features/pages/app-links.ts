import type { Settings } from "../../settings";

/** Lets iOS open request links in the app, and use this domain's passkeys there. */
export function appleAppSiteAssociation({ IOS_APP_ID }: Settings): object {
  const apps = IOS_APP_ID ? [IOS_APP_ID] : [];
  return {
    applinks: { details: [{ appIDs: apps, components: [{ "/": "/r/*" }] }] },
    webcredentials: { apps },
  };
}

/** The same for Android, which wants each fingerprint in capitals, as pairs between colons. */
export function androidAssetLinks({ ANDROID_PACKAGE, ANDROID_CERT_SHA256 }: Settings): object[] {
  if (!ANDROID_PACKAGE) return [];
  return [
    {
      relation: [
        "delegate_permission/common.handle_all_urls",
        "delegate_permission/common.get_login_creds",
      ],
      target: {
        namespace: "android_app",
        package_name: ANDROID_PACKAGE,
        sha256_cert_fingerprints: ANDROID_CERT_SHA256.map((hash) =>
          hash.toUpperCase().match(/\w\w/g)?.join(":"),
        ),
      },
    },
  ];
}

export function storeLinks({
  APP_STORE_URL,
  ANDROID_PACKAGE,
}: Settings): { name: string; url: string }[] {
  const playUrl =
    ANDROID_PACKAGE && `https://play.google.com/store/apps/details?id=${ANDROID_PACKAGE}`;
  return Object.entries({ "App Store": APP_STORE_URL, "Google Play": playUrl }).flatMap(
    ([name, url]) => (url ? { name, url } : []),
  );
}
