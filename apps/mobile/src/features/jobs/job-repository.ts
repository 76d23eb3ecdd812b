import { z } from 'zod';

import type { Services } from '@/services/services';

import { type Job, type JobItem, jobSchema } from './job';
import { getJob, useJobStore } from './job-store';
import { Semaphore } from './semaphore';

const RECORD_VERSION = 1;
const recordSchema = z.object({ version: z.literal(RECORD_VERSION), job: jobSchema });

type JobStorage = Pick<Services, 'files' | 'jobRecords'>;

// Record writes run in order, so that an older value never replaces a newer one or restores a deleted job.
const recordLock = new Semaphore(1);
const storedJobs = new WeakSet<Job>();

export function getJobDirectory(jobId: string): string {
  return `jobs/${jobId}`;
}

function parseRecord(value: string): Job | undefined {
  try {
    return recordSchema.parse(JSON.parse(value)).job;
  } catch {
    return undefined;
  }
}

function addToStore(jobs: Job[]): void {
  useJobStore.setState((state) => {
    const jobsById = { ...Object.fromEntries(jobs.map((job) => [job.id, job])), ...state.jobsById };
    const sortedJobs = Object.values(jobsById).sort((first, second) => second.createdAt - first.createdAt);
    return { jobsById, jobIds: sortedJobs.map((job) => job.id) };
  });
}

async function writeRecord({ jobRecords }: JobStorage, job: Job): Promise<void> {
  await jobRecords.putRecord({ id: job.id, value: JSON.stringify({ version: RECORD_VERSION, job }) });
  storedJobs.add(job);
}

/** The files go first: a record without files can be deleted again, but files without a record would stay forever. */
async function deleteStoredJob({ files, jobRecords }: JobStorage, jobId: string): Promise<void> {
  await files.deletePath(getJobDirectory(jobId));
  await recordLock.run(() => jobRecords.deleteRecord(jobId));
}

/** Fills the store. A record that is damaged or has another version is skipped and left as it is, with its files. */
export async function loadJobs(storage: JobStorage): Promise<void> {
  const records = await storage.jobRecords.listRecords();
  const jobs = records.flatMap((record) => parseRecord(record.value) ?? []);
  addToStore(jobs.filter((job) => job.state !== 'draft'));
  // A draft remains only if the app was killed while it copied the job's files.
  const drafts = jobs.filter((job) => job.state === 'draft');
  await Promise.allSettled(drafts.map((job) => deleteStoredJob(storage, job.id)));
}

/** Stores `job` once `writeFiles` has filled its directory. If either fails, nothing of the job remains. */
export async function addJob(storage: JobStorage, job: Job, writeFiles: () => Promise<void>): Promise<void> {
  try {
    await recordLock.run(() => writeRecord(storage, { ...job, state: 'draft' }));
    await writeFiles();
    await recordLock.run(() => writeRecord(storage, job));
  } catch (error) {
    await deleteStoredJob(storage, job.id);
    throw error;
  }
  addToStore([job]);
}

/** Changes the store at once, and resolves when the record holds the change. Does nothing for a deleted job. */
export async function updateJob(storage: JobStorage, jobId: string, update: (job: Job) => Job): Promise<void> {
  const job = getJob(jobId);
  if (!job) return;
  useJobStore.setState(({ jobsById }) => ({ jobsById: { ...jobsById, [jobId]: update(job) } }));
  await recordLock.run(async () => {
    const latestJob = getJob(jobId);
    if (latestJob && !storedJobs.has(latestJob)) await writeRecord(storage, latestJob);
  });
}

export function patchItems(job: Job, itemIds: string[], patch: Partial<JobItem>): Job {
  return { ...job, items: job.items.map((item) => (itemIds.includes(item.id) ? { ...item, ...patch } : item)) };
}

/** Removes the jobs from the store at once, then deletes their files and records. A failure restores the rest. */
export async function removeJobs(storage: JobStorage, jobIds: string[]): Promise<void> {
  const jobs = jobIds.flatMap((jobId) => getJob(jobId) ?? []);
  const removedIds = new Set(jobIds);
  useJobStore.setState((state) => ({
    jobIds: state.jobIds.filter((jobId) => !removedIds.has(jobId)),
    jobsById: Object.fromEntries(Object.entries(state.jobsById).filter(([jobId]) => !removedIds.has(jobId))),
  }));
  for (const [index, job] of jobs.entries()) {
    try {
      await deleteStoredJob(storage, job.id);
    } catch (error) {
      addToStore(jobs.slice(index));
      throw error;
    }
  }
}
