import type { ToolRequest } from '@pixmill/contract/options';
import { describe, expect, it } from 'vitest';

import {
  CONVERT_REQUEST,
  listItemOutcomes,
  requireJob,
  startRunner,
  waitForJobEnd,
  waitUntil,
} from '../../../../../../test/app/start-runner';
import { getOutputs } from '../job';
import { useJobStore } from '../job-store';
import { useProgressStore } from '../progress-store';

const FIVE_NAMES = ['a.jpg', 'b.jpg', 'c.jpg', 'd.jpg', 'e.jpg'];

describe('job states', () => {
  it('moves a job from queued through running to completed', async () => {
    const { submitJob } = await startRunner();
    const states = new Set<string>();
    const unsubscribe = useJobStore.subscribe(({ jobsById }) =>
      Object.values(jobsById).forEach((job) => states.add(job.state)),
    );

    await waitForJobEnd(await submitJob(['a.jpg']));
    unsubscribe();

    expect([...states]).toEqual(['queued', 'running', 'completed']);
  });

  it('moves an item through upload, processing and download', async () => {
    const { submitJob } = await startRunner();
    const states = new Set<string | undefined>();
    const unsubscribe = useJobStore.subscribe(({ jobsById }) =>
      states.add(Object.values(jobsById)[0]?.items[0]?.state),
    );

    await waitForJobEnd(await submitJob(['a.jpg']));
    unsubscribe();

    expect([...states]).toEqual(['queued', 'uploading', 'processing', 'downloading', 'done']);
  });

  it('ends as partial when one item fails and the others succeed', async () => {
    const { submitJob, standIn } = await startRunner();
    standIn.tasks.nextOutcomes.push({ errorCode: 'CORRUPT_FILE' });

    const job = await waitForJobEnd(await submitJob(['a.jpg', 'b.jpg', 'c.jpg']));

    expect(job.state).toBe('partial');
    expect(listItemOutcomes(job.id).sort()).toEqual(['CORRUPT_FILE', 'done', 'done']);
  });

  it('fails a refused prompt with CONTENT_REFUSED and no charge', async () => {
    const { submitJob, standIn } = await startRunner();

    const job = await waitForJobEnd(await submitJob(['a.jpg'], { tool: 'ai_edit', options: { prompt: '[refuse]' } }));

    expect([job.state, ...listItemOutcomes(job.id)]).toEqual(['failed', 'CONTENT_REFUSED']);
    expect(standIn.tasks.chargedUnits).toBe(0);
  });

  it('runs text_to_image without an upload', async () => {
    const { submitJob, standIn } = await startRunner();

    const job = await waitForJobEnd(
      await submitJob([], { tool: 'text_to_image', options: { prompt: 'A red fox', aspect: '1:1' } }),
    );

    expect(getOutputs(job).map(({ name }) => name)).toEqual(['A red fox.png']);
    expect(standIn.countRequests('upload')).toBe(0);
  });

  it('sends each input with its own options if it has any', async () => {
    const { submitJob, standIn } = await startRunner();
    const requests = [400, 300].map((width): ToolRequest => ({ tool: 'resize', options: { width, keepAspect: true } }));

    await waitForJobEnd(await submitJob(['a.jpg', 'b.jpg'], requests[0], requests));

    expect(standIn.tasks.startedRequests).toEqual(expect.arrayContaining(requests));
  });

  it('creates no job for a tool that has no input', async () => {
    const { runner } = await startRunner();

    await expect(runner.submitJob(CONVERT_REQUEST, [])).rejects.toThrow('requires at least one input');
    expect(useJobStore.getState().jobIds).toEqual([]);
  });

  it('deletes the remote task after the output is stored', async () => {
    const { submitJob, standIn, services } = await startRunner();

    const job = await waitForJobEnd(await submitJob(['a.jpg']));
    await waitUntil(() => standIn.tasks.taskCount === 0);

    expect(await services.files.getSize(getOutputs(job)[0]?.path ?? '')).toBe(8);
    expect(standIn.tasks.chargedUnits).toBe(1);
  });
});

describe('concurrency', () => {
  it('uploads 3 files at a time across all jobs', async () => {
    const { submitJob, standIn } = await startRunner();
    standIn.faults.holdStage('upload');

    const jobIds = [await submitJob(['a.jpg', 'b.jpg']), await submitJob(['c.jpg', 'd.jpg', 'e.jpg'])];
    await waitUntil(() => standIn.countOpenRequests('upload') === 3);

    expect(jobIds.flatMap(listItemOutcomes)).toEqual(['uploading', 'uploading', 'uploading', 'queued', 'queued']);
  });

  it('uploads every file without waiting for earlier tasks to end', async () => {
    const { submitJob, standIn } = await startRunner();
    standIn.faults.holdStage('processing');

    await submitJob(FIVE_NAMES);
    await waitUntil(() => standIn.tasks.startedRequests.length === 5);

    expect(standIn.countRequests('download')).toBe(0);
  });

  it('long-polls only the 2 oldest tasks', async () => {
    const { submitJob, standIn } = await startRunner();
    standIn.faults.holdStage('processing');
    const listPolledUrls = (): string[] => [
      ...new Set(standIn.requests.filter(({ route }) => route === 'poll').map(({ url }) => url)),
    ];

    await submitJob(FIVE_NAMES);
    await waitUntil(() => listPolledUrls().length === 5);

    expect(listPolledUrls().filter((url) => url.endsWith('waitMs=2000'))).toHaveLength(2);
  });
});

