import {
  hashKey,
  noop,
  useInfiniteQuery,
  type QueryKey,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { useEffect, useEffectEvent } from "react";
import { itemsOf, latestList, type ListPage, type Pages } from "@/services/cached-lists";
import { queryClient } from "@/services/query-client";
import { useWhileInFront } from "./in-front";

/** The infinite query itself, with the rows of all its pages as `items`. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Pages<Item>> & { items: Item[] };

type Cursor = string | undefined;

export interface ListSource<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: Cursor) => Promise<ListPage<Item>>;
}

interface PagingOptions<Item> {
  queryKey: QueryKey;
  queryFn: (context: { pageParam: Cursor }) => Promise<ListPage<Item>>;
  initialPageParam: Cursor;
  getNextPageParam: (page: ListPage<Item>) => string | null;
}

function pagingOf<Item>({ queryKey, fetchPage }: ListSource<Item>): PagingOptions<Item> {
  return {
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** Reads a list that is missing, stale or long: each page kept would add a round to its refresh. */
export function readFirstPage<Item>(source: ListSource<Item>): void {
  const isLong = queryClient.getQueryData<Pages<Item>>(source.queryKey)?.pages[1] !== undefined;
  queryClient
    .infiniteQuery({ ...pagingOf(source), pages: 1, ...(isLong && { staleTime: 0 }) })
    .catch(noop);
}

/** Starts on a list as a screen opens, even if the part that draws it waits for another answer. */
export function useFirstPage<Item>(source: ListSource<Item>, enabled = true): void {
  const read = useEffectEvent(() => readFirstPage(source));
  const key = hashKey(source.queryKey);
  useEffect(() => {
    if (enabled) read();
  }, [key, enabled]);
}

interface PagedListOptions<Item> extends ListSource<Item> {
  enabled?: boolean;
  /** Lists of the same rows in other orders. The latest stands in until this one loads. */
  siblings?: QueryKey;
}

export function usePagedList<Item>({
  enabled,
  siblings,
  ...source
}: PagedListOptions<Item>): PagedQuery<Item> {
  useFirstPage(source, enabled);
  const query = useInfiniteQuery<ListPage<Item>, Error, Pages<Item>, QueryKey, Cursor>({
    ...useWhileInFront(),
    ...pagingOf(source),
    enabled,
    placeholderData: siblings && latestList<Item>(siblings),
  });
  const items = itemsOf(query.data);
  return { ...query, items };
}
