import { chatting, MESSAGES_TAB, say, storedTexts, threadScreen } from "./support/chat";
import { expect, test } from "./support/fixtures";
import { goOffline, goOnline } from "./support/network";
import { tap } from "./support/sign-in";

test("two people chat with text and a photo, see what was read, and get the number once booked", async ({
  server,
  open,
  t,
}) => {
  const { customer, carrier, offer } = await server.negotiation();
  const [ana, ion] = await Promise.all([open(customer), open(carrier, threadScreen(offer))]);
  const [anasChat, ionsChat] = [chatting(ana, t), chatting(ion, t)];

  await ionsChat.box.fill("x".repeat(2001));
  await expect(ion.getByRole("alert")).toHaveText("Too many characters. The maximum is 2,000.");
  await ionsChat.send("Call me on 0722 123 456");
  await expect(ionsChat.marks("sent")).toHaveCount(1);
  await expect(ionsChat.log).toContainText(t("chat.numberHidden"));

  await ana.getByRole("tab", { name: "Messages, unread: 1" }).click();
  await ana.getByRole("button", { name: /^Trans Rapid SRL.*unread: 1/ }).click();
  await expect(anasChat.log).toContainText("Call me on •••");
  await expect(anasChat.log).toContainText("Today");
  await expect(ionsChat.marks("read")).toHaveCount(1);
  await expect(ana.getByRole("button", { name: /^Call \+/ })).toHaveCount(0);

  await anasChat.attachPhoto();
  await anasChat.send("This is the crate");
  await expect(ionsChat.log).toContainText("This is the crate");
  await expect(ionsChat.log.locator("img")).not.toHaveJSProperty("naturalWidth", 0);

  await customer.call("POST /offers/:id/counter", { params: offer, body: { price: 1000 } });
  await expect(ionsChat.log).toContainText(/Counter-offer\D*1,000/);
  await carrier.call("POST /offers/:id/counter", { params: offer, body: { price: 1100 } });
  await expect(ana.getByRole("button", { name: /Current offer\D*1,100/ })).toBeVisible();
  await tap(ana, t("offers.action.accept"));
  await ana
    .getByRole("dialog")
    .getByRole("button", { name: t("offers.action.accept") })
    .click();
  await expect(anasChat.log).toBeHidden();
  await tap(ana, t("common.back"));

  await expect(ana.getByRole("button", { name: /^Call \+/ })).toBeVisible();
  await expect(ion.getByRole("button", { name: /^Call \+/ })).toBeVisible();
  await expect(anasChat.log).toContainText("Call me on 0722 123 456");
  await tap(ana, t("common.back"));
  await expect(ana.getByRole("tab", { name: "Messages", exact: true })).toBeVisible();
});

test("older messages load on scrolling up", async ({ server, open, t }) => {
  const { customer, carrier, offer } = await server.negotiation();
  await say(carrier, offer, ...Array.from({ length: 45 }, (_, index) => `Box ${index + 1}.`));
  const page = await open(customer, threadScreen(offer));
  const { log } = chatting(page, t);

  await expect(log.getByText("Box 45.")).toBeInViewport();
  await expect(log.getByText("Box 1.")).toHaveCount(0);
  await log.hover();
  await expect(async () => {
    await page.mouse.wheel(0, -1000);
    await expect(log.getByText("Box 1.")).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [0] });
});

test("a message whose acknowledgement was lost is stored once, also after a restart", async ({
  server,
  open,
  t,
  preparations,
}) => {
  const { customer, offer } = await server.negotiation();
  let sendings = 0;
  preparations.push((page) =>
    page.routeWebSocket(/socket\.io/, (phone) => {
      const line = phone.connectToServer();
      phone.onMessage((frame) => {
        if (frame.includes("message:send") && ++sendings === 1) line.onMessage(() => {});
        line.send(frame);
      });
    }),
  );
  const page = await open(customer, threadScreen(offer));
  const chat = chatting(page, t);

  await chat.send("Salut");
  await expect.poll(() => storedTexts(customer, offer)).toEqual(["Salut"]);
  await page.reload();
  await page.getByRole("tab", { name: t("common.tabs.messages") }).click();
  await page.getByRole("button", { name: "Salut" }).click();

  await expect.poll(() => sendings).toBe(2);
  await chat.send("Mai ești?");
  await expect(chat.marks("sent")).toHaveCount(2);
  expect(await storedTexts(customer, offer)).toEqual(["Salut", "Mai ești?"]);
});

test("messages queued offline outlive a restart and arrive in order, and so does unsent typing", async ({
  server,
  open,
  t,
}) => {
  const { customer, offer } = await server.negotiation();
  const page = await open(customer, MESSAGES_TAB);
  const chat = chatting(page, t);
  const openThread = () => page.getByRole("button", { name: /^Trans Rapid SRL/ }).click();
  await openThread();
  await chat.box.waitFor();

  await goOffline(page);
  await chat.attachPhoto();
  await chat.send("A");
  await chat.send("B");
  await chat.box.fill("Half a thought");
  await expect(chat.marks("sending")).toHaveCount(2);
  await page.reload();
  await page.getByRole("tab", { name: t("common.tabs.messages") }).click();
  expect(await storedTexts(customer, offer)).toEqual([]);

  await goOnline(page);
  await openThread();
  await expect(chat.marks("sent")).toHaveCount(2);
  await expect(chat.log.getByRole("button", { name: t("chat.photo") })).toHaveCount(1);
  await expect(chat.box).toHaveValue("Half a thought");
  expect(await storedTexts(customer, offer)).toEqual(["A", "B"]);
});

test("after the server restarts, the other side's messages show with no action", async ({
  server,
  open,
  t,
}) => {
  const { customer, carrier, offer } = await server.negotiation();
  const chat = chatting(await open(customer, threadScreen(offer)), t);
  await chat.send("Salut");
  await expect(chat.marks("sent")).toHaveCount(1);

  await server.restart();
  await say(carrier, offer, "First", "Second");
  await expect(chat.log).toContainText("First");
  await expect(chat.log).toContainText("Second");
  await say(carrier, offer, "Third");
  await expect(chat.log).toContainText("Third");
});

test("a message that the server refuses stays with its reason until it is discarded", async ({
  server,
  open,
  t,
}) => {
  const { customer, carrier, request, offer } = await server.negotiation();
  const page = await open(carrier, threadScreen(offer));
  const chat = chatting(page, t);
  await chat.box.waitFor();

  await goOffline(page);
  await chat.send("I can come earlier");
  await customer.call("POST /requests/:id/cancel", { params: request, body: {} });
  await goOnline(page);

  await expect(chat.log.getByRole("alert")).toHaveText(t("errors.thread_read_only"));
  await expect(chat.box).toHaveCount(0);
  await tap(page, t("common.discard"));
  await page
    .getByRole("dialog")
    .getByRole("button", { name: t("common.discard") })
    .click();
  await expect(chat.log).not.toContainText("I can come earlier");
});
