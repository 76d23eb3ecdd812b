import { z } from 'zod';

import { TASK_ERROR_CODES } from './errors';
import { OUTPUT_FORMATS } from './formats';
import { toolRequestSchema } from './options';
import { quotaSchema } from './quota';

export const INSTALL_ID_HEADER = 'x-install-id';

export const TASK_STATES = ['draft', 'queued', 'processing', 'done', 'failed'] as const;

export const NOTICES = [
  'target_not_met',
  'low_quality',
  'quality_reduced',
  'already_optimized',
  'downscaled',
  'animation_dropped',
  'dpi_unsupported',
  'location_removed',
] as const;

export const taskOutputSchema = z.object({
  format: z.enum(OUTPUT_FORMATS),
  mimeType: z.string(),
  sizeBytes: z.number().int(),
  width: z.number().int().optional(),
  height: z.number().int().optional(),
  notices: z.array(z.enum(NOTICES)),
});

export const uploadResponseSchema = z.object({ taskId: z.uuid() });
export const startTaskRequestSchema = z.object({ taskId: z.uuid() }).and(toolRequestSchema);
export const startTaskResponseSchema = z.object({ taskId: z.uuid(), quota: quotaSchema });

export const taskStatusSchema = z.object({
  state: z.enum(TASK_STATES),
  progress: z.number().min(0).max(1),
  outputUrl: z.string().optional(),
  output: taskOutputSchema.optional(),
  errorCode: z.enum(TASK_ERROR_CODES).optional(),
  failedTaskId: z.uuid().optional(),
});

export type TaskState = (typeof TASK_STATES)[number];
export type Notice = (typeof NOTICES)[number];
export type TaskOutput = z.infer<typeof taskOutputSchema>;
export type StartTaskRequest = z.infer<typeof startTaskRequestSchema>;
export type StartTaskResponse = z.infer<typeof startTaskResponseSchema>;
export type TaskStatus = z.infer<typeof taskStatusSchema>;
