import { openDatabaseSync } from 'expo-sqlite';

import type { Services } from '@/services/services';

import { authSessionService } from './auth-session-service';
import { createDeviceService } from './device-service';
import { exportService } from './export-service';
import { fileService } from './file-service';
import { createImageManipulationService } from './image-manipulation-service';
import { createIncomingService } from './incoming-service';
import { createMediaService } from './media-service';
import { pickerService } from './picker-service';
import { createRecordStore } from './record-store';
import { secureStorage } from './secure-storage';
import { createViewCaptureService } from './view-capture-service';

/** Adds the phone's services to those in which the entry points differ. */
export function createNativeServices(entryServices: Pick<Services, 'apiUrl' | 'billing' | 'widget'>): Services {
  const database = openDatabaseSync('pixmill.db');
  database.execSync('PRAGMA journal_mode = WAL');

  return {
    ...entryServices,
    device: createDeviceService(),
    files: fileService,
    jobRecords: createRecordStore(database, 'jobs'),
    editSessionRecords: createRecordStore(database, 'edit_sessions'),
    picker: pickerService,
    media: createMediaService(fileService),
    imageManipulation: createImageManipulationService(fileService),
    viewCapture: createViewCaptureService(fileService),
    exporter: exportService,
    secureStorage,
    authSession: authSessionService,
    incoming: createIncomingService(),
  };
}
