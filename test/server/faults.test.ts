import { mkdir, rm, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createLogger } from '@pixmill/server/logger';
import { afterEach, beforeEach, describe, expect, it, onTestFinished } from 'vitest';

import { type ApiClient, createApiClient } from '../support/api-client';
import { startDatabaseProxy } from '../support/database-proxy';
import { createFullDiskStorage } from '../support/full-disk-storage';
import { CONVERT_TO_JPG, createPng } from '../support/sample-images';
import { STORAGE_TARGETS } from '../support/storage-targets';
import { createTestDeployment, type TestDeployment, type TestServerOptions } from '../support/test-server';
import { createToolGate, type ToolGate } from '../support/tool-gate';
import { waitUntil } from '../support/wait-until';

const HOUR_MS = 3_600_000;
const png = await createPng();
let deployment: TestDeployment;
let gate: ToolGate;

beforeEach(async () => {
  deployment = await createTestDeployment();
  gate = createToolGate();
});
afterEach(() => deployment.stop());

/** Starts a server that does not log the errors that these tests provoke. */
async function connectClient(options: TestServerOptions): Promise<ApiClient> {
  const { url } = await deployment.startServer({ logger: createLogger('silent'), ...options });
  return createApiClient(url);
}

const getHealthStatus = async (client: ApiClient): Promise<number> => (await client.send('GET', '/health')).status;

describe('a PostgreSQL restart', () => {
  it('loses no task and runs none twice', async () => {
    const proxy = await startDatabaseProxy(deployment.databaseUrl);
    onTestFinished(proxy.stop);
    const client = await connectClient({
      databaseUrl: proxy.databaseUrl,
      worker: { runTool: gate.runTool, concurrency: 1 },
    });
    gate.hold();
    const taskIds = [await client.submitTask(png, CONVERT_TO_JPG), await client.submitTask(png, CONVERT_TO_JPG)];
    await waitUntil(() => gate.heldRuns.length === 1);

    proxy.interrupt();
    gate.release();
    await waitUntil(async () => (await deployment.listFiles()).some((name) => name.endsWith('.output')));
    expect(await getHealthStatus(client)).toBe(503);
    await expect(client.getQuota()).rejects.toMatchObject({ status: 500, errorCode: 'INTERNAL' });
    proxy.resume();

    for (const taskId of taskIds) expect((await client.waitForTask(taskId)).state).toBe('done');
    expect(gate.requests).toHaveLength(2);
    expect((await client.getQuota()).usedToday).toBe(2);
  });

  it('leaves a working server after repeated restarts under load', async () => {
    const proxy = await startDatabaseProxy(deployment.databaseUrl);
    onTestFinished(proxy.stop);
    const client = await connectClient({ databaseUrl: proxy.databaseUrl, worker: { leaseMs: 2000 } });
    const taskIds = await Promise.all(Array.from({ length: 20 }, () => client.uploadFile(png)));

    for (let index = 0; index < taskIds.length; index += 5) {
      const starts = taskIds.slice(index, index + 5).map((taskId) => client.startTask(taskId, CONVERT_TO_JPG));
      await Promise.race(starts).catch(() => undefined);
      proxy.interrupt();
      await Promise.allSettled(starts);
      proxy.resume();
    }
    for (const taskId of taskIds)
      await waitUntil(() => client.startTask(taskId, CONVERT_TO_JPG).then(Boolean, () => false));

    for (const taskId of taskIds) expect((await client.waitForTask(taskId)).state).toBe('done');
    expect((await client.getQuota()).usedToday).toBe(20);
  });
});

describe('a full disk', () => {
  let isFull: boolean;
  let client: ApiClient;

  beforeEach(async () => {
    isFull = false;
    const storage = await createFullDiskStorage(deployment.storageDirectory, () => isFull);
    client = await connectClient({ storage });
  });

  it('refuses an upload and leaves no file', async () => {
    isFull = true;

    await expect(client.uploadFile(png)).rejects.toMatchObject({ status: 500, errorCode: 'INTERNAL' });
    expect(await deployment.listFiles()).toEqual([]);
  });

  it('fails and refunds a task, which succeeds from the same upload once there is space', async () => {
    const taskId = await client.uploadFile(png);
    isFull = true;
    await client.startTask(taskId, CONVERT_TO_JPG);
    expect(await client.waitForTask(taskId)).toMatchObject({ state: 'failed', errorCode: 'INTERNAL' });
    expect((await client.getQuota()).usedToday).toBe(0);

    isFull = false;
    await client.startTask(taskId, CONVERT_TO_JPG);

    expect((await client.waitForTask(taskId)).state).toBe('done');
  });
});

