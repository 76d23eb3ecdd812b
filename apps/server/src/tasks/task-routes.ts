import { MAX_WAIT_MS } from '@pixmill/contract/limits';
import {
  startTaskRequestSchema,
  startTaskResponseSchema,
  taskStatusSchema,
  uploadResponseSchema,
} from '@pixmill/contract/tasks';
import { isAiTool } from '@pixmill/contract/tools';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';

import { ApiError } from '../http/api-error';
import { documentFileDownload, documentFileUpload } from '../http/openapi';
import type { ApiInstance } from '../http/types';
import type { ServerContext } from '../server-context';
import { deleteTask } from './delete-task';
import { openTaskOutput, waitForTaskStatus } from './read-task';
import { receiveUpload } from './receive-upload';
import { startTask } from './start-task';

export interface TaskRouteOptions {
  aiAvailable: boolean;
  /** Per IP address, across all API processes. */
  uploadsPerMinute: number;
  tasksPerMinute: number;
}

const MINUTE_MS = 60_000;
const paramsSchema = z.object({ taskId: z.uuid().toLowerCase() });
const waitQuerySchema = z.object({ waitMs: z.coerce.number().int().min(0).max(MAX_WAIT_MS).default(0) });

const optionsBodySchema = z.looseObject({ options: z.record(z.string(), z.unknown()) });

/** Many JSON serializers write an unset property as null. */
async function omitNullOptions(request: FastifyRequest): Promise<void> {
  const { data: body } = optionsBodySchema.safeParse(request.body);
  if (!body) return;
  const options = Object.fromEntries(Object.entries(body.options).filter(([, value]) => value !== null));
  request.body = { ...body, options };
}

export function registerTaskRoutes(app: ApiInstance, context: ServerContext, options: TaskRouteOptions): void {
  const { aiAvailable, uploadsPerMinute, tasksPerMinute } = options;

  app.post(
    '/uploads',
    {
      config: { rateLimit: { max: uploadsPerMinute, timeWindow: MINUTE_MS }, swaggerTransform: documentFileUpload },
      schema: { summary: 'Upload a file into a draft task', response: { 201: uploadResponseSchema } },
    },
    async (request, reply) => reply.code(201).send({ taskId: await receiveUpload(context, request) }),
  );

  app.post(
    '/tasks',
    {
      config: { rateLimit: { max: tasksPerMinute, timeWindow: MINUTE_MS } },
      preValidation: omitNullOptions,
      schema: {
        summary: 'Debit the quota and queue a task',
        body: startTaskRequestSchema,
        response: { 202: startTaskResponseSchema },
      },
    },
    async ({ identity, body: { taskId, ...toolRequest } }, reply) => {
      if (isAiTool(toolRequest.tool) && !aiAvailable) {
        throw new ApiError('AI_UNAVAILABLE', `tool ${toolRequest.tool} needs an AI server, and none is configured`);
      }
      const usage = await startTask(context, identity, taskId.toLowerCase(), toolRequest);
      return reply.code(202).send({ taskId, quota: { ...usage, aiAvailable } });
    },
  );

  app.get(
    '/tasks/:taskId',
    {
      schema: {
        summary: 'Get the status of a task, waiting up to waitMs for it to end',
        params: paramsSchema,
        querystring: waitQuerySchema,
        response: { 200: taskStatusSchema },
      },
    },
    ({ identity: { installId }, params: { taskId }, query: { waitMs } }) =>
      waitForTaskStatus(context, { taskId, installId }, waitMs),
  );

  app.get(
    '/tasks/:taskId/output',
    {
      config: { swaggerTransform: documentFileDownload },
      schema: { summary: 'Download the output of a done task', params: paramsSchema },
    },
    async ({ identity: { installId }, params: { taskId } }, reply) => {
      const { output, stream } = await openTaskOutput(context, { taskId, installId });
      return reply
        .type(output.mimeType)
        .header('content-length', output.sizeBytes)
        .header('content-disposition', `attachment; filename="output.${output.format}"`)
        .send(stream);
    },
  );

  app.delete(
    '/tasks/:taskId',
    {
      schema: {
        summary: 'Stop a task and delete it with its files',
        params: paramsSchema,
        response: { 204: z.null().describe('Deleted, or there was no such task') },
      },
    },
    async ({ identity: { installId }, params: { taskId } }, reply) => {
      await deleteTask(context, { taskId, installId });
      return reply.code(204).send(null);
    },
  );
}
