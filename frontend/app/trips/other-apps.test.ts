import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { showInMaps } from "./other-apps";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));

const PIN = "46.77121,23.62363";
const NAME = "Str.%20Horea%201%263%2C%20Cluj-Napoca";
const place = { lat: 46.77121, lng: 23.62363, address: "Str. Horea 1&3", label: "Cluj-Napoca" };

test("an address opens at its exact pin in this platform's maps app", () => {
  showInMaps(place);
  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({
      android: `geo:${PIN}?q=${PIN}`,
      ios: `https://maps.apple.com/?ll=${PIN}&q=${NAME}`,
    }),
  );
});

test("with only the town's centre for a pin, the street line is searched for near it", () => {
  showInMaps({ ...place, pinIsTownCentre: true });
  expect(openURL).toHaveBeenLastCalledWith(
    Platform.select({
      android: `geo:${PIN}?q=${NAME}`,
      ios: `https://maps.apple.com/?sll=${PIN}&q=${NAME}`,
    }),
  );
});
