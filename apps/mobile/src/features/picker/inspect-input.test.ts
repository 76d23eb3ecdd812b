import { readFile } from 'node:fs/promises';

import fc from 'fast-check';
import sharp, { type Sharp } from 'sharp';
import { describe, expect, it } from 'vitest';

import type { FileService } from '@/services/file-service';
import type { MediaService } from '@/services/media-service';

import { getFixturePath } from '../../../../../test/fixtures/fixture-paths';
import { inspectInput } from './inspect-input';

const decodingMedia = {
  getVideoInfo: () => Promise.resolve({ width: 180, height: 320, durationMs: 2999.6 }),
} as Partial<MediaService> as MediaService;

function createFiles(bytes: Uint8Array, readLengths: number[] = []): FileService {
  const files: Partial<FileService> = {
    getSize: () => Promise.resolve(bytes.byteLength),
    readBytes: (_path, offset, length) => {
      readLengths.push(length);
      return Promise.resolve(bytes.subarray(offset, offset + length));
    },
  };
  return files as FileService;
}

function inspectBytes(bytes: Uint8Array, media = decodingMedia): ReturnType<typeof inspectInput> {
  return inspectInput({ files: createFiles(bytes), media }, 'inputs/file');
}

function readFixture(name: string): Promise<Buffer> {
  return readFile(getFixturePath(name));
}

function createImage(): Sharp {
  return sharp({ create: { width: 60, height: 40, channels: 3, background: 'red' } });
}

function createBmp(): Buffer {
  const bmp = Buffer.alloc(54 + 60 * 40 * 3);
  bmp.write('BM');
  bmp.writeUInt32LE(40, 14);
  bmp.writeInt32LE(60, 18);
  bmp.writeInt32LE(-40, 22);
  bmp.writeUInt32LE(11_811, 38);
  return bmp;
}

describe('inspectInput', () => {
  it.each([
    ['rotated.heic', { format: 'heic', width: 240, height: 320 }],
    ['alpha.heic', { format: 'heic', width: 200, height: 200 }],
    ['orientation-6.jpg', { format: 'jpg', width: 240, height: 320 }],
    ['orientation-2.jpg', { format: 'jpg', width: 320, height: 240 }],
    ['really-jpeg.HEIC', { format: 'jpg', width: 320, height: 240 }],
    ['dpi-300.jpg', { format: 'jpg', dpi: 300 }],
    ['wide.png', { format: 'png', width: 1200, height: 400 }],
    ['animation.gif', { format: 'gif', width: 64, height: 64 }],
    ['rotated.mp4', { format: 'mp4', width: 180, height: 320, durationMs: 3000 }],
  ])('reads %s as %o', async (name, expected) => {
    expect(await inspectBytes(await readFixture(name))).toMatchObject(expected);
  });

  it.each(['jpg', 'png', 'webp', 'avif', 'tiff'] as const)('reads the orientation and DPI of a %s', async (format) => {
    const bytes = await createImage().withMetadata({ orientation: 6, density: 150 }).toFormat(format).toBuffer();

    expect(await inspectBytes(bytes)).toMatchObject({ format, width: 40, height: 60, dpi: 150 });
  });

  it('reads a top-down BMP', async () => {
    expect(await inspectBytes(createBmp())).toEqual({
      format: 'bmp',
      sizeBytes: 7254,
      width: 60,
      height: 40,
      dpi: 300,
    });
  });

  it('reports the largest image of an ICO', async () => {
    const ico = Buffer.alloc(38);
    ico.set([0, 0, 1, 0, 2, 0, 16, 16]);

    expect(await inspectBytes(ico)).toMatchObject({ format: 'ico', width: 256, height: 256 });
  });

  it('finds the root element of an SVG after a long comment', async () => {
    const svg = Buffer.from(`<?xml version="1.0"?><!--${'é'.repeat(1000)}--><svg viewBox="0 0 30 20"></svg>`);

    expect(await inspectBytes(svg)).toMatchObject({ format: 'svg', width: 30, height: 20 });
  });

  it('skips 2 MB of JPEG segments without reading them', async () => {
    const jpeg = await createImage().jpeg().toBuffer();
    const segment = Buffer.concat([Buffer.from([0xff, 0xe2, 0xff, 0xff]), Buffer.alloc(65_533)]);
    const bytes = Buffer.concat([jpeg.subarray(0, 2), ...Array<Buffer>(32).fill(segment), jpeg.subarray(2)]);
    const readLengths: number[] = [];

    const details = await inspectInput({ files: createFiles(bytes, readLengths), media: decodingMedia }, 'inputs/file');

    expect(details).toMatchObject({ width: 60, height: 40 });
    expect(readLengths.reduce((sum, length) => sum + length)).toBeLessThan(10_000);
  });

  it('omits the duration of a video that the device cannot decode', async () => {
    const media = { ...decodingMedia, getVideoInfo: () => Promise.reject(new Error('no decoder')) };

    expect(await inspectBytes(await readFixture('30fps.mp4'), media)).toEqual({
      format: 'mp4',
      sizeBytes: expect.any(Number),
    });
  });

  it('omits the dimensions of a truncated header', async () => {
    expect(await inspectBytes((await readFixture('rotated.heic')).subarray(0, 60))).toEqual({
      format: 'heic',
      sizeBytes: 60,
    });
  });

  it.each(['', '%PDF-1.7', 'BMW service history', '<html><svg width="1" height="1"/></html>', '\0\0\0\x18ftypM4A '])(
    'returns undefined for the content %j',
    async (content) => {
      expect(await inspectBytes(Buffer.from(content))).toBeUndefined();
    },
  );

  it('rejects if the storage cannot be read', async () => {
    const files = { ...createFiles(createBmp()), readBytes: () => Promise.reject(new Error('EIO')) };

    await expect(inspectInput({ files, media: decodingMedia }, 'inputs/file')).rejects.toThrow('EIO');
  });

  it('returns positive integers or nothing for mutated and truncated files', async () => {
    const originals = await Promise.all([
      ...['rotated.heic', 'alpha.heic', 'gps.jpg', 'animation.gif'].map(readFixture),
      ...(['png', 'webp', 'avif', 'tiff'] as const).map((format) =>
        createImage().withMetadata().toFormat(format).toBuffer(),
      ),
      createBmp(),
    ]);
    const mutations = fc.array(fc.tuple(fc.nat(1500), fc.oneof(fc.constantFrom(0, 1, 255), fc.nat(255))), {
      maxLength: 30,
      size: 'max',
    });

    await fc.assert(
      fc.asyncProperty(fc.constantFrom(...originals), mutations, fc.nat(4000), async (original, changes, length) => {
        const bytes = Uint8Array.from(original.subarray(0, length));
        for (const [offset, value] of changes) bytes[offset % bytes.length] = value;

        const details = await inspectBytes(bytes);

        const values = [details?.width, details?.height, details?.dpi];
        return values.every((value) => value === undefined || (Number.isInteger(value) && value > 0));
      }),
      { seed: 6, numRuns: 5000 },
    );
  });
});
