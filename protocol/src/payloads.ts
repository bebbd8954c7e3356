import { z } from 'zod';
import { professionSchema } from './accounts';
import { parseJson } from './encoding';
import * as limits from './limits';
import {
  countSchema,
  createBase64Schema,
  createTextSchema,
  idSchema,
  timestampSchema,
} from './primitives';

const PAYLOAD_VERSION = 1;

export const REACTION_EMOJIS = ['👍', '✅', '❤️', '🙏', '😮', '❓'] as const;
export type ReactionEmoji = (typeof REACTION_EMOJIS)[number];

/** Periods of automatic deletion. 0 is off. */
export const EXPIRY_DAY_OPTIONS = [0, 1, 7, 30, 90] as const;
export type ExpiryDays = (typeof EXPIRY_DAY_OPTIONS)[number];
const expiryDaysSchema = z.literal(EXPIRY_DAY_OPTIONS);

export const messageTextSchema = createTextSchema(1, limits.MAX_TEXT_LENGTH, {
  isMultiline: true,
});
const userIdsSchema = z
  .array(idSchema)
  .max(limits.MAX_GROUP_MEMBER_COUNT)
  .readonly();

const photoAttachmentSchema = z.object({
  /** Null in the sender's outbox until the upload completes. */
  objectKey: idSchema.nullable(),
  contentKey: createBase64Schema(32),
  width: z.int().min(1).max(limits.MAX_PHOTO_EDGE),
  height: z.int().min(1).max(limits.MAX_PHOTO_EDGE),
  byteCount: z.int().min(1).max(limits.MAX_MEDIA_BYTES),
  /** A tiny JPEG that is shown until the download completes. */
  preview: createBase64Schema(1, limits.MAX_PHOTO_PREVIEW_BYTES),
});
export type PhotoAttachment = z.infer<typeof photoAttachmentSchema>;
const photosSchema = z.array(photoAttachmentSchema).max(limits.MAX_PHOTO_COUNT);

const caseFieldSchema = createTextSchema(0, limits.MAX_CASE_FIELD_LENGTH, {
  isMultiline: true,
});
export const caseDetailsSchema = z.object({
  title: createTextSchema(1, limits.MAX_CASE_TITLE_LENGTH),
  question: caseFieldSchema,
  situation: caseFieldSchema,
  background: caseFieldSchema,
  assessment: caseFieldSchema,
  recommendation: caseFieldSchema,
  patientReference: createTextSchema(0, limits.MAX_PATIENT_REFERENCE_LENGTH),
  tags: z
    .array(createTextSchema(1, limits.MAX_TAG_LENGTH))
    .max(limits.MAX_TAG_COUNT)
    .readonly(),
});
export type CaseDetails = z.infer<typeof caseDetailsSchema>;

export const pollSchema = z.object({
  question: createTextSchema(1, limits.MAX_POLL_QUESTION_LENGTH),
  options: z
    .array(createTextSchema(1, limits.MAX_POLL_OPTION_LENGTH))
    .min(2)
    .max(limits.MAX_POLL_OPTION_COUNT)
    .readonly(),
  isMultipleChoice: z.boolean(),
});
export type Poll = z.infer<typeof pollSchema>;

/** SHA-256 of a revision's whole text, in base64. Revision numbers differ on a device that lacks some revisions. */
const textHashSchema = z.string().max(44).optional();

/** In server time. Present only when the text is sent late, after a later message of its author, or again. */
const writtenAtSchema = timestampSchema.optional();

/** Fields that every payload with its own bubble may have. */
const envelopeSchema = z.object({
  quote: z
    .object({
      messageId: idSchema,
      revision: countSchema,
      textHash: textHashSchema,
      snippet: createTextSchema(0, limits.MAX_QUOTE_SNIPPET_LENGTH),
    })
    .optional(),
  /** The case thread. `title` and `authorId` serve members who joined after the case was posted. */
  thread: z
    .object({
      caseId: idSchema,
      authorId: idSchema,
      title: createTextSchema(0, limits.MAX_CASE_TITLE_LENGTH),
    })
    .optional(),
  isUrgent: z.boolean().optional(),
  mentionedUserIds: userIdsSchema.optional(),
  expiryDays: expiryDaysSchema.optional(),
  /** The sender's, on a case's card or reply, so that its summary is the same on every device. */
  profession: professionSchema.optional(),
  writtenAt: writtenAtSchema,
});
export type Envelope = z.infer<typeof envelopeSchema>;

/** What the sender of a conclusion or a reopening knew, so that every device finds the same conflicts. */
const statusChangeFields = {
  /** The sender's cursor when it encrypted the payload. */
  syncedSequence: countSchema.optional(),
  /** The sender applied another change of the case's status while this one was in its outbox. */
  isStale: z.boolean().optional(),
};

