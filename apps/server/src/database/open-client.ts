import pg from 'pg';

import { StartupError } from '../startup-error';
import { CONNECTION_OPTIONS } from './connect';

/** Returns a connected client outside any pool. Throws a `StartupError` whose `cause` is the connection error. */
export async function openClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ ...CONNECTION_OPTIONS, connectionString: databaseUrl });
  // An 'error' event without a listener ends the process. pg also rejects the affected query and emits 'end'.
  client.on('error', () => undefined);
  try {
    await client.connect();
    return client;
  } catch (error) {
    const problem =
      error instanceof pg.DatabaseError
        ? `refused the connection (${error.message}). Create the role and the database`
        : 'is not reachable. Start it';
    throw new StartupError(
      `PostgreSQL at ${client.host}:${client.port} ${problem}, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE.`,
      { cause: error },
    );
  }
}
