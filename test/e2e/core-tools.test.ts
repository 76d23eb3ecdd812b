import sharp from 'sharp';
import { expect, it } from 'vitest';

import { getFixturePath } from '../fixtures/fixture-paths';
import { drawQuadrants } from '../fixtures/generator/pictures';
import { openApp } from './support/open-app';

async function readSavedDimensions(app, expectedCount) {
  await expect.poll(() => app.readExportedFiles('photos')).toHaveLength(expectedCount);
  const files = await app.readExportedFiles('photos');
  const metadata = await Promise.all(files.map(({ buffer }) => sharp(buffer).metadata()));
  return metadata.map(({ width, height }) => `${width}x${height}`);
}

it('acceptance 2: the Lossless toggle appears once the only JPG among PNGs is removed', async () => {
  const app = await openApp({ launchUrl: 'app://tool/compress' });
  const toggle = app.page.getByRole('switch', { name: 'Lossless' });
  await app.pickFiles('Photos', ['quadrants.png', 'alpha.png', 'photo.jpg'].map(getFixturePath));
  await app.waitForText('3 of 20');
  expect(await toggle.count()).toBe(0);

  await app.pressControl('Remove photo.jpg');

  await expect.poll(() => toggle.count()).toBe(1);
});

it('acceptance 4: the height reads 600 when the locked width of a 4000x3000 image becomes 800', async () => {
  const app = await openApp({ launchUrl: 'app://tool/resize' });
  await app.pickFiles('Photos', [{ name: 'large.jpg', buffer: await drawQuadrants(4000, 3000).jpeg().toBuffer() }]);
  await expect.poll(() => app.getField('Height').inputValue()).toBe('3000');

  await app.getField('Width').fill('800');

  await expect.poll(() => app.getField('Height').inputValue()).toBe('600');
});

it('acceptance 7: offline, Convert shows the banner and disables its button', async () => {
  const app = await openApp({ isOffline: true });
  await app.pressControl('Convert');
  await app.pickFiles('Photos', [getFixturePath('photo.jpg')]);
  await app.waitForText('1 of 20');

  expect(await app.getText('No connection').count()).toBe(1);
  expect(await app.page.getByTestId('submit').isDisabled()).toBe(true);
});

it('resizes each HEIC of a mixed batch to half of its own displayed size', async () => {
  const app = await openApp({ launchUrl: 'app://tool/resize' });
  await app.pickFiles('Photos', ['photo-1.heic', 'photo-2.heic'].map(getFixturePath));
  await app.waitForText('2 of 20');

  await app.pressControl('50%');
  await app.page.getByTestId('submit').click();
  await app.pressControl('Save 2 to Photos');

  expect(await readSavedDimensions(app, 2)).toEqual(['400x300', '300x400']);
});
