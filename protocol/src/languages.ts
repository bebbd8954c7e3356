/** ISO 639 codes of the languages that the app and the server have texts for. */
export const LANGUAGES = ['en', 'de', 'fr', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

/** The first of the BCP 47 `tags` whose language is supported, or else English. */
export function matchLanguage(
  tags: readonly (string | null | undefined)[],
): Language {
  const [language = 'en'] = tags.flatMap(tag =>
    LANGUAGES.filter(code => code === tag?.split('-')[0]?.toLowerCase()),
  );
  return language;
}
