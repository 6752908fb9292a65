import { noop, type InfiniteData, type Query, type QueryKey } from "@tanstack/react-query";
import { queryClient } from "./query-client";

export interface ListPage<Item> {
  items: Item[];
  nextCursor: string | null;
}

export type Pages<Item> = InfiniteData<ListPage<Item>, string | undefined>;

export interface Identified {
  id: string;
}

export function itemsOf<Item>(list: Pages<Item> | undefined): Item[] {
  return list?.pages.flatMap((page) => page.items) ?? [];
}

function listsUnder<Item>(queryKey: QueryKey): Query<Pages<Item>>[] {
  return queryClient.getQueryCache().findAll({ queryKey }) as unknown as Query<Pages<Item>>[];
}

export function latestList<Item>(queryKey: QueryKey): Pages<Item> | undefined {
  const lists = listsUnder<Item>(queryKey).map(({ state }) => state);
  return lists.sort((a, b) => b.dataUpdatedAt - a.dataUpdatedAt)[0]?.data;
}

/** For `refresh`: only the lists that have such a row. */
export function holding<Item>(matches: (item: Item) => boolean): (list: Pages<Item>) => boolean {
  return (list) => itemsOf(list).some(matches);
}

/** A row from the lists under a key, as it was last read. */
export function findListed<Item extends Identified>(
  queryKey: QueryKey,
  id: string,
): { item: Item; readAt: number } | undefined {
  return listsUnder<Item>(queryKey)
    .flatMap(({ state }) => {
      const item = itemsOf(state.data).find((row) => row.id === id);
      return item ? { item, readAt: state.dataUpdatedAt } : [];
    })
    .sort((a, b) => b.readAt - a.readAt)[0];
}

/** Gives a page's new rows. It must be harmless to repeat. */
type PageEdit<Item> = (items: Item[], pageIndex: number, list: Pages<Item>) => Item[];

function applyEdit<Item>(query: Query<Pages<Item>>, edit: PageEdit<Item>): void {
  const { data: list, dataUpdatedAt, isInvalidated } = query.state;
  if (!list) return;
  const pages = list.pages.map((page, i) => ({ ...page, items: edit(page.items, i, list) }));
  // An edit says nothing of what else a stale list has missed.
  queryClient.setQueryData(query.queryKey, { ...list, pages }, { updatedAt: dataUpdatedAt });
  if (isInvalidated) query.invalidate();
}

/** Edits the loaded pages of the lists under a key, with no call. */
export function editPages<Item>(queryKey: QueryKey, edit: PageEdit<Item>): void {
  for (const query of listsUnder<Item>(queryKey)) {
    applyEdit(query, edit);
    // An answer already on its way overwrites the edit.
    void query.promise?.then(() => applyEdit(query, edit), noop);
  }
}

export function putFirst<Item extends Identified>(first: Item): PageEdit<Item> {
  return (items, pageIndex) => {
    const others = items.filter(({ id }) => id !== first.id);
    return pageIndex === 0 ? [first, ...others] : others;
  };
}

/** Brings an item's row up to date in the lists that wait to be read again. */
export function updateStaleRows<Item extends Identified>(queryKey: QueryKey, item: Item): void {
  for (const query of listsUnder<Item>(queryKey)) {
    if (!query.state.isInvalidated) continue;
    applyEdit(query, (rows) => rows.map((row) => (row.id === item.id ? { ...row, ...item } : row)));
  }
}
