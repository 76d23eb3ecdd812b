import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import type { ToolRequest } from '@pixmill/contract/options';
import { onTestFinished, vi } from 'vitest';

import { isJobActive, type Job } from '@/features/jobs/job';
import { updateJobPreviews } from '@/features/jobs/job-previews';
import { getJob, useJobStore } from '@/features/jobs/job-store';
import { type JobEvent, JobRunner } from '@/features/jobs/runner/job-runner';
import type { InputFile } from '@/features/picker/input-file';
import { ApiClient } from '@/services/api-client';

import { type StandIn, startStandIn } from '../stand-in/start-stand-in';
import { createTestServices, type TestServices } from './create-test-services';

const JPEG_SIGNATURE = Buffer.from([0xff, 0xd8, 0xff]);

export const CONVERT_REQUEST: ToolRequest = { tool: 'convert', options: { format: 'png' } };

export interface RunnerContext {
  standIn: StandIn;
  services: TestServices;
  /** Replaced by `restartApp`. */
  runner: JobRunner;
  events: JobEvent[];
  /** Submits one input for each name. An input's bytes are a JPEG signature followed by its name. */
  submitJob(names: string[], request?: ToolRequest, itemRequests?: ToolRequest[]): Promise<string>;
  /** Stops the runner and forgets everything that is only in memory. */
  killApp(): Promise<void>;
  restartApp(): Promise<void>;
}

export function waitUntil(condition: () => unknown): Promise<unknown> {
  return vi.waitUntil(condition, { timeout: 30_000, interval: 5 });
}

export function requireJob(jobId: string): Job {
  const job = getJob(jobId);
  if (!job) throw new Error(`job ${jobId} is not in the store`);
  return job;
}

export async function waitForJobEnd(jobId: string): Promise<Job> {
  await waitUntil(() => !isJobActive(requireJob(jobId)));
  return requireJob(jobId);
}

/** Returns each item's error code, or its state if it has none. */
export function listItemOutcomes(jobId: string): string[] {
  return requireJob(jobId).items.map((item) => item.errorCode ?? item.state);
}

/** Makes `vi.advanceTimersByTime` available for the current test, while sockets and short timers keep running. */
export function enableTimeControl(): void {
  vi.useFakeTimers({ toFake: ['setTimeout', 'clearTimeout', 'Date'], shouldAdvanceTime: true });
  onTestFinished(() => void vi.useRealTimers());
}

/** Starts the job runner of a fresh installation against the API stand-in, for the current test. */
export async function startRunner(): Promise<RunnerContext> {
  const standIn = await startStandIn();
  const storageDirectory = await mkdtemp(join(tmpdir(), 'pixmill-runner-'));
  const services = createTestServices(standIn.url, storageDirectory);
  const events: JobEvent[] = [];

  async function launchRunner(): Promise<JobRunner> {
    const runner = new JobRunner(services, new ApiClient(services));
    runner.subscribe((event) => events.push(event));
    await runner.start();
    return runner;
  }

  async function createInput(name: string): Promise<InputFile> {
    const id = services.device.createId();
    const bytes = Buffer.concat([JPEG_SIGNATURE, Buffer.from(name)]);
    await mkdir(join(storageDirectory, 'inputs'), { recursive: true });
    await writeFile(join(storageDirectory, 'inputs', id), bytes);
    return { id, path: `inputs/${id}`, name, format: 'jpg', sizeBytes: bytes.length };
  }

  const context: RunnerContext = {
    standIn,
    services,
    events,
    runner: await launchRunner(),
    submitJob: async (names, request = CONVERT_REQUEST, itemRequests) =>
      context.runner.submitJob(request, await Promise.all(names.map(createInput)), itemRequests),
    async killApp() {
      context.runner.stop();
      // A real kill also ends the background work on previews.
      await Promise.all(useJobStore.getState().jobIds.map((jobId) => updateJobPreviews(services, jobId)));
      useJobStore.setState(useJobStore.getInitialState());
    },
    async restartApp() {
      await context.killApp();
      context.runner = await launchRunner();
    },
  };
  onTestFinished(async () => {
    await context.killApp();
    await standIn.stop();
    await rm(storageDirectory, { recursive: true, force: true, maxRetries: 3 });
  });
  return context;
}
