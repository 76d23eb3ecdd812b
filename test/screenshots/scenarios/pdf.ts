import sharp from 'sharp';

import type { Scenario } from '../scenario';

const launchOptions = { launchUrl: 'app://tool/pdf' };

export const scenarios: Scenario[] = [
  {
    name: 'pdf',
    launchOptions,
    async run({ app, samples, captureScreen }) {
      await app.waitForText(app.t('pdf.pageSize'));
      await captureScreen('pdf-empty');

      await app.pickFiles(app.t('picker.sources.library'), samples.getPhotos(4));
      await app.waitForText(app.t('pdf.reorderHint'));
      await captureScreen('pdf-filled');

      await app.pressControl('IMG_4023');
      await captureScreen('pdf-portrait-page');

      await app.pressControl(app.t('pdf.separate'));
      await app.getText(app.t('pdf.approximateSize')).scrollIntoViewIfNeeded();
      await captureScreen('pdf-options');

      await app.pressControl(app.t('pdf.combined'));
      await app.page.getByTestId('submit').click();
      await app.waitForText(app.t('result.titles.pdf'));
      await captureScreen('pdf-result');
    },
  },
  {
    name: 'pdf-limits',
    launchOptions,
    async run({ app, samples, captureScreen }) {
      const smallImage = { name: 'stamp.png', buffer: await sharp(samples.graphic.buffer).resize(160).toBuffer() };
      const photos = await Promise.all(
        samples
          .getPhotos(2)
          .map(async ({ name, buffer }) => ({ name, buffer: await sharp(buffer).resize(600).toBuffer() })),
      );
      await app.pickFiles(app.t('picker.sources.library'), [
        ...Array.from({ length: 10 }, () => photos)
          .flat()
          .slice(1),
        smallImage,
      ]);
      await app.waitForText(app.t('pdf.reorderHint'));
      await captureScreen('pdf-20-pages');

      await app.pressControl(app.t('pdf.pageSizes.fit'));
      await app.pressControl(app.t('pdf.marginPresets.custom'));
      await app.getField(app.t('pdf.customMargin')).fill('35');
      await app.page.getByRole('alert').scrollIntoViewIfNeeded();
      await captureScreen('pdf-margin-too-large');

      await app.setOffline(true);
      await app.waitForText(app.t('common.noConnection'));
      await captureScreen('pdf-offline');
    },
  },
];
