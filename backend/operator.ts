import { userInfo } from "node:os";

import { Refusal } from "@incotro/domain/errors";

import { realAdapters } from "./adapters/real-adapters";
import { readCommand } from "./moderation/command";
import { openRuntime } from "./runtime";
import { readSettings, SetupError } from "./settings";

try {
  const command = readCommand(process.argv.slice(2), process.env.SUDO_USER ?? userInfo().username);
  const settings = readSettings(process.env);
  const runtime = await openRuntime({ settings, ...realAdapters(settings) });
  console.log(await command(runtime.ctx).finally(runtime.close));
} catch (error) {
  console.error(error instanceof SetupError || error instanceof Refusal ? error.message : error);
  process.exit(1);
}
