import { eq, gt, lte, or, sql } from 'drizzle-orm';

import type { Database } from '../database/connect';
import { workers } from './schema';

export async function markWorkerAlive(database: Database, workerId: string, leaseMs: number): Promise<void> {
  const aliveUntil = sql`now() + ${leaseMs} * interval '1 millisecond'`;
  await database
    .insert(workers)
    .values({ id: workerId, aliveUntil })
    .onConflictDoUpdate({ target: workers.id, set: { aliveUntil } });
}

/** Also deletes the rows of workers that died without doing so. */
export async function unregisterWorker(database: Database, workerId: string): Promise<void> {
  await database.delete(workers).where(or(eq(workers.id, workerId), lte(workers.aliveUntil, sql`now()`)));
}

export async function hasLiveWorker(database: Database): Promise<boolean> {
  return (await database.$count(workers, gt(workers.aliveUntil, sql`now()`))) > 0;
}
