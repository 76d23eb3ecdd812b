import { openClient } from '@pixmill/server/database/open-client';
import { createStartupError, StartupError } from '@pixmill/server/startup-error';
import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://pixmill:pixmill@127.0.0.1:5432/pixmill';

const UNKNOWN_DATABASE_CODE = '3D000';

export function getDatabaseUrl(): string {
  return process.env.DATABASE_URL || DEFAULT_DATABASE_URL;
}

/** Returns the URL of the database `databaseName` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.href;
}

/** Runs `statement` in the maintenance database of the server of `databaseUrl`. */
export async function runAdminStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = await openClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.query(statement);
  } catch (error) {
    throw createStartupError(`Cannot run "${statement}"`, error, 'The role of DATABASE_URL needs CREATEDB');
  } finally {
    await client.end();
  }
}

/** Creates the database of `databaseUrl` if it is missing. Throws a `StartupError` if PostgreSQL cannot be used. */
export async function ensureDatabase(databaseUrl: string): Promise<void> {
  if (!URL.canParse(databaseUrl)) {
    throw new StartupError('DATABASE_URL is not a URL. Set it to postgres://USER:PASSWORD@HOST:PORT/DATABASE.');
  }
  try {
    const client = await openClient(databaseUrl);
    await client.end();
  } catch (error) {
    const cause = error instanceof StartupError ? error.cause : undefined;
    if (!(cause instanceof pg.DatabaseError) || cause.code !== UNKNOWN_DATABASE_CODE) throw error;
    const databaseName = decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
    await runAdminStatement(databaseUrl, `create database ${pg.escapeIdentifier(databaseName)}`);
  }
}
