type Cleanup = () => void;

export function throwIfAborted(signal: AbortSignal): void {
  if (signal.aborted) throw new Error('signal is aborted');
}

/** Calls `listener` when `signal` aborts, or at once if it already has. */
export function subscribeToAbort(signal: AbortSignal, listener: () => void): Cleanup {
  if (signal.aborted) listener();
  signal.addEventListener('abort', listener);
  return () => signal.removeEventListener('abort', listener);
}

/**
 * Runs `operation` with a signal that follows `parentSignal`. `watch` can abort that signal with an error, with which
 * the operation then rejects; React Native's `AbortSignal` has no `reason` that could carry it.
 */
export async function runInterruptible<Result>(
  parentSignal: AbortSignal,
  watch: (interrupt: (error: Error) => void) => Cleanup,
  operation: (signal: AbortSignal) => Promise<Result>,
): Promise<Result> {
  const controller = new AbortController();
  let interruptError: Error | undefined;
  const unsubscribe = subscribeToAbort(parentSignal, () => controller.abort());
  const stopWatching = watch((error) => {
    interruptError ??= error;
    controller.abort();
  });
  try {
    throwIfAborted(controller.signal);
    return await operation(controller.signal);
  } catch (error) {
    throw interruptError ?? error;
  } finally {
    unsubscribe();
    stopWatching();
  }
}

/** Resolves when the source of `subscribe` calls back, and rejects if `signal` aborts first. */
export async function waitForCallback(signal: AbortSignal, subscribe: (resolve: () => void) => Cleanup): Promise<void> {
  const cleanups: Cleanup[] = [];
  await new Promise<void>((resolve) => cleanups.push(subscribe(resolve), subscribeToAbort(signal, resolve)));
  for (const cleanup of cleanups) cleanup();
  throwIfAborted(signal);
}

export function waitForDelay(delayMs: number, signal: AbortSignal): Promise<void> {
  return waitForCallback(signal, (resolve) => {
    const timer = setTimeout(resolve, Math.max(0, delayMs));
    return () => clearTimeout(timer);
  });
}
