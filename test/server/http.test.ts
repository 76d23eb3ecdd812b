import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import type { ClientRequest, IncomingMessage } from 'node:http';
import { Readable } from 'node:stream';
import { json } from 'node:stream/consumers';

import { createLogger } from '@pixmill/server/logger';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';

import { getFixturePath } from '../fixtures/fixture-paths';
import { type ApiClient, checkStatus, createApiClient } from '../support/api-client';
import { CLOSING_BOUNDARY, openUpload } from '../support/open-upload';
import { CONVERT_TO_JPG, createCombinedPdfRequest, createPng, createTruncatedJpeg } from '../support/sample-images';
import { startTestServer, type TestServer } from '../support/test-server';
import { waitUntil } from '../support/wait-until';

const png = await createPng();
const logLines: string[] = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
let server: TestServer;
let client: ApiClient;

beforeAll(async () => {
  server = await startTestServer({ logger });
});
beforeEach(() => {
  client = createApiClient(server.url);
});
afterAll(() => server.stop());

async function readResponse(request: ClientRequest): Promise<object> {
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  const body = (await json(response)) as object;
  request.destroy();
  return { status: response.statusCode, ...body };
}

// These come first: they expect that the server stores no file at all.
describe('a refused upload leaves no file', () => {
  it('when the client disconnects in the middle of the file', async () => {
    const request = openUpload(server.url);
    request.write(png);
    await waitUntil(async () => (await server.listFiles()).length === 1);

    request.destroy();

    await expect.poll(server.listFiles, { timeout: 30_000 }).toEqual([]);
  });

  it('when the body ends without its closing boundary', async () => {
    expect(await readResponse(openUpload(server.url).end(png))).toMatchObject({
      status: 400,
      errorCode: 'INVALID_REQUEST',
    });
    expect(await server.listFiles()).toEqual([]);
  });

  it('when it has two files', async () => {
    const form = new FormData();
    form.append('file', new Blob([new Uint8Array(png)]), 'first.png');
    form.append('file', new Blob([new Uint8Array(png)]), 'second.png');

    expect((await client.send('POST', '/uploads', form)).status).toBe(400);
    expect(await server.listFiles()).toEqual([]);
  });

  it('when Content-Length exceeds the limit', async () => {
    const request = openUpload(server.url, { 'content-length': 300_000_000 });

    expect(await readResponse(request)).toMatchObject({ status: 413, errorCode: 'FILE_TOO_LARGE' });
    expect(await server.listFiles()).toEqual([]);
  });

  it.each([100, 200])('when an image without Content-Length exceeds %i MB', async (megabyteCount) => {
    const request = openUpload(server.url);
    const padding = Array<Buffer>(megabyteCount).fill(Buffer.alloc(1_000_000));
    Readable.from([png, ...padding, CLOSING_BOUNDARY]).pipe(request);

    expect(await readResponse(request)).toMatchObject({ status: 413, errorCode: 'FILE_TOO_LARGE' });
    expect(await server.listFiles()).toEqual([]);
  });

  it('when its header declares too many pixels', async () => {
    const svg = Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="20000" height="20000"/>');

    await expect(client.uploadFile(svg)).rejects.toMatchObject({ status: 413, errorCode: 'FILE_TOO_LARGE' });
    expect(await server.listFiles()).toEqual([]);
  });
});

