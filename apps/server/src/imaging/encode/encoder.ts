import type { ConvertOptions } from '@pixmill/contract/options';
import type { Dimensions } from '@pixmill/contract/resize';

import type { SourceImage } from '../types';

export interface EncodeOptions extends ConvertOptions {
  /** The displayed dimensions of the output; the source's by default. */
  size?: Dimensions;
  /** Replaces the source's DPI. */
  dpi?: number;
  /** For WEBP only. */
  lossless?: boolean;
}

/** `EncodeOptions` with the output's dimensions resolved. */
export type EncoderOptions = EncodeOptions & { size: Dimensions };

/** Returns the output file without metadata other than its ICC profile. */
export type Encoder = (source: SourceImage, options: EncoderOptions, signal: AbortSignal) => Promise<Buffer>;
