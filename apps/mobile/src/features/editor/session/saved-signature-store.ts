import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { signatureSchema } from '../model/marks';

const savedSignatureSchema = z.object({ signature: signatureSchema.optional() });

/** The last signature that the user chose to keep. It never leaves the device. */
export const useSavedSignatureStore = create<z.infer<typeof savedSignatureSchema>>()(
  persist(() => ({}), {
    name: 'saved-signature',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    merge: (stored, current) => savedSignatureSchema.safeParse(stored).data ?? current,
  }),
);
