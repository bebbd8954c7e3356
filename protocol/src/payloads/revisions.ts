import { userIdsSchema, writtenAtSchema } from './envelope';
import { defineMessageAction } from './payloadKind';
import { messageTextSchema } from './text';

export const revisionKinds = [
  defineMessageAction('edit', {
    text: messageTextSchema,
    /** Added to the message's mentions. People who were mentioned before need the correction too. */
    mentionedUserIds: userIdsSchema.optional(),
    writtenAt: writtenAtSchema,
  }),
  defineMessageAction('delete', {}),
];
