import { createReadStream, existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, readFile, rename, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';
import { buffer } from 'node:stream/consumers';
import { fileURLToPath, pathToFileURL } from 'node:url';

import axios, { isAxiosError } from 'axios';

import { DownloadError, type DownloadRequest, type FileService, StorageFullError } from '@/services/file-service';

export interface NodeFileService extends FileService {
  /** While true, each write fails with `StorageFullError`. */
  isStorageFull: boolean;
  /** What `getCacheSize` returns until `clearCache` runs. */
  cacheSizeBytes: number;
}

async function measureTree(absolutePath: string): Promise<number> {
  const stats = await stat(absolutePath);
  if (!stats.isDirectory()) return stats.size;
  const sizes = await Promise.all((await readdir(absolutePath)).map((name) => measureTree(join(absolutePath, name))));
  return sizes.reduce((sum, size) => sum + size, 0);
}

// Jest replaces the global fetch with Expo's native one, so this uses axios.
async function downloadBytes({ url, headers, signal }: DownloadRequest): Promise<Buffer> {
  try {
    return (await axios.get<Buffer>(url, { headers, signal, responseType: 'arraybuffer', proxy: false })).data;
  } catch (error) {
    const status = isAxiosError(error) ? error.response?.status : undefined;
    throw new DownloadError(`Download of url ${url} failed`, status === 200 ? undefined : status);
  }
}

/** Returns a file service on the real file system, below `rootDirectory`. */
export function createNodeFileService(rootDirectory: string): NodeFileService {
  const resolvePath = (path: string): string => join(rootDirectory, path);

  async function prepareDestination(path: string): Promise<string> {
    if (service.isStorageFull) throw new StorageFullError(`No space to write path ${path}`);
    await mkdir(dirname(resolvePath(path)), { recursive: true });
    return resolvePath(path);
  }

  const service: NodeFileService = {
    isStorageFull: false,
    cacheSizeBytes: 0,
    getUri: (path) => pathToFileURL(resolvePath(path)).href,
    importFile: async (sourceUri, path) => copyFile(fileURLToPath(sourceUri), await prepareDestination(path)),
    copyFile: async (sourcePath, path) => copyFile(resolvePath(sourcePath), await prepareDestination(path)),
    moveFile: async (sourcePath, path) => rename(resolvePath(sourcePath), await prepareDestination(path)),
    deletePath: (path) => rm(resolvePath(path), { recursive: true, force: true }),
    getSize: async (path) => (existsSync(resolvePath(path)) ? measureTree(resolvePath(path)) : undefined),
    listDirectory: async (path) => (existsSync(resolvePath(path)) ? readdir(resolvePath(path)) : []),
    readBytes: async (path, offset, length) =>
      new Uint8Array(await buffer(createReadStream(resolvePath(path), { start: offset, end: offset + length - 1 }))),
    async createUploadBody(path, mimeType) {
      const body = new FormData();
      body.append('file', new Blob([new Uint8Array(await readFile(resolvePath(path)))], { type: mimeType }), 'upload');
      return body;
    },
    async downloadFile(request) {
      const bytes = await downloadBytes(request);
      await writeFile(await prepareDestination(request.destinationPath), bytes);
      request.onProgress(1);
    },
    getCacheSize: async () => service.cacheSizeBytes,
    async clearCache() {
      service.cacheSizeBytes = 0;
    },
  };
  return service;
}
