import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../../test/app/render-app';
import { pickFixtures, submitForm } from '../../../../../test/app/tool-actions';

async function renderCompressScreen(fixtureNames, modeName) {
  const app = await renderApp({ toolId: 'compress' });
  await pickFixtures(app, fixtureNames);
  if (modeName) fireEvent.press(screen.getByRole('radio', { name: modeName }));
  return app;
}

function typeTarget(text) {
  fireEvent.changeText(screen.getByLabelText('Target size for each file'), text);
}

describe('Compress', () => {
  it('starts with the medium preset', async () => {
    const app = await renderCompressScreen(['photo.jpg']);

    expect(await submitForm(app)).toEqual([
      { tool: 'compress', options: { mode: 'preset', preset: 'medium', lossless: false } },
    ]);
  });

  it('blocks a target that is not smaller than a file, and names that file', async () => {
    await renderCompressScreen(['photo.jpg', 'quadrants.png'], 'Size');

    typeTarget('20');

    expect(screen.getByRole('alert')).toHaveTextContent(/quadrants\.png. is already/);
    expect(screen.getByTestId('submit')).toBeDisabled();
  });

  it('shows the resulting size before submitting', async () => {
    await renderCompressScreen(['photo.jpg'], 'Size');

    typeTarget('30');

    expect(screen.getByText('Up to 30 KB')).toBeOnTheScreen();
  });

  it('sends a target that was typed in Arabic-Indic digits', async () => {
    const app = await renderCompressScreen(['photo.jpg'], 'Size');

    typeTarget('٣٠');

    expect(await submitForm(app)).toMatchObject([{ options: { mode: 'target', targetKB: 30 } }]);
  });

  it('recommends smaller dimensions for a very small target', async () => {
    await renderCompressScreen(['photo.jpg'], 'Size');

    typeTarget('2');

    expect(screen.getByRole('switch', { name: 'Allow smaller dimensions' })).toHaveTextContent(/Recommended/);
  });

  it('ignores an invalid target once another mode is active', async () => {
    await renderCompressScreen(['photo.jpg'], 'Size');
    typeTarget('abc');

    fireEvent.press(screen.getByRole('radio', { name: 'Preset' }));

    expect(screen.getByTestId('submit')).toBeEnabled();
  });

  it('sends lossless for PNG inputs', async () => {
    const app = await renderCompressScreen(['quadrants.png']);

    fireEvent.press(screen.getByRole('switch', { name: 'Lossless' }));

    expect(await submitForm(app)).toMatchObject([{ options: { lossless: true } }]);
  });
});
