import { act, fireEvent, screen } from '@testing-library/react-native';

import { type AppContext, renderApp } from '../../../../../test/app/render-app';

async function renderAccountTab(prepare?: (context: AppContext) => unknown): Promise<AppContext> {
  const context = await renderApp({ prepare });
  fireEvent.press(screen.getByRole('tab', { name: 'Account' }));
  await screen.findByText('Get 100 units a day');
  return context;
}

it('shows the anonymous usage and the local time of the reset', async () => {
  await renderAccountTab(({ standIn }) => (standIn.tasks.initialUsedUnits = 10));

  expect(await screen.findByText('20 of 30')).toBeOnTheScreen();
  expect(screen.getByText(/^Units reset at \d+:\d\d\s[AP]M, in (\d+\sh\s)?\d+\smin\.$/)).toBeOnTheScreen();
});

it('says that nothing changed when the user closes the sign-in sheet', async () => {
  await renderAccountTab();

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('Sign-in was cancelled. Nothing has changed.')).toBeOnTheScreen();
});

it('reports a sign-in that failed', async () => {
  await renderAccountTab(({ services }) => {
    services.authSession = { authorize: () => Promise.reject(new Error('state_mismatch')) };
  });

  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));

  expect(await screen.findByText('Sign-in didn’t finish. Try again.')).toBeOnTheScreen();
});

it('opens one sign-in sheet, in the app’s language and theme, for a double tap', async () => {
  const requests: unknown[] = [];
  await renderAccountTab(({ services }) => {
    services.authSession = { authorize: async ({ extraParams }) => void requests.push(extraParams) };
  });
  const button = screen.getByRole('button', { name: 'Sign in' });

  fireEvent.press(button);
  fireEvent.press(button);

  await screen.findByText('Sign-in was cancelled. Nothing has changed.');
  expect(requests).toEqual([{ ui_locales: 'en', theme: 'light' }]);
});

it('disables sign-in while offline', async () => {
  const { services } = await renderAccountTab();

  act(() => services.device.setConnected(false));

  expect(screen.getByText('No connection')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
});
