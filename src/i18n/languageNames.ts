/** By ISO 639 code. Each language has its own name, so this is the same in every translation. */
export const LANGUAGE_NAMES: Readonly<Record<string, string>> = {
  en: 'English',
  id: 'Bahasa Indonesia',
  de: 'Deutsch',
  es: 'Español',
  fr: 'Français',
  it: 'Italiano',
  sw: 'Kiswahili',
  nl: 'Nederlands',
  pl: 'Polski',
  pt: 'Português',
  ro: 'Română',
  sv: 'Svenska',
  tl: 'Tagalog',
  vi: 'Tiếng Việt',
  tr: 'Türkçe',
  el: 'Ελληνικά',
  ru: 'Русский',
  uk: 'Українська',
  he: 'עברית',
  ur: 'اردو',
  ar: 'العربية',
  fa: 'فارسی',
  am: 'አማርኛ',
  hi: 'हिन्दी',
  bn: 'বাংলা',
  th: 'ไทย',
  ko: '한국어',
  zh: '中文',
  ja: '日本語',
};

export function getLanguageName(language: string): string {
  return LANGUAGE_NAMES[language] ?? language.toUpperCase();
}
