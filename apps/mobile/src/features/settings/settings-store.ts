import { LANGUAGES } from '@pixmill/contract/languages';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

export const THEMES = ['system', 'light', 'dark'] as const;
export const RETENTION_DAYS = [7, 30] as const;

// Each field has its own default, so that one unreadable value does not reset the others.
const settingsSchema = z.object({
  theme: z.enum(THEMES).catch('system'),
  /** Undefined follows the device. */
  language: z.enum(LANGUAGES).optional().catch(undefined),
  /** Undefined keeps results forever. */
  retentionDays: z.literal(RETENTION_DAYS).optional().catch(undefined),
  /** The layout direction for which the app last reloaded. */
  requestedDirection: z.enum(['ltr', 'rtl']).optional().catch(undefined),
});

export type Settings = z.infer<typeof settingsSchema>;

const STORAGE_KEY = 'settings';

export const useSettingsStore = create<Settings>()(
  persist(() => settingsSchema.parse({}), {
    name: STORAGE_KEY,
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
    skipHydration: true,
    merge: (storedSettings, settings) => settingsSchema.safeParse(storedSettings).data ?? settings,
  }),
);

/** Resolves once earlier changes are on disk: AsyncStorage runs its operations in order. */
export async function flushSettings(): Promise<void> {
  await AsyncStorage.getItem(STORAGE_KEY);
}
