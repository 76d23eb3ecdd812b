import type { AiEditOptions } from '@pixmill/contract/options';
import { limitLongSide } from '@pixmill/contract/resize';
import type { TaskOutput } from '@pixmill/contract/tasks';

import { openImage } from '../imaging/open-image';
import { createPipeline } from '../imaging/pipeline';
import { renderPipeline } from '../imaging/sharp-adapter';
import type { OperationContext } from '../imaging/types';
import type { AiClient } from './ai-client';
import { computeModelDimensions } from './model-dimensions';
import { writeModelImage } from './write-model-image';

/**
 * Sends the model an upright sRGB PNG without metadata. The PNG is stretched to the model's size and the reply is
 * stretched back, so the output has the input's aspect ratio and nothing is cropped.
 */
export async function editImage(
  client: AiClient,
  inputPath: string,
  { prompt }: AiEditOptions,
  { outputPath, signal }: OperationContext,
): Promise<TaskOutput> {
  const source = await openImage(inputPath, signal);
  const modelDimensions = computeModelDimensions(source, client.nativeSide);
  const dimensions = limitLongSide(source, Math.max(modelDimensions.width, modelDimensions.height));
  // JPG's capabilities give one opaque 8-bit frame; the protocol would read transparency as a mask.
  const pipeline = createPipeline(source, { format: 'jpg', size: modelDimensions, convertToSrgb: true });
  const { data: sourcePng } = await renderPipeline(pipeline.toColourspace('srgb').png({ compressionLevel: 1 }), signal);
  const modelImage = await client.requestImage({ prompt, dimensions: modelDimensions, sourcePng, signal });
  return writeModelImage(modelImage, { dimensions, stretchedDimensions: modelDimensions }, outputPath);
}
