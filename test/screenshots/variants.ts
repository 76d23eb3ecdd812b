import type { LaunchOptions } from '../e2e/support/launch-app';

const PHONE = { viewport: { width: 390, height: 844 }, safeAreaInsets: { top: 47, bottom: 34 }, deviceScaleFactor: 2 };
const TABLET = { safeAreaInsets: { top: 24, bottom: 20 } };

export const VARIANTS: Record<string, LaunchOptions> = {
  light: PHONE,
  dark: { ...PHONE, colorScheme: 'dark' },
  narrow: { ...PHONE, viewport: { width: 320, height: 568 }, safeAreaInsets: { top: 20, bottom: 0 } },
  'tablet-portrait': { ...TABLET, viewport: { width: 820, height: 1180 } },
  'tablet-landscape': { ...TABLET, viewport: { width: 1180, height: 820 } },
  de: { ...PHONE, language: 'de' },
  ru: { ...PHONE, language: 'ru' },
  ar: { ...PHONE, language: 'ar' },
  hi: { ...PHONE, language: 'hi' },
  th: { ...PHONE, language: 'th' },
  ja: { ...PHONE, language: 'ja' },
  'large-font': { ...PHONE, fontScale: 2 },
};
