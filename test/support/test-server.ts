import { mkdtemp, readdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { connectDatabase, type Database } from '@pixmill/server/database/connect';
import { createLogger } from '@pixmill/server/logger';

import { type DevServer, type DevServerOptions, startDevServer } from '../../dev/server/start-dev-server';
import { createTestDatabase } from './test-database';

/** Four test files with two servers each then stay below PostgreSQL's default limit of 100 connections. */
export const TEST_POOL_SIZE = 4;

export type TestServerOptions = Omit<DevServerOptions, 'port'>;

/** A throwaway database and storage directory, which any number of servers can share. */
export interface TestDeployment {
  databaseUrl: string;
  database: Database;
  storageDirectory: string;
  /** Starts a development server on an ephemeral loopback port. */
  startServer: (options?: TestServerOptions) => Promise<DevServer>;
  /** Returns the names of all stored and temporary files. */
  listFiles: () => Promise<string[]>;
  /** Stops the servers and deletes the database and the directory. */
  stop: () => Promise<void>;
}

export type TestServer = TestDeployment & Omit<DevServer, 'stop'>;

export async function createTestDeployment(): Promise<TestDeployment> {
  const { url: databaseUrl, drop: dropDatabase } = await createTestDatabase();
  const storageDirectory = await mkdtemp(path.join(tmpdir(), 'pixmill-test-'));
  const logger = createLogger('silent');
  const database = connectDatabase(databaseUrl, 2, logger);
  const servers: DevServer[] = [];

  return {
    databaseUrl,
    database,
    storageDirectory,
    async startServer(options) {
      const defaults = {
        databaseUrl,
        databasePoolSize: TEST_POOL_SIZE,
        storageDirectory,
        logger: createLogger('error'),
        shutdownGraceMs: 100,
      };
      const server = await startDevServer({ ...defaults, ...options, port: 0 });
      servers.push(server);
      return server;
    },
    async listFiles() {
      const listings = ['files', 'temporary'].map((name) => readdir(path.join(storageDirectory, name)));
      return (await Promise.all(listings)).flat();
    },
    async stop() {
      await Promise.all(servers.map((server) => server.stop()));
      await database.$client.end();
      await dropDatabase();
      await rm(storageDirectory, { recursive: true, force: true });
    },
  };
}

/** Starts an API and a worker on a deployment of their own. */
export async function startTestServer(options?: TestServerOptions): Promise<TestServer> {
  const deployment = await createTestDeployment();
  try {
    const { url, metricsUrl } = await deployment.startServer(options);
    return { ...deployment, url, metricsUrl };
  } catch (error) {
    await deployment.stop();
    throw error;
  }
}
