import { type Language, LANGUAGES } from '@pixmill/contract/languages';

/** `nativeName` is shown; `englishName` only widens the search. Hermes has no Intl.DisplayNames. */
export const LANGUAGE_NAMES: Record<Language, { nativeName: string; englishName: string }> = {
  en: { nativeName: 'English', englishName: 'English' },
  'zh-Hans': { nativeName: '简体中文', englishName: 'Chinese Simplified' },
  hi: { nativeName: 'हिन्दी', englishName: 'Hindi' },
  es: { nativeName: 'Español', englishName: 'Spanish' },
  ar: { nativeName: 'العربية', englishName: 'Arabic' },
  id: { nativeName: 'Bahasa Indonesia', englishName: 'Indonesian' },
  'pt-BR': { nativeName: 'Português (Brasil)', englishName: 'Portuguese Brazil' },
  ru: { nativeName: 'Русский', englishName: 'Russian' },
  bn: { nativeName: 'বাংলা', englishName: 'Bengali Bangla' },
  ja: { nativeName: '日本語', englishName: 'Japanese' },
  fr: { nativeName: 'Français', englishName: 'French' },
  ur: { nativeName: 'اردو', englishName: 'Urdu' },
  de: { nativeName: 'Deutsch', englishName: 'German' },
  fil: { nativeName: 'Filipino', englishName: 'Filipino Tagalog' },
  vi: { nativeName: 'Tiếng Việt', englishName: 'Vietnamese' },
  tr: { nativeName: 'Türkçe', englishName: 'Turkish' },
  fa: { nativeName: 'فارسی', englishName: 'Persian Farsi' },
  it: { nativeName: 'Italiano', englishName: 'Italian' },
  th: { nativeName: 'ไทย', englishName: 'Thai' },
  ko: { nativeName: '한국어', englishName: 'Korean' },
  pl: { nativeName: 'Polski', englishName: 'Polish' },
  ms: { nativeName: 'Bahasa Melayu', englishName: 'Malay' },
  'zh-Hant': { nativeName: '繁體中文', englishName: 'Chinese Traditional' },
  uk: { nativeName: 'Українська', englishName: 'Ukrainian' },
  nl: { nativeName: 'Nederlands', englishName: 'Dutch' },
};

function normalizeSearchText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .trim();
}

/** Returns the languages whose own or English name contains `query`, ignoring case and accents. */
export function searchLanguages(query: string): Language[] {
  const normalizedQuery = normalizeSearchText(query);
  return LANGUAGES.filter((language) =>
    Object.values(LANGUAGE_NAMES[language]).some((name) => normalizeSearchText(name).includes(normalizedQuery)),
  );
}
