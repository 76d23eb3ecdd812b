import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import { errorResponseSchema } from '@pixmill/contract/errors';
import { MAX_WAIT_MS } from '@pixmill/contract/limits';
import type { toolRequestSchema } from '@pixmill/contract/options';
import { type Quota, quotaSchema } from '@pixmill/contract/quota';
import {
  INSTALL_ID_HEADER,
  type StartTaskResponse,
  startTaskResponseSchema,
  type TaskStatus,
  taskStatusSchema,
  uploadResponseSchema,
} from '@pixmill/contract/tasks';
import type { z } from 'zod';

export type ToolRequestInput = z.input<typeof toolRequestSchema>;
/** A path, or the file's content. */
type FileInput = string | Buffer;

/** An unexpected status. Assert on it with `rejects.toMatchObject({ status, errorCode })`. */
export class ResponseError extends Error {
  constructor(
    readonly status: number,
    readonly errorCode: string,
    readonly headers: Headers,
    message: string,
  ) {
    super(`${status} ${errorCode}: ${message}`);
  }
}

/** Every method except `send` checks the status and the body against the contract. */
export interface ApiClient {
  installId: string;
  /** Sends a request with the identity headers. A `body` other than `FormData` is sent as JSON. */
  send: (method: string, path: string, body?: unknown) => Promise<Response>;
  getQuota: () => Promise<Quota>;
  /** Returns the task id. */
  uploadFile: (file: FileInput, fileName?: string) => Promise<string>;
  startTask: (taskId: string, request: ToolRequestInput) => Promise<StartTaskResponse>;
  /** Uploads `file`, starts its task and returns the task id. */
  submitTask: (file: FileInput, request: ToolRequestInput) => Promise<string>;
  getTask: (taskId: string, waitMs?: number) => Promise<TaskStatus>;
  /** Polls until the task is neither queued nor processing. */
  waitForTask: (taskId: string) => Promise<TaskStatus>;
  downloadOutput: (status: TaskStatus) => Promise<Buffer>;
  deleteTask: (taskId: string) => Promise<void>;
}

/** Returns `response` if it has `expectedStatus`, and otherwise throws a `ResponseError`. */
export async function checkStatus(response: Response, expectedStatus: number): Promise<Response> {
  if (response.status === expectedStatus) return response;
  const { errorCode, message } = errorResponseSchema.parse(await response.json());
  throw new ResponseError(response.status, errorCode, response.headers, message);
}

export function createApiClient(
  url: string,
  { installId = randomUUID(), token }: { installId?: string; token?: string } = {},
): ApiClient {
  function send(method: string, path: string, body?: unknown): Promise<Response> {
    const headers = new Headers({ [INSTALL_ID_HEADER]: installId });
    if (token !== undefined) headers.set('authorization', `Bearer ${token}`);
    if (body === undefined || body instanceof FormData) return fetch(url + path, { method, headers, body });
    headers.set('content-type', 'application/json');
    return fetch(url + path, { method, headers, body: JSON.stringify(body) });
  }

  async function readJson(response: Promise<Response>, expectedStatus: number): Promise<unknown> {
    return (await checkStatus(await response, expectedStatus)).json();
  }

  const client: ApiClient = {
    installId,
    send,
    getQuota: async () => quotaSchema.parse(await readJson(send('GET', '/quota'), 200)),
    async uploadFile(file, fileName = 'upload') {
      const form = new FormData();
      form.set('file', new Blob([new Uint8Array(typeof file === 'string' ? await readFile(file) : file)]), fileName);
      return uploadResponseSchema.parse(await readJson(send('POST', '/uploads', form), 201)).taskId;
    },
    startTask: async (taskId, request) =>
      startTaskResponseSchema.parse(await readJson(send('POST', '/tasks', { taskId, ...request }), 202)),
    submitTask: async (file, request) => (await client.startTask(await client.uploadFile(file), request)).taskId,
    getTask: async (taskId, waitMs = 0) =>
      taskStatusSchema.parse(await readJson(send('GET', `/tasks/${taskId}?waitMs=${waitMs}`), 200)),
    async waitForTask(taskId) {
      for (;;) {
        const status = await client.getTask(taskId, MAX_WAIT_MS);
        if (status.state !== 'queued' && status.state !== 'processing') return status;
      }
    },
    async downloadOutput({ state, outputUrl, errorCode }) {
      if (outputUrl === undefined) throw new Error(`the task has no outputUrl: state ${state}, errorCode ${errorCode}`);
      return Buffer.from(await (await checkStatus(await send('GET', outputUrl), 200)).arrayBuffer());
    },
    async deleteTask(taskId) {
      await checkStatus(await send('DELETE', `/tasks/${taskId}`), 204);
    },
  };
  return client;
}
