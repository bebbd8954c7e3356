const LEADING_TITLES =
  /^\s*(?:(?:dr[.\s]+med|dr[ae]?|pr|prof|professor(?:in)?|professeure?|profesora?|pd|priv\.-doz|doktor|docteure?|doctora|mrs?|ms|miss|mx|sister|herr|frau|mme|mlle|monsieur|madame|sr|srt?a)[.\s]+)+(?=[\p{L}\p{N}])/iu;
const TRAILING_TITLE = /(\S)\s*(?:先生|さん)\s*$/;

/** The start of a syllable in a script whose names need no spaces. Folding decomposes Hangul, so it is the leading consonant there. */
const UNSPACED_SYLLABLE =
  /[\p{Script=Han}\p{Script=Hiragana}\p{Script=Katakana}\u1100-\u1112]/gu;

/** Removes a title such as "Dr", which profiles rarely hold, unless `name` has no other word. */
export function removeTitles(name: string): string {
  return name.replace(LEADING_TITLES, '').replace(TRAILING_TITLE, '$1');
}

/** The spelling without a German keyboard: "Müller" becomes "Mueller". */
export function expandUmlauts(text: string): string {
  return text.replace(
    /[äöü]|[aou]\u0308/gi,
    umlaut => `${umlaut.normalize('NFD')[0]}e`,
  );
}

/** Writes a Chinese, Japanese or Korean name as one word: "山田 太郎" becomes "山田太郎". */
export function joinUnspacedWords(foldedText: string): string {
  return foldedText.replace(/\s+(\S)/gu, (match, character: string) =>
    character.match(UNSPACED_SYLLABLE) ? character : match,
  );
}

/** In Chinese, Japanese and Korean any syllable may begin a name: "山田太郎" yields "太郎" among others. */
export function listUnspacedSuffixes(foldedWord: string): string[] {
  return Array.from(foldedWord.matchAll(UNSPACED_SYLLABLE), ({ index }) =>
    foldedWord.slice(index),
  );
}
