import { useEffect } from 'react';

import { useDeleteJobs } from '@/features/history/use-delete-jobs';
import { useJobStore } from '@/features/jobs/job-store';

import { listExpiredJobIds } from './retention';
import { useSettingsStore } from './settings-store';

export function getExpiredJobIds(retentionDays: number | undefined): string[] {
  return listExpiredJobIds(Object.values(useJobStore.getState().jobsById), retentionDays, Date.now());
}

/** Deletes the expired jobs once the records have loaded, and whenever the setting changes. */
export function useRetentionCleanup(): void {
  const deleteJobs = useDeleteJobs();
  const isLoaded = useJobStore((state) => state.isLoaded);
  const retentionDays = useSettingsStore((state) => state.retentionDays);
  useEffect(() => {
    const jobIds = getExpiredJobIds(retentionDays);
    if (jobIds.length > 0) deleteJobs(jobIds);
  }, [deleteJobs, isLoaded, retentionDays]);
}
