import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';

import { type ModelRequest, startAiStandIn } from '../../../../dev/server/ai-stand-in';
import { getFixturePath } from '../../../../test/fixtures/fixture-paths';
import { type ApiClient, createApiClient } from '../../../../test/support/api-client';
import { startTestServer, type TestServer, type TestServerOptions } from '../../../../test/support/test-server';

const POLL_OPTIONS = { timeout: 30_000 };
const requests: ModelRequest[] = [];
let standIn: Awaited<ReturnType<typeof startAiStandIn>>;
let server: TestServer;

function startServer(options: TestServerOptions): Promise<TestServer> {
  return startTestServer({ aiEnvironment: { AI_BASE_URL: standIn.url, AI_IMAGE_SIDE: '256' }, ...options });
}

beforeAll(async () => {
  standIn = await startAiStandIn((request) => requests.push(request));
  server = await startServer({ worker: { concurrency: 1 } });
});
afterAll(async () => {
  await server.stop();
  await standIn.stop();
});

async function startGeneration(client: ApiClient, prompt: string): Promise<string> {
  return (await client.startTask(randomUUID(), { tool: 'text_to_image', options: { prompt, aspect: '1:1' } })).taskId;
}

/** Starts a generation that the model never answers, and waits until the model has received it. */
async function startStalledGeneration(client: ApiClient): Promise<{ taskId: string; request?: ModelRequest }> {
  const prompt = `[slow] ${randomUUID()}`;
  const taskId = await startGeneration(client, prompt);
  const findRequest = (): ModelRequest | undefined => requests.find(({ fields }) => fields.prompt === prompt);
  await expect.poll(findRequest, POLL_OPTIONS).toBeDefined();
  return { taskId, request: findRequest() };
}

describe('AI tasks', () => {
  it('edits a HEIC for 5 units and keeps its displayed dimensions', async () => {
    const client = createApiClient(server.url);
    const taskId = await client.submitTask(getFixturePath('rotated.heic'), {
      tool: 'ai_edit',
      options: { prompt: 'Make it night' },
    });

    const output = await client.downloadOutput(await client.waitForTask(taskId));

    expect(await sharp(output).metadata()).toMatchObject({ format: 'jpeg', width: 240, height: 320 });
    expect(await client.getQuota()).toMatchObject({ usedToday: 5 });
  });

  it.each([
    ['[refuse]', 'CONTENT_REFUSED'],
    ['[fail]', 'AI_UNAVAILABLE'],
    ['[malformed]', 'AI_UNAVAILABLE'],
  ])('fails the prompt %s with %s and refunds it', async (prompt, errorCode) => {
    const client = createApiClient(server.url);

    const status = await client.waitForTask(await startGeneration(client, prompt));

    expect(status).toMatchObject({ state: 'failed', errorCode });
    expect(await client.getQuota()).toMatchObject({ usedToday: 0 });
  });

  it('fails with TIMEOUT and refunds when the model exceeds the deadline', async () => {
    const shortDeadlineServer = await startServer({ worker: { taskTimeoutMs: 300 } });
    onTestFinished(() => shortDeadlineServer.stop());
    const client = createApiClient(shortDeadlineServer.url);

    const status = await client.waitForTask(await startGeneration(client, '[slow]'));

    expect(status).toMatchObject({ state: 'failed', errorCode: 'TIMEOUT' });
    expect(await client.getQuota()).toMatchObject({ usedToday: 0 });
  });

  it('disconnects from the model and refunds when the task is deleted', async () => {
    const client = createApiClient(server.url);
    const { taskId, request } = await startStalledGeneration(client);

    await client.deleteTask(taskId);

    await expect(request?.closed).resolves.toBeUndefined();
    expect(await client.getQuota()).toMatchObject({ usedToday: 0 });
  });

  it('converts an image on a worker with one slot while the model has not answered', async () => {
    const client = createApiClient(server.url);
    const { taskId } = await startStalledGeneration(client);

    const conversionId = await client.submitTask(getFixturePath('quadrants.png'), {
      tool: 'convert',
      options: { format: 'jpg' },
    });

    expect(await client.waitForTask(conversionId)).toMatchObject({ state: 'done' });
    expect(await client.getTask(taskId)).toMatchObject({ state: 'processing' });
  });

  it('reports AI as unavailable and charges nothing without a model server', async () => {
    const serverWithoutAi = await startServer({ aiEnvironment: {} });
    onTestFinished(() => serverWithoutAi.stop());
    const client = createApiClient(serverWithoutAi.url);

    await expect(startGeneration(client, 'A lake')).rejects.toMatchObject({ status: 503, errorCode: 'AI_UNAVAILABLE' });
    expect(await client.getQuota()).toMatchObject({ aiAvailable: false, usedToday: 0 });
  });
});
