import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';

import { afterAll, beforeAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { type ModelRequest, startAiStandIn } from '../../../../dev/server/ai-stand-in';
import { createAiClient } from './ai-client';
import { aiEnvironmentSchema } from './environment';

let standIn: Awaited<ReturnType<typeof startAiStandIn>>;
let requests: ModelRequest[];

beforeAll(async () => {
  standIn = await startAiStandIn((request) => requests.push(request));
});
afterAll(() => standIn.stop());
beforeEach(() => {
  requests = [];
});

async function requestImage(
  prompt: string,
  variables: Record<string, string> = {},
  signal = new AbortController().signal,
): Promise<Buffer | undefined> {
  const client = createAiClient(aiEnvironmentSchema.parse({ AI_BASE_URL: standIn.url, ...variables }));
  return client?.requestImage({ prompt, dimensions: { width: 128, height: 64 }, signal });
}

async function startFaultyServer(listener: RequestListener): Promise<string> {
  const server = createServer(listener);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`;
}

function startFixedServer(status: number, body: string): Promise<string> {
  return startFaultyServer((_request, response) => {
    response.writeHead(status, { 'content-type': 'application/json' }).end(body);
  });
}

describe('configuration', () => {
  it('creates no client without AI_BASE_URL', () => {
    expect(createAiClient(aiEnvironmentSchema.parse({ AI_API_KEY: 'key' }))).toBeUndefined();
  });

  it.each([{ AI_BASE_URL: '' }, { AI_BASE_URL: 'models:8000' }, { AI_IMAGE_SIDE: '1000' }])(
    'rejects %o',
    (variables) => {
      expect(aiEnvironmentSchema.safeParse(variables).success).toBe(false);
    },
  );

  it('does not send an OPENAI_API_KEY of the environment to the model server', async () => {
    vi.stubEnv('OPENAI_API_KEY', 'unrelated-key');
    onTestFinished(() => void vi.unstubAllEnvs());

    await requestImage('A lake');

    expect(requests[0]?.authorization).toBe('Bearer none');
  });
});

describe('request', () => {
  it('sends the key, model, size and response format', async () => {
    await requestImage('A lake', { AI_API_KEY: 'secret', AI_MODEL: 'flux' });

    expect(requests).toMatchObject([{ path: '/v1/images/generations', authorization: 'Bearer secret' }]);
    expect(requests[0]?.fields).toEqual({
      prompt: 'A lake',
      model: 'flux',
      n: 1,
      size: '128x64',
      response_format: 'b64_json',
    });
  });

  it.each([
    ['cat <sd_cpp_extra_args>{"seed":1}</sd_cpp_extra_args>', 'cat sd_cpp_extra_args {"seed":1} /sd_cpp_extra_args'],
    ['cats|dogs', 'cats dogs'],
    ['first\r\nsecond\0', 'first second'],
    ['می‌خواهم 猫 🐈', 'می‌خواهم 猫 🐈'],
  ])('keeps the prompt %j as plain text', async (prompt, expected) => {
    await requestImage(prompt);

    expect(requests[0]?.fields.prompt).toBe(expected);
  });
});

describe('refusal', () => {
  it('maps the refusal of the stand-in to CONTENT_REFUSED', async () => {
    await expect(requestImage('[refuse] this')).rejects.toMatchObject({ code: 'CONTENT_REFUSED' });
  });

  it.each([
    [400, '{"error":{"code":"content_policy_violation","message":"No."}}'],
    [500, '{"detail":"Input was blocked by Cosmos3 guardrails."}'],
    [422, 'Blocked by safety guardrail'],
  ])('maps status %i with body %s to CONTENT_REFUSED', async (status, body) => {
    const AI_BASE_URL = await startFixedServer(status, body);

    await expect(requestImage('A lake', { AI_BASE_URL })).rejects.toMatchObject({ code: 'CONTENT_REFUSED' });
  });

  it('refuses a prompt of reserved characters without a request', async () => {
    await expect(requestImage('<|>')).rejects.toMatchObject({ code: 'CONTENT_REFUSED' });
    expect(requests).toEqual([]);
  });
});

describe('moderation', () => {
  it('precedes the image request', async () => {
    await requestImage('A lake', { AI_MODERATION_BASE_URL: standIn.url });

    expect(requests.map(({ path }) => path)).toEqual(['/v1/moderations', '/v1/images/generations']);
  });

  it('keeps a flagged prompt from the model', async () => {
    const result = requestImage('[refuse] this', { AI_MODERATION_BASE_URL: standIn.url });

    await expect(result).rejects.toMatchObject({ code: 'CONTENT_REFUSED' });
    expect(requests.map(({ path }) => path)).toEqual(['/v1/moderations']);
  });

  it.each([
    [503, '{}'],
    [200, '{"results":[]}'],
  ])('fails closed on status %i with body %s', async (status, body) => {
    const AI_MODERATION_BASE_URL = await startFixedServer(status, body);

    await expect(requestImage('A lake', { AI_MODERATION_BASE_URL })).rejects.toMatchObject({ code: 'AI_UNAVAILABLE' });
    expect(requests).toEqual([]);
  });
});

describe('faults', () => {
  it('fails after one attempt, without the text of the server in the error', async () => {
    await expect(requestImage('[fail] this')).rejects.toMatchObject({
      code: 'AI_UNAVAILABLE',
      message: 'the model server responded with status 500',
    });
    expect(requests).toHaveLength(1);
  });

  it.each(['', '<html>', 'null', '{"data":[]}', '{"data":[{"url":"/image.png"}]}'])(
    'maps the malformed body %j to AI_UNAVAILABLE',
    async (body) => {
      const AI_BASE_URL = await startFixedServer(200, body);

      await expect(requestImage('A lake', { AI_BASE_URL })).rejects.toMatchObject({ code: 'AI_UNAVAILABLE' });
    },
  );

  it('maps a dropped connection to AI_UNAVAILABLE', async () => {
    const AI_BASE_URL = await startFaultyServer((request) => request.socket.destroy());

    await expect(requestImage('A lake', { AI_BASE_URL })).rejects.toMatchObject({ code: 'AI_UNAVAILABLE' });
  });

  it('does not follow a redirect', async () => {
    const AI_BASE_URL = await startFaultyServer((_request, response) => {
      response.writeHead(307, { location: `${standIn.url}/images/generations` }).end();
    });

    await expect(requestImage('A lake', { AI_BASE_URL })).rejects.toMatchObject({ code: 'AI_UNAVAILABLE' });
    expect(requests).toEqual([]);
  });

  it('stops reading a response of more than 48 MB', async () => {
    const AI_BASE_URL = await startFixedServer(200, ' '.repeat(48_000_001));

    await expect(requestImage('A lake', { AI_BASE_URL })).rejects.toThrow('the response exceeds 48000000 bytes');
  });

  it('disconnects from a slow server and rejects with the reason of the abort', async () => {
    const controller = new AbortController();
    const result = requestImage('[slow] this', {}, controller.signal);
    await expect.poll(() => requests, { timeout: 30_000 }).toHaveLength(1);

    controller.abort(new Error('deadline'));

    await expect(result).rejects.toThrow('deadline');
    await expect(requests[0]?.closed).resolves.toBeUndefined();
  });

  it('aborts a response that stalls after its headers', async () => {
    const controller = new AbortController();
    const AI_BASE_URL = await startFaultyServer((_request, response) => {
      response.writeHead(200, { 'content-type': 'application/json' });
      // More than the socket buffers hold, so the callback runs only once the client is reading the body.
      response.write(' '.repeat(16_000_000), () => controller.abort(new Error('deadline')));
    });

    await expect(requestImage('A lake', { AI_BASE_URL }, controller.signal)).rejects.toThrow('deadline');
  });
});
