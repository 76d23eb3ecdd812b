import { availableParallelism } from 'node:os';

import { z } from 'zod';

import { StartupError } from './startup-error';

const portSchema = z.coerce.number().int().min(0).max(65_535);
const countSchema = z.coerce.number().int().min(1);
const proxySchema = z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'expected IP addresses or CIDR ranges');

/** The variables of every process. */
export const processEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'expected postgres://USER:PASSWORD@HOST:PORT/DATABASE'),
  DATABASE_POOL_SIZE: countSchema.default(10),
  STORAGE_DRIVER: z.enum(['disk', 's3']).default('disk'),
  STORAGE_DIRECTORY: z.string().default('.data/storage'),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info', 'debug']).default('info'),
  METRICS_HOST: z.string().default('127.0.0.1'),
  SHUTDOWN_GRACE_MS: z.coerce.number().int().min(0).default(8000),
});

export const s3EnvironmentSchema = z.object({
  S3_ENDPOINT: z.url({ protocol: /^https?$/ }),
  S3_REGION: z.string().default('us-east-1'),
  S3_BUCKET: z.string(),
  S3_ACCESS_KEY_ID: z.string(),
  S3_SECRET_ACCESS_KEY: z.string(),
  S3_FORCE_PATH_STYLE: z.stringbool().default(true),
});

export const apiEnvironmentSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: portSchema.default(3000),
  METRICS_PORT: portSchema.optional(),
  RUN_WORKER: z.stringbool().default(true),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(z.array(proxySchema))
    .default([]),
  UPLOADS_PER_MINUTE: countSchema.default(600),
  TASKS_PER_MINUTE: countSchema.default(600),
});

export const workerEnvironmentSchema = z.object({
  WORKER_CONCURRENCY: countSchema.default(availableParallelism()),
  WORKER_LEASE_MS: countSchema.min(500).default(15_000),
  WORKER_METRICS_PORT: portSchema.optional(),
  AI_CONCURRENCY: countSchema.default(4),
});

/** Validates `variables`, in which an empty value counts as unset. The error names every invalid one, but no value. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  variables: NodeJS.ProcessEnv,
): z.output<Schema> {
  const result = schema.safeParse(Object.fromEntries(Object.entries(variables).filter(([, value]) => value !== '')), {
    error: ({ input }) => (input === undefined ? 'required' : undefined),
  });
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${String(path[0])} (${message})`);
  throw new StartupError(`Set these environment variables; docs/operations.md describes them: ${problems.join(', ')}.`);
}
