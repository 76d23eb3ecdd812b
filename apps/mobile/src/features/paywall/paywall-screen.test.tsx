import { act, fireEvent, screen } from '@testing-library/react-native';

import { noStoreBillingService } from '@/native/billing-service';

import { type AppContext, renderApp } from '../../../../../test/app/render-app';
import { getFixturePath } from '../../../../../test/fixtures/fixture-paths';
import { STAND_IN_ACCESS_TOKEN } from '../../../../../test/stand-in/start-stand-in';

async function renderPaywall(prepare?: (context: AppContext) => unknown): Promise<AppContext> {
  const context = await renderApp({ prepare });
  fireEvent.press(screen.getByRole('tab', { name: 'Account' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Subscribe' }));
  await screen.findByText(/Units reset at|Next reset/);
  return context;
}

it('states the price and the renewal of the selected plan', async () => {
  await renderPaywall();
  expect(await screen.findByRole('radio', { name: /Yearly/ })).toBeChecked();

  fireEvent.press(screen.getByRole('radio', { name: /Monthly/ }));

  expect(screen.getByText(/\$4\.99. a month\. Renews until you cancel/)).toBeOnTheScreen();
});

it('buys nothing if the user cancels the sign-in that comes first', async () => {
  const { services } = await renderPaywall();
  await screen.findByRole('radio', { name: /Yearly/ });

  fireEvent.press(screen.getByRole('button', { name: 'Sign in and subscribe' }));

  await screen.findByText('Sign-in was cancelled. Nothing has changed.');
  expect(await services.billing.getEntitlement()).toBeUndefined();
});

it('offers sign-in and no purchase in a build without a store', async () => {
  await renderPaywall(({ services, standIn }) => {
    standIn.tasks.initialUsedUnits = 30;
    Object.assign(services.billing, noStoreBillingService);
  });

  expect(await screen.findByText('Pixmill Pro isn’t on sale yet')).toBeOnTheScreen();
  expect(screen.getByText(/You’ve used all of today’s units\./)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Sign in for 100 a day' })).toBeEnabled();
  expect(screen.queryByRole('button', { name: /subscribe/i })).toBeNull();
});

it('loads the prices again after the store failed', async () => {
  const { services } = await renderPaywall(({ services: { billing } }) => {
    billing.getPlans = () => Promise.reject(new Error('store is unreachable'));
  });
  await screen.findByText('Prices couldn’t be loaded.');
  services.billing.getPlans = async () => [{ id: 'monthly', period: 'month', price: 5, priceText: '5 €' }];

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(await screen.findByRole('radio', { name: /5 €/ })).toBeChecked();
});

it('promises no AI pictures if the server has no AI', async () => {
  await renderPaywall(({ standIn }) => (standIn.tasks.isAiAvailable = false));

  expect(screen.getByText('Up to 1,000 images a day')).toBeOnTheScreen();
  expect(screen.queryByText(/AI pictures/)).toBeNull();
});

it('disables the purchase while offline', async () => {
  const { services } = await renderPaywall();
  await screen.findByRole('radio', { name: /Yearly/ });

  act(() => services.device.setConnected(false));

  expect(screen.getByRole('button', { name: 'Sign in and subscribe' })).toBeDisabled();
});

it('shows a subscriber who has run out the reset time and no offer', async () => {
  const { services } = await renderApp({
    toolId: 'convert',
    async prepare({ services: { secureStorage }, standIn: { tasks } }) {
      await secureStorage.setItem('access-token', STAND_IN_ACCESS_TOKEN);
      const getQuota = tasks.getQuota.bind(tasks);
      tasks.getQuota = (caller) => ({ ...getQuota(caller), tier: 'subscriber', dailyLimit: 1000, usedToday: 1000 });
    },
  });
  services.picker.selectNext([getFixturePath('quadrants.png')]);
  fireEvent.press(await screen.findByRole('button', { name: 'Photos' }));

  fireEvent.press(await screen.findByRole('button', { name: /^Convert to JPG/, disabled: false }));

  expect(await screen.findByText('Next reset')).toBeOnTheScreen();
  expect(screen.getByText('0 of 1,000')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: /subscribe/i })).toBeNull();
});
