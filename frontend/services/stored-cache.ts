import AsyncStorage from "@react-native-async-storage/async-storage";
import { createAsyncStoragePersister } from "@tanstack/query-async-storage-persister";
import type { InfiniteData } from "@tanstack/react-query";
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from "@tanstack/react-query-persist-client";
import { queryClient } from "./query-client";

/** Raise it when an answer changes shape, so that an update never draws the old one. */
const CACHE_VERSION = 1;
const KEPT_FOR_MS = 30 * 24 * 60 * 60_000;
const PAGES_KEPT = 3;
/** Android can't read back a stored value of more than 2 MB. */
const MOST_CHARACTERS = 800_000;

function firstPages(data: unknown): unknown {
  const { pages, pageParams } = (data ?? {}) as Partial<InfiniteData<unknown>>;
  if (!pages || !pageParams) return data;
  return { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) };
}

/** The latest answers that fit, each as it was before any failed attempt to refresh it. */
function serialize({ clientState, ...stamp }: PersistedClient): string {
  let room = MOST_CHARACTERS;
  const queries = clientState.queries
    .map(({ state, ...query }) => ({
      ...query,
      state: {
        ...state,
        data: firstPages(state.data),
        status: "success",
        error: null,
        fetchFailureReason: null,
        isInvalidated: true,
      },
    }))
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter((query) => room > 0 && (room -= JSON.stringify(query).length) > 0);
  return JSON.stringify({ ...stamp, clientState: { mutations: [], queries } });
}

const persister = createAsyncStoragePersister({ storage: AsyncStorage, key: "cache", serialize });

/** The stored cache names its account, and is thrown away if another one asks for it. */
function busterFor(accountId: string): string {
  return `${CACHE_VERSION}:${accountId}`;
}

export async function restoreCache(accountId: string): Promise<void> {
  const buster = busterFor(accountId);
  // An unreadable cache has been removed by the time this rejects, and the server has it all.
  await persistQueryClientRestore({ queryClient, persister, buster, maxAge: KEPT_FOR_MS }).catch(
    () => undefined,
  );
}

/** Stores the cache whenever it changes. Returns how to stop. */
export function keepStoringCache(accountId: string): () => void {
  return persistQueryClientSubscribe({
    queryClient,
    persister,
    buster: busterFor(accountId),
    dehydrateOptions: { shouldDehydrateQuery: (query) => query.state.data !== undefined },
  });
}

export async function eraseCache(): Promise<void> {
  queryClient.clear();
  // A throttled save may still be waiting, so an empty one takes its place.
  const clientState = { mutations: [], queries: [] };
  void persister.persistClient({ buster: "", timestamp: 0, clientState });
  await persister.removeClient();
}
