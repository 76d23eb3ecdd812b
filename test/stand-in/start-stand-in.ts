import { once } from 'node:events';
import { createServer, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { MAX_WAIT_MS } from '@pixmill/contract/limits';
import { INSTALL_ID_HEADER, startTaskRequestSchema } from '@pixmill/contract/tasks';
import { z } from 'zod';

import { Faults, type Route } from './faults';
import {
  createErrorReply,
  createJsonReply,
  parseFilePart,
  parseJson,
  parseValue,
  readBody,
  type Reply,
  sendReply,
  StandInError,
} from './http-messages';
import { type Caller, TaskTable } from './task-table';

/** The only token that the stand-in accepts. It gives the `signed_in` tier. */
export const STAND_IN_ACCESS_TOKEN = 'stand-in-token';

const ROUTE_PATTERNS: [Route, RegExp][] = [
  ['quota', /^GET \/quota$/],
  ['upload', /^POST \/uploads$/],
  ['start', /^POST \/tasks$/],
  ['poll', /^GET \/tasks\/[^/]+$/],
  ['download', /^GET \/tasks\/[^/]+\/output$/],
  ['delete', /^DELETE \/tasks\/[^/]+$/],
];
const waitMsSchema = z.coerce.number().int().min(0).max(MAX_WAIT_MS);

interface LoggedRequest {
  route: Route;
  url: string;
  installId: string | undefined;
  /** True until the response has been sent or the client has closed the connection. */
  isOpen: boolean;
}

export interface StandIn {
  url: string;
  faults: Faults;
  tasks: TaskTable;
  requests: LoggedRequest[];
  countRequests(route: Route): number;
  countOpenRequests(route: Route): number;
  stop(): Promise<void>;
}

function identifyCaller({ headers }: IncomingMessage): Caller {
  const installId = parseValue(z.uuid(), headers[INSTALL_ID_HEADER]);
  if (headers.authorization === undefined) return { installId, tier: 'anonymous' };
  if (headers.authorization === `Bearer ${STAND_IN_ACCESS_TOKEN}`) return { installId, tier: 'signed_in' };
  throw new StandInError('UNAUTHORIZED', 'access token is invalid');
}

async function handleRoute(tasks: TaskTable, route: Route, request: IncomingMessage, body: Buffer): Promise<Reply> {
  const caller = identifyCaller(request);
  const [path = '', query] = (request.url ?? '').split('?');
  const parseTaskId = (): string => parseValue(z.uuid(), path.split('/')[2]);
  switch (route) {
    case 'quota':
      return createJsonReply(200, tasks.getQuota(caller));
    case 'upload':
      return createJsonReply(201, { taskId: tasks.createDraft(caller.installId, parseFilePart(request, body)) });
    case 'start': {
      const startRequest = parseValue(startTaskRequestSchema, parseJson(body));
      tasks.startTask(caller, startRequest);
      return createJsonReply(202, { taskId: startRequest.taskId, quota: tasks.getQuota(caller) });
    }
    case 'poll': {
      const waitMs = parseValue(waitMsSchema, new URLSearchParams(query).get('waitMs') ?? 0);
      return createJsonReply(200, await tasks.waitForStatus(caller.installId, parseTaskId(), waitMs));
    }
    case 'download': {
      const { bytes, mimeType } = tasks.readOutput(caller.installId, parseTaskId());
      return { status: 200, headers: { 'content-type': mimeType }, body: bytes };
    }
    case 'delete':
      tasks.deleteTask(caller.installId, parseTaskId());
      return { status: 204 };
  }
}

function mapErrorToReply(error: unknown): Reply {
  return createErrorReply(error instanceof StandInError ? error.errorCode : 'INTERNAL', String(error));
}

/** Starts an in-memory implementation of the quota and task routes on a free loopback port. */
export async function startStandIn(): Promise<StandIn> {
  const faults = new Faults();
  const tasks = new TaskTable(faults);
  const requests: LoggedRequest[] = [];

  async function handleRequest(request: IncomingMessage, response: ServerResponse): Promise<void> {
    const url = request.url ?? '';
    const requestLine = `${request.method} ${url.split('?')[0]}`;
    if (request.method === 'OPTIONS') return sendReply(response, { status: 204 });
    if (requestLine === 'GET /health') return sendReply(response, createJsonReply(200, {}));
    const route = ROUTE_PATTERNS.find(([, pattern]) => pattern.test(requestLine))?.[0];
    if (!route) return sendReply(response, createErrorReply('NOT_FOUND', `no route matches ${requestLine}`));

    const entry = { route, url, installId: request.headers[INSTALL_ID_HEADER]?.toString(), isOpen: true };
    requests.push(entry);
    response.on('close', () => (entry.isOpen = false));
    const failure = faults.takeFailure(route);
    const [body] = await Promise.all([readBody(request), faults.waitForStage(route)]);
    if (!entry.isOpen || failure === 'disconnect') return void response.destroy();
    if (typeof failure === 'object') {
      return sendReply(response, createErrorReply(failure.errorCode, 'injected failure', failure.retryAfterSeconds));
    }

    const reply = await handleRoute(tasks, route, request, body).catch(mapErrorToReply);
    if (failure === 'dropResponse') return void response.destroy();
    if (failure === 'truncateBody') reply.body = reply.body?.subarray(0, Math.floor(reply.body.length / 2));
    sendReply(response, reply);
  }

  const server = createServer((request, response) => {
    // Only an aborted request body rejects.
    handleRequest(request, response).catch(() => response.destroy());
  });
  // A client that reuses an idle connection must not meet a close that no test asked for.
  server.keepAliveTimeout = 0;
  await once(server.listen(0, '127.0.0.1'), 'listening');

  return {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`,
    faults,
    tasks,
    requests,
    countRequests: (route) => requests.filter((entry) => entry.route === route).length,
    countOpenRequests: (route) => requests.filter((entry) => entry.route === route && entry.isOpen).length,
    async stop() {
      const closed = new Promise((resolve) => server.close(resolve));
      server.closeAllConnections();
      await closed;
    },
  };
}
