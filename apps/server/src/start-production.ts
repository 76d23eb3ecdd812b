import type { z } from 'zod';

import { aiEnvironmentSchema } from './ai/environment';
import { systemClock } from './clock';
import { parseEnvironment, processEnvironmentSchema, s3EnvironmentSchema } from './environment';
import type { Stop } from './repeat';
import { type ServerOptions, startServer } from './start-server';
import { createDiskStorage } from './storage/disk-storage';
import type { Storage } from './storage/storage';

/** The variables that both production entry points read. */
export const productionEnvironmentSchema = processEnvironmentSchema.and(aiEnvironmentSchema);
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

export async function startProduction(
  environment: ProductionEnvironment,
  metricsPort: number | undefined,
  options: Pick<ServerOptions, 'logger' | 'api' | 'worker'>,
): Promise<Stop> {
  const { url, metricsUrl, stop } = await startServer({
    ...options,
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: environment.DATABASE_POOL_SIZE,
    storage: await createStorage(environment),
    clock: systemClock,
    shutdownGraceMs: environment.SHUTDOWN_GRACE_MS,
    metricsAddress: metricsPort === undefined ? undefined : { host: environment.METRICS_HOST, port: metricsPort },
  });
  options.logger.info({ role: options.api ? 'api' : 'worker', url, metricsUrl }, 'server started');
  return stop;
}
