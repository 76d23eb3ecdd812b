import type { InputFormat } from '@pixmill/contract/formats';
import { fileTypeFromBuffer } from 'file-type';

import { readFileRange } from './file-range';
import { assertValidFile, runParser, TaskError } from './task-error';

/** Long enough for the comments and the DOCTYPE that drawing programs put before `<svg`. */
const HEAD_BYTES = 16_384;
/** The first start tag. Declarations and processing instructions start with `<!` and `<?`. */
const ROOT_ELEMENT = /^\s*(?:<[?!][^<]*)*<([\w:]+)/;
const XML_COMMENT = /<!--[\s\S]*?-->/g;

const FORMATS_BY_EXTENSION: Record<string, InputFormat> = {
  heic: 'heic',
  jpg: 'jpg',
  png: 'png',
  apng: 'png',
  gif: 'gif',
  webp: 'webp',
  avif: 'avif',
  tif: 'tiff',
  bmp: 'bmp',
  ico: 'ico',
  mp4: 'mp4',
  m4v: 'mp4',
  mov: 'mov',
  webm: 'webm',
};

interface DetectedFormat {
  format: InputFormat;
  /** True for an APNG or a HEIF image sequence, of which only the first image is decoded. */
  isSequence: boolean;
}

/** Detects the format from the file's bytes, never from its name. */
export async function detectFormat(path: string): Promise<DetectedFormat> {
  const head = await readFileRange(path, 0, HEAD_BYTES);
  assertValidFile(head.length > 0, 'The file is empty');
  const brands = runParser('ftyp box', () => readBrands(head));
  // file-type reads only the major brand, which can be the generic `mif1` or one that it takes for a video.
  if (brands.includes('avif')) return { format: 'avif', isSequence: brands.includes('avis') };
  if (brands.includes('mif1')) return { format: 'heic', isSequence: brands.includes('msf1') };

  const extension = await detectExtension(head);
  const format = FORMATS_BY_EXTENSION[extension ?? ''];
  if (format) return { format, isSequence: extension === 'apng' };
  if (isSvg(head)) return { format: 'svg', isSequence: false };
  throw new TaskError('UNSUPPORTED_FORMAT', `File type ${extension ?? 'unknown'} is not supported`);
}

function isSvg(head: Buffer): boolean {
  const rootName = ROOT_ELEMENT.exec(head.toString().replace(XML_COMMENT, ''))?.[1];
  return rootName?.split(':').at(-1) === 'svg';
}

function readBrands(head: Buffer): string[] {
  if (head.toString('latin1', 4, 8) !== 'ftyp') return [];
  return head.toString('latin1', 8, head.readUInt32BE(0)).match(/.{4}/gs) ?? [];
}

async function detectExtension(head: Buffer): Promise<string | undefined> {
  // file-type gives up on a PNG with a large chunk before IDAT and on a TIFF whose directory follows its pixels.
  const extension = await fileTypeFromBuffer(head).then(
    (fileType) => fileType?.ext,
    () => undefined,
  );
  const signature = head.toString('latin1', 0, 4);
  if (signature === '\x89PNG') return extension ?? 'png';
  return signature === 'II*\0' || signature === 'MM\0*' ? (extension ?? 'tif') : extension;
}
