import { getOutputs, isInputReplaced, type Job, sumJobSizes } from '@/features/jobs/job';

export type HistoryEntry =
  { type: 'heading'; key: string; date: Date } | { type: 'job'; key: string; isFirst: boolean; isLast: boolean };

/** Returns the rows of the list for `jobs`, newest first, with a heading before each local calendar day. */
export function listHistoryEntries(jobs: readonly Pick<Job, 'id' | 'createdAt'>[]): HistoryEntry[] {
  const days = jobs.map(({ createdAt }) => new Date(createdAt).toDateString());
  return jobs.flatMap(({ id, createdAt }, index): HistoryEntry[] => {
    const row = {
      type: 'job',
      key: id,
      isFirst: days[index] !== days[index - 1],
      isLast: days[index] !== days[index + 1],
    } as const;
    return row.isFirst ? [{ type: 'heading', key: `day-${days[index]}`, date: new Date(createdAt) }, row] : [row];
  });
}

/** Returns how many local calendar days `date` lies before `now`. */
export function countDaysAgo(date: Date, now: Date): number {
  const [day = 0, today = 0] = [date, now].map((value) =>
    Date.UTC(value.getFullYear(), value.getMonth(), value.getDate()),
  );
  return (today - day) / 86_400_000;
}

export function computeTotals(jobs: readonly Job[]): { savedBytes: number; outputCount: number } {
  const totals = { savedBytes: 0, outputCount: 0 };
  for (const job of jobs) {
    const { inputBytes, outputBytes } = sumJobSizes(job);
    if (isInputReplaced(job)) totals.savedBytes += Math.max(0, inputBytes - outputBytes);
    totals.outputCount += getOutputs(job).length;
  }
  return totals;
}
