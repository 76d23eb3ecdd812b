import { describe, expect, it } from 'vitest';

import { requireJob, startRunner, waitForJobEnd, waitUntil } from '../../../../../test/app/start-runner';
import { updateJobPreviews } from './job-previews';
import { useJobStore } from './job-store';
import { useProgressStore } from './progress-store';

describe('records', () => {
  it('restores a finished job after a restart without a request', async () => {
    const { submitJob, standIn, killApp, restartApp } = await startRunner();
    const { id } = await waitForJobEnd(await submitJob(['a.jpg']));
    await waitUntil(() => standIn.tasks.taskCount === 0);
    await killApp();
    standIn.requests.length = 0;

    await restartApp();

    expect(requireJob(id).items[0]?.output?.name).toBe('a.png');
    expect(standIn.requests).toEqual([]);
  });

  it('stores a version and only relative paths', async () => {
    const { submitJob, services, killApp } = await startRunner();
    const { id, items } = await waitForJobEnd(await submitJob(['a.jpg']));
    await killApp();

    const [record] = await services.jobRecords.listRecords();

    expect(JSON.parse(record?.value ?? '')).toMatchObject({
      version: 1,
      job: { items: [{ output: { path: `jobs/${id}/${items[0]?.id}.png` } }] },
    });
    expect(record?.value).not.toMatch(/"(file:)?\//);
  });

  it.each(['{"version":1,"job":', '{"version":1,"job":{"id":7}}', '{"version":2,"job":{}}'])(
    'skips and keeps the unreadable record %s, with the other jobs and the install id intact',
    async (value) => {
      const { submitJob, services, standIn, restartApp } = await startRunner();
      const firstJob = await waitForJobEnd(await submitJob(['a.jpg']));
      await services.jobRecords.putRecord({ id: 'unreadable', value });

      await restartApp();
      const secondJob = await waitForJobEnd(await submitJob(['b.jpg']));

      expect(useJobStore.getState().jobIds).toEqual([secondJob.id, firstJob.id]);
      expect(await services.jobRecords.listRecords()).toContainEqual({ id: 'unreadable', value });
      expect(new Set(standIn.requests.map(({ installId }) => installId)).size).toBe(1);
    },
  );

  it('removes a draft that a kill left behind, with its files', async () => {
    const { submitJob, services, killApp, restartApp } = await startRunner();
    const job = await waitForJobEnd(await submitJob(['a.jpg']));
    await killApp();
    await services.jobRecords.putRecord({
      id: job.id,
      value: JSON.stringify({ version: 1, job: { ...job, state: 'draft' } }),
    });

    await restartApp();

    expect(await services.jobRecords.listRecords()).toEqual([]);
    expect(await services.files.listDirectory('jobs')).toEqual([]);
  });

  it('changes neither the job store nor a record on progress', async () => {
    const { submitJob, services, standIn } = await startRunner();
    standIn.faults.holdStage('upload');
    const jobId = await submitJob(['a.jpg']);
    await updateJobPreviews(services, jobId);
    const [state, records] = [useJobStore.getState(), await services.jobRecords.listRecords()];

    await waitUntil(() => useProgressStore.getState()[jobId]?.[requireJob(jobId).items[0]?.id ?? '']?.fraction === 1);

    expect(useJobStore.getState()).toBe(state);
    expect(await services.jobRecords.listRecords()).toEqual(records);
  });

  it('keeps the jobIds array while a job runs', async () => {
    const { submitJob } = await startRunner();
    const jobId = await submitJob(['a.jpg', 'b.jpg']);
    const { jobIds } = useJobStore.getState();

    await waitForJobEnd(jobId);

    expect(useJobStore.getState().jobIds).toBe(jobIds);
  });
});

describe('deletion', () => {
  it('removes the record and the files of a failed job without a request', async () => {
    const { submitJob, services, standIn, runner } = await startRunner();
    standIn.faults.failNext('download', 'disconnect');
    const { id } = await waitForJobEnd(await submitJob(['a.jpg']));
    await updateJobPreviews(services, id);
    standIn.requests.length = 0;

    await runner.deleteJob(id);

    expect(await services.jobRecords.listRecords()).toEqual([]);
    expect(await services.files.listDirectory('jobs')).toEqual([]);
    expect(standIn.requests).toEqual([]);
  });

  it('cancels a running job first', async () => {
    const { submitJob, services, standIn, runner } = await startRunner();
    standIn.faults.holdStage('processing');
    const jobId = await submitJob(['a.jpg']);
    await waitUntil(() => standIn.countRequests('poll') > 0);

    await runner.deleteJob(jobId);

    expect(await services.jobRecords.listRecords()).toEqual([]);
    await expect.poll(() => services.files.listDirectory('jobs')).toEqual([]);
    expect([standIn.tasks.taskCount, standIn.tasks.chargedUnits]).toEqual([0, 0]);
  });
});
