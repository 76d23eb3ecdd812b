import { setTimeout } from 'node:timers/promises';

/** Ends a background activity and resolves once it has ended. */
export type Stop = () => Promise<void>;

/** Calls `action` now, and again `intervalMs` after each call has settled. The signal aborts on stop. */
export function repeatAction(
  action: (signal: AbortSignal) => Promise<void>,
  intervalMs: number,
  onError: (error: unknown) => void,
): Stop {
  const controller = new AbortController();
  const { signal } = controller;

  async function runLoop(): Promise<void> {
    while (!signal.aborted) {
      await action(signal).catch(onError);
      await setTimeout(intervalMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const loop = runLoop();
  return async () => {
    controller.abort();
    await loop;
  };
}
