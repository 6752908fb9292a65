import {
  keepPreviousData,
  useInfiniteQuery,
  type InfiniteData,
  type QueryKey,
  type UseInfiniteQueryResult,
} from "@tanstack/react-query";
import { queryClient } from "@/services/query-client";

export interface ListPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type Pages<Item> = InfiniteData<ListPage<Item>>;

/** The infinite query itself, with the rows of all its pages as `items`. */
export type PagedQuery<Item> = UseInfiniteQueryResult<Pages<Item>> & { items: Item[] };

interface PagedListOptions<Item> {
  queryKey: QueryKey;
  fetchPage: (cursor: string | undefined) => Promise<ListPage<Item>>;
  enabled?: boolean;
  /** Keeps the rows on screen while those of a new key, such as another sort, load. */
  keepPrevious?: boolean;
}

function itemsOf<Item>(data: Partial<Pages<Item>> | undefined): Item[] {
  return data?.pages?.flatMap((page) => page.items) ?? [];
}

export function usePagedList<Item>({
  queryKey,
  fetchPage,
  enabled,
  keepPrevious,
}: PagedListOptions<Item>): PagedQuery<Item> {
  const query = useInfiniteQuery({
    queryKey,
    enabled,
    placeholderData: keepPrevious ? keepPreviousData : undefined,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
  });
  const items = itemsOf(query.data);
  return { ...query, items };
}

/** Finds a row in the lists under a key, so that its own screen can open before its answer comes. */
export function findListed<Item>(
  keyPrefix: QueryKey,
  matches: (item: Item) => boolean,
): Item | undefined {
  return queryClient
    .getQueriesData<Pages<Item>>({ queryKey: keyPrefix })
    .flatMap(([, data]) => itemsOf(data))
    .find(matches);
}
