import { LANGUAGES, type ListingInput } from '@wardline/protocol';
import { extractQueryWords, extractTerms } from '../directory/searchTerms';

/** The colon and the semicolon keep it apart from words and from longer codes. */
const getLanguageTerm = (language: string) => `:${language};`;

/** The language matches by its own name and by its name in each of `LANGUAGES`. */
export function extractListingTerms({
  name,
  specialty,
  description,
  language,
}: ListingInput): string[] {
  const languageNames = [...LANGUAGES, language].map(locale =>
    new Intl.DisplayNames(locale, { type: 'language' }).of(language),
  );
  return [
    getLanguageTerm(language),
    ...new Set(
      [name, specialty, description, ...languageNames].flatMap(text =>
        extractTerms(text ?? ''),
      ),
    ),
  ];
}

/** A match has a term for each prefix. Null when `query` has text but no word. */
export function extractQueryPrefixes(
  query: string,
  language: string | undefined,
): string[] | null {
  const words = extractQueryWords(query);
  if (words.length === 0 && query.trim() !== '') {
    return null;
  }
  return language ? [...words, getLanguageTerm(language)] : words;
}
