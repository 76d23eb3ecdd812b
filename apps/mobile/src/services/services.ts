import type { AuthSessionService } from './auth-session-service';
import type { BillingService } from './billing-service';
import type { DeviceService } from './device-service';
import type { ExportService } from './export-service';
import type { FileService } from './file-service';
import type { ImageManipulationService } from './image-manipulation-service';
import type { IncomingService } from './incoming-service';
import type { MediaService } from './media-service';
import type { PickerService } from './picker-service';
import type { RecordStore } from './record-store';
import type { SecureStorage } from './secure-storage';
import type { ViewCaptureService } from './view-capture-service';
import type { WidgetService } from './widget-service';

/** Everything that an entry point hands to the app. */
export interface Services {
  /** The API's origin, without a trailing slash. */
  apiUrl: string;
  device: DeviceService;
  files: FileService;
  jobRecords: RecordStore;
  editSessionRecords: RecordStore;
  picker: PickerService;
  media: MediaService;
  imageManipulation: ImageManipulationService;
  viewCapture: ViewCaptureService;
  exporter: ExportService;
  secureStorage: SecureStorage;
  authSession: AuthSessionService;
  billing: BillingService;
  incoming: IncomingService;
  widget: WidgetService;
}
