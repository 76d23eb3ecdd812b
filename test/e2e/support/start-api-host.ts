import path from 'node:path';

import { startDevServer } from '../../../dev/server/start-dev-server';
import { createTestDatabase } from '../../support/test-database';
import type { RunningHost } from './start-preview-host';

/** Starts the API and the worker on a throwaway database, with their files below `workDirectory`. */
export async function startApiHost(workDirectory: string): Promise<RunningHost> {
  const database = await createTestDatabase();
  try {
    const server = await startDevServer({
      databaseUrl: database.url,
      host: '127.0.0.1',
      port: 0,
      storageDirectory: path.join(workDirectory, 'storage'),
    });
    return {
      url: server.url,
      async stop() {
        await server.stop();
        await database.drop();
      },
    };
  } catch (error) {
    await database.drop();
    throw error;
  }
}
