import type { Language } from '@pixmill/contract/languages';
import { useTranslation } from 'react-i18next';
import type { TextStyle } from 'react-native';

export type FontWeight = '400' | '500' | '600';

interface TextMetrics {
  fontSize: number;
  lineHeight: number;
  weight: FontWeight;
  letterSpacing?: number;
  /** Large text is already legible, so it follows the system font size less than body text. */
  maxFontScale: number;
}

export const TEXT_VARIANTS = {
  pageTitle: { fontSize: 32, lineHeight: 36, weight: '600', letterSpacing: -1, maxFontScale: 1.25 },
  value: { fontSize: 28, lineHeight: 34, weight: '500', letterSpacing: -0.6, maxFontScale: 1.3 },
  title: { fontSize: 22, lineHeight: 28, weight: '600', letterSpacing: -0.4, maxFontScale: 1.5 },
  heading: { fontSize: 17, lineHeight: 22, weight: '600', letterSpacing: -0.2, maxFontScale: 1.8 },
  body: { fontSize: 16, lineHeight: 22, weight: '400', maxFontScale: 2 },
  label: { fontSize: 14, lineHeight: 20, weight: '400', maxFontScale: 2 },
  caption: { fontSize: 13, lineHeight: 17, weight: '400', maxFontScale: 2 },
  tab: { fontSize: 11, lineHeight: 16, weight: '600', maxFontScale: 1.2 },
} satisfies Record<string, TextMetrics>;

export type TextVariant = keyof typeof TEXT_VARIANTS;

const INTER_FAMILIES: Record<FontWeight, string> = {
  '400': 'Inter_400Regular',
  '500': 'Inter_500Medium',
  '600': 'Inter_600SemiBold',
};

/** The languages whose script Inter does not cover. */
const SYSTEM_FONT_LANGUAGES = new Set<string>([
  'zh-Hans',
  'zh-Hant',
  'ja',
  'ko',
  'hi',
  'bn',
  'th',
  'ar',
  'ur',
  'fa',
] satisfies Language[]);
const SYSTEM_FONT_LINE_HEIGHT_RATIO = 1.5;

/** Returns the font properties of `variant` in the active language. */
export function useTextStyle(variant: TextVariant, weight?: FontWeight): TextStyle {
  const { i18n } = useTranslation();
  const metrics: TextMetrics = TEXT_VARIANTS[variant];
  const { fontSize, lineHeight, letterSpacing } = metrics;
  const fontWeight = weight ?? metrics.weight;
  if (SYSTEM_FONT_LANGUAGES.has(i18n.language)) {
    return { fontSize, fontWeight, lineHeight: Math.round(fontSize * SYSTEM_FONT_LINE_HEIGHT_RATIO) };
  }
  return { fontSize, lineHeight, letterSpacing, fontFamily: INTER_FAMILIES[fontWeight] };
}
