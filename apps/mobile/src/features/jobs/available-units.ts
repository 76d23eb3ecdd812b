import { computeRemainingUnits, type Quota } from '@pixmill/contract/quota';
import { computeUnitCost } from '@pixmill/contract/tools';

import { isItemWaiting, type Job } from './job';

/** Returns the remaining units of `quota`, less those that running jobs will use but have not been debited yet. */
export function computeAvailableUnits(quota: Quota, jobsById: Record<string, Job>): number {
  const reservedUnits = Object.values(jobsById).reduce(
    (sum, job) => sum + job.items.filter(isItemWaiting).length * computeUnitCost(job.tool, 1),
    0,
  );
  return Math.max(0, computeRemainingUnits(quota) - reservedUnits);
}
