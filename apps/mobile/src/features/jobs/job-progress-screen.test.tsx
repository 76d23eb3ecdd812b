import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { type AppContext, renderApp } from '../../../../../test/app/render-app';
import { pickFixtures, pressButton } from '../../../../../test/app/tool-actions';
import { useToolUsageStore } from './tool-usage-store';

async function renderConvertForm(fixtureNames: string[]): Promise<AppContext> {
  const app = await renderApp({ toolId: 'convert' });
  await pickFixtures(app, fixtureNames);
  return app;
}

function pressSubmit(): void {
  fireEvent.press(screen.getByTestId('submit'));
}

describe('submission', () => {
  it('starts one job and counts one use on a double tap', async () => {
    const { standIn } = await renderConvertForm(['photo.jpg']);

    pressSubmit();
    pressSubmit();
    await screen.findByRole('heading', { name: 'Converted' });

    expect(standIn.tasks.chargedUnits).toBe(1);
    expect(useToolUsageStore.getState().usageByTool.convert?.count).toBe(1);
  });

  it('opens the Paywall without an upload if the units do not suffice', async () => {
    const { standIn } = await renderConvertForm(['photo.jpg', 'quadrants.png']);
    standIn.tasks.initialUsedUnits = 29;

    pressSubmit();

    expect(await screen.findByText(/This takes 2 units and you have 1 left/)).toBeOnTheScreen();
    expect(standIn.countRequests('upload')).toBe(0);
  });

  it('explains a shortfall that the uploads of a running job cause', async () => {
    const { standIn } = await renderConvertForm(['photo.jpg', 'quadrants.png']);
    standIn.tasks.initialUsedUnits = 27;
    standIn.faults.holdStage('upload');
    pressSubmit();
    await screen.findByRole('progressbar', { name: 'Progress' });
    await pressButton('Back');

    pressSubmit();

    expect(await screen.findByText(/This takes 2 units and you have 1 left/)).toBeOnTheScreen();
  });

  it('opens the Paywall on a 402, with the failed Result behind it', async () => {
    const { standIn } = await renderConvertForm(['photo.jpg']);
    standIn.faults.failNext('start', { errorCode: 'QUOTA' });

    pressSubmit();
    await pressButton('Close');

    expect(await screen.findByRole('button', { name: 'Raise your allowance' })).toBeOnTheScreen();
  });

  it('stays on the form with a message if the disk is full', async () => {
    const { services } = await renderConvertForm(['photo.jpg']);
    services.files.isStorageFull = true;

    pressSubmit();

    expect(await screen.findByText('Your device is out of storage. Free up some space and retry.')).toBeOnTheScreen();
    expect(screen.getByTestId('submit')).toBeOnTheScreen();
  });
});

describe('Job Progress', () => {
  it('shows the state of each file', async () => {
    const { standIn } = await renderConvertForm(['photo.jpg', 'quadrants.png', 'alpha.png', 'gps.jpg']);
    standIn.faults.holdStage('upload');

    pressSubmit();

    await waitFor(() => expect(screen.getAllByText('Uploading 100%')).toHaveLength(3));
    expect(screen.getByText('Waiting')).toBeOnTheScreen();
  });

  it('shows the cancelled state after Cancel', async () => {
    const { standIn } = await renderConvertForm(['photo.jpg']);
    standIn.faults.holdStage('upload');
    pressSubmit();

    await pressButton('Cancel');

    expect(await screen.findByRole('heading', { name: 'Cancelled' })).toBeOnTheScreen();
  });

  it('names the target format in its title', async () => {
    const { standIn } = await renderConvertForm(['photo.jpg']);
    standIn.faults.holdStage('processing');

    pressSubmit();

    expect(await screen.findByRole('heading', { name: 'Convert to JPG' })).toBeOnTheScreen();
  });

  it('retries a failed file while another is still processing', async () => {
    const { standIn } = await renderConvertForm(['photo.jpg', 'quadrants.png']);
    standIn.faults.failNext('upload', 'disconnect');
    standIn.faults.holdStage('processing');
    pressSubmit();

    await pressButton(/^Retry/);

    await waitFor(() => expect(screen.getAllByText('Processing')).toHaveLength(2));
  });

  it('finishes and announces a job whose screen was left', async () => {
    const { standIn } = await renderConvertForm(['photo.jpg']);
    const release = standIn.faults.holdStage('processing');
    pressSubmit();
    await screen.findByText('Processing');

    await pressButton('Back');
    release();

    await waitFor(() => expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Convert: finished'));
    expect(screen.getByTestId('submit')).toBeOnTheScreen();
  });
});

describe('quota chip', () => {
  it('keeps its last value, marked stale, while the server is unreachable, and recovers by itself', async () => {
    const { standIn, services } = await renderApp();
    await screen.findByText('30 left today');
    standIn.faults.failNext('quota', 'disconnect');
    const release = standIn.faults.holdStage('quota', 1);
    standIn.tasks.initialUsedUnits = 4;

    act(() => services.device.setForeground(false));
    act(() => services.device.setForeground(true));

    await screen.findByText('Not up to date');
    expect(screen.getByText('30 left today')).toBeOnTheScreen();
    release();
    expect(await screen.findByText('26 left today')).toBeOnTheScreen();
    expect(screen.queryByText('Not up to date')).toBeNull();
  });
});
