import { describe, expect, it, vi } from 'vitest';

import {
  enableTimeControl,
  listItemOutcomes,
  startRunner,
  waitForJobEnd,
  waitUntil,
} from '../../../../../../test/app/start-runner';

describe('retry', () => {
  it('downloads a task that finished after a TIMEOUT without a second upload or charge', async () => {
    enableTimeControl();
    const { submitJob, standIn, runner } = await startRunner();
    const release = standIn.faults.holdStage('processing');
    const jobId = await submitJob(['a.jpg']);
    await waitUntil(() => standIn.countRequests('poll') > 0);
    vi.advanceTimersByTime(300_000);
    await waitForJobEnd(jobId);
    release();

    runner.retryJob(jobId);

    expect((await waitForJobEnd(jobId)).state).toBe('completed');
    expect([standIn.countRequests('upload'), standIn.countRequests('start')]).toEqual([1, 1]);
  });

  it('finds a generated image whose start response was lost, charged once', async () => {
    const { submitJob, standIn, runner } = await startRunner();
    standIn.faults.failNext('start', 'dropResponse');
    const jobId = await submitJob([], { tool: 'text_to_image', options: { prompt: 'A red fox', aspect: '1:1' } });
    await waitForJobEnd(jobId);

    runner.retryJob(jobId);

    expect((await waitForJobEnd(jobId)).state).toBe('completed');
    expect(standIn.tasks.chargedUnits).toBe(5);
  });

  it('queues a failed task again with the same upload', async () => {
    const { submitJob, standIn, runner } = await startRunner();
    standIn.tasks.nextOutcomes.push({ errorCode: 'INTERNAL' });
    const { id } = await waitForJobEnd(await submitJob(['a.jpg']));

    runner.retryJob(id);

    expect((await waitForJobEnd(id)).state).toBe('completed');
    expect([standIn.countRequests('upload'), standIn.tasks.chargedUnits]).toEqual([1, 1]);
  });

  it('uploads an expired task again', async () => {
    const { submitJob, standIn, runner } = await startRunner();
    standIn.faults.failNext('download', 'disconnect');
    const { id } = await waitForJobEnd(await submitJob(['a.jpg']));
    standIn.tasks.expireTasks();

    runner.retryJob(id);

    expect((await waitForJobEnd(id)).state).toBe('completed');
    expect(standIn.countRequests('upload')).toBe(2);
  });

  it('runs only the chosen item', async () => {
    const { submitJob, standIn, runner } = await startRunner();
    standIn.faults.failNext('upload', 'disconnect', 'disconnect');
    const { id, items } = await waitForJobEnd(await submitJob(['a.jpg', 'b.jpg']));

    runner.retryJob(id, items[1]?.id);

    expect((await waitForJobEnd(id)).state).toBe('partial');
    expect(listItemOutcomes(id)).toEqual(['NETWORK', 'done']);
  });

  it('runs a failed item again while another is still processing, and ends the job after both', async () => {
    const { submitJob, standIn, runner } = await startRunner();
    standIn.faults.failNext('upload', 'disconnect');
    const releaseProcessing = standIn.faults.holdStage('processing');
    const jobId = await submitJob(['a.jpg', 'b.jpg']);
    await waitUntil(() => listItemOutcomes(jobId).sort().join() === 'NETWORK,processing');
    const releaseUpload = standIn.faults.holdStage('upload');

    runner.retryJob(jobId);
    releaseProcessing();
    await waitUntil(() => listItemOutcomes(jobId).sort().join() === 'done,uploading');
    releaseUpload();

    expect((await waitForJobEnd(jobId)).state).toBe('completed');
  });

  it('charges once for a double Retry during the job', async () => {
    const { submitJob, standIn, runner } = await startRunner();
    standIn.faults.failNext('upload', 'disconnect');
    const release = standIn.faults.holdStage('processing');
    const jobId = await submitJob(['a.jpg', 'b.jpg']);
    await waitUntil(() => listItemOutcomes(jobId).includes('NETWORK'));

    runner.retryJob(jobId);
    runner.retryJob(jobId);
    release();
    await waitForJobEnd(jobId);

    expect(standIn.tasks.chargedUnits).toBe(2);
  });

  it('runs an item that exceeded the quota during the job, once the allowance has been raised', async () => {
    const { submitJob, standIn, runner } = await startRunner();
    standIn.tasks.initialUsedUnits = 29;
    const release = standIn.faults.holdStage('processing');
    const jobId = await submitJob(['a.jpg', 'b.jpg']);
    await waitUntil(() => listItemOutcomes(jobId).includes('QUOTA'));
    standIn.tasks.initialUsedUnits = 0;

    runner.retryJob(jobId);
    release();

    expect((await waitForJobEnd(jobId)).state).toBe('completed');
  });

  it('refunds a retried item when the job is cancelled', async () => {
    const { submitJob, standIn, runner } = await startRunner();
    standIn.faults.failNext('upload', 'disconnect');
    standIn.faults.holdStage('processing');
    const jobId = await submitJob(['a.jpg', 'b.jpg']);
    await waitUntil(() => listItemOutcomes(jobId).includes('NETWORK'));
    runner.retryJob(jobId);
    await waitUntil(() => standIn.tasks.chargedUnits === 2);

    await runner.cancelJob(jobId);

    expect(standIn.tasks.chargedUnits).toBe(0);
  });

  it('works after a restart, when the picked files are gone', async () => {
    const context = await startRunner();
    context.standIn.faults.failNext('upload', 'disconnect');
    const { id } = await waitForJobEnd(await context.submitJob(['a.jpg']));
    await context.services.files.deletePath('inputs');
    await context.restartApp();

    context.runner.retryJob(id);

    expect((await waitForJobEnd(id)).state).toBe('completed');
  });
});

