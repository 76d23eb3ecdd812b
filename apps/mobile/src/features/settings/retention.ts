import { isJobActive, type Job } from '@/features/jobs/job';

const MS_PER_DAY = 86_400_000;

/** Returns the ids of the jobs that finished more than `retentionDays` before `nowMs`. */
export function listExpiredJobIds(jobs: readonly Job[], retentionDays: number | undefined, nowMs: number): string[] {
  if (retentionDays === undefined) return [];
  const cutoffMs = nowMs - retentionDays * MS_PER_DAY;
  return jobs.filter((job) => !isJobActive(job) && (job.finishedAt ?? job.createdAt) < cutoffMs).map((job) => job.id);
}
