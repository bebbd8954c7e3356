import { z } from 'zod';

/** ISO 639 codes of the languages that the app and the server have texts for. */
export const LANGUAGES = ['en', 'de', 'fr', 'es'] as const;

export type Language = (typeof LANGUAGES)[number];

/** Not an enum, because a later release may have more languages. */
export const languageTagSchema = z
  .string()
  .regex(
    /^[a-z]{2,3}(-[A-Za-z\d]{1,8}){0,8}$/,
    'expected a BCP 47 language tag',
  );

/** The first of the BCP 47 `tags` whose language is supported, or else English. */
export function matchLanguage(tags: readonly (string | undefined)[]): Language {
  const [language = 'en'] = tags.flatMap(tag =>
    LANGUAGES.filter(code => code === tag?.split('-')[0]?.toLowerCase()),
  );
  return language;
}