describe('a restart during a job', () => {
  it.each([
    { stage: 'upload', route: 'upload', uploadCount: 2 },
    { stage: 'start', route: 'start', uploadCount: 1 },
    { stage: 'processing', route: 'poll', uploadCount: 1 },
    { stage: 'download', route: 'download', uploadCount: 1 },
  ] as const)('completes an item that was in $stage, charged once', async ({ stage, route, uploadCount }) => {
    const { submitJob, standIn, restartApp } = await startRunner();
    const release = standIn.faults.holdStage(stage);
    const jobId = await submitJob(['a.jpg']);
    await waitUntil(() => standIn.countRequests(route) > 0);

    await restartApp();
    release();

    expect((await waitForJobEnd(jobId)).state).toBe('completed');
    expect([standIn.countRequests('upload'), standIn.tasks.chargedUnits]).toEqual([uploadCount, 1]);
  });

  it('reports a task that failed in the meantime without starting it again', async () => {
    const { submitJob, standIn, killApp, restartApp } = await startRunner();
    standIn.tasks.nextOutcomes.push({ errorCode: 'CORRUPT_FILE' });
    const release = standIn.faults.holdStage('processing');
    const jobId = await submitJob(['a.jpg']);
    await waitUntil(() => standIn.countRequests('poll') > 0);
    await killApp();
    release();

    await restartApp();
    await waitForJobEnd(jobId);

    expect(listItemOutcomes(jobId)).toEqual(['CORRUPT_FILE']);
    expect(standIn.countRequests('start')).toBe(1);
  });

  it('fails the items with NETWORK if the app starts offline', async () => {
    const { submitJob, standIn, services, killApp, restartApp } = await startRunner();
    standIn.faults.holdStage('processing');
    const jobId = await submitJob(['a.jpg']);
    await waitUntil(() => standIn.countRequests('poll') > 0);
    await killApp();
    services.device.setConnected(false);

    await restartApp();
    await waitForJobEnd(jobId);

    expect(listItemOutcomes(jobId)).toEqual(['NETWORK']);
  });
});

describe('a full disk', () => {
  it('fails the item with STORAGE_FULL, and Retry downloads it without a second charge', async () => {
    const { submitJob, standIn, services, runner } = await startRunner();
    const release = standIn.faults.holdStage('download');
    const jobId = await submitJob(['a.jpg']);
    services.files.isStorageFull = true;
    release();
    await waitForJobEnd(jobId);
    expect(listItemOutcomes(jobId)).toEqual(['STORAGE_FULL']);
    expect((await services.files.listDirectory(`jobs/${jobId}`)).filter((name) => name.endsWith('.png'))).toEqual([]);

    services.files.isStorageFull = false;
    runner.retryJob(jobId);

    expect((await waitForJobEnd(jobId)).state).toBe('completed');
    expect(standIn.countRequests('start')).toBe(1);
  });

  it('leaves no job if the inputs cannot be copied', async () => {
    const { submitJob, services } = await startRunner();
    services.files.isStorageFull = true;

    await expect(submitJob(['a.jpg'])).rejects.toThrow('No space');

    expect(await services.jobRecords.listRecords()).toEqual([]);
    expect(await services.files.listDirectory('jobs')).toEqual([]);
  });
});
