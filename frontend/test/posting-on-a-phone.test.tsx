import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { fireEvent, render, screen, userEvent } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import * as ImagePicker from "expo-image-picker";
import { openURL } from "expo-linking";
import { Settings } from "luxon";
import { Platform } from "react-native";
import { SafetyActions } from "@/app/emergency/SafetyActions";
import { PhotoSourceSheet } from "@/components/PhotoSourceSheet";
import { ServicesContext } from "@/hooks/services";
import { PhoneDayPicker } from "@/services/phone/PhoneDayPicker";
import { phonePhotoFiles } from "@/services/phone/photo-files";
import { restorePreferences } from "@/store/preferences";
import { today } from "@/utils/calendar-day";

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: { open: jest.fn(), dismiss: jest.fn() },
}));
jest.mock("expo-linking", () => ({ openURL: jest.fn(async () => true) }));
jest.mock("expo-image-picker", () => ({
  PermissionStatus: { DENIED: "denied" },
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  getMediaLibraryPermissionsAsync: async () => ({ status: "denied" }),
  launchImageLibraryAsync: () => Promise.reject(new Error("Missing permission")),
  launchCameraAsync: jest.fn(),
}));

const CLUJ = { lat: 46.77121, lng: 23.62363 };

beforeAll(restorePreferences);

test("10 March picked at 00:30 in Bucharest is 10 March", async () => {
  Settings.defaultZone = "Europe/Bucharest";
  const onPick = jest.fn();
  const field = { title: "Day", day: "2027-03-08", firstDay: "2027-03-08" };
  render(<PhoneDayPicker {...field} onPick={jest.fn()} />);
  screen.rerender(<PhoneDayPicker {...field} onPick={onPick} />);

  const picked = new Date("2027-03-09T22:30:00Z");
  if (Platform.OS === "android") {
    // Opened again, the dialog would jump back to the day that it began with.
    expect(DateTimePickerAndroid.open).toHaveBeenCalledTimes(1);
    jest.mocked(DateTimePickerAndroid.open).mock.lastCall[0].onValueChange({}, picked);
  } else {
    fireEvent(screen.UNSAFE_getByType(DateTimePicker), "valueChange", {}, picked);
    await userEvent.press(screen.getByText("Done"));
  }

  expect(onPick).toHaveBeenCalledWith("2027-03-10");
});

test("at 22:30 in London, the day that has ended in Romania is not on offer", () => {
  Settings.defaultZone = "Europe/London";
  expect(today(new Date("2027-03-09T21:30:00Z"))).toBe("2027-03-09");
  expect(today(new Date("2027-03-09T22:30:00Z"))).toBe("2027-03-10");
});

test("an unsent photo outlives the cache, and uploads with a uri, a name and a type", async () => {
  const append = jest.spyOn(FormData.prototype, "append");
  const cached = new File(Paths.cache, "picked.jpg");
  cached.write("jpeg");

  const name = await phonePhotoFiles.keep(cached.uri);
  cached.delete();
  await phonePhotoFiles.uploadForm(name);

  const uri = await phonePhotoFiles.displayUri(name);
  expect(uri).toContain(Paths.document.uri);
  expect(append).toHaveBeenCalledWith("file", { uri, name, type: "image/jpeg" });
  await phonePhotoFiles.remove(name);
  expect(await phonePhotoFiles.uploadForm(name)).toBeNull();
});

test("a denied camera or library is explained, with a way to Settings", async () => {
  const openSettings = jest.fn();
  render(
    <ServicesContext value={{ openSettings }}>
      <PhotoSourceSheet visible room={8} />
    </ServicesContext>,
  );

  await userEvent.press(screen.getByText("Take a photo"));
  expect(screen.getByText(/turn on Camera/)).toBeVisible();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  await userEvent.press(screen.getByText("Choose from your photos"));
  expect(screen.getByText(/turn on Photos/)).toBeVisible();
  await userEvent.press(screen.getByText("Open Settings"));
  expect(openSettings).toHaveBeenCalled();
});

test("112 and the position by SMS go through the phone's own apps", async () => {
  render(<SafetyActions place={CLUJ} />);

  await userEvent.press(screen.getByText(/Call 112/));
  expect(openURL).toHaveBeenLastCalledWith("tel:112");
  await userEvent.press(screen.getByText(/by SMS/));
  expect(openURL).toHaveBeenLastCalledWith(
    expect.stringMatching(/^sms:.body=.*46\.77121%2C%2023\.62363$/),
  );
});
