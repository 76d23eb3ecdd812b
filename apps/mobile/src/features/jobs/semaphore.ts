/** Limits how many operations run at once, and starts the waiting ones in order of arrival. */
export class Semaphore {
  private limit: number;
  private runningCount = 0;
  private readonly waiters = new Set<() => void>();

  constructor(limit: number) {
    this.limit = limit;
  }

  /** A lower limit does not stop running operations. */
  setLimit(limit: number): void {
    this.limit = limit;
    this.startWaiters();
  }

  /** Rejects without calling `operation` if `signal` aborts first. */
  async run<Result>(operation: () => Promise<Result>, signal?: AbortSignal): Promise<Result> {
    await this.acquireSlot(signal);
    try {
      return await operation();
    } finally {
      this.runningCount -= 1;
      this.startWaiters();
    }
  }

  private acquireSlot(signal: AbortSignal | undefined): Promise<void> {
    return new Promise((resolve, reject) => {
      const start = (): void => {
        signal?.removeEventListener('abort', abort);
        resolve();
      };
      const abort = (): void => {
        this.waiters.delete(start);
        reject(new Error('signal aborted before a semaphore slot was free'));
      };
      if (signal?.aborted) return abort();
      signal?.addEventListener('abort', abort);
      this.waiters.add(start);
      this.startWaiters();
    });
  }

  private startWaiters(): void {
    for (const start of this.waiters) {
      if (this.runningCount >= this.limit) return;
      this.waiters.delete(start);
      this.runningCount += 1;
      start();
    }
  }
}