const contentPayloadSchemas = [
  envelopeSchema.extend({ kind: z.literal('text'), text: messageTextSchema }),
  envelopeSchema.extend({
    kind: z.literal('photo'),
    text: createTextSchema(0, limits.MAX_TEXT_LENGTH, { isMultiline: true }),
    photos: photosSchema.min(1).readonly(),
  }),
  envelopeSchema.extend({
    kind: z.literal('case'),
    details: caseDetailsSchema,
    photos: photosSchema.readonly(),
    isSecondOpinion: z.boolean().optional(),
    /** Set when an existing case's card is shared again. A new case takes the id of its message. */
    sharedCase: z
      .object({ caseId: idSchema, authorId: idSchema, isResolved: z.boolean() })
      .optional(),
  }),
  // Resolves the case in `thread`.
  envelopeSchema.extend({
    kind: z.literal('conclusion'),
    ...statusChangeFields,
    text: messageTextSchema,
  }),
  envelopeSchema.extend({ kind: z.literal('poll'), ...pollSchema.shape }),
] as const;
export type ContentPayload = z.infer<(typeof contentPayloadSchemas)[number]>;

const targetSchema = z.object({ targetMessageId: idSchema });
const messageActionSchemas = [
  targetSchema.extend({
    kind: z.literal('edit'),
    text: messageTextSchema,
    /** Added to the message's mentions. People who were mentioned before need the correction too. */
    mentionedUserIds: userIdsSchema.optional(),
    writtenAt: writtenAtSchema,
  }),
  targetSchema.extend({ kind: z.literal('delete') }),
  targetSchema.extend({
    kind: z.literal('reaction'),
    emoji: z.enum(REACTION_EMOJIS).nullable(),
    revision: countSchema.optional(),
    textHash: textHashSchema,
  }),
  targetSchema.extend({
    kind: z.literal('vote'),
    optionIndexes: z
      .array(countSchema)
      .max(limits.MAX_POLL_OPTION_COUNT)
      .readonly(),
    profession: professionSchema,
  }),
  targetSchema.extend({ kind: z.literal('close_poll') }),
  targetSchema.extend({
    kind: z.literal('acknowledge'),
    revision: countSchema,
  }),
  targetSchema.extend({ kind: z.literal('withdraw_urgency') }),
] as const;
/** Changes one existing message. */
export type MessageAction = z.infer<(typeof messageActionSchemas)[number]>;

const chatActionSchemas = [
  z.object({
    kind: z.literal('pin'),
    messageId: idSchema,
    isPinned: z.boolean(),
  }),
  z.object({
    kind: z.literal('reopen_case'),
    caseId: idSchema,
    ...statusChangeFields,
  }),
  z.object({ kind: z.literal('set_expiry'), expiryDays: expiryDaysSchema }),
  z.object({
    kind: z.literal('restrict_urgency'),
    isUrgencyRestricted: z.boolean(),
  }),
  // Sent by the admin who admits `recipientIds`. Other members ignore it.
  z.object({
    kind: z.literal('shared_state'),
    recipientIds: userIdsSchema,
    expiryDays: expiryDaysSchema,
    isUrgencyRestricted: z.boolean(),
    pinnedMessages: z
      .array(
        z.object({
          messageId: idSchema,
          senderId: idSchema,
          sentAt: timestampSchema,
          text: messageTextSchema,
          expiryDays: expiryDaysSchema,
        }),
      )
      .max(limits.MAX_PINNED_MESSAGE_COUNT)
      .readonly(),
  }),
] as const;
/** Changes state that the whole chat shares. */
export type ChatAction = z.infer<(typeof chatActionSchemas)[number]>;

export const payloadSchema = z.discriminatedUnion('kind', [
  ...contentPayloadSchemas,
  ...messageActionSchemas,
  ...chatActionSchemas,
]);
export type Payload = z.infer<typeof payloadSchema>;
export type CaseStatusChange = Extract<
  Payload,
  { kind: 'conclusion' | 'reopen_case' }
>;

const contentKinds = new Set<string>(
  contentPayloadSchemas.map(schema => schema.shape.kind.value),
);
const knownKinds = new Set<string>(
  payloadSchema.options.map(schema => schema.shape.kind.value),
);
const payloadHeaderSchema = z.object({ version: z.number(), kind: z.string() });

export function isContentPayload(payload: Payload): payload is ContentPayload {
  return contentKinds.has(payload.kind);
}

export function isMessageAction(payload: Payload): payload is MessageAction {
  return 'targetMessageId' in payload;
}

/** A payload from a later release, kept verbatim. */
export interface UnsupportedPayload {
  readonly kind: 'unsupported';
  readonly json: string;
}

export function encodePayload(payload: Payload): string {
  return JSON.stringify({ version: PAYLOAD_VERSION, ...payload });
}

/** Returns null for a malformed payload. */
export function decodePayload(
  json: string,
): Payload | UnsupportedPayload | null {
  const value = parseJson(json);
  const header = payloadHeaderSchema.safeParse(value).data;
  if (
    header &&
    (header.version !== PAYLOAD_VERSION || !knownKinds.has(header.kind))
  ) {
    return { kind: 'unsupported', json };
  }
  return (header && payloadSchema.safeParse(value).data) ?? null;
}
