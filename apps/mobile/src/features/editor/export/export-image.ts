import type { Dimensions } from '@pixmill/contract/resize';

import type { DecodedImage, EncodedFormat, ImageTransform } from '@/services/image-manipulation-service';
import type { Services } from '@/services/services';

import { composeSession, type EditSession } from '../model/edit-session';
import { createRect } from '../model/geometry';
import type { TextMeasurements } from '../model/marks';
import { checkCaptureDimensions, findBlankTile, SAMPLE_DIMENSIONS } from './capture-checks';
import { computeExportLayout, type ExportLayout, type ExportTile } from './export-layout';

const OUTPUT_QUALITY = 0.95;
const INTERMEDIATE_QUALITY = 1;

/** The files of the tiles are storage paths. */
export interface SurfaceContent {
  surface: Dimensions;
  tiles: (ExportTile & { path: string })[];
}

export interface ExportRequest {
  services: Pick<Services, 'imageManipulation'>;
  session: EditSession;
  textMeasurements: TextMeasurements;
  pixelRatio: number;
  /** Receives the output and the intermediate files. The caller deletes it. */
  outputDirectory: string;
  /** Lays out `content` with its marks and captures it to a storage path. */
  captureSurface(content: SurfaceContent, destinationPath: string, format: EncodedFormat): Promise<void>;
}

export interface ExportedImage extends Dimensions {
  path: string;
  format: EncodedFormat;
}

/** Passes the image to `consume` and releases it afterwards. */
async function withImage<Result>(
  pendingImage: Promise<DecodedImage>,
  consume: (image: DecodedImage) => Promise<Result>,
): Promise<Result> {
  const image = await pendingImage;
  try {
    return await consume(image);
  } finally {
    image.release();
  }
}

/** Returns the cropped and rotated source. */
async function decodePicture({ services, session }: ExportRequest, output: Dimensions): Promise<DecodedImage> {
  const { crop, orientation } = composeSession(session);
  const transform: ImageTransform = { crop, ...orientation };
  const picture = await withImage(services.imageManipulation.decodeImage(session.source.path), (source) =>
    source.transform(transform),
  );
  const { width, height } = picture;
  if (width === output.width && height === output.height) return picture;
  picture.release();
  throw new Error(`The cropped image is ${width}x${height}; expected ${output.width}x${output.height}`);
}

async function exportWithMarks(
  request: ExportRequest,
  layout: ExportLayout,
  { path, format }: ExportedImage,
): Promise<void> {
  const { services, outputDirectory } = request;
  const tiles = layout.tiles.map((tile, index) => ({ ...tile, path: `${outputDirectory}/tile-${index}.${format}` }));
  // Each stage releases its pixels before the next one allocates its own.
  const expected = await withImage(decodePicture(request, layout.output), async (picture) => {
    for (const tile of tiles) {
      await withImage(picture.transform({ crop: tile.pixelRect }), (image) =>
        image.save(tile.path, format, INTERMEDIATE_QUALITY),
      );
    }
    return picture.samplePixels(SAMPLE_DIMENSIONS);
  });

  const capturePath = `${outputDirectory}/capture.${format}`;
  await request.captureSurface({ surface: layout.surface, tiles }, capturePath, format);

  const trimmedCapture = withImage(services.imageManipulation.decodeImage(capturePath), (capture) => {
    checkCaptureDimensions(capture, layout);
    return capture.transform({ crop: createRect(layout.output) });
  });
  await withImage(trimmedCapture, async (image) => {
    const captured = await image.samplePixels(SAMPLE_DIMENSIONS);
    const blankTile = findBlankTile({ expected, captured }, layout, request.textMeasurements);
    if (blankTile)
      throw new Error(`The capture is blank in the tile at x ${blankTile.pixelRect.x}, y ${blankTile.pixelRect.y}`);
    await image.save(path, format, OUTPUT_QUALITY);
  });
}

/** Writes the session's result at the source resolution, without metadata. Rejects rather than write less. */
export async function exportImage(request: ExportRequest): Promise<ExportedImage> {
  const { session, textMeasurements, pixelRatio, outputDirectory } = request;
  const layout = computeExportLayout(composeSession(session), textMeasurements, pixelRatio);
  const format = session.hasTransparency ? 'png' : 'jpg';
  const output: ExportedImage = { ...layout.output, format, path: `${outputDirectory}/output.${format}` };
  if (layout.tiles.some(({ marks }) => marks.length > 0)) await exportWithMarks(request, layout, output);
  else
    await withImage(decodePicture(request, layout.output), (picture) =>
      picture.save(output.path, format, OUTPUT_QUALITY),
    );
  return output;
}
