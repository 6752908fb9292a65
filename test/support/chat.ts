import { plainJpeg } from "@incotro/backend/test/samples";
import { say as sayOver } from "@incotro/backend/test/talk";
import type { Page } from "@playwright/test";
import type { Fixtures } from "./fixtures";
import { field, tap } from "./sign-in";

export const MESSAGES_TAB = { screen: "Tabs", params: { screen: "Messages" } };

export const threadScreen = ({ threadId }) => ({ screen: "Thread", params: { threadId } });

/** Sends messages from another phone of that person's. Each is a text, or the message's fields. */
export async function say(person, { threadId }, ...messages) {
  const socket = await person.connect();
  for (const message of messages) {
    const { text, ...more } = typeof message === "string" ? { text: message } : message;
    const answer = await sayOver(socket, threadId, text, more);
    if (answer.error) throw new Error(answer.error.message);
  }
  socket.close();
}

/** The texts that the server holds, oldest first. */
export async function storedTexts(person, { threadId }) {
  const { items } = await person.call("GET /threads/:threadId/messages", { params: { threadId } });
  return items.map(({ text }) => text).reverse();
}

/** What someone does and sees in an open thread. */
export function chatting(page: Page, t: Fixtures["t"]) {
  const log = page.getByRole("log");
  const box = field(page, t("chat.message"));
  return {
    log,
    box,
    marks: (delivery: "sending" | "sent" | "read" | "refused") =>
      log.getByRole("img", { name: t(`chat.delivery.${delivery}`), exact: true }),
    async send(text: string) {
      await box.fill(text);
      await tap(page, t("chat.send"));
    },
    async attachPhoto() {
      await tap(page, t("chat.addPhoto"));
      const chooser = page.waitForEvent("filechooser");
      await tap(page, t("post.photos.library"));
      await (
        await chooser
      ).setFiles({ name: "a.jpg", mimeType: "image/jpeg", buffer: await plainJpeg() });
      await page.getByRole("button", { name: t("common.remove"), exact: true }).waitFor();
    },
  };
}
