import { randomUUID } from 'node:crypto';

import { accountSchema } from '@pixmill/contract/account';
import { computeRemainingUnits } from '@pixmill/contract/quota';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { getFixturePath } from '../../../../test/fixtures/fixture-paths';
import { type ApiClient, createApiClient } from '../../../../test/support/api-client';
import { createMailbox } from '../../../../test/support/mailbox';
import { revokeToken, signIn } from '../../../../test/support/sign-in';
import { spendUnits } from '../../../../test/support/spend-units';
import { startTestServer, type TestServer } from '../../../../test/support/test-server';

const DAY_MS = 86_400_000;

const mailbox = createMailbox();
let server: TestServer;
let now = new Date();
let email: string;
let anonymous: ApiClient;

beforeAll(async () => {
  server = await startTestServer({ worker: false, clock: () => now, accounts: { mailer: mailbox } });
});
afterAll(() => server.stop());
beforeEach(() => {
  now = new Date();
  email = `${randomUUID()}@example.com`;
  anonymous = createApiClient(server.url);
});

async function signInDevice(installId: string = randomUUID(), address = email): Promise<ApiClient & { token: string }> {
  const token = await signIn(server.url, mailbox, address);
  return { ...createApiClient(server.url, { installId, token }), token };
}

async function getRemainingUnits(client: ApiClient): Promise<number> {
  return computeRemainingUnits(await client.getQuota());
}

async function listTablesContaining(text: string): Promise<string[]> {
  const { rows } = await server.database.execute<{ name: string }>(
    sql`select tablename as name from pg_tables where schemaname = 'public' order by 1`,
  );
  const tableNames: string[] = [];
  for (const { name } of rows) {
    const query = sql`select 1 from ${sql.identifier(name)} as record where strpos(record::text, ${text}) > 0`;
    if ((await server.database.execute(query)).rows.length > 0) tableNames.push(name);
  }
  return tableNames;
}

describe('the access token', () => {
  it('returns a new account without a subscription', async () => {
    const response = await (await signInDevice()).send('GET', '/me');

    expect(await response.json()).toEqual({ userId: expect.any(String), email, subscriptionActive: false });
  });

  it.each([
    ['GET', '/me', undefined],
    ['DELETE', '/me', undefined],
    ['POST', '/me/purchases', { receipt: 'fake:a:1' }],
  ])('is required for %s %s', async (method, path, body) => {
    expect((await anonymous.send(method, path, body)).status).toBe(401);
  });

  it.each(['unknown-token', '', 'two words'])('answers 401 for %j instead of the anonymous quota', async (token) => {
    await expect(createApiClient(server.url, { token }).getQuota()).rejects.toMatchObject({
      status: 401,
      errorCode: 'UNAUTHORIZED',
    });
  });

  it('is valid on day 364 and expired on day 366', async () => {
    const device = await signInDevice();

    now = new Date(Date.now() + 364 * DAY_MS);
    expect((await device.send('GET', '/me')).status).toBe(200);
    now = new Date(Date.now() + 366 * DAY_MS);
    expect((await device.send('GET', '/me')).status).toBe(401);
  });

  it('is revoked on one device without signing out another', async () => {
    const [phone, tablet] = [await signInDevice(), await signInDevice()];

    await revokeToken(server.url, phone.token);

    expect((await phone.send('GET', '/me')).status).toBe(401);
    expect((await tablet.send('GET', '/me')).status).toBe(200);
  });
});

describe('the quota of an account', () => {
  it('carries 10 anonymous units over, which leaves 90', async () => {
    await spendUnits(anonymous, 10);

    const device = await signInDevice(anonymous.installId);

    expect(await device.getQuota()).toMatchObject({ tier: 'signed_in', dailyLimit: 100, usedToday: 10 });
  });

  it('is shared by two devices', async () => {
    const [phone, tablet] = [await signInDevice(), await signInDevice()];

    await spendUnits(phone, 15);
    await spendUnits(tablet, 5);

    expect([await getRemainingUnits(phone), await getRemainingUnits(tablet)]).toEqual([80, 80]);
  });

  it('is never exceeded by two devices that spend at once', async () => {
    const [phone, tablet] = [await signInDevice(), await signInDevice()];
    await spendUnits(phone, 90);

    const results = await Promise.allSettled([phone, tablet, phone, tablet].map((device) => spendUnits(device, 5)));

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(2);
    expect((await phone.getQuota()).usedToday).toBe(100);
  });

  it('gains no units from signing out and in again', async () => {
    const remainingUnits: number[] = [];
    for (let index = 0; index < 3; index++) {
      const device = await signInDevice(anonymous.installId);
      await spendUnits(device, 15);
      remainingUnits.push(await getRemainingUnits(device));
      await revokeToken(server.url, device.token);
      remainingUnits.push(await getRemainingUnits(anonymous));
    }

    expect(remainingUnits).toEqual([85, 15, 70, 0, 55, 0]);
  });

  it('does not charge a second account for what the first used on the same device', async () => {
    await spendUnits(await signInDevice(anonymous.installId), 10);

    expect(await getRemainingUnits(await signInDevice(anonymous.installId, `other-${email}`))).toBe(100);
  });

  it('resets at UTC midnight', async () => {
    const device = await signInDevice();
    const midnightMs = Math.ceil(Date.now() / DAY_MS) * DAY_MS;
    now = new Date(midnightMs - 1);
    await spendUnits(device, 100);
    await expect(spendUnits(device, 5)).rejects.toMatchObject({ errorCode: 'QUOTA' });

    now = new Date(midnightMs);

    expect(await getRemainingUnits(device)).toBe(100);
  });

  it('does not carry over the anonymous units of yesterday', async () => {
    await spendUnits(anonymous, 10);
    now = new Date(Date.now() + DAY_MS);

    expect(await getRemainingUnits(await signInDevice(anonymous.installId))).toBe(100);
  });
});

describe('DELETE /me', () => {
  it('leaves no row with the user’s id or email', async () => {
    const device = await signInDevice();
    await spendUnits(device, 5);
    const response = await device.send('POST', '/me/purchases', { receipt: `fake:${randomUUID()}:9999999999999` });
    const { userId } = accountSchema.parse(await response.json());
    expect(await listTablesContaining(userId)).toEqual(expect.arrayContaining(['users', 'subscriptions', 'tasks']));

    expect((await device.send('DELETE', '/me')).status).toBe(204);

    expect([...(await listTablesContaining(userId)), ...(await listTablesContaining(email))]).toEqual([]);
  });

  it('deletes the uploads of every device', async () => {
    const [phone, tablet] = [await signInDevice(), await signInDevice()];
    await tablet.uploadFile(getFixturePath('quadrants.png'));
    expect(await server.listFiles()).toHaveLength(1);

    await phone.send('DELETE', '/me');

    expect(await server.listFiles()).toEqual([]);
  });

  it('signs out every device', async () => {
    const [phone, tablet] = [await signInDevice(), await signInDevice()];

    await phone.send('DELETE', '/me');

    expect([(await phone.send('GET', '/me')).status, (await tablet.send('GET', '/me')).status]).toEqual([401, 401]);
  });
});
