import { truncate } from 'node:fs/promises';

import { expect, it } from 'vitest';

import { encodeHeicFile, encodeIspe } from '../../../../test/fixtures/generator/heif-boxes';
import { getInputPath, readFixture, type TestInput } from '../../../../test/fixtures/imaging-harness';
import { encodeUint32BE } from './containers/integers';
import { encodePngChunk } from './containers/png';
import { inspectFile } from './inspect-file';
import type { FileInfo } from './types';

/** The signature and the IHDR chunk. */
const PNG_HEAD_BYTES = 33;

async function inspect(input: TestInput): Promise<FileInfo> {
  return inspectFile(await getInputPath(input));
}

it.each([
  ['photo-2.heic', 'heic', 600, 800],
  ['cropped-grid.heic', 'heic', 200, 150],
  ['really-jpeg.HEIC', 'jpg', 320, 240],
  ['orientation-6.jpg', 'jpg', 240, 320],
  ['quadrants.png', 'png', 320, 240],
  ['quadrants.webp', 'webp', 320, 240],
  ['quadrants.avif', 'avif', 320, 240],
  ['quadrants.tiff', 'tiff', 320, 240],
  ['quadrants.bmp', 'bmp', 320, 240],
  ['alpha.ico', 'ico', 32, 32],
])('reads %s as %s with the displayed dimensions %ix%i', async (name, format, width, height) => {
  expect(await inspect(name)).toEqual({
    format,
    width,
    height,
    frameCount: 1,
    sizeBytes: (await readFixture(name)).length,
  });
});

it('counts the frames of an animation', async () => {
  expect(await inspect('animation.gif')).toMatchObject({ format: 'gif', width: 64, height: 64, frameCount: 3 });
});

it('reads the displayed dimensions and the duration of a video', async () => {
  expect(await inspect('rotated.mp4')).toMatchObject({ format: 'mp4', width: 180, height: 320, durationMs: 3000 });
});

it('accepts a PNG with a large chunk before its image data', async () => {
  const png = await readFixture('quadrants.png');
  const comment = encodePngChunk('tEXt', Buffer.from(`Comment\0${'x'.repeat(50_000)}`));

  const info = await inspect(Buffer.concat([png.subarray(0, PNG_HEAD_BYTES), comment, png.subarray(PNG_HEAD_BYTES)]));

  expect(info.format).toBe('png');
});

it('reports an empty file as CORRUPT_FILE', async () => {
  await expect(inspect(Buffer.alloc(0))).rejects.toMatchObject({ code: 'CORRUPT_FILE' });
});

it('reports a HEIC whose tiles end past the end of the file as CORRUPT_FILE', async () => {
  await expect(inspect((await readFixture('photo-1.heic')).subarray(0, 5000))).rejects.toMatchObject({
    code: 'CORRUPT_FILE',
  });
});

it.each([
  ['text', 'This is not an image.'],
  ['a PDF', '%PDF-1.7\n'],
  ['XML other than SVG', '<?xml version="1.0"?><note/>'],
  ['HTML that contains an SVG', '<!DOCTYPE html><html><body><svg width="1" height="1"></svg></body></html>'],
])('reports %s as UNSUPPORTED_FORMAT', async (_description, content) => {
  await expect(inspect(Buffer.from(content))).rejects.toMatchObject({ code: 'UNSUPPORTED_FORMAT' });
});

it.each([
  ['photo.jpg', 100_000_001],
  ['30fps.mp4', 200_000_001],
])('reports %s extended to %i bytes as FILE_TOO_LARGE', async (name, sizeBytes) => {
  const path = await getInputPath(await readFixture(name));
  await truncate(path, sizeBytes);

  await expect(inspectFile(path)).rejects.toMatchObject({ code: 'FILE_TOO_LARGE' });
});

it.each([
  [
    'PNG',
    async () => {
      const png = await readFixture('quadrants.png');
      const header = encodePngChunk('IHDR', Buffer.concat([encodeUint32BE(20_000, 20_000), png.subarray(24, 29)]));
      return Buffer.concat([png.subarray(0, 8), header, png.subarray(PNG_HEAD_BYTES)]);
    },
  ],
  ['HEIC', () => encodeHeicFile([{ type: 'hvc1', data: Buffer.alloc(8), properties: [encodeIspe(20_000, 20_000)] }])],
  ['BMP', async () => (await readFixture('quadrants.bmp')).fill(Buffer.from('204e0000', 'hex'), 18, 26)],
  ['SVG', () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="20000" height="20000"/>')],
])('reports a %s that declares 20000x20000 px as FILE_TOO_LARGE', async (_format, createFile) => {
  await expect(inspect(await createFile())).rejects.toMatchObject({ code: 'FILE_TOO_LARGE' });
});
