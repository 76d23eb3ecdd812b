import { INPUT_FORMATS } from '@pixmill/contract/formats';
import { z } from 'zod';

export const inputFileSchema = z.object({
  id: z.string(),
  /** A storage path; see `FileService`. */
  path: z.string(),
  /** The user's file name, with its extension. */
  name: z.string(),
  /** Detected from the bytes, not from `name`. */
  format: z.enum(INPUT_FORMATS),
  sizeBytes: z.number(),
  /** Displayed dimensions in px; absent if the device cannot read them. */
  width: z.number().optional(),
  height: z.number().optional(),
  /** Present only for a video. */
  durationMs: z.number().optional(),
  /** Present only if the file declares a resolution. */
  dpi: z.number().optional(),
});

export type InputFile = z.infer<typeof inputFileSchema>;

export function sumSizeBytes(files: readonly InputFile[]): number {
  return files.reduce((sum, { sizeBytes }) => sum + sizeBytes, 0);
}
