export interface DownloadRequest {
  url: string;
  headers: Record<string, string>;
  destinationPath: string;
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** A write failed because the device has no free space. No partial file remains. */
export class StorageFullError extends Error {}

/** A download failed. `status` is the HTTP status, or undefined if the connection failed. No partial file remains. */
export class DownloadError extends Error {
  readonly status: number | undefined;

  constructor(message: string, status?: number) {
    super(message);
    this.status = status;
  }
}

/**
 * The app's private storage. Every `path` is relative to the document directory, with `/` separators, because iOS
 * changes the absolute path on each update. Writes create parent directories and replace an existing file.
 */
export interface FileService {
  /** Returns the URI from which image and video views load `path`. */
  getUri(path: string): string;
  /** Copies a file from outside the storage, such as a picked or shared file. */
  importFile(sourceUri: string, destinationPath: string): Promise<void>;
  copyFile(sourcePath: string, destinationPath: string): Promise<void>;
  moveFile(sourcePath: string, destinationPath: string): Promise<void>;
  /** Deletes a file or a directory tree; does nothing if `path` does not exist. */
  deletePath(path: string): Promise<void>;
  /** Returns the size in bytes of a file or a directory tree, or undefined if `path` does not exist. */
  getSize(path: string): Promise<number | undefined>;
  /** Returns the entry names of a directory, or an empty array if it does not exist. */
  listDirectory(path: string): Promise<string[]>;
  /** Returns at most `length` bytes from `offset`. */
  readBytes(path: string, offset: number, length: number): Promise<Uint8Array>;
  /** Returns a multipart body for axios with the file as the part named `file`. */
  createUploadBody(path: string, mimeType: string): Promise<FormData>;
  /** Streams a response to storage. Rejects with `DownloadError` or `StorageFullError`. */
  downloadFile(request: DownloadRequest): Promise<void>;
  /** Returns the size in bytes of the system cache directory, where pickers and image views keep copies. */
  getCacheSize(): Promise<number>;
  clearCache(): Promise<void>;
}
