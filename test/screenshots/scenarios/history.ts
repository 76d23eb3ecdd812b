import { runTool, swipeHistoryRow } from '../../e2e/support/history-actions';
import type { Scenario } from '../scenario';

const MS_PER_DAY = 86_400_000;

export const scenarios: Scenario[] = [
  {
    name: 'empty',
    async run({ app, captureScreen }) {
      await app.pressControl(app.t('common.tabs.History'));
      await app.waitForText(app.t('history.emptyTitle'));
      await captureScreen('history-empty');
    },
  },
  {
    name: 'filled',
    async run({ app, samples, captureScreen }) {
      const photos = samples.getPhotos(4);
      await app.page.clock.setSystemTime(Date.now() - 9 * MS_PER_DAY);
      await runTool(app, 'convert', photos.slice(3));
      await app.page.clock.setSystemTime(Date.now() - MS_PER_DAY);
      await runTool(app, 'pdf', photos.slice(1, 3));
      await app.page.clock.setSystemTime(Date.now());
      await runTool(app, 'convert', photos.slice(2));
      await runTool(app, 'compress', photos.slice(0, 2));
      await app.pressControl(app.t('common.tabs.History'));
      await captureScreen('history-filled');
      await app.pressControl(app.t('history.clearAll'));
      await captureScreen('history-clear-all');
      await app.pressControl(app.t('common.cancel'));
      await swipeHistoryRow(app);
      await captureScreen('history-swiped', { ignoredRules: ['overflow'] });
      await app.pressControl(app.t('common.tabs.Tools'));
      await app.pressControl(app.t('settings.title'));
      await app.pressControl(app.t('settings.days', { count: 7 }));
      await captureScreen('settings-shorten-retention');
    },
  },
];
