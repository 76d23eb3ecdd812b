import { UPLOAD_TIMEOUT_MS } from '@pixmill/contract/limits';

import { ApiError } from '@/services/api-error';

import { Semaphore } from '../semaphore';
import { runInterruptible } from './abort';
import type { DeviceMonitor } from './device-monitor';

const MAX_PARALLEL_UPLOADS = 3;
const RATE_CHECK_INTERVAL_MS = 5000;
/** An upload whose projected duration exceeds this is at risk of the timeout. */
const MAX_PROJECTED_DURATION_MS = UPLOAD_TIMEOUT_MS * 0.8;

type Upload<Result> = (signal: AbortSignal, reportProgress: (fraction: number) => void) => Promise<Result>;

interface Attempt {
  fraction: number;
  /** True once another upload has run beside this one. */
  hasSharedBandwidth: boolean;
  interrupt?: (error: Error) => void;
}

/** The attempt was stopped to free bandwidth, and starts again later with a new timeout. */
class PreemptionError extends Error {}

/** Runs the uploads of all jobs, 3 at a time, or one at a time from when the connection proves slow until it is idle. */
export class UploadQueue {
  private readonly slots = new Semaphore(MAX_PARALLEL_UPLOADS);
  private readonly attempts = new Set<Attempt>();
  private readonly monitor: DeviceMonitor;
  private pendingCount = 0;

  constructor(monitor: DeviceMonitor) {
    this.monitor = monitor;
  }

  /** Calls `upload` once for each attempt, and `onPreempted` when an attempt returns to the queue. */
  async runUpload<Result>(signal: AbortSignal, upload: Upload<Result>, onPreempted: () => void): Promise<Result> {
    this.pendingCount += 1;
    try {
      for (;;) {
        try {
          return await this.slots.run(() => this.runAttempt(signal, upload), signal);
        } catch (error) {
          if (!(error instanceof PreemptionError)) throw error;
          onPreempted();
        }
      }
    } finally {
      this.pendingCount -= 1;
      if (this.pendingCount === 0) this.slots.setLimit(MAX_PARALLEL_UPLOADS);
    }
  }

  private async runAttempt<Result>(parentSignal: AbortSignal, upload: Upload<Result>): Promise<Result> {
    const attempt: Attempt = { fraction: 0, hasSharedBandwidth: false };
    this.attempts.add(attempt);
    if (this.attempts.size > 1) this.attempts.forEach((runningAttempt) => (runningAttempt.hasSharedBandwidth = true));
    try {
      return await runInterruptible(
        parentSignal,
        (interrupt) => {
          attempt.interrupt = interrupt;
          return this.monitor.setForegroundInterval(RATE_CHECK_INTERVAL_MS, (elapsedMs) =>
            this.checkRate(attempt, elapsedMs),
          );
        },
        (signal) => upload(signal, (fraction) => (attempt.fraction = fraction)),
      );
    } finally {
      this.attempts.delete(attempt);
    }
  }

  private checkRate(attempt: Attempt, elapsedMs: number): void {
    if (elapsedMs > attempt.fraction * MAX_PROJECTED_DURATION_MS) this.serializeUploads();
    if (elapsedMs < UPLOAD_TIMEOUT_MS) return;
    // Only an upload that had the connection to itself has proved that it cannot finish in time.
    attempt.interrupt?.(
      attempt.hasSharedBandwidth
        ? new PreemptionError()
        : new ApiError('TIMEOUT', `upload exceeded UPLOAD_TIMEOUT_MS ${UPLOAD_TIMEOUT_MS}`),
    );
  }

  /** Leaves the connection to the attempt that is closest to its end. */
  private serializeUploads(): void {
    this.slots.setLimit(1);
    const [, ...otherAttempts] = [...this.attempts].sort((first, second) => second.fraction - first.fraction);
    for (const attempt of otherAttempts) attempt.interrupt?.(new PreemptionError());
  }
}
