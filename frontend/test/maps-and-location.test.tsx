import { fireEvent, render, screen } from "@testing-library/react-native";
import * as Location from "expo-location";
import { Platform } from "react-native";
import MapView, { Marker, Polyline } from "react-native-maps";
import { currentPosition } from "@/services/current-position";
import { phoneMaps } from "@/services/phone/maps";

jest.mock("react-native-maps", () => ({
  __esModule: true,
  default: "MapView",
  Marker: "Marker",
  Polyline: "Polyline",
  PROVIDER_GOOGLE: "google",
}));
jest.mock("expo-location", () => ({
  ...jest.requireActual("expo-location"),
  requestForegroundPermissionsAsync: jest.fn(async () => ({ status: "granted" })),
  enableNetworkProviderAsync: jest.fn(async () => {}),
  getCurrentPositionAsync: jest.fn(async () => ({ coords: { latitude: 46.77, longitude: 23.62 } })),
}));

const CLUJ = { lat: 46.77, lng: 23.62 };
const VERONA = { lat: 45.44, lng: 10.99 };
const phone = jest.mocked(Location);

afterEach(() => jest.useRealTimers());

test("the pin is at the very middle of Google's map, however far out it is zoomed", () => {
  const onSettle = jest.fn();
  render(<phoneMaps.PinMap view={{ centre: CLUJ, zoom: 6 }} onSettle={onSettle} />);
  const map = screen.UNSAFE_getByType(MapView);

  // Two rows of map tiles at zoom 6 reach from 40.98° to 48.922°, and meet at 45.089°.
  fireEvent(map, "regionChangeComplete", { latitude: 44.951, latitudeDelta: 7.942, longitude: 25 });

  expect(map.props.provider).toBe("google");
  expect(onSettle).toHaveBeenCalledWith({ lat: expect.closeTo(45.089, 3), lng: 25 });
});

test.each([
  ["both ends of a route, joined by a line", VERONA, [CLUJ, VERONA]],
  ["the one place of a call for help", null, [CLUJ]],
])("the route preview shows %s", (_what, to, ends) => {
  render(<phoneMaps.RoutePreview from={CLUJ} to={to} />);

  const { region } = screen.UNSAFE_getByType(MapView).props;
  const pins = screen.UNSAFE_getAllByType(Marker).map(({ props }) => props.coordinate);
  expect(pins).toEqual(ends.map(({ lat, lng }) => ({ latitude: lat, longitude: lng })));
  expect(screen.UNSAFE_queryAllByType(Polyline)).toHaveLength(ends.length - 1);
  for (const { latitude, longitude } of pins) {
    expect(Math.abs(latitude - region.latitude)).toBeLessThan(region.latitudeDelta / 2);
    expect(Math.abs(longitude - region.longitude)).toBeLessThan(region.longitudeDelta / 2);
  }
});

test("an approximate location is used, but never passed off as the exact spot", async () => {
  const accuracy = Platform.select({ ios: "reduced", android: "coarse" });
  phone.requestForegroundPermissionsAsync.mockResolvedValueOnce({
    status: "granted",
    [Platform.OS]: { accuracy },
  });

  expect(await currentPosition()).toEqual({ point: CLUJ, fault: "approximate" });
});

test("a driver who is slow to answer Android's location dialog, and says no, still gets a fix", async () => {
  jest.useFakeTimers();
  phone.enableNetworkProviderAsync.mockImplementationOnce(
    () => new Promise((_, decline) => setTimeout(decline, 60_000)),
  );

  const position = currentPosition();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(await position).toEqual({ point: CLUJ });
  expect(phone.getCurrentPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
  );
});
