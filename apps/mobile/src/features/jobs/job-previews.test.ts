import type { ToolRequest } from '@pixmill/contract/options';
import { expect, it } from 'vitest';

import { type RunnerContext, startRunner, waitForJobEnd, waitUntil } from '../../../../../test/app/start-runner';
import { updateJobPreviews } from './job-previews';
import { useJobStore } from './job-store';

/** Returns the names of the job's files without the item id, once the background work has ended. */
async function listJobFiles({ services }: RunnerContext, jobId: string): Promise<string[]> {
  const { items } = await waitForJobEnd(jobId);
  await updateJobPreviews(services, jobId);
  const names = await services.files.listDirectory(`jobs/${jobId}`);
  return names.map((name) => name.replace(items[0]?.id ?? '', 'item')).sort();
}

it('replaces the input of a finished item by a preview', async () => {
  const context = await startRunner();
  const jobId = await context.submitJob(['a.jpg']);

  await waitUntil(() => useJobStore.getState().jobsById[jobId]?.items[0]?.hasInputFile === false);

  expect(await listJobFiles(context, jobId)).toEqual(['item-preview.jpg', 'item-thumbnail.jpg', 'item.png']);
});

it('keeps the input of a failed item', async () => {
  const context = await startRunner();
  context.standIn.faults.failNext('upload', 'disconnect');

  expect(await listJobFiles(context, await context.submitJob(['a.jpg']))).toEqual([
    'item-input.jpg',
    'item-thumbnail.jpg',
  ]);
});

it('keeps the input of a missed target, so that its dimensions can be reduced', async () => {
  const context = await startRunner();
  context.standIn.tasks.nextOutcomes.push({ output: { notices: ['target_not_met'] } });
  const request: ToolRequest = { tool: 'compress', options: { mode: 'target', targetKB: 1, lossless: false } };

  expect(await listJobFiles(context, await context.submitJob(['a.jpg'], request))).toContain('item-input.jpg');
});

it('deletes the input of a cancelled item', async () => {
  const context = await startRunner();
  context.standIn.faults.holdStage('upload');
  const jobId = await context.submitJob(['a.jpg']);

  await context.runner.cancelJob(jobId);

  expect(await listJobFiles(context, jobId)).toEqual(['item-thumbnail.jpg']);
});

it('completes a job whose files the device cannot decode', async () => {
  const context = await startRunner();
  context.services.media.createThumbnail = () => Promise.reject(new Error('no decoder'));

  expect(await listJobFiles(context, await context.submitJob(['a.jpg']))).toEqual(['item.png']);
});
