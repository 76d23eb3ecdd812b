import { expect, it } from 'vitest';

import { getFixturePath } from '../fixtures/fixture-paths';
import { openApp } from './support/open-app';
import type { PreviewApp } from './support/preview-app';

/** Their widths, which identify them in a PDF, are 800, 600, 1200 and 320 px. */
const PAGES = ['photo.jpg', 'photo-2.heic', 'wide.png', 'dpi-300.jpg'].map(getFixturePath);

/** Holds the page of `fileName` until it lifts, and drops it on the page of `targetFileName`. */
async function dragPage({ page }: PreviewApp, fileName: string, targetFileName: string): Promise<void> {
  const tile = page.getByRole('radio', { name: fileName });
  await tile.hover();
  const target = await page.getByRole('radio', { name: targetFileName }).boundingBox();
  if (!target) throw new Error(`targetFileName ${targetFileName} has no tile`);
  await page.mouse.down();
  await expect.poll(async () => (await tile.boundingBox())?.width).toBeGreaterThan(target.width);
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 20 });
  await page.mouse.up();
}

function listMatches(pdf: Buffer, pattern: RegExp): string[] {
  return [...pdf.toString('latin1').matchAll(pattern)].map((match) => match[1] ?? '');
}

it('acceptance 5: makes one PDF of 4 landscape A4 pages in the order chosen by dragging and by button', async () => {
  const app = await openApp({ launchUrl: 'app://tool/pdf' });
  await app.pickFiles('Photos', PAGES);

  await dragPage(app, 'photo.jpg', 'wide.png');
  await app.findControl('Page 3 of 4, photo.jpg');
  await app.pressControl('Page 4 of 4, dpi-300.jpg');
  await app.pressControl('Move page 4 up');
  for (const option of ['A4', 'Landscape', 'Small', 'One PDF']) await app.pressControl(option);
  await app.pressControl('Create PDF');
  await app.pressControl('Save to Files');

  await expect.poll(() => app.readExportedFiles('files')).toHaveLength(1);
  const pdf = Buffer.concat((await app.readExportedFiles('files')).map(({ buffer }) => buffer));
  expect(listMatches(pdf, /\/MediaBox \[0 0 (841\.\d+ 595)\.\d+\]/g)).toHaveLength(4);
  expect(listMatches(pdf, /\/Width (\d+)/g)).toEqual(['600', '1200', '320', '800']);
});

it('lists the pages from the right in Arabic and drags them in that order', async () => {
  const app = await openApp({ launchUrl: 'app://tool/pdf', language: 'ar' });
  await app.pickFiles(app.t('picker.sources.library'), PAGES);

  await dragPage(app, 'photo.jpg', 'wide.png');

  const movedTile = await app.findControl(`${app.t('pdf.page', { number: 3, total: 4 })}, photo.jpg`);
  const firstTile = await app.findControl(`${app.t('pdf.page', { number: 1, total: 4 })}, photo-2.heic`);
  expect((await firstTile.boundingBox())?.x).toBeGreaterThan((await movedTile.boundingBox())?.x ?? Infinity);
});
