import { accountsEnvironmentSchema } from './accounts/environment';
import { createProductionAccounts } from './accounts/production-accounts';
import { apiEnvironmentSchema, parseEnvironment } from './environment';
import { runProcess } from './run-process';
import { productionEnvironmentSchema, startProduction } from './start-production';

await runProcess(() => {
  const schema = productionEnvironmentSchema.and(apiEnvironmentSchema).and(accountsEnvironmentSchema);
  const environment = parseEnvironment(schema, process.env);
  return startProduction(environment, {
    hasWorker: environment.RUN_WORKER,
    api: {
      host: environment.HOST,
      port: environment.PORT,
      trustedProxies: environment.TRUST_PROXY,
      uploadsPerMinute: environment.UPLOADS_PER_MINUTE,
      tasksPerMinute: environment.TASKS_PER_MINUTE,
      createAccounts: (context) => createProductionAccounts(context, environment),
    },
  });
});
