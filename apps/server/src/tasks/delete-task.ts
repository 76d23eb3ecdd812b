import { and, eq, or, type SQL } from 'drizzle-orm';

import { runTransaction } from '../database/connect';
import type { Identity } from '../http/types';
import { anonymizeDebits, lockInstall, refundTasks } from '../quota/ledger';
import type { ServerContext } from '../server-context';
import { tasks } from './schema';
import { getInputKey, getOutputKey, type TaskReference } from './task';
import { notifyTaskEnded } from './task-events';

/** Deletes the task and its pages, stops its worker, and refunds it unless its output was requested. */
export async function deleteTask(context: ServerContext, { taskId, installId }: TaskReference): Promise<void> {
  const deletedTasks = await runTransaction(context.database, async (transaction) => {
    await lockInstall(transaction, installId);
    const rows = await transaction
      .delete(tasks)
      .where(and(eq(tasks.installId, installId), or(eq(tasks.id, taskId), eq(tasks.parentId, taskId))))
      .returning({
        id: tasks.id,
        runId: tasks.runId,
        isOutputRequested: tasks.isOutputRequested,
        notification: notifyTaskEnded(),
      });
    const refundedTaskIds = rows.filter((row) => !row.isOutputRequested).map((row) => row.id);
    await refundTasks(transaction, refundedTaskIds);
    return rows;
  });

  const keys = deletedTasks.flatMap(({ id, runId }) => [getInputKey(id), ...(runId ? [getOutputKey(runId)] : [])]);
  // Repeating the request could not find these keys again, so a failure is left to the sweep.
  await context.storage
    .deleteFiles(keys)
    .catch((error: unknown) => context.logger.error({ err: error, taskId }, 'cannot delete the files of a task'));
}

export async function deleteMatchingTasks(context: ServerContext, condition: SQL | undefined): Promise<void> {
  const references = await context.database
    .select({ taskId: tasks.id, installId: tasks.installId })
    .from(tasks)
    .where(condition);
  for (const reference of references) await deleteTask(context, reference);
}

/** Deletes the tasks of the user, on every device, and of the calling install, and anonymizes the user's debits. */
export async function deleteUserData(context: ServerContext, { installId, user }: Required<Identity>): Promise<void> {
  await deleteMatchingTasks(context, or(eq(tasks.userId, user.userId), eq(tasks.installId, installId)));
  await anonymizeDebits(context.database, user.userId);
}
