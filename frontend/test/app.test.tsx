import AsyncStorage from "@react-native-async-storage/async-storage";
import NetInfo from "@react-native-community/netinfo";
import { onlineManager } from "@tanstack/react-query";
import {
  fireEvent,
  render,
  screen,
  userEvent,
  waitFor,
  within,
} from "@testing-library/react-native";
import { registerRootComponent } from "expo";
import { File, Paths } from "expo-file-system";
import * as SecureStore from "expo-secure-store";
import { CrashGuard } from "@/app/navigation/CrashGuard";
import { Text } from "@/components/ui/Text";
import { phonePhotoFiles } from "@/services/phone/photo-files";
import { queryClient } from "@/services/query-client";
import { queueRequest, useOutboxStore } from "@/store/outbox";
import { restorePreferences } from "@/store/preferences";
import { NO_SESSION, useSession } from "@/store/session";
import "../index";
import { answerCalls } from "./phone-network";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), registerRootComponent: jest.fn() }));
jest.mock("expo-constants", () => ({
  ...jest.requireActual("expo-constants"),
  __esModule: true,
  default: { expoConfig: { scheme: "incotro", extra: { serverUrl: "https://incotro.test" } } },
}));
jest.mock("expo-notifications", () => ({ getPermissionsAsync: async () => ({ granted: true }) }));
jest.mock("expo-secure-store");
jest.mock("@react-native-community/datetimepicker", () => () => null);
jest.mock("react-native-maps", () => ({ __esModule: true, default: () => null }));
jest.mock("react-native-passkeys", () => ({ isSupported: () => true }));
jest.mock("react-native-keyboard-controller", () => ({
  ...jest.requireActual("react-native-keyboard-controller/jest"),
  KeyboardAvoidingView: "KeyboardAvoidingView",
}));
// The browser tests cover the socket against a real server. Here it never connects.
jest.mock("socket.io-client", () => {
  const real = jest.requireActual("socket.io-client");
  real.Manager.prototype.open = jest.fn();
  return real;
});

/** What the production entry registered: the app with the phone's real services. */
const [[ProductionApp]] = jest.mocked(registerRootComponent).mock.calls;

const ANA = {
  id: "ana",
  email: "ana@example.com",
  displayName: "Ana Pop",
  phone: "+40722123456",
  locale: "en",
  roles: ["customer"],
  county: "RO-CJ",
  notifications: { offers: true, messages: true, loads: true },
};
const THREAD = {
  id: "request_ion",
  requestId: "request",
  subject: { type: "freight", from: "Cluj-Napoca", to: "Iași" },
  side: "customer",
  other: { id: "ion", name: "Trans Rapid SRL", phone: null },
  offerId: null,
  lastMessage: { id: "m", seq: 1, senderId: "ion", text: "Salut", sentAt: "2027-01-05T10:00:00Z" },
  unreadCount: 0,
  updatedAt: "2027-01-05T10:00:00Z",
};
const page = (...items) => ({ json: { items, nextCursor: null } });
const REPLIES = {
  "GET /me": { json: ANA },
  "GET /me/unread": { json: { notifications: 0, messages: 0 } },
  "GET /carriers/me": { status: 404, json: { error: { code: "not_a_carrier" } } },
  "GET /threads": page(THREAD),
  "GET /threads/request_ion": { json: THREAD },
  "GET /threads/request_ion/messages": page(THREAD.lastMessage),
  "POST /media": { json: { url: "https://incotro.test/media/1" } },
};

/** Leaves the phone as an earlier, signed-in run would have. */
async function leaveSignedIn() {
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue("ana's token");
  await useSession.setState({ user: ANA, setupDone: true });
}

const press = async (role, name) => userEvent.press(await screen.findByRole(role, { name }));

jest.useFakeTimers();
beforeEach(async () => {
  useSession.setState(NO_SESSION);
  useOutboxStore.setState({ items: [] });
  queryClient.clear();
  onlineManager.setOnline(true);
  jest.mocked(SecureStore.getItemAsync).mockResolvedValue(null);
  await AsyncStorage.clear();
});

