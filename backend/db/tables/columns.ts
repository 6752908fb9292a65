import type { ColumnType } from "kysely";

/** A jsonb column: read parsed, written as JSON text. */
export type Json<Value> = ColumnType<
  Value,
  string | Extract<Value, null>,
  string | Extract<Value, null>
>;
