import type { PdfOptions } from '@pixmill/contract/options';
import {
  computeCompactDimensions,
  computePageLayout,
  MM_PER_INCH,
  type PageLayout,
} from '@pixmill/contract/pdf-layout';
import { computeResizedDimensions, type Dimensions } from '@pixmill/contract/resize';

import { isPhoto } from '../classify-image';
import { createQualityEncoder } from '../compress/quality-encoder';
import { searchQuality } from '../compress/search-quality';
import { copyImage } from '../copy-image';
import { encodeImage } from '../encode/encode-image';
import { createPipeline } from '../pipeline';
import { renderPipeline } from '../sharp-adapter';
import type { SourceImage } from '../types';
import { isHuffmanJpeg } from './jpeg-data';

const ORIGINAL_QUALITY = 90;
const SVG_DPI = 300;
const COMPACT_QUALITY_RANGE = { min: 25, max: 75 };
/** Keeps the largest document, of 20 pages, under 10 MB. */
const MAX_COMPACT_PAGE_BYTES = 480_000;

export interface Page {
  layout: PageLayout;
  format: 'jpg' | 'png';
  data: Buffer;
}

/** Returns the geometry of the page for `source`, and its image as a file without location that a PDF can embed. */
export async function preparePage(source: SourceImage, options: PdfOptions, signal: AbortSignal): Promise<Page> {
  const layout = computePageLayout({ width: source.width, height: source.height, dpi: source.metadata.dpi }, options);
  if (source.format !== 'jpg' && source.format !== 'heic' && !(await isPhoto(source, signal))) {
    const size = source.format === 'svg' && options.pageSize !== 'fit' ? computeSvgDimensions(source, layout) : source;
    return { layout, format: 'png', data: await encodeGraphic(source, size, signal) };
  }
  const data =
    options.imageQuality === 'compact'
      ? await encodeCompactPhoto(source, computeCompactDimensions(source, layout), signal)
      : await encodeOriginalPhoto(source, signal);
  return { layout, format: 'jpg', data };
}

/** An SVG's own dimensions, such as an icon's 24 px, say nothing about its detail. */
function computeSvgDimensions(source: Dimensions, layout: PageLayout): Dimensions {
  const width = Math.ceil((layout.image.width / MM_PER_INCH) * SVG_DPI);
  return computeResizedDimensions(source, { width, keepAspect: true });
}

/** Returns an opaque 8-bit sRGB PNG, whose compressed data PDFKit embeds as it is. */
async function encodeGraphic(source: SourceImage, size: Dimensions, signal: AbortSignal): Promise<Buffer> {
  // BMP has the capabilities of such an image: no alpha, no animation and no ICC profile.
  const pipeline = createPipeline(source, { format: 'bmp', size }).png({ adaptiveFiltering: true });
  return (await renderPipeline(pipeline, signal)).data;
}

async function encodeOriginalPhoto(source: SourceImage, signal: AbortSignal): Promise<Buffer> {
  if (source.format === 'jpg') {
    const { data } = await copyImage(source, {}, signal);
    // PDF readers do not decode arithmetic-coded or lossless JPEG.
    if (isHuffmanJpeg(data)) return data;
  }
  return (await encodeImage(source, { format: 'jpg', quality: ORIGINAL_QUALITY }, signal)).data;
}

async function encodeCompactPhoto(source: SourceImage, size: Dimensions, signal: AbortSignal): Promise<Buffer> {
  if (source.format === 'jpg' && size.width === source.width && source.sizeBytes <= MAX_COMPACT_PAGE_BYTES) {
    return encodeOriginalPhoto(source, signal);
  }
  const encoder = await createQualityEncoder({ ...source, frameCount: 1 }, size, { codec: { format: 'jpg' }, signal });
  return (await searchQuality(encoder, COMPACT_QUALITY_RANGE, MAX_COMPACT_PAGE_BYTES)).data;
}
