import type { TFunction } from 'i18next';

import {
  getFailedItems,
  getOutputs,
  getPrompt,
  isCombinedPdf,
  isJobActive,
  type Job,
  sumJobSizes,
} from '@/features/jobs/job';
import { getJobTitle } from '@/features/jobs/job-title';
import { getDimensions } from '@/features/picker/get-dimensions';
import { type Formatters, isolateText } from '@/i18n/formatters';
import type { ColorName } from '@/theme/tokens';

interface JobDescription {
  title: string;
  detail: string;
  status: { label: string; color: ColorName };
}

function getDetail(job: Job, t: TFunction, formatters: Formatters): string {
  const count = job.items.length;
  const dimensions = getDimensions(getOutputs(job)[0]);
  const prompt = getPrompt(job);
  if (prompt !== undefined) return t('history.prompt', { prompt: isolateText(prompt) });
  if (job.tool === 'video_gif') return formatters.formatSeconds(job.options.endMs - job.options.startMs);
  if (isCombinedPdf(job)) return t('history.pageCount', { count });
  if ((job.tool === 'resize' || job.tool === 'editor') && count === 1 && dimensions)
    return formatters.formatDimensions(dimensions);
  return t('common.fileCount', { count });
}

function getStatus(job: Job, t: TFunction, formatters: Formatters): JobDescription['status'] {
  if (isJobActive(job)) return { label: t('history.running'), color: 'accent' };
  if (job.state === 'cancelled') return { label: t('history.cancelled'), color: 'textSecondary' };
  if (job.state === 'failed') return { label: t('history.failed'), color: 'danger' };
  if (job.state === 'partial')
    return { label: t('history.failedCount', { count: getFailedItems(job).length }), color: 'danger' };
  const { inputBytes, outputBytes } = sumJobSizes(job);
  if (job.tool === 'compress' && outputBytes < inputBytes)
    return { label: formatters.formatChange(inputBytes, outputBytes), color: 'success' };
  return { label: formatters.formatBytes(outputBytes), color: 'textSecondary' };
}

/** Returns the texts of a job's row in History. */
export function describeJob(job: Job, t: TFunction, formatters: Formatters): JobDescription {
  return {
    title: getJobTitle(t, job),
    detail: getDetail(job, t, formatters),
    status: getStatus(job, t, formatters),
  };
}
