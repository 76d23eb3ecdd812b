import type { PdfOptions } from '@pixmill/contract/options';
import {
  computeCompactDimensions,
  computeMaxMarginMm,
  computePageLayout,
  type PageImage,
  type PageOptions,
} from '@pixmill/contract/pdf-layout';

import { getDimensions } from '@/features/picker/get-dimensions';
import type { InputFile } from '@/features/picker/input-file';

/** Assumed for a file whose header gives no dimensions: a 12 MP portrait photo. */
const FALLBACK_DIMENSIONS = { width: 3024, height: 4032 };
const LETTER_REGIONS = ['US', 'CA'];
const PAGE_OVERHEAD_BYTES = 1500;
const COMPACT_BYTES_PER_PIXEL = 0.09;
/** The size of a page relative to its file, for the formats that a PDF cannot embed as they are. */
const REENCODED_SIZE_RATIOS: Partial<Record<InputFile['format'], number>> = {
  heic: 1.5,
  avif: 1.2,
  bmp: 0.1,
  tiff: 0.2,
};

export const MARGIN_PRESETS_MM = { none: 0, small: 10, large: 20 } as const;

export function getFirstPdfOptions(regionCode: string | undefined): PdfOptions {
  return {
    pageSize: LETTER_REGIONS.includes(regionCode ?? '') ? 'letter' : 'a4',
    orientation: 'auto',
    marginMm: MARGIN_PRESETS_MM.small,
    combine: true,
    imageQuality: 'compact',
    order: [],
  };
}

export function getPageImage(file: InputFile): PageImage {
  return { ...(getDimensions(file) ?? FALLBACK_DIMENSIONS), dpi: file.dpi };
}

/** Returns the page that allows the smallest margin, if `marginMm` exceeds a quarter of that page's shorter side. */
export function findMarginViolation(
  files: readonly InputFile[],
  { pageSize, marginMm }: Pick<PdfOptions, 'pageSize' | 'marginMm'>,
): { pageIndex: number; maxMarginMm: number } | undefined {
  const limitsMm = files.map((file) => computeMaxMarginMm(getPageImage(file), pageSize));
  const maxMarginMm = Math.min(...limitsMm);
  return marginMm > maxMarginMm ? { pageIndex: limitsMm.indexOf(maxMarginMm), maxMarginMm } : undefined;
}

/** Returns `files` with the one at `fromIndex` moved to `toIndex`. */
export function movePage(files: readonly InputFile[], fromIndex: number, toIndex: number): InputFile[] {
  const reorderedFiles = [...files];
  reorderedFiles.splice(toIndex, 0, ...reorderedFiles.splice(fromIndex, 1));
  return reorderedFiles;
}

function estimateImageBytes(file: InputFile, options: PageOptions & Pick<PdfOptions, 'imageQuality'>): number {
  const originalBytes = file.sizeBytes * (REENCODED_SIZE_RATIOS[file.format] ?? 1);
  if (options.imageQuality !== 'compact') return originalBytes;
  const image = getPageImage(file);
  const { width, height } = computeCompactDimensions(image, computePageLayout(image, options));
  return Math.min(originalBytes, width * height * COMPACT_BYTES_PER_PIXEL);
}

/** Returns the approximate size in bytes of all pages together. */
export function estimatePdfBytes(
  files: readonly InputFile[],
  options: PageOptions & Pick<PdfOptions, 'imageQuality'>,
): number {
  return Math.round(files.reduce((sum, file) => sum + PAGE_OVERHEAD_BYTES + estimateImageBytes(file, options), 0));
}
