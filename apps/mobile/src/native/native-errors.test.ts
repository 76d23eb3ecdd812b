import { describe, expect, it } from 'vitest';

import { DownloadError, StorageFullError } from '@/services/file-service';

import { mapDownloadError, mapWriteError } from './native-errors';

const FREE_BYTES = 5_000_000_000;

describe('mapDownloadError', () => {
  it.each([
    ['Android', 'Unable to download a file: response has status: 404'],
    ['iOS', 'Unable to download a file: response has status 404'],
  ])('reads the HTTP status from the %s message', (_platform, message) => {
    expect(mapDownloadError(new Error(message), FREE_BYTES)).toMatchObject({ status: 404 });
  });

  it('reports a dropped connection without a status', () => {
    const error = mapDownloadError(new Error('Connection reset'), FREE_BYTES);

    expect(error).toBeInstanceOf(DownloadError);
    expect(error).toMatchObject({ status: undefined });
  });

  it('reports ENOSPC as full storage', () => {
    expect(mapDownloadError(new Error('write failed: ENOSPC'), FREE_BYTES)).toBeInstanceOf(StorageFullError);
  });
});

describe('mapWriteError', () => {
  it('reports a translated message as full storage when 1 MB is free', () => {
    expect(mapWriteError(new Error('Nicht genügend Speicherplatz'), 1_000_000)).toBeInstanceOf(StorageFullError);
  });

  it("reports SQLite's full disk as full storage", () => {
    expect(mapWriteError(new Error('Error code 13: database or disk is full'), FREE_BYTES)).toBeInstanceOf(
      StorageFullError,
    );
  });

  it('keeps any other error', () => {
    const error = new Error('Permission denied');

    expect(mapWriteError(error, FREE_BYTES)).toBe(error);
  });
});
