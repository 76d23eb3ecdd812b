import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/screen';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Divider } from '@/components/ui/divider';
import { Text } from '@/components/ui/text';
import { useFormatters } from '@/i18n/use-formatters';
import type { RootScreenProps } from '@/navigation/routes';

import { ITEM_TEXT_INSET } from './item-row';
import { getThumbnailPath, isCombinedPdf } from './job';
import { JobBackdrop } from './job-backdrop';
import { useJobRunner } from './job-runner-context';
import { getJobTitle } from './job-title';
import { ProgressRow } from './progress-row';
import { ProgressSummary } from './progress-summary';
import { useJobRoute } from './use-job-route';

export function JobProgressScreen({ route }: RootScreenProps<'JobProgress'>): ReactElement {
  const { t } = useTranslation();
  const { formatBytes, joinDetails } = useFormatters();
  const runner = useJobRunner();
  const job = useJobRoute(route.params.jobId, 'JobProgress');
  if (!job) return <Screen title={t('jobs.progress')} />;

  const inputBytes = job.items.reduce((sum, { input }) => sum + (input?.sizeBytes ?? 0), 0);
  return (
    <Screen
      title={getJobTitle(t, job)}
      subtitle={
        inputBytes > 0
          ? joinDetails(t('common.fileCount', { count: job.items.length }), formatBytes(inputBytes))
          : undefined
      }
      backdrop={<JobBackdrop thumbnailPath={getThumbnailPath(job)} />}
      preview={<ProgressSummary job={job} />}
      footer={<Button label={t('common.cancel')} variant="surface" onPress={() => void runner.cancelJob(job.id)} />}
    >
      <Card isList>
        {job.items.map((item, index) => (
          <Fragment key={item.id}>
            {index > 0 && <Divider startInset={ITEM_TEXT_INSET} />}
            <ProgressRow jobId={job.id} tool={job.tool} item={item} isRetryable={!isCombinedPdf(job)} />
          </Fragment>
        ))}
      </Card>
      <Text variant="caption" color="textSecondary" isCentered>
        {t('jobs.keepOpen')}
      </Text>
    </Screen>
  );
}
