import { screen } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { renderApp } from '../../../../../test/app/render-app';
import { pickFixtures, pressButton } from '../../../../../test/app/tool-actions';
import { getFixturePath } from '../../../../../test/fixtures/fixture-paths';

describe('Picker', () => {
  it('offers the system settings when the library permission is denied', async () => {
    const { services } = await renderApp({ toolId: 'convert' });
    services.picker.deniedSources = ['library'];

    await pressButton('Photos');
    await pressButton('Open Settings');

    expect(services.device.systemSettingsOpenCount).toBe(1);
  });

  it('still picks from Files when the library permission is denied', async () => {
    const { services } = await renderApp({ toolId: 'convert' });
    services.picker.deniedSources = ['library'];
    await pressButton('Photos');
    await screen.findByText('Pixmill can’t open your photos');

    services.picker.selectNext([getFixturePath('photo.jpg')]);
    await pressButton('Files');

    expect(await screen.findByText('1 of 20')).toBeOnTheScreen();
  });

  it('names an unsupported file and keeps the others', async () => {
    const app = await renderApp({ toolId: 'convert' });

    await pickFixtures(app, ['30fps.mp4', 'photo.jpg']);

    expect(screen.getByText(/30fps\.mp4. isn’t a type of file that works here/)).toBeOnTheScreen();
    expect(screen.getByText('1 of 20')).toBeOnTheScreen();
  });

  it('keeps the first 20 of 21 files', async () => {
    const { services } = await renderApp({ toolId: 'convert' });
    services.picker.selectNext(Array(21).fill(getFixturePath('quadrants.png')));

    await pressButton('Photos');

    expect(await screen.findByText('20 of 20')).toBeOnTheScreen();
    expect(screen.getByText('1 file wasn’t added')).toBeOnTheScreen();
  });

  it('says that the device is full when the copy fails', async () => {
    const { services } = await renderApp({ toolId: 'convert' });
    services.files.isStorageFull = true;
    services.picker.selectNext([getFixturePath('photo.jpg')]);

    await pressButton('Photos');

    expect(await screen.findByText(/no space on this device/)).toBeOnTheScreen();
  });
});

it('asks both platforms to decode a picked photo at the size of its views', async () => {
  const app = await renderApp({ toolId: 'resize' });

  await pickFixtures(app, ['photo.jpg']);

  const views = screen.UNSAFE_getAllByType(Image).map(({ props }) => [props.enforceEarlyResizing, props.contentFit]);
  // The backdrop, the blurred fill, the preview and the thumbnail.
  expect(views).toEqual([
    [true, undefined],
    [true, undefined],
    [true, 'contain'],
    [true, undefined],
  ]);
});
