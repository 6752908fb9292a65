import DataLoader from "dataloader";
import { sql, type RawBuilder } from "kysely";

import type { Scope } from "../context";
import { isOutage } from "./connection";

const MOST_CALLS = 100;

/**
 * Lets the calls made in one tick share their statements. `run` answers them in their order.
 * If it fails, each call runs again alone, so that none suffers for another's fault.
 */
export function batched<On extends Scope, Call, Result>(
  run: (on: On, calls: readonly Call[]) => Promise<Result[]>,
): (on: On, call: Call) => Promise<Result> {
  const loaders = new WeakMap<On, DataLoader<Call, Result>>();

  async function answer(on: On, calls: readonly Call[]): Promise<(Result | Error)[]> {
    try {
      return await run(on, calls);
    } catch (error) {
      if (calls.length === 1 || isOutage(error)) return calls.map(() => error as Error);
      return (await Promise.all(calls.map((call) => answer(on, [call])))).flat();
    }
  }

  return (on, call) => {
    const loader =
      loaders.get(on) ??
      new DataLoader((calls) => answer(on, calls), { cache: false, maxBatchSize: MOST_CALLS });
    loaders.set(on, loader);
    return loader.load(call);
  };
}

/** Objects as rows of a query, numbered from 1 in `ordinality`. `columns` is as in `id uuid, seq integer`. */
export function asRows(objects: readonly object[], columns: string): RawBuilder<unknown> {
  return sql`rows from (json_to_recordset(${JSON.stringify(objects)}) as (${sql.raw(columns)})) with ordinality`;
}
