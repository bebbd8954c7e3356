import { z } from 'zod';
import { expiryDaysSchema } from './payloads/envelope';

export const MAX_IDLE_LOCK_MINUTES = 480;

/** The operator's rules for the app. Public, and enforced by each device. */
export const policySchema = z.object({
  operatorName: z.string().nullable(),
  /** Free text, such as a service desk's name and telephone number. */
  supportContact: z.string().nullable(),
  privacyNoticeUrl: z.string().startsWith('https://').nullable(),
  /** The upper bound of a new message's `expiryDays`. 0 sets none. */
  maxExpiryDays: expiryDaysSchema,
  isExportAllowed: z.boolean(),
  /** Extends capture blocking from the photo and PIN screens to all screens. */
  isCaptureAlwaysBlocked: z.boolean(),
  idleLockMinutes: z.int().min(1).max(MAX_IDLE_LOCK_MINUTES),
});
export type Policy = z.infer<typeof policySchema>;

export const DEFAULT_POLICY: Policy = {
  operatorName: null,
  supportContact: null,
  privacyNoticeUrl: null,
  maxExpiryDays: 0,
  isExportAllowed: true,
  isCaptureAlwaysBlocked: false,
  idleLockMinutes: 15,
};
