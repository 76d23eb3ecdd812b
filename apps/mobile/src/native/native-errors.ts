import { DownloadError, StorageFullError } from '@/services/file-service';

/** iOS translates its file errors, so a failed write with less free space than this also counts as a full disk. */
const MIN_FREE_BYTES = 20_000_000;

export function hasNativeErrorCode(error: unknown, ...codes: string[]): boolean {
  return error instanceof Error && 'code' in error && codes.includes(String(error.code));
}

/** Returns a `StorageFullError` if lack of space explains `error`, and otherwise `error` itself. */
export function mapWriteError(error: unknown, freeBytes: number): unknown {
  const isStorageFull =
    freeBytes < MIN_FREE_BYTES || /ENOSPC|No space left|enough space|disk is full/i.test(String(error));
  return isStorageFull ? new StorageFullError(`A write failed with freeBytes ${freeBytes}: ${String(error)}`) : error;
}

/** expo-file-system reports the HTTP status only inside its message. */
export function mapDownloadError(error: unknown, freeBytes: number): Error {
  const status = /response has status:? (\d{3})/.exec(String(error))?.[1];
  if (status) return new DownloadError(String(error), Number(status));
  const writeError = mapWriteError(error, freeBytes);
  return writeError instanceof StorageFullError ? writeError : new DownloadError(String(error));
}
