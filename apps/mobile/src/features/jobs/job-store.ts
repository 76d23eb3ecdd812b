import { create } from 'zustand';

import type { Job } from './job';

interface JobState {
  /** False until the stored records have been read. */
  isLoaded: boolean;
  /** Newest first. The array changes only when a job is added or deleted. */
  jobIds: string[];
  /** A job changes when its state or an item's state does. Progress is in `useProgressStore`. */
  jobsById: Record<string, Job>;
}

/** The jobs in memory. Only job-repository.ts writes to it. */
export const useJobStore = create<JobState>(() => ({ isLoaded: false, jobIds: [], jobsById: {} }));

export function getJob(jobId: string): Job | undefined {
  return useJobStore.getState().jobsById[jobId];
}

export function useJob(jobId: string): Job | undefined {
  return useJobStore((state) => state.jobsById[jobId]);
}
