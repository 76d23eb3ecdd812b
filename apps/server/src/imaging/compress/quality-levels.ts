import type { Range } from '@pixmill/contract/limits';
import type { CompressOptions } from '@pixmill/contract/options';

/** Below this range every encoder shows blocks, banding or blur. */
export const ACCEPTABLE_QUALITY_RANGE: Range = { min: 25, max: 100 };

interface Preset {
  quality: number;
  /** AVIF reaches the same look at lower numbers. */
  avifQuality: number;
  /** A fixed quality can exceed an efficient input such as a HEIC, so the output is also limited to this share. */
  maxSizeRatio: number;
  /** How far `maxSizeRatio` may lower the quality of an input that can be returned unchanged instead. */
  minQuality: number;
}

export const PRESETS: Record<NonNullable<CompressOptions['preset']>, Preset> = {
  light: { quality: 80, avifQuality: 60, maxSizeRatio: 0.85, minQuality: 35 },
  medium: { quality: 65, avifQuality: 48, maxSizeRatio: 0.7, minQuality: 25 },
  strong: { quality: 45, avifQuality: 38, maxSizeRatio: 0.55, minQuality: 15 },
  extreme: { quality: 28, avifQuality: 28, maxSizeRatio: 0.42, minQuality: 8 },
};
