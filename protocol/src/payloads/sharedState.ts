import { z } from 'zod';
import { MAX_PINNED_MESSAGE_COUNT } from '../limits';
import { idSchema, timestampSchema } from '../primitives';
import { expiryDaysSchema, userIdsSchema } from './envelope';
import { defineConversationAction } from './payloadKind';
import { messageTextSchema } from './text';

export const sharedStateKinds = [
  // Sent by the admin who admits `recipientIds`. Other members ignore it.
  defineConversationAction(
    'shared_state',
    { recipientIds: userIdsSchema },
    {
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
        .max(MAX_PINNED_MESSAGE_COUNT)
        .readonly(),
    },
  ),
];
