import { create } from 'zustand';

import type { JobItem } from './job';

export interface ItemProgress {
  state: JobItem['state'];
  /** The completed fraction of `state`, from 0 to 1. */
  fraction: number;
}

type JobProgress = Record<string, ItemProgress>;

/** The part of an item's whole progress that each state covers. */
const STATE_SPANS: Record<JobItem['state'], [start: number, end: number]> = {
  queued: [0, 0],
  uploading: [0, 0.45],
  processing: [0.45, 0.85],
  downloading: [0.85, 1],
  done: [1, 1],
  failed: [1, 1],
};

/**
 * The progress of the running jobs, by job id and item id. It is separate from the job store and never persisted, so
 * that a progress event neither renders History nor writes a record.
 */
export const useProgressStore = create<Record<string, JobProgress>>(() => ({}));

function roundToPercent(fraction: number): number {
  return Math.round(fraction * 100) / 100;
}

export function setItemProgress(jobId: string, itemId: string, { state, fraction }: ItemProgress): void {
  const progress = { state, fraction: roundToPercent(fraction) };
  useProgressStore.setState((jobs) => ({ [jobId]: { ...jobs[jobId], [itemId]: progress } }));
}

export function clearJobProgress(jobId: string): void {
  useProgressStore.setState((jobs) => Object.fromEntries(Object.entries(jobs).filter(([id]) => id !== jobId)), true);
}

function computeMeanProgress(items: ItemProgress[]): number | undefined {
  if (items.length === 0) return undefined;
  const total = items.reduce((sum, { state, fraction }) => {
    const [start, end] = STATE_SPANS[state];
    return sum + start + (end - start) * fraction;
  }, 0);
  return roundToPercent(total / items.length);
}

/** Returns the progress of all running jobs from 0 to 1, or undefined if none runs. */
export function useActiveProgress(): number | undefined {
  return useProgressStore((jobs) => computeMeanProgress(Object.values(jobs).flatMap((items) => Object.values(items))));
}

/** Returns the progress of one job from 0 to 1, or undefined if it does not run. */
export function useJobProgress(jobId: string): number | undefined {
  return useProgressStore((jobs) => computeMeanProgress(Object.values(jobs[jobId] ?? {})));
}

/** Returns the completed fraction of the item's current state. */
export function useItemFraction(jobId: string, itemId: string): number {
  return useProgressStore((jobs) => jobs[jobId]?.[itemId]?.fraction ?? 0);
}
