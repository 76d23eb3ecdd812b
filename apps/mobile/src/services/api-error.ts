import { type ErrorCode, errorResponseSchema, HTTP_STATUS_BY_ERROR_CODE } from '@pixmill/contract/errors';
import { isAxiosError } from 'axios';

import { DownloadError } from './file-service';

export type ApiErrorCode = ErrorCode | 'NETWORK';

/** A request failed, or a task failed on the server. */
export class ApiError extends Error {
  readonly code: ApiErrorCode;
  /** Present only if the response has a `Retry-After` header. */
  readonly retryAfterMs: number | undefined;

  constructor(code: ApiErrorCode, message: string, retryAfterMs?: number) {
    super(message);
    this.code = code;
    this.retryAfterMs = retryAfterMs;
  }
}

export function hasErrorCode(error: unknown, code: ApiErrorCode): error is ApiError {
  return error instanceof ApiError && error.code === code;
}

/** The codes that a status implies without a body, as in a download or a reverse proxy's response. */
const STATUS_ONLY_CODES: ErrorCode[] = ['UNAUTHORIZED', 'QUOTA', 'NOT_FOUND', 'FILE_TOO_LARGE', 'RATE_LIMITED'];

function mapStatusToCode(status: number | undefined): ApiErrorCode {
  if (status === undefined) return 'NETWORK';
  return STATUS_ONLY_CODES.find((code) => HTTP_STATUS_BY_ERROR_CODE[code] === status) ?? 'INTERNAL';
}

/** Parses a `Retry-After` value, which is a number of seconds or an HTTP date. */
function parseRetryAfterMs(header: unknown): number | undefined {
  if (typeof header !== 'string') return undefined;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - Date.now();
  return Number.isNaN(delayMs) ? undefined : Math.max(0, delayMs);
}

/** Returns an `ApiError` for a failed request or download, and any other error unchanged. */
export function mapRequestError(error: unknown): unknown {
  if (error instanceof DownloadError) return new ApiError(mapStatusToCode(error.status), error.message);
  if (!isAxiosError(error)) return error;
  // A connection that drops inside the body leaves a response with a success status.
  const response = error.response && error.response.status >= 400 ? error.response : undefined;
  const body = errorResponseSchema.safeParse(response?.data).data;
  return new ApiError(
    body?.errorCode ?? mapStatusToCode(response?.status),
    body?.message ?? error.message,
    parseRetryAfterMs(response?.headers['retry-after']),
  );
}
