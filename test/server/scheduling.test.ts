import { randomUUID } from 'node:crypto';

import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { getFixturePath } from '../fixtures/fixture-paths';
import { type ApiClient, createApiClient, type ToolRequestInput } from '../support/api-client';
import { CONVERT_TO_JPG, createCombinedPdfRequest, createPng } from '../support/sample-images';
import { startTestServer, type TestServer } from '../support/test-server';
import { createToolGate } from '../support/tool-gate';
import { waitUntil } from '../support/wait-until';

const png = await createPng();
const ENLARGE = { tool: 'resize', options: { width: 16_000, keepAspect: true } } as const;
const gate = createToolGate();
let server: TestServer;
let client: ApiClient;
let taskIds: string[];

beforeAll(async () => {
  server = await startTestServer({ worker: { runTool: gate.runTool, concurrency: 1, aiConcurrency: 2 } });
});
beforeEach(() => {
  client = createApiClient(server.url);
  taskIds = [];
  gate.requests.length = 0;
});
afterEach(async () => {
  for (const taskId of taskIds.reverse()) await client.deleteTask(taskId);
  await waitUntil(() => gate.heldRuns.length === 0);
  gate.release();
});
afterAll(() => server.stop());

async function submitTask(request: ToolRequestInput, file: Buffer | string = png): Promise<string> {
  const taskId = request.tool === 'text_to_image' ? randomUUID() : await client.uploadFile(file);
  taskIds.push(taskId);
  await client.startTask(taskId, request);
  return taskId;
}

async function submitHeldTask(): Promise<string> {
  gate.hold();
  const taskId = await submitTask(CONVERT_TO_JPG);
  await waitUntil(() => gate.heldRuns.length === 1);
  return taskId;
}

describe('a conversion finishes while every slot is taken', () => {
  it.each<[string, ToolRequestInput, Buffer | string, string[]]>([
    ['for very large images', ENLARGE, png, ['processing', 'queued', 'queued']],
    [
      'for videos',
      { tool: 'video_gif', options: { startMs: 0, endMs: 1000, fps: 10, loop: 0, maxWidth: 480 } },
      getFixturePath('30fps.mp4'),
      ['processing', 'queued', 'queued'],
    ],
    [
      'for AI tasks',
      { tool: 'text_to_image', options: { prompt: 'a lighthouse', aspect: '1:1' } },
      png,
      ['processing', 'processing', 'queued'],
    ],
  ])('%s', async (_description, request, file, expectedStates) => {
    gate.hold(({ tool }) => tool === request.tool);
    const heldTaskIds = [
      await submitTask(request, file),
      await submitTask(request, file),
      await submitTask(request, file),
    ];
    await waitUntil(() => gate.heldRuns.length >= expectedStates.indexOf('queued'));

    expect((await client.waitForTask(await submitTask(CONVERT_TO_JPG))).state).toBe('done');

    const statuses = await Promise.all(heldTaskIds.map((taskId) => client.getTask(taskId)));
    expect(statuses.map(({ state }) => state)).toEqual(expectedStates);
  });
});

it('runs a quick task before a slow one that was queued earlier', async () => {
  await submitHeldTask();
  const slowTaskId = await submitTask({ tool: 'convert', options: { format: 'svg' } });
  await submitTask({ tool: 'convert', options: { format: 'webp' } });

  gate.release();
  await client.waitForTask(slowTaskId);

  expect(gate.requests.map(({ options }) => options)).toEqual([
    { format: 'jpg' },
    { format: 'webp' },
    { format: 'svg' },
  ]);
});

it('reports the progress of a running task', async () => {
  const taskId = await submitHeldTask();

  await waitUntil(async () => {
    gate.heldRuns[0]?.onProgress(0.25);
    return (await client.getTask(taskId)).progress > 0;
  });

  expect(await client.getTask(taskId)).toEqual({ state: 'processing', progress: 0.25 });
});

it('answers a long poll with the current state when waitMs is over', async () => {
  expect((await client.getTask(await submitHeldTask(), 50)).state).toBe('processing');
});

it('aborts the tool of a deleted task and leaves no file', async () => {
  const taskId = await submitHeldTask();
  const [run] = gate.heldRuns;

  await client.deleteTask(taskId);

  await expect.poll(server.listFiles, { timeout: 30_000 }).toEqual([]);
  expect(run?.signal.aborted).toBe(true);
});

it('never runs a task that was deleted in the queue', async () => {
  await submitHeldTask();
  await client.deleteTask(await submitTask({ tool: 'convert', options: { format: 'gif' } }));
  const lastTaskId = await submitTask({ tool: 'convert', options: { format: 'webp' } });

  gate.release();
  await client.waitForTask(lastTaskId);

  expect(gate.requests.map(({ options }) => options)).toEqual([{ format: 'jpg' }, { format: 'webp' }]);
});

it('does not start the page of a running PDF as a task of its own', async () => {
  gate.hold();
  const [taskId, pageTaskId] = [await client.uploadFile(png), await client.uploadFile(png)];
  taskIds.push(taskId);
  await client.startTask(taskId, createCombinedPdfRequest([taskId, pageTaskId]));

  await expect(client.startTask(pageTaskId, CONVERT_TO_JPG)).rejects.toMatchObject({ errorCode: 'TASK_CONFLICT' });
});
