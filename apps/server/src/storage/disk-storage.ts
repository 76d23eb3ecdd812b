import { access, constants, mkdir, open, opendir, rename, rm, stat } from 'node:fs/promises';
import path from 'node:path';

import { createStartupError } from '../startup-error';
import { MissingFileError, type Storage, type StoredFile } from './storage';

/** Node's default of 64 KiB costs one thread pool round trip per chunk, which competes with the codecs. */
export const STREAM_CHUNK_BYTES = 1024 * 1024;

/** Resolves to undefined if `operation` fails because its file does not exist. */
async function ignoreMissingFile<Result>(operation: Promise<Result>): Promise<Result | undefined> {
  try {
    return await operation;
  } catch (error) {
    if (error instanceof Error && 'code' in error && error.code === 'ENOENT') return undefined;
    throw error;
  }
}

/** Yields the entries of `directory`, with their names as keys. Other processes may delete entries meanwhile. */
export async function* listDirectory(directory: string): AsyncIterable<StoredFile> {
  for await (const { name } of await opendir(directory)) {
    const stats = await ignoreMissingFile(stat(path.join(directory, name)));
    if (stats) yield { key: name, modifiedAt: stats.mtime };
  }
}

/** Creates and returns the subdirectory `name`, which only the server's user can read. */
export async function createPrivateDirectory(parentDirectory: string, name: string): Promise<string> {
  const directory = path.resolve(parentDirectory, name);
  try {
    await mkdir(directory, { recursive: true, mode: 0o700 });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw createStartupError(`Cannot write to ${directory}`, error, 'Set STORAGE_DIRECTORY to a writable directory');
  }
  return directory;
}

/** Temporary and stored files share a file system, so saving is a rename and no file is ever copied. */
export async function createDiskStorage(storageDirectory: string): Promise<Storage> {
  const filesDirectory = await createPrivateDirectory(storageDirectory, 'files');
  const getPath = (key: string): string => path.join(filesDirectory, key);

  return {
    temporaryDirectory: await createPrivateDirectory(storageDirectory, 'temporary'),
    saveFile: (key, localPath) => rename(localPath, getPath(key)),
    async getLocalPath(key) {
      const filePath = await ignoreMissingFile(access(getPath(key)).then(() => getPath(key)));
      if (filePath === undefined) throw new MissingFileError(key);
      return filePath;
    },
    async openReadStream(key) {
      const file = await ignoreMissingFile(open(getPath(key)));
      if (!file) throw new MissingFileError(key);
      return file.createReadStream({ highWaterMark: STREAM_CHUNK_BYTES });
    },
    async deleteFiles(keys) {
      await Promise.all(keys.map((key) => rm(getPath(key), { force: true })));
    },
    listFiles: () => listDirectory(filesDirectory),
  };
}
