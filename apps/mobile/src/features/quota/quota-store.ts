import { type Quota, quotaSchema } from '@pixmill/contract/quota';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ApiClient } from '@/services/api-client';

const storedStateSchema = z.object({ quota: quotaSchema });

/** The last quota that the server reported. It is persisted so that a start without a connection still shows it. */
export const useQuotaStore = create<{ quota?: Quota }>()(
  persist(() => ({}), {
    name: 'quota',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (storedState, state) => ({ ...storedStateSchema.safeParse(storedState).data, ...state }),
  }),
);

export async function fetchQuota(api: ApiClient, signal?: AbortSignal): Promise<Quota> {
  const quota = await api.getQuota(signal);
  useQuotaStore.setState({ quota });
  return quota;
}
