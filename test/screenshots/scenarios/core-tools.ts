import type { Scenario } from '../scenario';

const LONG_NAME = 'Summer holiday at the lake with the whole family, final version (edited) 2.jpg';
/** Nothing listens on the discard port. */
const UNREACHABLE_URL = 'http://127.0.0.1:9';

export const scenarios: Scenario[] = [
  {
    name: 'home',
    async run({ app, captureScreen }) {
      await app.waitForText(/30|۳۰|٣٠|৩০/);
      await captureScreen('home');
    },
  },
  {
    name: 'convert',
    launchOptions: { launchUrl: 'app://tool/convert' },
    async run({ app, samples, captureScreen }) {
      await app.waitForText(app.t('picker.emptyTitle.images'));
      await captureScreen('convert-empty');
      await app.pickFiles(app.t('picker.sources.library'), samples.getPhotos(3));
      await app.findControl(app.t('picker.add'));
      await captureScreen('convert-filled');
      await app.pressControl(app.t('common.moreOptions'));
      await app.getText(app.t('convert.backgrounds.black')).scrollIntoViewIfNeeded();
      await captureScreen('convert-more-options');
      await app.pressControl('ICO');
      await app.pressControl(app.t('convert.iconSize'));
      await captureScreen('convert-icon-size');
      await app.pressControl(app.t('common.done'));
      await app.pressControl(app.t('picker.add'));
      await captureScreen('picker-sources');
    },
  },
  {
    name: 'full-batch',
    launchOptions: { launchUrl: 'app://tool/convert' },
    async run({ app, samples, captureScreen }) {
      const photos = Array(10)
        .fill(samples.getPhotos(2))
        .flat()
        .map((photo) => ({ ...photo, name: LONG_NAME }));
      await app.pickFiles(app.t('picker.sources.files'), [
        { name: 'notes.txt', buffer: Buffer.from('Milk') },
        ...photos,
      ]);
      await app.waitForText(app.t('picker.rejectedTitle', { count: 1 }));
      await captureScreen('convert-full-batch');
    },
  },
  {
    name: 'denied',
    launchOptions: { launchUrl: 'app://tool/convert', deniedPermissions: ['library'] },
    async run({ app, captureScreen }) {
      await app.pressControl(app.t('picker.sources.library'));
      await app.waitForText(app.t('picker.denied.library'));
      await captureScreen('picker-denied');
    },
  },
  {
    name: 'unreachable',
    launchOptions: { launchUrl: 'app://tool/convert', apiUrl: UNREACHABLE_URL },
    async run({ app, captureScreen }) {
      await app.waitForText(app.t('common.serverUnreachable'));
      await captureScreen('convert-unreachable');
      await app.pressControl(app.t('common.back'));
      await captureScreen('home-unreachable');
    },
  },
  {
    name: 'compress',
    launchOptions: { launchUrl: 'app://tool/compress' },
    async run({ app, samples, captureScreen }) {
      await app.pickFiles(app.t('picker.sources.library'), samples.getPhotos(2));
      await app.findControl(app.t('picker.add'));
      await captureScreen('compress-preset');
      await app.pressControl(app.t('compress.modes.percent'));
      await captureScreen('compress-percent');
      await app.pressControl(app.t('compress.modes.quality'));
      await captureScreen('compress-quality');
      await app.pressControl(app.t('compress.modes.target'));
      await app.getField(app.t('compress.target')).fill('500');
      await app.getField(app.t('compress.target')).blur();
      await captureScreen('compress-target');
      await app.getField(app.t('compress.target')).fill('20');
      await app.getText(app.t('compress.downscaleSuggestion')).scrollIntoViewIfNeeded();
      await captureScreen('compress-target-too-small');
      await app.getField(app.t('compress.target')).fill('90000');
      await captureScreen('compress-target-invalid');
    },
  },
  {
    name: 'lossless',
    launchOptions: { launchUrl: 'app://tool/compress' },
    async run({ app, samples, captureScreen }) {
      await app.pickFiles(app.t('picker.sources.files'), [samples.graphic]);
      await app.pressControl(app.t('compress.lossless'));
      await captureScreen('compress-lossless');
    },
  },
  {
    name: 'resize',
    launchOptions: { launchUrl: 'app://tool/resize' },
    async run({ app, samples, captureScreen }) {
      await app.waitForText(app.t('picker.emptyTitle.images'));
      await captureScreen('resize-empty');
      await app.pickFiles(app.t('picker.sources.library'), samples.getPhotos(3).slice(2));
      await app.findControl(app.t('picker.add'));
      await app.getField(app.t('resize.dpi')).fill('300');
      await app.getField(app.t('resize.width')).fill('800');
      await app.getField(app.t('resize.width')).blur();
      await captureScreen('resize-filled');
      await app.getField(app.t('resize.width')).fill('15000');
      await captureScreen('resize-invalid');
      await app.getField(app.t('resize.width')).fill('800');
      await app.setOffline(true);
      await app.waitForText(app.t('common.noConnection'));
      await captureScreen('resize-offline');
    },
  },
];
