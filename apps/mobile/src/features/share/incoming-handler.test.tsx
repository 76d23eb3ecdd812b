import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../../test/app/render-app';
import { getFixturePath } from '../../../../../test/fixtures/fixture-paths';

async function renderWithShare(filePaths: string[]): Promise<void> {
  await renderApp({ prepare: ({ services }) => services.incoming.shareFiles(filePaths) });
  await screen.findByText('Choose tool');
}

it('opens the chosen tool with the shared images selected', async () => {
  const { services } = await renderApp();
  await act(async () => services.incoming.shareFiles(['photo.jpg', 'alpha.png'].map(getFixturePath)));
  await screen.findByText('2 files');

  fireEvent.press(screen.getAllByRole('button', { name: 'Compress' }).at(-1)!);

  expect(await screen.findByText('2 of 20')).toBeOnTheScreen();
});

it('says that a video was left out of a mixed share', async () => {
  await renderWithShare(['30fps.mp4', 'photo.jpg'].map(getFixturePath));

  expect(screen.getByText('Images and videos can’t go in one job, so only the images were kept.')).toBeOnTheScreen();
});
