import type { InputFormat } from '@pixmill/contract/formats';

/** Matched in order against the first bytes, decoded as Latin-1. */
const SIGNATURES: [InputFormat, RegExp][] = [
  ['jpg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG/],
  ['gif', /^GIF8/],
  ['webp', /^RIFF.{4}WEBP/s],
  ['tiff', /^(II\*|MM.\*)/s],
  ['bmp', /^BM/],
  ['avif', /^.{4}ftypavi/s],
  ['heic', /^.{4}ftyp(hei|mif|msf)/s],
  ['mov', /^.{4}ftypqt/s],
  ['mp4', /^.{4}ftyp/s],
  ['svg', /<svg/],
];

export function detectFormat(bytes: Buffer): InputFormat | undefined {
  const header = bytes.subarray(0, 512).toString('latin1');
  return SIGNATURES.find(([, signature]) => signature.test(header))?.[0];
}
