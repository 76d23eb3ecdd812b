import type { ExportedFile, ExportService } from '@/services/export-service';

export interface FakeExportService extends ExportService {
  isPhotosDenied: boolean;
  savedPhotos: ExportedFile[];
  savedFiles: ExportedFile[];
  sharedFiles: ExportedFile[];
}

export function createFakeExportService(): FakeExportService {
  const exporter: FakeExportService = {
    isPhotosDenied: false,
    savedPhotos: [],
    savedFiles: [],
    sharedFiles: [],
    async saveToPhotos(files) {
      if (exporter.isPhotosDenied) return 'denied';
      exporter.savedPhotos.push(...files);
      return 'saved';
    },
    async saveToFiles(files) {
      exporter.savedFiles.push(...files);
      return 'saved';
    },
    shareFile: async (file) => void exporter.sharedFiles.push(file),
  };
  return exporter;
}
