import { z } from 'zod';
import { MAX_PINNED_MESSAGE_COUNT } from '../limits';
import { idSchema, timestampSchema } from '../primitives';
import { expiryDaysSchema, userIdsSchema } from './envelope';
import { defineConversationAction } from './payloadKind';
import { messageTextSchema } from './text';

/** The settings that all members share. One that release 1.0.0 lacks is optional, and its absence changes nothing. */
export const sharedSettingsSchema = z.object({
  expiryDays: expiryDaysSchema,
  isUrgencyRestricted: z.boolean(),
});

export const sharedStateKinds = [
  // Sent by the admin who admits `recipientIds`. Other members ignore it.
  defineConversationAction(
    'shared_state',
    { recipientIds: userIdsSchema },
    {
      ...sharedSettingsSchema.shape,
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
        .max(MAX_PINNED_MESSAGE_COUNT)
        .readonly(),
    },
  ),
];
