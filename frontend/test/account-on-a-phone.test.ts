import { File } from "expo-file-system";
import * as Notifications from "expo-notifications";
import { shareAsync } from "expo-sharing";
import { forgetAccount } from "@/services/account";
import { announceSocketEvent } from "@/services/live-updates";
import { removeSavedJson, saveJson } from "@/services/phone/save-json";
import { createLocalPush } from "../../dev/app/phone/push";

jest.mock("expo-image", () => ({ Image: { clearDiskCache() {} } }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-notifications", () => ({
  AndroidImportance: { HIGH: 6 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  dismissAllNotificationsAsync: jest.fn(),
  addNotificationResponseReceivedListener: jest.fn(() => ({ remove() {} })),
}));

const system = jest.mocked(Notifications);
const push = createLocalPush();

test("my data reaches the share sheet as a file, the newest copy each time", async () => {
  await saveJson("data.json", '{"copy":1}');
  await saveJson("data.json", '{"copy":2}');

  const [uri] = jest.mocked(shareAsync).mock.lastCall;
  expect(await new File(uri).text()).toBe('{"copy":2}');
});

test("signing out leaves no copy of my data on the phone", async () => {
  await saveJson("data.json", "{}");
  const [uri] = jest.mocked(shareAsync).mock.lastCall;

  await forgetAccount({
    tokenStore: { remove() {} },
    photoFiles: { removeAll() {} },
    removeSavedJson,
  });

  expect(new File(uri).exists).toBe(false);
});

test("the device has no push token until notifications are allowed, and then keeps one", async () => {
  system.requestPermissionsAsync.mockResolvedValue({ granted: false });
  expect(await push.register()).toBeNull();

  system.requestPermissionsAsync.mockResolvedValue({ granted: true });
  const token = await push.register();
  expect(token).toEqual(expect.any(String));
  expect(await push.register()).toBe(token);
});

test("a notice shows as a system notification, comes back when tapped, and goes at sign-out", () => {
  const notice = { title: "New offer", body: "Cluj-Napoca → Iași", offerId: "an offer" };
  const opened = jest.fn();
  const stop = push.onOpen(opened);

  announceSocketEvent("notification:new", notice);
  const [request] = system.scheduleNotificationAsync.mock.lastCall;
  expect(request.content).toMatchObject({ title: notice.title, body: notice.body });

  const [onTap] = system.addNotificationResponseReceivedListener.mock.lastCall;
  onTap({ notification: { request } });
  expect(opened).toHaveBeenCalledWith(notice);

  stop();
  expect(system.dismissAllNotificationsAsync).toHaveBeenCalled();
});
