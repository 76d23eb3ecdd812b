import { captureRef, releaseCapture } from 'react-native-view-shot';

import type { FileService } from '@/services/file-service';
import type { ViewCaptureService } from '@/services/view-capture-service';

export function createViewCaptureService(files: FileService): ViewCaptureService {
  return {
    async captureView(view, destinationPath, format) {
      // The `width` and `height` options would scale the snapshot instead of drawing more pixels. Without
      // `useRenderInContext`, iOS returns a blank image for a view larger than the screen.
      const location = await captureRef(view, { format, quality: 1, result: 'tmpfile', useRenderInContext: true });
      try {
        // iOS returns a path and Android a URI.
        await files.importFile(location.startsWith('/') ? `file://${location}` : location, destinationPath);
      } finally {
        releaseCapture(location);
      }
    },
  };
}
