import UPNG from '@pdf-lib/upng';
import type { Dimensions } from '@pixmill/contract/resize';
import { File } from 'expo-file-system';
import { ImageManipulator, type ImageManipulatorContext, type ImageRef, SaveFormat } from 'expo-image-manipulator';

import type { FileService } from '@/services/file-service';
import type { DecodedImage, ImageManipulationService, ImageTransform } from '@/services/image-manipulation-service';

async function renderContext(context: ImageManipulatorContext): Promise<ImageRef> {
  try {
    return await context.renderAsync();
  } finally {
    context.release();
  }
}

/** Android resizes bilinearly, which skips source pixels below a factor of 0.5, so each step at most halves a side. */
function addResizeSteps(context: ImageManipulatorContext, source: Dimensions, target: Dimensions): void {
  let { width, height } = source;
  while (width !== target.width || height !== target.height) {
    width = Math.max(target.width, Math.ceil(width / 2));
    height = Math.max(target.height, Math.ceil(height / 2));
    context.resize({ width, height });
  }
}

function transformImage(image: ImageRef, transform: ImageTransform): Promise<ImageRef> {
  const { crop, isFlipped, quarterTurns = 0, resize } = transform;
  const context = ImageManipulator.manipulate(image);
  if (crop) context.crop({ originX: crop.x, originY: crop.y, width: crop.width, height: crop.height });
  if (isFlipped) context.flip('horizontal');
  if (quarterTurns !== 0) context.rotate(quarterTurns * 90);
  if (resize) {
    const { width, height } = crop ?? image;
    addResizeSteps(context, quarterTurns % 2 === 0 ? { width, height } : { width: height, height: width }, resize);
  }
  return renderContext(context);
}

/** The manipulator has no pixel access, so the pixels go through a temporary PNG file. */
async function readPixels(image: ImageRef): Promise<Uint8Array> {
  const file = new File((await image.saveAsync({ format: SaveFormat.PNG })).uri);
  try {
    const [frame] = UPNG.toRGBA8(UPNG.decode(await file.arrayBuffer()));
    if (!frame) throw new Error(`The PNG at uri ${file.uri} has no frame`);
    return new Uint8Array(frame);
  } finally {
    file.delete();
  }
}

function createDecodedImage(image: ImageRef, files: FileService): DecodedImage {
  return {
    width: image.width,
    height: image.height,
    transform: async (transform) => createDecodedImage(await transformImage(image, transform), files),
    async samplePixels(dimensions) {
      const sample = await transformImage(image, { resize: dimensions });
      try {
        return await readPixels(sample);
      } finally {
        sample.release();
      }
    },
    async save(destinationPath, format, quality) {
      const saveFormat = format === 'png' ? SaveFormat.PNG : SaveFormat.JPEG;
      const { uri } = await image.saveAsync({ format: saveFormat, compress: quality });
      try {
        await files.importFile(uri, destinationPath);
      } finally {
        new File(uri).delete();
      }
    },
    release: () => image.release(),
  };
}

export function createImageManipulationService(files: FileService): ImageManipulationService {
  return {
    async decodeImage(path) {
      return createDecodedImage(await renderContext(ImageManipulator.manipulate(files.getUri(path))), files);
    },
  };
}
