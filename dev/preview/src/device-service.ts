import type { DeviceService, Unsubscribe } from '@/services/device-service';

import { layoutDirection, reloadWithLayoutDirection } from './layout-direction';

function subscribeToEvents(target: EventTarget, eventNames: string[], listener: () => void): Unsubscribe {
  const controller = new AbortController();
  for (const eventName of eventNames) target.addEventListener(eventName, listener, { signal: controller.signal });
  return () => controller.abort();
}

export function createDeviceService(): DeviceService {
  return {
    subscribeToConnectivity(listener) {
      listener(navigator.onLine);
      return subscribeToEvents(window, ['online', 'offline'], () => listener(navigator.onLine));
    },
    subscribeToForeground: (listener) =>
      subscribeToEvents(document, ['visibilitychange'], () => listener(!document.hidden)),
    setKeepAwake(isEnabled) {
      window.pixmillPreview.isKeptAwake = isEnabled;
    },
    playHaptic: () => undefined,
    async openSystemSettings() {
      window.pixmillPreview.systemSettingsOpenCount += 1;
    },
    getLanguageTags: () => [...navigator.languages],
    getRegionCode: () => new Intl.Locale(navigator.language).region,
    getLayoutDirection: () => layoutDirection,
    reloadWithLayoutDirection,
    applyAppearance({ colorScheme, backgroundColor }) {
      document.documentElement.style.colorScheme = colorScheme ?? 'light dark';
      document.body.style.backgroundColor = backgroundColor;
    },
    hideSplashScreen() {
      document.body.dataset.isReady = 'true';
    },
    getAppVersion: () => '1.0.0',
    createUuid: () => crypto.randomUUID(),
    createId: () => crypto.randomUUID().replaceAll('-', ''),
  };
}
