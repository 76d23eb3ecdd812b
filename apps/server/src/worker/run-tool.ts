import type { ToolRequest } from '@pixmill/contract/options';
import type { TaskOutput } from '@pixmill/contract/tasks';

import type { AiClient } from '../ai/ai-client';
import { editImage } from '../ai/edit-image';
import { generateImage } from '../ai/generate-image';
import { compressImage } from '../imaging/compress/compress-image';
import { convertImage } from '../imaging/convert';
import { createPdf } from '../imaging/pdf/create-pdf';
import { resizeImage } from '../imaging/resize';
import { TaskError } from '../imaging/task-error';
import type { OperationContext } from '../imaging/types';
import { createGif } from '../imaging/video/create-gif';

/** Writes the result of `request` to `context.outputPath`. */
export type RunTool = (request: ToolRequest, inputPaths: string[], context: OperationContext) => Promise<TaskOutput>;

export function createToolRunner(aiClient: AiClient | undefined): RunTool {
  function requireAiClient(): AiClient {
    if (!aiClient) throw new TaskError('AI_UNAVAILABLE', 'this worker has no AI_BASE_URL');
    return aiClient;
  }

  return async ({ tool, options }, inputPaths, context) => {
    if (tool === 'text_to_image') return generateImage(requireAiClient(), options, context);

    const [inputPath] = inputPaths;
    if (inputPath === undefined) throw new Error(`tool ${tool} needs an input, but inputPaths is empty`);
    switch (tool) {
      case 'convert':
        return convertImage(inputPath, options, context);
      case 'compress':
        return compressImage(inputPath, options, context);
      case 'resize':
        return resizeImage(inputPath, options, context);
      case 'pdf':
        return createPdf(inputPaths, options, context);
      case 'video_gif':
        return createGif(inputPath, options, context);
      case 'ai_edit':
        return editImage(requireAiClient(), inputPath, options, context);
    }
  };
}
