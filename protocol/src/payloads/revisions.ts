import { z } from 'zod';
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
    /** Every field of a `case` message. `text` is then its title. */
    details: caseDetailsSchema.optional(),
    /** The only fields of `details` to apply to a current message, so that concurrent corrections merge. Default: all. */
    changedFields: z.array(caseDetailsSchema.keyof()).readonly().optional(),
    /** The sender does not vouch for the fields outside `changedFields`. */
    mayBeOutOfDate: z.boolean().optional(),
    /** The sender is not the case's author. */
    isByMember: z.boolean().optional(),
    /** Replaces the origin of a forwarded message. */
    forwardedFrom: forwardOriginSchema.optional(),
  }),
  defineMessageAction('delete', {}),
];
