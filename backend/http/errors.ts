import { Refusal, type ErrorCode } from "@incotro/domain/errors";
import type { Logger } from "pino";

import { isOutage } from "../db/connection";

/** Fastify and its plugins refuse with a bare status. */
const CODE_OF_STATUS: Record<number, ErrorCode> = {
  404: "not_found",
  406: "unsupported_type",
  413: "too_large",
  414: "too_large",
  415: "unsupported_type",
  503: "unavailable",
};

/** Gives any failure the API's one shape. A fault is logged, and tells the caller nothing. */
export function toRefusal(error: unknown, log: Logger): Refusal {
  if (error instanceof Refusal) return error;
  const { statusCode = 500 } = error as { statusCode?: number };
  const code = CODE_OF_STATUS[statusCode];
  if (code) return new Refusal(code);
  if (statusCode < 500) return new Refusal("invalid", { body: "invalid" });
  log.error({ err: error }, "unexpected fault");
  return new Refusal(isOutage(error) ? "unavailable" : "internal");
}
