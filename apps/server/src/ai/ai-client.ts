import type { Dimensions } from '@pixmill/contract/resize';
import { z } from 'zod';

import { TaskError } from '../imaging/task-error';
import type { AiEnvironment } from './environment';
import { convertRequestError, createProtocolClient } from './protocol-client';
import { sanitizePrompt } from './sanitize-prompt';

interface ImageRequest {
  prompt: string;
  dimensions: Dimensions;
  /** The image to edit, as a PNG of `dimensions`. Without it, the model generates a new image. */
  sourcePng?: Buffer;
  signal: AbortSignal;
}

export interface AiClient {
  /** The side in px of the square image for which the model was trained. */
  nativeSide: number;
  /** Returns the bytes that the model sent, not yet validated. Rejects with `TaskError` or the signal's reason. */
  requestImage(request: ImageRequest): Promise<Buffer>;
}

const imageResponseSchema = z.object({ data: z.tuple([z.object({ b64_json: z.string() })], z.unknown()) });
const moderationResponseSchema = z.object({ results: z.array(z.object({ flagged: z.boolean() })).min(1) });

/** Returns undefined without `AI_BASE_URL`: the SDK would otherwise fall back to a hosted service. */
export function createAiClient(environment: AiEnvironment): AiClient | undefined {
  if (!environment.AI_BASE_URL) return undefined;
  const { images } = createProtocolClient(environment.AI_BASE_URL, environment.AI_API_KEY);
  const moderations = environment.AI_MODERATION_BASE_URL
    ? createProtocolClient(environment.AI_MODERATION_BASE_URL, environment.AI_MODERATION_API_KEY).moderations
    : undefined;

  async function moderatePrompt(prompt: string, signal: AbortSignal): Promise<void> {
    if (!moderations) return;
    const response = await moderations.create({ input: prompt, model: environment.AI_MODERATION_MODEL }, { signal });
    if (moderationResponseSchema.parse(response).results.some(({ flagged }) => flagged)) {
      throw new TaskError('CONTENT_REFUSED', 'the moderation server flagged the prompt');
    }
  }

  function sendImageRequest({ prompt, dimensions, sourcePng, signal }: ImageRequest): Promise<unknown> {
    const size = `${dimensions.width}x${dimensions.height}`;
    const parameters = { prompt, size, n: 1, response_format: 'b64_json' } as const;
    if (!sourcePng) return images.generate({ ...parameters, model: environment.AI_MODEL }, { signal });
    const image = new File([new Uint8Array(sourcePng)], 'image.png', { type: 'image/png' });
    return images.edit({ ...parameters, image, model: environment.AI_EDIT_MODEL ?? environment.AI_MODEL }, { signal });
  }

  async function requestImage(request: ImageRequest): Promise<Buffer> {
    const prompt = sanitizePrompt(request.prompt);
    if (!prompt) throw new TaskError('CONTENT_REFUSED', 'prompt contains only reserved characters');
    try {
      await moderatePrompt(prompt, request.signal);
      const response = imageResponseSchema.parse(await sendImageRequest({ ...request, prompt }));
      return Buffer.from(response.data[0].b64_json, 'base64');
    } catch (error) {
      request.signal.throwIfAborted();
      throw convertRequestError(error);
    }
  }

  return { nativeSide: environment.AI_IMAGE_SIDE, requestImage };
}
