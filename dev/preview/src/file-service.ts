import { DownloadError, type DownloadRequest, type FileService } from '@/services/file-service';

import type { BlobStorage } from './blob-storage';

function downloadBlob({ url, headers, signal, onProgress }: DownloadRequest): Promise<Blob> {
  return new Promise((resolve, reject) => {
    if (signal.aborted) throw new DownloadError(`Download of url ${url} was aborted`);
    const request = new XMLHttpRequest();
    request.open('GET', url);
    request.responseType = 'blob';
    for (const [name, value] of Object.entries(headers)) request.setRequestHeader(name, value);
    request.onprogress = (event) => onProgress(event.lengthComputable ? event.loaded / event.total : 0);
    request.onloadend = () => {
      if (request.status === 200) resolve(request.response as Blob);
      else reject(new DownloadError(`Download of url ${url} failed`, request.status || undefined));
    };
    signal.addEventListener('abort', () => request.abort(), { once: true });
    request.send();
  });
}

export function createFileService(storage: BlobStorage): FileService {
  return {
    getUri: storage.getUri,
    async importFile(sourceUri, destinationPath) {
      const response = await fetch(sourceUri);
      await storage.writeBlob(destinationPath, await response.blob());
    },
    copyFile: storage.copyBlob,
    async moveFile(sourcePath, destinationPath) {
      await storage.copyBlob(sourcePath, destinationPath);
      await storage.deleteBlob(sourcePath);
    },
    async deletePath(path) {
      await Promise.all(storage.listPaths(path).map(storage.deleteBlob));
    },
    async getSize(path) {
      const paths = storage.listPaths(path);
      return paths.length === 0 ? undefined : paths.reduce((sum, entry) => sum + storage.readBlob(entry).size, 0);
    },
    async listDirectory(path) {
      const names = storage.listPaths(path).map((entry) => entry.slice(path.length).split('/').find(Boolean));
      return [...new Set(names)].filter((name) => name !== undefined);
    },
    async readBytes(path, offset, length) {
      const slice = storage.readBlob(path).slice(offset, offset + length);
      return new Uint8Array(await slice.arrayBuffer());
    },
    async createUploadBody(path, mimeType) {
      const body = new FormData();
      body.append('file', new File([storage.readBlob(path)], 'upload', { type: mimeType }));
      return body;
    },
    async downloadFile(request) {
      await storage.writeBlob(request.destinationPath, await downloadBlob(request));
    },
    // A page has no cache directory: its pickers hand over the user's file without a copy.
    getCacheSize: async () => 0,
    clearCache: async () => undefined,
  };
}
