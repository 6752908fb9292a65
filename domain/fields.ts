import { z } from "zod";

import { because } from "./validation";

/** PostgreSQL can store neither NUL nor half of a surrogate pair. */
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

const storable = z.string().refine((value) => !UNSTORABLE.test(value), because("bad_characters"));

/** Free text that may run over several lines. */
export function text(maxLength: number): z.ZodString {
  return storable.trim().max(maxLength);
}

/** One line of text, with its white space tidied. */
export function line(maxLength: number): z.ZodString {
  return storable.overwrite((value) => value.replace(/\s+/g, " ").trim()).max(maxLength);
}

export const idSchema = z.uuid().toLowerCase();

export const daySchema = z.iso
  .date({ error: (issue) => (issue.input ? "invalid_date" : "required") })
  .refine((day) => day >= "2000-01-01" && day < "3000-01-01", because("invalid_date"));

export const instantSchema = z.iso.datetime();

export const positiveNumber = z.number().positive(because("not_positive"));

export const pageQuery = z.object({ cursor: text(200).optional() });

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

export function pageOf<Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; nextCursor: z.ZodNullable<z.ZodString> }> {
  return z.object({ items: z.array(item), nextCursor: z.string().nullable() });
}
