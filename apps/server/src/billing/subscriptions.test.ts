import { randomUUID } from 'node:crypto';

import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { formatFakeReceipt } from '../../../../dev/billing/fake-receipt';
import { fakeReceiptVerifier } from '../../../../dev/server/fake-receipt-verifier';
import { FREE_TEST_EMAIL, PRO_TEST_EMAIL } from '../../../../dev/server/test-logins';
import { type ApiClient, createApiClient } from '../../../../test/support/api-client';
import { createMailbox } from '../../../../test/support/mailbox';
import { signIn } from '../../../../test/support/sign-in';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';
import { createLogger } from '../logger';
import type { ReceiptVerifier } from './receipt-verifier';

const DAY_MS = 86_400_000;
const START_MS = Date.now();

const mailbox = createMailbox();
let server: TestServer;
let now = new Date();
let store: ReceiptVerifier;
let subscriptionId: string;
let client: ApiClient;

function getDay(dayIndex: number): Date {
  return new Date(START_MS + dayIndex * DAY_MS);
}

async function createSignedInClient(email = `${randomUUID()}@example.com`): Promise<ApiClient> {
  return createApiClient(server.url, { token: await signIn(server.url, mailbox, email) });
}

function submitReceipt(sender: ApiClient, expiryDayIndex = 30): Promise<Response> {
  const receipt = formatFakeReceipt({ subscriptionId, expiresAt: getDay(expiryDayIndex) });
  return sender.send('POST', '/me/purchases', { receipt });
}

async function getDailyLimit(sender = client): Promise<number> {
  return (await sender.getQuota()).dailyLimit;
}

beforeAll(async () => {
  server = await startTestServer({
    worker: false,
    clock: () => now,
    logger: createLogger('silent'),
    accounts: { mailer: mailbox, receiptVerifier: { verifyReceipt: (receipt) => store.verifyReceipt(receipt) } },
  });
});
afterAll(() => server.stop());
beforeEach(async () => {
  now = getDay(0);
  store = fakeReceiptVerifier;
  subscriptionId = randomUUID();
  client = await createSignedInClient();
});

describe('a purchase', () => {
  it('raises the limit to 1,000', async () => {
    const response = await submitReceipt(client);

    expect(await response.json()).toMatchObject({ subscriptionActive: true, expiresAt: getDay(30).toISOString() });
    expect(await client.getQuota()).toMatchObject({ tier: 'subscriber', dailyLimit: 1000 });
  });

  it('can be submitted again by the same account', async () => {
    await submitReceipt(client);

    expect((await submitReceipt(client)).status).toBe(200);
  });

  it('is refused if the store did not issue the receipt', async () => {
    const response = await client.send('POST', '/me/purchases', { receipt: 'invented' });

    expect(await response.json()).toMatchObject({ errorCode: 'INVALID_REQUEST' });
    expect(await getDailyLimit()).toBe(100);
  });

  it('grants nothing while the store is unreachable', async () => {
    store = { verifyReceipt: () => Promise.reject(new Error('store is unreachable')) };

    expect((await submitReceipt(client)).status).toBe(500);
    expect(await getDailyLimit()).toBe(100);
  });
});

describe('a receipt', () => {
  it('is refused for a second account, also after a renewal', async () => {
    const otherClient = await createSignedInClient();
    await submitReceipt(client);

    expect(await (await submitReceipt(otherClient, 60)).json()).toMatchObject({ errorCode: 'RECEIPT_IN_USE' });
    expect([await getDailyLimit(client), await getDailyLimit(otherClient)]).toEqual([1000, 100]);
  });

  it('serves one of two accounts that submit it at once', async () => {
    const responses = await Promise.all([client, await createSignedInClient()].map((sender) => submitReceipt(sender)));

    expect(responses.map(({ status }) => status).sort()).toEqual([200, 409]);
  });

  it('can move to a new account after its account is deleted', async () => {
    await submitReceipt(client);
    await client.send('DELETE', '/me');

    expect((await submitReceipt(await createSignedInClient())).status).toBe(200);
  });
});

describe('the end of the paid period', () => {
  beforeEach(async () => void (await submitReceipt(client)));

  it('lowers the limit to 100', async () => {
    now = new Date(getDay(30).getTime() - 1);
    expect(await getDailyLimit()).toBe(1000);

    now = getDay(30);

    expect(await getDailyLimit()).toBe(100);
    expect(await (await client.send('GET', '/me')).json()).toMatchObject({ subscriptionActive: false });
  });

  it('comes early if the store reports a refund', async () => {
    await submitReceipt(client, -1);

    expect(await getDailyLimit()).toBe(100);
  });

  it('keeps the limit if the store reports a renewal', async () => {
    store = { verifyReceipt: async () => ({ subscriptionId, expiresAt: getDay(60) }) };
    now = getDay(31);

    expect(await getDailyLimit()).toBe(1000);
  });

  it('finds the renewal after the store was unreachable', async () => {
    store = { verifyReceipt: () => Promise.reject(new Error('store is unreachable')) };
    now = getDay(31);
    expect(await getDailyLimit()).toBe(100);

    store = { verifyReceipt: async () => ({ subscriptionId, expiresAt: getDay(60) }) };

    expect(await getDailyLimit()).toBe(1000);
  });

  it('does not affect a second subscription of the account', async () => {
    subscriptionId = randomUUID();
    await submitReceipt(client, 90);
    now = getDay(31);

    expect(await getDailyLimit()).toBe(1000);
  });
});

it.each([
  [FREE_TEST_EMAIL, 100],
  [PRO_TEST_EMAIL, 1000],
])('gives the development login %s a limit of %i', async (email, expectedLimit) => {
  expect(await getDailyLimit(await createSignedInClient(email))).toBe(expectedLimit);
});
