import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'settings',
    async run({ app, captureScreen }) {
      await app.pressControl(app.t('settings.title'));
      await app.pressControl(app.t('settings.days', { count: 30 }));
      await captureScreen('settings');
      await app.pressControl(app.t('settings.language'));
      await app.waitForText('Deutsch');
      await captureScreen('settings-languages');
      await app.getField(app.t('settings.searchLanguages')).fill('xyz');
      await captureScreen('settings-languages-no-match');
      await app.pressControl(app.t('common.close'));
      await app.pressControl(app.t('settings.privacy.title'));
      await captureScreen('privacy');
    },
  },
];
