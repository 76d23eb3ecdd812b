import type { TaskErrorCode } from '@pixmill/contract/errors';
import type { ToolRequest } from '@pixmill/contract/options';
import type { TaskOutput } from '@pixmill/contract/tasks';
import { and, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';

import { commitAsynchronously, type Database, type Queryable, runTransaction } from '../database/connect';
import { refundTasks } from '../quota/ledger';
import { enqueueTask } from '../tasks/enqueue-task';
import { tasks } from '../tasks/schema';
import { PRIORITIES } from '../tasks/select-queue';
import { ACTIVE_STATES } from '../tasks/task';
import { notifyTaskEnded } from '../tasks/task-events';

// Every transition is conditional on `runId`, so it has no effect on a task that was deleted or taken over. Each one can
// be repeated after a connection error that leaves its outcome unknown.

/** One execution of a task. */
export interface Run {
  runId: string;
  taskId: string;
  request: ToolRequest;
}

export interface Failure {
  errorCode: TaskErrorCode;
  failedTaskId?: string;
}

function matchActiveRun(runId: string): SQL | undefined {
  return and(eq(tasks.runId, runId), inArray(tasks.state, ACTIVE_STATES));
}

/** Marks the task as processing. Returns undefined if `runId` is no longer current. */
export async function beginRun(database: Database, runId: string): Promise<Run | undefined> {
  const [task] = await database
    .update(tasks)
    .set({ state: 'processing', leaseRenewedAt: sql`now()` })
    .where(matchActiveRun(runId))
    .returning({ taskId: tasks.id, request: tasks.request, commit: commitAsynchronously() });
  return task?.request ? { runId, taskId: task.taskId, request: task.request } : undefined;
}

/** Returns those of `runIds` that are still current. */
export async function renewLeases(database: Database, runIds: string[]): Promise<Set<string | null>> {
  if (runIds.length === 0) return new Set();
  const rows = await database
    .update(tasks)
    .set({ leaseRenewedAt: sql`now()` })
    .where(inArray(tasks.runId, runIds))
    .returning({ runId: tasks.runId });
  return new Set(rows.map((row) => row.runId));
}

export async function saveProgress(database: Database, runId: string, progress: number): Promise<void> {
  await database
    .update(tasks)
    .set({ progress: sql`greatest(${tasks.progress}, ${progress})` })
    .where(matchActiveRun(runId));
}

/** Returns false if `runId` is no longer current, in which case nothing refers to its output. */
export async function completeRun(database: Database, runId: string, output: TaskOutput): Promise<boolean> {
  const rows = await database
    .update(tasks)
    .set({ state: 'done', progress: 1, output })
    .where(and(eq(tasks.runId, runId), ne(tasks.state, 'failed')))
    .returning({ notification: notifyTaskEnded() });
  return rows.length > 0;
}

/** Fails the task and refunds it. */
export async function failRun(transaction: Queryable, runId: string, failure: Failure): Promise<void> {
  const [task] = await transaction
    .update(tasks)
    .set({ state: 'failed', ...failure })
    .where(matchActiveRun(runId))
    .returning({ id: tasks.id, notification: notifyTaskEnded() });
  if (task) await refundTasks(transaction, [task.id]);
}

/** Queues the task again for another worker, without a new debit. */
export function releaseRun(database: Database, runId: string): Promise<void> {
  return runTransaction(database, async (transaction) => {
    const [task] = await transaction.select().from(tasks).where(matchActiveRun(runId)).for('update');
    if (!task?.queueName) return;
    await enqueueTask(transaction, task.id, { queueName: task.queueName, priority: PRIORITIES.recovered }, {});
  });
}
