export type PickerSource = 'library' | 'files' | 'camera';
export type MediaKind = 'image' | 'video';

/** A file outside the app's storage. */
export interface ExternalFile {
  uri: string;
  name: string;
}

export type PickResult = { status: 'picked'; files: ExternalFile[] } | { status: 'cancelled' } | { status: 'denied' };

export interface PickerService {
  /** Opens the system picker for `source` and returns the original bytes of the selection. */
  pickFiles(request: { source: PickerSource; mediaKind: MediaKind; maxCount: number }): Promise<PickResult>;
}
