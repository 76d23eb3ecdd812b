import type { TFunction } from 'i18next';

import type { Job } from './job';

/** Names a conversion by its target format, and any other job by its tool. */
export function getJobTitle(t: TFunction, job: Job): string {
  return job.tool === 'convert'
    ? t('convert.submit', { format: job.options.format.toUpperCase() })
    : t(`tools.${job.tool}.name`);
}
