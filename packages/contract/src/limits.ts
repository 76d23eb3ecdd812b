export const BYTES_PER_KB = 1000;
export const BYTES_PER_MB = 1_000_000;

export const MAX_BATCH_SIZE = 20;
export const MAX_IMAGE_BYTES = 100 * BYTES_PER_MB;
/** Counts all frames of an animation. Applies to inputs and outputs. */
export const MAX_PIXEL_COUNT = 260_000_000;
export const MAX_VIDEO_BYTES = 200 * BYTES_PER_MB;
export const MAX_VIDEO_DURATION_MS = 60_000;
export const MAX_GIF_DURATION_MS = 15_000;

export const MAX_WAIT_MS = 2000;
export const UPLOAD_TIMEOUT_MS = 120_000;
export const PROCESSING_TIMEOUT_MS = 300_000;
export const AI_TIMEOUT_MS = 180_000;

/** An inclusive range of integers. */
export interface Range {
  min: number;
  max: number;
}

export const QUALITY_RANGE: Range = { min: 1, max: 100 };
export const ICO_SIZE_RANGE: Range = { min: 16, max: 256 };
export const TARGET_KB_RANGE: Range = { min: 1, max: MAX_IMAGE_BYTES / BYTES_PER_KB };
export const PERCENT_RANGE: Range = { min: 1, max: 99 };
export const SIDE_RANGE: Range = { min: 1, max: 16_000 };
export const DPI_RANGE: Range = { min: 1, max: 2400 };
export const MARGIN_MM_RANGE: Range = { min: 0, max: 50 };
export const FPS_RANGE: Range = { min: 5, max: 30 };
export const LOOP_RANGE: Range = { min: 0, max: 10 };
export const PROMPT_LENGTH_RANGE: Range = { min: 3, max: 1000 };
