import { inflateSync } from 'node:zlib';

import { CONVERT_FORMATS, type ConvertFormat } from '@pixmill/contract/formats';
import type { ConvertOptions } from '@pixmill/contract/options';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { drawQuadrants, drawScene, drawSolid } from '../../../../test/fixtures/generator/pictures';
import {
  BLUE,
  decodeOutput,
  expectColor,
  expectQuadrants,
  getInputPath,
  GREEN,
  readFixture,
  RED,
  runOperation,
  type TestInput,
  type TestOutput,
  WHITE,
  YELLOW,
} from '../../../../test/fixtures/imaging-harness';
import { readPngChunks } from './containers/png';
import { convertImage } from './convert';
import { getInputArguments, runFfmpeg } from './ffmpeg/run-ffmpeg';

const QUADRANTS = [RED, GREEN, BLUE, YELLOW];
const RASTER_FORMATS = ['jpg', 'png', 'webp', 'avif', 'gif', 'bmp', 'tiff', 'eps'] as const;

function convert(input: TestInput, format: ConvertFormat, options: Partial<ConvertOptions> = {}): Promise<TestOutput> {
  return runOperation(convertImage, input, { format, ...options });
}

function createSvg(content: string): Buffer {
  return Buffer.from(
    `<?xml version="1.0"?>\n<!-- comment -->\n<svg xmlns="http://www.w3.org/2000/svg" width="32" height="32">${content}</svg>`,
  );
}

