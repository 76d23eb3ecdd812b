import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../../../test/app/render-app';
import { pickFixtures, pressButton, submitForm } from '../../../../../test/app/tool-actions';

describe('Convert', () => {
  it('disables the button until there is an input', async () => {
    await renderApp({ toolId: 'convert' });

    expect(await screen.findByTestId('submit')).toBeDisabled();
  });

  it('names the format and the units on the button', async () => {
    const app = await renderApp({ toolId: 'convert' });

    await pickFixtures(app, ['photo-1.heic', 'photo-2.heic']);

    expect(screen.getByTestId('submit')).toHaveTextContent(/^Convert to JPG\s+·\s2\sunits$/);
  });

  it('hides the quality of a lossless format', async () => {
    await renderApp({ toolId: 'convert' });

    fireEvent.press(await screen.findByRole('radio', { name: 'PNG' }));

    expect(screen.queryByText('Quality')).toBeNull();
  });

  it('sends the default quality of the chosen format', async () => {
    const app = await renderApp({ toolId: 'convert' });
    await pickFixtures(app, ['photo.jpg']);

    fireEvent.press(screen.getByRole('radio', { name: 'AVIF' }));

    expect(await submitForm(app)).toEqual([{ tool: 'convert', options: { format: 'avif', quality: 55 } }]);
  });

  it('remembers the format but not Keep location', async () => {
    const app = await renderApp({ toolId: 'convert' });
    await pickFixtures(app, ['photo.jpg']);
    fireEvent.press(screen.getByRole('radio', { name: 'WEBP' }));
    await pressButton('More options');
    fireEvent.press(screen.getByRole('switch', { name: 'Keep location' }));
    await submitForm(app);
    await screen.findByText('Converted');

    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Convert');
    await pressButton('More options');

    expect(screen.getByRole('radio', { name: 'WEBP' })).toBeChecked();
    expect(screen.getByRole('switch', { name: 'Keep location' })).not.toBeChecked();
  });
});
