import type { InputFormat } from '@pixmill/contract/formats';

/** Matched in order against the start of a file as Latin-1 text. */
const SIGNATURES: [InputFormat, RegExp][] = [
  ['jpg', /^\xff\xd8\xff/],
  ['png', /^\x89PNG\r\n/],
  ['gif', /^GIF8[79]a/],
  ['webp', /^RIFF[^]{4}WEBP/],
  ['tiff', /^(II[*+]\0|MM\0[*+])/],
  ['bmp', /^BM[^]{13}\0\0\0/],
  ['avif', /^[^]{4}ftyp(avif|avis|(mif1|msf1|miaf)([^]{4}){1,6}avi[fs])/],
  ['heic', /^[^]{4}ftyp(hei[cxms]|hev[cx]|mif1|msf1)/],
  ['mov', /^[^]{4}(ftypqt {2}|moov|mdat|wide)/],
  ['mp4', /^[^]{4}ftyp(iso|mp4|avc1|M4V|3g|dash|mmp4|MSNV|XAVC)/],
  ['webm', /^\x1a\x45\xdf\xa3[^]{0,64}webm/],
  ['ico', /^\0\0\x01\0[^\0]/],
  ['svg', /^(\xef\xbb\xbf)?\s*(<(\?xml|!--|!DOCTYPE svg)[^]*)?<svg[\s>]/],
];

/** Returns the format that the first bytes of a file identify, or undefined if it is not supported. */
export function detectFormat(prefixText: string): InputFormat | undefined {
  return SIGNATURES.find(([, signature]) => signature.test(prefixText))?.[0];
}
