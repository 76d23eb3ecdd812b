export const CONVERT_FORMATS = ['jpg', 'png', 'webp', 'avif', 'gif', 'svg', 'bmp', 'tiff', 'ico', 'eps'] as const;
export const OUTPUT_FORMATS = [...CONVERT_FORMATS, 'pdf'] as const;
export const IMAGE_INPUT_FORMATS = ['heic', 'jpg', 'png', 'gif', 'webp', 'avif', 'tiff', 'bmp', 'ico', 'svg'] as const;
export const VIDEO_FORMATS = ['mp4', 'mov', 'webm'] as const;
export const INPUT_FORMATS = [...IMAGE_INPUT_FORMATS, ...VIDEO_FORMATS] as const;

export type ConvertFormat = (typeof CONVERT_FORMATS)[number];
export type OutputFormat = (typeof OUTPUT_FORMATS)[number];
export type ImageInputFormat = (typeof IMAGE_INPUT_FORMATS)[number];
export type VideoFormat = (typeof VIDEO_FORMATS)[number];
export type InputFormat = (typeof INPUT_FORMATS)[number];
/** Every format value is also the format's file extension. */
export type FileFormat = InputFormat | OutputFormat;

export const MIME_TYPES: Record<FileFormat, string> = {
  heic: 'image/heic',
  jpg: 'image/jpeg',
  png: 'image/png',
  gif: 'image/gif',
  webp: 'image/webp',
  avif: 'image/avif',
  tiff: 'image/tiff',
  bmp: 'image/bmp',
  ico: 'image/vnd.microsoft.icon',
  svg: 'image/svg+xml',
  eps: 'application/postscript',
  pdf: 'application/pdf',
  mp4: 'video/mp4',
  mov: 'video/quicktime',
  webm: 'video/webm',
};

export interface FormatCapabilities {
  alpha: boolean;
  animation: boolean;
  icc: boolean;
  dpi: boolean;
  /** The largest width or height in px that the encoder writes. */
  maxSide: number;
  /** Present only if the format takes a `quality` option. */
  defaultQuality?: number;
}

const UNLIMITED = Number.POSITIVE_INFINITY;

export const FORMAT_CAPABILITIES: Record<ConvertFormat, FormatCapabilities> = {
  jpg: { alpha: false, animation: false, icc: true, dpi: true, maxSide: 65_500, defaultQuality: 85 },
  png: { alpha: true, animation: false, icc: true, dpi: true, maxSide: UNLIMITED },
  webp: { alpha: true, animation: true, icc: true, dpi: true, maxSide: 16_383, defaultQuality: 80 },
  avif: { alpha: true, animation: false, icc: true, dpi: true, maxSide: 16_384, defaultQuality: 55 },
  gif: { alpha: true, animation: true, icc: false, dpi: false, maxSide: 65_535 },
  svg: { alpha: true, animation: false, icc: false, dpi: false, maxSide: UNLIMITED },
  bmp: { alpha: false, animation: false, icc: false, dpi: true, maxSide: UNLIMITED },
  tiff: { alpha: true, animation: false, icc: true, dpi: true, maxSide: UNLIMITED },
  ico: { alpha: true, animation: false, icc: false, dpi: false, maxSide: UNLIMITED },
  eps: { alpha: false, animation: false, icc: false, dpi: true, maxSide: 65_500 },
};

export function isImageInputFormat(format: string): format is ImageInputFormat {
  return IMAGE_INPUT_FORMATS.some((candidate) => candidate === format);
}

export function isVideoFormat(format: string): format is VideoFormat {
  return VIDEO_FORMATS.some((candidate) => candidate === format);
}