it('refunds a deleted task whose output the storage has lost', async () => {
  const client = await connectClient({});
  const taskId = await client.submitTask(png, CONVERT_TO_JPG);
  const status = await client.waitForTask(taskId);
  await rm(path.join(deployment.storageDirectory, 'files'), { recursive: true });
  await expect(client.downloadOutput(status)).rejects.toMatchObject({ status: 404 });

  await client.deleteTask(taskId);

  expect((await client.getQuota()).usedToday).toBe(0);
});

it('fails and refunds a task that exceeds its time limit', async () => {
  const client = await connectClient({ worker: { runTool: gate.runTool, taskTimeoutMs: 50 } });
  gate.hold();

  const status = await client.waitForTask(await client.submitTask(png, CONVERT_TO_JPG));

  expect(status).toMatchObject({ state: 'failed', errorCode: 'TIMEOUT' });
  expect((await client.getQuota()).usedToday).toBe(0);
});

it.each(STORAGE_TARGETS)(
  'is unhealthy until a worker starts, which then reads the upload from $name',
  async (target) => {
    const storage = await target.createStorage(deployment.storageDirectory);
    const client = await connectClient({ storage, worker: false });
    const taskId = await client.submitTask(png, CONVERT_TO_JPG);
    expect(await getHealthStatus(client)).toBe(503);

    await deployment.startServer({ storage });

    expect(await getHealthStatus(client)).toBe(200);
    const output = await client.downloadOutput(await client.waitForTask(taskId));
    expect(output.toString('hex', 0, 3)).toBe('ffd8ff');
  },
);

it('hands the running task of a stopping worker to another, charged once', async () => {
  const client = await connectClient({ worker: false });
  const stoppingServer = await deployment.startServer({ worker: { runTool: gate.runTool } });
  gate.hold();
  const taskId = await client.submitTask(png, CONVERT_TO_JPG);
  await waitUntil(() => gate.heldRuns.length === 1);

  await stoppingServer.stop();
  expect((await client.getTask(taskId)).state).toBe('queued');
  await deployment.startServer();

  expect((await client.waitForTask(taskId)).state).toBe('done');
  expect((await client.getQuota()).usedToday).toBe(1);
});

it('lets a running task finish within the shutdown grace period', async () => {
  const server = await deployment.startServer({ shutdownGraceMs: 50_000, worker: { runTool: gate.runTool } });
  const client = await connectClient({ worker: false });
  gate.hold();
  const taskId = await client.submitTask(png, CONVERT_TO_JPG);
  await waitUntil(() => gate.heldRuns.length === 1);

  const stopped = server.stop();
  gate.release();
  await stopped;

  expect((await client.getTask(taskId)).state).toBe('done');
});

describe('the sweep', () => {
  it('deletes a task and its files before they are 24 hours old, and keeps a newer task', async () => {
    let now = new Date(Date.now() - 23.5 * HOUR_MS);
    const client = await connectClient({ clock: () => now });
    const oldTaskId = await client.submitTask(png, CONVERT_TO_JPG);
    await client.waitForTask(oldTaskId);
    now = new Date(Date.now() - 22 * HOUR_MS);
    const newTaskId = await client.uploadFile(png);

    await deployment.startServer({ worker: false });

    await expect.poll(deployment.listFiles, { timeout: 30_000 }).toEqual([`${newTaskId}.input`]);
    await expect(client.getTask(oldTaskId)).rejects.toMatchObject({ status: 404 });
  });

  it('deletes old files that no task refers to, and keeps a temporary file that may be in use', async () => {
    for (const [name, ageHours] of [
      ['files/orphan.output', 23.5],
      ['temporary/abandoned', 2],
      ['temporary/recent', 0.5],
    ] as const) {
      const filePath = path.join(deployment.storageDirectory, name);
      const modifiedAt = new Date(Date.now() - ageHours * HOUR_MS);
      await mkdir(path.dirname(filePath), { recursive: true });
      await writeFile(filePath, png);
      await utimes(filePath, modifiedAt, modifiedAt);
    }

    await deployment.startServer({ worker: false });

    await expect.poll(deployment.listFiles, { timeout: 30_000 }).toEqual(['recent']);
  });
});