describe('formats', () => {
  it.each([
    'gps.heic',
    'really-jpeg.HEIC',
    'quadrants.png',
    'gps.gif',
    'quadrants.webp',
    'quadrants.avif',
    'quadrants.tiff',
    'quadrants.bmp',
  ])('decodes %s', async (name) => {
    const image = await decodeOutput(await convert(name, 'png'));

    expect(image).toMatchObject({ width: 320, height: 240 });
    expectQuadrants(image, QUADRANTS);
  });

  it('decodes a JPG with padding between its segments', async () => {
    const jpeg = await readFixture('really-jpeg.HEIC');
    const scanOffset = jpeg.indexOf('ffda', 'hex');
    const input = Buffer.concat([jpeg.subarray(0, scanOffset), Buffer.alloc(3), jpeg.subarray(scanOffset)]);

    expectQuadrants(await decodeOutput(await convert(input, 'png')), QUADRANTS);
  });

  it('decodes a baseline JPG whose scan header has zeros for its spectral selection', async () => {
    const input = await readFixture('really-jpeg.HEIC');
    input[input.indexOf('003f00', input.indexOf('ffda', 'hex'), 'hex') + 1] = 0;

    expectQuadrants(await decodeOutput(await convert(input, 'png')), QUADRANTS);
  });

  it('renders an SVG input', async () => {
    const image = await decodeOutput(await convert(createSvg('<rect width="32" height="32" fill="#00f"/>'), 'png'));

    expect(image.getPixel(16, 16)).toEqual([0, 0, 255, 255]);
  });

  it('loads no file that an SVG input references', async () => {
    const path = await getInputPath('quadrants.png');

    const image = await decodeOutput(
      await convert(createSvg(`<image href="file://${path}" width="32" height="32"/>`), 'png'),
    );

    expect(image.getPixel(8, 8)).toEqual([0, 0, 0, 0]);
  });

  it('takes the largest image of an ICO input', async () => {
    expect(await convert('alpha.ico', 'png')).toMatchObject({ width: 32, height: 32 });
  });

  it.each([...RASTER_FORMATS, 'svg'] as const)(
    'encodes %s with the dimensions and colours of the input',
    async (format) => {
      const output = await convert('quadrants.png', format);

      expect(output).toMatchObject({ format, width: 320, height: 240, sizeBytes: output.data.length, notices: [] });
      expectQuadrants(await decodeOutput(output), QUADRANTS);
    },
  );

  it.each(CONVERT_FORMATS)('encodes a 1x1 image as %s', async (format) => {
    const image = await decodeOutput(await convert(await drawSolid(1, 1, '#f00').png().toBuffer(), format));

    expectColor(image.getPixel(0, 0), RED);
  });

  it.each(['jpg', 'webp', 'avif'] as const)('writes a smaller %s at a lower quality', async (format) => {
    const input = await drawScene('lake', 160, 120).png().toBuffer();

    const [low, high] = await Promise.all([
      convert(input, format, { quality: 20 }),
      convert(input, format, { quality: 95 }),
    ]);

    expect(low.sizeBytes).toBeLessThan(high.sizeBytes / 2);
  });

  it.each(['png', 'tiff'] as const)('keeps every 16-bit sample in %s', async (format) => {
    const readSamples = (file: Buffer): Promise<Buffer> =>
      sharp(file).toColorspace('grey16').raw({ depth: 'ushort' }).toBuffer();

    const { data } = await convert('gray16.png', format);

    expect((await readSamples(data)).equals(await readSamples(await readFixture('gray16.png')))).toBe(true);
  });

  it('compresses TIFF losslessly', async () => {
    const { data } = await convert('photo.jpg', 'tiff');

    const [actual, expected] = await Promise.all(
      [data, await readFixture('photo.jpg')].map((file) => sharp(file).raw().toBuffer()),
    );
    expect(actual?.equals(expected ?? Buffer.alloc(0))).toBe(true);
    expect(data.length).toBeLessThan(800 * 600 * 2);
  });

  it.each([1, 3, 4] as const)('writes a large PNG with %i channels as one exact zlib stream', async (channels) => {
    const raw = { width: 1501, height: 1001, channels };
    const pixels = Buffer.alloc(
      raw.width * raw.height * channels,
      Buffer.from(Array.from({ length: 251 }, (_, index) => index ** 2)),
    );
    const colorspace = channels === 1 ? 'b-w' : 'srgb';

    const { data } = await convert(await sharp(pixels, { raw }).toColorspace(colorspace).png().toBuffer(), 'png');

    expect((await sharp(data).toColorspace(colorspace).raw().toBuffer()).equals(pixels)).toBe(true);
    // zlib verifies the Adler-32 checksum.
    const stream = [...readPngChunks(data)]
      .filter(({ type }) => type === 'IDAT')
      .map(({ bytes }) => bytes.subarray(8, -4));
    expect(inflateSync(Buffer.concat(stream)).length).toBe(pixels.length + 1001);
  });

  it('pads the rows of a BMP so that FFmpeg reads it', async () => {
    const { data } = await convert(await drawQuadrants(2, 2).png().toBuffer(), 'bmp');

    const args = [...getInputArguments('pipe:0', ['bmp_pipe']), '-pix_fmt', 'rgb24', '-f', 'rawvideo', 'pipe:1'];
    expect([...(await runFfmpeg(args, { stdin: data }))]).toEqual(QUADRANTS.flat());
  });

  it('centres a wide image on a transparent 256x256 ICO', async () => {
    const image = await decodeOutput(await convert('wide.png', 'ico'));

    expect(image).toMatchObject({ width: 256, height: 256 });
    expect([84, 85, 169, 170].map((y) => image.getPixel(64, y)[3])).toEqual([0, 255, 255, 0]);
  });

  it('writes an ICO of icoSize', async () => {
    const output = await convert('quadrants.png', 'ico', { icoSize: 48 });

    expect(output).toMatchObject({ width: 48, height: 48 });
    expect([...output.data.subarray(0, 8)]).toEqual([0, 0, 1, 0, 1, 0, 48, 48]);
  });

  it.each([
    ['quadrants.png', '0 0 320 240'],
    ['dpi-300.jpg', '0 0 77 58'],
  ])('gives the EPS of %s the bounding box %s', async (name, boundingBox) => {
    expect((await convert(name, 'eps')).data.toString('latin1')).toContain(`\n%%BoundingBox: ${boundingBox}\n`);
  });

  it('writes an EPS within 1 KB of the equivalent JPG', async () => {
    const [eps, jpg] = await Promise.all([convert('photo.jpg', 'eps'), convert('photo.jpg', 'jpg')]);

    expect(Math.abs(eps.sizeBytes - jpg.sizeBytes)).toBeLessThan(1000);
  });

  it('traces SVG into paths and embeds no bitmap', async () => {
    const svg = (await convert('quadrants.png', 'svg')).data.toString();

    expect(svg).toContain('<path');
    expect(svg).not.toContain('<image');
  });

  it('keeps a 1 px line of a small graphic in SVG', async () => {
    const input = createSvg('<rect width="32" height="32" fill="#fff"/><rect x="16" y="4" width="1" height="24"/>');

    expect((await decodeOutput(await convert(input, 'svg'))).getPixel(16, 16)[0]).toBeLessThan(128);
  });

  it('traces a large graphic at 2048 px and keeps the source dimensions', async () => {
    const { data } = await convert(await drawQuadrants(4096, 64).png().toBuffer(), 'svg');

    expect(data.toString()).toContain('width="4096" height="64" viewBox="0 0 2048 32"');
  });

  it('traces a large photo at 1024 px', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 10 } as const;
    const input = await sharp({ create: { width: 4096, height: 64, channels: 3, background: '#000', noise } })
      .jpeg()
      .toBuffer();

    expect((await convert(input, 'svg')).data.toString()).toContain('viewBox="0 0 1024 16"');
  });
});

