import type { ResizeOptions } from '@pixmill/contract/options';
import readExif from 'exif-reader';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { drawSolid } from '../../../../test/fixtures/generator/pictures';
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
} from '../../../../test/fixtures/imaging-harness';
import { resizeImage } from './resize';

function resize(input: TestInput, options: Partial<ResizeOptions>): Promise<TestOutput> {
  return runOperation(resizeImage, input, { keepAspect: true, ...options });
}

describe('dimensions', () => {
  it.each([
    [{ width: 160 }, 160, 120],
    [{ height: 25 }, 33, 25],
    [{ width: 100, height: 100 }, 100, 75],
    [{ width: 640 }, 640, 480],
    [{ width: 100, height: 100, keepAspect: false }, 100, 100],
    [{ width: 100, keepAspect: false }, 100, 240],
  ])('resizes 320x240 with %o to %ix%i', async (options, width, height) => {
    const output = await resize('quadrants.png', options);

    const image = await decodeOutput(output);
    expect([output, image]).toMatchObject([
      { width, height },
      { width, height },
    ]);
    expectQuadrants(image, [RED, GREEN, BLUE, YELLOW]);
  });

  it('never makes a side smaller than 1 px', async () => {
    expect(await decodeOutput(await resize('wide.png', { width: 1 }))).toMatchObject({ width: 1, height: 1 });
  });

  it.each(['orientation-6.jpg', 'rotated.heic'])(
    'applies the width to the displayed orientation of %s',
    async (name) => {
      const image = await decodeOutput(await resize(name, { width: 120 }));

      expect(image).toMatchObject({ width: 120, height: 160 });
      expectQuadrants(image, [BLUE, RED, YELLOW, GREEN]);
    },
  );

  it('stretches a rotated image along its displayed axes', async () => {
    const image = await decodeOutput(await resize('orientation-6.jpg', { width: 200, height: 50, keepAspect: false }));

    expect(image).toMatchObject({ width: 200, height: 50 });
    expectQuadrants(image, [BLUE, RED, YELLOW, GREEN]);
  });

  it('renders an SVG at the new size instead of enlarging its pixels', async () => {
    const svg = Buffer.from(
      '<svg xmlns="http://www.w3.org/2000/svg" width="2" height="2"><rect width="1" height="2"/></svg>',
    );

    const { getPixel } = await decodeOutput(await resize(svg, { width: 200 }));

    expect([getPixel(98, 100)[3], getPixel(101, 100)[3]]).toEqual([255, 0]);
  });

  it('reports an animation that grows past the pixel limit as FILE_TOO_LARGE', async () => {
    await expect(resize('animation.gif', { width: 10_000 })).rejects.toMatchObject({ code: 'FILE_TOO_LARGE' });
  });
});

describe('format', () => {
  it.each([
    ['really-jpeg.HEIC', 'jpg'],
    ['quadrants.png', 'png'],
    ['gps.webp', 'webp'],
    ['quadrants.avif', 'avif'],
    ['quadrants.tiff', 'tiff'],
    ['quadrants.bmp', 'bmp'],
    ['gps.heic', 'jpg'],
    ['alpha.heic', 'png'],
    ['alpha.ico', 'png'],
  ])('writes %s as %s', async (name, format) => {
    const output = await resize(name, { width: 24 });

    expect(output.format).toBe(format);
    expect((await decodeOutput(output)).width).toBe(24);
  });

  it('keeps a lossless WEBP lossless', async () => {
    expect((await resize('quadrants.webp', { width: 160 })).data.includes('VP8L')).toBe(true);
  });

  it('keeps the frames, delays and loop count of a GIF', async () => {
    const { data } = await resize('animation.gif', { width: 32 });

    expect(await sharp(data).metadata()).toMatchObject({
      width: 32,
      height: 32,
      pages: 3,
      delay: [100, 500, 1000],
      loop: 3,
    });
  });

  it('keeps the colour of a Display P3 image', async () => {
    expectColor((await decodeOutput(await resize('p3.jpg', { width: 32 }))).getPixel(16, 16), [216, 69, 50], 4);
  });
});

