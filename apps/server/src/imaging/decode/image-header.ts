import type { Dimensions } from '@pixmill/contract/resize';
import type { Metadata } from 'sharp';

/** An image in a form that sharp opens, with the metadata of the file that it came from. */
export interface LoadedImage {
  input: string | Buffer;
  /** sharp's description of `input`. */
  properties: Metadata;
  exif?: Buffer;
  xmp?: Buffer;
  /** The resolution from the format's own field, if it has one. */
  dpi?: number;
}

/** The displayed dimensions that a file declares, and the step that loads it once they are within the limits. */
export interface ImageHeader extends Dimensions {
  frameCount: number;
  load: (signal: AbortSignal) => Promise<LoadedImage>;
}
