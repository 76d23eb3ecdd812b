import { rm } from 'node:fs/promises';
import path from 'node:path';

import { lt } from 'drizzle-orm';

import { deleteExpiredRateLimits } from './http/rate-limit-store';
import { deleteExpiredDebits } from './quota/ledger';
import { repeatAction, type Stop } from './repeat';
import type { ServerContext } from './server-context';
import { listDirectory } from './storage/disk-storage';
import { deleteMatchingTasks } from './tasks/delete-task';
import { tasks } from './tasks/schema';

const HOUR_MS = 3_600_000;
/** With the interval, this stays under the 24 hours within which users' files are promised to be deleted. */
const TASK_RETENTION_MS = 23 * HOUR_MS;
const SWEEP_INTERVAL_MS = HOUR_MS / 2;
/** Far above the upload and processing timeouts, so an older temporary file belongs to a process that died. */
const TEMPORARY_FILE_RETENTION_MS = HOUR_MS;

/** Deletes expired tasks, files without a task, abandoned temporary files and expired counters. */
async function deleteExpiredData(context: ServerContext): Promise<void> {
  const { database, storage, clock } = context;
  const now = clock();
  const taskCutoff = new Date(now.getTime() - TASK_RETENTION_MS);
  const temporaryFileCutoff = new Date(now.getTime() - TEMPORARY_FILE_RETENTION_MS);

  for await (const { key, modifiedAt } of listDirectory(storage.temporaryDirectory)) {
    if (modifiedAt >= temporaryFileCutoff) continue;
    await rm(path.join(storage.temporaryDirectory, key), { recursive: true, force: true });
  }
  await deleteMatchingTasks(context, lt(tasks.createdAt, taskCutoff));
  for await (const { key, modifiedAt } of storage.listFiles()) {
    if (modifiedAt < taskCutoff) await storage.deleteFiles([key]);
  }
  await deleteExpiredDebits(database, now);
  await deleteExpiredRateLimits(database, now);
}

/** Sweeps now and then periodically. Every process does, because each can have its own temporary directory. */
export function startSweeping(context: ServerContext): Stop {
  return repeatAction(
    () => deleteExpiredData(context),
    SWEEP_INTERVAL_MS,
    (error) => context.logger.error({ err: error }, 'sweep failed'),
  );
}
