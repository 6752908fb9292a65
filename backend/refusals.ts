import { Refusal, type ErrorCode } from "@incotro/domain/errors";

/** Throws the refusal that a rule gave, if it gave one. */
export function refuseWith(code: ErrorCode | undefined): void {
  if (code) throw new Refusal(code);
}

/** For Kysely's `executeTakeFirstOrThrow`. */
export function notFound(): Refusal {
  return new Refusal("not_found");
}
