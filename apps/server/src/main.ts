import { accountsEnvironmentSchema } from './accounts/environment';
import { createProductionAccounts } from './accounts/production-accounts';
import { createAiClient } from './ai/ai-client';
import { apiEnvironmentSchema, parseEnvironment } from './environment';
import { createLogger } from './logger';
import { runProcess } from './run-process';
import { productionEnvironmentSchema, startProduction } from './start-production';
import { superviseWorker } from './worker/supervise-worker';

await runProcess(async () => {
  const schema = productionEnvironmentSchema.and(apiEnvironmentSchema).and(accountsEnvironmentSchema);
  const environment = parseEnvironment(schema, process.env);
  const logger = createLogger(environment.LOG_LEVEL);
  const stopApi = await startProduction(environment, environment.METRICS_PORT, {
    logger,
    api: {
      host: environment.HOST,
      port: environment.PORT,
      aiAvailable: createAiClient(environment) !== undefined,
      trustedProxies: environment.TRUST_PROXY,
      uploadsPerMinute: environment.UPLOADS_PER_MINUTE,
      tasksPerMinute: environment.TASKS_PER_MINUTE,
      createAccounts: (context) => createProductionAccounts(context, environment),
    },
  });
  if (!environment.RUN_WORKER) return stopApi;

  const stopWorker = await superviseWorker(new URL('worker-main.js', import.meta.url), logger);
  return async () => void (await Promise.all([stopApi(), stopWorker()]));
});
