import { act, fireEvent, screen } from '@testing-library/react-native';

import { noStoreBillingService } from '@/native/billing-service';

import { type AppContext, renderApp } from '../../../../../test/app/render-app';

async function renderPaywall(prepare?: (context: AppContext) => unknown): Promise<AppContext> {
  const context = await renderApp({ prepare });
  fireEvent.press(screen.getByRole('tab', { name: 'Account' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Subscribe' }));
  await screen.findByText(/Units reset at|New units at/);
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
