import { accountSchema } from '@pixmill/contract/account';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

const storedAccountSchema = accountSchema.extend({
  /** Absent if this device's store does not hold the subscription. */
  willRenew: z.boolean().optional(),
});
const storedStateSchema = z.object({ account: storedAccountSchema });

export type StoredAccount = z.infer<typeof storedAccountSchema>;

/** The last account that the server reported. It is persisted so that Account shows it without a connection. */
export const useAccountStore = create<{ account?: StoredAccount }>()(
  persist(() => ({}), {
    name: 'account',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (storedState, state) => ({ ...storedStateSchema.safeParse(storedState).data, ...state }),
  }),
);

export function forgetAccount(): void {
  useAccountStore.setState({ account: undefined });
}
