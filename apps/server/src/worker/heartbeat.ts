import { randomUUID } from 'node:crypto';

import { repeatAction, type Stop } from '../repeat';
import type { ServerContext } from '../server-context';
import { recoverAbandonedTasks } from './recover-tasks';
import type { ActiveRuns } from './run-task';
import { renewLeases } from './task-transitions';
import { markWorkerAlive, unregisterWorker } from './worker-registry';

const HEARTBEATS_PER_LEASE = 5;

/** Keeps the leases of `activeRuns`, aborts those that are no longer current, and recovers the tasks of dead workers. */
export async function startHeartbeat(context: ServerContext, activeRuns: ActiveRuns, leaseMs: number): Promise<Stop> {
  const { database, logger } = context;
  const workerId = randomUUID();
  const intervalMs = leaseMs / HEARTBEATS_PER_LEASE;
  let recoveryPausedUntil = 0;

  async function sendHeartbeat(): Promise<void> {
    const runIds = [...activeRuns.keys()];
    const currentRunIds = await renewLeases(database, runIds);
    for (const runId of runIds) {
      if (!currentRunIds.has(runId)) activeRuns.get(runId)?.abort('cancelled');
    }
    await markWorkerAlive(database, workerId, leaseMs);
    if (performance.now() >= recoveryPausedUntil) await recoverAbandonedTasks(context, leaseMs);
  }

  await markWorkerAlive(database, workerId, leaseMs);
  const stopRepeating = repeatAction(sendHeartbeat, intervalMs, (error) => {
    // After a database outage every lease looks expired until its worker has had time to renew it.
    recoveryPausedUntil = performance.now() + leaseMs;
    logger.warn({ err: error }, 'heartbeat failed');
  });

  return async () => {
    await stopRepeating();
    await unregisterWorker(database, workerId);
  };
}
