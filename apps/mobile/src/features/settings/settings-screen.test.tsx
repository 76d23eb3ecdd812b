import AsyncStorage from '@react-native-async-storage/async-storage';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../../test/app/render-app';
import { seedJobs } from '../../../../../test/app/seed-jobs';
import { pickFixtures, pressButton } from '../../../../../test/app/tool-actions';

function storeSettings(state) {
  return AsyncStorage.setItem('settings', JSON.stringify({ version: 1, state }));
}

async function listJobIds(services) {
  return (await services.jobRecords.listRecords()).map(({ id }) => id);
}

describe('retention', () => {
  it('keeps old results by default', async () => {
    const { services } = await renderApp({ prepare: (app) => seedJobs(app.services, [400]) });

    await pressButton('Settings');

    expect(screen.getByRole('radio', { name: 'Forever' })).toBeChecked();
    expect(await listJobIds(services)).toEqual(['job0']);
  });

  it('removes expired results at start', async () => {
    const { services } = await renderApp({
      prepare: (app) => Promise.all([storeSettings({ retentionDays: 7 }), seedJobs(app.services, [6, 8])]),
    });

    await waitFor(async () => expect(await listJobIds(services)).toEqual(['job0']));
  });

  it('says how many jobs a shorter period removes before it removes them', async () => {
    const { services } = await renderApp({ prepare: (app) => seedJobs(app.services, [1, 10, 40]) });
    await pressButton('Settings');

    fireEvent.press(screen.getByRole('radio', { name: '7 days' }));

    expect(await screen.findByText(/^2 older jobs/)).toBeOnTheScreen();
    expect(await listJobIds(services)).toHaveLength(3);
  });
});

describe('stored settings', () => {
  it('keep their readable values when one value is unreadable', async () => {
    await renderApp({ prepare: () => storeSettings({ theme: 'dark', language: 42 }) });

    await pressButton('Settings');

    expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
  });
});

describe('Clear cache', () => {
  it('deletes the copies of picked files and keeps the files of jobs', async () => {
    const app = await renderApp({ toolId: 'convert' });
    await pickFixtures(app, ['photo.jpg']);
    fireEvent.press(screen.getByTestId('submit'));
    await screen.findByText('Converted');
    await pressButton('Back');
    await pressButton('Back');
    await pressButton('Settings');

    await pressButton(/^Clear cache/);
    await screen.findByText('Cache cleared');

    expect(await app.services.files.listDirectory('inputs')).toEqual([]);
    expect(await app.services.files.getSize('jobs')).toBeGreaterThan(0);
  });
});
