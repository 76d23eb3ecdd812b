import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Screen } from '@/components/layout/screen';
import { isJobActive } from '@/features/jobs/job';
import { getJobTitle } from '@/features/jobs/job-title';
import { useJobRoute } from '@/features/jobs/use-job-route';
import type { RootScreenProps } from '@/navigation/routes';

import { EmptyResult } from './empty-result';
import { OutputResult } from './output-result';

/** Reads only local files, so it works offline and makes no request. */
export function ResultScreen({ route }: RootScreenProps<'Result'>): ReactElement {
  const { t } = useTranslation();
  const job = useJobRoute(route.params.jobId, 'Result');
  const [selectedItemId, setSelectedItemId] = useState<string>();
  // The screen is on its way out after Delete or Retry.
  if (!job || isJobActive(job)) return <Screen title={job ? getJobTitle(t, job) : t('result.files')} />;

  const item = job.items.find(({ id }) => id === selectedItemId) ?? job.items.find(({ output }) => output);
  if (!item?.output) return <EmptyResult job={job} />;
  return <OutputResult job={job} item={item} output={item.output} onSelectItem={setSelectedItemId} />;
}
