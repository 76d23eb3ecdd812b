import type { View } from 'react-native';

import type { EncodedFormat } from './image-manipulation-service';

export interface ViewCaptureService {
  /**
   * Draws `view` at one pixel per device pixel and writes it to a storage path at the highest quality. The view need
   * not be visible. A capture can succeed and still be blank, so the caller must check the pixels.
   */
  captureView(view: View, destinationPath: string, format: EncodedFormat): Promise<void>;
}
