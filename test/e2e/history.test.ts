import { expect, it } from 'vitest';

import { getFixturePath } from '../fixtures/fixture-paths';
import { runTool, swipeHistoryRow } from './support/history-actions';
import { openApp } from './support/open-app';

async function listJobPaths(app) {
  return (await app.listStoragePaths()).filter((path) => path.startsWith('jobs/'));
}

it('acceptance 12: a swipe deletes a job with its files and leaves "No jobs yet"', async () => {
  const app = await openApp();
  await runTool(app, 'convert', [getFixturePath('photo.jpg')]);
  await app.pressControl('History');
  expect(await listJobPaths(app)).not.toEqual([]);

  await swipeHistoryRow(app);
  await app.pressControl('Delete');

  await app.waitForText('No jobs yet');
  await expect.poll(() => listJobPaths(app)).toEqual([]);
});

it('reopens a result after a restart without any request', async () => {
  const app = await openApp();
  await runTool(app, 'convert', [getFixturePath('photo.jpg')]);
  await app.restartApp();
  await app.waitForText('29 left today');
  await app.setOffline(false);

  await app.pressControl('History');
  await app.page.getByTestId('history-row').click();
  await app.waitForText('Converted');

  expect(app.requests).toEqual([]);
});
