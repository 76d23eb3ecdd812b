import {
  encodeDirectory,
  encodeTiffHeader,
  FIELD_TYPES,
  TAGS,
  TIFF_HEADER_BYTES,
  type TiffEntry,
} from '../containers/tiff';
import type { GpsLocation, ImageMetadata } from '../types';

/** Precedes the TIFF header in a JPEG segment and in a HEIF item. */
export const EXIF_IDENTIFIER = Buffer.from('Exif\0\0');

const EXIF_VERSION = Buffer.from('0232');
const RESOLUTION_UNIT_INCH = 2;
const GPS_TAGS = {
  version: 0,
  latitudeRef: 1,
  latitude: 2,
  longitudeRef: 3,
  longitude: 4,
  altitudeRef: 5,
  altitude: 6,
};
const GPS_VERSION = [2, 3, 0, 0];
/** The denominator of arc seconds and meters. */
const GPS_PRECISION = 1000;

/** Returns `metadata` as an EXIF block, starting at its TIFF header, or undefined if it has no field. */
export function encodeExif(metadata: ImageMetadata): Buffer | undefined {
  const entries = createExifEntries(metadata);
  if (entries.length === 0) return undefined;
  return Buffer.concat([encodeTiffHeader(TIFF_HEADER_BYTES, true), encodeDirectory(entries, TIFF_HEADER_BYTES, true)]);
}

/** Like `encodeExif`, for a format with a resolution field of its own: DPI alone needs no EXIF block. */
export function encodeOptionalExif(metadata: ImageMetadata): Buffer | undefined {
  return createExifEntries({ ...metadata, dpi: undefined }).length > 0 ? encodeExif(metadata) : undefined;
}

export function createExifEntries(metadata: ImageMetadata): TiffEntry[] {
  const { dpi, orientation = 1, captureDate, location } = metadata;
  const entries = [
    ...createTextEntries(TAGS.make, metadata.make),
    ...createTextEntries(TAGS.model, metadata.model),
    ...createTextEntries(TAGS.artist, metadata.artist),
    ...createTextEntries(TAGS.copyright, metadata.copyright),
  ];
  if (orientation !== 1) entries.push({ tag: TAGS.orientation, type: FIELD_TYPES.short, values: [orientation] });
  if (dpi !== undefined) {
    entries.push(
      { tag: TAGS.xResolution, type: FIELD_TYPES.rational, values: [dpi, 1] },
      { tag: TAGS.yResolution, type: FIELD_TYPES.rational, values: [dpi, 1] },
      { tag: TAGS.resolutionUnit, type: FIELD_TYPES.short, values: [RESOLUTION_UNIT_INCH] },
    );
  }
  if (captureDate !== undefined) {
    const dateEntries = [
      { tag: TAGS.exifVersion, type: FIELD_TYPES.undefined, values: EXIF_VERSION },
      ...createTextEntries(TAGS.dateTimeOriginal, captureDate),
      ...createTextEntries(TAGS.offsetTimeOriginal, metadata.captureOffset),
    ];
    entries.push({ tag: TAGS.exifDirectory, entries: dateEntries });
  }
  if (location) entries.push({ tag: TAGS.gpsDirectory, entries: createGpsEntries(location) });
  return entries;
}

function createTextEntries(tag: number, text: string | undefined): TiffEntry[] {
  return text === undefined ? [] : [{ tag, type: FIELD_TYPES.ascii, values: Buffer.from(`${text}\0`) }];
}

function createGpsEntries({ latitude, longitude, altitude }: GpsLocation): TiffEntry[] {
  const { byte, rational } = FIELD_TYPES;
  const entries: TiffEntry[] = [
    { tag: GPS_TAGS.version, type: byte, values: GPS_VERSION },
    ...createTextEntries(GPS_TAGS.latitudeRef, latitude < 0 ? 'S' : 'N'),
    { tag: GPS_TAGS.latitude, type: rational, values: splitDegrees(latitude) },
    ...createTextEntries(GPS_TAGS.longitudeRef, longitude < 0 ? 'W' : 'E'),
    { tag: GPS_TAGS.longitude, type: rational, values: splitDegrees(longitude) },
  ];
  if (altitude !== undefined) {
    entries.push(
      { tag: GPS_TAGS.altitudeRef, type: byte, values: [altitude < 0 ? 1 : 0] },
      {
        tag: GPS_TAGS.altitude,
        type: rational,
        values: [Math.round(Math.abs(altitude) * GPS_PRECISION), GPS_PRECISION],
      },
    );
  }
  return entries;
}

/** Returns the magnitude of `angle` as three rationals: degrees, minutes and seconds. */
function splitDegrees(angle: number): number[] {
  const unitsPerMinute = 60 * GPS_PRECISION;
  const units = Math.round(Math.abs(angle) * 60 * unitsPerMinute);
  const minutes = Math.floor(units / unitsPerMinute);
  return [Math.floor(minutes / 60), 1, minutes % 60, 1, units % unitsPerMinute, GPS_PRECISION];
}
