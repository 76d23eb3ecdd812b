import { INSTALL_ID_HEADER } from '@pixmill/contract/tasks';
import sharp from 'sharp';
import { expect, it } from 'vitest';

import { getFixturePath } from '../fixtures/fixture-paths';
import { type ApiClient, createApiClient } from '../support/api-client';
import { CONVERT_TO_JPG, createPng } from '../support/sample-images';
import { spendUnits } from '../support/spend-units';
import { openApp } from './support/open-app';
import type { PreviewApp } from './support/preview-app';

const EDIT_LABEL = 'What should change?';

/** Opens AI Edit with a photo and `prompt`, and returns an API client with the identity of that installation. */
async function prepareEdit(prompt: string): Promise<{ app: PreviewApp; client: ApiClient }> {
  const app = await openApp();
  const [request] = await Promise.all([
    app.page.waitForRequest((candidate) => INSTALL_ID_HEADER in candidate.headers()),
    app.restartApp(),
  ]);
  await app.pressControl('AI Edit');
  await app.pickFiles('Photos', [getFixturePath('photo-2.heic')]);
  await app.getField(EDIT_LABEL).fill(prompt);
  return { app, client: createApiClient(app.apiUrl, { installId: request.headers()[INSTALL_ID_HEADER] }) };
}

async function saveResult(app: PreviewApp): Promise<{ width: number; height: number }> {
  await app.pressControl('Save to Photos');
  await expect.poll(() => app.readExportedFiles('photos')).toHaveLength(1);
  const [file] = await app.readExportedFiles('photos');
  const { width, height } = await sharp(file?.buffer).metadata();
  return { width, height };
}

it('acceptance 8: opens the Paywall for an AI edit with 2 units left, and uploads nothing', async () => {
  const { app, client } = await prepareEdit('Make it night');
  await spendUnits(client, 25);
  const png = await createPng();
  await Promise.all([1, 2, 3].map(() => client.submitTask(png, CONVERT_TO_JPG)));

  await app.pressControl('Edit photo');

  await app.waitForText('This takes 5 units and you have 2 left.');
  expect(app.requests.filter((request) => request.startsWith('POST'))).toEqual([]);
});

it('acceptance 9: fails a refused edit with a rephrase message and leaves the quota unchanged', async () => {
  const { app, client } = await prepareEdit('Add a hat [refuse]');

  await app.pressControl('Edit photo');

  await app.waitForText('Rephrase it and try again.');
  expect(await client.getQuota()).toMatchObject({ usedToday: 0 });
  await app.pressControl('Try again');
  await expect.poll(() => app.getField(EDIT_LABEL).inputValue()).toBe('Add a hat [refuse]');
});

it('compares an edited HEIC with its input and keeps its aspect ratio', async () => {
  const { app } = await prepareEdit('Make it night');

  await app.pressControl('Edit photo');

  await app.page.getByRole('slider', { name: 'Compare before and after' }).waitFor();
  expect(await saveResult(app)).toEqual({ width: 600, height: 800 });
});

it('creates a picture of the chosen shape, and keeps the prompt for Try again', async () => {
  const app = await openApp({ launchUrl: 'app://tool/text_to_image' });
  await app.pressControl('A mountain lake at sunset');
  await app.pressControl('16:9');

  await app.pressControl('Create image');

  expect(await saveResult(app)).toEqual({ width: 1344, height: 756 });
  await app.pressControl('Try again');
  await expect.poll(() => app.getField('Describe your picture').inputValue()).toBe('A mountain lake at sunset');
});
