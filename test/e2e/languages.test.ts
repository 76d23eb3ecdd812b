import { expect, it } from 'vitest';

import { getFixturePath } from '../fixtures/fixture-paths';
import { runTool, swipeHistoryRow } from './support/history-actions';
import { openApp } from './support/open-app';

it('mirrors the layout after Arabic is chosen in Settings', async () => {
  const app = await openApp();
  await app.pressControl('Settings');
  await app.pressControl('Language');
  await app.getField('Search languages').fill('arabic');

  await Promise.all([app.page.waitForEvent('load'), app.pressControl('العربية')]);
  await app.waitUntilReady();

  const settingsButton = await (await app.findControl('الإعدادات')).boundingBox();
  expect(settingsButton.x).toBe(16);
});

it('deletes a job with a swipe toward the right in Arabic', async () => {
  const app = await openApp({ language: 'ar' });
  await runTool(app, 'convert', [getFixturePath('photo.jpg')]);
  await app.pressControl(app.t('common.tabs.History'));

  await swipeHistoryRow(app);
  await app.pressControl(app.t('common.delete'));

  await expect.poll(() => app.getText(app.t('history.emptyTitle')).count()).toBe(1);
});
