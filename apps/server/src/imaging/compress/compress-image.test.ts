import { COMPRESS_PRESETS, type CompressOptions } from '@pixmill/contract/options';
import exifReader from 'exif-reader';
import sharp from 'sharp';
import { beforeAll, describe, expect, it } from 'vitest';

import { drawQuadrants, drawScene } from '../../../../../test/fixtures/generator/pictures';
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
import { compressImage } from './compress-image';

const MEDIUM = { mode: 'preset', preset: 'medium' } as const;
const LOSSLESS = { mode: 'preset', lossless: true } as const;

function compress(
  input: TestInput,
  options: Omit<CompressOptions, 'lossless'> & { lossless?: boolean },
): Promise<TestOutput> {
  return runOperation(compressImage, input, { lossless: false, ...options });
}

async function readSamples(png: Buffer, depth: 'uchar' | 'ushort'): Promise<string> {
  const pipeline = depth === 'ushort' ? sharp(png).toColorspace('grey16') : sharp(png).ensureAlpha();
  return (await pipeline.raw({ depth }).toBuffer()).toString('base64');
}

/** 1600x1200, large enough for sizes to be estimated from a sample. */
let largePhoto: Buffer;
let smallPhoto: Buffer;

beforeAll(async () => {
  smallPhoto = await drawScene('desert', 400, 300).png().toBuffer();
  const tiled = sharp(smallPhoto).extend({ right: 1200, bottom: 900, extendWith: 'mirror' });
  largePhoto = await tiled.jpeg({ quality: 98 }).toBuffer();
});

describe('presets', () => {
  it.each(['jpeg', 'png', 'webp', 'avif', 'gif', 'tiff'] as const)(
    'shrinks a %s photo more with each preset, in its own format and dimensions',
    async (format) => {
      const input = await sharp(smallPhoto)
        .toFormat(format, format === 'png' ? {} : { quality: 95, effort: 1 })
        .toBuffer();
      let previousBytes = input.length;

      for (const preset of COMPRESS_PRESETS) {
        const output = await compress(input, { mode: 'preset', preset });

        expect(output).toMatchObject({ format: format === 'jpeg' ? 'jpg' : format, width: 400, height: 300 });
        expect(output.data.length).toBeLessThan(previousBytes);
        previousBytes = output.data.length;
      }
    },
  );

  it('shrinks a HEIC more with each preset, although JPG is the less efficient format', async () => {
    let previousBytes = (await readFixture('photo-1.heic')).length;

    for (const preset of COMPRESS_PRESETS) {
      const output = await compress('photo-1.heic', { mode: 'preset', preset });

      expect(output.format).toBe('jpg');
      expect(output.data.length).toBeLessThan(previousBytes);
      previousBytes = output.data.length;
    }
  });
});

describe('quality', () => {
  it('returns the image data of a quality 20 JPEG unchanged at quality 80', async () => {
    const input = await readFixture('quality-20.jpg');

    const output = await compress(input, { mode: 'quality', quality: 80 });

    expect(output.notices).toEqual(['already_optimized']);
    expect(output.data.equals(input)).toBe(true);
  });

  it('removes the location from a file that is already optimized', async () => {
    const exif = {
      IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 0/1', GPSLongitudeRef: 'E', GPSLongitude: '2/1 17/1 0/1' },
    };
    const input = await sharp(smallPhoto).withExif(exif).jpeg({ quality: 20 }).toBuffer();

    const output = await compress(input, { mode: 'quality', quality: 100 });

    expect(output.notices).toEqual(['already_optimized', 'location_removed']);
    expect((await sharp(output.data).metadata()).exif).toBeUndefined();
  });

  it('lowers the chosen quality until the JPG is smaller than the HEIC', async () => {
    const output = await compress('photo-1.heic', { mode: 'quality', quality: 95 });

    expect(output).toMatchObject({ format: 'jpg', notices: ['quality_reduced'] });
    expect(output.data.length).toBeLessThan((await readFixture('photo-1.heic')).length);
  });

  it('adds no notice when the chosen quality is smaller', async () => {
    expect((await compress('photo.jpg', { mode: 'quality', quality: 60 })).notices).toEqual([]);
  });
});

