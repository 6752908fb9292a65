import { Refusal } from "@incotro/domain/errors";
import type pg from "pg";
import { RateLimiterMemory } from "rate-limiter-flexible";

import type { Settings } from "./settings";

/** What HTTP and sockets both ask before they take on work. */
export interface Throttle {
  /** A quick "later" keeps the calls that are already queued fast. */
  refuseIfOverloaded: () => void;
  /** `caller` is a user's id, or the network address of someone signed out. */
  countWrites: (caller: string, writes?: number) => Promise<void>;
}

/** Each process counts by itself, so that a refusal costs the database nothing. */
export function throttleOn(pool: pg.Pool, settings: Settings): Throttle {
  const limiter = new RateLimiterMemory({ points: settings.WRITES_PER_MINUTE, duration: 60 });
  return {
    refuseIfOverloaded() {
      if (pool.waitingCount >= settings.DATABASE_QUEUE_SIZE) throw new Refusal("unavailable");
    },
    async countWrites(caller, writes = 1) {
      await limiter.consume(caller, writes).catch(() => {
        throw new Refusal("too_many_requests");
      });
    },
  };
}
