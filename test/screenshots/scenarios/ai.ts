import type { Scenario } from '../scenario';

export const scenarios: Scenario[] = [
  {
    name: 'ai-edit',
    launchOptions: { launchUrl: 'app://tool/ai_edit' },
    async run({ app, samples, captureScreen }) {
      await app.waitForText(app.t('ai.edit.label'));
      await captureScreen('ai-edit-empty');

      await app.pickFiles(app.t('picker.sources.library'), samples.getPhotos(1));
      await app.findControl(app.t('picker.replace'));
      await app.pressControl(app.t('ai.edit.examples.night'));
      await captureScreen('ai-edit-filled');

      await app.page.getByTestId('submit').click();
      await app.waitForText(app.t('result.titles.ai_edit'));
      await captureScreen('ai-edit-result');
    },
  },
  {
    name: 'ai-generate',
    launchOptions: { launchUrl: 'app://tool/text_to_image' },
    async run({ app, captureScreen }) {
      const promptField = app.getField(app.t('ai.generate.label'));
      await promptField.waitFor();
      await captureScreen('ai-generate-empty');

      await app.pressControl('16:9');
      await promptField.fill(`${app.t('ai.generate.examples.fox')}. `.repeat(100).slice(0, 1020));
      await app.page.getByRole('alert').scrollIntoViewIfNeeded();
      await captureScreen('ai-generate-too-long');

      await app.pressControl(app.t('common.back'));
      await app.waitForText(app.t('ai.discardTitle'));
      await captureScreen('ai-generate-discard');

      await app.pressControl(app.t('common.cancel'));
      await app.pressControl(app.t('ai.clear'));
      await app.pressControl(app.t('ai.generate.examples.lake'));
      await app.pressControl('3:4');
      await captureScreen('ai-generate-filled');

      await app.page.getByTestId('submit').click();
      await app.waitForText(app.t('result.titles.text_to_image'));
      await captureScreen('ai-generate-result');
    },
  },
  {
    name: 'ai-problems',
    launchOptions: { launchUrl: 'app://tool/text_to_image' },
    async run({ app, captureScreen }) {
      await app.getField(app.t('ai.generate.label')).fill(`${app.t('ai.generate.examples.city')} [refuse]`);
      await app.page.getByTestId('submit').click();
      await app.waitForText(app.t('errors.CONTENT_REFUSED'));
      await captureScreen('ai-refused');

      await app.page.route('**/quota', async (route) => {
        const response = await route.fetch();
        await route.fulfill({ response, json: { ...((await response.json()) as object), aiAvailable: false } });
      });
      await app.restartApp();
      await app.openLink('app://tool/text_to_image');
      await app.waitForText(app.t('ai.unavailable'));
      await captureScreen('ai-unavailable');
    },
  },
];