describe('target and percent', () => {
  it('fills 90-100% of a reachable target', async () => {
    const output = await compress(largePhoto, { mode: 'target', targetKB: 80 });

    expect(output).toMatchObject({ width: 1600, height: 1200, notices: [] });
    expect(output.data.length).toBeGreaterThanOrEqual(72_000);
    expect(output.data.length).toBeLessThanOrEqual(80_000);
  });

  it('fills 90-100% of a percentage of the input', async () => {
    const output = await compress('photo.jpg', { mode: 'percent', percent: 30 });

    const ratio = output.data.length / (await readFixture('photo.jpg')).length;
    expect(ratio).toBeGreaterThanOrEqual(0.27);
    expect(ratio).toBeLessThanOrEqual(0.3);
  });

  it('acceptance 3: returns the smallest achievable file with target_not_met for an unreachable target', async () => {
    const smallest = await compress(largePhoto, { mode: 'quality', quality: 1 });

    const output = await compress(largePhoto, { mode: 'target', targetKB: 2 });

    expect(output).toMatchObject({ sizeBytes: smallest.sizeBytes, width: 1600, notices: ['target_not_met'] });
  });

  it('reports low_quality when the target fits only with visible damage', async () => {
    const output = await compress(largePhoto, { mode: 'target', targetKB: 18 });

    expect(output.notices).toEqual(['low_quality']);
    expect(output.data.length).toBeLessThanOrEqual(18_000);
  });

  it('reduces the dimensions instead of the quality with allowDownscale', async () => {
    const output = await compress(largePhoto, { mode: 'target', targetKB: 18, allowDownscale: true });

    const { width, height } = await sharp(output.data).metadata();
    expect(output).toMatchObject({ width, height, notices: ['downscaled'] });
    expect(width / height).toBeCloseTo(4 / 3, 1);
    expect(output.data.length).toBeGreaterThanOrEqual(16_200);
    expect(output.data.length).toBeLessThanOrEqual(18_000);
  });

  it('keeps the dimensions with allowDownscale when the quality is acceptable', async () => {
    const output = await compress('photo.jpg', { mode: 'target', targetKB: 20, allowDownscale: true });

    expect(output).toMatchObject({ width: 800, height: 600, notices: [] });
  });

  it('meets a 1 KB target with allowDownscale although the ICC profile and metadata alone are larger', async () => {
    const output = await compress('photo-2.heic', { mode: 'target', targetKB: 1, allowDownscale: true });

    expect(output.notices).toEqual(['downscaled']);
    expect(output.data.length).toBeLessThanOrEqual(1000);
    expect(output.height).toBeGreaterThan(output.width!);
  });

  it('keeps the image data when dropping appended data meets the target', async () => {
    const photo = await readFixture('photo.jpg');
    const motionPhoto = Buffer.concat([photo, await readFixture('30fps.mp4')]);

    const output = await compress(motionPhoto, { mode: 'target', targetKB: Math.ceil(photo.length / 1000) });

    expect(output.notices).toEqual([]);
    expect(output.data.equals(photo)).toBe(true);
  });

  it('keeps every sample of a PNG whose target lossless compression meets', async () => {
    const input = await sharp(smallPhoto).png({ compressionLevel: 0 }).toBuffer();

    const output = await compress(input, { mode: 'percent', percent: 90 });

    expect(await readSamples(output.data, 'uchar')).toBe(await readSamples(input, 'uchar'));
  });
});

describe('lossless', () => {
  it('keeps every 16-bit sample', async () => {
    const output = await compress('gray16.png', LOSSLESS);

    expect(await readSamples(output.data, 'ushort')).toBe(await readSamples(await readFixture('gray16.png'), 'ushort'));
  });

  it('overrides the mode and keeps the colour of fully transparent pixels', async () => {
    const input = await sharp(smallPhoto).resize(100).ensureAlpha(0).png({ compressionLevel: 0 }).toBuffer();

    const output = await compress(input, { mode: 'target', targetKB: 1, lossless: true });

    expect(output.notices).toEqual([]);
    expect(output.data.length).toBeLessThan(input.length);
    expect(await readSamples(output.data, 'uchar')).toBe(await readSamples(input, 'uchar'));
  });

  it('reports already_optimized for its own output', async () => {
    const { data } = await compress('quadrants.png', LOSSLESS);

    expect(await compress(data, LOSSLESS)).toMatchObject({ sizeBytes: data.length, notices: ['already_optimized'] });
  });

  it('removes the location and keeps the other EXIF fields', async () => {
    const output = await compress('gps.png', LOSSLESS);

    const { exif, xmp } = await sharp(output.data).metadata();
    expect(exifReader(exif!).Image?.Make).toBe('Acme');
    expect([exifReader(exif!).GPSInfo, xmp]).toEqual([undefined, undefined]);
  });

  it('refuses an input that is not a PNG', async () => {
    await expect(compress('photo.jpg', LOSSLESS)).rejects.toMatchObject({ code: 'UNSUPPORTED_FORMAT' });
  });
});

