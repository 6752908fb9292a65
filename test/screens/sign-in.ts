import { scene } from "../support/scenes";
import { askForCode, enterByCode, field, signUp, tap } from "../support/sign-in";

const email = "ioana.marin@example.com";

scene("welcome", ({ open }) => open());

scene("email-invalid", async ({ open, t }) => {
  const page = await open();
  await tap(page, t("signIn.welcome.email"));
  await field(page, t("signIn.email.label")).fill("ioana.marin@");
  await tap(page, t("signIn.email.send"));
  return page;
});

scene("code", async ({ server, open, t }) => {
  const page = await open();
  await tap(page, t("signIn.welcome.email"));
  await askForCode(page, { server, t }, email);
  await field(page, t("signIn.code.label")).fill("418");
  return page;
});

scene("language", async ({ server, open, t }) => {
  const page = await open();
  await enterByCode(page, { server, t }, email);
  return page;
});

scene("first-profile", async ({ server, open, t }) => {
  const page = await open();
  await enterByCode(page, { server, t }, email);
  await tap(page, t("common.continue"));
  await field(page, t("account.profile.name")).fill("Ioana Marin");
  return page;
});

scene("passkey-offer", async ({ server, open, t }) => {
  const page = await open();
  await signUp(page, { server, t }, email);
  return page;
});
