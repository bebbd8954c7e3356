import {
  controlActionSchema,
  countSchema,
  hashSchema,
  idSchema,
  type SuspensionReason,
} from '@wardline/protocol';
import { z } from 'zod';
import { accessChangeSchema } from './accessChange';

export const AUDIT_RECORD_VERSION = 1;

const SUSPENSION_REASONS: readonly SuspensionReason[] = [
  'reregistered',
  'signed_out',
  'revoked',
  'deleted',
  'removal_lost',
];

const MAX_ATTRIBUTION_LENGTH = 200;
const attributionTextSchema = z
  .string(`expected 1 to ${MAX_ATTRIBUTION_LENGTH} characters`)
  .trim()
  .min(1)
  .max(MAX_ATTRIBUTION_LENGTH);

/** A command's `--operator` and `--reason`. */
export const attributionSchema = z
  .object({ operator: attributionTextSchema, reason: attributionTextSchema })
  .partial();
export type Attribution = z.infer<typeof attributionSchema>;

const offboardingCauseSchema = z.enum(['operator', 'end_date']);
export type OffboardingCause = z.infer<typeof offboardingCauseSchema>;

/** Includes what is needed to apply the event again to a restored database. */
const detailsSchema = z
  .object({
    /** The position of a control event in its chain. */
    chainIndex: countSchema,
    suspensionReason: z.enum(SUSPENSION_REASONS),
    /** Set for a control event that this account uploaded after a restore. `actorId` is then its claim. */
    uploaderId: idSchema,
    /** SHA-256 of the tokens that no longer authenticate, and whose devices must be wiped. */
    revokedTokenHashes: z.array(hashSchema),
    /** The sessions that a `transfer_device` swapped, by the SHA-256 of their tokens. */
    transfer: z.object({
      transferId: idSchema,
      sourceTokenHash: hashSchema,
      targetTokenHash: hashSchema,
    }),
    /** HMAC under `SERVER_SECRET` of the number that the event concerns. */
    phoneHash: hashSchema,
    accessChange: accessChangeSchema,
    offboardedBy: offboardingCauseSchema,
    isFromRoster: z.boolean(),
    /** The rows that were imported or listed. */
    rowCount: countSchema,
    ...attributionSchema.shape,
  })
  .partial();
export type AuditDetails = z.infer<typeof detailsSchema>;

/** One line of an exported audit log. Only the attribution can hold text. */
export const auditRecordSchema = z.object({
  version: z.literal(AUDIT_RECORD_VERSION),
  eventId: idSchema,
  occurredAt: z.iso.datetime(),
  type: z.enum([
    ...controlActionSchema.options.map(action => action.shape.type.value),
    'register_account',
    'reregister_account',
    'transfer_device',
    'sign_out',
    'delete_account',
    'change_access',
    'revoke_device',
    'revoke_replaced_devices',
    'unblock_registration',
    'suspend_account',
    'unsuspend_account',
    'verify_account',
    'unverify_account',
    'send_test_code',
    'reapply_audit_log',
    'import_roster',
    'offboard_account',
    'delete_staff_records',
    'unlist_subject',
    'relist_subject',
    'dismiss_reports',
    'list_reports',
    'list_accounts',
    'show_account',
    'export_account',
    'export_audit_log',
  ]),
  /** Null for the operator or the server. */
  actorId: idSchema.nullable(),
  /** The accounts affected. */
  userIds: z.array(idSchema).readonly(),
  conversationId: idSchema.nullable(),
  details: detailsSchema,
});
export type AuditRecord = z.infer<typeof auditRecordSchema>;
export type AuditEventType = AuditRecord['type'];
