import { type Language, LANGUAGES } from '@wardline/protocol';

interface Texts {
  readonly [key: string]: string | Texts;
}

const PLURAL_SUFFIX = /_(one|two|few|many|other)$/;
const PLACEHOLDER = /{{(\w+)(?:, (isolate|number))?}}/g;

/** By dotted key. */
export function flattenTexts(texts: Texts, prefix = ''): Map<string, string> {
  return new Map(
    Object.entries(texts).flatMap(([key, value]) =>
      typeof value === 'string'
        ? [[prefix + key, value] as const]
        : [...flattenTexts(value, `${prefix}${key}.`)],
    ),
  );
}

/** Maps each key that `language` needs to its English text. `_zero` is a key of i18next, not a plural category. */
function listExpectedTexts(
  english: ReadonlyMap<string, string>,
  language: Language,
): Map<string, string> {
  const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
  return new Map(
    [...english].flatMap(([key, text]) => {
      const baseKey = key.replace(PLURAL_SUFFIX, '');
      const hasCount = /{{count\b/.test(text) && !key.endsWith('_zero');
      return baseKey === key && !hasCount
        ? [[key, text] as const]
        : pluralCategories.map(category => {
            const formKey = `${baseKey}_${category}`;
            const formText =
              english.get(formKey) ?? english.get(`${baseKey}_other`) ?? text;
            return [formKey, formText] as const;
          });
    }),
  );
}

/** A translation may add `isolate`, which a name needs once it starts the sentence. */
function comparePlaceholders(text: string, englishText: string): string[] {
  const actual = [...text.matchAll(PLACEHOLDER)];
  const expected = [...englishText.matchAll(PLACEHOLDER)];
  const isMatch = (found: string[], [, name, format]: string[]) =>
    found[1] === name &&
    (found[2] === format || (!format && found[2] === 'isolate'));
  return [
    ...expected
      .filter(source => !actual.some(found => isMatch(found, source)))
      .map(([placeholder]) => `missing placeholder ${placeholder}`),
    ...actual
      .filter(found => !expected.some(source => isMatch(found, source)))
      .map(([placeholder]) => `extra placeholder ${placeholder}`),
  ];
}

function compareText(text?: string, englishText?: string): string[] {
  if (englishText === undefined) {
    return ['extra key'];
  }
  if (!text) {
    return ['missing key'];
  }
  // i18next ignores an unknown format, and a `$t(` in an inserted value turns nesting off for the whole text.
  return /[{}]|\$t\(/.test(text.replace(PLACEHOLDER, ''))
    ? ['malformed placeholder or nesting']
    : comparePlaceholders(text, englishText);
}

/** Compares the keys, plural forms and placeholders of every language with those of English. */
export function findTextViolations(
  source: string,
  getTexts: (language: Language) => Texts,
): string[] {
  const english = flattenTexts(getTexts('en'));
  return LANGUAGES.flatMap(language => {
    const texts = flattenTexts(getTexts(language));
    const expectedTexts = listExpectedTexts(english, language);
    return [...new Set([...expectedTexts.keys(), ...texts.keys()])].flatMap(
      key =>
        compareText(texts.get(key), expectedTexts.get(key)).map(
          fault => `${fault}: source=${source} language=${language} key=${key}`,
        ),
    );
  });
}
