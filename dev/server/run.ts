// npm run dev: prepares the database, then runs the dev server and the app until one of them stops.
import { once } from "node:events";
import { createServer } from "node:net";

import { SetupError } from "@incotro/backend/settings";
import { concurrently } from "concurrently";

import { createDatabaseIfMissing } from "./database";
import { addSampleDataOnce } from "./sample/add-sample-data";
import { appUrl, DEV_FOLDER, devSettings, isOnNetwork } from "./settings";

async function requireFreePort(host: string, port: number, setting: string): Promise<void> {
  const probe = createServer().listen(port, host);
  await once(probe, "listening").catch(() => {
    throw new SetupError(`Port ${port} is in use. Stop what is using it, or set ${setting}.`);
  });
  await once(probe.close(), "close");
}

try {
  const settings = devSettings();
  await requireFreePort(settings.HOST, settings.PORT, "PORT");
  await requireFreePort(settings.HOST, Number(appUrl.port), "APP_PORT");
  await createDatabaseIfMissing(settings.DATABASE_URL);
  await addSampleDataOnce(settings);

  const { result } = concurrently(
    [
      { name: "server", command: "tsx watch --clear-screen=false server/main.ts" },
      {
        name: "app",
        command: `expo start --port ${appUrl.port} ${isOnNetwork ? "--lan" : "--localhost"}`,
        env: {
          EXPO_PUBLIC_API_URL: settings.PUBLIC_URL,
          // Without these Expo looks for the internet.
          EXPO_OFFLINE: "1",
          EXPO_NO_TELEMETRY: "1",
          EXPO_UNSTABLE_HEADLESS: "1",
        },
      },
    ],
    { cwd: DEV_FOLDER, killOthersOn: ["success", "failure"], prefixColors: ["green", "cyan"] },
  );
  await result.catch(() => (process.exitCode = 1));
} catch (error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
