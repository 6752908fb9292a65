import { userInfo } from "node:os";
import { join } from "node:path";

import { readSettings, type Settings } from "@incotro/backend/settings";

export const DEV_FOLDER = join(import.meta.dirname, "..");

const { PORT = "3000", APP_PORT = "8081", PUBLIC_URL = `http://localhost:${PORT}` } = process.env;

/** The browser preview, which is also where a development build loads its bundle. */
export const appUrl = Object.assign(new URL(PUBLIC_URL), { port: APP_PORT });

/** Nothing listens beyond this computer until PUBLIC_URL names its address on the network. */
export const isOnNetwork = !["localhost", "127.0.0.1"].includes(appUrl.hostname);

/** The server's settings, with a default for each one that production requires. */
export function devSettings(): Settings {
  return readSettings({
    DATABASE_URL: `postgres://${encodeURIComponent(userInfo().username)}@localhost/incotro_dev`,
    PUBLIC_URL,
    HOST: isOnNetwork ? "0.0.0.0" : "127.0.0.1",
    APP_SECRET: "for development only, and no secret at all",
    SMTP_URL: "smtp://mailbox.invalid",
    MAIL_FROM: "Incotro <salut@incotro.example>",
    MEDIA_DIR: join(DEV_FOLDER, ".data/media"),
    PASSKEY_ORIGINS: appUrl.origin,
    LOG_LEVEL: "warn",
    EVENT_LOOP_DELAY_MS: "0", // A breakpoint is no overload.
    ...process.env,
  });
}
