import type { ExportedFile, ExportService } from '@/services/export-service';

import type { BlobStorage } from './blob-storage';
import type { ExportDestination } from './preview-controls';
import type { PreviewDatabase } from './preview-database';

/** Records each export for tests, and downloads it so that a developer can open the file. */
export function createExportService(database: PreviewDatabase, storage: BlobStorage): ExportService {
  async function exportFiles(destination: ExportDestination, files: ExportedFile[]): Promise<void> {
    for (const { path, name, mimeType } of files) {
      const blob = new Blob([storage.readBlob(path)], { type: mimeType });
      await database.add('exports', { destination, name, blob });
      Object.assign(document.createElement('a'), { href: URL.createObjectURL(blob), download: name }).click();
    }
  }

  return {
    async saveToPhotos(files) {
      if (window.pixmillPreview.deniedPermissions.includes('saveToPhotos')) return 'denied';
      await exportFiles('photos', files);
      return 'saved';
    },
    async saveToFiles(files) {
      await exportFiles('files', files);
      return 'saved';
    },
    shareFile: (file) => exportFiles('shareSheet', [file]),
  };
}
