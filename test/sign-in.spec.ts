import { translatorFor } from "@incotro/locales/translator";
import { expect, test } from "./support/fixtures";
import { expectLegalPagesToOpen } from "./support/legal-pages";
import {
  addAuthenticator,
  askForCode,
  completeProfile,
  enterByCode,
  field,
  signUp,
  tap,
} from "./support/sign-in";

test("a wrong, used or expired code shows an error and stays on the screen", async ({
  server,
  open,
  t,
}) => {
  const email = "ioana@example.com";
  const page = await open();
  const codeField = field(page, t("signIn.code.label"));

  async function expectRefusal(code: string) {
    await codeField.fill(code);
    await expect(page.getByRole("alert")).toHaveText(t("errors.code_wrong"));
    await expect(codeField).toHaveValue("");
  }
  async function newCode() {
    const sent = server.mails.length;
    await tap(page, t("signIn.code.resend"));
    await expect.poll(() => server.mails.length).toBe(sent + 1);
    return server.codeSentTo(email);
  }

  await tap(page, t("signIn.welcome.email"));
  await field(page, t("signIn.email.label")).fill("ioana@example");
  await tap(page, t("signIn.email.send"));
  await expect(page.getByRole("alert")).toHaveText(t("errors.field.invalid_email"));

  const code = await askForCode(page, { server, t }, " Ioana@Example.com ");
  await expectRefusal(code === "000000" ? "111111" : "000000");

  await server.anonymous.call("POST /auth/email-code/verify", { body: { email, code } });
  await expectRefusal(code);

  const late = await newCode();
  await server.travel({ minutes: 11, runJobs: false });
  await expectRefusal(late);

  const fresh = await newCode();
  await codeField.fill(` ${fresh.slice(0, 3)} ${fresh.slice(3)}`);
  await expect(page.getByRole("heading", { name: t("signIn.language.title") })).toBeVisible();
});

test("a newcomer reads the terms in their language, and the account keeps it and the phone number as meant", async ({
  server,
  open,
  t,
}) => {
  const page = await open();
  await enterByCode(page, { server, t }, "ioana@example.com");
  await page.getByRole("radio", { name: "Română" }).click();
  const ro = translatorFor("ro");
  await tap(page, ro("common.continue"));
  await expectLegalPagesToOpen(page, ro, "link");

  await field(page, ro("account.profile.phone")).fill("0722");
  await tap(page, ro("signIn.profile.submit"));
  await expect(page.getByRole("alert")).toHaveText([
    ro("errors.field.required"),
    ro("errors.field.invalid_phone"),
  ]);

  await completeProfile(page, { server, t: ro });
  await tap(page, ro("common.notNow"));
  await expect(page.getByRole("tab", { name: ro("common.tabs.home") })).toBeVisible();
  expect(await server.signIn("ioana@example.com")).toMatchObject({
    displayName: "Ioana Marin",
    phone: "+40722123456",
    locale: "ro",
  });
});

test("a passkey signs in with no e-mail typed, until it is removed", async ({
  server,
  open,
  t,
}) => {
  const page = await open();
  const reader = await addAuthenticator(page);
  const accountTab = page.getByRole("tab", { name: t("common.tabs.account") });

  await signUp(page, { server, t }, "ioana@example.com");
  await tap(page, t("account.passkeys.add"));
  await accountTab.click();
  await tap(page, t("account.signOut.action"));

  await tap(page, t("signIn.welcome.passkey"));
  await tap(page, t("common.continue"));
  await accountTab.click();
  await expect(page.getByText("ioana@example.com")).toBeVisible();

  await tap(page, t("account.passkeys.title"));
  await tap(page, t("account.passkeys.add"));
  await expect(page.getByText(t("account.passkeys.notMade"))).toBeVisible();

  await page.getByRole("button", { name: t("account.passkeys.usedOn", { day: "" }) }).click();
  await field(page, t("account.passkeys.name")).fill("Work phone");
  await tap(page, t("common.save"));
  await page.getByRole("button", { name: "Work phone" }).click();
  await tap(page, t("common.remove"));
  await page
    .getByRole("dialog", { name: t("account.passkeys.removeQuestion") })
    .getByRole("button", { name: t("common.remove") })
    .click();
  await expect(page.getByText(t("account.passkeys.emptyTitle"))).toBeVisible();
  await tap(page, t("common.back"));
  await tap(page, t("account.signOut.action"));

  await tap(page, t("signIn.welcome.passkey"));
  await expect(page.getByRole("alert")).toHaveText(t("errors.passkey_refused"));

  await reader.recognises(false);
  await tap(page, t("signIn.welcome.passkey"));
  await expect(page.getByText(t("signIn.welcome.noPasskey"))).toBeVisible();
});
