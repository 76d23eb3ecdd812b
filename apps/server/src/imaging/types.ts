import type { InputFormat } from '@pixmill/contract/formats';
import type { Dimensions } from '@pixmill/contract/resize';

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
