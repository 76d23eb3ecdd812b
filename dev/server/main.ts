import { runProcess } from '@pixmill/server/run-process';

import { readDevOptions } from './read-dev-options';
import { startDevServer } from './start-dev-server';

await runProcess(async () => {
  const { url, stop } = await startDevServer(readDevOptions(process.env));
  console.log(`API and worker: ${url}`);
  return stop;
});
