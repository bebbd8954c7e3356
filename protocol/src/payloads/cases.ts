import { z } from 'zod';
import {
  MAX_CASE_FIELD_LENGTH,
  MAX_CASE_TITLE_LENGTH,
  MAX_PATIENT_REFERENCE_LENGTH,
  MAX_TAG_COUNT,
  MAX_TAG_LENGTH,
} from '../limits';
import { countSchema, createTextSchema, idSchema } from '../primitives';
import { entryStatesSchema, messageCopySchema } from './messageCopy';
import { defineConversationAction, defineContent } from './payloadKind';
import { createPhotoListSchemas } from './photos';
import { messageTextSchema } from './text';

const caseFieldSchema = createTextSchema(0, MAX_CASE_FIELD_LENGTH, {
  isMultiline: true,
});
export const caseDetailsSchema = z.object({
  title: createTextSchema(1, MAX_CASE_TITLE_LENGTH),
  question: caseFieldSchema,
  situation: caseFieldSchema,
  background: caseFieldSchema,
  assessment: caseFieldSchema,
  recommendation: caseFieldSchema,
  patientReference: createTextSchema(0, MAX_PATIENT_REFERENCE_LENGTH),
  tags: z
    .array(createTextSchema(1, MAX_TAG_LENGTH))
    .max(MAX_TAG_COUNT)
    .readonly(),
});
export type CaseDetails = z.infer<typeof caseDetailsSchema>;

/** The sender applied another change of the case's status while this one was in its outbox. */
const isStale = z.boolean().optional();
/** The sender's cursor when it encrypted the payload, so that every device finds the same conflicts. */
const syncedSequence = countSchema.optional();
const photoLists = createPhotoListSchemas(0);

/** What the sender of a shared case vouches for, as of `syncedSequence`. */
const restatementSchema = z.object({
  syncedSequence: countSchema,
  isStatusCurrent: z.boolean(),
  areDetailsCurrent: z.boolean(),
  conclusion: messageCopySchema.nullable(),
  entryStates: entryStatesSchema,
});

export const caseKinds = [
  defineContent(
    'case',
    {
      details: caseDetailsSchema,
      photos: photoLists.draft,
      isSecondOpinion: z.boolean().optional(),
      /** Set when an existing case is shared again. A new case takes the id of its message. */
      sharedCase: z
        .object({
          caseId: idSchema,
          authorId: idSchema,
          isResolved: z.boolean(),
        })
        .optional(),
    },
    { photos: photoLists.wire, restatement: restatementSchema.optional() },
  ),
  // Resolves the case in `thread`.
  defineContent(
    'conclusion',
    { text: messageTextSchema, isStale },
    { syncedSequence },
  ),
  defineConversationAction(
    'reopen_case',
    { caseId: idSchema, isStale },
    {
      syncedSequence,
      /** The sender is neither the case's author nor an admin. It only selects the payload version. */
      isByMember: z.boolean().optional(),
    },
  ),
];
