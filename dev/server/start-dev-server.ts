import { fileURLToPath } from 'node:url';

import cors from '@fastify/cors';
import { createAiClient } from '@pixmill/server/ai/ai-client';
import { aiEnvironmentSchema } from '@pixmill/server/ai/environment';
import { systemClock } from '@pixmill/server/clock';
import { workerEnvironmentSchema } from '@pixmill/server/environment';
import type { ApiOptions } from '@pixmill/server/http/start-api';
import type { ApiInstance } from '@pixmill/server/http/types';
import { createLogger } from '@pixmill/server/logger';
import type { Stop } from '@pixmill/server/repeat';
import { type ServerOptions, startServer } from '@pixmill/server/start-server';
import { createDiskStorage } from '@pixmill/server/storage/disk-storage';
import { createToolRunner } from '@pixmill/server/worker/run-tool';
import type { WorkerOptions } from '@pixmill/server/worker/start-worker';

import { startAiStandIn } from './ai-stand-in';
import { createDevAccounts, type DevAccountsOptions } from './dev-accounts';
import { ensureDatabase, getDatabaseUrl } from './dev-database';

export interface DevServerOptions extends Partial<Omit<ServerOptions, 'api' | 'worker'>> {
  /** 127.0.0.1 by default. A phone needs 0.0.0.0. */
  host?: string;
  port: number;
  storageDirectory?: string;
  accounts?: Omit<DevAccountsOptions, 'publicUrl'>;
  /** Replaces the AI stand-in with these AI_* variables; `{}` turns AI off. */
  aiEnvironment?: NodeJS.ProcessEnv;
  api?: Partial<Pick<ApiOptions, 'uploadsPerMinute' | 'tasksPerMinute' | 'trustedProxies'>>;
  /** `false` starts only the API. */
  worker?: Partial<WorkerOptions> | false;
}

export interface DevServer {
  url: string;
  metricsUrl?: string;
  stop: Stop;
}

const DEFAULT_STORAGE_DIRECTORY = fileURLToPath(new URL('../../.data/dev-storage', import.meta.url));
const REQUESTS_PER_MINUTE = 1_000_000;
/** The preview is served by Metro, on loopback or a private LAN address. Other web pages get no access. */
const PREVIEW_ORIGIN_PATTERN =
  /^http:\/\/(localhost|\[::1\]|(127|10)(\.\d+){3}|(192\.168|172\.(1[6-9]|2\d|3[01]))(\.\d+){2})(:\d+)?$/;

async function allowPreviewOrigin(app: ApiInstance): Promise<void> {
  await app.register(cors, {
    origin: PREVIEW_ORIGIN_PATTERN,
    methods: ['GET', 'POST', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 3600,
  });
}

/**
 * Starts the API and a worker with the development stand-ins, creating and migrating the database first. Throws a
 * `StartupError`, whose message is one line that says what to do, if PostgreSQL, FFmpeg or the port is unavailable.
 */
export async function startDevServer(options: DevServerOptions): Promise<DevServer> {
  const {
    host = '127.0.0.1',
    port,
    storageDirectory,
    accounts,
    aiEnvironment,
    api,
    worker,
    ...serverOptions
  } = options;
  const databaseUrl = options.databaseUrl ?? getDatabaseUrl();
  await ensureDatabase(databaseUrl);
  const storage = options.storage ?? (await createDiskStorage(storageDirectory ?? DEFAULT_STORAGE_DIRECTORY));
  const aiStandIn = aiEnvironment ? undefined : await startAiStandIn();

  try {
    const aiClient = createAiClient(aiEnvironmentSchema.parse(aiEnvironment ?? { AI_BASE_URL: aiStandIn?.url }));
    const workerDefaults = workerEnvironmentSchema.parse({});
    const server = await startServer({
      databasePoolSize: 8,
      shutdownGraceMs: 2000,
      ...serverOptions,
      databaseUrl,
      storage,
      clock: options.clock ?? systemClock,
      logger: options.logger ?? createLogger('warn'),
      api: {
        host,
        port,
        aiAvailable: aiClient !== undefined,
        trustedProxies: [],
        uploadsPerMinute: REQUESTS_PER_MINUTE,
        tasksPerMinute: REQUESTS_PER_MINUTE,
        registerPlugins: allowPreviewOrigin,
        createAccounts: (context, publicUrl) => createDevAccounts(context, { ...accounts, publicUrl }),
        ...api,
      },
      worker:
        worker === false
          ? undefined
          : {
              runTool: createToolRunner(aiClient),
              concurrency: workerDefaults.WORKER_CONCURRENCY,
              aiConcurrency: workerDefaults.AI_CONCURRENCY,
              leaseMs: workerDefaults.WORKER_LEASE_MS,
              ...worker,
            },
    });
    if (server.url === undefined) throw new Error('startServer returned no url although options.api is set');
    return { ...server, url: server.url, stop: () => server.stop().finally(() => aiStandIn?.stop()) };
  } catch (error) {
    await aiStandIn?.stop();
    throw error;
  }
}
