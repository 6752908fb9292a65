import { restoreAccount, signIn } from "@/services/account";
import { api, setServerUrl } from "@/services/api";
import type { Services } from "@/services/services";
import { finishSetup, useSession } from "@/store/session";

function inAddress(name: string): string | null {
  return new URLSearchParams(location.hash.slice(1)).get(name);
}

export function tokenInAddress(): string | null {
  return inAddress("token");
}

/**
 * Starts the preview signed in from `#token=...`, as the dev page and the browser tests ask.
 * `&screen=<route>&params=<JSON>` also opens that screen.
 */
export async function signInFromAddress(services: Services): Promise<void> {
  const token = tokenInAddress();
  if (!token) return;
  setServerUrl(services.serverUrl);
  const user = await api("GET /me", {}, { headers: { Authorization: `Bearer ${token}` } });
  await restoreAccount(services);
  await signIn(services, { token, user });
  if (user.displayName) finishSetup();
  const name = inAddress("screen");
  const params = JSON.parse(inAddress("params") ?? "{}") as object;
  if (name) useSession.setState({ destination: { name, params } });
  history.replaceState(null, "", location.pathname);
}

/** A phone hands a link over once, so a reload must not open it again. Returns how to stop. */
export function dropLinkOnceRead(): () => void {
  return useSession.subscribe(({ destination }) => {
    if (destination && useSession.persist.hasHydrated()) history.replaceState(null, "", "/");
  });
}
