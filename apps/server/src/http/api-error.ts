import type { ErrorCode } from '@pixmill/contract/errors';

/** An expected refusal. The error handler sends it as `{ errorCode, message }` with the status of `code`. */
export class ApiError extends Error {
  readonly code: ErrorCode;

  constructor(code: ErrorCode, message: string, options?: ErrorOptions) {
    super(message, options);
    this.name = 'ApiError';
    this.code = code;
  }
}
