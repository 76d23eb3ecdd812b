// prettier-ignore
export const LANGUAGES = [
  'en', 'zh-Hans', 'hi', 'es', 'ar', 'id', 'pt-BR', 'ru', 'bn', 'ja', 'fr', 'ur', 'de',
  'fil', 'vi', 'tr', 'fa', 'it', 'th', 'ko', 'pl', 'ms', 'zh-Hant', 'uk', 'nl',
] as const;

export type Language = (typeof LANGUAGES)[number];

const RTL_LANGUAGES: readonly Language[] = ['ar', 'ur', 'fa'];
const TRADITIONAL_CHINESE_REGIONS = ['tw', 'hk', 'mo'];
const LANGUAGE_ALIASES = new Map<string, Language>([
  ['pt', 'pt-BR'],
  ['tl', 'fil'],
  ['in', 'id'],
]);

export function isRtlLanguage(language: Language): boolean {
  return RTL_LANGUAGES.includes(language);
}

function matchLanguageTag(tag: string): Language | undefined {
  const [languageCode = '', ...subtags] = tag.trim().toLowerCase().split(/[-_]/);
  if (languageCode !== 'zh') {
    return LANGUAGE_ALIASES.get(languageCode) ?? LANGUAGES.find((language) => language === languageCode);
  }
  if (subtags.includes('hans')) return 'zh-Hans';
  const isTraditional = subtags.some((subtag) => subtag === 'hant' || TRADITIONAL_CHINESE_REGIONS.includes(subtag));
  return isTraditional ? 'zh-Hant' : 'zh-Hans';
}

/** Returns the first supported language among the BCP 47 `preferredTags`, or English. */
export function matchLanguage(preferredTags: readonly string[]): Language {
  return preferredTags.map(matchLanguageTag).find((language) => language !== undefined) ?? 'en';
}
