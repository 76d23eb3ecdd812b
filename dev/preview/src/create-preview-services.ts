import type { Services } from '@/services/services';

import { createFakeBillingService } from '../../billing/fake-billing-service';
import { authSessionService } from './auth-session-service';
import { openBlobStorage } from './blob-storage';
import { createDeviceService } from './device-service';
import { createExportService } from './export-service';
import { createFileService } from './file-service';
import { createImageManipulationService } from './image-manipulation-service';
import { createIncomingService } from './incoming-service';
import { createMediaService } from './media-service';
import { pickerService } from './picker-service';
import { openPreviewDatabase } from './preview-database';
import { createRecordStore } from './record-store';
import { secureStorage } from './secure-storage';
import { createViewCaptureService } from './view-capture-service';

/** Creates a browser stand-in for every device service, and publishes their controls as `window.pixmillPreview`. */
export async function createPreviewServices(apiUrl: string): Promise<Services> {
  const launch = window.pixmillLaunch ?? {};
  const database = await openPreviewDatabase();
  const storage = await openBlobStorage(database);
  const incoming = createIncomingService(launch);
  const billing = createFakeBillingService();

  window.pixmillPreview = {
    billing,
    deniedPermissions: launch.deniedPermissions ?? [],
    isStorageFull: false,
    isKeptAwake: false,
    systemSettingsOpenCount: 0,
    widgetContent: undefined,
    listExportedFiles: async (destination) =>
      (await database.getAll('exports')).filter((file) => file.destination === destination),
    listStoragePaths: () => storage.listPaths(''),
    shareFiles: incoming.shareFiles,
    openLink: incoming.openLink,
  };

  return {
    apiUrl,
    device: createDeviceService(),
    files: createFileService(storage),
    jobRecords: createRecordStore(database, 'jobs'),
    editSessionRecords: createRecordStore(database, 'editSessions'),
    picker: pickerService,
    media: createMediaService(storage),
    imageManipulation: createImageManipulationService(storage),
    viewCapture: createViewCaptureService(storage),
    exporter: createExportService(database, storage),
    secureStorage,
    authSession: authSessionService,
    billing,
    incoming,
    widget: {
      async updateWidget(content) {
        window.pixmillPreview.widgetContent = content;
      },
    },
  };
}
