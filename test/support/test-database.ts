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
  return {
    url: replaceDatabaseName(serverUrl, databaseName),
    drop: () => runAdminStatement(serverUrl, `drop database if exists ${databaseName} with (force)`),
  };
}
