import type { z } from "zod";

import { Refusal } from "./errors";

type PlainCause =
  | "required"
  | "invalid"
  | "not_a_number"
  | "not_whole"
  | "not_positive"
  | "too_many_decimals"
  | "bad_characters"
  | "invalid_email"
  | "invalid_phone"
  | "invalid_tax_id"
  | "invalid_date"
  | "in_the_past"
  | "too_far_ahead"
  | "ends_before_start"
  | "outside_europe"
  | "unknown_photo";
type LimitCause = "too_small" | "too_big" | "too_long" | "too_many";

export type FieldCause = PlainCause | LimitCause;
/** Why a field was refused. A broken limit follows the colon: `too_long:2000`. */
export type FieldError = PlainCause | `${LimitCause}:${number}`;
/** Keyed by the field's dotted path, such as `details.weightKg`. */
export type FieldErrors = Record<string, FieldError>;

export type Checked<T> = { ok: true; value: T } | { ok: false; fields: FieldErrors };

/** Keeps the answer to a huge, wholly wrong list small. */
const MOST_FIELDS_NAMED = 30;

export function readFieldError(error: FieldError): { cause: FieldCause; limit?: number } {
  const [cause, limit] = error.split(":");
  return { cause: cause as FieldCause, limit: limit === undefined ? undefined : Number(limit) };
}

/** The `error` option of a zod check, so that its cause is type-checked. */
export function because(error: FieldError): { error: FieldError } {
  return { error };
}

/** A zod error map that makes each issue's message a FieldError. */
export function toFieldError(issue: z.core.$ZodRawIssue): FieldError {
  if (issue.input === undefined || issue.input === null || issue.input === "") return "required";
  switch (issue.code) {
    case "invalid_type":
      if (issue.expected === "number") return "not_a_number";
      return issue.expected === "int" ? "not_whole" : "invalid";
    case "too_small":
      return typeof issue.input === "number" ? `too_small:${Number(issue.minimum)}` : "required";
    case "too_big": {
      const limit = Number(issue.maximum);
      if (issue.origin === "string") return `too_long:${limit}`;
      return issue.origin === "array" ? `too_many:${limit}` : `too_big:${limit}`;
    }
    default:
      return "invalid";
  }
}

export function check<S extends z.ZodType>(schema: S, input: unknown): Checked<z.output<S>> {
  const result = schema.safeParse(input, { error: toFieldError });
  if (result.success) return { ok: true, value: result.data };
  const fields: FieldErrors = {};
  for (const issue of result.error.issues.slice(0, MOST_FIELDS_NAMED)) {
    fields[issue.path.join(".") || "body"] ??= issue.message as FieldError;
  }
  return { ok: false, fields };
}

export function parseOrRefuse<S extends z.ZodType>(schema: S, input: unknown): z.output<S> {
  const checked = check(schema, input);
  if (!checked.ok) throw new Refusal("invalid", checked.fields);
  return checked.value;
}

export function refuseFields(fields: FieldErrors): void {
  if (Object.keys(fields).length > 0) throw new Refusal("invalid", fields);
}
