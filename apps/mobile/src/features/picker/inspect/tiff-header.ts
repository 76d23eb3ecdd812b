import { CENTIMETERS_PER_INCH, type Header, type ReadRange, readText, tolerateTruncation } from './header';

const TAGS = { width: 256, height: 257, orientation: 274, xResolution: 282, resolutionUnit: 296 };
const TYPES = { short: 3, long: 4, rational: 5 };
const RESOLUTION_UNITS = { inch: 2, centimeter: 3 };
const ENTRY_SIZE = 12;
const CLASSIC_TIFF_VERSION = 42;
const EXIF_IDENTIFIER = 'Exif\0\0';

/** Reads the first directory of the TIFF structure at `startOffset`. BigTIFF gives an empty header. */
export async function readTiffHeader(readRange: ReadRange, startOffset = 0): Promise<Header> {
  const fileHeader = await readRange(startOffset, 8);
  const isLittleEndian = readText(fileHeader, 0, 2) === 'II';
  if (fileHeader.getUint16(2, isLittleEndian) !== CLASSIC_TIFF_VERSION) return {};
  const directoryOffset = startOffset + fileHeader.getUint32(4, isLittleEndian);
  const entryCount = (await readRange(directoryOffset, 2)).getUint16(0, isLittleEndian);
  const entries = await readRange(directoryOffset + 2, entryCount * ENTRY_SIZE);

  async function readTag(tag: number): Promise<number | undefined> {
    for (let offset = 0; offset + ENTRY_SIZE <= entries.byteLength; offset += ENTRY_SIZE) {
      if (entries.getUint16(offset, isLittleEndian) !== tag) continue;
      const type = entries.getUint16(offset + 2, isLittleEndian);
      if (type === TYPES.short) return entries.getUint16(offset + 8, isLittleEndian);
      const value = entries.getUint32(offset + 8, isLittleEndian);
      if (type === TYPES.long) return value;
      if (type !== TYPES.rational) return undefined;
      const fraction = await readRange(startOffset + value, 8);
      return fraction.getUint32(0, isLittleEndian) / fraction.getUint32(4, isLittleEndian);
    }
    return undefined;
  }

  async function readDpi(): Promise<number | undefined> {
    const resolution = await readTag(TAGS.xResolution);
    const unit = (await readTag(TAGS.resolutionUnit)) ?? RESOLUTION_UNITS.inch;
    if (unit === RESOLUTION_UNITS.inch) return resolution;
    return resolution && unit === RESOLUTION_UNITS.centimeter ? resolution * CENTIMETERS_PER_INCH : undefined;
  }

  return {
    width: await readTag(TAGS.width),
    height: await readTag(TAGS.height),
    orientation: await readTag(TAGS.orientation),
    dpi: await readDpi(),
  };
}

/** Reads the EXIF block at `offset`, with or without its identifier. A damaged block gives no values. */
export async function readExif(readRange: ReadRange, offset: number): Promise<Pick<Header, 'orientation' | 'dpi'>> {
  const identifier = readText(await readRange(offset, EXIF_IDENTIFIER.length), 0, EXIF_IDENTIFIER.length);
  const tiffOffset = identifier === EXIF_IDENTIFIER ? offset + EXIF_IDENTIFIER.length : offset;
  const { orientation, dpi } = await tolerateTruncation(readTiffHeader(readRange, tiffOffset));
  return { orientation, dpi };
}
