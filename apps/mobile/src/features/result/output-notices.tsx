import type { Notice } from '@pixmill/contract/tasks';
import { computeUnitCost } from '@pixmill/contract/tools';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/banner';
import { canReduceDimensions, type Job, type JobItem } from '@/features/jobs/job';
import { useSubmitJob } from '@/features/jobs/use-submit-job';
import { useIsConnected } from '@/services/api-context';

/** The notices that a smaller picture would resolve. */
const TARGET_NOTICES: Notice[] = ['target_not_met', 'low_quality'];
const WARNING_NOTICES: Notice[] = [...TARGET_NOTICES, 'animation_dropped', 'dpi_unsupported'];

/** Explains the notices of one output. "Location removed" is a detail of the size card instead. */
export function OutputNotices({ job, item }: { job: Job; item: JobItem }): ReactElement {
  const { t } = useTranslation();
  const submitJob = useSubmitJob();
  const isConnected = useIsConnected();
  const allNotices = item.output?.notices ?? [];
  // A missed target implies the lowest quality, and "It fits your target" would be wrong.
  const notices = allNotices
    .filter((notice) => notice !== 'location_removed')
    .filter((notice) => notice !== 'low_quality' || !allNotices.includes('target_not_met'));

  const affectedInputs = job.items
    .filter((candidate) => canReduceDimensions(job, candidate))
    .flatMap(({ input }) => input ?? []);

  /** Compresses every affected file of the job again, as a new job. */
  function reduceDimensions(): void {
    if (job.tool !== 'compress') return;
    void submitJob({ tool: 'compress', options: { ...job.options, allowDownscale: true } }, affectedInputs);
  }

  const cost = t('common.unitCount', { count: computeUnitCost('compress', affectedInputs.length) });
  const reduceAction =
    isConnected && canReduceDimensions(job, item)
      ? {
          label: t('notices.reduceDimensions'),
          detail: cost,
          onPress: reduceDimensions,
        }
      : undefined;
  return (
    <>
      {notices.map((notice) => (
        <Banner
          key={notice}
          icon={WARNING_NOTICES.includes(notice) ? TriangleAlert : Info}
          tone={WARNING_NOTICES.includes(notice) ? 'warning' : 'neutral'}
          title={t(`notices.${notice}.title`)}
          description={t(`notices.${notice}.description`)}
          action={TARGET_NOTICES.includes(notice) ? reduceAction : undefined}
        />
      ))}
    </>
  );
}
