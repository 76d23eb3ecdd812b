import sharp from 'sharp';
import { expect, it } from 'vitest';

import { getFixturePath } from '../fixtures/fixture-paths';
import { createLine, dragFingers, dragOnPicture, getBox } from './support/editor-gestures';
import type { InputSource } from './support/input-source';
import type { LaunchOptions } from './support/launch-app';
import { openApp } from './support/open-app';
import type { PreviewApp } from './support/preview-app';

const PALETTE = {
  black: [0, 0, 0],
  white: [255, 255, 255],
  red: [255, 0, 0],
  green: [0, 255, 0],
  blue: [0, 0, 255],
  yellow: [255, 255, 0],
  navyInk: [22, 33, 77],
  redInk: [229, 72, 77],
};

/** Returns the name in `PALETTE` of a pixel's colour, "transparent", or "mixed". */
type GetColor = (x: number, y: number) => string;

async function readColors(image: Buffer): Promise<GetColor> {
  const { data, info } = await sharp(image).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return (x, y) => {
    const pixel = data.subarray((y * info.width + x) * 4);
    if (pixel[3] === 0) return 'transparent';
    const match = Object.entries(PALETTE).find(([, color]) =>
      color.every((value, channel) => Math.abs(value - (pixel[channel] ?? 0)) <= 20),
    );
    return match?.[0] ?? 'mixed';
  };
}

function listRange(start: number, end: number): number[] {
  return Array.from({ length: end - start }, (_value, index) => start + index);
}

/** A white 4032x3024 page with a location, and with 1 px stripes from y 500 to 600 that no resampling preserves. */
async function createPage(): Promise<InputSource> {
  const [width, height] = [4032, 3024];
  const pixels = Buffer.alloc(width * height, 255);
  for (let index = 500 * width; index < 600 * width; index += 2) pixels[index] = 0;
  const buffer = await sharp(pixels, { raw: { width, height, channels: 1 } })
    .withExif({ IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '48/1 51/1 29/1' } })
    .jpeg({ quality: 100 })
    .toBuffer();
  return { name: 'contract.jpg', buffer };
}

async function openEditor(source: InputSource, options?: LaunchOptions): Promise<PreviewApp> {
  const app = await openApp({ launchUrl: 'app://tool/editor', ...options });
  await app.pickFiles(app.t('picker.sources.library'), [source]);
  await getBox(app, 'editor-picture');
  return app;
}

async function exportToPhotos(app: PreviewApp): Promise<Buffer> {
  await app.pressControl(app.t('editor.export'));
  await app.pressControl(app.t('result.saveToPhotos'));
  await app.waitForText(app.t('result.savedToPhotos'));
  const [file] = await app.readExportedFiles('photos');
  if (!file) throw new Error('The photo library is empty');
  return file.buffer;
}

it('acceptance 6: crops and signs a 12 MP photo offline, at the source resolution and without a request', async () => {
  const app = await openApp({ isOffline: true, deviceScaleFactor: 2.625 });
  await app.pressControl('Edit on Device');
  await app.pickFiles('Photos', [await createPage()]);
  await app.pressControl('16:9');
  await app.waitForText(/4032\s×\s2268/);
  await app.pressControl('Sign');
  await app.pressControl('New signature');
  await dragFingers(app, await getBox(app, 'signature-pad'), createLine([0.1, 0.5], [0.9, 0.5]));
  await app.pressControl('Place signature');

  const output = await exportToPhotos(app);

  const { format, width, height, exif } = await sharp(output).metadata();
  expect({ format, width, height, exif }).toEqual({ format: 'jpeg', width: 4032, height: 2268, exif: undefined });
  const getColor = await readColors(output);
  // The signature is a centered line of 45% of the width. It lies on the seams of all four tiles.
  expect(new Set(listRange(1115, 2917).map((x) => getColor(x, 1134)))).toEqual(new Set(['navyInk']));
  expect([getColor(1100, 1134), getColor(2932, 1134)]).toEqual(['white', 'white']);
  // At screen resolution, each edge of the line would be blurred over at least 4 px.
  expect(listRange(1100, 1170).filter((y) => getColor(1500, y) === 'mixed').length).toBeLessThanOrEqual(4);
  expect(listRange(0, 4032).filter((x) => getColor(x, 170) !== (x % 2 === 0 ? 'black' : 'white'))).toEqual([]);
  expect(app.requests).toEqual([]);
});

it('keeps a stroke on its spot of a rotated HEIC through a rotation, a crop and a killed app', async () => {
  const app = await openEditor(getFixturePath('rotated.heic'), { deviceScaleFactor: 3 });
  await app.pressControl('Draw');
  await app.pressControl('Pen width 4');
  await dragOnPicture(app, createLine([0.2, 0.25], [0.3, 0.25]));
  await app.pressControl('Crop');
  await app.pressControl('Rotate right');
  await app.pressControl('1:1');
  await app.waitForText(/240\s×\s240/);

  await app.restartApp();
  await app.pressControl('Continue editing');
  const output = await exportToPhotos(app);

  expect(await sharp(output).metadata()).toMatchObject({ width: 240, height: 240 });
  const getColor = await readColors(output);
  expect([getColor(200, 60), getColor(200, 100), getColor(20, 20)]).toEqual(['redInk', 'blue', 'yellow']);
});

it('exports text over a transparent picture as a PNG that is not mirrored in Arabic', async () => {
  const buffer = await sharp({ create: { width: 2500, height: 1000, channels: 4, background: '#00000000' } })
    .png()
    .toBuffer();
  const app = await openEditor({ name: 'empty.png', buffer }, { language: 'ar', deviceScaleFactor: 2 });
  await app.pressControl(app.t('editor.modes.text'));
  await app.pressControl(app.t('editor.text.add'));
  await app.getField(app.t('editor.modes.text')).fill('سلام لك\nسلام');
  await app.pressControl(app.t('common.done'));
  await dragOnPicture(app, createLine([0.5, 0.5], [0.2, 0.5]));

  const output = await exportToPhotos(app);

  expect(await sharp(output).metadata()).toMatchObject({ format: 'png', width: 2500, height: 1000 });
  const { info } = await sharp(output).trim().toBuffer({ resolveWithObject: true });
  expect(info.width / 2 - (info.trimOffsetLeft ?? 0)).toBeCloseTo(500, -2);
  // Two lines of a 173 px font.
  expect(info.height).toBeGreaterThan(300);
  expect(info.height).toBeLessThan(485);
  expect((await readColors(output))(2000, 500)).toBe('transparent');
});

it('opens a shared picture, and makes no request while online from a pinch to the export', async () => {
  const app = await openApp({ sharedFiles: [getFixturePath('quadrants.png')] });
  await app.waitForText('Choose tool');
  await app.pressControl('Edit on Device');
  await app.pressControl('Draw');
  // A reconnection is what makes a quota query refetch.
  await app.setOffline(true);
  await app.setOffline(false);

  await dragOnPicture(app, createLine([0.45, 0.5], [0.3, 0.5]), createLine([0.55, 0.5], [0.7, 0.5]));
  await app.pressControl('Zoom out to fit');

  expect(await (await app.findControl('Undo')).isDisabled()).toBe(true);
  await exportToPhotos(app);
  expect(app.requests).toEqual([]);
});
