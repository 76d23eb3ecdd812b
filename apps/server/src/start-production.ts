import type { z } from 'zod';

import { createAiClient } from './ai/ai-client';
import { aiEnvironmentSchema } from './ai/environment';
import { systemClock } from './clock';
import {
  parseEnvironment,
  processEnvironmentSchema,
  s3EnvironmentSchema,
  workerEnvironmentSchema,
} from './environment';
import type { ApiOptions } from './http/start-api';
import { createLogger } from './logger';
import type { Stop } from './repeat';
import { startServer } from './start-server';
import { createDiskStorage } from './storage/disk-storage';
import type { Storage } from './storage/storage';
import { createToolRunner } from './worker/run-tool';

interface Roles {
  api?: Omit<ApiOptions, 'aiAvailable'>;
  hasWorker: boolean;
}

/** The variables that both production entry points read. */
export const productionEnvironmentSchema = processEnvironmentSchema
  .and(workerEnvironmentSchema)
  .and(aiEnvironmentSchema);
type ProductionEnvironment = z.output<typeof productionEnvironmentSchema>;

async function createStorage({ STORAGE_DRIVER, STORAGE_DIRECTORY }: ProductionEnvironment): Promise<Storage> {
  if (STORAGE_DRIVER === 'disk') return createDiskStorage(STORAGE_DIRECTORY);

  const s3 = parseEnvironment(s3EnvironmentSchema, process.env);
  // The SDK takes long to load and is of no use with disk storage.
  const { createS3Storage } = await import('./storage/s3-storage');
  return createS3Storage(
    {
      endpoint: s3.S3_ENDPOINT,
      region: s3.S3_REGION,
      bucket: s3.S3_BUCKET,
      accessKeyId: s3.S3_ACCESS_KEY_ID,
      secretAccessKey: s3.S3_SECRET_ACCESS_KEY,
      forcePathStyle: s3.S3_FORCE_PATH_STYLE,
    },
    STORAGE_DIRECTORY,
  );
}

export async function startProduction(environment: ProductionEnvironment, { api, hasWorker }: Roles): Promise<Stop> {
  const { METRICS_HOST, METRICS_PORT } = environment;
  const logger = createLogger(environment.LOG_LEVEL);
  const aiClient = createAiClient(environment);
  const worker = {
    runTool: createToolRunner(aiClient),
    concurrency: environment.WORKER_CONCURRENCY,
    aiConcurrency: aiClient ? environment.AI_CONCURRENCY : 0,
    leaseMs: environment.WORKER_LEASE_MS,
  };

  const { url, metricsUrl, stop } = await startServer({
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    storage: await createStorage(environment),
    clock: systemClock,
    logger,
    shutdownGraceMs: environment.SHUTDOWN_GRACE_MS,
    api: api && { ...api, aiAvailable: aiClient !== undefined },
    worker: hasWorker ? worker : undefined,
    metricsAddress: METRICS_PORT === undefined ? undefined : { host: METRICS_HOST, port: METRICS_PORT },
  });
  logger.info({ url, metricsUrl, hasWorker }, 'server started');
  return stop;
}