describe('orientation', () => {
  it.each([...RASTER_FORMATS, 'svg'] as const)('rotates orientation-6.jpg once in %s', async (format) => {
    const output = await convert('orientation-6.jpg', format);

    expect(output).toMatchObject({ width: 240, height: 320 });
    expectQuadrants(await decodeOutput(output), [BLUE, RED, YELLOW, GREEN]);
  });

  it.each(['orientation-6.jpg', 'rotated.heic'])('leaves no orientation tag in the JPG of %s', async (name) => {
    const { width, height, orientation = 1 } = await sharp((await convert(name, 'jpg')).data).metadata();

    expect({ width, height, orientation }).toEqual({ width: 240, height: 320, orientation: 1 });
  });

  it('mirrors orientation-2.jpg', async () => {
    expectQuadrants(await decodeOutput(await convert('orientation-2.jpg', 'png')), [GREEN, RED, YELLOW, BLUE]);
  });
});

describe('transparency', () => {
  const inputs = ['alpha.png', 'alpha.heic'];

  it.each(
    inputs.flatMap((name) =>
      (['png', 'webp', 'avif', 'tiff', 'gif', 'ico', 'svg'] as const).map((format) => ({ name, format })),
    ),
  )('keeps the corners of $name transparent in $format', async ({ name, format }) => {
    const { getPixel } = await decodeOutput(await convert(name, format));

    expect(getPixel(2, 2)[3]).toBe(0);
    expectColor(getPixel(100, 100), [...RED, 255]);
  });

  it.each(inputs.flatMap((name) => (['jpg', 'bmp', 'eps'] as const).map((format) => ({ name, format }))))(
    'composites $name onto white in $format',
    async ({ name, format }) => {
      expectColor((await decodeOutput(await convert(name, format))).getPixel(2, 2), WHITE, 1);
    },
  );

  it('blends a semi-transparent edge with the background', async () => {
    const { getPixel } = await decodeOutput(
      await convert(await drawSolid(4, 4, '#f00').ensureAlpha(0.5).png().toBuffer(), 'bmp'),
    );

    expectColor(getPixel(1, 1), [255, 128, 128], 1);
  });

  it.each(['alpha.bmp', 'alpha.ico'])('reads the alpha channel of %s', async (name) => {
    const { getPixel } = await decodeOutput(await convert(name, 'png'));

    expect([getPixel(0, 0)[3], getPixel(16, 16)[3]]).toEqual([0, 255]);
  });

  it.each([
    ['an RGB', () => sharp(Buffer.alloc(64), { raw: { width: 4, height: 4, channels: 4 } })],
    ['a 16-bit', () => sharp(Buffer.alloc(64), { raw: { width: 4, height: 4, channels: 4 } }).toColorspace('rgb16')],
    ['a grayscale', () => sharp(Buffer.alloc(32), { raw: { width: 4, height: 4, channels: 2 } }).toColorspace('b-w')],
    ['a Display P3', () => sharp(Buffer.alloc(64), { raw: { width: 4, height: 4, channels: 4 } }).withIccProfile('p3')],
  ])('composites %s image onto backgroundColor', async (_description, createPicture) => {
    const output = await convert(await createPicture().png().toBuffer(), 'jpg', { backgroundColor: '#d84532' });

    expectColor((await decodeOutput(output)).getPixel(1, 1), [216, 69, 50], 3);
  });

  it('keeps a nearly pure red apart from the transparent pixels in SVG', async () => {
    const input = await drawSolid(1100, 100, '#fe0000')
      .extend({ left: 100, background: 'transparent' })
      .png()
      .toBuffer();

    const { getPixel } = await decodeOutput(await convert(input, 'svg'));

    expect(getPixel(50, 50)[3]).toBe(0);
    expectColor(getPixel(600, 50), [...RED, 255]);
  });

  it('keeps a small transparent region in SVG', async () => {
    const hole = {
      input: await drawSolid(10, 10, '#000').ensureAlpha().png().toBuffer(),
      left: 20,
      top: 20,
      blend: 'dest-out',
    } as const;
    const input = await drawSolid(200, 200, '#f00').ensureAlpha().composite([hole]).png().toBuffer();

    expect((await decodeOutput(await convert(input, 'svg'))).getPixel(25, 25)[3]).toBe(0);
  });
});

