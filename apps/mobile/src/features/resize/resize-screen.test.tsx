import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../../test/app/render-app';
import { pickFixtures, submitForm } from '../../../../../test/app/tool-actions';

async function renderResizeScreen(...fixtureNames) {
  const app = await renderApp({ toolId: 'resize' });
  await pickFixtures(app, fixtureNames);
  return app;
}

describe('Resize', () => {
  it('disables the button until the size or the DPI is edited', async () => {
    await renderResizeScreen('dpi-300.jpg');

    expect(screen.getByTestId('submit')).toBeDisabled();
  });

  it('locks the displayed ratio of a rotated photo', async () => {
    await renderResizeScreen('orientation-6.jpg');

    fireEvent.changeText(screen.getByLabelText('Width'), '120');

    expect(screen.getByLabelText('Height')).toHaveDisplayValue('160');
  });

  it('shows the result of the selected image in a mixed batch', async () => {
    await renderResizeScreen('photo-1.heic', 'photo-2.heic');
    fireEvent.changeText(screen.getByLabelText('Width'), '300');

    fireEvent.press(screen.getByRole('radio', { name: 'photo-2.heic' }));

    expect(screen.getByLabelText('Height')).toHaveDisplayValue('400');
  });

  it('leaves an emptied field empty', async () => {
    await renderResizeScreen('photo.jpg');

    fireEvent.changeText(screen.getByLabelText('Width'), '');

    expect(screen.getByLabelText('Width')).toHaveDisplayValue('');
  });

  it('keeps a grouping separator as typed', async () => {
    await renderResizeScreen('photo.jpg');

    fireEvent.changeText(screen.getByLabelText('Width'), '1,200');

    expect(screen.getByLabelText('Width')).toHaveDisplayValue('1,200');
    expect(screen.getByLabelText('Height')).toHaveDisplayValue('900');
  });

  it('shows an inline error for a computed side over 16000 px', async () => {
    await renderResizeScreen('photo.jpg');

    fireEvent.changeText(screen.getByLabelText('Height'), '15000');

    expect(screen.getByRole('alert')).toHaveTextContent(/would be 20000 × 15000/);
  });

  it('shows the print size at the chosen DPI', async () => {
    await renderResizeScreen('photo.jpg');

    fireEvent.changeText(screen.getByLabelText('Print resolution'), '200');

    expect(screen.getByText('4 × 3 in')).toBeOnTheScreen();
  });

  it('sends no size when only the DPI is edited', async () => {
    const app = await renderResizeScreen('photo.jpg');

    fireEvent.changeText(screen.getByLabelText('Print resolution'), '300');

    expect(await submitForm(app)).toEqual([{ tool: 'resize', options: { keepAspect: true, dpi: 300 } }]);
  });
});
