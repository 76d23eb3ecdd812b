import { inflateSync } from 'node:zlib';

import type { PdfOptions } from '@pixmill/contract/options';
import exifReader from 'exif-reader';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

import { drawQuadrants } from '../../../../../test/fixtures/generator/pictures';
import {
  expectColor,
  getInputPath,
  readFixture,
  runOperation,
  type TestInput,
  type TestOutput,
  WHITE,
} from '../../../../../test/fixtures/imaging-harness';
import { createPdf } from './create-pdf';

const OPTIONS: PdfOptions = { pageSize: 'a4', orientation: 'auto', marginMm: 10, combine: true, order: [] };

interface PdfStream {
  dictionary: string;
  data: Buffer;
}

async function convert(inputs: TestInput[], options: Partial<PdfOptions> = {}): Promise<TestOutput> {
  const paths = await Promise.all(inputs.map(getInputPath));
  return runOperation((_, pdfOptions, context) => createPdf(paths, pdfOptions, context), '', {
    ...OPTIONS,
    ...options,
  });
}

/** Returns the streams whose dictionary contains `entry`, inflated if they are deflated. */
function findStreams(pdf: Buffer, entry: string): PdfStream[] {
  const matches = pdf.toString('latin1').matchAll(/ obj\n<<([^>]*)>>\nstream\n([^]*?)\nendstream/g);
  return [...matches]
    .map(([, dictionary = '', text = '']) => ({ dictionary, data: Buffer.from(text, 'latin1') }))
    .filter(({ dictionary }) => dictionary.includes(entry))
    .map(({ dictionary, data }) => ({
      dictionary,
      data: dictionary.includes('/FlateDecode') ? inflateSync(data) : data,
    }));
}

function readImageWidths(pdf: Buffer): number[] {
  return findStreams(pdf, '/Image').map(({ dictionary }) => Number(/\/Width (\d+)/.exec(dictionary)?.[1]));
}

/** Returns the width and height of each page in whole points. */
function readPageSizes(pdf: Buffer): number[][] {
  const matches = pdf.toString('latin1').matchAll(/\/MediaBox \[0 0 (\S+) (\S+)\]/g);
  return [...matches].map((match) => match.slice(1).map((side) => Math.round(Number(side))));
}

/** Returns where the point `x`, `y` of the image's unit square lies on a single page, in whole points. */
function transformPoint(pdf: Buffer, x: number, y: number): number[] {
  const content =
    findStreams(pdf, '/FlateDecode')
      .find(({ data }) => data.includes(' Do'))
      ?.data.toString() ?? '';
  const matrices = [...content.matchAll(/^(.*) cm$/gm)].map((match) => match[1]!.split(' ').map(Number));
  const point = matrices.reduceRight<[number, number]>(
    ([u, v], [a, b, c, d, e, f]) => [a! * u + c! * v + e!, b! * u + d! * v + f!],
    [x, y],
  );
  return point.map((value) => Math.round(value) + 0);
}

