import { z } from 'zod';
import { MAX_GROUP_MEMBER_COUNT } from './limits';
import { countSchema, idSchema, timestampSchema } from './primitives';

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

export const MAX_PAGED_USER_COUNT = 20;

/** `unavailable` does not tell a block from the recipient's own switch. */
const suppressionSchema = z.enum(['off_duty', 'unavailable']);
export type PageSuppression = z.infer<typeof suppressionSchema>;

/** One SMS or call. `sent` means that the gateway accepted it, and `limited` that it would exceed a paging limit. */
const pageDeliverySchema = z.object({
  state: z.enum(['pending', 'retrying', 'sent', 'failed', 'limited']),
  sentAt: timestampSchema.nullable(),
});
export type PageDelivery = z.infer<typeof pageDeliverySchema>;

/** What the server has done for one recipient of an urgent message. */
export const pageSchema = z.object({
  userId: idSchema,
  suppression: suppressionSchema.nullable(),
  sms: pageDeliverySchema.nullable(),
  voice: pageDeliverySchema.nullable(),
  readAt: timestampSchema.nullable(),
});
export type RecipientPage = z.infer<typeof pageSchema>;

export const pageForecastSchema = z.object({
  userId: idSchema,
  outcome: z.enum([
    'sms',
    'sms_and_voice',
    'limited',
    ...suppressionSchema.options,
  ]),
});
export type PageForecast = z.infer<typeof pageForecastSchema>;

export const pagingSettingsSchema = z.object({
  isEnabled: z.boolean(),
  /** Empty when the operator has disabled paging. */
  channels: z.array(z.enum(['sms', 'voice'])),
});
