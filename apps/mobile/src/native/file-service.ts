import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import type { FileService } from '@/services/file-service';

import { mapDownloadError, mapWriteError } from './native-errors';
import { deleteIfPresent, resolveDirectory, resolveExportDirectory, resolveFile } from './storage-paths';

/** The rest of the cache directory holds the bundled fonts and the system's own files. */
const COPY_DIRECTORY_NAMES = ['ImagePicker', 'DocumentPicker', 'ImageManipulator'];
/** Glide's and SDWebImage's. Only expo-image may delete them, because each keeps an index. */
const IMAGE_CACHE_DIRECTORY_NAMES = ['image_manager_disk_cache', 'com.hackemist.SDImageCache'];

function resolveCacheDirectories(names: string[]): Directory[] {
  return names.map((name) => new Directory(Paths.cache, name));
}

function listCopyDirectories(): Directory[] {
  return [...resolveCacheDirectories(COPY_DIRECTORY_NAMES), resolveExportDirectory()];
}

/** Returns the file or the directory at `path`, or undefined if there is none. */
function findEntry(path: string): File | Directory | undefined {
  return [resolveDirectory(path), resolveFile(path)].find((entry) => entry.exists);
}

/** Runs `write` with the parent directories in place, and deletes the partial file if it fails. */
async function writeFile(
  path: string,
  write: (destination: File) => Promise<unknown>,
  mapError = mapWriteError,
): Promise<void> {
  const destination = resolveFile(path);
  try {
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await write(destination);
  } catch (error) {
    // The free space is read before the partial file releases it.
    const mappedError = mapError(error, Paths.availableDiskSpace);
    deleteIfPresent(destination);
    throw mappedError;
  }
}

export const fileService: FileService = {
  getUri: (path) => resolveFile(path).uri,
  importFile: (sourceUri, path) => writeFile(path, (file) => new File(sourceUri).copy(file, { overwrite: true })),
  copyFile: (sourcePath, path) => writeFile(path, (file) => resolveFile(sourcePath).copy(file, { overwrite: true })),
  moveFile: (sourcePath, path) => writeFile(path, (file) => resolveFile(sourcePath).move(file, { overwrite: true })),
  deletePath: async (path) => findEntry(path)?.delete(),
  getSize: async (path) => findEntry(path)?.size ?? undefined,
  async listDirectory(path) {
    const directory = resolveDirectory(path);
    return directory.exists ? directory.list().map((entry) => entry.name) : [];
  },
  async readBytes(path, offset, length) {
    const handle = resolveFile(path).open(FileMode.ReadOnly);
    try {
      handle.offset = offset;
      return handle.readBytes(length);
    } finally {
      handle.close();
    }
  },
  async createUploadBody(path, mimeType) {
    // React Native streams a part of this shape from disk; the DOM types know only Blob.
    const part = { uri: resolveFile(path).uri, name: 'upload', type: mimeType };
    const body = new FormData();
    body.append('file', part as unknown as Blob);
    return body;
  },
  downloadFile: ({ url, headers, destinationPath, signal, onProgress }) =>
    writeFile(
      destinationPath,
      (file) =>
        File.downloadFileAsync(url, file, {
          headers,
          signal,
          idempotent: true,
          onProgress: ({ bytesWritten, totalBytes }) =>
            onProgress(totalBytes > 0 ? Math.min(1, bytesWritten / totalBytes) : 0),
        }),
      mapDownloadError,
    ),
  getCacheSize: async () =>
    [...listCopyDirectories(), ...resolveCacheDirectories(IMAGE_CACHE_DIRECTORY_NAMES)]
      .filter((directory) => directory.exists)
      .reduce((sum, directory) => sum + (directory.size ?? 0), 0),
  async clearCache() {
    listCopyDirectories().forEach(deleteIfPresent);
    await Image.clearDiskCache();
  },
};
