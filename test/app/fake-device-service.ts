import { randomUUID } from 'node:crypto';

import type { DeviceService } from '@/services/device-service';

export interface FakeDeviceService extends DeviceService {
  isKeptAwake: boolean;
  haptics: string[];
  systemSettingsOpenCount: number;
  languageTags: string[];
  regionCode: string;
  layoutDirection: 'ltr' | 'rtl';
  reloadCount: number;
  isSplashScreenHidden: boolean;
  setConnected(isConnected: boolean): void;
  setForeground(isForeground: boolean): void;
}

export function createFakeDeviceService(): FakeDeviceService {
  const connectivityListeners = new Set<(isConnected: boolean) => void>();
  const foregroundListeners = new Set<(isForeground: boolean) => void>();
  let isCurrentlyConnected = true;

  const device: FakeDeviceService = {
    isKeptAwake: false,
    haptics: [],
    systemSettingsOpenCount: 0,
    languageTags: ['en-US'],
    regionCode: 'US',
    layoutDirection: 'ltr',
    reloadCount: 0,
    isSplashScreenHidden: false,
    setConnected(isConnected) {
      isCurrentlyConnected = isConnected;
      for (const listener of connectivityListeners) listener(isConnected);
    },
    setForeground(isForeground) {
      for (const listener of foregroundListeners) listener(isForeground);
    },
    subscribeToConnectivity(listener) {
      connectivityListeners.add(listener);
      listener(isCurrentlyConnected);
      return () => void connectivityListeners.delete(listener);
    },
    subscribeToForeground(listener) {
      foregroundListeners.add(listener);
      return () => void foregroundListeners.delete(listener);
    },
    setKeepAwake(isEnabled) {
      device.isKeptAwake = isEnabled;
    },
    playHaptic: (kind) => void device.haptics.push(kind),
    async openSystemSettings() {
      device.systemSettingsOpenCount += 1;
    },
    getLanguageTags: () => device.languageTags,
    getRegionCode: () => device.regionCode,
    getLayoutDirection: () => device.layoutDirection,
    async reloadWithLayoutDirection(direction) {
      device.layoutDirection = direction;
      device.reloadCount += 1;
    },
    applyAppearance: () => undefined,
    hideSplashScreen() {
      device.isSplashScreenHidden = true;
    },
    getAppVersion: () => '1.0.0',
    createUuid: () => randomUUID(),
    createId: () => randomUUID().replaceAll('-', ''),
  };
  return device;
}
