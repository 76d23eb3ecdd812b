import type { WidgetContent } from '@/services/widget-service';

import type { FakeBillingService } from '../../billing/fake-billing-service';

export type Permission = 'library' | 'camera' | 'saveToPhotos';
export type ExportDestination = 'photos' | 'files' | 'shareSheet';

export interface ExportedBlob {
  name: string;
  blob: Blob;
}

/** The state of the simulated phone. Tests, and developers in the console, reach it as `window.pixmillPreview`. */
export interface PreviewControls {
  deniedPermissions: Permission[];
  /** While true, each write to the app's storage fails with `StorageFullError`. */
  isStorageFull: boolean;
  isKeptAwake: boolean;
  systemSettingsOpenCount: number;
  widgetContent: WidgetContent | undefined;
  billing: FakeBillingService;
  listExportedFiles(destination: ExportDestination): Promise<ExportedBlob[]>;
  listStoragePaths(): string[];
  /** Acts as another app that shares `files`. */
  shareFiles(files: File[]): void;
  /** Acts as a tap on a link, such as a widget shortcut. */
  openLink(url: string): void;
}

/** What a phone would hand to the app at launch. Set it before the bundle runs. */
export interface PreviewLaunch {
  url?: string;
  files?: File[];
  deniedPermissions?: Permission[];
}

declare global {
  interface Window {
    pixmillPreview: PreviewControls;
    pixmillLaunch?: PreviewLaunch;
  }
}
