import { readSharpMetadata } from '../sharp-adapter';
import { removeJpegIccProfile } from './jpeg-data';

type Matrix = [number, number, number, number, number, number];

interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** By EXIF orientation: maps a PDF image's unit square, whose y axis points up, to the upright top-down unit square. */
const UPRIGHT_MATRIX: Matrix = [1, 0, 0, -1, 0, 1];
const ORIENTATION_MATRICES: Record<number, Matrix> = {
  2: [-1, 0, 0, -1, 1, 1],
  3: [-1, 0, 0, 1, 1, 0],
  4: [1, 0, 0, 1, 0, 0],
  5: [0, 1, -1, 0, 1, 0],
  6: [0, 1, 1, 0, 0, 0],
  7: [0, -1, 1, 0, 0, 1],
  8: [0, -1, -1, 0, 1, 1],
};

/** By channel count: the PDF colour space, and the signature in the header of a matching ICC profile. */
const COLOR_SPACES: Record<number, { name: string; iccSignature: string }> = {
  1: { name: 'DeviceGray', iccSignature: 'GRAY' },
  3: { name: 'DeviceRGB', iccSignature: 'RGB ' },
  4: { name: 'DeviceCMYK', iccSignature: 'CMYK' },
};
/** CMYK JPEGs store inverted values. */
const CMYK_DECODE = [1, 0, 1, 0, 1, 0, 1, 0];
const IMAGE_NAME = 'Photo';

/**
 * Draws the JPEG file `data` into `rectangle` (in pt) on the current page, without re-encoding it. PDF readers ignore
 * the ICC profile inside a JPEG and PDFKit's `image` declares none, so it moves to an ICCBased colour space.
 */
export async function drawJpeg(document: PDFKit.PDFDocument, data: Buffer, rectangle: Rectangle): Promise<void> {
  const { width, height, channels, icc, orientation = 1 } = await readSharpMetadata(data);
  const image = document.ref({
    Type: 'XObject',
    Subtype: 'Image',
    Width: width,
    Height: height,
    BitsPerComponent: 8,
    Filter: 'DCTDecode',
    ColorSpace: createColorSpace(document, channels, icc),
    ...(channels === 4 && { Decode: CMYK_DECODE }),
  });
  image.end(removeJpegIccProfile(data));

  document.page.xobjects[IMAGE_NAME] = image;
  document
    .save()
    .transform(rectangle.width, 0, 0, rectangle.height, rectangle.x, rectangle.y)
    .transform(...(ORIENTATION_MATRICES[orientation] ?? UPRIGHT_MATRIX))
    .addContent(`/${IMAGE_NAME} Do`)
    .restore();
}

function createColorSpace(document: PDFKit.PDFDocument, channelCount: number, iccProfile: Buffer | undefined): unknown {
  const colorSpace = COLOR_SPACES[channelCount];
  if (iccProfile?.toString('latin1', 16, 20) !== colorSpace?.iccSignature) return colorSpace?.name;
  const profile = document.ref({ N: channelCount, Alternate: colorSpace?.name });
  profile.end(iccProfile);
  return ['ICCBased', profile];
}
