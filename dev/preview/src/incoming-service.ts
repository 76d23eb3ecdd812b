import type { IncomingService } from '@/services/incoming-service';

import { createExternalFile } from './picker-service';
import type { PreviewControls, PreviewLaunch } from './preview-controls';
import { createMessageQueue } from '@/services/message-queue';

export function createIncomingService(
  launch: PreviewLaunch,
): IncomingService & Pick<PreviewControls, 'openLink' | 'shareFiles'> {
  const links = createMessageQueue<string>();
  const shares = createMessageQueue<File[]>();
  if (launch.url) links.publish(launch.url);
  if (launch.files) shares.publish(launch.files);

  return {
    subscribeToLinks: links.subscribe,
    subscribeToFiles: (listener) => shares.subscribe((files) => void listener(files.map(createExternalFile))),
    openLink: links.publish,
    shareFiles: shares.publish,
  };
}
