import sharp from 'sharp';
import { expect, it } from 'vitest';

import { drawQuadrants } from '../../../../../test/fixtures/generator/pictures';
import {
  BLUE,
  decodeOutput,
  expectQuadrants,
  GREEN,
  readFixture,
  RED,
  YELLOW,
} from '../../../../../test/fixtures/imaging-harness';
import { writeMetadata } from '../metadata/write-metadata';
import { encodeAvifGrid } from './avif-grid';

async function encodeQuadrants(width: number, height: number, iccProfile?: Buffer): Promise<Buffer> {
  const image = await drawQuadrants(width, height).raw().toBuffer({ resolveWithObject: true });
  const settings = { quality: 80, effort: 0, chromaSubsampling: '4:2:0' };
  const data = await encodeAvifGrid(image, { settings, maxTileSide: 128, iccProfile }, new AbortController().signal);
  return writeMetadata(data, 'avif', { dpi: 300 });
}

it.each([
  [320, 240],
  [321, 241],
])('writes a %ix%i grid that decodes to the input', async (width, height) => {
  const image = await decodeOutput({ format: 'avif', data: await encodeQuadrants(width, height) });

  expect(image).toMatchObject({ width, height });
  expectQuadrants(image, [RED, GREEN, BLUE, YELLOW]);
});

it('attaches the ICC profile to the grid', async () => {
  const { icc } = await sharp(await readFixture('p3.jpg')).metadata();

  expect((await sharp(await encodeQuadrants(320, 240, icc)).metadata()).icc).toEqual(icc);
});
