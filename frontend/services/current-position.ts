import type { Point } from "@incotro/domain/places";
import * as Location from "expo-location";

const PATIENCE_MS = 10_000;
// Without `maximumAge`, the answer may be wherever the device last was.
const FRESH_AND_PRECISE = {
  accuracy: Location.Accuracy.High,
  maximumAge: 0,
  mayShowUserSettingsDialog: false,
};

export type PositionFault = "denied" | "unavailable" | "approximate";

/** Has both when the user shares only an approximate location, which can be kilometres off. */
export interface PositionResult {
  point?: Point;
  fault?: PositionFault;
}

async function readPosition(isApproximate: boolean): Promise<PositionResult> {
  const { coords } = await Location.getCurrentPositionAsync(FRESH_AND_PRECISE);
  const point = { lat: coords.latitude, lng: coords.longitude };
  return isApproximate ? { point, fault: "approximate" } : { point };
}

/** Asks for permission and one fix. The system's call can hang for good, so it gets ten seconds. */
export async function currentPosition(): Promise<PositionResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { status, ios, android } = await Location.requestForegroundPermissionsAsync();
    if (status !== Location.PermissionStatus.GRANTED) return { fault: "denied" };
    const isApproximate = ios?.accuracy === "reduced" || android?.accuracy === "coarse";
    // Android's offer to turn location on is not timed. Declined, satellites may still answer.
    await Location.enableNetworkProviderAsync().catch(() => undefined);
    const silence = new Promise<PositionResult>((resolve) => {
      timer = setTimeout(() => resolve({ fault: "unavailable" }), PATIENCE_MS);
    });
    return await Promise.race([readPosition(isApproximate), silence]);
  } catch {
    // Location is switched off for the whole phone.
    return { fault: "unavailable" };
  } finally {
    clearTimeout(timer);
  }
}
