import { z } from 'zod';
import { MAX_PINNED_MESSAGE_COUNT } from '../limits';
import { countSchema, idSchema, timestampSchema } from '../primitives';
import { expiryDaysSchema, userIdsSchema } from './envelope';
import { entryStatesSchema, messageCopySchema } from './messageCopy';
import { groupDescriptionSchema } from './groupSettings';
import { defineConversationAction } from './payloadKind';
import { libraryEntrySchema, MAX_LIBRARY_ENTRY_COUNT } from './teachingLibrary';

/** The settings that all members share. One that release 1.0.0 lacks is optional, and its absence changes nothing. */
export const sharedSettingsSchema = z.object({
  expiryDays: expiryDaysSchema,
  isUrgencyRestricted: z.boolean(),
  libraryEntries: z
    .array(libraryEntrySchema)
    .max(MAX_LIBRARY_ENTRY_COUNT)
    .readonly()
    .optional(),
  description: groupDescriptionSchema.optional(),
  /** Its absence ends the restriction, because an outdated one would hide messages. */
  isAnnouncementOnly: z.boolean().default(false),
});

export const MAX_EARLIER_EXPIRY_COUNT = 20;

/** A value of `expiryDays`, and the `sentAt` and sequence of the `set_expiry` that replaced it. */
const earlierExpirySchema = z.object({
  expiryDays: expiryDaysSchema,
  endedAt: timestampSchema,
  endSequence: z.int().min(0),
});
export type EarlierExpiry = z.infer<typeof earlierExpirySchema>;

/** Oldest first. */
const pinnedMessageIdsSchema = z
  .array(idSchema)
  .max(MAX_PINNED_MESSAGE_COUNT)
  .readonly();

const pinnedMessageCopySchema = messageCopySchema.extend({
  /** Present when the original is a case, poll or task, so that `text` is only a part of it. */
  excerptOf: z.object({ caseId: idSchema.nullable() }).optional(),
});
export type PinnedMessageCopy = z.infer<typeof pinnedMessageCopySchema>;

export const MAX_REQUESTED_ENTRY_COUNT = 100;

const entryIdsShape = {
  messageIds: z.array(idSchema).max(MAX_REQUESTED_ENTRY_COUNT).readonly(),
};

export const sharedStateKinds = [
  // Asks any manager, and each entry's author, for `shared_entries`.
  defineConversationAction('request_entries', entryIdsShape),
  defineConversationAction('shared_entries', entryIdsShape, {
    /** The sender's cursor when it encrypted the payload. */
    syncedSequence: countSchema,
    entryStates: entryStatesSchema,
  }),
  // Asks any manager for `shared_state`.
  defineConversationAction(
    'request_state',
    {},
    {
      /** Only in a direct conversation. The peer compares it with its own, and never adopts it. */
      unconfirmedState: z
        .object({
          expiryDays: expiryDaysSchema.nullable(),
          pinnedMessageIds: pinnedMessageIdsSchema,
        })
        .optional(),
    },
  ),
  // Adopted by `recipientIds`, and by every device whose own state is out of date.
  defineConversationAction(
    'shared_state',
    {
      recipientIds: userIdsSchema,
      /** The sender's state was out of date, and its user has reviewed it. */
      isReviewed: z.boolean().optional(),
      /** The sender's earlier `shared_state`, which a change overtook. Whoever adopted that one adopts this one. */
      replacesMessageId: idSchema.optional(),
    },
    {
      ...sharedSettingsSchema.shape,
      /** The `sentAt` of the latest change by a manager that this state includes, or 0. Absent when unknown. */
      changedAt: timestampSchema.optional(),
      /** Oldest first. */
      earlierExpiries: z
        .array(earlierExpirySchema)
        .max(MAX_EARLIER_EXPIRY_COUNT)
        .readonly()
        .optional(),
      /** No member has chosen `expiryDays`, so a personal default still applies. */
      isExpiryUnset: z.boolean().optional(),
      /** Release 1.0.0 omits it, and may send state that is out of date. */
      pinnedMessageIds: pinnedMessageIdsSchema.optional(),
      /** The pinned messages whose current text the sender has. */
      pinnedMessages: z
        .array(pinnedMessageCopySchema)
        .max(MAX_PINNED_MESSAGE_COUNT)
        .readonly(),
    },
  ),
];
