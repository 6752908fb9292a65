import { pino, type Logger } from "pino";

/** Database and SMTP errors quote people's data in their details, so only the kind and place are kept. */
function describeError(error: Error & { code?: string }): object {
  return {
    type: error.name,
    code: error.code,
    stack: error.stack?.replace(/[^\s<>"']{1,64}@[^\s<>"'/]+\.[^\s<>"'/]+/g, "[address]"),
    cause: error.cause instanceof Error ? describeError(error.cause) : undefined,
  };
}

export function createLog(level: string): Logger {
  return pino({ level, serializers: { err: describeError } });
}
