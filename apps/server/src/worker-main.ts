import { createAiClient } from './ai/ai-client';
import { parseEnvironment, workerEnvironmentSchema } from './environment';
import { createLogger } from './logger';
import { runProcess } from './run-process';
import { productionEnvironmentSchema, startProduction } from './start-production';
import { createToolRunner } from './worker/run-tool';

await runProcess(async () => {
  const environment = parseEnvironment(productionEnvironmentSchema.and(workerEnvironmentSchema), process.env);
  const aiClient = createAiClient(environment);
  const stop = await startProduction(environment, environment.WORKER_METRICS_PORT, {
    logger: createLogger(environment.LOG_LEVEL),
    worker: {
      runTool: createToolRunner(aiClient),
      concurrency: environment.WORKER_CONCURRENCY,
      aiConcurrency: aiClient ? environment.AI_CONCURRENCY : 0,
      leaseMs: environment.WORKER_LEASE_MS,
    },
  });
  // `send` exists only if `superviseWorker` has started this process.
  process.send?.('started');
  return stop;
});
