import NetInfo from '@react-native-community/netinfo';
import { reloadAppAsync } from 'expo';
import Constants from 'expo-constants';
import { getRandomBytes, randomUUID } from 'expo-crypto';
import * as Haptics from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { openSettings } from 'expo-linking';
import { getLocales } from 'expo-localization';
import * as SplashScreen from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { customRandom } from 'nanoid';
import { Appearance, AppState, I18nManager } from 'react-native';

import type { DeviceService } from '@/services/device-service';

/** Lower case only, so that two ids never collide on a case-insensitive file system. */
const ID_ALPHABET = '0123456789abcdefghijklmnopqrstuvwxyz';
const ID_LENGTH = 24;

const HAPTICS = {
  selection: () => Haptics.selectionAsync(),
  success: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Success),
  warning: () => Haptics.notificationAsync(Haptics.NotificationFeedbackType.Warning),
};

/** For cosmetic calls, which reject on Android while the app has no activity. */
function ignoreRejection(promise: Promise<unknown>): void {
  promise.catch(() => undefined);
}

export function createDeviceService(): DeviceService {
  ignoreRejection(SplashScreen.preventAutoHideAsync());
  // By default NetInfo polls a Google address on iOS.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    // `isConnected` is null while the state is unknown, which must not show the offline banner.
    subscribeToConnectivity: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
    subscribeToForeground(listener) {
      // iOS is `inactive` under a permission prompt or the app switcher, while the app still runs.
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active' || state === 'background') listener(state === 'active');
      });
      return () => subscription.remove();
    },
    setKeepAwake: (isEnabled) => ignoreRejection(isEnabled ? activateKeepAwakeAsync() : deactivateKeepAwake()),
    playHaptic: (kind) => ignoreRejection(HAPTICS[kind]()),
    openSystemSettings: openSettings,
    getLanguageTags: () => getLocales().map((locale) => locale.languageTag),
    getRegionCode: () => getLocales()[0].regionCode ?? undefined,
    getLayoutDirection: () => (I18nManager.isRTL ? 'rtl' : 'ltr'),
    async reloadWithLayoutDirection(direction) {
      I18nManager.allowRTL(direction === 'rtl');
      I18nManager.forceRTL(direction === 'rtl');
      await reloadAppAsync(`The layout direction changed to ${direction}`);
    },
    applyAppearance({ colorScheme, backgroundColor }) {
      Appearance.setColorScheme(colorScheme ?? 'unspecified');
      ignoreRejection(setBackgroundColorAsync(backgroundColor));
    },
    hideSplashScreen: SplashScreen.hide,
    getAppVersion: () => Constants.expoConfig?.version ?? '',
    createUuid: randomUUID,
    // Hermes has no crypto.getRandomValues, which nanoid's default generator needs.
    createId: customRandom(ID_ALPHABET, ID_LENGTH, getRandomBytes),
  };
}
