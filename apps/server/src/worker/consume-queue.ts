import { EventEmitter } from 'node:events';

import { runTaskList, type WorkerEvents } from 'graphile-worker';
import { z } from 'zod';

import { createQueueLogger } from '../logger';
import { repeatAction, type Stop } from '../repeat';
import type { QueueName } from '../tasks/select-queue';
import { runTask, type WorkerContext } from './run-task';

const RESTART_DELAY_MS = 1000;
const payloadSchema = z.object({ runId: z.uuid() });

/** Runs one graphile-worker pool until `signal` aborts or the pool gives up. */
async function runPool(
  context: WorkerContext,
  queueName: QueueName,
  concurrency: number,
  signal: AbortSignal,
): Promise<void> {
  const events: WorkerEvents = new EventEmitter();
  const pool = runTaskList(
    {
      concurrency,
      events,
      noHandleSignals: true,
      logger: createQueueLogger(context.logger),
      // Without batching, a database error while completing a job is an unhandled rejection.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    },
    { [queueName]: (payload) => runTask(context, payloadSchema.parse(payload).runId) },
    context.database.$client,
  );

  let isStopping = false;
  function stopPool(): void {
    if (!isStopping) void pool.gracefulShutdown();
  }
  events.once('pool:gracefulShutdown', () => (isStopping = true));
  signal.addEventListener('abort', stopPool);

  // A pool caches the result of its first query, a failure included, and would then never fetch a job.
  events.once('worker:getJob:error', stopPool);
  for (const successEvent of ['worker:getJob:empty', 'job:start'] as const) {
    events.once(successEvent, () => events.off('worker:getJob:error', stopPool));
  }

  try {
    await pool.promise;
  } finally {
    signal.removeEventListener('abort', stopPool);
  }
}

/** Executes up to `concurrency` tasks of the queue at a time. Stopping waits for the running ones. */
export function consumeQueue(context: WorkerContext, queueName: QueueName, concurrency: number): Stop {
  // A pool shuts itself down if the database fails while it completes a job, so it is restarted.
  return repeatAction(
    (signal) => runPool(context, queueName, concurrency, signal),
    RESTART_DELAY_MS,
    (error) => context.logger.warn({ err: error, queueName }, 'queue consumer stopped'),
  );
}
