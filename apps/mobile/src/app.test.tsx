import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, screen } from '@testing-library/react-native';

import { i18n } from '@/i18n/i18n';

import { renderApp } from '../../../test/app/render-app';
import { pressButton } from '../../../test/app/tool-actions';

function throwError() {
  throw new Error('the service failed');
}

describe('an error in a screen', () => {
  // React logs each error that a boundary catches.
  beforeEach(() => jest.spyOn(console, 'error').mockImplementation(() => undefined));
  afterEach(() => jest.mocked(console.error).mockRestore());

  it('replaces the splash screen with a message if it occurs at start', async () => {
    await renderApp({ prepare: ({ services }) => (services.incoming.subscribeToFiles = throwError) });

    expect(screen.getByText('Something went wrong. Please retry.')).toBeOnTheScreen();
  });

  it('returns to Home on Retry', async () => {
    await renderApp({ prepare: ({ services }) => (services.device.getAppVersion = throwError) });
    await pressButton('Settings');

    await pressButton('Retry');

    expect(await screen.findByRole('button', { name: 'Convert' })).toBeOnTheScreen();
  });
});

describe('a change of the device language', () => {
  function returnWithLanguage({ device }, languageTag) {
    device.setForeground(false);
    device.languageTags = [languageTag];
    act(() => device.setForeground(true));
  }

  it('is followed on the return to the foreground', async () => {
    const { services } = await renderApp();

    returnWithLanguage(services, 'de-AT');

    expect(i18n.language).toBe('de');
  });

  it('leaves a language that was chosen in Settings', async () => {
    const settings = JSON.stringify({ version: 1, state: { language: 'fr' } });
    const { services } = await renderApp({ prepare: () => AsyncStorage.setItem('settings', settings) });

    returnWithLanguage(services, 'de-AT');

    expect(i18n.language).toBe('fr');
  });
});

describe('an open sheet', () => {
  it('hides the screen behind it from screen readers', async () => {
    await renderApp();
    await pressButton('Settings');

    await pressButton(/^Language/);

    expect(screen.queryByRole('button', { name: 'Back' })).toBeNull();
  });
});
