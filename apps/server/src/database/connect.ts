import { type SQL, sql } from 'drizzle-orm';
import { drizzle, type NodePgDatabase, type NodePgQueryResultHKT } from 'drizzle-orm/node-postgres';
import type { PgDatabase } from 'drizzle-orm/pg-core';
import pg from 'pg';
import type { Logger } from 'pino';

export type Database = NodePgDatabase & { $client: pg.Pool };
/** A database or an open transaction. */
export type Queryable = PgDatabase<NodePgQueryResultHKT>;

/** TCP keep-alive detects a database host that vanished without closing its connections. */
export const CONNECTION_OPTIONS = {
  connectionTimeoutMillis: 10_000,
  keepAlive: true,
  keepAliveInitialDelayMillis: 10_000,
};

/** Returns a database on a new pool of at most `maxConnectionCount` connections. `$client.end()` closes it. */
export function connectDatabase(databaseUrl: string, maxConnectionCount: number, logger: Logger): Database {
  const pool = new pg.Pool({
    ...CONNECTION_OPTIONS,
    connectionString: databaseUrl,
    max: maxConnectionCount,
    // A new connection costs about 10 ms and has to prepare its statements again.
    idleTimeoutMillis: 300_000,
  });
  // An 'error' event without a listener ends the process. pg also rejects the affected query and drops the connection.
  pool.on('error', (error) => logger.warn({ err: error }, 'idle database connection failed'));
  pool.on('connect', (client) =>
    client.on('error', (error) => logger.debug({ err: error }, 'database connection failed')),
  );
  return drizzle(pool);
}

/**
 * Runs `callback` in a transaction. Drizzle's `transaction()` on a pool never releases a connection whose BEGIN fails,
 * so every database restart would shrink the pool.
 */
export async function runTransaction<Result>(
  database: Database,
  callback: (transaction: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    return await drizzle(client).transaction(callback);
  } finally {
    client.release();
  }
}

/** Waits for the advisory lock `name` and holds it until `transaction` ends. */
export async function acquireLock(transaction: Queryable, name: string): Promise<void> {
  await transaction.execute(sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`);
}

/**
 * For a RETURNING clause: commits without waiting for the disk, which saves 1 to 3 ms. A crash of PostgreSQL within the
 * next second can undo the change, so it is only for changes whose loss is harmless.
 */
export function commitAsynchronously(): SQL {
  return sql`set_config('synchronous_commit', 'off', true)`;
}
