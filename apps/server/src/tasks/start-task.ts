import { isDeepStrictEqual } from 'node:util';

import { isVideoFormat } from '@pixmill/contract/formats';
import type { ToolRequest } from '@pixmill/contract/options';
import { computeUnitCost } from '@pixmill/contract/tools';
import { and, eq, inArray } from 'drizzle-orm';

import { type Queryable, runTransaction } from '../database/connect';
import { ApiError } from '../http/api-error';
import type { Identity } from '../http/types';
import type { FileInfo } from '../imaging/types';
import { debitUnits, getUsage, hasDebit, lockInstall, type Usage } from '../quota/ledger';
import type { ServerContext } from '../server-context';
import { enqueueTask } from './enqueue-task';
import { type Task, tasks } from './schema';
import { selectQueue } from './select-queue';
import { createNotFoundError, getInputTaskIds, matchTask, type TaskReference } from './task';

function isStartable({ state }: Task): boolean {
  return state === 'draft' || state === 'failed';
}

async function getTask(transaction: Queryable, reference: TaskReference): Promise<Task> {
  const [task] = await transaction.select().from(tasks).where(matchTask(reference));
  if (!task) throw createNotFoundError(reference.taskId);
  return task;
}

/** A task id with a debit was used before, so a delayed request cannot revive a task that has been deleted. */
async function createTaskWithoutInput(transaction: Queryable, reference: TaskReference, now: Date): Promise<void> {
  const { taskId, installId } = reference;
  if (await hasDebit(transaction, taskId)) return;
  await transaction.insert(tasks).values({ id: taskId, installId, createdAt: now }).onConflictDoNothing();
}

/** A page that a restart has left out keeps its `parentId`, so the parent's current request decides. */
async function isPageInUse(transaction: Queryable, { id, installId }: Task, parentId: string): Promise<boolean> {
  const [parent] = await transaction
    .select()
    .from(tasks)
    .where(matchTask({ taskId: parentId, installId }));
  if (!parent?.request || isStartable(parent)) return false;
  return getInputTaskIds(parentId, parent.request).includes(id);
}

/** Returns the file of `upload`, after checking that the task `taskId` can use it for `tool` and `options`. */
async function getUsableInput(
  transaction: Queryable,
  upload: Task,
  taskId: string,
  { tool, options }: ToolRequest,
): Promise<FileInfo> {
  const { id, parentId, input } = upload;
  if (!input) throw new ApiError('TASK_CONFLICT', `task ${id} has no upload for tool ${tool}`);
  if (!isStartable(upload)) throw new ApiError('TASK_CONFLICT', `task ${id} is already ${upload.state}`);
  if (parentId !== null && parentId !== taskId && (await isPageInUse(transaction, upload, parentId))) {
    throw new ApiError('TASK_CONFLICT', `task ${id} is a page of task ${parentId}`);
  }
  if (isVideoFormat(input.format) !== (tool === 'video_gif')) {
    throw new ApiError('UNSUPPORTED_FORMAT', `tool ${tool} does not accept the format ${input.format} of task ${id}`);
  }
  const { durationMs = 0 } = input;
  if (tool === 'video_gif' && options.startMs >= durationMs) {
    throw new ApiError('INVALID_REQUEST', `options.startMs ${options.startMs} is not before durationMs ${durationMs}`);
  }
  return input;
}

/** Returns the input files of `request` and makes the further pages of a combined PDF children of `task`. */
async function attachInputs(transaction: Queryable, task: Task, request: ToolRequest): Promise<FileInfo[]> {
  if (request.tool === 'text_to_image') {
    if (task.input) throw new ApiError('TASK_CONFLICT', `task ${task.id} has an upload; text_to_image takes none`);
    return [];
  }

  const [firstTaskId, ...pageTaskIds] = getInputTaskIds(task.id, request);
  if (firstTaskId !== task.id || new Set([task.id, ...pageTaskIds]).size <= pageTaskIds.length) {
    throw new ApiError('INVALID_REQUEST', `options.order must list distinct task ids and begin with taskId ${task.id}`);
  }
  const inputs = [await getUsableInput(transaction, task, task.id, request)];
  if (pageTaskIds.length === 0) return inputs;

  const isPage = and(inArray(tasks.id, pageTaskIds), eq(tasks.installId, task.installId));
  const pages = await transaction.select().from(tasks).where(isPage);
  for (const pageTaskId of pageTaskIds) {
    const page = pages.find(({ id }) => id === pageTaskId);
    if (!page) throw createNotFoundError(pageTaskId);
    inputs.push(await getUsableInput(transaction, page, task.id, request));
  }
  await transaction.update(tasks).set({ parentId: task.id }).where(isPage);
  return inputs;
}

/** Debits the quota and queues the task in one transaction. Repeating it for an active or done task changes nothing. */
export function startTask(
  { database, clock }: ServerContext,
  identity: Identity,
  taskId: string,
  request: ToolRequest,
): Promise<Usage> {
  const reference = { taskId, installId: identity.installId };
  return runTransaction(database, async (transaction) => {
    await lockInstall(transaction, identity.installId);
    const now = clock();
    if (request.tool === 'text_to_image') await createTaskWithoutInput(transaction, reference, now);

    const task = await getTask(transaction, reference);
    if (!isStartable(task)) {
      if (isDeepStrictEqual(task.request, request)) return getUsage(transaction, identity, now);
      throw new ApiError('TASK_CONFLICT', `task ${taskId} is already ${task.state} with another tool or other options`);
    }

    const inputs = await attachInputs(transaction, task, request);
    const units = computeUnitCost(request.tool, inputs.length);
    const usage = await debitUnits(transaction, identity, { taskId, units }, now);
    await enqueueTask(transaction, taskId, selectQueue(request, inputs), {
      request,
      userId: identity.user?.userId,
      parentId: null,
      crashCount: 0,
      errorCode: null,
      failedTaskId: null,
    });
    return usage;
  });
}
