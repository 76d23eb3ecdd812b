import { randomUUID } from 'node:crypto';
import { tmpdir } from 'node:os';

import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { ApiClient } from '@/services/api-client';

import { createFakeBillingService, type FakeBillingService } from '../../../../../dev/billing/fake-billing-service';
import { fakeReceiptVerifier } from '../../../../../dev/server/fake-receipt-verifier';
import { createTestServices } from '../../../../../test/app/create-test-services';
import { createMailbox } from '../../../../../test/support/mailbox';
import { signIn } from '../../../../../test/support/sign-in';
import { startTestServer, type TestServer } from '../../../../../test/support/test-server';
import { fetchAccount, purchasePlan, restorePurchases } from './subscription';

const mailbox = createMailbox();
let server: TestServer;
let isVerifierRefusing: boolean;
let email: string;
let api: ApiClient;
let billing: FakeBillingService;

async function createSignedInApi(address: string): Promise<ApiClient> {
  const client = new ApiClient(createTestServices(server.url, tmpdir()));
  await client.identity.setAccessToken(await signIn(server.url, mailbox, address));
  return client;
}

async function getDailyLimit(): Promise<number> {
  return (await api.getQuota()).dailyLimit;
}

beforeAll(async () => {
  const verifyReceipt = async (receipt: string) =>
    isVerifierRefusing ? undefined : fakeReceiptVerifier.verifyReceipt(receipt);
  server = await startTestServer({ worker: false, accounts: { mailer: mailbox, receiptVerifier: { verifyReceipt } } });
});
afterAll(() => server.stop());
beforeEach(async () => {
  isVerifierRefusing = false;
  email = `${randomUUID()}@example.com`;
  api = await createSignedInApi(email);
  billing = createFakeBillingService();
});

describe('purchasePlan', () => {
  it.each([
    ['grant', 'subscribed', 1000],
    ['cancel', 'purchaseCancelled', 100],
    ['refuse', 'purchaseRefused', 100],
    ['defer', 'purchasePending', 100],
  ] as const)('turns the store outcome %s into %s and a limit of %i', async (storeOutcome, expected, expectedLimit) => {
    billing.setPurchaseOutcome(storeOutcome);

    expect(await purchasePlan(api, billing, 'pro_yearly')).toBe(expected);
    expect(await getDailyLimit()).toBe(expectedLimit);
  });

  it('buys nothing for an account that subscribed on another device', async () => {
    await purchasePlan(await createSignedInApi(email), createFakeBillingService(), 'pro_yearly');

    expect(await purchasePlan(api, billing, 'pro_monthly')).toBe('subscribed');
    expect(await billing.getEntitlement()).toBeUndefined();
  });

  it('grants nothing that the server has not confirmed', async () => {
    isVerifierRefusing = true;

    expect(await purchasePlan(api, billing, 'pro_yearly')).toBe('purchaseUnconfirmed');
    expect((await fetchAccount(api, billing)).subscriptionActive).toBe(false);
  });
});

describe('fetchAccount', () => {
  it('delivers a purchase whose confirmation was lost', async () => {
    await billing.purchase('pro_yearly');

    expect(await fetchAccount(api, billing)).toMatchObject({ subscriptionActive: true, willRenew: true });
  });

  it('keeps a cancelled subscription until its period ends', async () => {
    await purchasePlan(api, billing, 'pro_yearly');
    await billing.openManagement();

    expect(await fetchAccount(api, billing)).toMatchObject({ subscriptionActive: true, willRenew: false });
  });

  it('lowers the limit after an expiry', async () => {
    await purchasePlan(api, billing, 'pro_yearly');
    billing.expireSubscription();

    await fetchAccount(api, billing);

    expect(await getDailyLimit()).toBe(100);
  });

  it('returns the account while the store is unreachable', async () => {
    billing.getEntitlement = () => Promise.reject(new Error('store is unreachable'));

    expect((await fetchAccount(api, billing)).email).toBe(email);
  });
});

describe('restorePurchases', () => {
  it('finds nothing without a purchase', async () => {
    expect(await restorePurchases(api, billing)).toBe('nothingToRestore');
  });

  it('restores the store’s subscription', async () => {
    await billing.purchase('pro_monthly');

    expect(await restorePurchases(api, billing)).toBe('subscribed');
  });

  it('finds nothing after an expiry', async () => {
    await billing.purchase('pro_monthly');
    billing.expireSubscription();

    expect(await restorePurchases(api, billing)).toBe('nothingToRestore');
  });

  it('reports a subscription of another account', async () => {
    await purchasePlan(await createSignedInApi(`other-${email}`), billing, 'pro_yearly');

    expect(await restorePurchases(api, billing)).toBe('receiptInUse');
  });
});
