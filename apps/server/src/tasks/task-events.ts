import { EventEmitter } from 'node:events';

import { type SQL, sql } from 'drizzle-orm';
import type pg from 'pg';
import type { Logger } from 'pino';

import { openClient } from '../database/open-client';
import { repeatAction, type Stop } from '../repeat';
import { tasks } from './schema';

const CHANNEL = 'task_ended';
const RECONNECT_INTERVAL_MS = 1000;

/** For a RETURNING clause on `tasks`: tells every process, at commit, that the task is done, failed or deleted. */
export function notifyTaskEnded(): SQL {
  return sql`pg_notify(${CHANNEL}, ${tasks.id}::text)`;
}

/**
 * Events only shorten a wait. Those sent while the connection is down are lost; a long poll then ends at its timeout
 * and a cancelled task stops at the next heartbeat.
 */
export interface TaskEvents {
  /** Calls `listener` when the task ends in any process. Returns a function that unsubscribes. */
  subscribe: (taskId: string, listener: () => void) => () => void;
  stop: Stop;
}

export async function listenForTaskEvents(databaseUrl: string, logger: Logger): Promise<TaskEvents> {
  const emitter = new EventEmitter().setMaxListeners(0);
  let client: pg.Client | undefined;

  async function ensureListening(): Promise<void> {
    if (client) return;
    client = await openClient(databaseUrl);
    client.on('end', () => (client = undefined));
    client.on('notification', ({ payload }) => emitter.emit(`task:${payload}`));
    await client.query(`listen ${CHANNEL}`);
  }

  await ensureListening();
  const stopReconnecting = repeatAction(ensureListening, RECONNECT_INTERVAL_MS, (error) =>
    logger.warn({ err: error }, 'cannot listen for task events'),
  );

  return {
    subscribe(taskId, listener) {
      emitter.on(`task:${taskId}`, listener);
      return () => emitter.off(`task:${taskId}`, listener);
    },
    async stop() {
      await stopReconnecting();
      await client?.end();
    },
  };
}
