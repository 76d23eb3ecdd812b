import { createLine, dragFingers, dragOnPicture, getBox, type RelativePoint } from '../../e2e/support/editor-gestures';
import type { PreviewApp } from '../../e2e/support/preview-app';
import { getFixturePath } from '../../fixtures/fixture-paths';
import type { Scenario } from '../scenario';

const LAUNCH_OPTIONS = { launchUrl: 'app://tool/editor' };

// prettier-ignore
const SIGNATURE: RelativePoint[] = [
  [0.12, 0.7], [0.2, 0.4], [0.27, 0.14], [0.31, 0.2], [0.26, 0.55], [0.22, 0.76], [0.3, 0.5], [0.38, 0.38],
  [0.39, 0.6], [0.43, 0.64], [0.5, 0.42], [0.53, 0.5], [0.55, 0.63], [0.63, 0.5], [0.74, 0.5], [0.9, 0.42],
];

const CIRCLE = Array.from({ length: 15 }, (_point, index): RelativePoint => {
  const angle = index / 2;
  return [0.62 + (0.17 + index * 0.002) * Math.cos(angle), 0.42 + 0.12 * Math.sin(angle)];
});

async function typeText(app: PreviewApp, text: string): Promise<void> {
  await app.pressControl(app.t('editor.text.add'));
  await app.getField(app.t('editor.modes.text')).fill(text);
}

export const scenarios: Scenario[] = [
  {
    name: 'editor',
    launchOptions: LAUNCH_OPTIONS,
    async run({ app, samples, captureScreen }) {
      const { t } = app;
      await captureScreen('editor-empty');
      await app.pickFiles(t('picker.sources.library'), samples.getPhotos(3).slice(2));
      await dragOnPicture(app, createLine([0, 0], [0.1, 0.08]));
      await captureScreen('editor-crop');
      await app.pressControl(t('editor.adjust.toggle'));
      await captureScreen('editor-crop-buttons');

      await app.pressControl(t('editor.modes.draw'));
      await dragOnPicture(app, CIRCLE);
      await captureScreen('editor-draw');

      await app.pressControl(t('editor.modes.text'));
      await typeText(app, 'Saturday at 10\nالسبت · शनिवार');
      await captureScreen('editor-text-field');
      await app.pressControl(t('common.done'));
      await dragOnPicture(app, createLine([0.5, 0.5], [0.45, 0.14]));
      await captureScreen('editor-text');

      await app.pressControl(t('editor.modes.sign'));
      await app.pressControl(t('editor.signature.add'));
      await dragFingers(app, await getBox(app, 'signature-pad'), SIGNATURE);
      await captureScreen('editor-signature-pad');
      await app.pressControl(t('editor.signature.place'));
      await app.pressControl(t('editor.colors.white'));
      await dragOnPicture(app, createLine([0.5, 0.5], [0.66, 0.83]));
      await captureScreen('editor-sign');
      await dragOnPicture(app, [[0.1, 0.6]]);
      await dragOnPicture(app, createLine([0.45, 0.3], [0.35, 0.25]), createLine([0.55, 0.4], [0.65, 0.45]));
      await captureScreen('editor-zoomed');

      await app.pressControl(t('common.close'));
      await app.waitForText(t('editor.discard.title'));
      await captureScreen('editor-discard');

      await app.restartApp();
      await app.openLink(LAUNCH_OPTIONS.launchUrl);
      await app.waitForText(t('picker.emptyTitle.image'));
      await captureScreen('editor-recovery');
      await app.pressControl(t('editor.resume'));
      await app.pressControl(t('editor.export'));
      await app.page.getByTestId('editor-picture').waitFor({ state: 'hidden' });
      await captureScreen('editor-result');
    },
  },
  {
    name: 'editor-failures',
    launchOptions: LAUNCH_OPTIONS,
    async run({ app, samples, captureScreen }) {
      const { t } = app;
      await app.pickFiles(t('picker.sources.library'), [getFixturePath('quadrants.tiff')]);
      await app.waitForText(t('editor.openFailed'));
      await captureScreen('editor-open-failed');

      await app.pickFiles(t('picker.sources.library'), [samples.graphic]);
      await app.pressControl(t('editor.modes.draw'));
      await app.pressControl(t('editor.adjust.toggle'));
      await captureScreen('editor-transparent');

      await app.setStorageFull(true);
      await app.pressControl(t('editor.export'));
      await app.waitForText(t('errors.STORAGE_FULL'));
      await captureScreen('editor-export-failed');
    },
  },
];