describe('every output', () => {
  it.each([
    ['really-jpeg.HEIC', 'jpg'],
    ['quadrants.bmp', 'jpg'],
    ['alpha.heic', 'png'],
    ['alpha.bmp', 'png'],
    ['alpha.ico', 'png'],
    ['quadrants.tiff', 'tiff'],
    ['quadrants.webp', 'webp'],
  ])('compresses %s to a %s that is no larger', async (name, format) => {
    const output = await compress(name, MEDIUM);

    expect(output.format).toBe(format);
    expect(output.data.length).toBeLessThanOrEqual((await readFixture(name)).length);
  });

  it.each([
    { content: '', expected: { format: 'svg', notices: ['already_optimized'] } },
    { content: `<!--${'x'.repeat(5000)}-->`, expected: { format: 'png', notices: [] } },
    { content: '<metadata>48.85 N</metadata>', expected: { format: 'png', notices: ['target_not_met'] } },
  ])('returns an SVG as $expected.format with $expected.notices', async ({ content, expected }) => {
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300">${content}<circle r="200"/></svg>`;

    expect(await compress(Buffer.from(svg), MEDIUM)).toMatchObject(expected);
  });

  it.each(['rotated.heic', 'orientation-6.jpg'])('rotates %s once', async (name) => {
    const output = await compress(name, { mode: 'quality', quality: 70 });

    expect(output).toMatchObject({ width: 240, height: 320 });
    expectQuadrants(await decodeOutput(output), [BLUE, RED, YELLOW, GREEN]);
  });

  it('keeps the transparent corners of a HEIC', async () => {
    const { getPixel } = await decodeOutput(await compress('alpha.heic', MEDIUM));

    expect([getPixel(0, 0)[3], getPixel(100, 100)[3]]).toEqual([0, 255]);
  });

  it('keeps the transparency of a TIFF', async () => {
    const input = await sharp(await readFixture('alpha.png'))
      .tiff({ compression: 'none' })
      .toBuffer();

    const { getPixel } = await decodeOutput(await compress(input, MEDIUM));

    expect([getPixel(0, 0)[3], getPixel(100, 100)[3]]).toEqual([0, 255]);
  });

  it.each(['jpeg', 'png', 'tiff'] as const)('keeps the colours of a Display P3 %s', async (format) => {
    const options = { jpeg: { quality: 100 }, png: { compressionLevel: 0 }, tiff: { compression: 'none' } }[format];
    const quadrants = sharp(await drawQuadrants().png().toBuffer());
    const input = await quadrants.withIccProfile('p3').toFormat(format, options).toBuffer();

    const output = await compress(input, { mode: 'quality', quality: 90 });

    expectColor((await decodeOutput(output)).getPixel(80, 60), RED, 12);
  });

  it('keeps the capture date and removes the location', async () => {
    const output = await compress('gps.jpg', MEDIUM);

    const { exif, xmp } = await sharp(output.data).metadata();
    expect(output.notices).toEqual(['location_removed']);
    expect(exifReader(exif!).Photo?.DateTimeOriginal).toEqual(new Date('2020-01-02T03:04:05Z'));
    expect([exifReader(exif!).GPSInfo, xmp]).toEqual([undefined, undefined]);
  });

  it('keeps the location with keepLocation', async () => {
    const output = await compress('gps.jpg', { ...MEDIUM, keepLocation: true });

    expect(exifReader((await sharp(output.data).metadata()).exif!).GPSInfo?.GPSLatitudeRef).toBe('N');
  });

  it('keeps 300 DPI', async () => {
    expect((await sharp((await compress('dpi-300.jpg', MEDIUM)).data).metadata()).density).toBe(300);
  });

  it('keeps the frames, delays and plays of animation.gif', async () => {
    const metadata = await sharp((await compress('animation.gif', MEDIUM)).data).metadata();

    expect(metadata).toMatchObject({ pages: 3, delay: [100, 500, 1000], loop: 3 });
  });

  it.each(['gif', 'webp'] as const)('keeps the frames, delays and plays of a downscaled %s', async (format) => {
    const frames = await Promise.all(
      [0, 90, 180].map((hue) => sharp(smallPhoto).resize(640).modulate({ hue }).toBuffer()),
    );
    const timing = { delay: [100, 500, 1000], loop: 3 };
    const input = await sharp(frames, { join: { animated: true } })
      .toFormat(format, { ...timing, effort: 1 })
      .toBuffer();

    const output = await compress(input, { mode: 'target', targetKB: 3, allowDownscale: true });

    expect(output.data.length).toBeLessThanOrEqual(3000);
    expect(await sharp(output.data).metadata()).toMatchObject({ ...timing, pages: 3, height: output.height });
  });

  it('fails with CORRUPT_FILE for a truncated JPEG', async () => {
    const truncated = (await readFixture('photo.jpg')).subarray(0, 20_000);

    await expect(compress(truncated, MEDIUM)).rejects.toMatchObject({ code: 'CORRUPT_FILE' });
  });
});
