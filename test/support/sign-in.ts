import type { Page } from "@playwright/test";
import type { Fixtures } from "./fixtures";

type Setting = Pick<Fixtures, "server" | "t">;

export function tap(page: Page, name: string) {
  return page.getByRole("button", { name, exact: true }).last().click();
}

export function field(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true });
}

/** From the e-mail screen to the code screen. Gives the code that was mailed. */
export async function askForCode(page: Page, { server, t }: Setting, email: string) {
  await field(page, t("signIn.email.label")).fill(email);
  await tap(page, t("signIn.email.send"));
  await field(page, t("signIn.code.label")).waitFor();
  return server.codeSentTo(email.trim().toLowerCase());
}

/** From Welcome to the language screen. */
export async function enterByCode(page: Page, { server, t }: Setting, email: string) {
  await tap(page, t("signIn.welcome.email"));
  const code = await askForCode(page, { server, t }, email);
  await field(page, t("signIn.code.label")).fill(code);
  await page.getByRole("heading", { name: t("signIn.language.title") }).waitFor();
}

export async function completeProfile(
  page: Page,
  { t }: Setting,
  name = "Ioana Marin",
  phone = "0722 123 456",
) {
  await field(page, t("account.profile.name")).fill(name);
  await field(page, t("account.profile.phone")).fill(phone);
  await tap(page, t("signIn.profile.submit"));
}

/** From Welcome to the passkey offer, which `common.notNow` leaves. */
export async function signUp(
  page: Page,
  setting: Setting,
  email: string,
  name?: string,
  phone?: string,
) {
  await enterByCode(page, setting, email);
  await tap(page, setting.t("common.continue"));
  await completeProfile(page, setting, name, phone);
  await page.getByRole("heading", { name: setting.t("signIn.passkey.title") }).waitFor();
}

/** Gives the phone a fingerprint reader that stores passkeys. */
export async function addAuthenticator(page: Page) {
  const devtools = await page.context().newCDPSession(page);
  await devtools.send("WebAuthn.enable");
  const { authenticatorId } = await devtools.send("WebAuthn.addVirtualAuthenticator", {
    options: {
      protocol: "ctap2",
      transport: "internal",
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
  return {
    recognises: (isUserVerified: boolean) =>
      devtools.send("WebAuthn.setUserVerified", { authenticatorId, isUserVerified }),
  };
}
