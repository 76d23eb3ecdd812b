import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../../test/app/render-app';
import { seedJobs } from '../../../../../test/app/seed-jobs';
import { pressButton } from '../../../../../test/app/tool-actions';

async function renderHistory(agesInDays) {
  const app = await renderApp({ prepare: ({ services }) => seedJobs(services, agesInDays) });
  fireEvent.press(screen.getByRole('tab', { name: 'History' }));
  await screen.findAllByTestId('history-row');
  return app;
}

describe('History', () => {
  it('lists days newest first', async () => {
    await renderHistory([1, 0]);

    expect(screen.getAllByText(/^(Today|Yesterday)$/).map(({ props }) => props.children)).toEqual([
      'Today',
      'Yesterday',
    ]);
  });

  it('totals the saved bytes', async () => {
    await renderHistory([0, 0]);

    expect(screen.getByText('6 MB')).toBeOnTheScreen();
  });

  it('renders only a window of 2,000 jobs', async () => {
    await renderHistory(Array(2000).fill(0));

    expect(screen.getAllByTestId('history-row').length).toBeLessThan(40);
  });

  it('deletes every record after Clear all is confirmed', async () => {
    const { services } = await renderHistory([0, 1]);
    await pressButton('Clear all');
    await screen.findByText('Clear all history?');

    fireEvent.press(screen.getAllByRole('button', { name: 'Clear all' }).at(-1));

    await waitFor(async () => expect(await services.jobRecords.listRecords()).toEqual([]));
  });

  it('deletes a job through the accessibility action', async () => {
    await renderHistory([0]);

    fireEvent(screen.getByTestId('history-row'), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
    await pressButton('Delete');

    expect(await screen.findByText('No jobs yet')).toBeOnTheScreen();
  });
});
