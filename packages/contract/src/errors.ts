import { z } from 'zod';

/** The codes with which a task can fail. */
export const TASK_ERROR_CODES = [
  'CORRUPT_FILE',
  'UNSUPPORTED_FORMAT',
  'FILE_TOO_LARGE',
  'CONTENT_REFUSED',
  'AI_UNAVAILABLE',
  'TIMEOUT',
  'INTERNAL',
] as const;

export const ERROR_CODES = [
  ...TASK_ERROR_CODES,
  'INVALID_REQUEST',
  'UNAUTHORIZED',
  'QUOTA',
  'NOT_FOUND',
  'TASK_CONFLICT',
  'RECEIPT_IN_USE',
  'RATE_LIMITED',
] as const;

export type TaskErrorCode = (typeof TASK_ERROR_CODES)[number];
export type ErrorCode = (typeof ERROR_CODES)[number];

export const HTTP_STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  INVALID_REQUEST: 400,
  UNAUTHORIZED: 401,
  QUOTA: 402,
  NOT_FOUND: 404,
  TASK_CONFLICT: 409,
  RECEIPT_IN_USE: 409,
  FILE_TOO_LARGE: 413,
  UNSUPPORTED_FORMAT: 415,
  CORRUPT_FILE: 422,
  CONTENT_REFUSED: 422,
  RATE_LIMITED: 429,
  INTERNAL: 500,
  AI_UNAVAILABLE: 503,
  TIMEOUT: 504,
};

export const errorResponseSchema = z.object({ errorCode: z.enum(ERROR_CODES), message: z.string() });
export type ErrorResponse = z.infer<typeof errorResponseSchema>;
