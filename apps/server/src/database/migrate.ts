import { drizzle } from 'drizzle-orm/node-postgres';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Logger } from 'pino';

import { createQueueLogger } from '../logger';
import { openClient } from './open-client';

/** Applies the pending migrations of the server and of the queue. Any number of processes may call it at once. */
export async function migrateDatabase(databaseUrl: string, migrationsDirectory: string, logger: Logger): Promise<void> {
  const client = await openClient(databaseUrl);
  try {
    // Drizzle's migrator takes no lock. This one is released when the connection ends.
    await client.query("select pg_advisory_lock(hashtextextended('migrations', 0))");
    await migrate(drizzle(client), { migrationsFolder: migrationsDirectory });
    await runMigrations({ connectionString: databaseUrl, logger: createQueueLogger(logger) });
  } finally {
    await client.end();
  }
}
