import type { IncomingMessage, ServerResponse } from 'node:http';

import { type ErrorCode, HTTP_STATUS_BY_ERROR_CODE } from '@pixmill/contract/errors';
import type { z } from 'zod';

export interface Reply {
  status: number;
  headers?: Record<string, string>;
  body?: Buffer;
}

export class StandInError extends Error {
  readonly errorCode: ErrorCode;

  constructor(errorCode: ErrorCode, message: string) {
    super(message);
    this.errorCode = errorCode;
  }
}

const CORS_HEADERS = {
  'access-control-allow-origin': '*',
  'access-control-allow-methods': 'GET, POST, DELETE',
  'access-control-allow-headers': 'authorization, content-type, x-install-id',
  'access-control-expose-headers': 'retry-after',
};

export function createJsonReply(status: number, body: object): Reply {
  return { status, headers: { 'content-type': 'application/json' }, body: Buffer.from(JSON.stringify(body)) };
}

export function createErrorReply(errorCode: ErrorCode, message: string, retryAfterSeconds?: number): Reply {
  const reply = createJsonReply(HTTP_STATUS_BY_ERROR_CODE[errorCode], { errorCode, message });
  if (retryAfterSeconds === undefined) return reply;
  return { ...reply, headers: { ...reply.headers, 'retry-after': String(retryAfterSeconds) } };
}

export function sendReply(response: ServerResponse, { status, headers, body }: Reply): void {
  response.writeHead(status, { ...CORS_HEADERS, ...headers, ...(body && { 'content-length': body.length }) });
  response.end(body);
}

export async function readBody(request: IncomingMessage): Promise<Buffer> {
  const chunks: Buffer[] = [];
  for await (const chunk of request) chunks.push(chunk as Buffer);
  return Buffer.concat(chunks);
}

export function parseValue<Value>(schema: z.ZodType<Value>, value: unknown): Value {
  const result = schema.safeParse(value);
  if (!result.success) throw new StandInError('INVALID_REQUEST', result.error.message);
  return result.data;
}

export function parseJson(body: Buffer): unknown {
  try {
    return JSON.parse(body.toString());
  } catch {
    throw new StandInError('INVALID_REQUEST', 'body is not JSON');
  }
}

/** Returns the content of a multipart body whose only part is named `file`. */
export function parseFilePart(request: IncomingMessage, body: Buffer): Buffer {
  const boundary = /^multipart\/form-data;.*boundary="?([^";]+)/.exec(request.headers['content-type'] ?? '')?.[1];
  const headerEnd = body.indexOf('\r\n\r\n');
  if (!boundary || !/; name="file"; filename/.test(body.subarray(0, Math.max(0, headerEnd)).toString())) {
    throw new StandInError('INVALID_REQUEST', 'body must be multipart with one part named file');
  }
  return body.subarray(headerEnd + 4, body.lastIndexOf(`\r\n--${boundary}`));
}
