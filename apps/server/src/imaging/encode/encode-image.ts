import type { ConvertFormat } from '@pixmill/contract/formats';
import { DEFAULT_ICO_SIZE } from '@pixmill/contract/options';

import { selectMetadata } from '../metadata/select-metadata';
import { writeMetadata } from '../metadata/write-metadata';
import { getOutputNotices } from '../output';
import type { EncodedImage, SourceImage } from '../types';
import { encodeAvif } from './avif';
import { encodeBmp } from './bmp';
import type { EncodeOptions, Encoder } from './encoder';
import { encodeEps } from './eps';
import { encodeIco } from './ico';
import { encodePng } from './png';
import { encodeGif, encodeJpeg, encodeTiff, encodeWebp } from './sharp-formats';
import { encodeSvg } from './svg';

const ENCODERS: Record<ConvertFormat, Encoder> = {
  jpg: encodeJpeg,
  png: encodePng,
  webp: encodeWebp,
  avif: encodeAvif,
  gif: encodeGif,
  svg: encodeSvg,
  bmp: encodeBmp,
  tiff: encodeTiff,
  ico: encodeIco,
  eps: encodeEps,
};

/** Encodes `source` with the settings that favour speed, and adds the metadata allowlist. */
export async function encodeImage(
  source: SourceImage,
  options: EncodeOptions,
  signal: AbortSignal,
): Promise<EncodedImage> {
  const { format, icoSize = DEFAULT_ICO_SIZE } = options;
  const { width, height } = format === 'ico' ? { width: icoSize, height: icoSize } : (options.size ?? source);
  const encoded = await ENCODERS[format](source, { ...options, size: { width, height } }, signal);
  const data = writeMetadata(encoded, format, selectMetadata(source, options));
  return { data, format, width, height, notices: getOutputNotices(source, format, options.keepLocation) };
}
