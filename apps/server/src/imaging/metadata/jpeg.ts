import { encodeUint16BE } from '../containers/integers';
import { assertValidFile } from '../task-error';
import type { ImageMetadata } from '../types';
import { encodeExif, encodeOptionalExif, EXIF_IDENTIFIER } from './exif';

const MARKER_PREFIX = 0xff;
const MARKERS = { rst0: 0xd0, rst7: 0xd7, eoi: 0xd9, sos: 0xda, app0: 0xe0, app1: 0xe1, app2: 0xe2, app14: 0xee };
const SOI_BYTES = 2;
/** The marker and the length that precede a segment's payload. */
const SEGMENT_HEADER_BYTES = 4;
const JFIF_VERSION = [1, 1];
const JFIF_UNITS = { none: 0, inch: 1 };

interface Segment {
  marker: number;
  /** From the marker on; for a scan, including its entropy-coded data. */
  bytes: Buffer;
}

export function writeJpegMetadata(data: Buffer, metadata: ImageMetadata): Buffer {
  const segments = [...readSegments(data)];
  // JFIF declares YCbCr, so it is not added to a file whose Adobe segment declares the colour transform.
  const hasJfif = segments.some(isJfif) || (metadata.dpi !== undefined && !segments.some(isAdobe));
  const exif = hasJfif ? encodeOptionalExif(metadata) : encodeExif(metadata);
  return Buffer.concat([
    data.subarray(0, SOI_BYTES),
    ...(hasJfif ? [encodeJfifSegment(metadata.dpi)] : []),
    ...(exif ? [encodeSegment(MARKERS.app1, [EXIF_IDENTIFIER, exif])] : []),
    ...segments.filter(isImageSegment).map(({ bytes }) => bytes),
  ]);
}

/** Yields the segments up to the first EOI, after which come gain maps and the video of a motion photo. */
export function* readSegments(data: Buffer): Generator<Segment> {
  for (let offset = findMarker(data, SOI_BYTES); ;) {
    const marker = data.readUInt8(offset + 1);
    if (marker === MARKERS.eoi) return yield { marker, bytes: data.subarray(offset, offset + 2) };
    const payloadEnd = offset + 2 + data.readUInt16BE(offset + 2);
    const nextOffset = findMarker(data, payloadEnd);
    yield { marker, bytes: data.subarray(offset, marker === MARKERS.sos ? nextOffset : payloadEnd) };
    offset = nextOffset;
  }
}

/** Returns the offset of the next marker, skipping stuffed zeros, fill bytes and restart markers. */
function findMarker(data: Buffer, start: number): number {
  for (let offset = data.indexOf(MARKER_PREFIX, start); ; offset = data.indexOf(MARKER_PREFIX, offset + 1)) {
    const code = data[offset + 1];
    assertValidFile(offset >= 0 && code !== undefined, 'The JPEG ends before its EOI marker');
    if (code !== 0 && code !== MARKER_PREFIX && (code < MARKERS.rst0 || code > MARKERS.rst7)) return offset;
  }
}

/** The markers from APP0 up are application data and comments; of those, decoding needs only two. */
function isImageSegment(segment: Segment): boolean {
  return segment.marker < MARKERS.app0 || isAdobe(segment) || isIccSegment(segment);
}

export function isIccSegment(segment: Segment): boolean {
  return hasIdentifier(segment, MARKERS.app2, 'ICC_PROFILE\0');
}

function isJfif(segment: Segment): boolean {
  return hasIdentifier(segment, MARKERS.app0, 'JFIF\0');
}

function isAdobe(segment: Segment): boolean {
  return hasIdentifier(segment, MARKERS.app14, 'Adobe');
}

function hasIdentifier({ marker, bytes }: Segment, expectedMarker: number, identifier: string): boolean {
  const end = SEGMENT_HEADER_BYTES + identifier.length;
  return marker === expectedMarker && bytes.toString('latin1', SEGMENT_HEADER_BYTES, end) === identifier;
}

function encodeJfifSegment(dpi: number | undefined): Buffer {
  const thumbnailSize = Buffer.from([0, 0]);
  return encodeSegment(MARKERS.app0, [
    Buffer.from('JFIF\0'),
    Buffer.from([...JFIF_VERSION, dpi === undefined ? JFIF_UNITS.none : JFIF_UNITS.inch]),
    encodeUint16BE(dpi ?? 1, dpi ?? 1),
    thumbnailSize,
  ]);
}

function encodeSegment(marker: number, parts: Buffer[]): Buffer {
  const payload = Buffer.concat(parts);
  return Buffer.concat([Buffer.from([MARKER_PREFIX, marker]), encodeUint16BE(payload.length + 2), payload]);
}
