/** U+2800 is the blank Braille pattern. */
const VISIBLE_CHARACTER_PATTERN =
  /[^\s\p{Cc}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/u;

/** Removes leading blank lines and trailing white space. The first line keeps its indentation, which can be an empty table cell. */
export function trimBlankLines(text: string): string {
  return text.trimEnd().replace(/^\s*[\r\n]/, '');
}

/** What is sent for typed `text`: nothing when it has no visible character. Receivers accept such text, which 1.0.0 can send. */
export function trimInput(text: string): string {
  return VISIBLE_CHARACTER_PATTERN.test(text) ? trimBlankLines(text) : '';
}
