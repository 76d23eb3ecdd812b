import { isIccSegment, readSegments } from '../metadata/jpeg';

const SOI = Buffer.from([0xff, 0xd8]);
/** The start-of-frame markers of baseline, extended and progressive JPEG with Huffman coding. */
const HUFFMAN_FRAME_MARKERS = [0xc0, 0xc1, 0xc2];

export function isHuffmanJpeg(data: Buffer): boolean {
  return [...readSegments(data)].some(({ marker }) => HUFFMAN_FRAME_MARKERS.includes(marker));
}

export function removeJpegIccProfile(data: Buffer): Buffer {
  const segments = [...readSegments(data)].filter((segment) => !isIccSegment(segment));
  return Buffer.concat([SOI, ...segments.map(({ bytes }) => bytes)]);
}
