import type { AttachmentRef } from '../../messaging/attachments/attachmentRef';

/** Only the first line of a text or caption may start at the margin. Later lines can be user text. */
export type RecordBlock =
  string | { readonly photoRef: AttachmentRef; readonly caption: string };

/** One entry of a formatted summary. Its first line is its heading. */
export type RecordSection = readonly RecordBlock[];

/** Splits at every character that a record system can show as a line break. */
export const splitLines = (text: string) =>
  text.split(/\r\n|[\n\v\f\r\u0085\u2028\u2029]/);
