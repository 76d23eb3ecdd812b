import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { readdir, readFile } from 'node:fs/promises';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';

import type { TestDeployment } from './test-server';

const REPOSITORY_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));

export const PRODUCTION_API = ['apps/server/dist/main.js'];
export const PRODUCTION_WORKER = ['apps/server/dist/worker-main.js'];
/** A worker that every conversion to BMP kills. */
export const CRASHING_WORKER = ['--import', 'tsx', 'test/support/crashing-worker.ts'];

interface StartedMessage {
  pid: number;
  url?: string;
  metricsUrl?: string;
}

export interface ServerProcess {
  /** Resolves when the process logs that it has started, and rejects if it exits first. */
  waitForStart: () => Promise<StartedMessage>;
  /** The messages of the process and of the workers that it has started, in order. */
  startedMessages: StartedMessage[];
  exited: Promise<{ exitCode: number | null; stderr: string }>;
  /** Signals only the server, not the programs that it has started. */
  sendSignal: (signal: NodeJS.Signals) => void;
  /** Whether the server or any program that it started is still running. */
  hasRunningProcesses: () => Promise<boolean>;
}

/** Writes the bundle that `PRODUCTION_API` and `PRODUCTION_WORKER` run. */
export async function buildServer(): Promise<void> {
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'apps/server/build.ts'], {
    cwd: REPOSITORY_DIRECTORY,
  });
}

/** Returns complete production settings. Nothing that uses them sends an email. */
export function createProductionEnvironment({ databaseUrl, storageDirectory }: TestDeployment): NodeJS.ProcessEnv {
  return {
    DATABASE_URL: databaseUrl,
    STORAGE_DIRECTORY: storageDirectory,
    PORT: '0',
    PUBLIC_URL: 'https://pixmill.invalid',
    AUTH_SECRET: 'c1b0e5a87f3d4962b7e0d8a3f6c94e215d7a',
    SMTP_HOST: 'smtp.invalid',
    SMTP_FROM: 'pixmill@pixmill.invalid',
  };
}

async function isProcessGroupRunning(groupId: number): Promise<boolean> {
  try {
    process.kill(-groupId, 0);
  } catch {
    return false;
  }
  if (!existsSync('/proc')) return true;
  // In a container without an init process, nothing reaps an orphan that has exited, and it stays in its group.
  const processIds = (await readdir('/proc')).filter((name) => /^\d+$/.test(name));
  const stats = await Promise.all(processIds.map((id) => readFile(`/proc/${id}/stat`, 'utf8').catch(() => '')));
  return stats.some((stat) => new RegExp(`\\) [^Z] \\d+ ${groupId} `).test(stat));
}

/** Runs Node with `nodeArguments` in a process group of its own. Only PATH is inherited. */
export function spawnServer(nodeArguments: string[], environment: NodeJS.ProcessEnv): ServerProcess {
  const child = spawn(process.execPath, nodeArguments, {
    cwd: REPOSITORY_DIRECTORY,
    env: { PATH: process.env.PATH, UV_THREADPOOL_SIZE: '16', MALLOC_ARENA_MAX: '2', ...environment },
    stdio: ['ignore', 'pipe', 'pipe'],
    detached: true,
  });
  const killChild = (): void => void child.kill('SIGKILL');
  process.once('exit', killChild);

  let stderr = '';
  child.stderr.on('data', (chunk: Buffer) => (stderr += chunk.toString()));
  const exited = once(child, 'close').then(() => {
    process.off('exit', killChild);
    return { exitCode: child.exitCode, stderr };
  });
  const startedMessages: StartedMessage[] = [];
  const started = new Promise<StartedMessage>((resolve) => {
    createInterface(child.stdout).on('line', (line) => {
      if (!line.includes('"msg":"server started"')) return;
      const message = JSON.parse(line) as StartedMessage;
      startedMessages.push(message);
      resolve(message);
    });
  });

  async function rejectOnExit(): Promise<never> {
    const { exitCode } = await exited;
    throw new Error(`${nodeArguments.join(' ')} exited with code ${exitCode} before it started: ${stderr}`);
  }

  return {
    waitForStart: () => Promise.race([started, rejectOnExit()]),
    startedMessages,
    exited,
    sendSignal: (signal) => void child.kill(signal),
    hasRunningProcesses: async () => child.pid !== undefined && isProcessGroupRunning(child.pid),
  };
}
