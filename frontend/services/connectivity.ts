import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager } from "@tanstack/react-query";
import { AppState } from "react-native";
import { api } from "./api";

const PROBE_EVERY_MS = 4_000;
const PROBE_PATIENCE_MS = 15_000;
/** Calls and the socket notice an outage sooner, so NetInfo's own polling can spare the battery. */
const NETINFO_POLL_MS = 10 * 60_000;

/** `api` records whether an answer came, which is all that a probe is for. */
function probe(): void {
  api("GET /health", {}, { timeout: PROBE_PATIENCE_MS }).catch(() => undefined);
}

/**
 * Keeps `onlineManager` true to whether our server answers. NetInfo is only a reason to ask, since
 * it can go on saying "offline" after the app resumes. Returns how to stop.
 */
export function watchConnectivity(serverUrl: string): () => void {
  NetInfo.configure({
    reachabilityUrl: `${serverUrl}/health`,
    reachabilityMethod: "GET",
    reachabilityTest: async (response) => response.ok,
    reachabilityShortTimeout: NETINFO_POLL_MS,
    reachabilityLongTimeout: NETINFO_POLL_MS,
    useNativeReachability: false,
  });
  const stopNetInfo = NetInfo.addEventListener(({ isInternetReachable }) => {
    if (isInternetReachable === !onlineManager.isOnline()) probe();
  });

  function probeIfOffline(): void {
    if (focusManager.isFocused() && !onlineManager.isOnline()) probe();
  }
  const timer = setInterval(probeIfOffline, PROBE_EVERY_MS);
  const appState = AppState.addEventListener("change", (state) => {
    focusManager.setFocused(state !== "background");
    probeIfOffline();
  });

  return () => {
    stopNetInfo();
    clearInterval(timer);
    appState.remove();
  };
}
