import { MARGIN_MM_RANGE } from './limits';
import type { PdfOptions } from './options';
import type { Dimensions } from './resize';

export const MM_PER_INCH = 25.4;
/** The resolution on the page to which the `compact` image quality reduces a photo. */
const COMPACT_DPI = 200;
/** Cameras write 72 regardless of the sensor, so it says nothing about the intended print size. */
const NOMINAL_CAMERA_DPI = 72;
const DEFAULT_PRINT_DPI = 300;
/** PDF readers support pages of up to 200 inches a side; this leaves room for the largest margins. */
const MAX_IMAGE_SIDE_MM = 200 * MM_PER_INCH - 2 * MARGIN_MM_RANGE.max;

const PORTRAIT_PAGE_SIZES_MM = {
  a4: { width: 210, height: 297 },
  letter: { width: 215.9, height: 279.4 },
  a3: { width: 297, height: 420 },
};

/** The displayed dimensions in px of a page's image, and the resolution that its file declares. */
export interface PageImage extends Dimensions {
  dpi?: number;
}

export type PageOptions = Pick<PdfOptions, 'pageSize' | 'orientation' | 'marginMm'>;

interface Size {
  width: number;
  height: number;
}

/** All lengths are in mm, measured from the top left corner of the page. */
export interface PageLayout {
  page: Size;
  /** The requested margin, reduced to `computeMaxMarginMm` if it exceeds it. */
  marginMm: number;
  image: Size & { x: number; y: number };
}

function computePrintSize(image: PageImage): Size {
  const dpi = !image.dpi || Math.round(image.dpi) === NOMINAL_CAMERA_DPI ? DEFAULT_PRINT_DPI : image.dpi;
  const mmPerPixel = Math.min(MM_PER_INCH / dpi, MAX_IMAGE_SIDE_MM / Math.max(image.width, image.height));
  return { width: image.width * mmPerPixel, height: image.height * mmPerPixel };
}

function computePageSize(image: PageImage, { pageSize, orientation, marginMm }: PageOptions): Size {
  if (pageSize === 'fit') {
    const { width, height } = computePrintSize(image);
    return { width: width + 2 * marginMm, height: height + 2 * marginMm };
  }
  const { width, height } = PORTRAIT_PAGE_SIZES_MM[pageSize];
  const isLandscape = orientation === 'auto' ? image.width > image.height : orientation === 'landscape';
  return isLandscape ? { width: height, height: width } : { width, height };
}

/** Returns the largest whole margin in mm that is at most a quarter of the resulting page's shorter side. */
export function computeMaxMarginMm(image: PageImage, pageSize: PdfOptions['pageSize']): number {
  const { width, height } = computePageSize(image, { pageSize, orientation: 'auto', marginMm: 0 });
  // A `fit` page grows with its margins: margin <= (side + 2 * margin) / 4 is margin <= side / 2.
  const limitMm = Math.min(width, height) / (pageSize === 'fit' ? 2 : 4);
  return Math.min(MARGIN_MM_RANGE.max, Math.floor(limitMm));
}

/** Returns the page, with the image centred and fitted inside the margins. A `fit` page ignores `orientation`. */
export function computePageLayout(image: PageImage, options: PageOptions): PageLayout {
  const marginMm = Math.min(options.marginMm, computeMaxMarginMm(image, options.pageSize));
  const page = computePageSize(image, { ...options, marginMm });
  const mmPerPixel = Math.min((page.width - 2 * marginMm) / image.width, (page.height - 2 * marginMm) / image.height);
  const width = image.width * mmPerPixel;
  const height = image.height * mmPerPixel;
  return { page, marginMm, image: { x: (page.width - width) / 2, y: (page.height - height) / 2, width, height } };
}

/** Returns the dimensions in px that give `image` `COMPACT_DPI` in `layout`; never enlarges. */
export function computeCompactDimensions(image: Dimensions, layout: PageLayout): Dimensions {
  const scale = Math.min(1, ((layout.image.width / MM_PER_INCH) * COMPACT_DPI) / image.width);
  return { width: Math.max(1, Math.round(image.width * scale)), height: Math.max(1, Math.round(image.height * scale)) };
}
