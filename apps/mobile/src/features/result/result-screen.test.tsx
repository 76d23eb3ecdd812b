import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { type AppContext, renderApp } from '../../../../../test/app/render-app';
import { pickFixtures, pressButton } from '../../../../../test/app/tool-actions';

async function runConvert(fixtureNames: string[], prepare?: (app: AppContext) => unknown): Promise<AppContext> {
  const app = await renderApp({ toolId: 'convert' });
  await pickFixtures(app, fixtureNames);
  prepare?.(app);
  fireEvent.press(screen.getByTestId('submit'));
  await screen.findByText(/^(Converted|That didn’t work)$/);
  return app;
}

describe('outputs', () => {
  it('shows the sizes before and after, the change and the details', async () => {
    const output = { width: 800, height: 600, notices: ['location_removed' as const] };
    await runConvert(['photo.jpg'], ({ standIn }) =>
      standIn.tasks.nextOutcomes.push({ output, bytes: Buffer.alloc(12_000) }),
    );

    expect(screen.getByText('12 KB')).toBeOnTheScreen();
    expect(screen.getByText('−75%')).toBeOnTheScreen();
    expect(screen.getByText('JPG · 800 × 600 · Location removed')).toBeOnTheScreen();
  });

  it('makes Save to Files the primary action for a format that Photos cannot hold', async () => {
    const { services } = await runConvert(['photo.jpg'], () =>
      fireEvent.press(screen.getByRole('radio', { name: 'EPS' })),
    );

    fireEvent.press(screen.getByTestId('save'));

    await screen.findByText('Saved to Files');
    expect(services.exporter.savedFiles.map(({ name }) => name)).toEqual(['photo.eps']);
    expect(screen.queryByRole('button', { name: 'Use as input' })).toBeNull();
  });

  it('saves once on a double tap', async () => {
    const { services } = await runConvert(['photo.jpg']);

    fireEvent.press(screen.getByTestId('save'));
    fireEvent.press(screen.getByTestId('save'));

    await screen.findByText('Saved to Photos');
    expect(services.exporter.savedPhotos).toHaveLength(1);
  });

  it('offers Open Settings when saving to Photos is denied', async () => {
    const { services } = await runConvert(['photo.jpg']);
    services.exporter.isPhotosDenied = true;

    await pressButton('Save to Photos');
    await pressButton('Open Settings');

    expect(services.device.systemSettingsOpenCount).toBe(1);
  });

  it('shares the selected file of a batch', async () => {
    const { services } = await runConvert(['photo.jpg', 'quadrants.png']);

    fireEvent.press(screen.getByRole('radio', { name: 'quadrants.jpg' }));
    await pressButton('Share');

    expect(services.exporter.sharedFiles.map(({ name }) => name)).toEqual(['quadrants.jpg']);
  });

  it('opens the chosen tool with the output as its input', async () => {
    await runConvert(['photo-1.heic']);

    await pressButton('Use as input');
    await pressButton('Resize');

    expect(await screen.findByLabelText('Remove photo-1.jpg')).toBeOnTheScreen();
  });

  it('moves the compare divider through its accessibility action', async () => {
    await runConvert(['photo.jpg']);
    const findDivider = () => screen.getByRole('slider', { name: 'Compare before and after' });

    fireEvent(findDivider(), 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

    expect(findDivider()).toHaveAccessibilityValue({ now: 75 });
  });

  it('makes no request while a result is viewed and saved', async () => {
    const { standIn } = await runConvert(['photo.jpg']);
    await waitFor(() => expect(standIn.tasks.taskCount).toBe(0));
    standIn.requests.length = 0;

    await pressButton('View full screen');
    await pressButton('Close');
    await pressButton('Save to Photos');
    await screen.findByText('Saved to Photos');

    expect(standIn.requests).toEqual([]);
  });
});

describe('failures', () => {
  it('shows the reason for a failed file, and completes the job on Retry', async () => {
    await runConvert(['photo.jpg', 'quadrants.png'], ({ standIn }) => standIn.faults.failNext('upload', 'disconnect'));
    expect(screen.getByText('The connection was lost. Check it and retry.')).toBeOnTheScreen();

    await pressButton(/^Retry/);

    expect(await screen.findByRole('button', { name: 'Save 2 to Photos' })).toBeOnTheScreen();
  });

  it('disables Retry while the device is offline', async () => {
    const { services } = await runConvert(['photo.jpg'], ({ standIn }) =>
      standIn.faults.failNext('upload', 'disconnect'),
    );

    act(() => services.device.setConnected(false));

    expect(screen.getByRole('button', { name: 'Retry' })).toBeDisabled();
  });
});

describe('Try again', () => {
  it('reopens AI Edit from History with the photo and the prompt', async () => {
    const app = await renderApp({ toolId: 'ai_edit' });
    await pickFixtures(app, ['photo.jpg']);
    fireEvent.changeText(screen.getByLabelText('What should change?'), 'Add a rainbow');
    await waitFor(() => expect(screen.getByTestId('submit')).toBeEnabled());
    fireEvent.press(screen.getByTestId('submit'));
    await screen.findByRole('button', { name: 'Try again' });
    await pressButton('Back');
    await pressButton('Back');
    fireEvent.press(await screen.findByRole('tab', { name: 'History' }));
    fireEvent.press(await screen.findByTestId('history-row'));

    await pressButton('Try again');

    expect(await screen.findByLabelText('What should change?')).toHaveDisplayValue('Add a rainbow');
    expect(screen.getByLabelText('Remove photo.jpg')).toBeOnTheScreen();
  });
});
