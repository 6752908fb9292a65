import { QueryClient, QueryClientProvider } from "@tanstack/react-query";
import { act, render, screen, userEvent } from "@testing-library/react-native";
import { AccessibilityInfo, Dimensions, Modal, Platform } from "react-native";
import { SafetySheet } from "@/app/account/SafetySheet";
import { TypeTiles } from "@/app/home/TypeTiles";
import { restorePreferences } from "@/store/preferences";
import { i18n } from "@/i18n/load-language";

const wrapper = ({ children }) => (
  <QueryClientProvider client={new QueryClient()}>{children}</QueryClientProvider>
);
const tap = (key) =>
  userEvent.press(screen.getByText(i18n.t(key), { includeHiddenElements: true }));
const topDialog = () => screen.UNSAFE_getAllByType(Modal).at(-1).props;
const commentField = () => screen.queryByLabelText(i18n.t("safety.comment"));

/** Only iOS takes time over hiding a dialog. `meanwhile` checks that nothing else has moved yet. */
async function letDialogHide(meanwhile) {
  if (Platform.OS !== "ios") return;
  expect(topDialog().visible).toBe(false);
  meanwhile();
  await act(async () => topDialog().onDismiss());
}

beforeAll(restorePreferences);

test("a sheet gives way to the next only once it is off the screen", async () => {
  render(<SafetySheet subject="profile" subjectId="ion" userId="ion" />, { wrapper });

  await tap("safety.report.profile");
  await letDialogHide(() => expect(commentField()).toBeNull());

  expect(commentField()).toBeVisible();
});

test("the system's back asks about typed text, and the sheet closes only after the question", async () => {
  const onClose = jest.fn();
  render(<SafetySheet subject="review" subjectId="a review" onClose={onClose} />, { wrapper });
  await userEvent.paste(commentField(), "Not my trip");

  await act(async () => void topDialog().onRequestClose());
  await tap("common.discard");
  await letDialogHide(() => expect(onClose).not.toHaveBeenCalled());

  expect(onClose).toHaveBeenCalledTimes(1);
  expect(screen.queryByText(i18n.t("common.unsaved.title"))).toBeNull();
});

test("a screen reader hears which field is wrong", async () => {
  render(<SafetySheet subject="review" subjectId="a review" />, { wrapper });

  await tap("safety.send");

  const error = (await screen.findByRole("alert")).props.children;
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
    `${i18n.t("safety.why")}: ${error}`,
  );
});

test("with large text, two tiles no longer share a line", () => {
  const window = { width: 390, height: 844, scale: 3, fontScale: 2 };
  Dimensions.set({ window });
  render(<TypeTiles />);

  for (const tile of screen.getAllByRole("button")) expect(tile).toHaveStyle({ width: "100%" });
});
