import { act, fireEventAsync, render, screen, userEvent } from "@testing-library/react-native";
import { File, Paths } from "expo-file-system";
import { Platform, ScrollView } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";
import { fireGestureHandler } from "react-native-gesture-handler/jest-utils";
import { PhotoSourceSheet } from "@/components/PhotoSourceSheet";
import { PhotoStrip } from "@/components/PhotoStrip";
import { PhotoViewer } from "@/components/PhotoViewer";
import { ServicesContext } from "@/hooks/services";
import { uploadItemPhoto } from "@/services/outbox-photos";
import { phonePhotoFiles as photoFiles } from "@/services/phone/photo-files";
import { restorePreferences } from "@/store/preferences";
import { answerCalls } from "./phone-network";

// The library's own stand-in forgets a shared value at each render.
jest.mock("react-native-reanimated", () => {
  const standIn = jest.requireActual("react-native-reanimated/mock");
  const { useState } = jest.requireActual("react");
  return {
    ...standIn,
    useSharedValue: (start) => useState(standIn.useSharedValue(start))[0],
    clamp: (value, least, most) => Math.min(Math.max(value, least), most),
  };
});

jest.mock("expo-image-picker", () => ({
  launchImageLibraryAsync: async () => ({ assets: [{ uri: "file:///shot.heic" }] }),
}));
jest.mock("expo-image-manipulator", () => {
  const image = { release() {}, renderAsync: () => image, saveAsync: () => ({}) };
  return { SaveFormat: {}, ImageManipulator: { manipulate: () => image } };
});

const wrapper = ({ children }) => (
  <ServicesContext value={{ photoFiles }}>{children}</ServicesContext>
);

beforeAll(restorePreferences);
afterEach(() => jest.useRealTimers());

test("a photo shows how much of it the phone has sent, until the server has it", async () => {
  const picked = new File(Paths.cache, "picked.jpg");
  picked.write("jpeg");
  const file = await photoFiles.keep(picked.uri);
  const listeners = {};
  XMLHttpRequest.prototype.upload = {
    removeEventListener() {},
    addEventListener: (name, listener) => (listeners[name] = listener),
  };
  let answer, upload;
  answerCalls(() => new Promise((resolve) => (answer = resolve)));
  render(<PhotoStrip photos={[{ file }]} />, { wrapper });
  const bar = () => screen.UNSAFE_queryByProps({ role: "progressbar" });

  await act(async () => void (upload = uploadItemPhoto(photoFiles, "a request", file)));
  act(() => listeners.progress({ lengthComputable: true, loaded: 300, total: 1200 }));
  expect(bar().props["aria-valuenow"]).toBe(25);

  answer({ json: { url: "https://incotro.test/media/1.jpg" } });
  await act(() => upload);
  expect(bar()).toBeNull();
});

test("a pinch enlarges a photo around the fingers, and a drag then stops at its edge", async () => {
  render(<PhotoViewer photos={[{ url: "https://incotro.test/media/1.jpg" }]} />, { wrapper });
  const layOut = () =>
    fireEventAsync(screen.UNSAFE_getByType(ScrollView), "layout", {
      nativeEvent: { layout: { width: 400, height: 600 } },
    });
  await layOut();
  const detector = () => screen.UNSAFE_getByType(GestureDetector);
  const gestures = () => detector().props.gesture.toGestureArray();
  const transform = () =>
    detector().find(({ props }) => props.style?.transform).props.style.transform;
  expect(gestures()[1].config.enabled).toBe(false);

  const fingers = { focalX: 100, focalY: 200 };
  await act(async () =>
    fireGestureHandler(
      gestures()[0],
      [1, 1, 2].map((scale) => ({ scale, ...fingers })),
    ),
  );
  expect(transform()).toEqual([{ translateX: 100 }, { translateY: 100 }, { scale: 2 }]);

  fireGestureHandler(
    gestures()[1],
    [0, 0, 900].map((translationX) => ({ translationX })),
  );
  await layOut();
  expect(transform()[0]).toEqual({ translateX: 200 });
});

test("on iOS, the sheet under the system's picker stays until the picker has slid away", async () => {
  jest.useFakeTimers();
  jest.spyOn(photoFiles, "keep").mockResolvedValueOnce("kept.jpg");
  const [onPicked, onClose] = [jest.fn(), jest.fn()];
  render(<PhotoSourceSheet visible room={1} {...{ onPicked, onClose }} />, { wrapper });

  await userEvent.press(screen.getByText("Choose from your photos"));
  await act(() => jest.advanceTimersByTimeAsync(300));
  expect(onClose).toHaveBeenCalledTimes(Platform.OS === "ios" ? 0 : 1);

  await act(() => jest.runOnlyPendingTimersAsync());
  expect(onClose).toHaveBeenCalledTimes(1);
  expect(onPicked).toHaveBeenCalledWith(["kept.jpg"]);
});