describe('requests', () => {
  it('refuses malformed JSON as INVALID_REQUEST', async () => {
    const headers = { 'x-install-id': client.installId, 'content-type': 'application/json' };
    const response = await fetch(`${server.url}/tasks`, { method: 'POST', headers, body: '{"taskId":' });

    await expect(checkStatus(response, 202)).rejects.toMatchObject({ status: 400, errorCode: 'INVALID_REQUEST' });
  });

  it('accepts a DELETE that has a JSON content type and no body', async () => {
    const headers = { 'x-install-id': client.installId, 'content-type': 'application/json' };

    expect((await fetch(`${server.url}/tasks/${randomUUID()}`, { method: 'DELETE', headers })).status).toBe(204);
  });

  it('accepts a file part that has neither a file name nor a content type', async () => {
    const request = openUpload(server.url, {}, 'name="file"');

    request.end(Buffer.concat([png, Buffer.from(CLOSING_BOUNDARY)]));

    expect(await readResponse(request)).toMatchObject({ status: 201 });
  });

  it('treats a null option as absent', async () => {
    const taskId = await client.uploadFile(png);
    const options = { width: 16, height: null, keepAspect: true, dpi: null };

    await checkStatus(await client.send('POST', '/tasks', { taskId, tool: 'resize', options }), 202);

    expect((await client.waitForTask(taskId)).output).toMatchObject({ width: 16, height: 12 });
  });

  it('refuses a trim that starts after the video as INVALID_REQUEST', async () => {
    const options = { startMs: 50_000, endMs: 51_000, fps: 10, loop: 0, maxWidth: 480 } as const;

    await expect(client.submitTask(getFixturePath('30fps.mp4'), { tool: 'video_gif', options })).rejects.toMatchObject({
      status: 400,
      errorCode: 'INVALID_REQUEST',
    });
  });

  it('starts an upload that the restart of a combined PDF has left out', async () => {
    const [taskId, pageTaskId] = [await client.uploadFile(png), await client.uploadFile(png)];
    const corruptTaskId = await client.uploadFile(await createTruncatedJpeg());
    await client.startTask(taskId, createCombinedPdfRequest([taskId, pageTaskId, corruptTaskId]));
    await client.waitForTask(taskId);
    await client.startTask(taskId, createCombinedPdfRequest([taskId]));

    await client.startTask(pageTaskId, CONVERT_TO_JPG);

    expect((await client.waitForTask(pageTaskId)).state).toBe('done');
  });

  it('answers HEAD /health', async () => {
    expect((await client.send('HEAD', '/health')).status).toBe(200);
  });

  it('refuses a malformed URL as INVALID_REQUEST', async () => {
    await expect(client.getTask('%E0%A4%A')).rejects.toMatchObject({ status: 400, errorCode: 'INVALID_REQUEST' });
  });

  it('accepts a prompt with quotes, U+0000 and an unpaired surrogate, twice', async () => {
    const request = { tool: 'text_to_image', options: { prompt: `it's "\0" \ud83d`, aspect: '1:1' } } as const;
    const taskId = randomUUID().toUpperCase();

    await client.startTask(taskId, request);

    expect((await client.startTask(taskId, request)).quota.usedToday).toBe(5);
    expect((await client.waitForTask(taskId)).state).toBe('done');
  });

  it('sends an output as an attachment that is neither cached nor sniffed', async () => {
    const taskId = await client.submitTask(png, { tool: 'convert', options: { format: 'svg' } });
    await client.waitForTask(taskId);

    const { headers } = await client.send('GET', `/tasks/${taskId}/output`);

    expect(Object.fromEntries(headers)).toMatchObject({
      'content-disposition': 'attachment; filename="output.svg"',
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
    });
  });

  it.each([
    ['http://localhost:8082', 'http://localhost:8082'],
    ['https://example.com', null],
  ])('answers a preflight from %s with the allowed origin %s in development', async (origin, expectedOrigin) => {
    const headers = { origin, 'access-control-request-method': 'DELETE' };
    const response = await fetch(`${server.url}/tasks/${randomUUID()}`, { method: 'OPTIONS', headers });

    expect(response.headers.get('access-control-allow-origin')).toBe(expectedOrigin);
  });
});

describe('the log', () => {
  it('holds no token, install id, file name, query or prompt', async () => {
    await createApiClient(server.url, { token: 'private-token' }).send('GET', '/quota?code=private-code');
    await client.send('GET', '/private-path');
    await client.uploadFile(png, 'private-name.png');
    const taskId = randomUUID();
    await client.startTask(taskId, {
      tool: 'text_to_image',
      options: { prompt: 'private-prompt [refuse]', aspect: '1:1' },
    });
    await waitUntil(() => logLines.some((line) => line.includes(taskId) && line.includes('task failed')));

    expect(logLines.join()).toContain('"route":"/uploads"');
    expect(logLines.join()).not.toMatch(new RegExp(`private-|${client.installId}`));
  });

  it('holds no parameter of a failed query', async () => {
    await server.database.execute(sql`select ${'private-parameter'} from missing_table`).catch((error: unknown) => {
      logger.error({ err: error }, 'query failed');
    });

    expect(logLines.at(-1)).toContain('missing_table');
    expect(logLines.at(-1)).not.toContain('private-parameter');
  });
});

it('serves an OpenAPI document with every API route', async () => {
  const { paths } = (await (await fetch(`${server.url}/openapi.json`)).json()) as { paths: Record<string, object> };

  expect(Object.keys(paths).sort()).toEqual([
    '/health',
    '/me',
    '/me/purchases',
    '/quota',
    '/tasks',
    '/tasks/{taskId}',
    '/tasks/{taskId}/output',
    '/uploads',
  ]);
  expect(paths['/uploads']).toHaveProperty(['post', 'requestBody', 'content', 'multipart/form-data']);
  expect(JSON.stringify(paths['/tasks'])).toContain('"icoSize"');
});
