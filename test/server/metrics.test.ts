import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { type ApiClient, createApiClient } from '../support/api-client';
import { CONVERT_TO_JPG, createPng, createTruncatedJpeg } from '../support/sample-images';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
let client: ApiClient;

beforeAll(async () => {
  server = await startTestServer({ metricsAddress: { host: '127.0.0.1', port: 0 } });
  client = createApiClient(server.url);
});
afterAll(() => server.stop());

describe('metrics', () => {
  it('report queue depth, duration by tool and failures by code', async () => {
    await client.submitTask(await createPng(), { tool: 'resize', options: { width: 8, keepAspect: true } });
    await client.submitTask(await createTruncatedJpeg(), CONVERT_TO_JPG);
    const readMetrics = async (): Promise<string[]> =>
      (await (await fetch(server.metricsUrl ?? '')).text()).split('\n');

    await expect
      .poll(readMetrics, { timeout: 30_000 })
      .toEqual(
        expect.arrayContaining([
          'pixmill_queue_depth{queue="image",state="queued"} 0',
          'pixmill_task_duration_seconds_count{tool="resize"} 1',
          'pixmill_task_failures_total{tool="convert",code="CORRUPT_FILE"} 1',
        ]),
      );
  });

  it('are not served by the public API', async () => {
    expect((await client.send('GET', '/metrics')).status).toBe(404);
  });
});
