import { fileURLToPath } from 'node:url';

import type { Logger } from 'pino';

import type { Clock } from './clock';
import { connectDatabase } from './database/connect';
import { migrateDatabase } from './database/migrate';
import type { ListenAddress } from './http/listen';
import { type ApiOptions, startApi } from './http/start-api';
import { createMetrics, serveMetrics } from './metrics';
import type { Stop } from './repeat';
import type { Storage } from './storage/storage';
import { startSweeping } from './sweep';
import { QUEUE_NAMES } from './tasks/select-queue';
import { listenForTaskEvents } from './tasks/task-events';
import { startWorker, type WorkerOptions } from './worker/start-worker';

export interface ServerOptions {
  databaseUrl: string;
  /** The number of connections for queries. A process opens up to five more, which only listen. */
  databasePoolSize: number;
  storage: Storage;
  clock: Clock;
  logger: Logger;
  /** How long running requests and tasks may take to finish when the server stops. */
  shutdownGraceMs: number;
  api?: ApiOptions;
  worker?: WorkerOptions;
  metricsAddress?: ListenAddress;
}

export interface Server {
  /** Absent for a process that is only a worker. */
  url?: string;
  metricsUrl?: string;
  stop: Stop;
}

/** The same relative path from src/ and from the bundle in dist/. */
const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));

/** Migrates the database and starts an API, a worker or both. */
export async function startServer(options: ServerOptions): Promise<Server> {
  const { databaseUrl, databasePoolSize, storage, clock, logger, shutdownGraceMs } = options;
  await migrateDatabase(databaseUrl, MIGRATIONS_DIRECTORY, logger);

  const taskEvents = await listenForTaskEvents(databaseUrl, logger);
  // Each queue's consumer keeps one connection of the pool for itself.
  const database = connectDatabase(databaseUrl, databasePoolSize + (options.worker ? QUEUE_NAMES.length : 0), logger);
  const context = { database, storage, taskEvents, clock, logger, metrics: createMetrics(database, logger) };
  const stops = [startSweeping(context)];

  async function stopAll(): Promise<void> {
    for (const result of await Promise.allSettled(stops.map((stopPart) => stopPart()))) {
      if (result.status === 'rejected')
        logger.warn({ err: result.reason }, 'a part of the server did not stop cleanly');
    }
    await taskEvents.stop();
    await database.$client.end();
  }

  try {
    if (options.worker) stops.push(await startWorker(context, options.worker, shutdownGraceMs));
    const metricsServer = options.metricsAddress && (await serveMetrics(context.metrics, options.metricsAddress));
    if (metricsServer) stops.push(metricsServer.stop);
    const api = options.api && (await startApi(context, options.api, shutdownGraceMs));
    if (api) stops.push(api.stop);

    let stopping: Promise<void> | undefined;
    return { url: api?.url, metricsUrl: metricsServer?.url, stop: () => (stopping ??= stopAll()) };
  } catch (error) {
    await stopAll();
    throw error;
  }
}
