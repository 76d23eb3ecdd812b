import { once } from 'node:events';
import { createServer, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';

import { z } from 'zod';

import { drawSampleEdit, drawSampleImage } from './ai-stand-in-images';

/** A request as the stand-in received it. */
export interface ModelRequest {
  path: string;
  authorization: string | undefined;
  fields: Record<string, unknown>;
  /** Resolves when the response has been sent or the client has disconnected. */
  closed: Promise<void>;
}

interface AiStandIn {
  /** The value for `AI_BASE_URL` and `AI_MODERATION_BASE_URL`. */
  url: string;
  stop(): Promise<void>;
}

interface Reply {
  status: number;
  body: unknown;
}

const moderationRequestSchema = z.object({ input: z.string() });
const imageRequestSchema = z.object({
  prompt: z.string().min(1),
  size: z.string().regex(/^\d{2,4}x\d{2,4}$/),
  response_format: z.literal('b64_json'),
});
const editRequestSchema = z.object({ image: z.file() });

function createErrorReply(status: number, code: string, message: string): Reply {
  return { status, body: { error: { code, message } } };
}

async function readFields(request: IncomingMessage): Promise<Record<string, unknown>> {
  const contentType = request.headers['content-type'] ?? '';
  const body = new Response(new Uint8Array(await buffer(request)), { headers: { 'content-type': contentType } });
  if (contentType.startsWith('multipart/')) return Object.fromEntries(await body.formData());
  return z.record(z.string(), z.unknown()).parse(await body.json());
}

async function createImageReply({ path, fields, closed }: ModelRequest): Promise<Reply> {
  const { prompt, size } = imageRequestSchema.parse(fields);
  if (prompt.includes('[refuse]')) return createErrorReply(400, 'moderation_blocked', 'prompt contains [refuse]');
  if (prompt.includes('[fail]')) return createErrorReply(500, 'server_error', 'prompt contains [fail]');
  if (prompt.includes('[malformed]')) return { status: 200, body: { data: [{ b64_json: btoa('not an image') }] } };
  if (prompt.includes('[slow]')) return closed.then(() => createErrorReply(504, 'timeout', 'prompt contains [slow]'));

  const [width = 0, height = 0] = size.split('x').map(Number);
  const source = path.endsWith('/edits') ? await editRequestSchema.parse(fields).image.arrayBuffer() : undefined;
  const image = source
    ? await drawSampleEdit(Buffer.from(source), prompt, { width, height })
    : await drawSampleImage(prompt, { width, height });
  return {
    status: 200,
    body: { created: Math.floor(Date.now() / 1000), data: [{ b64_json: image.toString('base64') }] },
  };
}

async function createReply(request: ModelRequest): Promise<Reply> {
  switch (request.path) {
    case '/v1/images/generations':
    case '/v1/images/edits':
      return createImageReply(request);
    case '/v1/moderations': {
      const flagged = moderationRequestSchema.parse(request.fields).input.includes('[refuse]');
      return { status: 200, body: { results: [{ flagged }] } };
    }
    default:
      return createErrorReply(404, 'not_found', `path ${request.path} does not exist`);
  }
}

/**
 * Starts a model server on an ephemeral loopback port that speaks the OpenAI Images protocol and runs no model.
 * A marker in the prompt selects a fault: `[refuse]`, `[fail]`, `[malformed]`, or `[slow]`, which never responds.
 */
export async function startAiStandIn(onRequest?: (request: ModelRequest) => void): Promise<AiStandIn> {
  const server = createServer((incoming, response) => {
    const closed = new Promise<void>((resolve) => response.once('close', resolve));
    void readFields(incoming)
      .then((fields) => {
        const request = { path: incoming.url ?? '', authorization: incoming.headers.authorization, fields, closed };
        onRequest?.(request);
        return createReply(request);
      })
      .catch((error: unknown) => createErrorReply(400, 'invalid_request', String(error)))
      .then(({ status, body }) =>
        response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body)),
      );
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/v1`,
    async stop(): Promise<void> {
      const closed = once(server.close(), 'close');
      server.closeAllConnections();
      await closed;
    },
  };
}
