import { z } from 'zod';
import { MAX_PHOTO_COUNT, MAX_PHOTO_EDGE } from '../limits';
import {
  countSchema,
  createBase64Schema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../primitives';
import { attachmentSchema } from './attachments';
import { caseDetailsSchema } from './cases';
import { defineConversationAction } from './payloadKind';
import { messageTextSchema } from './text';

/** The index of this many entries takes up to 32 kB of a `shared_state`. */
export const MAX_LIBRARY_ENTRY_COUNT = 180;
export const MAX_TEACHING_POLL_COUNT = 10;
const MAX_QUESTION_LENGTH = 300;
const MAX_OPTION_LENGTH = 120;
const MAX_OPTION_COUNT = 10;

const photoEdgeSchema = z.int().min(1).max(MAX_PHOTO_EDGE);

/** The plaintext of a library entry. Its photos are media objects under the same key. */
export const teachingCaseSchema = z.object({
  details: caseDetailsSchema.omit({ patientReference: true }),
  conclusion: messageTextSchema,
  polls: z
    .array(
      z.object({
        question: createTextSchema(1, MAX_QUESTION_LENGTH),
        voterCount: countSchema,
        options: z
          .array(
            z.object({
              text: createTextSchema(1, MAX_OPTION_LENGTH),
              voteCount: countSchema,
            }),
          )
          .max(MAX_OPTION_COUNT),
      }),
    )
    .max(MAX_TEACHING_POLL_COUNT),
  photos: z
    .array(
      z.object({
        objectKey: idSchema,
        byteCount: attachmentSchema.shape.byteCount,
        width: photoEdgeSchema,
        height: photoEdgeSchema,
      }),
    )
    .max(MAX_PHOTO_COUNT),
  /** When the author confirmed the patient's consent, in server time. */
  consentConfirmedAt: timestampSchema,
});
export type TeachingCase = z.infer<typeof teachingCaseSchema>;

export const libraryEntrySchema = z.object({
  entryId: idSchema,
  authorId: idSchema,
  contentKey: createBase64Schema(32),
  /** The original case has been corrected, reopened or deleted since. Never unset. */
  isOutdated: z.literal(true).optional(),
});
export type LibraryEntry = Readonly<z.infer<typeof libraryEntrySchema>>;

/** The union of two indexes. A key that no device keeps cannot be recovered, whereas a withdrawn one opens nothing. */
export function mergeLibraryEntries(
  ownEntries: readonly LibraryEntry[],
  otherEntries: readonly LibraryEntry[] = [],
): LibraryEntry[] {
  const entriesById = new Map<string, LibraryEntry>();
  for (const entry of [...ownEntries, ...otherEntries]) {
    entriesById.set(entry.entryId, {
      ...entry,
      ...entriesById.get(entry.entryId),
    });
  }
  return [...entriesById.values()].slice(0, MAX_LIBRARY_ENTRY_COUNT);
}

const { authorId, ...entryFields } = libraryEntrySchema.shape;
const proposalFields = { ...entryFields, sourceCaseId: idSchema.optional() };

export const teachingLibraryKinds = [
  defineConversationAction('propose_entry', proposalFields),
  defineConversationAction('accept_entry', { ...proposalFields, authorId }),
  defineConversationAction('withdraw_entry', { entryId: idSchema }),
];
