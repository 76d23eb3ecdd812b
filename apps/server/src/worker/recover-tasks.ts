import { rm } from 'node:fs/promises';
import path from 'node:path';

import { and, inArray, lt, type SQL, sql } from 'drizzle-orm';

import { type Queryable, runTransaction } from '../database/connect';
import type { ServerContext } from '../server-context';
import { enqueueTask } from '../tasks/enqueue-task';
import { type Task, tasks } from '../tasks/schema';
import { PRIORITIES } from '../tasks/select-queue';
import { ACTIVE_STATES, getOutputKey } from '../tasks/task';
import { failRun } from './task-transitions';

const MAX_CRASH_COUNT = 3;

/**
 * Matches the active tasks that no worker will finish: the lease has expired, and the job is neither waiting nor
 * freshly fetched. graphile-worker itself keeps the job of a dead worker locked for four hours.
 */
function matchAbandonedTasks(leaseMs: number): SQL | undefined {
  const cutoff = sql`now() - ${leaseMs} * interval '1 millisecond'`;
  return and(
    inArray(tasks.state, ACTIVE_STATES),
    lt(tasks.leaseRenewedAt, cutoff),
    sql`not exists (
      select from graphile_worker.jobs
      where jobs.key = ${tasks.runId}::text
        and (jobs.locked_at >= ${cutoff} or (jobs.locked_at is null and jobs.attempts < jobs.max_attempts))
    )`,
  );
}

async function recoverTask(transaction: Queryable, context: ServerContext, task: Task): Promise<void> {
  const { id: taskId, runId, request } = task;
  if (!runId || !request || !task.queueName) throw new Error(`active task ${taskId} was never queued`);
  const crashCount = task.crashCount + 1;
  context.logger.warn({ taskId, tool: request.tool, crashCount }, 'recovering a task whose worker died');
  context.metrics.taskRecoveries.inc();

  if (crashCount >= MAX_CRASH_COUNT) {
    context.metrics.taskFailures.inc({ tool: request.tool, code: 'INTERNAL' });
    return failRun(transaction, runId, { errorCode: 'INTERNAL' });
  }
  // A crash ends every task of its worker. The last attempts run one at a time, in the single slot for large images,
  // so that a file that kills workers does not use up the attempts of the tasks that were running beside it.
  const isLastAttempt = crashCount === MAX_CRASH_COUNT - 1;
  const queueName = isLastAttempt && task.queueName !== 'ai' ? 'large' : task.queueName;
  await enqueueTask(transaction, taskId, { queueName, priority: PRIORITIES.recovered }, { crashCount });
}

/** Queues the tasks of dead workers again, or fails and refunds them after `MAX_CRASH_COUNT` crashes. */
export async function recoverAbandonedTasks(context: ServerContext, leaseMs: number): Promise<void> {
  const { database, storage } = context;
  const recoveredTasks = await runTransaction(database, async (transaction) => {
    const rows = await transaction
      .select()
      .from(tasks)
      .where(matchAbandonedTasks(leaseMs))
      .for('update', { skipLocked: true });
    for (const task of rows) await recoverTask(transaction, context, task);
    return rows;
  });

  for (const runId of recoveredTasks.flatMap((task) => task.runId ?? [])) {
    await storage.deleteFiles([getOutputKey(runId)]);
    await rm(path.join(storage.temporaryDirectory, runId), { recursive: true, force: true });
  }
}
