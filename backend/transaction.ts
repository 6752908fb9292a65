import pg from "pg";

import type { Context, Scope, Transaction } from "./context";
import type { Feature } from "./feature";
import type { Live } from "./sockets/live";

const DEADLOCK = "40P01";
const MOST_TRIES = 3;

export function transactionsOn(
  scope: Scope,
  live: Live,
  features: Feature[],
): Context["transaction"] {
  async function run<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result> {
    const effects: ((live: Live) => void)[] = [];
    const result = await scope.db.transaction().execute((db) => {
      const tx: Transaction = {
        ...scope,
        db,
        async announce(name, event) {
          for (const feature of features) await feature.listeners?.[name]?.(tx, event);
        },
        afterCommit: (effect) => void effects.push(effect),
        tell: (userIds, change) => tx.afterCommit(() => live.emit(userIds, "changed", change)),
      };
      return work(tx);
    });
    for (const effect of effects) effect(live);
    return result;
  }

  return async (work) => {
    for (let tries = 1; ; tries++) {
      try {
        return await run(work);
      } catch (error) {
        const deadlocked = error instanceof pg.DatabaseError && error.code === DEADLOCK;
        if (!deadlocked || tries === MOST_TRIES) throw error;
      }
    }
  };
}
