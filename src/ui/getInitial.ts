/** The first letter or digit of `name` in upper case, or its first code point if it has neither. */
export function getInitial(name: string): string {
  const text = name.normalize('NFC').trim();
  const source = /[\p{L}\p{N}]/u.exec(text)?.[0] ?? text;
  return Array.from(source.toUpperCase())[0] ?? '';
}
