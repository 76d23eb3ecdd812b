import { computeTargetBytes, isTargetTooSmall } from '@pixmill/contract/compress';
import { PERCENT_RANGE, QUALITY_RANGE, TARGET_KB_RANGE } from '@pixmill/contract/limits';
import {
  COMPRESS_MODE_FIELDS,
  COMPRESS_MODES,
  COMPRESS_PRESETS,
  type CompressOptions,
  createIntegerSchema,
} from '@pixmill/contract/options';
import { z } from 'zod';

import type { InputFile } from '@/features/picker/input-file';

/** The form keeps a value for every mode; an invalid value in an inactive mode falls back to its first value. */
export const rememberedFormSchema = z.object({
  mode: z.enum(COMPRESS_MODES).catch('preset'),
  preset: z.enum(COMPRESS_PRESETS).catch('medium'),
  targetKB: createIntegerSchema(TARGET_KB_RANGE).catch(500),
  percent: createIntegerSchema(PERCENT_RANGE).catch(50),
  quality: createIntegerSchema(QUALITY_RANGE).catch(70),
  lossless: z.boolean().catch(false),
  allowDownscale: z.boolean().catch(false),
});

export interface CompressForm extends Omit<z.infer<typeof rememberedFormSchema>, 'targetKB'> {
  targetKB: number | undefined;
  keepLocation?: boolean;
}

export function isLosslessAvailable(files: readonly InputFile[]): boolean {
  return files.length > 0 && files.every(({ format }) => format === 'png');
}

export function hasSizeTarget({ mode, lossless }: CompressOptions): boolean {
  return !lossless && (mode === 'target' || mode === 'percent');
}

/** Returns the options that are in effect: those of the active mode, or lossless where it is available. */
export function toCompressOptions(form: CompressForm, files: readonly InputFile[]): CompressOptions {
  const { mode, keepLocation } = form;
  if (form.lossless && isLosslessAvailable(files)) return { mode, lossless: true, keepLocation };
  const field = COMPRESS_MODE_FIELDS[mode];
  const options = { mode, [field]: form[field], lossless: false, keepLocation };
  return hasSizeTarget(options) ? { ...options, allowDownscale: form.allowDownscale } : options;
}

/** Returns the first file that is not larger than the target size. */
export function findFileWithinTarget(options: CompressOptions, files: readonly InputFile[]): InputFile | undefined {
  if (options.mode !== 'target') return undefined;
  return files.find(({ sizeBytes }) => (computeTargetBytes(options, sizeBytes) ?? 0) >= sizeBytes);
}

/** Returns whether some file would meet its target only with visible damage at its current dimensions. */
export function isDownscaleAdvisable(options: CompressOptions, files: readonly InputFile[]): boolean {
  if (options.allowDownscale) return false;
  return files.some(({ sizeBytes, width = 0, height = 0 }) => {
    const targetBytes = computeTargetBytes(options, sizeBytes);
    return targetBytes !== undefined && isTargetTooSmall(targetBytes, width * height);
  });
}
