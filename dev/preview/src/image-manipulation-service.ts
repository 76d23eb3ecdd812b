import { MIME_TYPES } from '@pixmill/contract/formats';
import type { Dimensions } from '@pixmill/contract/resize';

import type { DecodedImage, ImageManipulationService, ImageTransform } from '@/services/image-manipulation-service';

import type { BlobStorage } from './blob-storage';

type CanvasContext = OffscreenCanvasRenderingContext2D;

function createContext({ width, height }: Dimensions): CanvasContext {
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error(`Cannot create a canvas of width ${width} and height ${height}`);
  return context;
}

/** Decodes the image at `uri`, upright, into a new canvas. */
export async function drawImageToCanvas(uri: string): Promise<OffscreenCanvas> {
  const image = new Image();
  await new Promise((resolve, reject) => {
    image.onload = resolve;
    image.onerror = () => reject(new Error(`Cannot decode the image at uri ${uri.slice(0, 100)}`));
    image.src = uri;
  });
  const context = createContext({ width: image.naturalWidth, height: image.naturalHeight });
  context.drawImage(image, 0, 0);
  return context.canvas;
}

function drawTransformed(source: OffscreenCanvas, transform: ImageTransform): CanvasContext {
  const { isFlipped, quarterTurns = 0, resize } = transform;
  const { x, y, width, height } = transform.crop ?? { x: 0, y: 0, width: source.width, height: source.height };
  const rotated = quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width };
  const output = resize ?? rotated;
  const context = createContext(output);
  context.imageSmoothingEnabled = resize !== undefined;
  context.imageSmoothingQuality = 'high';
  context.translate(output.width / 2, output.height / 2);
  context.scale(output.width / rotated.width, output.height / rotated.height);
  context.rotate((quarterTurns * Math.PI) / 2);
  context.scale(isFlipped ? -1 : 1, 1);
  context.drawImage(source, x, y, width, height, -width / 2, -height / 2, width, height);
  return context;
}

function createDecodedImage(canvas: OffscreenCanvas, storage: BlobStorage): DecodedImage {
  return {
    width: canvas.width,
    height: canvas.height,
    transform: async (transform) => createDecodedImage(drawTransformed(canvas, transform).canvas, storage),
    async samplePixels(dimensions) {
      const context = drawTransformed(canvas, { resize: dimensions });
      return new Uint8Array(context.getImageData(0, 0, dimensions.width, dimensions.height).data.buffer);
    },
    async save(destinationPath, format, quality) {
      await storage.writeBlob(destinationPath, await canvas.convertToBlob({ type: MIME_TYPES[format], quality }));
    },
    release() {
      canvas.width = 0;
    },
  };
}

export function createImageManipulationService(storage: BlobStorage): ImageManipulationService {
  return { decodeImage: async (path) => createDecodedImage(await drawImageToCanvas(storage.getUri(path)), storage) };
}
