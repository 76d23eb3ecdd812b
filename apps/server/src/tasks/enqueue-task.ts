import { randomUUID } from 'node:crypto';

import { eq, sql } from 'drizzle-orm';

import type { Queryable } from '../database/connect';
import { type Task, tasks } from './schema';
import type { QueueSelection } from './select-queue';

/**
 * Gives the task a new `runId` and adds the job that executes it; `changes` are written with it. The task's row is the
 * source of truth: a job whose `runId` is no longer current does nothing.
 */
export async function enqueueTask(
  transaction: Queryable,
  taskId: string,
  { queueName, priority }: QueueSelection,
  changes: Partial<Task>,
): Promise<void> {
  const runId = randomUUID();
  await transaction
    .update(tasks)
    .set({ ...changes, state: 'queued', queueName, runId, leaseRenewedAt: sql`now()`, progress: 0 })
    .where(eq(tasks.id, taskId))
    .returning({
      // In RETURNING, to save a round trip. A graphile-worker `queue_name` would run its jobs serially, so the queue is
      // the job's identifier.
      job: sql`graphile_worker.add_job(${queueName}, ${JSON.stringify({ runId })}, job_key => ${runId}, priority => ${priority})`,
    });
}
