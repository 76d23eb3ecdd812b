import { describe, expect, it, vi } from 'vitest';

import {
  enableTimeControl,
  listItemOutcomes,
  requireJob,
  startRunner,
  waitForJobEnd,
  waitUntil,
} from '../../../../../../test/app/start-runner';

describe('a dropped connection', () => {
  it.each(['upload', 'start', 'poll', 'download'] as const)('fails the item with NETWORK during %s', async (route) => {
    const { submitJob, standIn } = await startRunner();
    standIn.faults.failNext(route, 'disconnect');

    const job = await waitForJobEnd(await submitJob(['a.jpg']));

    expect(listItemOutcomes(job.id)).toEqual(['NETWORK']);
  });

  it('fails the running and the waiting items when the device goes offline', async () => {
    const { submitJob, standIn, services } = await startRunner();
    standIn.faults.holdStage('upload');
    const jobId = await submitJob(['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg']);
    await waitUntil(() => standIn.countOpenRequests('upload') === 3);

    services.device.setConnected(false);
    await waitForJobEnd(jobId);

    expect(listItemOutcomes(jobId)).toEqual(['NETWORK', 'NETWORK', 'NETWORK', 'NETWORK']);
  });

  it('discards a download that is shorter than sizeBytes and keeps the remote task', async () => {
    const { submitJob, standIn, services } = await startRunner();
    standIn.faults.failNext('download', 'truncateBody');

    const job = await waitForJobEnd(await submitJob(['a.jpg']));

    expect(listItemOutcomes(job.id)).toEqual(['NETWORK']);
    expect(await services.files.getSize(`jobs/${job.id}/${job.items[0]?.id}.png`)).toBeUndefined();
    expect(standIn.tasks.taskCount).toBe(1);
  });
});

describe('timeouts', () => {
  it('fails an upload with TIMEOUT after 120 s', async () => {
    enableTimeControl();
    const { submitJob, standIn } = await startRunner();
    standIn.faults.holdStage('upload');
    const jobId = await submitJob(['a.jpg']);
    await waitUntil(() => standIn.countOpenRequests('upload') === 1);

    vi.advanceTimersByTime(120_000);
    await waitForJobEnd(jobId);

    expect(listItemOutcomes(jobId)).toEqual(['TIMEOUT']);
  });

  it.each([
    { request: { tool: 'convert', options: { format: 'png' } }, timeoutMs: 300_000 },
    { request: { tool: 'ai_edit', options: { prompt: 'Make it night' } }, timeoutMs: 180_000 },
  ] as const)('abandons $request.tool with TIMEOUT after $timeoutMs ms', async ({ request, timeoutMs }) => {
    enableTimeControl();
    const { submitJob, standIn } = await startRunner();
    standIn.faults.holdStage('processing');
    const jobId = await submitJob(['a.jpg'], request);
    await waitUntil(() => standIn.countRequests('poll') > 0);

    vi.advanceTimersByTime(timeoutMs);
    await waitForJobEnd(jobId);

    expect(listItemOutcomes(jobId)).toEqual(['TIMEOUT']);
  });

  it('fails a download that receives no data with NETWORK', async () => {
    enableTimeControl();
    const { submitJob, standIn } = await startRunner();
    standIn.faults.holdStage('download');
    const jobId = await submitJob(['a.jpg']);
    await waitUntil(() => standIn.countOpenRequests('download') === 1);

    vi.advanceTimersByTime(60_000);
    await waitForJobEnd(jobId);

    expect(listItemOutcomes(jobId)).toEqual(['NETWORK']);
  });

  it('repeats uploads that timed out together one at a time', async () => {
    enableTimeControl();
    const { submitJob, standIn } = await startRunner();
    const release = standIn.faults.holdStage('upload');
    const jobId = await submitJob(['a.jpg', 'b.jpg', 'c.jpg']);
    await waitUntil(() => standIn.countOpenRequests('upload') === 3);

    vi.advanceTimersByTime(120_000);
    await waitUntil(() => standIn.countRequests('upload') === 4 && standIn.countOpenRequests('upload') === 1);
    expect(listItemOutcomes(jobId).sort()).toEqual(['queued', 'queued', 'uploading']);

    release();
    expect((await waitForJobEnd(jobId)).state).toBe('completed');
  });
});

describe('suspension', () => {
  it.each([
    { stage: 'upload', route: 'upload' },
    { stage: 'processing', route: 'poll' },
  ] as const)('does not count an hour in the background toward the $stage timeout', async ({ stage, route }) => {
    enableTimeControl();
    const { submitJob, standIn, services } = await startRunner();
    const release = standIn.faults.holdStage(stage);
    const jobId = await submitJob(['a.jpg']);
    await waitUntil(() => standIn.countRequests(route) > 0);

    services.device.setForeground(false);
    vi.advanceTimersByTime(3_600_000);
    services.device.setForeground(true);
    release();

    expect((await waitForJobEnd(jobId)).state).toBe('completed');
  });

  it('continues a task whose connection was closed in the background, charged once', async () => {
    const { submitJob, standIn, services } = await startRunner();
    standIn.faults.failNext('poll', 'disconnect');
    const release = standIn.faults.holdStage('poll');
    const jobId = await submitJob(['a.jpg']);
    await waitUntil(() => standIn.countOpenRequests('poll') === 1);

    services.device.setForeground(false);
    release();
    await waitUntil(() => standIn.countOpenRequests('poll') === 0);
    expect(requireJob(jobId).state).toBe('running');
    services.device.setForeground(true);

    expect((await waitForJobEnd(jobId)).state).toBe('completed');
    expect(standIn.tasks.startedRequests).toHaveLength(1);
  });
});

describe('rate limits', () => {
  it.each(['upload', 'start'] as const)('repeats the %s request after a short Retry-After', async (route) => {
    const { submitJob, standIn } = await startRunner();
    standIn.faults.failNext(route, { errorCode: 'RATE_LIMITED', retryAfterSeconds: 1 });

    const job = await waitForJobEnd(await submitJob(['a.jpg']));

    expect(job.state).toBe('completed');
    expect(standIn.countRequests(route)).toBe(2);
  });

  it('fails with RATE_LIMITED after a long Retry-After', async () => {
    const { submitJob, standIn } = await startRunner();
    standIn.faults.failNext('upload', { errorCode: 'RATE_LIMITED', retryAfterSeconds: 600 });

    const job = await waitForJobEnd(await submitJob(['a.jpg']));

    expect(listItemOutcomes(job.id)).toEqual(['RATE_LIMITED']);
    expect(standIn.countRequests('upload')).toBe(1);
  });

  it('fails with RATE_LIMITED after the sixth short Retry-After', async () => {
    const { submitJob, standIn } = await startRunner();
    const failure = { errorCode: 'RATE_LIMITED', retryAfterSeconds: 0 } as const;
    standIn.faults.failNext('start', ...Array<typeof failure>(6).fill(failure));

    const job = await waitForJobEnd(await submitJob(['a.jpg']));

    expect(listItemOutcomes(job.id)).toEqual(['RATE_LIMITED']);
  });
});
