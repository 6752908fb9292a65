import { Refusal } from "@incotro/domain/errors";
import { sql } from "kysely";

import type { Feature } from "../../feature";

export const health: Feature = {
  routes: {
    async "GET /health"({ db }) {
      await sql`select`.execute(db).catch(() => Promise.reject(new Refusal("unavailable")));
      return { status: "ok" };
    },
  },
};
