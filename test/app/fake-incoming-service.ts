import type { IncomingService } from '@/services/incoming-service';
import { createMessageQueue } from '@/services/message-queue';

import { createExternalFile } from './fake-picker-service';

/** A link or a share sent before the app has rendered is what launches it. */
export interface FakeIncomingService extends IncomingService {
  openLink(url: string): void;
  shareFiles(filePaths: string[]): void;
}

export function createFakeIncomingService(): FakeIncomingService {
  const links = createMessageQueue<string>();
  const shares = createMessageQueue<string[]>();
  return {
    subscribeToLinks: links.subscribe,
    subscribeToFiles: (listener) => shares.subscribe((filePaths) => void listener(filePaths.map(createExternalFile))),
    openLink: links.publish,
    shareFiles: shares.publish,
  };
}
