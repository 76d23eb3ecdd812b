import { randomBytes } from 'node:crypto';

import { getDatabaseUrl, replaceDatabaseName, runAdminStatement } from '../../dev/server/dev-database';

export interface TestDatabase {
  url: string;
  drop: () => Promise<void>;
}

/** Creates an empty throwaway database on the server of `DATABASE_URL`. A server migrates it when it starts. */
export async function createTestDatabase(): Promise<TestDatabase> {
  const serverUrl = getDatabaseUrl();
  const databaseName = `pixmill_test_${randomBytes(8).toString('hex')}`;
  await runAdminStatement(serverUrl, `create database ${databaseName}`);
  const dropStatement = `drop database if exists ${databaseName}`;
  return {
    url: replaceDatabaseName(serverUrl, databaseName),
    // Unless the role is a superuser, FORCE is refused while autovacuum is connected. A plain DROP ends autovacuum.
    drop: () =>
      runAdminStatement(serverUrl, `${dropStatement} with (force)`).catch(() =>
        runAdminStatement(serverUrl, dropStatement),
      ),
  };
}
