import { caseDetailsSchema } from './cases';
import {
  forwardOriginSchema,
  userIdsSchema,
  writtenAtSchema,
} from './envelope';
import { defineMessageAction } from './payloadKind';
import { messageTextSchema } from './text';

export const revisionKinds = [
  defineMessageAction('edit', {
    text: messageTextSchema,
    /** Added to the message's mentions. Previously mentioned users also need the correction. */
    mentionedUserIds: userIdsSchema.optional(),
    writtenAt: writtenAtSchema,
    /** Replaces every field of a `case` message. `text` is then its title. */
    details: caseDetailsSchema.optional(),
    /** Replaces the origin of a forwarded message. */
    forwardedFrom: forwardOriginSchema.optional(),
  }),
  defineMessageAction('delete', {}),
];
