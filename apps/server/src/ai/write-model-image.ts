import { writeFile } from 'node:fs/promises';

import { MIME_TYPES } from '@pixmill/contract/formats';
import { DEFAULT_BACKGROUND_COLOR } from '@pixmill/contract/options';
import type { Dimensions } from '@pixmill/contract/resize';
import type { TaskOutput } from '@pixmill/contract/tasks';
import { fileTypeFromBuffer } from 'file-type';
import sharp from 'sharp';

import { TaskError } from '../imaging/task-error';

const ACCEPTED_MIME_TYPES = [MIME_TYPES.png, MIME_TYPES.jpg, MIME_TYPES.webp];
const MAX_MODEL_PIXEL_COUNT = 8192 * 8192;
const JPEG_QUALITY = 92;
const ASPECT_RATIO_TOLERANCE = 0.01;

interface OutputGeometry {
  dimensions: Dimensions;
  /** The size to which the model's input was stretched. A reply of that shape is stretched back; others are cropped. */
  stretchedDimensions?: Dimensions;
}

function hasSameAspectRatio(first: Dimensions, second: Dimensions): boolean {
  return Math.abs((first.width * second.height) / (first.height * second.width) - 1) <= ASPECT_RATIO_TOLERANCE;
}

async function encodeJpeg(modelImage: Buffer, { dimensions, stretchedDimensions }: OutputGeometry): Promise<Buffer> {
  const mimeType = (await fileTypeFromBuffer(modelImage))?.mime ?? 'unknown';
  if (!ACCEPTED_MIME_TYPES.includes(mimeType)) throw new Error(`mimeType ${mimeType} is not PNG, JPEG or WEBP`);
  const image = sharp(modelImage, { limitInputPixels: MAX_MODEL_PIXEL_COUNT });
  const isStretched = stretchedDimensions && hasSameAspectRatio(await image.metadata(), stretchedDimensions);
  return image
    .resize({ ...dimensions, fit: isStretched ? 'fill' : 'cover' })
    .flatten({ background: DEFAULT_BACKGROUND_COLOR })
    .jpeg({ quality: JPEG_QUALITY, chromaSubsampling: '4:4:4' })
    .toBuffer();
}

/** Re-encodes a model's reply, which proves that it is a whole image and drops the parameters that servers embed. */
export async function writeModelImage(
  modelImage: Buffer,
  geometry: OutputGeometry,
  outputPath: string,
): Promise<TaskOutput> {
  const jpeg = await encodeJpeg(modelImage, geometry).catch((cause: unknown) => {
    throw new TaskError('AI_UNAVAILABLE', 'b64_json of the model server is not a decodable image', { cause });
  });
  await writeFile(outputPath, jpeg);
  return { format: 'jpg', mimeType: MIME_TYPES.jpg, sizeBytes: jpeg.byteLength, ...geometry.dimensions, notices: [] };
}
