import { expect, it } from 'vitest';

import { getFixturePath } from '../fixtures/fixture-paths';
import { openApp } from './support/open-app';

it('acceptance 10: opens the tool sheet for a shared JPG, and Resize has the image selected', async () => {
  const app = await openApp();

  await app.shareFiles([getFixturePath('photo.jpg')]);
  const sheet = app.page.getByRole('dialog', { name: 'Choose tool' });
  await sheet.getByRole('button', { name: 'Resize' }).click();

  await sheet.waitFor({ state: 'hidden' });
  await app.page.getByRole('button', { name: /^Remove .*photo\.jpg/ }).waitFor();
  expect(await app.getText('1 of 20').count()).toBe(1);
});

it('shows a HEIC photo whose share launched the app', async () => {
  const app = await openApp({ sharedFiles: [getFixturePath('photo-1.heic')] });

  const thumbnail = app.page.getByRole('dialog', { name: 'Choose tool' }).locator('img');

  await expect.poll(() => thumbnail.evaluate((image: HTMLImageElement) => image.naturalWidth)).toBe(800);
});

it('opens the tool of a widget link at launch, with Home behind it', async () => {
  const app = await openApp({ launchUrl: 'app://tool/compress' });
  await app.page.getByRole('heading', { name: 'Compress' }).waitFor();

  await app.pressControl('Back');

  await app.page.getByRole('heading', { name: 'Pixmill' }).waitFor();
});
