import { type Language, matchLanguage } from '@pixmill/contract/languages';

import type { DeviceService } from '@/services/device-service';

import { useSettingsStore } from './settings-store';

/** Returns the language chosen in Settings, or else the closest to the device's. */
export function getLanguage(device: DeviceService): Language {
  return useSettingsStore.getState().language ?? matchLanguage(device.getLanguageTags());
}
