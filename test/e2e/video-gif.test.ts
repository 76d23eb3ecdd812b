import sharp from 'sharp';
import { expect, it } from 'vitest';

import { getFixturePath } from '../fixtures/fixture-paths';
import { openApp } from './support/open-app';
import type { PreviewApp } from './support/preview-app';

const VIDEO_DURATION_MS = 3000;

async function openVideo(): Promise<PreviewApp> {
  const app = await openApp({ launchUrl: 'app://tool/video_gif' });
  await app.pickFiles('Photos', [getFixturePath('rotated.mp4')]);
  return app;
}

async function dragHandle({ page }: PreviewApp, name: string, deltaMs: number): Promise<void> {
  const handle = page.getByRole('slider', { name });
  await handle.hover();
  const [box, track] = await Promise.all([handle.boundingBox(), page.getByTestId('filmstrip').boundingBox()]);
  if (!box || !track) throw new Error(`the handle named ${name} or its filmstrip is not visible`);
  await page.mouse.down();
  await page.mouse.move(box.x + box.width / 2 + (track.width * deltaMs) / VIDEO_DURATION_MS, box.y + box.height / 2, {
    steps: 8,
  });
  await page.mouse.up();
}

it('makes an upright GIF of the range between the handles, with the chosen number of plays', async () => {
  const app = await openVideo();

  await dragHandle(app, 'Start of the GIF', 600);
  await dragHandle(app, 'End of the GIF', -400);
  await app.waitForText(/^0\.6\ss – 2\.6\ss$/);
  await app.pressControl('Loop');
  await app.page.getByRole('combobox', { name: 'Loop' }).selectOption({ label: 'Play 3 times' });
  await app.pressControl('Done');
  await app.pressControl('Create GIF');
  await app.pressControl('Save to Photos');

  await expect.poll(() => app.readExportedFiles('photos')).toHaveLength(1);
  const [gif] = await app.readExportedFiles('photos');
  const { width, height, loop, delay = [] } = await sharp(gif?.buffer).metadata();
  const durationMs = delay.reduce((sum, delayMs) => sum + delayMs, 0);
  expect({ width, height, loop, durationMs }).toEqual({ width: 180, height: 320, loop: 3, durationMs: 2000 });
});

it('plays the preview in a loop from the start of the range', async () => {
  const app = await openVideo();
  await dragHandle(app, 'Start of the GIF', 1000);
  await dragHandle(app, 'End of the GIF', -1500);
  const video = app.page.locator('video');
  await expect
    .poll(() => video.evaluate((element: HTMLVideoElement) => !element.seeking && element.currentTime))
    .toBe(1);
  const seekTargets = await video.evaluateHandle((element: HTMLVideoElement) => {
    const targets: number[] = [];
    element.addEventListener('seeking', () => targets.push(element.currentTime));
    return targets;
  });

  // The harness turns on Reduce Motion, under which the preview starts paused.
  await app.pressControl('Play preview');

  await expect
    .poll(async () => (await seekTargets.jsonValue()).filter((seconds) => seconds === 1).length)
    .toBeGreaterThan(1);
});
