import { Refusal } from "@incotro/domain/errors";
import { LIMITS } from "@incotro/domain/limits";
import { CompiledQuery } from "kysely";
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible";

import type { Database } from "../../db/database";

const HOUR = 3600;

/** Hashes of the e-mail address and the network address. */
type Asker = Record<"email" | "network", string>;

const ALLOWANCES = [
  { of: "network", points: LIMITS.codesPerNetworkHour, duration: HOUR },
  { of: "email", points: LIMITS.codesPerHour, duration: HOUR },
  { of: "email", points: LIMITS.codesPerDay, duration: 24 * HOUR },
] as const;

/** Counted in the database, so that every process sees the same counts. */
function limiterFor(
  db: Database,
  { of, points, duration }: (typeof ALLOWANCES)[number],
): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeType: "client",
    storeClient: {
      query: ({ text, values }: { text: string; values: unknown[] }) =>
        db.executeQuery(CompiledQuery.raw(text, values)),
    },
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: `code:${of}:${duration}`,
    points,
    duration,
  });
}

export async function spendCodeAllowance(db: Database, asker: Asker): Promise<void> {
  try {
    for (const allowance of ALLOWANCES)
      await limiterFor(db, allowance).consume(asker[allowance.of]);
  } catch (error) {
    throw error instanceof RateLimiterRes ? new Refusal("too_many_requests") : error;
  }
}

export async function refundCodeAllowance(db: Database, asker: Asker): Promise<void> {
  for (const allowance of ALLOWANCES) await limiterFor(db, allowance).reward(asker[allowance.of]);
}
