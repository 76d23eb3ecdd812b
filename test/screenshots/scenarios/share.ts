import type { Scenario } from '../scenario';

const TEXT_FILE = { name: 'Meeting notes.txt', buffer: Buffer.from('Not an image') };

export const scenarios: Scenario[] = [
  {
    name: 'share',
    async run({ app, samples, captureScreen }) {
      await app.shareFiles(samples.getPhotos(1));
      await app.waitForText(app.t('picker.chooseTool'));
      await captureScreen('share-one-image');

      await app.shareFiles([...samples.getPhotos(3), samples.video, TEXT_FILE]);
      await app.waitForText(app.t('share.mixed'));
      await captureScreen('share-mixed');

      await app.shareFiles([samples.video]);
      await app.waitForText(samples.video.name);
      await captureScreen('share-video');

      await app.shareFiles([TEXT_FILE]);
      await app.waitForText(app.t('share.nothingUsable'));
      await captureScreen('share-nothing-usable');
    },
  },
];
