import { type ChildProcess, fork } from 'node:child_process';
import { once } from 'node:events';
import { constants, getPriority, setPriority } from 'node:os';

import type { Logger } from 'pino';

import { repeatAction, type Stop } from '../repeat';
import { StartupError } from '../startup-error';

const RESTART_DELAY_MS = 1000;
/** Codecs and FFmpeg inherit it, so the API and PostgreSQL get a core promptly while the worker saturates them all. */
const NICE_INCREMENT = 10;

function forkWorker(entryPoint: URL): ChildProcess {
  const child = fork(entryPoint);
  if (child.pid !== undefined) {
    setPriority(child.pid, Math.min(getPriority() + NICE_INCREMENT, constants.priority.PRIORITY_LOW));
  }
  return child;
}

/**
 * Runs the worker at `entryPoint` as a child process and restarts it whenever it exits, so that a codec can neither
 * block nor crash the API. Resolves when the first worker reports that it has started, and rejects if it exits instead.
 */
export async function superviseWorker(entryPoint: URL, logger: Logger): Promise<Stop> {
  let reportStart: (hasStarted: boolean) => void = () => undefined;
  const firstStart = new Promise<boolean>((resolve) => (reportStart = resolve));

  async function runWorker(signal: AbortSignal): Promise<void> {
    const child = forkWorker(entryPoint).once('message', () => reportStart(true));
    const stopChild = (): void => void child.kill('SIGTERM');
    signal.addEventListener('abort', stopChild);
    await once(child, 'exit').finally(() => signal.removeEventListener('abort', stopChild));
    if (!signal.aborted) throw new Error(`the worker exited with ${child.signalCode ?? `code ${child.exitCode}`}`);
  }

  const stop = repeatAction(runWorker, RESTART_DELAY_MS, (error) => {
    logger.error({ err: error }, 'worker process ended');
    reportStart(false);
  });
  if (await firstStart) return stop;
  await stop();
  throw new StartupError('The worker did not start; its own message is above.');
}
