import { mkdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

import type { Storage } from "./storage";

export function diskStorage(folder: string): Storage {
  return {
    async put(key, bytes) {
      await mkdir(folder, { recursive: true });
      await writeFile(join(folder, key), bytes, { flush: true });
    },
    get: (key) =>
      readFile(join(folder, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code === "ENOENT") return null;
        throw error;
      }),
    remove: (key) => rm(join(folder, key), { force: true }),
  };
}
