import {
  createTextSchema,
  MAX_GROUP_TITLE_LENGTH,
  trimInput,
} from '@wardline/protocol';

export const groupTitleSchema = createTextSchema(1, MAX_GROUP_TITLE_LENGTH);

/** A title is one line, without the bidirectional overrides that would reorder the text around it. */
export function normalizeGroupTitle(text: string): string {
  return trimInput(text)
    .replace(/[\u200b\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
}

export function getGroupTitleError(text: string): 'empty' | 'too_long' | null {
  const title = normalizeGroupTitle(text);
  if (title === '') {
    return 'empty';
  }
  return groupTitleSchema.safeParse(title).success ? null : 'too_long';
}