describe('device feedback', () => {
  it('keeps the screen awake until the last job ends', async () => {
    const { submitJob, standIn, services } = await startRunner();
    const release = standIn.faults.holdStage('processing', 1);

    const firstJobId = await submitJob(['a.jpg']);
    await waitUntil(() => standIn.tasks.startedRequests.length === 1);
    const secondJobId = await submitJob(['b.jpg']);
    await waitForJobEnd(firstJobId);
    expect(services.device.isKeptAwake).toBe(true);

    release();
    await waitForJobEnd(secondJobId);
    expect(services.device.isKeptAwake).toBe(false);
  });

  it('plays success for a completed job and warning for a failed one', async () => {
    const { submitJob, standIn, services } = await startRunner();
    standIn.tasks.nextOutcomes.push({}, { errorCode: 'INTERNAL' });

    await waitForJobEnd(await submitJob(['a.jpg']));
    await waitForJobEnd(await submitJob(['b.jpg']));

    await expect.poll(() => services.device.haptics).toEqual(['success', 'warning']);
  });

  it('reports no progress once the job has ended', async () => {
    const { submitJob } = await startRunner();

    await waitForJobEnd(await submitJob(['a.jpg']));

    expect(useProgressStore.getState()).toEqual({});
  });
});

describe('cancel', () => {
  it('aborts the uploads and starts no further one', async () => {
    const { submitJob, standIn, runner } = await startRunner();
    standIn.faults.holdStage('upload');
    const jobId = await submitJob(FIVE_NAMES);
    await waitUntil(() => standIn.countOpenRequests('upload') === 3);

    await runner.cancelJob(jobId);
    await waitUntil(() => standIn.countOpenRequests('upload') === 0);

    expect(requireJob(jobId).state).toBe('cancelled');
    expect(standIn.countRequests('upload')).toBe(3);
  });

  it('deletes the running tasks and keeps the finished output', async () => {
    const { submitJob, standIn, runner } = await startRunner();
    standIn.faults.holdStage('processing', 1);
    const jobId = await submitJob(['a.jpg', 'b.jpg', 'c.jpg']);
    await waitUntil(() => listItemOutcomes(jobId).sort().join() === 'done,processing,processing');

    await runner.cancelJob(jobId);
    await waitUntil(() => standIn.tasks.taskCount === 0);

    expect(listItemOutcomes(jobId).sort()).toEqual(['CANCELLED', 'CANCELLED', 'done']);
    expect(standIn.tasks.chargedUnits).toBe(1);
  });

  it('deletes a task whose start was still in flight', async () => {
    const { submitJob, standIn, runner } = await startRunner();
    const release = standIn.faults.holdStage('start');
    const jobId = await submitJob([], { tool: 'text_to_image', options: { prompt: 'A red fox', aspect: '1:1' } });
    await waitUntil(() => standIn.countOpenRequests('start') === 1);

    const cancellation = runner.cancelJob(jobId);
    release();
    await cancellation;

    expect(standIn.tasks.startedRequests).toHaveLength(1);
    expect(standIn.tasks.chargedUnits).toBe(0);
  });
});

describe('quota', () => {
  it('fails the remaining items after a 402 without uploading them', async () => {
    const { submitJob, standIn } = await startRunner();
    standIn.tasks.initialUsedUnits = 29;
    standIn.faults.holdStage('upload', 2);
    const names = Array.from({ length: 8 }, (_, index) => `${index}.jpg`);

    const job = await waitForJobEnd(await submitJob(names));

    expect(listItemOutcomes(job.id).sort()).toEqual([...Array<string>(7).fill('QUOTA'), 'done']);
    expect(standIn.countRequests('upload')).toBeLessThanOrEqual(5);
  });

  it('reports an exceeded quota once for a job', async () => {
    const { submitJob, standIn, events } = await startRunner();
    standIn.tasks.initialUsedUnits = 30;

    await waitForJobEnd(await submitJob(['a.jpg', 'b.jpg', 'c.jpg']));

    expect(events.filter(({ type }) => type === 'quotaExceeded')).toEqual([
      { type: 'quotaExceeded', requiredUnits: 3 },
    ]);
  });
});
