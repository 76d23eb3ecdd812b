import { fireEvent, screen, within } from '@testing-library/react-native';

import { renderApp } from '../../../../../test/app/render-app';
import { getFixturePath } from '../../../../../test/fixtures/fixture-paths';

/** Launches the app with a share of the named fixtures, and returns queries for the sheet. */
async function renderShareSheet(fixtureNames: string[]): Promise<ReturnType<typeof within>> {
  await renderApp({ prepare: ({ services }) => services.incoming.shareFiles(fixtureNames.map(getFixturePath)) });
  return within(await screen.findByLabelText('Choose tool'));
}

it.each([
  [['photo.jpg'], ['Convert', 'Compress', 'Resize', 'Image to PDF', 'AI Edit', 'Edit on Device']],
  [
    ['photo.jpg', 'alpha.png'],
    ['Convert', 'Compress', 'Resize', 'Image to PDF'],
  ],
  [['30fps.mp4'], ['Video to GIF']],
])('lists only the tools that accept %j', async (fixtureNames, toolNames) => {
  const sheet = await renderShareSheet(fixtureNames);

  expect(sheet.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual(['Close', ...toolNames]);
});

it('opens the chosen tool with the shared images selected', async () => {
  const sheet = await renderShareSheet(['photo.jpg', 'alpha.png']);

  fireEvent.press(sheet.getByRole('button', { name: 'Compress' }));

  expect(await screen.findByText('2 of 20')).toBeOnTheScreen();
});

it('says that a video was left out of a mixed share', async () => {
  const sheet = await renderShareSheet(['30fps.mp4', 'photo.jpg']);

  expect(sheet.getByText('Images and videos can’t go in one job, so only the images were kept.')).toBeOnTheScreen();
});

it('says what can be shared when no file is usable', async () => {
  const sheet = await renderShareSheet(['missing.jpg']);

  expect(sheet.getByText(/missing\.jpg.* couldn’t be read\./)).toBeOnTheScreen();
  expect(sheet.getByText('Share up to 20 images, or one video of up to 60 seconds.')).toBeOnTheScreen();
});
