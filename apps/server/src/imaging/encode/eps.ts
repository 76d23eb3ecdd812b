import type { SourceImage } from '../types';
import type { EncoderOptions } from './encoder';
import { encodeJpeg } from './sharp-formats';

const POINTS_PER_INCH = 72;

/** Wraps a baseline sRGB JPEG in a Level 2 EPS whose bounding box is the image's print size. */
export async function encodeEps(source: SourceImage, options: EncoderOptions, signal: AbortSignal): Promise<Buffer> {
  const jpeg = await encodeJpeg(source, options, signal);
  const { width, height } = options.size;
  const dpi = options.dpi ?? source.metadata.dpi ?? POINTS_PER_INCH;
  const pageSize = [width, height].map((side) => Number(((side * POINTS_PER_INCH) / dpi).toFixed(3)));
  const drawOperator = 'drawImage\n';
  const prolog = [
    '%!PS-Adobe-3.0 EPSF-3.0',
    `%%BoundingBox: 0 0 ${pageSize.map(Math.ceil).join(' ')}`,
    `%%HiResBoundingBox: 0 0 ${pageSize.join(' ')}`,
    '%%Creator: Pixmill',
    '%%LanguageLevel: 2',
    '%%DocumentData: Binary',
    '%%EndComments',
    'save 4 dict begin',
    `${pageSize.join(' ')} scale`,
    '/DeviceRGB setcolorspace',
    // SubFileDecode limits the decoder to the JPEG's bytes, and flushfile skips those that it leaves unread.
    '/drawImage {',
    `  /jpegData currentfile ${jpeg.length} () /SubFileDecode filter def`,
    `  << /ImageType 1 /Width ${width} /Height ${height} /BitsPerComponent 8 /Decode [0 1 0 1 0 1]`,
    `     /ImageMatrix [${width} 0 0 -${height} 0 ${height}] /DataSource jpegData /DCTDecode filter >> image`,
    '  jpegData status { jpegData flushfile } if',
    '} def',
    `%%BeginData: ${drawOperator.length + jpeg.length} Binary Bytes`,
    drawOperator,
  ];
  const trailer = ['', '%%EndData', 'end restore', 'showpage', '%%EOF', ''];
  return Buffer.concat([Buffer.from(prolog.join('\n')), jpeg, Buffer.from(trailer.join('\n'))]);
}
