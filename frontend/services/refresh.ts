import { noop, type Query, type QueryKey } from "@tanstack/react-query";
import { queryClient } from "./query-client";

/** A write's answer and its several events come close together, and need one read between them. */
const GATHER_MS = 100;

async function markStale(query: Query): Promise<void> {
  // A read on its way may be older than the change, and would pass for fresh when it lands.
  await query.promise?.catch(noop);
  query.invalidate();
}

async function refreshQuery(query: Query): Promise<void> {
  await markStale(query);
  await new Promise((resolve) => setTimeout(resolve, GATHER_MS));
  // A further page, loaded meanwhile, says nothing of the pages before it.
  if (query.state.fetchMeta?.fetchMore) await markStale(query);
  await queryClient.refetchQueries(
    { queryKey: query.queryKey, exact: true, type: "active", stale: true },
    { cancelRefetch: false },
  );
}

/**
 * Reads again what is under a key: now for the screen in front, and for others when they next show.
 * `isChanged` narrows it by what each query holds.
 */
export function refresh<Data>(queryKey: QueryKey, isChanged?: (data: Data) => boolean): void {
  for (const query of queryClient.getQueryCache().findAll({ queryKey })) {
    const { data } = query.state;
    if (data === undefined || !isChanged || isChanged(data as Data)) void refreshQuery(query);
  }
}

/** Shows a write's answer, and drops any read that began before it and would undo it. */
export function showAnswer(queryKey: QueryKey, answer: unknown): void {
  queryClient.setQueryData(queryKey, answer);
  void queryClient.cancelQueries({ queryKey });
}