describe('colour', () => {
  it.each(CONVERT_FORMATS)('shows a Display P3 input in the same colour as %s', async (format) => {
    expectColor((await decodeOutput(await convert('p3.jpg', format))).getPixel(32, 32), [216, 69, 50], 4);
  });

  it.each(['jpg', 'png', 'webp', 'avif', 'tiff'] as const)('keeps the ICC profile in %s', async (format) => {
    const { icc } = await sharp((await convert('p3.jpg', format)).data).metadata();

    expect(icc).toEqual((await sharp(await readFixture('p3.jpg')).metadata()).icc);
  });

  it('keeps the ICC profile in a large PNG', async () => {
    const input = await drawSolid(1200, 1000, '#d84532').withIccProfile('p3').jpeg().toBuffer();

    expectColor((await decodeOutput(await convert(input, 'png'))).getPixel(32, 32), [216, 69, 50], 4);
  });

  it.each(['png', 'jpg', 'gif'] as const)(
    'shows a 16-bit Display P3 input in the same colour as %s',
    async (format) => {
      const { data: input } = await convert(
        await sharp(await readFixture('p3.jpg'))
          .keepIccProfile()
          .toColorspace('rgb16')
          .png()
          .toBuffer(),
        'png',
      );

      const { getPixel } = await decodeOutput(await convert(input, format));

      expectColor(getPixel(32, 32), [216, 69, 50], 4);
    },
  );

  it('converts a CMYK JPG without a profile and does not invert it', async () => {
    expectColor((await decodeOutput(await convert('cmyk.jpg', 'png'))).getPixel(80, 60), [237, 20, 36], 25);
  });

  it('converts a CMYK JPG through its ICC profile', async () => {
    const input = await drawSolid(16, 16, '#c8503c').withIccProfile('cmyk').toColorspace('cmyk').jpeg().toBuffer();

    const output = await convert(input, 'png');

    expectColor((await decodeOutput(output)).getPixel(8, 8), [200, 80, 60], 15);
    expect((await sharp(output.data).metadata()).icc).toBeUndefined();
  });

  it('honours the nclx primaries of an AVIF', async () => {
    expectColor((await decodeOutput(await convert('p3-nclx.avif', 'png'))).getPixel(32, 32), [216, 69, 50], 3);
  });

  it('tone-maps a PQ AVIF', async () => {
    const { getPixel } = await decodeOutput(await convert('pq10.avif', 'png'));

    expect(getPixel(128, 64)[0]).toBeGreaterThan(210);
    expect(getPixel(128, 192)[0]).toBeLessThan(50);
  });
});

describe('animation', () => {
  it('keeps the frames, delays and loop count from GIF to WEBP and back', async () => {
    const webp = await convert('animation.gif', 'webp');
    const gif = await convert(webp.data, 'gif');

    for (const { data, notices } of [webp, gif]) {
      expect(await sharp(data).metadata()).toMatchObject({ height: 64, pages: 3, delay: [100, 500, 1000], loop: 3 });
      expect(notices).toEqual([]);
    }
  });

  it('writes the first frame to JPG with the notice animation_dropped', async () => {
    const output = await convert('animation.gif', 'jpg');

    expect(output).toMatchObject({ width: 64, height: 64, notices: ['animation_dropped'] });
    expectQuadrants(await decodeOutput(output), [RED, RED, RED, RED]);
  });

  it('writes the first frame of an AVIF sequence with the notice animation_dropped', async () => {
    const output = await convert('animation.avif', 'png');

    expect(output.notices).toEqual(['animation_dropped']);
    expectColor((await decodeOutput(output)).getPixel(32, 32), RED);
  });

  it('reports the pages of a TIFF that it drops', async () => {
    const input = await sharp(await readFixture('animation.gif'), { animated: true })
      .tiff()
      .toBuffer();

    expect(await convert(input, 'gif')).toMatchObject({ height: 64, notices: ['animation_dropped'] });
  });
});

describe('failures', () => {
  it.each([
    'photo-1.heic',
    'photo.jpg',
    'wide.png',
    'animation.gif',
    'gps.webp',
    'quadrants.avif',
    'quadrants.tiff',
    'quadrants.bmp',
    'alpha.ico',
  ])('reports a truncated %s as CORRUPT_FILE', async (name) => {
    const data = await readFixture(name);

    await expect(convert(data.subarray(0, data.length * 0.7), 'webp')).rejects.toMatchObject({ code: 'CORRUPT_FILE' });
  });

  it('reports a video as UNSUPPORTED_FORMAT', async () => {
    await expect(convert('30fps.mp4', 'jpg')).rejects.toMatchObject({ code: 'UNSUPPORTED_FORMAT' });
  });

  it('reports a side beyond the maximum of WEBP as FILE_TOO_LARGE', async () => {
    const input = await drawSolid(16_384, 1, '#000').png().toBuffer();

    await expect(convert(input, 'webp')).rejects.toMatchObject({ code: 'FILE_TOO_LARGE' });
  });

  it.each(['photo-1.heic', 'photo.jpg'])('rejects with the abort reason while it converts %s', async (name) => {
    const controller = new AbortController();
    const reason = new Error('cancelled');

    const output = runOperation(convertImage, name, { format: 'png' }, controller.signal);
    setImmediate(() => controller.abort(reason));

    await expect(output).rejects.toBe(reason);
  });
});
