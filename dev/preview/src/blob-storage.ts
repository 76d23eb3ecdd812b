import { StorageFullError } from '@/services/file-service';

import { transcodeHeic } from './transcode-heic';
import type { PreviewDatabase, StoredFile } from './preview-database';

/** The preview's file system: blobs by storage path, kept in IndexedDB and indexed in memory. */
export interface BlobStorage {
  /** Returns the stored paths at or below `path`; all of them if `path` is empty. */
  listPaths(path: string): string[];
  /** Returns an object URL that Chromium can draw or play. */
  getUri(path: string): string;
  /** Throws if `path` does not exist. */
  readBlob(path: string): Blob;
  writeBlob(path: string, blob: Blob): Promise<void>;
  copyBlob(sourcePath: string, destinationPath: string): Promise<void>;
  deleteBlob(path: string): Promise<void>;
}

/** A URI that fails to load without a request, as a missing file does on a phone. */
const MISSING_FILE_URI = 'data:,';

export async function openBlobStorage(database: PreviewDatabase): Promise<BlobStorage> {
  const files = new Map((await database.getAll('files')).map((file) => [file.path, file]));
  const uris = new Map<string, string>();

  function getFile(path: string): StoredFile {
    const file = files.get(path);
    if (!file) throw new Error(`path ${path} does not exist`);
    return file;
  }

  async function putFile(file: StoredFile): Promise<void> {
    if (window.pixmillPreview.isStorageFull) throw new StorageFullError(`No space to write path ${file.path}`);
    await database.put('files', file);
    files.set(file.path, file);
    uris.delete(file.path);
  }

  return {
    listPaths(path) {
      const prefix = path === '' || path.endsWith('/') ? path : `${path}/`;
      return [...files.keys()].filter((candidate) => candidate === path || candidate.startsWith(prefix));
    },
    getUri(path) {
      const file = files.get(path);
      if (!file) return MISSING_FILE_URI;
      const uri = uris.get(path) ?? URL.createObjectURL(file.drawableBlob ?? file.blob);
      uris.set(path, uri);
      return uri;
    },
    readBlob: (path) => getFile(path).blob,
    writeBlob: async (path, blob) => putFile({ path, blob, drawableBlob: await transcodeHeic(blob) }),
    copyBlob: async (sourcePath, destinationPath) => putFile({ ...getFile(sourcePath), path: destinationPath }),
    async deleteBlob(path) {
      await database.delete('files', path);
      files.delete(path);
      uris.delete(path);
    },
  };
}
