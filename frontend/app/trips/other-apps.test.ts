import { openURL } from "expo-linking";
import { Platform } from "react-native";
import { showInMaps } from "./other-apps";

jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));

test("an address opens at its exact pin in this platform's maps app", () => {
  const address = "Str. Horea 1&3";
  showInMaps({
    lat: 46.77121,
    lng: 23.62363,
    address,
    label: "Cluj-Napoca",
    county: "RO-CJ",
    country: "RO",
  });
  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      android: "geo:46.77121,23.62363?q=46.77121,23.62363",
      ios: "https://maps.apple.com/?ll=46.77121,23.62363&q=Str.%20Horea%201%263",
    }),
  );
});