describe('createPdf', () => {
  it('acceptance 5: writes four landscape A4 pages in the given order', async () => {
    const inputs = ['photo-2.heic', 'alpha.png', 'photo.jpg', 'wide.png'];

    const output = await convert(inputs, { orientation: 'landscape' });

    expect(output).toMatchObject({ format: 'pdf', mimeType: 'application/pdf', sizeBytes: output.data.length });
    expect(readPageSizes(output.data)).toEqual(Array(4).fill([842, 595]));
    expect(readImageWidths(output.data)).toEqual([600, 200, 800, 1200]);
  });

  it('orients each auto page by the displayed dimensions', async () => {
    const { data } = await convert(['photo.jpg', 'orientation-6.jpg']);

    expect(readPageSizes(data)).toEqual([
      [842, 595],
      [595, 842],
    ]);
  });

  it('centres the image between the margins', async () => {
    const { data } = await convert(['photo.jpg'], { orientation: 'portrait' });

    expect([transformPoint(data, 0, 0), transformPoint(data, 1, 1)]).toEqual([
      [28, 219],
      [567, 623],
    ]);
  });

  // PDF coordinates start at the bottom left, so the stored image's first row runs from (0, 1) to (1, 1).
  it.each([
    { orientation: 1, rowStart: [0, 72], rowEnd: [144, 72] },
    { orientation: 2, rowStart: [144, 72], rowEnd: [0, 72] },
    { orientation: 3, rowStart: [144, 0], rowEnd: [0, 0] },
    { orientation: 4, rowStart: [0, 0], rowEnd: [144, 0] },
    { orientation: 5, rowStart: [0, 144], rowEnd: [0, 0] },
    { orientation: 6, rowStart: [72, 144], rowEnd: [72, 0] },
    { orientation: 7, rowStart: [72, 0], rowEnd: [72, 144] },
    { orientation: 8, rowStart: [0, 0], rowEnd: [0, 144] },
  ])('fills a fit page with a JPEG of EXIF orientation $orientation', async ({ orientation, rowStart, rowEnd }) => {
    const jpeg = await drawQuadrants(200, 100).withMetadata({ orientation, density: 100 }).jpeg().toBuffer();

    const { data } = await convert([jpeg], { pageSize: 'fit', marginMm: 0 });

    expect([transformPoint(data, 0, 1), transformPoint(data, 1, 1)]).toEqual([rowStart, rowEnd]);
  });

  it('embeds a JPEG without re-encoding it, in less than 2 KB more', async () => {
    const photo = await readFixture('photo.jpg');

    const { data } = await convert([photo]);

    expect(data.includes(photo)).toBe(true);
    expect(data.length - photo.length).toBeLessThan(2000);
  });

  it('moves the ICC profile of a JPEG to its colour space', async () => {
    const { icc } = await sharp(await readFixture('p3.jpg')).metadata();

    const { data } = await convert(['p3.jpg']);

    expect(findStreams(data, '/ICCBased')[0]?.data.includes('ICC_PROFILE')).toBe(false);
    expect(findStreams(data, '/N 3')[0]?.data).toEqual(icc);
  });

  it('declares the inverted samples of a CMYK JPEG', async () => {
    const [image] = findStreams((await convert(['cmyk.jpg'])).data, '/DeviceCMYK');

    expect(image?.dictionary).toContain('/Decode [1 0 1 0 1 0 1 0]');
  });

  it.each(['gps.jpg', 'gps.heic'])('removes the location of %s', async (name) => {
    const output = await convert([name]);

    const { exif, xmp } = await sharp(findStreams(output.data, '/DCTDecode')[0]?.data).metadata();
    expect(output.notices).toEqual(['location_removed']);
    expect([exifReader(exif!).GPSInfo, xmp]).toEqual([undefined, undefined]);
  });

  it('stores a graphic losslessly, composited onto white', async () => {
    const [image] = findStreams((await convert(['alpha.png'], { imageQuality: 'compact' })).data, '/Image');

    expect(image?.dictionary).toContain('/FlateDecode');
    // Every PNG filter leaves the first pixel, after the row's filter byte, as it is.
    expect([...image!.data.subarray(1, 4)]).toEqual(WHITE);
  });

  it('draws a small SVG at 300 DPI on the page', async () => {
    const svg = '<svg xmlns="http://www.w3.org/2000/svg" width="24" height="24"><rect width="12" height="24"/></svg>';

    expect(readImageWidths((await convert([Buffer.from(svg)])).data)).toEqual([2245]);
  });

  it('composites a transparent HEIC onto white', async () => {
    const [image] = findStreams((await convert(['alpha.heic'])).data, '/DCTDecode');

    expectColor([...(await sharp(image?.data).raw().toBuffer()).subarray(0, 3)], WHITE);
  });

  it('reduces a compact photo to 200 DPI and a twentieth of 10 MB', async () => {
    const noise = { type: 'gaussian', mean: 128, sigma: 25 } as const;
    const photo = sharp({ create: { width: 2000, height: 1500, channels: 3, background: 'black', noise } });

    const { data } = await convert([await photo.jpeg({ quality: 95 }).toBuffer()], {
      orientation: 'portrait',
      imageQuality: 'compact',
    });

    expect(readImageWidths(data)).toEqual([1496]);
    expect(data.length).toBeLessThan(500_000);
  });

  it('names the index of a page that cannot be read', async () => {
    const truncated = (await readFixture('photo.jpg')).subarray(0, 20_000);

    await expect(convert(['photo.jpg', truncated, 'alpha.png'])).rejects.toMatchObject({
      code: 'CORRUPT_FILE',
      inputIndex: 1,
    });
  });
});
