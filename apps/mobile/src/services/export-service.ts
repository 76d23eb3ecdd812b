export interface ExportedFile {
  /** A storage path. */
  path: string;
  /** The file name that the user sees. */
  name: string;
  mimeType: string;
}

/** Hands files to the photo library, a user-chosen directory or another app. */
export interface ExportService {
  saveToPhotos(files: ExportedFile[]): Promise<'saved' | 'denied'>;
  /** Asks for a directory once. An existing file there is never replaced. */
  saveToFiles(files: ExportedFile[]): Promise<'saved' | 'cancelled'>;
  shareFile(file: ExportedFile): Promise<void>;
}
