import type { Query } from '@tanstack/react-query';

/** How often a focused screen repeats a failed query. */
export const RECOVERY_INTERVAL_MS = 3000;

/** Unlike `isError`, this stays true during the next attempt. */
export function hasLastFetchFailed(state: Pick<Query['state'], 'errorUpdatedAt' | 'dataUpdatedAt'>): boolean {
  return state.errorUpdatedAt > state.dataUpdatedAt;
}
