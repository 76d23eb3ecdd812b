import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { type ApiClient, createApiClient, ResponseError } from '../support/api-client';
import { createMailbox } from '../support/mailbox';
import { CONVERT_TO_JPG, createPng, createTruncatedJpeg } from '../support/sample-images';
import { signIn } from '../support/sign-in';
import { startTestServer, type TestServer } from '../support/test-server';
import { createToolGate } from '../support/tool-gate';

const png = await createPng();
const gate = createToolGate();
const mailbox = createMailbox();
let server: TestServer;
let client: ApiClient;
let now = new Date();

beforeAll(async () => {
  server = await startTestServer({
    clock: () => now,
    accounts: { mailer: mailbox },
    worker: { runTool: gate.runTool },
  });
});
beforeEach(() => {
  now = new Date();
  client = createApiClient(server.url);
});
afterEach(() => gate.release());
afterAll(() => server.stop());

/** Returns the number of starts that were accepted. The others must have been refused with QUOTA. */
async function countAcceptedStarts(starts: Promise<unknown>[]): Promise<number> {
  const outcomes = await Promise.all(
    starts.map((start) =>
      start.then(
        () => true,
        (error: unknown) => {
          if (error instanceof ResponseError && error.errorCode === 'QUOTA') return false;
          throw error;
        },
      ),
    ),
  );
  return outcomes.filter(Boolean).length;
}

describe('concurrent debits', () => {
  it('accept exactly 30 of 40 conversions of one install', async () => {
    const taskIds = await Promise.all(Array.from({ length: 40 }, () => client.uploadFile(png)));

    expect(await countAcceptedStarts(taskIds.map((taskId) => client.startTask(taskId, CONVERT_TO_JPG)))).toBe(30);
    expect((await client.getQuota()).usedToday).toBe(30);
  });

  it('accept exactly 20 of 30 AI tasks that 30 devices of one account start', async () => {
    gate.hold();
    const token = await signIn(server.url, mailbox, 'concurrent@example.com');
    const devices = Array.from({ length: 30 }, () => ({
      api: createApiClient(server.url, { token }),
      id: randomUUID(),
    }));
    const request = { tool: 'text_to_image', options: { prompt: 'a lighthouse', aspect: '1:1' } } as const;

    expect(await countAcceptedStarts(devices.map(({ api, id }) => api.startTask(id, request)))).toBe(20);
  });
});

describe('the quota day', () => {
  it('ends at UTC midnight', async () => {
    now = new Date('2031-12-31T23:59:59.999Z');
    await client.submitTask(png, CONVERT_TO_JPG);
    expect(await client.getQuota()).toMatchObject({ usedToday: 1, resetsAt: '2032-01-01T00:00:00.000Z' });

    now = new Date('2032-01-01T00:00:00.000Z');

    expect(await client.getQuota()).toMatchObject({ usedToday: 0, resetsAt: '2032-01-02T00:00:00.000Z' });
  });

  it('receives the refund of its own debit, not of the next day', async () => {
    now = new Date('2031-12-31T23:59:00Z');
    const yesterdayTaskId = await client.submitTask(png, CONVERT_TO_JPG);
    now = new Date('2032-01-01T00:01:00Z');
    await client.submitTask(png, CONVERT_TO_JPG);

    await client.deleteTask(yesterdayTaskId);

    expect((await client.getQuota()).usedToday).toBe(1);
    now = new Date('2031-12-31T23:59:00Z');
    expect((await client.getQuota()).usedToday).toBe(0);
  });
});

describe('refunds', () => {
  it('return the units once when a task fails and is then deleted twice', async () => {
    await client.submitTask(png, CONVERT_TO_JPG);
    const taskId = await client.submitTask(await createTruncatedJpeg(), CONVERT_TO_JPG);
    await client.waitForTask(taskId);

    await Promise.all([client.deleteTask(taskId), client.deleteTask(taskId)]);

    expect((await client.getQuota()).usedToday).toBe(1);
  });

  it('are not forfeited by a request for an output that does not exist yet', async () => {
    gate.hold();
    const taskId = await client.submitTask(png, CONVERT_TO_JPG);
    expect((await client.send('GET', `/tasks/${taskId}/output`)).status).toBe(404);

    await client.deleteTask(taskId);

    expect((await client.getQuota()).usedToday).toBe(0);
  });

  it('leave nothing charged when starts race with deletions', async () => {
    const taskIds = await Promise.all(Array.from({ length: 10 }, () => client.uploadFile(png)));

    await Promise.allSettled(taskIds.flatMap((id) => [client.startTask(id, CONVERT_TO_JPG), client.deleteTask(id)]));

    expect((await client.getQuota()).usedToday).toBe(0);
  });

  it('reach the account that claimed the debit at sign-in', async () => {
    const taskId = await client.submitTask(png, CONVERT_TO_JPG);
    const token = await signIn(server.url, mailbox, 'claim@example.com');
    const signedInClient = createApiClient(server.url, { installId: client.installId, token });
    expect((await signedInClient.getQuota()).usedToday).toBe(1);

    await client.deleteTask(taskId);

    expect((await signedInClient.getQuota()).usedToday).toBe(0);
  });
});

it('counts an install id in upper and in lower case as one install', async () => {
  await client.submitTask(png, CONVERT_TO_JPG);

  const upperCaseClient = createApiClient(server.url, { installId: client.installId.toUpperCase() });

  expect((await upperCaseClient.getQuota()).usedToday).toBe(1);
});
