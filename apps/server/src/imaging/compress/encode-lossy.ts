import type { ConvertFormat } from '@pixmill/contract/formats';
import type { Sharp } from 'sharp';

import { isPhoto } from '../classify-image';
import { openSharp, renderPipeline } from '../sharp-adapter';
import type { SourceImage } from '../types';

type LossyFormat = Extract<ConvertFormat, 'jpg' | 'png' | 'webp' | 'avif' | 'gif' | 'tiff'>;

export interface Codec {
  format: LossyFormat;
  /** Present if the image is made smaller by reducing its colours. */
  palette?: 'photo' | 'graphic';
}

/** Dithering hides banding in a photo but costs many bytes, so it fades out towards this quality. */
const MIN_DITHERED_QUALITY = 40;
/** A colourful photo needs all 256 colours for libimagequant's quality 25, so its scale is bent towards 0. */
const PHOTO_QUALITY_EXPONENT = 2.4;
/** At quality 0, a GIF pixel that differs from the previous frame by at most this much is left unchanged. */
const MAX_INTER_FRAME_ERROR = 24;

/** Returns how `source` is compressed. A TIFF holds JPEG data if it is an opaque photo, and otherwise fewer colours. */
export async function selectCodec(source: SourceImage, signal: AbortSignal): Promise<Codec> {
  const format = getOutputFormat(source);
  if (format === 'jpg' || format === 'webp' || format === 'avif') return { format };
  const palette = (await isPhoto(source, signal)) ? 'photo' : 'graphic';
  return format === 'tiff' && palette === 'photo' && !source.hasAlpha ? { format } : { format, palette };
}

function getOutputFormat({ format, hasAlpha }: SourceImage): LossyFormat {
  if (format === 'heic' || format === 'bmp') return hasAlpha ? 'png' : 'jpg';
  return format === 'svg' || format === 'ico' ? 'png' : format;
}

/** Encodes `pipeline` with the settings that favour size. Consumes `pipeline`. */
export async function encodeLossy(
  pipeline: Sharp,
  codec: Codec,
  quality: number,
  signal: AbortSignal,
): Promise<Buffer> {
  return (await renderPipeline(await addEncoder(pipeline, codec, quality, signal), signal)).data;
}

async function addEncoder(pipeline: Sharp, codec: Codec, quality: number, signal: AbortSignal): Promise<Sharp> {
  switch (codec.format) {
    case 'jpg':
      return pipeline.jpeg({ quality, mozjpeg: true });
    case 'webp':
      return pipeline.webp({ quality, effort: 4 });
    case 'avif':
      return pipeline.avif({ quality, chromaSubsampling: '4:2:0', effort: 1 });
    case 'png':
      return addPaletteEncoder(pipeline, codec, quality);
    case 'gif':
      return addGifEncoder(pipeline, codec, quality, signal);
    case 'tiff':
      if (!codec.palette) return pipeline.tiff({ compression: 'jpeg', quality });
      return (await quantize(pipeline, codec, quality, signal))
        .keepIccProfile()
        .tiff({ compression: 'deflate', predictor: 'none' });
  }
}

/** Writes a PNG with the fewest colours that reach `quality`. */
function addPaletteEncoder(pipeline: Sharp, { format, palette }: Codec, quality: number): Sharp {
  const isDithered = palette === 'photo' && format !== 'gif' && quality > MIN_DITHERED_QUALITY;
  return pipeline.png({
    palette: true,
    quality: palette === 'photo' ? Math.ceil(100 * (quality / 100) ** PHOTO_QUALITY_EXPONENT) : quality,
    // Even libimagequant's lowest quality keeps dozens of colours. sharp rounds other counts up to 256.
    colours: quality <= 2 ? 4 : quality <= 7 ? 16 : 256,
    dither: isDithered ? (quality - MIN_DITHERED_QUALITY) / (100 - MIN_DITHERED_QUALITY) : 0,
    effort: palette === 'photo' ? 2 : 7,
    compressionLevel: format === 'png' ? 8 : 1,
  });
}

/** Reduces the colours for a format whose own encoder has no continuous control over them. */
async function quantize(pipeline: Sharp, codec: Codec, quality: number, signal: AbortSignal): Promise<Sharp> {
  return openSharp((await renderPipeline(addPaletteEncoder(pipeline, codec, quality), signal)).data);
}

async function addGifEncoder(pipeline: Sharp, codec: Codec, quality: number, signal: AbortSignal): Promise<Sharp> {
  const { pages = 1, delay, loop } = await pipeline.metadata();
  // The quantized image holds the frames one below the other, so all of them share one palette.
  const { data, info } = await renderPipeline((await quantize(pipeline, codec, quality, signal)).raw(), signal);
  const { width, height, channels } = info;
  return openSharp(data, { raw: { width, height, channels, pageHeight: height / pages }, animated: true }).gif({
    delay,
    loop,
    keepDuplicateFrames: true,
    interFrameMaxError: MAX_INTER_FRAME_ERROR * (1 - quality / 100),
    dither: 0,
    effort: 1,
  });
}
