import { readFileSync } from 'node:fs';

import type { ConvertFormat } from '@pixmill/contract/formats';
import fc from 'fast-check';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { getFixturePath } from '../../../../test/fixtures/fixture-paths';
import { getInputPath, runOperation } from '../../../../test/fixtures/imaging-harness';
import { isLosslessWebp } from './containers/webp';
import { convertImage } from './convert';
import { inspectFile } from './inspect-file';
import { encodeExif } from './metadata/exif';
import { readMetadata } from './metadata/read-metadata';
import { writeMetadata } from './metadata/write-metadata';
import { TaskError } from './task-error';

const SEED = 20_240_601;
const INPUT_ERROR_CODES = ['CORRUPT_FILE', 'UNSUPPORTED_FORMAT', 'FILE_TOO_LARGE'];
/** The structures that the parsers read are within this distance of the start or the end of a fixture. */
const HEADER_BYTES = 700;

/** Generates `original` truncated, or with up to four bytes replaced. */
function createDamagedArbitrary(original: Buffer): fc.Arbitrary<Buffer> {
  const lastIndex = original.length - 1;
  const headerOffset = fc.nat(Math.min(HEADER_BYTES, lastIndex));
  const offset = fc.oneof(
    headerOffset,
    headerOffset.map((distance) => lastIndex - distance),
    fc.nat(lastIndex),
  );
  const value = fc.oneof(fc.constantFrom(0, 1, 0x7f, 0x80, 0xff), fc.nat(0xff));
  const mutated = fc.array(fc.tuple(offset, value), { minLength: 1, maxLength: 4 }).map((mutations) => {
    const data = Buffer.from(original);
    for (const [index, byte] of mutations) data[index] = byte;
    return data;
  });
  return fc.oneof(
    { arbitrary: mutated, weight: 4 },
    { arbitrary: offset.map((end) => original.subarray(0, end)), weight: 1 },
  );
}

async function expectResultOrInputError(
  name: string,
  numRuns: number,
  parse: (data: Buffer) => unknown,
): Promise<void> {
  const property = fc.asyncProperty(createDamagedArbitrary(readFileSync(getFixturePath(name))), async (data) => {
    try {
      await parse(data);
    } catch (error) {
      if (!(error instanceof TaskError)) throw error;
      expect(INPUT_ERROR_CODES).toContain(error.code);
    }
  });
  await fc.assert(property, { seed: SEED, numRuns, endOnFailure: true });
}

it.each(['cropped-grid.heic', 'alpha.heic', 'p3-icc.heic', 'gps.avif', 'quadrants.bmp', 'alpha.ico', 'gps.tiff'])(
  'inspects a damaged %s or reports an input error',
  (name) => expectResultOrInputError(name, 120, async (data) => inspectFile(await getInputPath(data))),
);

it.each([
  ['cropped-grid.heic', 25],
  ['gps.heic', 15],
  ['gps.jpg', 40],
  ['animation.gif', 40],
  ['alpha.bmp', 40],
  ['alpha.ico', 60],
])('converts a damaged %s or reports an input error', (name, numRuns) =>
  expectResultOrInputError(name, numRuns, (data) => runOperation(convertImage, data, { format: 'ico', icoSize: 16 })),
);

it.each<[string, ConvertFormat]>([
  ['gps.jpg', 'jpg'],
  ['gps.png', 'png'],
  ['gps.webp', 'webp'],
  ['quadrants.webp', 'webp'],
  ['gps.avif', 'avif'],
  ['gps.tiff', 'tiff'],
  ['animation.gif', 'gif'],
  ['quadrants.bmp', 'bmp'],
])('rewrites the metadata of a damaged %s or reports an input error', (name, format) =>
  expectResultOrInputError(name, 400, (data) => writeMetadata(data, format, { dpi: 300, make: 'Acme' })),
);

it('classifies a damaged WEBP or reports an input error', () =>
  expectResultOrInputError('gps.webp', 400, isLosslessWebp));

it('reads damaged EXIF and XMP blocks into metadata that can be written again', async () => {
  const { exif = Buffer.alloc(1), xmp = Buffer.alloc(1) } = await sharp(getFixturePath('gps.jpg')).metadata();

  const property = fc.property(createDamagedArbitrary(exif), createDamagedArbitrary(xmp), (damagedExif, damagedXmp) => {
    expect(() => encodeExif(readMetadata({ exif: damagedExif, xmp: damagedXmp }).metadata)).not.toThrow();
  });

  fc.assert(property, { seed: SEED, numRuns: 1000 });
});
