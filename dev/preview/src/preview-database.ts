import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

import type { StoredRecord } from '@/services/record-store';

import type { ExportDestination, ExportedBlob } from './preview-controls';

export interface StoredFile {
  path: string;
  blob: Blob;
  /** A copy that Chromium can draw, present only for a HEIC image. */
  drawableBlob?: Blob;
}

interface PreviewSchema extends DBSchema {
  files: { key: string; value: StoredFile };
  jobs: { key: string; value: StoredRecord };
  editSessions: { key: string; value: StoredRecord };
  exports: { key: number; value: ExportedBlob & { destination: ExportDestination } };
}

export type PreviewDatabase = IDBPDatabase<PreviewSchema>;

export function openPreviewDatabase(): Promise<PreviewDatabase> {
  return openDB<PreviewSchema>('pixmill-preview', 1, {
    upgrade(database) {
      database.createObjectStore('files', { keyPath: 'path' });
      database.createObjectStore('jobs', { keyPath: 'id' });
      database.createObjectStore('editSessions', { keyPath: 'id' });
      database.createObjectStore('exports', { autoIncrement: true });
    },
  });
}
