import type { Readable } from 'node:stream';

import type { TaskOutput, TaskStatus } from '@pixmill/contract/tasks';
import { and, eq } from 'drizzle-orm';

import { commitAsynchronously, type Database } from '../database/connect';
import { ApiError } from '../http/api-error';
import type { ServerContext } from '../server-context';
import { MissingFileError } from '../storage/storage';
import { tasks } from './schema';
import { ACTIVE_STATES, createNotFoundError, getOutputKey, matchTask, type TaskReference } from './task';

async function getTaskStatus(database: Database, reference: TaskReference): Promise<TaskStatus> {
  const { state, progress, output, errorCode, failedTaskId } = tasks;
  const [task] = await database
    .select({ state, progress, output, errorCode, failedTaskId })
    .from(tasks)
    .where(matchTask(reference));
  if (!task) throw createNotFoundError(reference.taskId);
  return {
    state: task.state,
    progress: task.progress,
    outputUrl: task.output ? `/tasks/${reference.taskId}/output` : undefined,
    output: task.output ?? undefined,
    errorCode: task.errorCode ?? undefined,
    failedTaskId: task.failedTaskId ?? undefined,
  };
}

/** Returns the status as soon as the task is not active, or after `waitMs`. It holds no connection while it waits. */
export async function waitForTaskStatus(
  { database, taskEvents }: ServerContext,
  reference: TaskReference,
  waitMs: number,
): Promise<TaskStatus> {
  if (waitMs === 0) return getTaskStatus(database, reference);

  // Subscribing before the first read means that no event can fall between the read and the wait.
  let endWait = (): void => undefined;
  const wait = new Promise<void>((resolve) => (endWait = resolve));
  const unsubscribe = taskEvents.subscribe(reference.taskId, endWait);
  const timer = setTimeout(endWait, waitMs);
  try {
    const status = await getTaskStatus(database, reference);
    if (!ACTIVE_STATES.includes(status.state)) return status;
    await wait;
    return await getTaskStatus(database, reference);
  } finally {
    clearTimeout(timer);
    unsubscribe();
  }
}

/** Opens the output of a done task. From then on, deleting the task no longer refunds it. */
export async function openTaskOutput(
  { database, storage }: ServerContext,
  reference: TaskReference,
): Promise<{ output: TaskOutput; stream: Readable }> {
  const createNoOutputError = (): ApiError => new ApiError('NOT_FOUND', `task ${reference.taskId} has no output`);
  const [task] = await database
    .update(tasks)
    .set({ isOutputRequested: true })
    .where(and(matchTask(reference), eq(tasks.state, 'done')))
    .returning({ runId: tasks.runId, output: tasks.output, commit: commitAsynchronously() });
  if (!task?.runId || !task.output) throw createNoOutputError();

  try {
    return { output: task.output, stream: await storage.openReadStream(getOutputKey(task.runId)) };
  } catch (error) {
    // The server cannot deliver the output, so the task stays refundable.
    await database.update(tasks).set({ isOutputRequested: false }).where(matchTask(reference));
    throw error instanceof MissingFileError ? createNoOutputError() : error;
  }
}
