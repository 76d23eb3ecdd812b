import { afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { getFixturePath } from '../fixtures/fixture-paths';
import { createApiClient } from '../support/api-client';
import { startDatabaseProxy } from '../support/database-proxy';
import { CONVERT_TO_JPG, createPng } from '../support/sample-images';
import {
  buildServer,
  CRASHING_WORKER,
  createProductionEnvironment,
  PRODUCTION_API,
  PRODUCTION_WORKER,
  type ServerProcess,
  spawnServer,
} from '../support/server-process';
import { createTestDeployment, TEST_POOL_SIZE, type TestDeployment } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const CONVERT_TO_BMP = { tool: 'convert', options: { format: 'bmp' } } as const;
const LEASE_MS = 1000;
const png = await createPng();
let deployment: TestDeployment;
let serverProcesses: ServerProcess[];

beforeAll(buildServer);
beforeEach(async () => {
  deployment = await createTestDeployment();
  serverProcesses = [];
});
afterEach(async () => {
  for (const { sendSignal } of serverProcesses) sendSignal('SIGKILL');
  await Promise.all(serverProcesses.map(({ exited }) => exited));
  await deployment.stop();
});

function startProcess(nodeArguments: string[], environment: NodeJS.ProcessEnv = {}): ServerProcess {
  const serverProcess = spawnServer(nodeArguments, {
    ...createProductionEnvironment(deployment),
    DATABASE_POOL_SIZE: String(TEST_POOL_SIZE),
    ...environment,
  });
  serverProcesses.push(serverProcess);
  return serverProcess;
}

describe('the production server', () => {
  it('converts a HEIC photo with its own worker, and exits on SIGTERM without leaving a process', async () => {
    const server = startProcess(PRODUCTION_API);
    const client = createApiClient((await server.waitForStart()).url ?? '');

    const status = await client.waitForTask(await client.submitTask(getFixturePath('rotated.heic'), CONVERT_TO_JPG));
    expect(status.output).toMatchObject({ format: 'jpg', width: 240, height: 320 });
    server.sendSignal('SIGTERM');

    expect(await server.exited).toEqual({ exitCode: 0, stderr: '' });
    await expect.poll(server.hasRunningProcesses, { timeout: 30_000 }).toBe(false);
  });

  it('restarts its worker after a crash, and leaves no process when it is killed itself', async () => {
    const server = startProcess(PRODUCTION_API);
    const client = createApiClient((await server.waitForStart()).url ?? '');
    await client.waitForTask(await client.submitTask(png, CONVERT_TO_JPG));
    await waitUntil(() => server.startedMessages.length === 2);

    process.kill(server.startedMessages[1]?.pid ?? Number.NaN, 'SIGKILL');

    expect((await client.waitForTask(await client.submitTask(png, CONVERT_TO_JPG))).state).toBe('done');
    server.sendSignal('SIGKILL');
    await expect.poll(server.hasRunningProcesses, { timeout: 30_000 }).toBe(false);
  });

  it('leaves tasks to a separate worker with RUN_WORKER=false', async () => {
    const { url = '' } = await startProcess(PRODUCTION_API, { RUN_WORKER: 'false' }).waitForStart();
    const client = createApiClient(url);
    const taskId = await client.submitTask(png, CONVERT_TO_JPG);
    expect((await client.send('GET', '/health')).status).toBe(503);

    startProcess(PRODUCTION_WORKER);

    expect((await client.waitForTask(taskId)).state).toBe('done');
  });

  it('names the missing variables in one line', async () => {
    const { exitCode, stderr } = await startProcess(PRODUCTION_API, { DATABASE_URL: '', AUTH_SECRET: '' }).exited;

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^Set these environment variables.*DATABASE_URL \(required\), AUTH_SECRET.*\n$/);
  });

  it('says in one line what to do without PostgreSQL', async () => {
    const proxy = await startDatabaseProxy(deployment.databaseUrl);
    proxy.interrupt();

    const { exitCode, stderr } = await startProcess(PRODUCTION_WORKER, { DATABASE_URL: proxy.databaseUrl }).exited;
    await proxy.stop();

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^PostgreSQL at 127\.0\.0\.1:\d+ is not reachable\. Start it, or set DATABASE_URL.*\n$/);
  });

  it('exits and says what to do if its worker finds no FFmpeg', async () => {
    const { exitCode, stderr } = await startProcess(PRODUCTION_API, { PATH: deployment.storageDirectory }).exited;

    expect(exitCode).toBe(1);
    expect(stderr).toMatch(/^FFmpeg .* install it.*\nThe worker did not start.*\n$/);
  });
});

describe('a worker that is killed during a task', () => {
  it('leaves no process, and another worker finishes the task, charged once', async () => {
    const client = createApiClient((await deployment.startServer({ worker: false })).url);
    const taskId = await client.submitTask(png, CONVERT_TO_BMP);
    const worker = startProcess(CRASHING_WORKER);
    await worker.exited;
    expect((await client.getTask(taskId)).state).toBe('processing');

    await deployment.startServer({ worker: { leaseMs: LEASE_MS } });

    expect((await client.waitForTask(taskId)).state).toBe('done');
    expect((await client.getQuota()).usedToday).toBe(1);
    await expect.poll(worker.hasRunningProcesses, { timeout: 30_000 }).toBe(false);
    await client.deleteTask(taskId);
    await expect.poll(deployment.listFiles, { timeout: 30_000 }).toEqual([]);
  });

  it('fails and refunds a file that kills every worker, and finishes the task beside it', async () => {
    const client = createApiClient((await deployment.startServer({ worker: false })).url);
    const otherTaskId = await client.submitTask(png, CONVERT_TO_JPG);
    const crashingTaskId = await client.submitTask(png, CONVERT_TO_BMP);

    let isWorkerRunning = false;
    await waitUntil(async () => {
      if (!isWorkerRunning) {
        isWorkerRunning = true;
        void startProcess(CRASHING_WORKER, { WORKER_LEASE_MS: `${LEASE_MS}` }).exited.then(
          () => (isWorkerRunning = false),
        );
      }
      return (await client.getTask(crashingTaskId, 200)).state === 'failed';
    }, 170_000);

    expect(serverProcesses.length).toBeLessThanOrEqual(4);
    expect(await client.getTask(crashingTaskId)).toMatchObject({ state: 'failed', errorCode: 'INTERNAL' });
    expect((await client.waitForTask(otherTaskId)).state).toBe('done');
    expect((await client.getQuota()).usedToday).toBe(1);
  }, 180_000);
});
