import type { SecureStorage } from '@/services/secure-storage';
import type { Services } from '@/services/services';
import type { WidgetContent, WidgetService } from '@/services/widget-service';

import { createFakeBillingService, type FakeBillingService } from '../../dev/billing/fake-billing-service';
import { createFakeDeviceService, type FakeDeviceService } from './fake-device-service';
import { createFakeExportService, type FakeExportService } from './fake-export-service';
import { createFakeIncomingService, type FakeIncomingService } from './fake-incoming-service';
import { createFakeMediaService, type FakeMediaService } from './fake-media-service';
import { createFakePickerService, type FakePickerService } from './fake-picker-service';
import { createMemoryRecordStore } from './memory-record-store';
import { createNodeFileService, type NodeFileService } from './node-file-service';
import { createSharpImageManipulationService } from './sharp-image-manipulation-service';

export interface TestServices extends Services {
  device: FakeDeviceService;
  files: NodeFileService;
  picker: FakePickerService;
  media: FakeMediaService;
  exporter: FakeExportService;
  billing: FakeBillingService;
  incoming: FakeIncomingService;
  widget: WidgetService & { updates: WidgetContent[] };
}

function createMemorySecureStorage(): SecureStorage {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

/** Returns stand-ins that run in Node without React Native. The app's files go below `storageDirectory`. */
export function createTestServices(apiUrl: string, storageDirectory: string): TestServices {
  const files = createNodeFileService(storageDirectory);
  const widgetUpdates: WidgetContent[] = [];
  return {
    apiUrl,
    device: createFakeDeviceService(),
    files,
    jobRecords: createMemoryRecordStore(),
    editSessionRecords: createMemoryRecordStore(),
    picker: createFakePickerService(),
    media: createFakeMediaService(files),
    imageManipulation: createSharpImageManipulationService(files),
    viewCapture: { captureView: () => Promise.reject(new Error('Node cannot draw a view')) },
    exporter: createFakeExportService(),
    secureStorage: createMemorySecureStorage(),
    authSession: { authorize: async () => undefined },
    billing: createFakeBillingService(),
    incoming: createFakeIncomingService(),
    widget: { updates: widgetUpdates, updateWidget: async (content) => void widgetUpdates.push(content) },
  };
}
