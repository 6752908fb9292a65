import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, renderHook, waitFor } from "@testing-library/react-native";
import { getPermissionsAsync } from "expo-notifications";
import { useAreNotificationsDenied, usePushRegistration } from "@/hooks/notifications";
import { ServicesContext } from "@/hooks/services";
import { answerCalls } from "./phone-network";

jest.mock("expo-notifications", () => ({ getPermissionsAsync: jest.fn() }));

/** What Android 13 and later say both before the user is asked and after a first refusal. */
const NOT_YET = { status: "denied", granted: false, canAskAgain: true };

async function start(permission, push) {
  jest.mocked(getPermissionsAsync).mockResolvedValue(permission);
  const client = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const wrapper = ({ children }) => (
    <QueryClientProvider client={client}>
      <ServicesContext value={{ push }}>{children}</ServicesContext>
    </QueryClientProvider>
  );
  function useBanner() {
    usePushRegistration(push);
    return useAreNotificationsDenied();
  }
  const { result: showsBanner } = renderHook(useBanner, { wrapper });
  await act(() => jest.runAllTimersAsync());
  await act(() => jest.runAllTimersAsync());
  return { client, showsBanner };
}

beforeAll(() => jest.useFakeTimers());

test.each([
  ["was never asked", NOT_YET, false],
  ["has turned them off", { ...NOT_YET, canAskAgain: false }, true],
])("without a push service, the banner knows a user who %s", async (_who, permission, shown) => {
  expect((await start(permission)).showsBanner.current).toBe(shown);
});

test("a user is asked once, and is registered after allowing notifications in Settings", async () => {
  const calls = answerCalls(() => ({ status: 204 }));
  const register = jest.fn(async () => null);
  const { client, showsBanner } = await start(NOT_YET, { register });
  expect(register).toHaveBeenCalledTimes(1);
  expect(showsBanner.current).toBe(true);

  register.mockResolvedValue("a token");
  jest.mocked(getPermissionsAsync).mockResolvedValue({ status: "granted", granted: true });
  client.getQueryCache().onFocus();

  await waitFor(() => expect(calls).toMatchObject([{ body: { token: "a token" } }]));
  expect(showsBanner.current).toBe(false);
});
