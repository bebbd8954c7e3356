import { z } from 'zod';
import { idSchema, timestampSchema } from '../primitives';
import {
  expiryDaysSchema,
  forwardOriginSchema,
  writtenAtSchema,
} from './envelope';
import { messageTextSchema } from './text';

/** Another member's statement of a message's latest text. Its author is that member's claim. */
export const messageCopySchema = z.object({
  messageId: idSchema,
  senderId: idSchema,
  sentAt: timestampSchema,
  text: messageTextSchema,
  expiryDays: expiryDaysSchema,
  writtenAt: writtenAtSchema,
  forwardedFrom: forwardOriginSchema.optional(),
});
export type MessageCopy = z.infer<typeof messageCopySchema>;

/** The kind of each entry defines its other fields. */
export const entryStatesSchema = z
  .array(z.looseObject({ messageId: idSchema }))
  .readonly();
