import { ERROR_CODES } from '@pixmill/contract/errors';
import { toolRequestSchema } from '@pixmill/contract/options';
import { taskOutputSchema } from '@pixmill/contract/tasks';
import { z } from 'zod';

import { inputFileSchema } from '@/features/picker/input-file';

const ITEM_ERROR_CODES = [
  ...ERROR_CODES,
  'NETWORK',
  'STORAGE_FULL',
  'CANCELLED',
  // The item is a readable page of a combined PDF, and another page failed.
  'OTHER_PAGE_FAILED',
] as const;

const jobOutputSchema = taskOutputSchema.extend({
  /** A storage path. */
  path: z.string(),
  /** The file name that the user sees; unique in the job, ignoring case. */
  name: z.string(),
});

const jobItemSchema = z.object({
  id: z.string(),
  state: z.enum(['queued', 'uploading', 'processing', 'downloading', 'done', 'failed']),
  /** Absent for `text_to_image`. The file at its path exists only while `hasInputFile` is true. */
  input: inputFileSchema.optional(),
  hasInputFile: z.boolean(),
  /** Overrides the job's options, as when a percentage gives each image its own width. */
  request: toolRequestSchema.optional(),
  /** A screen-size copy of the input for the before/after view; absent if the device cannot decode the input. */
  previewPath: z.string().optional(),
  thumbnailPath: z.string().optional(),
  remoteTaskId: z.string().optional(),
  /** In a combined PDF, only the first item has the output. */
  output: jobOutputSchema.optional(),
  errorCode: z.enum(ITEM_ERROR_CODES).optional(),
});

export const jobSchema = z
  .object({
    id: z.string(),
    state: z.enum(['draft', 'queued', 'running', 'completed', 'partial', 'failed', 'cancelled']),
    /** Milliseconds since the epoch, like `finishedAt`. */
    createdAt: z.number(),
    finishedAt: z.number().optional(),
    quotaUnits: z.number(),
    items: z.array(jobItemSchema).min(1),
  })
  .and(z.discriminatedUnion('tool', [...toolRequestSchema.options, z.object({ tool: z.literal('editor') })]));

export type Job = z.infer<typeof jobSchema>;
export type ServerJob = Exclude<Job, { tool: 'editor' }>;
export type JobItem = z.infer<typeof jobItemSchema>;
export type JobOutput = z.infer<typeof jobOutputSchema>;
export type ItemErrorCode = (typeof ITEM_ERROR_CODES)[number];

export function isJobActive(job: Job): boolean {
  return job.state === 'queued' || job.state === 'running';
}

export function isItemFinished(item: JobItem): boolean {
  return item.state === 'done' || item.state === 'failed';
}

/** Returns whether the item has yet to reach the server, and so has not been charged. */
export function isItemWaiting(item: JobItem): boolean {
  return item.state === 'queued' || item.state === 'uploading';
}

export function isCombinedPdf(job: Job): boolean {
  return job.tool === 'pdf' && job.options.combine;
}

/** Returns whether the tool's output replaces its input, so that a smaller size is a saving. */
export function isInputReplaced({ tool }: Job): boolean {
  return tool === 'convert' || tool === 'compress' || tool === 'resize';
}

export function getPrompt(job: Job): string | undefined {
  return job.tool === 'ai_edit' || job.tool === 'text_to_image' ? job.options.prompt : undefined;
}

export function getOutputs(job: Job): JobOutput[] {
  return job.items.flatMap((item) => item.output ?? []);
}

/** Returns whether the item failed for a reason of its own, not through Cancel or another page of the PDF. */
export function hasItemFailed({ state, errorCode }: JobItem): boolean {
  return state === 'failed' && errorCode !== 'CANCELLED' && errorCode !== 'OTHER_PAGE_FAILED';
}

export function getFailedItems(job: Job): JobItem[] {
  return job.items.filter(hasItemFailed);
}

/** Returns the storage path of a small picture of the job, if the device could make one. */
export function getThumbnailPath(job: Job): string | undefined {
  return job.items.find((item) => item.thumbnailPath)?.thumbnailPath;
}

/** Returns the total sizes of the inputs and the outputs of the items that are done. */
export function sumJobSizes(job: Job): { inputBytes: number; outputBytes: number } {
  const doneItems = job.items.filter((item) => item.state === 'done');
  return {
    inputBytes: doneItems.reduce((sum, item) => sum + (item.input?.sizeBytes ?? 0), 0),
    outputBytes: doneItems.reduce((sum, item) => sum + (item.output?.sizeBytes ?? 0), 0),
  };
}

/** Returns the state of a job whose items have all finished. */
export function computeFinalState(items: JobItem[]): 'completed' | 'partial' | 'failed' {
  const doneCount = items.filter((item) => item.state === 'done').length;
  if (doneCount === items.length) return 'completed';
  return doneCount > 0 ? 'partial' : 'failed';
}

/** Returns whether Compress missed its target, or met it with visible damage, at the input's dimensions. */
export function canReduceDimensions(job: Job, item: JobItem): boolean {
  if (job.tool !== 'compress' || job.options.allowDownscale || job.options.lossless) return false;
  const hasTarget = job.options.mode === 'target' || job.options.mode === 'percent';
  const notices = item.output?.notices ?? [];
  return hasTarget && (notices.includes('target_not_met') || notices.includes('low_quality'));
}

/** Returns whether Retry, "Try again" or "Reduce dimensions to fit" can still send the item's input. */
export function isInputRequired(job: Job, item: JobItem): boolean {
  if (item.state !== 'done') return job.state !== 'cancelled';
  return job.tool === 'ai_edit' || canReduceDimensions(job, item);
}
