import { type ChildProcess, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { fileURLToPath } from 'node:url';

import { runProcess } from '@pixmill/server/run-process';

import { readDevOptions } from './server/read-dev-options';
import { startDevServer } from './server/start-dev-server';

const METRO_PORT = process.env.METRO_PORT ?? '8081';
const PREVIEW_PORT = process.env.PREVIEW_PORT ?? '8082';
const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

interface MetroOptions {
  project: 'phone' | 'preview';
  args: string[];
  environment: Record<string, string>;
}

/** The phone's Metro gets the terminal, for its QR code and key commands. */
function startMetro({ project, args, environment }: MetroOptions): ChildProcess {
  const metro = spawn(process.execPath, [EXPO_CLI_PATH, 'start', ...args], {
    cwd: fileURLToPath(new URL(project, import.meta.url)),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...environment },
    stdio: project === 'phone' ? 'inherit' : ['ignore', 'ignore', 'inherit'],
  });
  // An interactive Metro consumes Ctrl+C, so its exit is what stops the other processes.
  metro.once('exit', () => process.kill(process.pid, 'SIGTERM'));
  return metro;
}

async function stopMetro(metro: ChildProcess): Promise<void> {
  if (metro.kill()) await once(metro, 'exit');
}

await runProcess(async () => {
  // A phone reaches the API over the LAN.
  const options = readDevOptions({ HOST: '0.0.0.0', ...process.env });
  const server = await startDevServer(options);
  const apiUrl = `http://localhost:${options.port}`;
  const metros = [
    startMetro({
      project: 'preview',
      args: ['--web', '--port', PREVIEW_PORT],
      environment: { BROWSER: 'none', EXPO_PUBLIC_API_URL: apiUrl },
    }),
    startMetro({
      project: 'phone',
      args: ['--go', '--port', METRO_PORT],
      environment: { EXPO_PUBLIC_API_PORT: String(options.port) },
    }),
  ];
  console.log(`
API and worker   ${apiUrl}
Phone (Metro)    http://localhost:${METRO_PORT}, or scan the QR code below with Expo Go
Browser preview  http://localhost:${PREVIEW_PORT}
`);
  return async () => {
    await Promise.all([server.stop(), ...metros.map(stopMetro)]);
  };
});
