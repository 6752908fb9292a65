import { ERRORS, type ErrorBody, type ErrorCode } from "@incotro/domain/errors";
import type { FieldErrors } from "@incotro/domain/validation";

export type ApiErrorCode = ErrorCode | "offline";

/** Any failed call, over HTTP or the socket. `offline` means that no answer came. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  readonly fields?: FieldErrors;
  /** The code's HTTP status; 0 when offline. */
  readonly status: number;

  constructor(code: ApiErrorCode, fields?: FieldErrors) {
    super(code);
    this.code = code;
    this.fields = fields;
    this.status = code === "offline" ? 0 : ERRORS[code][0];
  }

  static fromBody({ error: { code, fields } }: ErrorBody): ApiError {
    // A newer server may refuse for a reason that this version of the app has no words for.
    return new ApiError(code in ERRORS ? code : "forbidden", fields);
  }
}

export function isErrorBody(answer: unknown): answer is ErrorBody {
  return typeof (answer as Partial<ErrorBody> | null)?.error?.code === "string";
}

export function errorCode(error: unknown): ApiErrorCode {
  return error instanceof ApiError ? error.code : "internal";
}

/** True when the server has said no to the call itself, so repeating it would not help. */
export function isRefusal(error: unknown): error is ApiError {
  if (!(error instanceof ApiError)) return false;
  return error.status >= 400 && error.status < 500 && error.status !== 401 && error.status !== 429;
}
