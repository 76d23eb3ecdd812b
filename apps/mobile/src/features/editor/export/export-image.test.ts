import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';

import sharp, { type Sharp } from 'sharp';
import { describe, expect, it } from 'vitest';

import { createStrokeOperation } from '../../../../../../test/editor/create-session';
import { createStorageWithInput } from '../../../../../../test/editor/create-storage';
import type { Operation } from '../model/operations';
import { createSession } from '../session/session-storage';
import { exportImage, type SurfaceContent } from './export-image';

const PIXEL_RATIO = 3;
const STROKE = createStrokeOperation([
  { x: 20, y: 20 },
  { x: 40, y: 40 },
]);

/** Stands in for the device's capture. `tilePaths` are absolute. */
type DrawCapture = (content: SurfaceContent, tilePaths: string[]) => Sharp;

function createCanvas({ surface }: SurfaceContent, background: string): Sharp {
  return sharp({
    create: { width: surface.width * PIXEL_RATIO, height: surface.height * PIXEL_RATIO, channels: 4, background },
  });
}

const drawTiles: DrawCapture = (content, tilePaths) =>
  createCanvas(content, '#00000000').composite(
    content.tiles.map(({ pixelRect }, index) => ({ input: tilePaths[index], left: pixelRect.x, top: pixelRect.y })),
  );

async function exportFixture(
  name: Parameters<typeof createStorageWithInput>[0],
  operations: Operation[],
  drawCapture?: DrawCapture,
): Promise<Buffer> {
  const { services, input } = await createStorageWithInput(name);
  const resolvePath = (path: string): string => fileURLToPath(services.files.getUri(path));
  const session = { ...(await createSession(services, 'session', input)), operations, appliedCount: operations.length };
  const { path } = await exportImage({
    services,
    session,
    textMeasurements: {},
    pixelRatio: PIXEL_RATIO,
    outputDirectory: 'export',
    async captureSurface(content, destinationPath, format) {
      if (!drawCapture) throw new Error('The export requested a capture');
      await drawCapture(
        content,
        content.tiles.map((tile) => resolvePath(tile.path)),
      )
        .toFormat(format, format === 'jpg' ? { quality: 100 } : {})
        .toFile(resolvePath(destinationPath));
    },
  });
  return readFile(resolvePath(path));
}

/** Returns RGBA with each channel rounded to 0 or 1. */
async function readCorner(image: Buffer): Promise<number[]> {
  const pixel = await sharp(image).extract({ left: 1, top: 1, width: 1, height: 1 }).ensureAlpha().raw().toBuffer();
  return Array.from(pixel, (value) => Math.round(value / 255));
}

describe('without marks', () => {
  it('crops an opaque picture to a JPG without a capture', async () => {
    const output = await exportFixture('quadrants.png', [
      { type: 'crop', params: { rect: { x: 170, y: 0, width: 101, height: 200 }, ratio: 'free' } },
    ]);

    expect(await sharp(output).metadata()).toMatchObject({ format: 'jpeg', width: 101, height: 200 });
    expect(await readCorner(output)).toEqual([0, 1, 0, 1]);
  });

  it('applies the orientation tag of the source once', async () => {
    const output = await exportFixture('orientation-6.jpg', []);

    expect(await sharp(output).metadata()).toMatchObject({ width: 240, height: 320 });
    expect(await readCorner(output)).toEqual([0, 0, 1, 1]);
  });

  it('mirrors the rotated picture when a flip follows a rotation', async () => {
    expect(await readCorner(await exportFixture('quadrants.png', [{ type: 'rotate' }, { type: 'flip' }]))).toEqual([
      1, 0, 0, 1,
    ]);
  });

  it('needs no capture for a mark that the crop removed', async () => {
    const output = await exportFixture('quadrants.png', [
      STROKE,
      { type: 'crop', params: { rect: { x: 200, y: 100, width: 50, height: 50 }, ratio: '1:1' } },
    ]);

    expect(await sharp(output).metadata()).toMatchObject({ width: 50, height: 50 });
  });
});

describe('with marks', () => {
  it('trims the capture of 321 px to the source width of 320 px', async () => {
    expect(await sharp(await exportFixture('quadrants.png', [STROKE], drawTiles)).metadata()).toMatchObject({
      width: 320,
      height: 240,
    });
  });

  it('keeps transparency in a PNG', async () => {
    const output = await exportFixture('alpha.png', [STROKE], drawTiles);

    expect((await sharp(output).metadata()).format).toBe('png');
    expect((await readCorner(output))[3]).toBe(0);
  });

  it.each([
    ['black', 'quadrants.png', '#000000'],
    ['white', 'quadrants.png', '#FFFFFF'],
    ['transparent', 'alpha.png', '#00000000'],
  ] as const)('rejects a %s capture of the right dimensions', async (_name, fixtureName, background) => {
    await expect(exportFixture(fixtureName, [STROKE], (content) => createCanvas(content, background))).rejects.toThrow(
      'The capture is blank',
    );
  });

  it('accepts a white capture of a picture that the user painted white', async () => {
    const output = await exportFixture('quadrants.png', [createStrokeOperation([{ x: 160, y: 120 }], 500)], (content) =>
      createCanvas(content, '#FFFFFF'),
    );

    expect(await readCorner(output)).toEqual([1, 1, 1, 1]);
  });

  it.each([107, 642])('rejects a capture of width %i', async (width) => {
    await expect(
      exportFixture('quadrants.png', [STROKE], (_content, [path]) => sharp(path).resize(width)),
    ).rejects.toThrow(`The capture has width ${width}; expected 321`);
  });
});
