import { z } from 'zod';

import { CONVERT_FORMATS } from './formats';
import {
  DPI_RANGE,
  FPS_RANGE,
  ICO_SIZE_RANGE,
  LOOP_RANGE,
  MARGIN_MM_RANGE,
  MAX_BATCH_SIZE,
  MAX_GIF_DURATION_MS,
  PERCENT_RANGE,
  PROMPT_LENGTH_RANGE,
  QUALITY_RANGE,
  type Range,
  SIDE_RANGE,
  TARGET_KB_RANGE,
} from './limits';

export const COMPRESS_MODES = ['preset', 'target', 'percent', 'quality'] as const;
export const COMPRESS_PRESETS = ['light', 'medium', 'strong', 'extreme'] as const;
export const PAGE_SIZES = ['a4', 'letter', 'a3', 'fit'] as const;
export const PAGE_ORIENTATIONS = ['portrait', 'landscape', 'auto'] as const;
export const PDF_IMAGE_QUALITIES = ['original', 'compact'] as const;
export const GIF_WIDTHS = [480, 720] as const;
export const ASPECTS = ['1:1', '4:3', '3:4', '16:9', '9:16'] as const;

export const DEFAULT_ICO_SIZE = 256;
export const DEFAULT_BACKGROUND_COLOR = '#ffffff';

export function createIntegerSchema(range: Range): z.ZodNumber {
  return z.number().int().min(range.min).max(range.max);
}

export const convertOptionsSchema = z.object({
  format: z.enum(CONVERT_FORMATS),
  quality: createIntegerSchema(QUALITY_RANGE).optional(),
  icoSize: createIntegerSchema(ICO_SIZE_RANGE).optional(),
  backgroundColor: z
    .string()
    .regex(/^#[0-9a-fA-F]{6}$/)
    .optional(),
  keepLocation: z.boolean().optional(),
});

/** The option that holds the value of each compress mode. */
export const COMPRESS_MODE_FIELDS = {
  preset: 'preset',
  target: 'targetKB',
  percent: 'percent',
  quality: 'quality',
} as const;

export const compressOptionsSchema = z
  .object({
    mode: z.enum(COMPRESS_MODES),
    preset: z.enum(COMPRESS_PRESETS).optional(),
    targetKB: createIntegerSchema(TARGET_KB_RANGE).optional(),
    percent: createIntegerSchema(PERCENT_RANGE).optional(),
    quality: createIntegerSchema(QUALITY_RANGE).optional(),
    lossless: z.boolean().default(false),
    allowDownscale: z.boolean().optional(),
    keepLocation: z.boolean().optional(),
  })
  .superRefine((options, context) => {
    const field = COMPRESS_MODE_FIELDS[options.mode];
    if (!options.lossless && options[field] === undefined) {
      context.addIssue({ code: 'custom', path: [field], message: `${field} is required when mode is ${options.mode}` });
    }
  });

export const resizeOptionsSchema = z
  .object({
    width: createIntegerSchema(SIDE_RANGE).optional(),
    height: createIntegerSchema(SIDE_RANGE).optional(),
    keepAspect: z.boolean(),
    dpi: createIntegerSchema(DPI_RANGE).optional(),
    keepLocation: z.boolean().optional(),
  })
  .refine(({ width, height, dpi }) => (width ?? height ?? dpi) !== undefined, 'width, height or dpi is required');

export const pdfOptionsSchema = z.object({
  pageSize: z.enum(PAGE_SIZES),
  orientation: z.enum(PAGE_ORIENTATIONS),
  marginMm: createIntegerSchema(MARGIN_MM_RANGE),
  combine: z.boolean(),
  /** The task ids of the uploads, in page order. */
  order: z
    .array(z.uuid())
    .max(MAX_BATCH_SIZE)
    .refine((taskIds) => new Set(taskIds).size === taskIds.length, 'order must not contain a task id twice'),
  imageQuality: z.enum(PDF_IMAGE_QUALITIES).optional(),
});

export const gifOptionsSchema = z
  .object({
    startMs: z.number().int().min(0),
    endMs: z.number().int().min(1),
    fps: createIntegerSchema(FPS_RANGE),
    /** The number of plays; 0 is infinite. */
    loop: createIntegerSchema(LOOP_RANGE),
    maxWidth: z.literal(GIF_WIDTHS),
  })
  .refine(({ startMs, endMs }) => endMs > startMs && endMs - startMs <= MAX_GIF_DURATION_MS, {
    path: ['endMs'],
    message: `endMs - startMs must be between 1 and ${MAX_GIF_DURATION_MS}`,
  });

const promptSchema = z.string().trim().min(PROMPT_LENGTH_RANGE.min).max(PROMPT_LENGTH_RANGE.max);

export const aiEditOptionsSchema = z.object({ prompt: promptSchema });
export const textToImageOptionsSchema = z.object({ prompt: promptSchema, aspect: z.enum(ASPECTS) });

export const toolRequestSchema = z.discriminatedUnion('tool', [
  z.object({ tool: z.literal('convert'), options: convertOptionsSchema }),
  z.object({ tool: z.literal('compress'), options: compressOptionsSchema }),
  z.object({ tool: z.literal('resize'), options: resizeOptionsSchema }),
  z.object({ tool: z.literal('pdf'), options: pdfOptionsSchema }),
  z.object({ tool: z.literal('video_gif'), options: gifOptionsSchema }),
  z.object({ tool: z.literal('ai_edit'), options: aiEditOptionsSchema }),
  z.object({ tool: z.literal('text_to_image'), options: textToImageOptionsSchema }),
]);

export type ConvertOptions = z.infer<typeof convertOptionsSchema>;
export type CompressOptions = z.infer<typeof compressOptionsSchema>;
export type ResizeOptions = z.infer<typeof resizeOptionsSchema>;
export type PdfOptions = z.infer<typeof pdfOptionsSchema>;
export type GifOptions = z.infer<typeof gifOptionsSchema>;
export type AiEditOptions = z.infer<typeof aiEditOptionsSchema>;
export type TextToImageOptions = z.infer<typeof textToImageOptionsSchema>;
/** A server tool with its options. */
export type ToolRequest = z.infer<typeof toolRequestSchema>;
