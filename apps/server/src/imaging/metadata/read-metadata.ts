import { isUtf8 } from 'node:buffer';

import readExif from 'exif-reader';
import { z } from 'zod';

import type { LoadedImage } from '../decode/image-header';
import type { GpsLocation, SourceImage } from '../types';

/** Keeps the EXIF block far below the 64 KB of a JPEG segment. */
const MAX_TEXT_LENGTH = 2000;
/** The largest value of JFIF's density fields. */
const MAX_DPI = 65_535;
/** The factor from each EXIF ResolutionUnit to DPI: 2 is inches and 3 is centimetres. */
const DPI_FACTORS: Record<number, number> = { 2: 1, 3: 2.54 };
const XMP_LOCATION_FIELD = /(?:Latitude|Longitude)\s*[=>]/;

/** A field with an unexpected type is dropped on its own: bad metadata does not fail a task. */
function createLenientSchema<Schema extends z.ZodType>(schema: Schema): z.ZodCatch<z.ZodOptional<Schema>> {
  return schema.optional().catch(undefined);
}

// exif-reader returns text that is not ASCII as a buffer.
const textSchema = createLenientSchema(
  z.union([z.string(), z.instanceof(Buffer).transform(decodeText)]).transform(trimText),
);
const numberSchema = createLenientSchema(z.number());
const degreesSchema = z
  .tuple([z.number(), z.number(), z.number()])
  .transform(([degrees, minutes, seconds]) => degrees + minutes / 60 + seconds / 3600);

const exifSchema = z.object({
  Image: createLenientSchema(
    z.object({
      Make: textSchema,
      Model: textSchema,
      Artist: textSchema,
      Copyright: textSchema,
      XResolution: numberSchema,
      ResolutionUnit: numberSchema,
    }),
  ),
  Photo: createLenientSchema(
    z.object({ DateTimeOriginal: createLenientSchema(z.date()), OffsetTimeOriginal: textSchema }),
  ),
  GPSInfo: createLenientSchema(
    z.object({
      GPSLatitude: degreesSchema,
      GPSLatitudeRef: textSchema,
      GPSLongitude: degreesSchema,
      GPSLongitudeRef: textSchema,
      GPSAltitude: createLenientSchema(z.number().min(0).max(1_000_000)),
      GPSAltitudeRef: numberSchema,
    }),
  ),
});
type Exif = z.infer<typeof exifSchema>;

/** Extracts the allowlisted fields. */
export function readMetadata(
  image: Pick<LoadedImage, 'exif' | 'xmp' | 'dpi'>,
): Pick<SourceImage, 'metadata' | 'hasLocation'> {
  const { Image, Photo, GPSInfo } = parseExif(image.exif);
  const xmp = image.xmp?.toString() ?? '';
  const location = [getExifLocation(GPSInfo), getXmpLocation(xmp)].find(
    (candidate) => candidate && Math.abs(candidate.latitude) <= 90 && Math.abs(candidate.longitude) <= 180,
  );
  const exifDpi = Math.round((Image?.XResolution ?? 0) * (DPI_FACTORS[Image?.ResolutionUnit ?? 2] ?? 0));
  return {
    metadata: {
      captureDate: Photo?.DateTimeOriginal && formatExifDate(Photo.DateTimeOriginal),
      captureOffset: Photo?.OffsetTimeOriginal,
      make: Image?.Make,
      model: Image?.Model,
      artist: Image?.Artist,
      copyright: Image?.Copyright,
      dpi: [image.dpi, exifDpi].find((dpi) => dpi !== undefined && dpi >= 1 && dpi <= MAX_DPI),
      location,
    },
    hasLocation: location !== undefined || XMP_LOCATION_FIELD.test(xmp),
  };
}

function parseExif(exif: Buffer | undefined): Exif {
  try {
    return exif ? exifSchema.parse(readExif(exif)) : {};
  } catch {
    return {};
  }
}

function getExifLocation(gps: Exif['GPSInfo']): GpsLocation | undefined {
  if (!gps) return undefined;
  return {
    latitude: gps.GPSLatitudeRef === 'S' ? -gps.GPSLatitude : gps.GPSLatitude,
    longitude: gps.GPSLongitudeRef === 'W' ? -gps.GPSLongitude : gps.GPSLongitude,
    altitude: gps.GPSAltitude && (gps.GPSAltitudeRef === 1 ? -gps.GPSAltitude : gps.GPSAltitude),
  };
}

function getXmpLocation(xmp: string): GpsLocation | undefined {
  const [latitude, longitude] = ['GPSLatitude', 'GPSLongitude'].map((name) => {
    // An attribute or an element, as `DDD,MM.mmK` or `DDD,MM,SSK`.
    const match = new RegExp(`exif:${name}(?:=["']|>)(\\d+),([\\d.]+)(?:,([\\d.]+))?([NSEW])`).exec(xmp);
    if (!match) return undefined;
    const degrees = Number(match[1]) + Number(match[2]) / 60 + Number(match[3] ?? 0) / 3600;
    return match[4] === 'S' || match[4] === 'W' ? -degrees : degrees;
  });
  return latitude === undefined || longitude === undefined ? undefined : { latitude, longitude };
}

/** exif-reader parses the camera's local time as UTC, so the UTC fields are the original text. */
function formatExifDate(date: Date): string {
  return date.toISOString().slice(0, 19).replaceAll('-', ':').replace('T', ' ');
}

/** EXIF specifies ASCII; in practice other text is UTF-8 or Latin-1. */
function decodeText(bytes: Buffer): string {
  return bytes.toString(isUtf8(bytes) ? 'utf8' : 'latin1');
}

function trimText(text: string): string | undefined {
  return text.slice(0, MAX_TEXT_LENGTH).replaceAll('\0', ' ').trim() || undefined;
}
