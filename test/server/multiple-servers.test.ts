import { randomUUID } from 'node:crypto';

import { createLogger } from '@pixmill/server/logger';
import { listenForTaskEvents } from '@pixmill/server/tasks/task-events';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { type ApiClient, createApiClient } from '../support/api-client';
import { CONVERT_TO_JPG, createPng } from '../support/sample-images';
import { createTestDeployment, type TestDeployment } from '../support/test-server';
import { createToolGate, type ToolGate } from '../support/tool-gate';
import { waitUntil } from '../support/wait-until';

const UPLOADS_PER_MINUTE = 40;
const png = await createPng();
const [firstGate, secondGate] = [createToolGate(), createToolGate()];
let deployment: TestDeployment;
let firstUrl: string;
let secondUrl: string;
let firstClient: ApiClient;
let secondClient: ApiClient;
let now = new Date();

async function startServer({ runTool }: ToolGate, trustedProxies: string[]): Promise<string> {
  const { url } = await deployment.startServer({
    clock: () => now,
    api: { uploadsPerMinute: UPLOADS_PER_MINUTE, tasksPerMinute: 60, trustedProxies },
    // The long lease rules out that a heartbeat, and not a notification, stops a cancelled task.
    worker: { runTool, concurrency: 1, leaseMs: 600_000 },
  });
  return url;
}

function holdTasks(): void {
  firstGate.hold();
  secondGate.hold();
}

function releaseTasks(): void {
  firstGate.release();
  secondGate.release();
}

const countHeldRuns = (): number => firstGate.heldRuns.length + secondGate.heldRuns.length;

beforeAll(async () => {
  deployment = await createTestDeployment();
  // Both migrate the empty database at the same time.
  [firstUrl, secondUrl] = await Promise.all([startServer(firstGate, []), startServer(secondGate, ['127.0.0.1'])]);
});
beforeEach(() => {
  now = new Date(now.getTime() + 60_000);
  firstClient = createApiClient(firstUrl);
  secondClient = createApiClient(secondUrl, { installId: firstClient.installId });
});
afterEach(releaseTasks);
afterAll(() => deployment.stop());

it('serves each step of a task from either API', async () => {
  const taskId = await firstClient.uploadFile(png);
  await secondClient.startTask(taskId, CONVERT_TO_JPG);
  const status = await firstClient.waitForTask(taskId);

  expect((await secondClient.downloadOutput(status)).length).toBe(status.output?.sizeBytes);
});

it('gives each worker one of two tasks, and stops both when either API deletes them', async () => {
  holdTasks();
  const taskIds = [
    await firstClient.submitTask(png, CONVERT_TO_JPG),
    await firstClient.submitTask(png, CONVERT_TO_JPG),
  ];
  await waitUntil(() => firstGate.heldRuns.length === 1 && secondGate.heldRuns.length === 1);

  for (const taskId of taskIds) await secondClient.deleteTask(taskId);

  await expect.poll(countHeldRuns, { timeout: 30_000 }).toBe(0);
});

it('answers the long polls of both APIs with the end of a task', async () => {
  holdTasks();
  const taskId = await firstClient.submitTask(png, CONVERT_TO_JPG);
  await waitUntil(() => countHeldRuns() === 1);
  const polls = [firstClient.waitForTask(taskId), secondClient.waitForTask(taskId)];

  releaseTasks();

  expect((await Promise.all(polls)).map(({ state }) => state)).toEqual(['done', 'done']);
});

it('notifies a process that did not run the task when it ends', async () => {
  const taskEvents = await listenForTaskEvents(deployment.databaseUrl, createLogger('error'));
  onTestFinished(taskEvents.stop);
  const taskId = await firstClient.uploadFile(png);
  const notified = new Promise<void>((resolve) => taskEvents.subscribe(taskId, resolve));

  await firstClient.startTask(taskId, CONVERT_TO_JPG);
  await notified;

  expect((await secondClient.getTask(taskId)).state).toBe('done');
});

it('debits exactly 30 of 36 starts that are spread over both APIs', async () => {
  const taskIds = await Promise.all(Array.from({ length: 36 }, () => firstClient.uploadFile(png)));

  const starts = await Promise.allSettled(
    taskIds.map((taskId, index) => (index % 2 === 0 ? firstClient : secondClient).startTask(taskId, CONVERT_TO_JPG)),
  );

  expect(starts.filter(({ status }) => status === 'fulfilled')).toHaveLength(30);
});

describe('once an address has used its uploads on both APIs', () => {
  function postUpload(url: string, headers: Record<string, string> = {}): Promise<Response> {
    const body = new FormData();
    body.set('file', new Blob([new Uint8Array(png)]), 'photo.png');
    return fetch(`${url}/uploads`, { method: 'POST', headers: { 'x-install-id': randomUUID(), ...headers }, body });
  }

  beforeEach(async () => {
    const urls = Array.from({ length: UPLOADS_PER_MINUTE }, (_, index) => (index % 2 === 0 ? firstUrl : secondUrl));
    const responses = await Promise.all(urls.map((url) => postUpload(url)));
    expect(responses.every(({ status }) => status === 201)).toBe(true);
  });

  it('refuses the next upload, with a new install id too, and says when to retry', async () => {
    now = new Date(now.getTime() + 15_000);

    const response = await postUpload(firstUrl);

    expect(response.status).toBe(429);
    expect(response.headers.get('retry-after')).toBe('45');
    expect(await response.json()).toMatchObject({ errorCode: 'RATE_LIMITED' });
  });

  it('accepts uploads again in the next minute', async () => {
    now = new Date(now.getTime() + 60_000);

    expect((await postUpload(secondUrl)).status).toBe(201);
  });

  it('reads X-Forwarded-For only from a trusted proxy', async () => {
    const headers = { 'x-forwarded-for': '203.0.113.7' };

    expect((await postUpload(firstUrl, headers)).status).toBe(429);
    expect((await postUpload(secondUrl, headers)).status).toBe(201);
  });
});

it('limits the starts of an address, refused ones included', async () => {
  await Promise.allSettled(Array.from({ length: 60 }, () => firstClient.startTask(randomUUID(), CONVERT_TO_JPG)));

  await expect(secondClient.submitTask(png, CONVERT_TO_JPG)).rejects.toMatchObject({ errorCode: 'RATE_LIMITED' });
});
