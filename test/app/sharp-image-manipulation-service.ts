import { randomUUID } from 'node:crypto';
import { rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';

import sharp, { type Sharp } from 'sharp';

import type { FileService } from '@/services/file-service';
import type { DecodedImage, ImageManipulationService } from '@/services/image-manipulation-service';

async function createDecodedImage(pipeline: Sharp, files: FileService): Promise<DecodedImage> {
  const { data, info } = await pipeline.ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const { width, height } = info;
  let isReleased = false;

  function readImage(): Sharp {
    if (isReleased) throw new Error('The image was used after release');
    return sharp(data, { raw: { width, height, channels: 4 } });
  }

  return {
    width,
    height,
    async transform({ crop, isFlipped = false, quarterTurns = 0, resize }) {
      const cropped = readImage();
      if (crop) cropped.extract({ left: crop.x, top: crop.y, width: crop.width, height: crop.height });
      // sharp orders the steps of one pipeline by its own rules, so the crop is a pipeline of its own.
      const raw = { width: crop?.width ?? width, height: crop?.height ?? height, channels: 4 } as const;
      const oriented = sharp(await cropped.raw().toBuffer(), { raw })
        .flop(isFlipped)
        .rotate(90 * quarterTurns);
      return createDecodedImage(resize ? oriented.resize({ ...resize, fit: 'fill' }) : oriented, files);
    },
    samplePixels: (dimensions) =>
      readImage()
        .resize({ ...dimensions, fit: 'fill' })
        .raw()
        .toBuffer(),
    async save(destinationPath, format, quality) {
      const temporaryPath = join(tmpdir(), `pixmill-${randomUUID()}`);
      await (format === 'png' ? readImage().png() : readImage().jpeg({ quality: Math.round(quality * 100) })).toFile(
        temporaryPath,
      );
      await files.importFile(pathToFileURL(temporaryPath).href, destinationPath).finally(() => rm(temporaryPath));
    },
    release() {
      isReleased = true;
    },
  };
}

/** Decodes and transforms real pixels in Node. */
export function createSharpImageManipulationService(files: FileService): ImageManipulationService {
  return {
    decodeImage: (path) => createDecodedImage(sharp(fileURLToPath(files.getUri(path)), { autoOrient: true }), files),
  };
}
