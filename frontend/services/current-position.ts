import type { Point } from "@incotro/domain/places";
import * as Location from "expo-location";

const PATIENCE_MS = 10_000;
// Without `maximumAge`, the answer may be wherever the device last was.
const FRESH_AND_PRECISE = { accuracy: Location.Accuracy.High, maximumAge: 0 };

export type PositionFault = "denied" | "unavailable";
export type PositionResult =
  { point: Point; fault?: never } | { point?: never; fault: PositionFault };

async function readPosition(): Promise<PositionResult> {
  const { coords } = await Location.getCurrentPositionAsync(FRESH_AND_PRECISE);
  return { point: { lat: coords.latitude, lng: coords.longitude } };
}

/** Asks for permission and one fix. The system's call can hang for good, so it gets ten seconds. */
export async function currentPosition(): Promise<PositionResult> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  try {
    const { status } = await Location.requestForegroundPermissionsAsync();
    if (status !== Location.PermissionStatus.GRANTED) return { fault: "denied" };
    const silence = new Promise<PositionResult>((resolve) => {
      timer = setTimeout(() => resolve({ fault: "unavailable" }), PATIENCE_MS);
    });
    return await Promise.race([readPosition(), silence]);
  } catch {
    // Location is switched off for the whole phone.
    return { fault: "unavailable" };
  } finally {
    clearTimeout(timer);
  }
}
