import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';

import {
  encodeClap,
  encodeHeicFile,
  encodeImir,
  encodeIrot,
  encodeIspe,
  type ItemDefinition,
} from '../../../../../test/fixtures/generator/heif-boxes';
import { drawScene } from '../../../../../test/fixtures/generator/pictures';
import {
  BLUE,
  decodeOutput,
  expectColor,
  expectQuadrants,
  GREEN,
  readFixture,
  RED,
  runOperation,
  type TestInput,
  type TestOutput,
  YELLOW,
} from '../../../../../test/fixtures/imaging-harness';
import { findBox } from '../containers/boxes';
import { encodeUint16BE } from '../containers/integers';
import { convertImage } from '../convert';
import { startImaging, stopImaging } from '../runtime';

beforeAll(startImaging);
afterAll(stopImaging);

function convertToPng(input: TestInput): Promise<TestOutput> {
  return runOperation(convertImage, input, { format: 'png' });
}

/** Returns the 320x240 quadrants as an `hvc1` item, so that tests build containers without an HEVC encoder. */
async function createQuadrantsItem(properties: Buffer[] = []): Promise<ItemDefinition> {
  const file = await readFixture('mirrored.heic');
  const configuration = findBox(file.subarray(file.indexOf('hvcC') - 4), 'hvcC').bytes;
  return {
    type: 'hvc1',
    data: findBox(file, 'mdat').payload,
    properties: [configuration, encodeIspe(320, 240), ...properties],
  };
}

async function createGrid(
  columnCount: number,
  rowCount: number,
  tileCount = columnCount * rowCount,
): Promise<ItemDefinition[]> {
  const [width, height] = [columnCount * 320, rowCount * 240];
  const grid = {
    type: 'grid',
    data: Buffer.concat([Buffer.from([0, 0, rowCount - 1, columnCount - 1]), encodeUint16BE(width, height)]),
    properties: [encodeIspe(width, height)],
    reference: { type: 'dimg', itemIds: Array.from({ length: tileCount }, (_, index) => index + 2) },
  };
  return [grid, ...Array<ItemDefinition>(tileCount).fill(await createQuadrantsItem())];
}

it('assembles a tile grid into the encoded picture', async () => {
  const actual = await sharp((await convertToPng('photo-1.heic')).data, { ignoreIcc: true })
    .raw()
    .toBuffer();

  const expected = await drawScene('lake', 800, 600).raw().toBuffer();
  const meanError =
    actual.reduce((sum, level, index) => sum + Math.abs(level - (expected[index] ?? 0)), 0) / actual.length;
  expect(meanError).toBeLessThan(3);
});

it('places every tile of a grid that several processes decode', async () => {
  const { getPixel } = await decodeOutput(await convertToPng(encodeHeicFile(await createGrid(7, 5))));

  for (let index = 0; index < 35; index += 1) {
    expectColor(getPixel((index % 7) * 320 + 240, Math.floor(index / 7) * 240 + 180), YELLOW);
  }
});

it('applies irot once and ignores the EXIF orientation', async () => {
  const image = await decodeOutput(await convertToPng('rotated.heic'));

  expect(image).toMatchObject({ width: 240, height: 320 });
  expectQuadrants(image, [BLUE, RED, YELLOW, GREEN]);
});

it.each([
  ['irot 90', [encodeIrot(1)], [GREEN, YELLOW, RED, BLUE]],
  ['irot 180', [encodeIrot(2)], [YELLOW, BLUE, GREEN, RED]],
  ['a horizontal imir', [encodeImir('horizontal')], [GREEN, RED, YELLOW, BLUE]],
  ['a vertical imir', [encodeImir('vertical')], [BLUE, YELLOW, RED, GREEN]],
  ['irot 90, then a horizontal imir', [encodeIrot(1), encodeImir('horizontal')], [YELLOW, GREEN, BLUE, RED]],
  ['irot 90, then a vertical imir', [encodeIrot(1), encodeImir('vertical')], [RED, BLUE, GREEN, YELLOW]],
  ['a horizontal imir, then irot 90', [encodeImir('horizontal'), encodeIrot(1)], [RED, BLUE, GREEN, YELLOW]],
  ['clap, then irot 90', [encodeClap(320, 120, 0, -60), encodeIrot(1)], [GREEN, GREEN, RED, RED]],
  ['irot 90, then clap', [encodeIrot(1), encodeClap(120, 160, -60, -80)], [GREEN, GREEN, GREEN, GREEN]],
  ['irot 270, then clap', [encodeIrot(3), encodeClap(120, 160, -60, -80)], [BLUE, BLUE, BLUE, BLUE]],
])('applies %s', async (_description, transformations, colors) => {
  const output = await convertToPng(encodeHeicFile([await createQuadrantsItem(transformations)]));

  expectQuadrants(await decodeOutput(output), colors);
});

