import { parseEnvironment } from './environment';
import { runProcess } from './run-process';
import { productionEnvironmentSchema, startProduction } from './start-production';

await runProcess(() =>
  startProduction(parseEnvironment(productionEnvironmentSchema, process.env), { hasWorker: true }),
);
