import { useIsConnected } from '@/services/api-context';

import { useQuota } from './use-quota';

/** Returns whether a job can be submitted. While `unreachable`, the focused screen polls until the server answers. */
export function useServerStatus(): 'online' | 'offline' | 'unreachable' {
  const isConnected = useIsConnected();
  const { isStale } = useQuota();
  if (!isConnected) return 'offline';
  return isStale ? 'unreachable' : 'online';
}
