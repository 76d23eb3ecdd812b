import { useCallback } from 'react';

import { showToast } from '@/components/ui/toast';
import { useJobRunner } from '@/features/jobs/job-runner-context';
import { i18n } from '@/i18n/i18n';

/** Returns a function that deletes jobs with their files and reports a failure to the user. */
export function useDeleteJobs(): (jobIds: string[]) => void {
  const runner = useJobRunner();
  return useCallback(
    (jobIds) => {
      runner.deleteJobs(jobIds).catch(() => showToast(i18n.t('history.deleteFailed'), 'error'));
    },
    [runner],
  );
}
