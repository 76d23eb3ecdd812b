import { setTimeout } from 'node:timers/promises';

import { systemClock } from '@pixmill/server/clock';
import { parseEnvironment, processEnvironmentSchema, workerEnvironmentSchema } from '@pixmill/server/environment';
import { createLogger } from '@pixmill/server/logger';
import { runProcess } from '@pixmill/server/run-process';
import { startServer } from '@pixmill/server/start-server';
import { createDiskStorage } from '@pixmill/server/storage/disk-storage';
import { createToolRunner, type RunTool } from '@pixmill/server/worker/run-tool';

const runRealTool = createToolRunner(undefined);

/** Kills this process during every conversion to BMP, as a decoder that crashes on one file would. */
const runTool: RunTool = async (request, inputPaths, context) => {
  if (request.tool === 'convert' && request.options.format === 'bmp') process.kill(process.pid, 'SIGKILL');
  // Keeps other tasks running long enough to be ended by such a crash.
  await setTimeout(300);
  return runRealTool(request, inputPaths, context);
};

await runProcess(async () => {
  const environment = parseEnvironment(processEnvironmentSchema.and(workerEnvironmentSchema), process.env);
  const { stop } = await startServer({
    databaseUrl: environment.DATABASE_URL,
    databasePoolSize: 4,
    storage: await createDiskStorage(environment.STORAGE_DIRECTORY),
    clock: systemClock,
    logger: createLogger('error'),
    shutdownGraceMs: 0,
    worker: { runTool, concurrency: 2, aiConcurrency: 0, leaseMs: environment.WORKER_LEASE_MS },
  });
  return stop;
});