describe('DPI', () => {
  it('keeps the DPI of the input', async () => {
    expect((await sharp((await resize('dpi-300.jpg', { width: 160 })).data).metadata()).density).toBe(300);
  });

  it('sets the DPI together with the dimensions', async () => {
    const { data } = await resize('quadrants.png', { width: 160, dpi: 600 });

    expect(await sharp(data).metadata()).toMatchObject({ width: 160, density: 600 });
  });

  it.each([
    ['gps.jpg', 'ffda'],
    ['gps.png', Buffer.from('IDAT').toString('hex')],
  ])('copies the image data of %s when only the DPI changes', async (name, marker) => {
    const input = await readFixture(name);

    const { data } = await resize(name, { dpi: 300 });

    expect(data.subarray(data.indexOf(marker, 'hex'))).toEqual(input.subarray(input.indexOf(marker, 'hex')));
    expect((await sharp(data).metadata()).density).toBe(300);
  });

  it.each([
    'gps.webp',
    'gps.avif',
    'gps.tiff',
    'quadrants.webp',
    'quadrants.avif',
    'quadrants.tiff',
    'p3-nclx.avif',
    'cmyk.jpg',
    'gray16.png',
  ])('keeps every pixel of %s when only the DPI changes', async (name) => {
    const { data } = await resize(name, { dpi: 300 });

    const expected = await sharp(await readFixture(name))
      .raw()
      .toBuffer();
    expect((await sharp(data).raw().toBuffer()).equals(expected)).toBe(true);
  });

  it.each(['gps.jpg', 'gps.png', 'quadrants.webp', 'quadrants.avif', 'gps.heic'])(
    'writes the DPI of %s to EXIF',
    async (name) => {
      const { exif = Buffer.alloc(0) } = await sharp((await resize(name, { dpi: 1200 })).data).metadata();

      expect(readExif(exif).Image).toMatchObject({ XResolution: 1200, YResolution: 1200, ResolutionUnit: 2 });
    },
  );

  it('writes the DPI to the JFIF segment', async () => {
    const { data } = await resize('gps.jpg', { dpi: 300 });

    expect(data.toString('hex', 6, 18)).toBe(`${Buffer.from('JFIF\0').toString('hex')}010101012c012c`);
  });

  it('writes the DPI of a CMYK JPG without adding a JFIF segment', async () => {
    const input = await drawSolid(16, 16, '#f00').toColorspace('cmyk').jpeg().toBuffer();

    const { data } = await resize(input, { dpi: 300 });

    expect(data.includes('JFIF')).toBe(false);
    expect((await sharp(data).metadata()).density).toBe(300);
  });

  it('writes the DPI to a BMP header as pixels per meter', async () => {
    const { data } = await resize('quadrants.bmp', { dpi: 300 });

    expect([data.readUInt32LE(38), data.readUInt32LE(42)]).toEqual([11_811, 11_811]);
  });

  it.each([
    ['striped', {}],
    ['tiled', { tile: true }],
    ['BigTIFF', { bigtiff: true }],
  ])('writes the DPI to a %s TIFF', async (_description, options) => {
    const output = await resize(await drawSolid(300, 300, '#f00').tiff(options).toBuffer(), { dpi: 300 });

    expect((await sharp(output.data).metadata()).density).toBe(300);
    expectColor((await decodeOutput(output)).getPixel(280, 280), RED);
  });

  it.each(['webp', 'avif'] as const)('keeps the alpha channel of %s when only the DPI changes', async (format) => {
    const input = await sharp(await readFixture('alpha.png'))
      .toFormat(format, { lossless: true, effort: 0 })
      .toBuffer();

    const { getPixel } = await decodeOutput(await resize(input, { dpi: 300 }));

    expect([getPixel(2, 2)[3], getPixel(100, 100)[3]]).toEqual([0, 255]);
  });

  it('keeps the orientation tag of a JPG that is not re-encoded', async () => {
    const output = await resize('orientation-6.jpg', { dpi: 300 });

    expect(output).toMatchObject({ width: 240, height: 320 });
    expect(await sharp(output.data).metadata()).toMatchObject({ width: 320, orientation: 6 });
  });

  it('does not re-encode when the requested dimensions are those of the input', async () => {
    const { data } = await resize('photo.jpg', { width: 800, height: 600, dpi: 300 });

    expect(data.subarray(-40_000)).toEqual((await readFixture('photo.jpg')).subarray(-40_000));
  });

  it('returns a GIF unchanged with the notice dpi_unsupported', async () => {
    const output = await resize('animation.gif', { dpi: 300 });

    expect(output).toMatchObject({ data: await readFixture('animation.gif'), notices: ['dpi_unsupported'] });
  });

  it('reports a JPG with missing scan data as CORRUPT_FILE although it is not re-encoded', async () => {
    const input = await readFixture('photo.jpg');
    const damaged = Buffer.concat([input.subarray(0, 20_000), input.subarray(-2)]);

    await expect(resize(damaged, { dpi: 300 })).rejects.toMatchObject({ code: 'CORRUPT_FILE' });
  });
});
