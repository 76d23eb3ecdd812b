import { computeRemainingUnits, type Quota } from '@pixmill/contract/quota';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { useApi, useIdentity, useIsConnected } from '@/services/api-context';
import { hasLastFetchFailed, RECOVERY_INTERVAL_MS } from '@/services/query-recovery';

import { fetchQuota, useQuotaStore } from './quota-store';

const REFRESH_INTERVAL_MS = 60_000;

export const QUOTA_QUERY_KEY = ['quota'];

interface QuotaState {
  /** The last known value; undefined until the server has answered once on this install. */
  quota: Quota | undefined;
  remainingUnits: number | undefined;
  /** True while the device is offline or the last request failed. */
  isStale: boolean;
}

/** Fetches only while the calling screen is focused, so that History, Settings and Result make no request. */
export function useQuota(): QuotaState {
  const api = useApi();
  const { accessToken } = useIdentity();
  const isConnected = useIsConnected();
  const isFocused = useIsFocused();
  const quota = useQuotaStore((state) => state.quota);
  const query = useQuery({
    queryKey: [...QUOTA_QUERY_KEY, accessToken],
    queryFn: ({ signal }) => fetchQuota(api, signal),
    enabled: isConnected && isFocused,
    refetchInterval: ({ state }) => (hasLastFetchFailed(state) ? RECOVERY_INTERVAL_MS : REFRESH_INTERVAL_MS),
  });

  return {
    quota,
    remainingUnits: quota && computeRemainingUnits(quota),
    isStale: !isConnected || hasLastFetchFailed(query),
  };
}
