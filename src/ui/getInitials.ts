import { removeTitles } from '@wardline/protocol';

/** The detail that tells namesakes apart, and qualifications after a comma. */
const NAME_SUFFIX = /(?:,|\s\().*/su;

function listWordInitials(text: string): string[] {
  const initials = text
    .split(/\s+/)
    .flatMap(word => /[\p{L}\p{N}]/u.exec(word.toUpperCase())?.[0] ?? []);
  return initials.length > 0 ? initials : Array.from(text).slice(0, 1);
}

/** Joined letters of a script without case, such as Arabic, would read as a word. */
function joinInitials(first = '', second = ''): string {
  return /^\p{Lu}{2}$/u.test(first + second) ? first + second : first;
}

/** The initials of the first and last name. */
export function getPersonInitials(name: string): string {
  const text = name
    .normalize('NFC')
    .replace(/\p{Cf}/gu, '')
    .trim();
  const [first, ...others] = listWordInitials(
    removeTitles(text).replace(NAME_SUFFIX, ''),
  );
  return joinInitials(first, others.at(-1));
}

/** The initials of the first two words. A number is whole or omitted, so that "Ward 12" never reads as ward 1. */
export function getGroupInitials(title: string): string {
  const words = title.normalize('NFC').trim().split(/\s+/);
  const [first = '', second] = listWordInitials(
    words.filter(word => !/^\P{L}*\p{N}/u.test(word)).join(' '),
  );
  const number = words.find(word => /^\d[\dA-Z]?$/i.test(word));
  return number ? first + number.toUpperCase() : joinInitials(first, second);
}
