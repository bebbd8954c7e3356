import { z } from 'zod';
import { professionSchema } from '../accounts';
import {
  MAX_CASE_TITLE_LENGTH,
  MAX_GROUP_MEMBER_COUNT,
  MAX_GROUP_TITLE_LENGTH,
  MAX_PATIENT_REFERENCE_LENGTH,
  MAX_QUOTE_SNIPPET_LENGTH,
} from '../limits';
import {
  countSchema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from '../primitives';

/** The valid values of `expiryDays`. 0 disables expiry. */
export const EXPIRY_DAY_OPTIONS = [0, 1, 7, 30, 90] as const;
export type ExpiryDays = (typeof EXPIRY_DAY_OPTIONS)[number];
export const expiryDaysSchema = z.literal(EXPIRY_DAY_OPTIONS);

export const userIdsSchema = z
  .array(idSchema)
  .max(MAX_GROUP_MEMBER_COUNT)
  .readonly();

/** SHA-256 of a revision's whole text, in base64. Revision numbers differ on a device that lacks some revisions. */
export const textHashSchema = z.string().max(44).optional();

/** In server time. Present only when the text is sent late, after a later message of its author, or again. */
export const writtenAtSchema = timestampSchema.optional();

const quoteRefSchema = z.object({ messageId: idSchema, revision: countSchema });
const threadRefSchema = z.object({ caseId: idSchema });

export const MAX_FORWARD_AUTHOR_LENGTH = 400;

/** The sender's claims about the message that it has copied. Recipients may not know its author, so it has no ids. */
export const forwardOriginSchema = z.object({
  authorName: createTextSchema(1, MAX_FORWARD_AUTHOR_LENGTH),
  profession: professionSchema.optional(),
  /** Of the copied revision, in server time. */
  writtenAt: timestampSchema,
  groupTitle: createTextSchema(0, MAX_GROUP_TITLE_LENGTH).optional(),
  caseName: z
    .object({
      title: createTextSchema(0, MAX_CASE_TITLE_LENGTH).nullable(),
      patientReference: createTextSchema(0, MAX_PATIENT_REFERENCE_LENGTH),
    })
    .optional(),
  /** The source precedes a gap in the sender's log, in which it may have been corrected or deleted. */
  mayBeOutOfDate: z.boolean().optional(),
  /** The source's value, which is the upper bound of the copy's. */
  expiryDays: expiryDaysSchema.optional(),
});
export type ForwardOrigin = z.infer<typeof forwardOriginSchema>;

/** The part of the envelope that its author chooses. */
export const draftEnvelopeSchema = z.object({
  quote: quoteRefSchema.optional(),
  thread: threadRefSchema.optional(),
  isUrgent: z.boolean().optional(),
  mentionedUserIds: userIdsSchema.optional(),
  writtenAt: writtenAtSchema,
  forwardedFrom: forwardOriginSchema.optional(),
});
export type DraftEnvelope = z.infer<typeof draftEnvelopeSchema>;

/** Fields that every payload with its own bubble may have, whatever its kind. */
export const envelopeSchema = draftEnvelopeSchema.extend({
  quote: quoteRefSchema
    .extend({
      textHash: textHashSchema,
      snippet: createTextSchema(0, MAX_QUOTE_SNIPPET_LENGTH),
    })
    .optional(),
  /** `title` and `authorId` serve members who joined after the thread started. */
  thread: threadRefSchema
    .extend({
      authorId: idSchema,
      title: createTextSchema(0, MAX_CASE_TITLE_LENGTH),
    })
    .optional(),
  expiryDays: expiryDaysSchema.optional(),
  /** The sender's, on a message that starts or is in a thread, so that a summary is the same on every device. */
  profession: professionSchema.optional(),
});
export type Envelope = z.infer<typeof envelopeSchema>;

/** The valid envelope fields of a payload that cannot be parsed whole. An unknown `expiryDays` is rounded up. */
export function extractEnvelope(fields: Record<string, unknown>): Envelope {
  const knownFields: Record<string, unknown> = {
    ...fields,
    expiryDays: EXPIRY_DAY_OPTIONS.find(
      option =>
        typeof fields.expiryDays === 'number' && option >= fields.expiryDays,
    ),
  };
  return Object.fromEntries(
    Object.entries(envelopeSchema.shape)
      .map(([name, schema]) => [name, schema.safeParse(knownFields[name]).data])
      .filter(([, value]) => value !== undefined),
  );
}