it('crops a grid to a clean aperture with negative offsets', async () => {
  const image = await decodeOutput(await convertToPng('cropped-grid.heic'));

  expect(image).toMatchObject({ width: 200, height: 150 });
  expectColor(image.getPixel(147, 97), RED, 30);
  expectColor(image.getPixel(152, 102), YELLOW, 30);
});

it('does not take a depth map for the alpha channel', async () => {
  expect((await sharp((await convertToPng('depth-map.heic')).data).metadata()).hasAlpha).toBe(false);
});

it('prefers the nclx matrix and range to those of the bitstream', async () => {
  expectColor((await decodeOutput(await convertToPng('bt709-limited.heic'))).getPixel(32, 32), [200, 80, 60], 2);
});

it.each(['p3-nclx.heic', 'p3-icc.heic'])('shows %s as 216, 69, 50 in sRGB', async (name) => {
  expectColor((await decodeOutput(await convertToPng(name))).getPixel(64, 64), [216, 69, 50], 3);
});

it('keeps the ICC profile of the tiles byte for byte', async () => {
  const { icc } = await sharp((await convertToPng('p3-icc.heic')).data).metadata();

  expect(icc).toEqual((await sharp(await readFixture('p3.jpg')).metadata()).icc);
});

it('tone-maps a 10-bit PQ ramp', async () => {
  const { getPixel } = await decodeOutput(await convertToPng('pq10.heic'));

  expect(getPixel(128, 64)[0]).toBeGreaterThan(210);
  expect(getPixel(128, 192)[0]).toBeLessThan(50);
});

it('tone-maps the reference white of a 10-bit HLG ramp to a light gray and keeps the highlights above it', async () => {
  const { getPixel } = await decodeOutput(await convertToPng('hlg10.heic'));

  expectColor(getPixel(128, 64), [218, 218, 218], 10);
  expect(getPixel(128, 1)[0]).toBeGreaterThan(245);
});

it('reports an item type other than hvc1 and grid as UNSUPPORTED_FORMAT', async () => {
  const file = encodeHeicFile([{ ...(await createQuadrantsItem()), type: 'vvc1' }]);

  await expect(convertToPng(file)).rejects.toMatchObject({ code: 'UNSUPPORTED_FORMAT' });
});

it('reports a grid with a missing row as CORRUPT_FILE', async () => {
  await expect(convertToPng(encodeHeicFile(await createGrid(2, 2, 2)))).rejects.toMatchObject({ code: 'CORRUPT_FILE' });
});

it('reports a grid with an empty tile as CORRUPT_FILE', async () => {
  const items = (await createGrid(2, 1)).map((item, index) =>
    index === 2 ? { ...item, data: Buffer.alloc(0) } : item,
  );

  await expect(convertToPng(encodeHeicFile(items))).rejects.toMatchObject({ code: 'CORRUPT_FILE' });
});

it('reports a damaged HEVC slice as CORRUPT_FILE', async () => {
  const file = await readFixture('mirrored.heic');

  await expect(convertToPng(file.fill(0xff, file.indexOf('mdat') + 10))).rejects.toMatchObject({
    code: 'CORRUPT_FILE',
  });
});

it('reports a clean aperture outside the image as CORRUPT_FILE', async () => {
  const file = encodeHeicFile([await createQuadrantsItem([encodeClap(320, 240, 10, 0)])]);

  await expect(convertToPng(file)).rejects.toMatchObject({ code: 'CORRUPT_FILE' });
});
