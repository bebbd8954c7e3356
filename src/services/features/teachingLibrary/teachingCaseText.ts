import { matchesTerms } from '../search/textMatching';
import type { TeachingCaseText } from './teachingLibrary';

/** Every text of the case, the title first, for search and for the identifier review. */
export function listCaseTexts({
  details: { title, tags, ...fields },
  conclusion,
  polls,
}: TeachingCaseText): string[] {
  return [
    title,
    conclusion,
    ...Object.values(fields),
    ...tags.map(tag => `#${tag}`),
    ...polls.flatMap(({ question, options }) => [
      question,
      ...options.map(option => option.text),
    ]),
  ].filter(Boolean);
}

export function matchesTeachingCase(
  teachingCase: TeachingCaseText,
  terms: readonly string[],
): boolean {
  return matchesTerms(listCaseTexts(teachingCase).join('\n'), terms);
}
