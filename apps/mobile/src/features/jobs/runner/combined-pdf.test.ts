import type { ToolRequest } from '@pixmill/contract/options';
import { expect, it } from 'vitest';

import {
  listItemOutcomes,
  type RunnerContext,
  startRunner,
  waitForJobEnd,
  waitUntil,
} from '../../../../../../test/app/start-runner';
import { getOutputs, type Job } from '../job';

const PAGE_NAMES = ['c.jpg', 'a.jpg', 'd.jpg', 'b.jpg'];

function createPdfRequest(combine: boolean): ToolRequest {
  return { tool: 'pdf', options: { pageSize: 'a4', orientation: 'auto', marginMm: 10, combine, order: [] } };
}

/** The stand-in's PDF is the concatenation of its uploads, and each upload contains its own name. */
async function readPageNames({ services }: RunnerContext, job: Job): Promise<string[] | null> {
  const bytes = await services.files.readBytes(getOutputs(job)[0]?.path ?? '', 0, 1000);
  return Buffer.from(bytes)
    .toString('latin1')
    .match(/\w\.jpg/g);
}

it('makes one PDF with the pages in input order, named after the first', async () => {
  const context = await startRunner();

  const job = await waitForJobEnd(await context.submitJob(PAGE_NAMES, createPdfRequest(true)));

  expect(getOutputs(job).map(({ name }) => name)).toEqual(['c.pdf']);
  expect(await readPageNames(context, job)).toEqual(['c.jpg', 'a.jpg', 'd.jpg', 'b.jpg']);
});

it('makes one PDF for each image if combine is false', async () => {
  const { submitJob } = await startRunner();

  const job = await waitForJobEnd(await submitJob(['a.jpg', 'b.jpg'], createPdfRequest(false)));

  expect(getOutputs(job).map(({ name }) => name)).toEqual(['a.pdf', 'b.pdf']);
});

it('starts no task if one upload fails', async () => {
  const { submitJob, standIn } = await startRunner();
  standIn.faults.failNext('upload', undefined, 'disconnect');

  const job = await waitForJobEnd(await submitJob(PAGE_NAMES, createPdfRequest(true)));

  expect(job.state).toBe('failed');
  expect(listItemOutcomes(job.id).filter((outcome) => outcome !== 'OTHER_PAGE_FAILED')).toEqual(['NETWORK']);
  expect(standIn.countRequests('start')).toBe(0);
});

it('sends only the failed upload on Retry', async () => {
  const context = await startRunner();
  context.standIn.faults.failNext('upload', undefined, 'disconnect');
  const { id } = await waitForJobEnd(await context.submitJob(PAGE_NAMES, createPdfRequest(true)));

  context.runner.retryJob(id);

  expect(await readPageNames(context, await waitForJobEnd(id))).toEqual(['c.jpg', 'a.jpg', 'd.jpg', 'b.jpg']);
  expect(context.standIn.countRequests('upload')).toBe(5);
});

it.each([0, 2])('names the unreadable page at index %i and sends only that page on Retry', async (failedPageIndex) => {
  const context = await startRunner();
  context.standIn.tasks.nextOutcomes.push({ errorCode: 'CORRUPT_FILE', failedPageIndex });
  const { id } = await waitForJobEnd(await context.submitJob(PAGE_NAMES, createPdfRequest(true)));
  expect(listItemOutcomes(id).indexOf('CORRUPT_FILE')).toBe(failedPageIndex);

  context.runner.retryJob(id);

  expect(await readPageNames(context, await waitForJobEnd(id))).toEqual(['c.jpg', 'a.jpg', 'd.jpg', 'b.jpg']);
  expect(context.standIn.countRequests('upload')).toBe(5);
});

it('makes no PDF if the app restarts after one page has failed', async () => {
  const { submitJob, standIn, restartApp } = await startRunner();
  standIn.faults.failNext('upload', 'disconnect');
  const release = standIn.faults.holdStage('upload', 1);
  const jobId = await submitJob(PAGE_NAMES, createPdfRequest(true));
  await waitUntil(() => listItemOutcomes(jobId).includes('NETWORK'));

  await restartApp();
  release();

  expect((await waitForJobEnd(jobId)).state).toBe('failed');
  expect(standIn.countRequests('start')).toBe(0);
});