test("signing in keeps the token in the keychain and nowhere else", async () => {
  answerCalls(() => ({ json: { token: "ana's token", user: ANA } }));
  render(<ProductionApp />);

  await press("button", "Continue with e-mail");
  await userEvent.paste(screen.getByLabelText("E-mail address"), ANA.email);
  await press("button", "Send code");
  fireEvent.changeText(await screen.findByLabelText("Sign-in code"), "123456");

  await screen.findByText("Română");
  expect(jest.mocked(SecureStore.setItemAsync).mock.lastCall).toContain("ana's token");
  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain(ANA.email);
  expect(stored).not.toContain("ana's token");
});

test("each tab draws, and the chat field and Send ride above the keyboard", async () => {
  answerCalls(({ endpoint }) => REPLIES[endpoint] ?? page());
  await leaveSignedIn();
  render(<ProductionApp />);

  expect(await screen.findByText("No requests yet")).toBeVisible();
  await press("tab", "Carrier");
  expect(await screen.findAllByText(/tax ID/i)).not.toEqual([]);
  await press("tab", "Account");
  expect(await screen.findByText("Delete account")).toBeVisible();
  await press("tab", "Messages");
  await press("button", /Trans Rapid SRL/);

  const aboveKeyboard = within(screen.UNSAFE_getAllByType("KeyboardAvoidingView").at(-1));
  await userEvent.paste(await aboveKeyboard.findByLabelText("Message"), "Bună ziua");
  await userEvent.press(aboveKeyboard.getByRole("button", { name: "Send" }));
  expect(aboveKeyboard.getByText("Bună ziua")).toBeVisible();
  expect(aboveKeyboard.getByText("Sending")).toBeVisible();
});

test("while NetInfo says offline but the server answers, a draft publishes with its photo as multipart", async () => {
  jest.mocked(NetInfo.addEventListener).mockImplementationOnce((listener) => {
    listener({ isConnected: false, isInternetReachable: false });
    return jest.fn();
  });
  const place = { lat: 46.77, lng: 23.62, label: "Cluj-Napoca", county: "RO-CJ", country: "RO" };
  const draft = { id: "r", type: "assistance", details: { problem: "battery" }, pickup: place };
  const published = { ...draft, status: "open", photos: [], createdAt: THREAD.updatedAt };
  const calls = answerCalls(({ endpoint }) =>
    endpoint === "POST /requests" ? { json: published } : (REPLIES[endpoint] ?? page()),
  );
  const callTo = (endpoint) => calls.find((call) => call.endpoint === endpoint);
  const picked = new File(Paths.cache, "picked.jpg");
  picked.write("jpeg");
  queueRequest(draft, [{ file: await phonePhotoFiles.keep(picked.uri) }]);
  picked.delete();
  await leaveSignedIn();
  render(<ProductionApp />);

  await waitFor(() => expect(useOutboxStore.getState().items).toEqual([]));
  expect(callTo("POST /requests").body.photos).toEqual(["https://incotro.test/media/1"]);
  // Android sends the form only if it arrives untouched, and under a multipart type.
  expect(callTo("POST /media").body).toBeInstanceOf(FormData);
  expect(callTo("POST /media").headers).toMatchObject({
    "content-type": "multipart/form-data",
    authorization: "Bearer ana's token",
  });
  expect(screen.queryByText("You're offline")).toBeNull();
  expect(NetInfo.configure).toHaveBeenCalledWith(
    expect.objectContaining({ reachabilityUrl: "https://incotro.test/health" }),
  );
});

test("a screen that crashes gives way to a message, from which the app starts over", async () => {
  const reported = jest.spyOn(console, "error").mockImplementation();
  const Faulty = jest.fn(() => {
    throw new Error("A fault in a screen");
  });
  await restorePreferences();
  render(
    <CrashGuard>
      <Faulty />
    </CrashGuard>,
  );
  expect(screen.getByText("Something went wrong")).toBeVisible();

  Faulty.mockImplementation(() => <Text>Home</Text>);
  await press("button", "Try again");
  expect(screen.getByText("Home")).toBeVisible();
  reported.mockRestore();
});
