import { Refusal } from "@incotro/domain/errors";
import type { Page } from "@incotro/domain/fields";
import { LIMITS } from "@incotro/domain/limits";
import { sql, type Expression, type RawBuilder, type SelectQueryBuilder } from "kysely";

export interface Order {
  /** Whole-number columns or expressions that together are unique, such as `["active", "seq"]`. */
  by: readonly (string | Expression<number>)[];
  direction: "asc" | "desc";
}

/** A cursor is the sort keys of the last row seen, so a page costs the same at any depth. */
export function readCursor(cursor: string, keyCount: number): number[] {
  const keys = cursor.split("_");
  if (keys.length !== keyCount || !keys.every((key) => /^-?\d{1,15}$/.test(key))) {
    throw new Refusal("invalid", { cursor: "invalid" });
  }
  return keys.map(Number);
}

/** Narrows a query to the page after the cursor, and one row more to tell whether another follows. */
export function seek<DB, Table extends keyof DB, Row>(
  query: SelectQueryBuilder<DB, Table, Row>,
  { by, direction }: Order,
  cursor: string | undefined,
): SelectQueryBuilder<DB, Table, Row & { cursor: string }> {
  const keys = by.map((key) => (typeof key === "string" ? sql.ref(key) : key));
  let page = keys.reduce((sorted, key) => sorted.orderBy(key, direction), query);
  if (cursor) {
    const last = readCursor(cursor, keys.length).map((key) => sql`${key}::bigint`);
    const beyond = sql.raw(direction === "asc" ? ">" : "<");
    page = page.where(sql<boolean>`(${sql.join(keys)}) ${beyond} (${sql.join(last)})`);
  }
  return page
    .select(sql<string>`concat_ws('_', ${sql.join(keys)})`.as("cursor"))
    .limit(sql.lit(LIMITS.pageSize + 1))
    .$castTo();
}

/**
 * A page from each list's own index, for the caller to `seek` the first page of. With an OR in
 * their place, a busy carrier's whole history would be sorted.
 */
export function seekAmong<DB, Table extends keyof DB, Row>(
  lists: SelectQueryBuilder<DB, Table, Row>[],
  order: Order,
  cursor: string | undefined,
): RawBuilder<Row> {
  const pages = lists.map((list) => seek(list, order, cursor));
  return sql`(${sql.join(pages, sql` union all `)})`;
}

export function toPage<Row extends { cursor: string }, Item>(
  rows: Row[],
  view: (row: Row) => Item,
): Page<Item> {
  const shown = rows.slice(0, LIMITS.pageSize);
  const last = rows.length > shown.length ? shown.at(-1) : undefined;
  return { items: shown.map(view), nextCursor: last?.cursor ?? null };
}
