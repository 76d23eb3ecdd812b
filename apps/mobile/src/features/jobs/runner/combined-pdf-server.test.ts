import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';

import { importInputs } from '@/features/picker/import-inputs';
import { ApiClient } from '@/services/api-client';

import { createTestServices } from '../../../../../../test/app/create-test-services';
import { createExternalFile } from '../../../../../../test/app/fake-picker-service';
import { listItemOutcomes, waitForJobEnd } from '../../../../../../test/app/start-runner';
import { createPng, createTruncatedJpeg } from '../../../../../../test/support/sample-images';
import { startTestServer, type TestServer } from '../../../../../../test/support/test-server';
import { getOutputs } from '../job';
import { updateJobPreviews } from '../job-previews';
import { JobRunner } from './job-runner';

const PAGE_WIDTHS = [30, 10, 20];

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

it.each([0, 2])(
  'makes the whole PDF, charged once, on Retry after the server refused page index %i',
  async (failedPageIndex) => {
    const directory = await mkdtemp(join(tmpdir(), 'pixmill-runner-'));
    const services = createTestServices(server.url, directory);
    const api = new ApiClient(services);
    const runner = new JobRunner(services, api);
    onTestFinished(async () => {
      runner.stop();
      await rm(directory, { recursive: true, force: true, maxRetries: 3 });
    });
    await runner.start();
    const pickedFiles = await Promise.all(
      PAGE_WIDTHS.map(async (width, index) => {
        const path = join(directory, `page-${index}`);
        await writeFile(path, await (index === failedPageIndex ? createTruncatedJpeg() : createPng(width)));
        return createExternalFile(path);
      }),
    );
    const { inputs } = await importInputs(services, pickedFiles, { maxCount: PAGE_WIDTHS.length });
    const jobId = await runner.submitJob(
      { tool: 'pdf', options: { pageSize: 'a4', orientation: 'auto', marginMm: 10, combine: true, order: [] } },
      inputs,
    );
    const failedItem = (await waitForJobEnd(jobId)).items[failedPageIndex];
    expect(listItemOutcomes(jobId).indexOf('CORRUPT_FILE')).toBe(failedPageIndex);
    // The next upload of the page is intact, as after damage in transit.
    await writeFile(join(directory, failedItem?.input?.path ?? ''), await createPng(PAGE_WIDTHS[failedPageIndex]));

    runner.retryJob(jobId);

    const [output] = getOutputs(await waitForJobEnd(jobId));
    await updateJobPreviews(services, jobId);
    const pdf = await readFile(join(directory, output?.path ?? ''), 'latin1');
    expect(pdf.match(/\/Width \d+/g)).toEqual(['/Width 30', '/Width 10', '/Width 20']);
    expect((await api.getQuota()).usedToday).toBe(3);
  },
);
