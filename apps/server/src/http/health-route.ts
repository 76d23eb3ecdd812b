import { errorResponseSchema } from '@pixmill/contract/errors';
import { z } from 'zod';

import type { Database } from '../database/connect';
import { hasLiveWorker } from '../worker/worker-registry';
import type { ApiInstance } from './types';

export function registerHealthRoute(app: ApiInstance, database: Database): void {
  app.get(
    '/health',
    {
      // Uptime monitors send HEAD.
      exposeHeadRoute: true,
      schema: {
        summary: 'Check that the database and a worker are ready',
        security: [],
        response: { 200: z.object({ status: z.literal('ok') }), 503: errorResponseSchema },
      },
    },
    async (request, reply) => {
      try {
        if (await hasLiveWorker(database)) return { status: 'ok' as const };
        return reply.code(503).send({ errorCode: 'INTERNAL', message: 'no worker is running' });
      } catch (error) {
        request.log.warn({ err: error }, 'health check failed');
        return reply.code(503).send({ errorCode: 'INTERNAL', message: 'the database is not reachable' });
      }
    },
  );
}
