import { userIdsSchema, writtenAtSchema } from './envelope';
import { defineMessageAction } from './payloadKind';
import { messageTextSchema } from './text';

export const revisionKinds = [
  defineMessageAction('edit', {
    text: messageTextSchema,
    /** Added to the message's mentions. Previously mentioned users also need the correction. */
    mentionedUserIds: userIdsSchema.optional(),
    writtenAt: writtenAtSchema,
  }),
  defineMessageAction('delete', {}),
];
