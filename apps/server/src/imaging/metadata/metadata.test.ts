import readExif from 'exif-reader';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { readFixture, runOperation, type TestOutput } from '../../../../../test/fixtures/imaging-harness';
import { convertImage } from '../convert';
import { resizeImage } from '../resize';
import { encodeExif } from './exif';
import { readMetadata } from './read-metadata';

const EXIF_FORMATS = ['jpg', 'png', 'webp', 'avif', 'tiff'] as const;
const LOCATED_FIXTURES = [...EXIF_FORMATS, 'heic', 'gif'].map((extension) => `gps.${extension}`);

async function readOutputExif({ format, data }: TestOutput): Promise<Partial<ReturnType<typeof readExif>>> {
  const exif = format === 'tiff' ? data : (await sharp(data).metadata()).exif;
  return exif ? readExif(exif) : {};
}

async function expectNoPrivateMetadata(output: TestOutput): Promise<void> {
  expect((await readOutputExif(output)).GPSInfo).toBeUndefined();
  expect(output.data.toString('latin1')).not.toMatch(/GPSLatitude|SERIAL-123|private comment/);
}

describe('location', () => {
  it.each(EXIF_FORMATS)('is removed by a conversion to %s', async (format) => {
    const output = await runOperation(convertImage, 'gps.jpg', { format });

    await expectNoPrivateMetadata(output);
    expect(output.notices).toEqual(['location_removed']);
  });

  it.each(LOCATED_FIXTURES)('is removed from %s when only the DPI changes', async (name) => {
    await expectNoPrivateMetadata(await runOperation(resizeImage, name, { dpi: 300, keepAspect: true }));
  });

  it.each(LOCATED_FIXTURES)('is reported as removed from %s', async (name) => {
    expect((await runOperation(convertImage, name, { format: 'jpg' })).notices).toEqual(['location_removed']);
  });

  it('is removed with the video that a motion photo appends', async () => {
    const input = Buffer.concat([await readFixture('gps.jpg'), await readFixture('30fps.mp4')]);

    const { data } = await runOperation(resizeImage, input, { dpi: 300, keepAspect: true });

    expect(data.includes('ftyp')).toBe(false);
  });

  it.each(EXIF_FORMATS)('is kept in %s with keepLocation', async (format) => {
    const output = await runOperation(convertImage, 'gps.jpg', { format, keepLocation: true });

    expect(output.notices).toEqual([]);
    expect((await readOutputExif(output)).GPSInfo).toMatchObject({
      GPSLatitude: [48, 51, 0],
      GPSLatitudeRef: 'N',
      GPSLongitude: [2, 17, 24],
      GPSLongitudeRef: 'E',
    });
  });

  it('is reported as removed despite keepLocation if the format cannot store it', async () => {
    const output = await runOperation(convertImage, 'gps.jpg', { format: 'bmp', keepLocation: true });

    expect(output.notices).toEqual(['location_removed']);
  });

  it('keeps its sign in the southern and western hemispheres and below sea level', () => {
    const location = { latitude: -33.5, longitude: -70.25, altitude: -12.5 };

    expect(readMetadata({ exif: encodeExif({ location }) }).metadata.location).toEqual(location);
  });

  it('is read from XMP if EXIF has none', () => {
    const xmp = Buffer.from('<rdf:Description exif:GPSLatitude="33,30.0S" exif:GPSLongitude="70,15,0W"/>');

    expect(readMetadata({ xmp }).metadata.location).toEqual({ latitude: -33.5, longitude: -70.25 });
  });
});

describe('allowlist', () => {
  it.each(EXIF_FORMATS)('keeps the capture date, camera, artist and copyright in %s', async (format) => {
    const exif = await readOutputExif(await runOperation(convertImage, 'gps.jpg', { format }));

    expect(exif).toMatchObject({
      Image: { Make: 'Acme', Model: 'Model 7', Artist: Buffer.from('Zoë Example\0'), Copyright: 'CC0' },
      Photo: { DateTimeOriginal: new Date('2020-01-02T03:04:05Z'), OffsetTimeOriginal: '+02:00' },
    });
  });

  it.each(['gps.heic', 'gps.png', 'gps.webp', 'gps.avif', 'gps.tiff'])('reads the capture date of %s', async (name) => {
    const exif = await readOutputExif(await runOperation(convertImage, name, { format: 'jpg' }));

    expect(exif.Photo?.DateTimeOriginal).toEqual(new Date('2020-01-02T03:04:05Z'));
  });

  it.each([...EXIF_FORMATS, 'bmp'] as const)('keeps 300 DPI through %s', async (format) => {
    const intermediate = await runOperation(convertImage, 'dpi-300.jpg', { format });

    const { data } = await runOperation(convertImage, intermediate.data, { format: 'jpg' });

    expect((await sharp(data).metadata()).density).toBe(300);
  });

  it('adds no metadata to an image that has none', async () => {
    const { data } = await runOperation(convertImage, 'really-jpeg.HEIC', { format: 'png' });

    expect(data.toString('latin1')).not.toMatch(/eXIf|pHYs/);
  });

  it('ignores an EXIF block that cannot be parsed', () => {
    expect(readMetadata({ exif: Buffer.from('Exif\0\0XX') })).toEqual({ metadata: {}, hasLocation: false });
  });
});
