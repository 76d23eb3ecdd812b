import { setTimeout } from 'node:timers/promises';

const POLL_INTERVAL_MS = 20;

/** Resolves once `condition` is true. The timeout only turns a hang into an error that names the condition. */
export async function waitUntil(condition: () => boolean | Promise<boolean>, timeoutMs = 45_000): Promise<void> {
  const deadline = performance.now() + timeoutMs;
  while (!(await condition())) {
    if (performance.now() > deadline) throw new Error(`${condition.toString()} is still false after ${timeoutMs} ms`);
    await setTimeout(POLL_INTERVAL_MS);
  }
}
