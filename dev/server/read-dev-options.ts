import { apiEnvironmentSchema, parseEnvironment } from '@pixmill/server/environment';

interface DevOptions {
  host: string;
  port: number;
  storageDirectory: string | undefined;
  aiEnvironment: NodeJS.ProcessEnv | undefined;
}

/** Returns the options of `startDevServer` that `environment` sets. */
export function readDevOptions(environment: NodeJS.ProcessEnv): DevOptions {
  const { HOST, PORT } = parseEnvironment(apiEnvironmentSchema.pick({ HOST: true, PORT: true }), environment);
  return {
    host: HOST,
    port: PORT,
    storageDirectory: environment.STORAGE_DIRECTORY || undefined,
    aiEnvironment: environment.AI_BASE_URL ? environment : undefined,
  };
}
