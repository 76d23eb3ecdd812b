import { fireEvent, screen } from '@testing-library/react-native';

import { type AppContext, renderApp } from '../../../../../test/app/render-app';
import { pressButton, submitForm } from '../../../../../test/app/tool-actions';
import { getFixturePath } from '../../../../../test/fixtures/fixture-paths';

async function renderPdfScreen(fixtureNames: string[]): Promise<AppContext> {
  const app = await renderApp({ toolId: 'pdf' });
  app.services.picker.selectNext(fixtureNames.map(getFixturePath));
  await pressButton('Photos');
  await screen.findByText(`${fixtureNames.length} of 20`);
  return app;
}

function selectOption(name: string | RegExp): void {
  fireEvent.press(screen.getByRole('radio', { name }));
}

function listPages(): string[] {
  return screen.getAllByRole('radio', { name: /^Page \d/ }).map(({ props }) => String(props.accessibilityLabel));
}

describe('Image to PDF', () => {
  it('sends Letter, auto, small margins, combined and compact at first in the US', async () => {
    const app = await renderPdfScreen(['photo.jpg']);

    expect(await submitForm(app)).toMatchObject([
      {
        tool: 'pdf',
        options: { pageSize: 'letter', orientation: 'auto', marginMm: 10, combine: true, imageQuality: 'compact' },
      },
    ]);
  });

  it('shows the page size that the orientation gives', async () => {
    await renderPdfScreen(['photo.jpg']);

    selectOption('A4');
    expect(screen.getByText('297 × 210 mm')).toBeOnTheScreen();
    selectOption('Portrait');

    expect(screen.getByText('210 × 297 mm')).toBeOnTheScreen();
  });

  it('moves the selected page with the buttons, up to the end', async () => {
    await renderPdfScreen(['photo.jpg', 'wide.png', 'alpha.png']);

    await pressButton('Move page 1 down');
    await pressButton('Move page 2 down');

    expect(listPages()).toEqual(['Page 1 of 3, wide.png', 'Page 2 of 3, alpha.png', 'Page 3 of 3, photo.jpg']);
    expect(screen.getByRole('button', { name: 'Move page 3 down' })).toBeDisabled();
  });

  it('selects the next page after a removal', async () => {
    await renderPdfScreen(['photo.jpg', 'wide.png', 'alpha.png']);
    selectOption(/wide\.png/);

    await pressButton('Remove wide.png');

    expect(screen.getByRole('radio', { name: 'Page 2 of 2, alpha.png' })).toBeChecked();
  });

  it('blocks a margin of more than a quarter of a fitted page', async () => {
    await renderPdfScreen(['photo.jpg', 'alpha.png']);

    selectOption('Fit image');

    expect(screen.getByRole('alert')).toHaveTextContent(/Page 2 allows up to 8 mm\.$/);
    expect(screen.getByTestId('submit')).toBeDisabled();
  });

  it.each(['51', '', '1x'])('blocks the custom margin %j', async (text) => {
    await renderPdfScreen(['photo.jpg']);
    selectOption('Custom');

    fireEvent.changeText(screen.getByLabelText('Margin on each side'), text);

    expect(screen.getByRole('alert')).toHaveTextContent('Enter a whole number from 0 to 50.');
    expect(screen.getByTestId('submit')).toBeDisabled();
  });

  it('starts one task for each image with One per image', async () => {
    const app = await renderPdfScreen(['photo.jpg', 'wide.png']);

    selectOption('One per image');

    expect(screen.getByTestId('submit')).toHaveTextContent(/^Create 2 PDFs/);
    expect(await submitForm(app, 2)).toMatchObject([{ options: { combine: false } }, { options: { combine: false } }]);
  });

  it('remembers a custom margin', async () => {
    const app = await renderPdfScreen(['photo.jpg']);
    selectOption('Custom');
    fireEvent.changeText(screen.getByLabelText('Margin on each side'), '35');
    await submitForm(app);
    await screen.findByText('PDF created');

    await pressButton('Back');
    await pressButton('Back');
    await pressButton(/^Image to PDF/);

    expect(await screen.findByLabelText('Margin on each side')).toHaveDisplayValue('35');
  });
});
