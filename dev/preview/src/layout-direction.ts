import { I18nManager } from 'react-native';

const STORAGE_KEY = 'preview:layoutDirection';

export const layoutDirection = localStorage.getItem(STORAGE_KEY) === 'rtl' ? 'rtl' : 'ltr';

// react-native-web has no `isRTL`, which libraries read while they load, so the entry point imports this module first.
I18nManager.isRTL = layoutDirection === 'rtl';

export async function reloadWithLayoutDirection(direction: 'ltr' | 'rtl'): Promise<void> {
  localStorage.setItem(STORAGE_KEY, direction);
  window.location.reload();
}
