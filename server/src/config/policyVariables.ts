import {
  DEFAULT_POLICY,
  EXPIRY_DAY_OPTIONS,
  MAX_IDLE_LOCK_MINUTES,
  type Policy,
} from '@wardline/protocol';
import { z } from 'zod';

const MAX_TEXT_LENGTH = 200;
/** 0 is rejected, because an operator could mean either no limit or immediate deletion. */
const MAX_EXPIRY_DAY_OPTIONS = EXPIRY_DAY_OPTIONS.filter(days => days > 0);

const textSchema = z
  .string()
  .max(MAX_TEXT_LENGTH, `expected at most ${MAX_TEXT_LENGTH} characters`)
  .optional();
const flagSchema = z.stringbool('expected true or false');
export const httpsUrlSchema = z.url({
  protocol: /^https$/,
  normalize: true,
  error: 'expected an https:// URL',
});

export const policyVariablesSchema = z.object({
  OPERATOR_NAME: textSchema,
  SUPPORT_CONTACT: textSchema,
  PRIVACY_NOTICE_URL: httpsUrlSchema.optional(),
  MAX_DELETION_DAYS: z
    .string()
    .transform(Number)
    .pipe(
      z.literal(
        MAX_EXPIRY_DAY_OPTIONS,
        `expected one of ${MAX_EXPIRY_DAY_OPTIONS.join(', ')}`,
      ),
    )
    .default(DEFAULT_POLICY.maxExpiryDays),
  ALLOW_EXPORT: flagSchema.default(DEFAULT_POLICY.isExportAllowed),
  BLOCK_SCREEN_CAPTURE: flagSchema.default(
    DEFAULT_POLICY.isCaptureAlwaysBlocked,
  ),
  IDLE_LOCK_MINUTES: z.coerce
    .number(`expected an integer from 1 to ${MAX_IDLE_LOCK_MINUTES}`)
    .int()
    .min(1)
    .max(MAX_IDLE_LOCK_MINUTES)
    .default(DEFAULT_POLICY.idleLockMinutes),
});

export function toPolicy(
  variables: z.output<typeof policyVariablesSchema>,
): Policy {
  return {
    operatorName: variables.OPERATOR_NAME ?? null,
    supportContact: variables.SUPPORT_CONTACT ?? null,
    privacyNoticeUrl: variables.PRIVACY_NOTICE_URL ?? null,
    maxExpiryDays: variables.MAX_DELETION_DAYS,
    isExportAllowed: variables.ALLOW_EXPORT,
    isCaptureAlwaysBlocked: variables.BLOCK_SCREEN_CAPTURE,
    idleLockMinutes: variables.IDLE_LOCK_MINUTES,
  };
}
