import type { Scenario } from '../scenario';

const launchUrl = 'app://tool/video_gif';

export const scenarios: Scenario[] = [
  {
    name: 'video-gif',
    launchOptions: { launchUrl },
    async run({ app, samples, captureScreen }) {
      await app.waitForText(app.t('gif.frameRate'));
      await captureScreen('gif-empty');

      await app.pickFiles(app.t('picker.sources.library'), [samples.video]);
      await app.page.getByTestId('filmstrip').locator('img').first().waitFor();
      const startHandle = app.page.getByRole('slider', { name: app.t('gif.start') });
      const filmstrip = app.page.getByTestId('filmstrip');
      const trackWidth = (await filmstrip.boundingBox())?.width ?? 0;
      await startHandle.dragTo(filmstrip, { targetPosition: { x: trackWidth / 2, y: 30 }, steps: 5, force: true });
      await captureScreen('gif-trimmed');

      await app.pressControl(app.t('gif.loop'));
      await app.findControl(app.t('common.done'));
      await captureScreen('gif-loop');

      await app.pressControl(app.t('common.done'));
      await app.page.getByTestId('submit').click();
      await app.waitForText(app.t('result.titles.video_gif'));
      await captureScreen('gif-result');
    },
  },
  {
    name: 'video-gif-problems',
    launchOptions: { launchUrl, deniedPermissions: ['library'] },
    async run({ app, samples, captureScreen }) {
      await app.pressControl(app.t('picker.sources.library'));
      await app.waitForText(app.t('picker.denied.library'));
      await captureScreen('gif-permission-denied');

      await app.pickFiles(app.t('picker.sources.files'), [
        { name: 'damaged.mp4', buffer: samples.video.buffer.subarray(0, 64) },
      ]);
      await app.waitForText(app.t('gif.unplayable'));
      await captureScreen('gif-unplayable');
    },
  },
];
