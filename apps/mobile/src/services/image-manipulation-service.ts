import type { Dimensions } from '@pixmill/contract/resize';

export type EncodedFormat = 'jpg' | 'png';

/** The steps run in the order of these fields. All lengths are integers in px. */
export interface ImageTransform {
  crop?: Dimensions & { x: number; y: number };
  /** Mirrors the image horizontally. */
  isFlipped?: boolean;
  /** The number of clockwise rotations by 90 degrees, from 0 to 3. */
  quarterTurns?: number;
  resize?: Dimensions;
}

/** Upright pixels in memory, without the file's metadata. The holder must call `release`. */
export interface DecodedImage extends Dimensions {
  /** Returns a new image; this one is unchanged. */
  transform(transform: ImageTransform): Promise<DecodedImage>;
  /** Returns the image resampled to `dimensions`, as 8-bit RGBA in row order. Intended for small `dimensions`. */
  samplePixels(dimensions: Dimensions): Promise<Uint8Array>;
  /** Encodes the image to a storage path. `quality` is from 0 to 1 and applies to JPG. */
  save(destinationPath: string, format: EncodedFormat, quality: number): Promise<void>;
  release(): void;
}

export interface ImageManipulationService {
  /** Decodes the file at a storage path and applies its orientation tag. Rejects if the device cannot decode it. */
  decodeImage(path: string): Promise<DecodedImage>;
}
