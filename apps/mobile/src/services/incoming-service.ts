import type { Unsubscribe } from './device-service';
import type { ExternalFile } from './picker-service';

/** What other apps and the widget hand to the app. Each subscription also receives what launched the app, once. */
export interface IncomingService {
  /** Calls `listener` once for each link other than a share or an opened file. */
  subscribeToLinks(listener: (url: string) => void): Unsubscribe;
  /**
   * Calls `listener` once for each share or "Open in". The URIs stay readable until its promise settles. `files` is
   * empty if the other app sent nothing that is a file.
   */
  subscribeToFiles(listener: (files: ExternalFile[]) => Promise<void>): Unsubscribe;
}
