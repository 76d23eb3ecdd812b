import type { InputSource } from '../../e2e/support/input-source';
import { interceptApi } from '../../e2e/support/intercept-api';
import type { PreviewApp } from '../../e2e/support/preview-app';
import type { Scenario } from '../scenario';

const LONG_NAME = 'Family holiday at the lake with grandma, summer evening (edited final copy).jpg';

async function pickPhotos(app: PreviewApp, sources: InputSource[]): Promise<void> {
  await app.pickFiles(app.t('picker.sources.library'), sources);
  await app.page.getByTestId('submit').waitFor();
}

function submitForm(app: PreviewApp): Promise<void> {
  return app.page.getByTestId('submit').click();
}

function waitForResult(app: PreviewApp): Promise<void> {
  return app.page.getByTestId('save').last().waitFor();
}

export const scenarios: Scenario[] = [
  {
    name: 'progress',
    launchOptions: { launchUrl: 'app://tool/convert' },
    async run({ app, samples, captureScreen }) {
      await interceptApi(app, '/uploads', ['pass', 'disconnect', 'pass', 'hang']);
      await interceptApi(app, '/tasks', ['pass', 'hang']);
      const photos = samples.getPhotos(4).map((photo, index) => (index === 1 ? { ...photo, name: LONG_NAME } : photo));
      const graphics = Array.from({ length: 16 }, (_, index) => ({
        ...samples.graphic,
        name: `logo-${index + 1}.png`,
      }));
      await pickPhotos(app, [...photos, ...graphics]);
      await submitForm(app);
      await app.waitForText(app.t('jobs.doneCount', { done: 1, total: 20 }));
      await captureScreen('progress-20-items');
      await app.pressControl(app.t('common.cancel'));
      await waitForResult(app);
      await captureScreen('result-cancelled-with-output');
    },
  },
  {
    name: 'cancelled',
    launchOptions: { launchUrl: 'app://tool/convert' },
    async run({ app, samples, captureScreen }) {
      await interceptApi(app, '/tasks', ['hang']);
      await pickPhotos(app, samples.getPhotos(3));
      await submitForm(app);
      await app.getText(app.t('jobs.itemStates.processing')).nth(2).waitFor();
      await captureScreen('progress-processing');
      await app.pressControl(app.t('common.cancel'));
      await app.waitForText(app.t('result.cancelledDescription'));
      await captureScreen('result-cancelled');
    },
  },
  {
    name: 'result',
    launchOptions: { launchUrl: 'app://tool/compress' },
    async run({ app, samples, captureScreen }) {
      await pickPhotos(app, samples.getPhotos(2));
      await submitForm(app);
      await waitForResult(app);
      await captureScreen('result-compressed');
      for (const [controlKey, name] of [
        ['result.viewFullScreen', 'result-viewer'],
        ['common.moreOptions', 'result-menu'],
        ['result.useAsInput', 'result-use-as-input'],
      ] as const) {
        await app.pressControl(app.t(controlKey));
        await app.findControl(app.t('common.close'));
        await captureScreen(name);
        await app.pressControl(app.t('common.close'));
        await app.page.getByRole('dialog').waitFor({ state: 'detached' });
      }
      await app.setDeniedPermissions(['saveToPhotos']);
      await app.page.getByTestId('save').click();
      await app.waitForText(app.t('result.photosDenied'));
      await captureScreen('result-photos-denied');
    },
  },
  {
    name: 'target-not-met',
    launchOptions: { launchUrl: 'app://tool/compress' },
    async run({ app, samples, captureScreen }) {
      await pickPhotos(app, samples.getPhotos(1));
      await app.pressControl(app.t('compress.modes.target'));
      await app.getField(app.t('compress.target')).fill('8');
      await submitForm(app);
      await app.waitForText(app.t('notices.target_not_met.title'));
      await captureScreen('result-target-not-met');
      await app.pressControl(app.t('notices.reduceDimensions'));
      await app.waitForText(app.t('notices.downscaled.title'));
      await captureScreen('result-downscaled');
    },
  },
  {
    name: 'formats',
    launchOptions: { launchUrl: 'app://tool/convert' },
    async run({ app, samples, captureScreen }) {
      await pickPhotos(app, [{ ...samples.graphic, name: LONG_NAME.replace('.jpg', '.png') }]);
      for (const [format, name] of [
        ['WEBP', 'result-transparent'],
        ['EPS', 'result-format-badge'],
      ] as const) {
        await app.pressControl(format);
        await submitForm(app);
        await waitForResult(app);
        await captureScreen(name);
        await app.pressControl(app.t('common.back'));
      }
    },
  },
  {
    name: 'partial',
    launchOptions: { launchUrl: 'app://tool/convert' },
    async run({ app, samples, captureScreen }) {
      await interceptApi(app, '/uploads', ['pass', 'pass', 'disconnect', 'CORRUPT_FILE']);
      await pickPhotos(app, samples.getPhotos(4));
      await submitForm(app);
      await waitForResult(app);
      await captureScreen('result-partly-failed');
    },
  },
  {
    name: 'failed',
    launchOptions: { launchUrl: 'app://tool/convert' },
    async run({ app, samples, captureScreen }) {
      await interceptApi(app, '/uploads', ['disconnect']);
      await pickPhotos(app, samples.getPhotos(3));
      await submitForm(app);
      await app.waitForText(app.t('result.failedTitle'));
      await captureScreen('result-failed');
      await app.setOffline(true);
      await app.waitForText(app.t('common.noConnection'));
      await captureScreen('result-failed-offline');
    },
  },
  {
    name: 'out-of-units',
    launchOptions: { launchUrl: 'app://tool/convert' },
    async run({ app, samples, captureScreen }) {
      await interceptApi(app, '/tasks', ['QUOTA']);
      await pickPhotos(app, samples.getPhotos(1));
      await submitForm(app);
      await app.pressControl(app.t('common.close'));
      await app.waitForText(app.t('errors.QUOTA'));
      await captureScreen('result-out-of-units');
    },
  },
  {
    name: 'stale-quota',
    async run({ app, captureScreen }) {
      await app.waitForText(app.t('quota.remaining', { count: 30 }));
      await interceptApi(app, '/quota', ['disconnect']);
      await app.restartApp();
      await app.waitForText(app.t('quota.stale'));
      await captureScreen('home-stale-quota');
    },
  },
];
