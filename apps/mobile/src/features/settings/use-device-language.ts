import { useEffect } from 'react';

import { activateLanguage, i18n } from '@/i18n/i18n';
import { useServices } from '@/services/services-context';

import { getLanguage } from './get-language';

/** Follows the device's language on each return to the foreground: Android keeps the app running when it changes. */
export function useDeviceLanguage(): void {
  const { device } = useServices();
  useEffect(
    () =>
      device.subscribeToForeground((isForeground) => {
        const language = getLanguage(device);
        if (isForeground && language !== i18n.language) activateLanguage(language);
      }),
    [device],
  );
}
