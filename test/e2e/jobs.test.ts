import sharp from 'sharp';
import { expect, it } from 'vitest';

import { getFixturePath } from '../fixtures/fixture-paths';
import { interceptApi } from './support/intercept-api';
import { openApp } from './support/open-app';
import type { PreviewApp } from './support/preview-app';

const HEIC_PATHS = ['photo-1.heic', 'photo-2.heic', 'photo-3.heic'].map(getFixturePath);

/** Returns a JPEG of seeded noise. The fine grain makes it large, and the 4 px cells survive the lowest quality. */
function createNoisyJpeg(width: number, height: number): Promise<Buffer> {
  let state = 1;
  const nextByte = (): number => (state = (Math.imul(state, 1_664_525) + 1_013_904_223) >>> 0) >>> 24;
  const cells = Buffer.alloc((width / 4) * (height / 4)).map(nextByte);
  const pixels = Buffer.alloc(width * height * 3).map((_value, index) => {
    const [x, y] = [Math.floor(index / 3) % width, Math.floor(index / 3 / width)];
    return (3 * (cells[(y >> 2) * (width / 4) + (x >> 2)] ?? 0) + nextByte()) / 4;
  });
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .jpeg({ quality: 97 })
    .toBuffer();
}

async function saveToPhotos(app: PreviewApp, controlName: string): ReturnType<PreviewApp['readExportedFiles']> {
  await app.pressControl(controlName);
  await app.waitForText('Saved to Photos');
  return app.readExportedFiles('photos');
}

it('acceptance 1: converts 3 HEIC photos to PNG on a fresh install, saves them and has 27 units left', async () => {
  const app = await openApp();
  await app.pressControl('Convert');
  await app.pickFiles('Photos', HEIC_PATHS);
  await app.pressControl('PNG');
  await app.pressControl('Convert to PNG');

  const photos = await saveToPhotos(app, 'Save 3 to Photos');

  const summaries = photos.map(async ({ name, buffer }) => {
    const { format, width, height } = await sharp(buffer).metadata();
    return `${name} ${format} ${width}x${height}`;
  });
  expect(await Promise.all(summaries)).toEqual([
    'photo-1.png png 800x600',
    'photo-2.png png 600x800',
    'photo-3.png png 800x600',
  ]);
  await app.pressControl('Back');
  await app.pressControl('Back');
  await app.waitForText('27 left today');
  await app.pressControl('History');
  await app.waitForText('3 files');
  expect(await app.getText('Convert to PNG').count()).toBe(1);
});

it('acceptance 3: delivers the smallest file for an unreachable 50 KB target, labelled "Target not met"', async () => {
  const app = await openApp({ launchUrl: 'app://tool/compress' });
  const buffer = await createNoisyJpeg(2560, 1920);
  await app.pickFiles('Photos', [{ name: 'noise.jpg', buffer }]);
  await app.pressControl('Size');
  await app.getField('Target size for each file').fill('50');
  await app.page.getByTestId('submit').click();

  await app.waitForText('Target not met');
  const [smallestFile] = await saveToPhotos(app, 'Save to Photos');

  expect(buffer.length / 1_000_000).toBeCloseTo(4, 0);
  expect(smallestFile?.buffer.length).toBeGreaterThan(70_000);
  expect(smallestFile?.buffer.length).toBeLessThan(90_000);
});

it('meets a missed target with one tap on "Reduce dimensions to fit"', async () => {
  const app = await openApp({ launchUrl: 'app://tool/compress' });
  await app.pickFiles('Photos', [{ name: 'noise.jpg', buffer: await createNoisyJpeg(1000, 800) }]);
  await app.pressControl('Size');
  await app.getField('Target size for each file').fill('5');
  await app.page.getByTestId('submit').click();

  await app.pressControl('Reduce dimensions to fit');
  await app.waitForText('Dimensions were reduced');
  const [fittedFile] = await saveToPhotos(app, 'Save to Photos');

  expect(fittedFile?.buffer.length).toBeLessThanOrEqual(5000);
});

it('finishes a job that a restart interrupted, charged once', async () => {
  const app = await openApp({ launchUrl: 'app://tool/convert' });
  await interceptApi(app, '/tasks/*', ['hang']);
  await app.pickFiles('Photos', [getFixturePath('photo.jpg')]);
  await Promise.all([app.page.waitForResponse(`${app.apiUrl}/tasks`), app.pressControl('Convert to JPG')]);
  await app.page.unrouteAll();

  await app.restartApp();

  await app.waitForText('29 left today');
  await app.pressControl('History');
  await app.pressControl('Convert to JPG');
  await app.waitForText('Converted');
  expect(app.requests.filter((request) => request.startsWith('POST'))).toHaveLength(2);
});

it('moves the compare divider with a drag, and zooms in the viewer that a tap opens', async () => {
  const app = await openApp({ launchUrl: 'app://tool/convert' });
  const { mouse } = app.page;
  await app.pickFiles('Photos', [getFixturePath('photo.jpg')]);
  await app.pressControl('Convert to JPG');
  const divider = app.page.getByRole('slider', { name: 'Compare before and after' });

  await divider.hover();
  await mouse.down();
  await mouse.move(0, (await divider.boundingBox())?.y ?? 0, { steps: 12 });
  await mouse.up();
  await expect.poll(() => divider.getAttribute('aria-valuenow')).toBe('0');

  await mouse.click(250, 200);
  await app.pressControl('Zoom in');
  const picture = app.page.getByRole('img', { name: 'photo.jpg' });
  await expect.poll(async () => Math.round((await picture.boundingBox())?.width ?? 0)).toBe(780);
});
