import { z } from 'zod';
import { idSchema } from './primitives';

export const HTTP_STATUS_BY_ERROR_CODE = {
  invalid_request: 400,
  unsupported_version: 400,
  invalid_control_event: 400,
  invalid_signature: 400,
  own_invite: 400,
  unauthenticated: 401,
  invalid_code: 401,
  session_replaced: 401,
  session_revoked: 401,
  account_suspended: 403,
  registration_blocked: 403,
  registration_incomplete: 403,
  not_connected: 403,
  not_member: 403,
  not_admin: 403,
  verification_required: 403,
  not_found: 404,
  group_code_unknown: 404,
  request_timeout: 408,
  already_member: 409,
  conversation_closed: 409,
  conversation_exists: 409,
  group_full: 409,
  identity_mismatch: 409,
  invalid_state: 409,
  last_admin: 409,
  recipient_unavailable: 409,
  recipient_unconfirmed: 409,
  stale_chain: 409,
  stale_epoch: 409,
  invite_invalid: 410,
  group_code_expired: 410,
  group_code_revoked: 410,
  group_code_used_up: 410,
  payload_too_large: 413,
  quota_exceeded: 413,
  unsupported_media_type: 415,
  voice_unavailable: 422,
  code_locked: 423,
  rate_limited: 429,
  internal_error: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof HTTP_STATUS_BY_ERROR_CODE;

export const errorDetailsSchema = z.object({
  code: z.enum(Object.keys(HTTP_STATUS_BY_ERROR_CODE) as ErrorCode[]),
  message: z.string(),
  /** Dotted path of the invalid field. */
  field: z.string().optional(),
  /** Set for `rate_limited` and `code_locked`. */
  retryAfterMs: z.number().optional(),
  /** The server limit that caused the rejection. A later release can add names. */
  limitName: z.string().optional(),
  /** Set for `conversation_exists`. */
  conversationId: idSchema.optional(),
  /** Set when an admission is rejected: the members that `code` applies to. */
  userIds: z.array(idSchema).optional(),
});
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

/** The body of every HTTP error response. */
export const errorResponseSchema = z.object({ error: errorDetailsSchema });

/** A rejection with a stable code. `message` never holds user text or a phone number. */
export class ProtocolError extends Error {
  override readonly name = 'ProtocolError';
  readonly code: ErrorCode;
  readonly details: ErrorDetails;

  constructor(
    code: ErrorCode,
    message: string,
    options: Omit<ErrorDetails, 'code' | 'message'> = {},
  ) {
    super(message);
    this.code = code;
    this.details = { ...options, code, message };
  }
}

export function createFieldError(
  code: ErrorCode,
  field: string,
  reason: string,
): ProtocolError {
  return new ProtocolError(code, `${field}: ${reason}`, { field });
}

export function hasErrorCode(
  error: unknown,
  ...codes: readonly ErrorCode[]
): boolean {
  return error instanceof ProtocolError && codes.includes(error.code);
}

/** Throws a `ProtocolError` that names the first invalid field. */
export function parseInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
  code: ErrorCode = 'invalid_request',
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) {
    return result.data;
  }
  const [issue] = result.error.issues;
  const field = issue?.path.join('.') || 'body';
  throw createFieldError(code, field, String(issue?.message));
}
