import type { ToolRequest } from '@pixmill/contract/options';
import { computeResizedDimensions } from '@pixmill/contract/resize';
import { isAiTool } from '@pixmill/contract/tools';

import type { FileInfo } from '../imaging/types';

/** Each queue has its own concurrency limit in every worker, so that no kind of task can take another's slots. */
export const QUEUE_NAMES = ['image', 'large', 'video', 'ai'] as const;
export type QueueName = (typeof QUEUE_NAMES)[number];

export interface QueueSelection {
  queueName: QueueName;
  /** Lower values run first within the queue. */
  priority: number;
}

export const PRIORITIES = { recovered: 0, quick: 1, normal: 2, slow: 3 } as const;

/** Above the 48 and 50 MP of phone cameras, whose batches should use every core. */
const LARGE_PIXEL_COUNT = 64_000_000;
const QUICK_PIXEL_COUNT = 2_000_000;

/** Returns the pixel count of the input or of its output, whichever is greater. */
function computePeakPixelCount(request: ToolRequest, input: FileInfo): number {
  const output = request.tool === 'resize' ? computeResizedDimensions(input, request.options) : input;
  return Math.max(input.width * input.height, output.width * output.height) * input.frameCount;
}

export function selectQueue(request: ToolRequest, inputs: readonly FileInfo[]): QueueSelection {
  if (isAiTool(request.tool)) return { queueName: 'ai', priority: PRIORITIES.normal };
  if (request.tool === 'video_gif') return { queueName: 'video', priority: PRIORITIES.normal };

  const pixelCount = Math.max(...inputs.map((input) => computePeakPixelCount(request, input)));
  const queueName = pixelCount > LARGE_PIXEL_COUNT ? 'large' : 'image';
  const isTraced = request.tool === 'convert' && request.options.format === 'svg';
  if (isTraced || inputs.length > 1) return { queueName, priority: PRIORITIES.slow };
  return { queueName, priority: pixelCount <= QUICK_PIXEL_COUNT ? PRIORITIES.quick : PRIORITIES.normal };
}
