import type { ConvertFormat, ImageInputFormat, InputFormat } from '@pixmill/contract/formats';
import type { Dimensions } from '@pixmill/contract/resize';
import type { Notice } from '@pixmill/contract/tasks';

/** What the header of an input file declares. */
export interface FileInfo extends Dimensions {
  format: InputFormat;
  sizeBytes: number;
  /** 1 for a still image or a video. */
  frameCount: number;
  /** Present only for a video. */
  durationMs?: number;
}

/** The environment of one imaging operation. */
export interface OperationContext {
  /** The file that the operation writes. */
  outputPath: string;
  /** An existing directory for intermediate files, which the caller deletes. */
  temporaryDirectory: string;
  signal: AbortSignal;
  /** Receives the completed fraction, from 0 to 1. */
  onProgress: (progress: number) => void;
}

/** Degrees north and east, and meters above sea level. */
export interface GpsLocation {
  latitude: number;
  longitude: number;
  altitude?: number;
}

/** The allowlist of metadata that an output may carry. */
export interface ImageMetadata {
  /** In the EXIF format, `YYYY:MM:DD HH:MM:SS`. */
  captureDate?: string;
  /** The offset of `captureDate` from UTC, `+HH:MM`. */
  captureOffset?: string;
  make?: string;
  model?: string;
  artist?: string;
  copyright?: string;
  dpi?: number;
  location?: GpsLocation;
  /** The EXIF orientation; set only for an output whose image data was not re-encoded. */
  orientation?: number;
}

/** An input image of any format, in a form that sharp decodes. */
export interface SourceImage extends FileInfo {
  format: ImageInputFormat;
  path: string;
  /** What sharp opens: `path`, the file's bytes, or the decoded pixels of a format that sharp cannot decode. */
  input: string | Buffer;
  hasAlpha: boolean;
  isGrayscale: boolean;
  isCmyk: boolean;
  bitDepth: 8 | 16;
  iccProfile?: Buffer;
  /** The EXIF orientation of `input`, 1 to 8. */
  orientation: number;
  metadata: ImageMetadata;
  /** True if EXIF or XMP holds coordinates. */
  hasLocation: boolean;
  /** True if the file has frames or pages that no output keeps: APNG, an AVIF sequence or a multi-page TIFF. */
  hasUndecodedFrames: boolean;
}

/** A complete output file. */
export interface EncodedImage extends Dimensions {
  data: Buffer;
  format: ConvertFormat;
  notices: Notice[];
}
