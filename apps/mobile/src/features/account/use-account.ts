import { useIsFocused } from '@react-navigation/native';
import { type QueryClient, useQuery, useQueryClient } from '@tanstack/react-query';

import { QUOTA_QUERY_KEY } from '@/features/quota/use-quota';
import type { ApiClient } from '@/services/api-client';
import { useApi, useIdentity, useIsConnected } from '@/services/api-context';
import type { BillingService } from '@/services/billing-service';
import { hasLastFetchFailed, RECOVERY_INTERVAL_MS } from '@/services/query-recovery';
import { useServices } from '@/services/services-context';

import { type StoredAccount, useAccountStore } from './account-store';
import { fetchAccount } from './subscription';

interface AccountState {
  isSignedIn: boolean;
  /** The last known value; undefined while anonymous and until the server has answered once. */
  account: StoredAccount | undefined;
  hasFailed: boolean;
}

/** Stores the server's view of the account, and refetches the quota, whose limit depends on it. */
export async function refreshAccount(
  api: ApiClient,
  billing: BillingService,
  queryClient: QueryClient,
  signal?: AbortSignal,
): Promise<StoredAccount> {
  const { accessToken } = api.identity.store.getState();
  const account = await fetchAccount(api, billing, signal);
  // An answer that arrives after a sign-out or a newer request is out of date.
  if (signal?.aborted || api.identity.store.getState().accessToken !== accessToken) return account;
  const hasTierChanged = useAccountStore.getState().account?.subscriptionActive !== account.subscriptionActive;
  useAccountStore.setState({ account });
  if (hasTierChanged) {
    // invalidateQueries alone would join a first request that is still in flight and predates the change.
    await queryClient.cancelQueries({ queryKey: QUOTA_QUERY_KEY });
    await queryClient.invalidateQueries({ queryKey: QUOTA_QUERY_KEY });
  }
  return account;
}

/** Fetches only while the calling screen is focused. */
export function useAccount(): AccountState {
  const api = useApi();
  const { billing } = useServices();
  const queryClient = useQueryClient();
  const { accessToken } = useIdentity();
  const isConnected = useIsConnected();
  const isFocused = useIsFocused();
  const account = useAccountStore((state) => state.account);
  const isSignedIn = accessToken !== undefined;
  const query = useQuery({
    queryKey: ['account', accessToken],
    queryFn: ({ signal }) => refreshAccount(api, billing, queryClient, signal),
    enabled: isSignedIn && isConnected && isFocused,
    refetchInterval: ({ state }) => hasLastFetchFailed(state) && RECOVERY_INTERVAL_MS,
  });
  return { isSignedIn, account: isSignedIn ? account : undefined, hasFailed: hasLastFetchFailed(query) };
}
