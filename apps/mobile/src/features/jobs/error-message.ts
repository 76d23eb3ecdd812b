import type { TFunction } from 'i18next';

import { StorageFullError } from '@/services/file-service';

import type { ItemErrorCode } from './job';

/** The codes that users can act on. Every other code is shown as `INTERNAL`. */
const EXPLAINED_CODES = [
  'NETWORK',
  'TIMEOUT',
  'QUOTA',
  'RATE_LIMITED',
  'STORAGE_FULL',
  'CORRUPT_FILE',
  'UNSUPPORTED_FORMAT',
  'FILE_TOO_LARGE',
  'CONTENT_REFUSED',
  'AI_UNAVAILABLE',
] as const;

export function getErrorMessage(t: TFunction, errorCode: ItemErrorCode | undefined): string {
  return t(`errors.${EXPLAINED_CODES.find((code) => code === errorCode) ?? 'INTERNAL'}`);
}

/** Returns the message for an error of a local file operation. */
export function getFileErrorMessage(t: TFunction, error: unknown): string {
  return getErrorMessage(t, error instanceof StorageFullError ? 'STORAGE_FULL' : 'INTERNAL');
}
