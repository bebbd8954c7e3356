import { z } from 'zod';
import { alertHintSchema } from './alerts';
import { sealedKeySchema, signedControlEventSchema } from './controlEvents';
import { errorDetailsSchema } from './errors';
import { languageTagSchema } from './languages';
import { MAX_CIPHERTEXT_BYTES, MAX_RECEIPT_RANGE_COUNT } from './limits';
import { policySchema } from './policy';
import {
  countSchema,
  createBase64Schema,
  hashSchema,
  idSchema,
  timestampSchema,
} from './primitives';
import { sequenceRangesSchema } from './sequenceRanges';

export const PROTOCOL_VERSION = 1;
export const SOCKET_PATH = '/socket';

/** `eventId` is a random id that the server gives each stored event, so a restored log never repeats a cursor. */
const cursorSchema = z.object({ sequence: countSchema, eventId: idSchema });
export type Cursor = z.infer<typeof cursorSchema>;

/** Covers every sequence up to `sequence` except those in `excludedRanges`. */
const watermarkSchema = z.object({
  sequence: countSchema,
  excludedRanges: sequenceRangesSchema.readonly(),
});
export type Watermark = z.infer<typeof watermarkSchema>;

const memberWatermarksSchema = z.array(
  watermarkSchema.extend({ userId: idSchema }),
);
export type MemberWatermark = z.infer<typeof memberWatermarksSchema>[number];

const encryptedMessageShape = {
  conversationId: idSchema,
  messageId: idSchema,
  epoch: countSchema,
  ciphertext: createBase64Schema(1, MAX_CIPHERTEXT_BYTES),
  quotedMessageId: idSchema.nullable().default(null),
};

/** A lower `sequence` than the stored one is ignored; otherwise `excludedRanges` replaces the stored ranges. */
const receiptShape = {
  conversationId: idSchema,
  sequence: countSchema,
  excludedRanges: sequenceRangesSchema
    .max(MAX_RECEIPT_RANGE_COUNT)
    .readonly()
    .default([]),
};

export const clientFrameSchema = z.discriminatedUnion('type', [
  // The first frame. The response is `ready`, or `error` and a close.
  z.object({
    type: z.literal('hello'),
    protocolVersion: countSchema,
    sessionToken: z.string().max(256),
  }),
  // The response follows the commit: the `message` event itself, `already_sent` or `error`.
  z.object({
    type: z.literal('send'),
    ...encryptedMessageShape,
    /** Without it, the message wakes as a `normal` one and pages nobody. */
    alert: alertHintSchema.optional(),
  }),
  z.object({ type: z.literal('ack'), ...receiptShape }),
  z.object({ type: z.literal('read'), ...receiptShape }),
  // The response is `sync_page`, `log_reset` or `error`. A null cursor starts at the first event.
  z.object({
    type: z.literal('sync'),
    requestId: idSchema,
    conversationId: idSchema,
    cursor: cursorSchema.nullable(),
    /** Of the device's chain at `cursor`. It identifies the log once retention has deleted the cursor's event. */
    chainHeadHash: hashSchema.optional(),
  }),
  z.object({ type: z.literal('ping') }),
]);
export type ClientFrame = z.infer<typeof clientFrameSchema>;
export type ClientFrameOf<Type extends ClientFrame['type']> = Extract<
  ClientFrame,
  { type: Type }
>;

const logPositionShape = {
  conversationId: idSchema,
  ...cursorSchema.shape,
  sentAt: timestampSchema,
};

const logEventSchemas = [
  z.object({
    type: z.literal('message'),
    ...logPositionShape,
    ...encryptedMessageShape,
    senderId: idSchema,
  }),
  // Every control event except `rotate_key`.
  z.object({
    type: z.literal('member_changed'),
    ...logPositionShape,
    control: signedControlEventSchema,
  }),
  // A `rotate_key` event with the recipient's own sealed copy, if it has one.
  z.object({
    type: z.literal('group_key'),
    ...logPositionShape,
    control: signedControlEventSchema,
    sealedKey: sealedKeySchema.nullable(),
  }),
] as const;
const logEventSchema = z.discriminatedUnion('type', logEventSchemas);
export type LogEvent = z.infer<typeof logEventSchema>;
export type MessageLogEvent = Extract<LogEvent, { type: 'message' }>;
export type ControlLogEvent = Exclude<LogEvent, MessageLogEvent>;

const conversationHeadSchema = z.object({
  conversationId: idSchema,
  /** The last event that this device may fetch. For a former member, the event that removed it. */
  cursor: cursorSchema,
  /** This device's own last `ack` and `read`, so that it can repeat one that was lost. */
  delivered: watermarkSchema,
  read: watermarkSchema,
});
export type ConversationHead = z.infer<typeof conversationHeadSchema>;

export const serverFrameSchema = z.discriminatedUnion('type', [
  ...logEventSchemas,
  // Every event after these heads is pushed. Pushed events may repeat or skip; a device syncs when it sees a gap.
  z.object({
    type: z.literal('ready'),
    serverTime: timestampSchema,
    prekeyId: idSchema.nullable(),
    /** The language of the account's pages. */
    language: languageTagSchema.optional(),
    conversations: z.array(conversationHeadSchema),
    // A policy with a value of a later release must not prevent the connection.
    policy: policySchema.optional().catch(undefined),
  }),
  z.object({
    type: z.literal('already_sent'),
    conversationId: idSchema,
    messageId: idSchema,
    sequence: countSchema,
  }),
  // Sent only to the senders of the messages whose state changed.
  z.object({
    type: z.literal('delivered'),
    conversationId: idSchema,
    watermarks: memberWatermarksSchema,
  }),
  z.object({
    type: z.literal('read'),
    conversationId: idSchema,
    watermarks: memberWatermarksSchema,
  }),
  z.object({
    type: z.literal('sync_page'),
    requestId: idSchema,
    /** Every control event, and the retained messages that were sequenced while this device was a member. */
    events: z.array(logEventSchema),
    /** The page is complete through this position. */
    cursor: cursorSchema,
    hasMore: z.boolean(),
    /** The page's sequences outside this device's periods of membership, which a restored chain may not show. */
    withheldRanges: sequenceRangesSchema.readonly().optional(),
    /** The other members' watermarks. Empty unless this is the last page. */
    delivered: memberWatermarksSchema,
    read: memberWatermarksSchema,
  }),
  // The cursor or the conversation is unknown, which means that the database was restored from a backup.
  z.object({
    type: z.literal('log_reset'),
    requestId: idSchema,
    chainLength: countSchema,
    chainHeadHash: hashSchema.nullable(),
  }),
  // The account, a connection or a connection's profile changed.
  z.object({ type: z.literal('contacts_changed') }),
  // The response of `GET /join-requests` changed.
  z.object({ type: z.literal('join_requests_changed') }),
  // The pages of one of this user's urgent messages changed.
  z.object({
    type: z.literal('pages_changed'),
    conversationId: idSchema,
    messageId: idSchema,
  }),
  z.object({ type: z.literal('pong'), serverTime: timestampSchema }),
  // `requestId` is the `requestId` of the rejected `sync` or the `messageId` of the rejected `send`.
  z.object({
    type: z.literal('error'),
    requestId: idSchema.optional(),
    ...errorDetailsSchema.shape,
  }),
]);
export type ServerFrame = z.infer<typeof serverFrameSchema>;
export type ServerFrameOf<Type extends ServerFrame['type']> = Extract<
  ServerFrame,
  { type: Type }
>;
