import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import sharp, { type Sharp } from 'sharp';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { type ModelRequest, startAiStandIn } from '../../../../dev/server/ai-stand-in';
import { getFixturePath } from '../../../../test/fixtures/fixture-paths';
import type { OperationContext } from '../imaging/types';
import { type AiClient, createAiClient } from './ai-client';
import { editImage } from './edit-image';
import { aiEnvironmentSchema } from './environment';
import { generateImage } from './generate-image';
import { writeModelImage } from './write-model-image';

let standIn: Awaited<ReturnType<typeof startAiStandIn>>;
let requests: ModelRequest[];
let context: OperationContext;

beforeAll(async () => {
  standIn = await startAiStandIn((request) => requests.push(request));
});
afterAll(() => standIn.stop());
beforeEach(async () => {
  requests = [];
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'pixmill-ai-'));
  const outputPath = join(temporaryDirectory, 'output');
  context = { outputPath, temporaryDirectory, signal: new AbortController().signal, onProgress: () => undefined };
});
afterEach(() => rm(context.temporaryDirectory, { recursive: true }));

function createClient(variables: Record<string, string> = { AI_IMAGE_SIDE: '256' }): AiClient {
  const client = createAiClient(aiEnvironmentSchema.parse({ AI_BASE_URL: standIn.url, ...variables }));
  if (!client) throw new Error('AI_BASE_URL did not create a client');
  return client;
}

/** Edits a fixture and returns the image that the model server received. */
async function captureModelInput(fixtureName: string): Promise<Sharp> {
  await editImage(createClient(), getFixturePath(fixtureName), { prompt: 'Make it night' }, context);
  return sharp(await (requests[0]?.fields.image as File).arrayBuffer());
}

async function expectPixel(image: Sharp, left: number, top: number, expected: number[]): Promise<void> {
  const pixel = await image.extract({ left, top, width: 1, height: 1 }).raw().toBuffer();
  expect([...pixel]).toEqual(expected.map((sample) => expect.closeTo(sample, -1)));
}

describe('generateImage', () => {
  it.each([
    ['1:1', 1024, 1024],
    ['4:3', 1152, 864],
    ['3:4', 864, 1152],
    ['16:9', 1344, 756],
    ['9:16', 756, 1344],
  ] as const)('delivers %s as a JPG of %ix%i', async (aspect, width, height) => {
    const output = await generateImage(createClient({}), { prompt: 'A lake', aspect }, context);

    const bytes = await readFile(context.outputPath);
    expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width, height });
    expect(output).toEqual({
      format: 'jpg',
      mimeType: 'image/jpeg',
      sizeBytes: bytes.length,
      width,
      height,
      notices: [],
    });
  });

  it('writes no file if the reply is not an image', async () => {
    const result = generateImage(createClient(), { prompt: '[malformed]', aspect: '1:1' }, context);

    await expect(result).rejects.toMatchObject({ code: 'AI_UNAVAILABLE' });
    expect(await readdir(context.temporaryDirectory)).toEqual([]);
  });
});

describe('editImage', () => {
  it.each(['rotated.heic', 'orientation-6.jpg'])('sends %s upright, with blue at the top left', async (name) => {
    const image = await captureModelInput(name);

    expect(await image.metadata()).toMatchObject({ format: 'png', width: 256, height: 320 });
    const [red = 0, green = 0, blue = 0] = await image.raw().toBuffer();
    expect(blue - Math.max(red, green)).toBeGreaterThan(100);
  });

  it.each(['gps.jpg', 'cmyk.jpg', 'gray16.png', 'animation.gif'])(
    'sends %s as 8-bit RGB without metadata',
    async (name) => {
      const { exif, xmp, icc, comments, depth, channels } = await (await captureModelInput(name)).metadata();

      expect({ exif, xmp, icc, comments, depth, channels }).toEqual({ depth: 'uchar', channels: 3 });
    },
  );

  it('converts Display P3 to sRGB', async () => {
    await expectPixel(await captureModelInput('p3-nclx.heic'), 128, 128, [216, 69, 50]);
  });

  it('composites transparency on white', async () => {
    await expectPixel(await captureModelInput('alpha.png'), 0, 0, [255, 255, 255]);
  });

  it('keeps the aspect ratio of the input although the model works in another', async () => {
    await editImage(createClient(), getFixturePath('wide.png'), { prompt: 'Make it night' }, context);

    expect(requests[0]?.fields.size).toBe('448x128');
    expect(await sharp(context.outputPath).metadata()).toMatchObject({ width: 448, height: 149 });
  });

  it('sends AI_EDIT_MODEL as the model', async () => {
    const client = createClient({ AI_IMAGE_SIDE: '256', AI_MODEL: 'generator', AI_EDIT_MODEL: 'editor' });

    await editImage(client, getFixturePath('quadrants.png'), { prompt: 'Make it night' }, context);

    expect(requests).toMatchObject([{ path: '/v1/images/edits', fields: { model: 'editor' } }]);
  });
});

describe('writeModelImage', () => {
  const dimensions = { width: 100, height: 50 };

  /** A white square with a black band over its top fifth. */
  function createBandedImage(): Sharp {
    return sharp({ create: { width: 100, height: 80, channels: 3, background: 'white' } })
      .extend({ top: 20 })
      .png();
  }

  it('stretches a reply of the requested shape back', async () => {
    const geometry = { dimensions, stretchedDimensions: { width: 64, height: 64 } };

    await writeModelImage(await createBandedImage().toBuffer(), geometry, context.outputPath);

    await expectPixel(sharp(context.outputPath), 50, 2, [0, 0, 0]);
  });

  it('crops a reply of another shape instead of distorting it', async () => {
    const geometry = { dimensions, stretchedDimensions: { width: 128, height: 64 } };

    await writeModelImage(await createBandedImage().toBuffer(), geometry, context.outputPath);

    await expectPixel(sharp(context.outputPath), 50, 2, [255, 255, 255]);
  });

  it('drops the metadata of the reply', async () => {
    const reply = await createBandedImage()
      .withExif({ IFD0: { ImageDescription: 'seed 42' } })
      .toBuffer();

    await writeModelImage(reply, { dimensions }, context.outputPath);

    expect((await readFile(context.outputPath)).includes('seed 42')).toBe(false);
  });

  it('rejects a truncated image', async () => {
    const reply = (await createBandedImage().toBuffer()).subarray(0, -80);

    await expect(writeModelImage(reply, { dimensions }, context.outputPath)).rejects.toMatchObject({
      code: 'AI_UNAVAILABLE',
    });
  });

  it('rejects an SVG', async () => {
    const reply = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="8" height="8"/>');

    await expect(writeModelImage(reply, { dimensions }, context.outputPath)).rejects.toMatchObject({
      code: 'AI_UNAVAILABLE',
    });
  });
});
