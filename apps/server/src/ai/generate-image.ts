import { ASPECT_SHAPES } from '@pixmill/contract/aspects';
import type { TextToImageOptions } from '@pixmill/contract/options';
import { computeResizedDimensions } from '@pixmill/contract/resize';
import type { TaskOutput } from '@pixmill/contract/tasks';

import type { OperationContext } from '../imaging/types';
import type { AiClient } from './ai-client';
import { computeModelDimensions } from './model-dimensions';
import { writeModelImage } from './write-model-image';

/** Generates an image from `prompt` and crops it to exactly `aspect`. */
export async function generateImage(
  client: AiClient,
  { prompt, aspect }: TextToImageOptions,
  { outputPath, signal }: OperationContext,
): Promise<TaskOutput> {
  const modelDimensions = computeModelDimensions(ASPECT_SHAPES[aspect], client.nativeSide);
  const modelImage = await client.requestImage({ prompt, dimensions: modelDimensions, signal });
  const dimensions = computeResizedDimensions(ASPECT_SHAPES[aspect], { ...modelDimensions, keepAspect: true });
  return writeModelImage(modelImage, { dimensions }, outputPath);
}
