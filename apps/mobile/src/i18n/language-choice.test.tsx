import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '../../../../test/app/render-app';
import { pickFixtures, pressButton } from '../../../../test/app/tool-actions';

async function chooseLanguage(nativeName) {
  await pressButton('Settings');
  await pressButton(/^Language/);
  fireEvent.press(await screen.findByRole('radio', { name: nativeName }));
}

/** Starts a conversion that stays in its upload until the returned function is called, and returns to Home. */
async function startHeldJob(app) {
  const releaseUpload = app.standIn.faults.holdStage('upload');
  await pickFixtures(app, ['photo.jpg']);
  fireEvent.press(screen.getByTestId('submit'));
  await screen.findByRole('button', { name: 'Cancel' });
  await pressButton('Back');
  await pressButton('Back');
  return releaseUpload;
}

describe('language', () => {
  it('follows the device', async () => {
    await renderApp({ prepare: ({ services }) => (services.device.languageTags = ['zh-TW']) });

    expect(screen.getByRole('button', { name: '設定' })).toBeOnTheScreen();
  });

  it('switches without a reload if the direction stays', async () => {
    const { services } = await renderApp();

    await chooseLanguage('Deutsch');

    expect(await screen.findByText('Einstellungen')).toBeOnTheScreen();
    expect(services.device.reloadCount).toBe(0);
  });

  it('switches the strings at once but does not reload while a job runs', async () => {
    const app = await renderApp({ toolId: 'convert' });
    await startHeldJob(app);

    await chooseLanguage('العربية');

    expect(await screen.findByText('الإعدادات')).toBeOnTheScreen();
    expect(app.services.device.reloadCount).toBe(0);
  });

  it('reloads in the new direction once the job has finished', async () => {
    const app = await renderApp({ toolId: 'convert' });
    const releaseUpload = await startHeldJob(app);
    await chooseLanguage('العربية');

    releaseUpload();

    await waitFor(() => expect(app.services.device.layoutDirection).toBe('rtl'));
  });
});
