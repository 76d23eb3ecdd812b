import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { DeviceMonitor } from './device-monitor';
import { UploadQueue } from './upload-queue';

const TICK_MS = 500;

interface LinkReport {
  outcomes: string[];
  /** The largest number of uploads that ran at once during each 10 s. */
  concurrency: number[];
}

/** Sends files of `sizesMb` through `queue`, over a simulated link whose bandwidth the running uploads share. */
async function uploadOverLink(queue: UploadQueue, sizesMb: number[], mbPerSecond: number): Promise<LinkReport> {
  const startedAt = Date.now();
  const concurrency: number[] = [];
  let runningCount = 0;

  async function sendFile(sizeMb: number, signal: AbortSignal, report: (fraction: number) => void): Promise<void> {
    runningCount += 1;
    for (let sentMb = 0; sentMb < sizeMb && !signal.aborted; report(Math.min(1, sentMb / sizeMb))) {
      const index = Math.floor((Date.now() - startedAt) / 10_000);
      concurrency[index] = Math.max(concurrency[index] ?? 0, runningCount);
      await new Promise((resolve) => setTimeout(resolve, TICK_MS));
      sentMb += (mbPerSecond * TICK_MS) / 1000 / runningCount;
    }
    runningCount -= 1;
    if (signal.aborted) throw new Error('aborted');
  }

  const outcomes = Promise.all(
    sizesMb.map((sizeMb) =>
      queue
        .runUpload(
          new AbortController().signal,
          (signal, report) => sendFile(sizeMb, signal, report),
          () => undefined,
        )
        .then(
          () => 'sent',
          (error: { code: string }) => error.code,
        ),
    ),
  );
  await vi.runAllTimersAsync();
  return { outcomes: await outcomes, concurrency };
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

it('keeps 3 uploads running if each fits its timeout', async () => {
  const report = await uploadOverLink(new UploadQueue(new DeviceMonitor()), [5, 5, 5], 0.6);

  expect(report).toEqual({ outcomes: ['sent', 'sent', 'sent'], concurrency: [3, 3, 3] });
});

it('drops to one upload within 10 s if 3 at once would exceed 120 s', async () => {
  const { outcomes, concurrency } = await uploadOverLink(new UploadQueue(new DeviceMonitor()), [5, 5, 5, 5], 0.05);

  expect(outcomes).toEqual(['sent', 'sent', 'sent', 'sent']);
  expect(Math.max(...concurrency.slice(1))).toBe(1);
});

it('fails only the file that needs more than 120 s alone', async () => {
  const { outcomes } = await uploadOverLink(new UploadQueue(new DeviceMonitor()), [5, 50, 5], 0.05);

  expect(outcomes).toEqual(['sent', 'TIMEOUT', 'sent']);
});

it('returns to 3 uploads for the next batch', async () => {
  const queue = new UploadQueue(new DeviceMonitor());
  await uploadOverLink(queue, [5, 5, 5], 0.05);

  const { concurrency } = await uploadOverLink(queue, [5, 5, 5], 10);

  expect(concurrency).toEqual([3]);
});
