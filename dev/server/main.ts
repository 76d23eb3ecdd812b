import { apiEnvironmentSchema, parseEnvironment } from '@pixmill/server/environment';
import { runProcess } from '@pixmill/server/run-process';

import { startDevServer } from './start-dev-server';

await runProcess(async () => {
  const { HOST, PORT } = parseEnvironment(apiEnvironmentSchema.pick({ HOST: true, PORT: true }), process.env);
  const { url, stop } = await startDevServer({
    host: HOST,
    port: PORT,
    storageDirectory: process.env.STORAGE_DIRECTORY || undefined,
    aiEnvironment: process.env.AI_BASE_URL ? process.env : undefined,
  });
  console.log(`API and worker: ${url}`);
  return stop;
});
