import { startReportOnCarrier } from "../support/carriers";
import { goOffline } from "../support/network";
import { scene } from "../support/scenes";
import { addAuthenticator, tap } from "../support/sign-in";

const plainScreens = [
  ["account", { screen: "Tabs", params: { screen: "Account" } }],
  ["profile", { screen: "EditProfile" }],
  ["notification-settings", { screen: "NotificationSettings" }],
  ["language", { screen: "LanguageSettings" }],
  ["delete-account", { screen: "DeleteAccount" }],
  ["passkeys-empty", { screen: "Passkeys" }, "GET /me/passkeys"],
  ["blocked-empty", { screen: "BlockedPeople" }, "GET /blocks"],
  ["notifications-empty", { screen: "Notifications" }, "GET /notifications"],
] as const;

for (const [name, destination, loads] of plainScreens) {
  scene(name, async ({ server, open }) => open(await server.customer(), destination), { loads });
}

scene("county-picker", async ({ server, open, t }) => {
  const page = await open(await server.customer({ county: "RO-AR" }), { screen: "EditProfile" });
  await page.getByRole("button", { name: t("account.profile.county") }).click();
  return page;
});

scene("passkey-removal", async ({ server, open, t }) => {
  const page = await open(await server.customer(), { screen: "Passkeys" });
  await addAuthenticator(page);
  await tap(page, t("account.passkeys.add"));
  await page.getByRole("button", { name: t("account.passkeys.createdOn", { day: "" }) }).click();
  await tap(page, t("common.remove"));
  return page;
});

scene("notifications-offline", async ({ server, open, t }) => {
  const { customer } = await server.booking("loaded");
  await server.settle();
  const page = await open(customer, { screen: "Notifications" });
  await page.getByText(t("account.notifications.new"), { exact: true }).first().waitFor();
  await goOffline(page);
  return page;
});

scene("blocked", async ({ server, open }) => {
  const [customer, carrier] = await Promise.all([server.customer(), server.carrier()]);
  await customer.call("PUT /blocks/:userId", { params: { userId: carrier.id } });
  return open(customer, { screen: "BlockedPeople" });
});

scene("report", async (fixtures) => (await startReportOnCarrier(fixtures)).page);
