import { z } from 'zod';
import { MAX_GROUP_MEMBER_COUNT } from './limits';
import { countSchema, idSchema } from './primitives';

/** What a `send` tells the server for wakes and pages. Recipients never receive it, and trust only the payload. */
export const alertHintSchema = z.object({
  level: z.enum(['silent', 'normal', 'urgent']),
  /** The mentioned or assigned members. Their mute does not apply. */
  userIds: z.array(idSchema).max(MAX_GROUP_MEMBER_COUNT).readonly().optional(),
  /** Ends that message's pages, if this sender is its author or a group admin. */
  cancelsMessageId: idSchema.optional(),
  /** Ends this sender's own page for the message at that sequence. */
  acknowledgesSequence: countSchema.optional(),
});
export type AlertHint = z.infer<typeof alertHintSchema>;
