import { z } from 'zod';
import { encodeBase64, parseJson } from './encoding';
import { MAX_CONTROL_BODY_LENGTH, MAX_GROUP_MEMBER_COUNT } from './limits';
import {
  countSchema,
  createBase64Schema,
  hashSchema,
  idSchema,
  signatureSchema,
} from './primitives';
import {
  encodeControlEventForSigning,
  identityPublicKeySchema,
} from './signedEncodings';

const CONTROL_EVENT_VERSION = 1;

const memberIdentitySchema = z.object({
  userId: idSchema,
  identityPublicKey: identityPublicKeySchema,
});
export type MemberIdentity = z.infer<typeof memberIdentitySchema>;

const userIdsSchema = z.array(idSchema).max(MAX_GROUP_MEMBER_COUNT);

export const controlActionSchema = z.discriminatedUnion('type', [
  z.object({
    type: z.literal('create_conversation'),
    /**
     * `community` is an enum value and not a flag, so that a release which does not know a community's rules stops at
     * this event instead of treating the conversation as a private group.
     */
    kind: z.enum(['direct', 'group', 'community']),
    /** The author is first. */
    members: z.array(memberIdentitySchema).min(1),
    titleCommitment: hashSchema.nullable(),
  }),
  z.object({
    type: z.literal('add_members'),
    members: z.array(memberIdentitySchema).min(1),
  }),
  z.object({
    type: z.literal('remove_members'),
    userIds: userIdsSchema.min(1),
  }),
  z.object({
    type: z.literal('approve_member'),
    ...memberIdentitySchema.shape,
  }),
  z.object({ type: z.literal('promote_member'), userId: idSchema }),
  z.object({ type: z.literal('demote_member'), userId: idSchema }),
  z.object({ type: z.literal('leave_group') }),
  z.object({
    type: z.literal('rename_group'),
    titleCommitment: hashSchema,
    encryptedTitle: createBase64Schema(1, 1024),
  }),
  z.object({ type: z.literal('close_group') }),
  z.object({
    type: z.literal('rotate_key'),
    epoch: countSchema,
    commitment: hashSchema,
    encryptedTitle: createBase64Schema(1, 1024).nullable(),
    /** Members that get no sealed copy, because their prekey is missing or invalid. */
    omittedUserIds: userIdsSchema,
  }),
  z.object({
    type: z.literal('suspend_membership'),
    userId: idSchema,
    reason: z.enum(['reregistered', 'signed_out', 'revoked', 'deleted']),
    /**
     * With `deleted`: the account exists, and the event repeats a removal or departure that a restore has lost.
     * It is a flag and not a `reason`, because release 1.0.0 stops at an unknown enum value.
     */
    isLostRemoval: z.boolean().optional(),
  }),
]);
export type ControlAction = z.infer<typeof controlActionSchema>;
export type ControlActionOf<Type extends ControlAction['type']> = Extract<
  ControlAction,
  { type: Type }
>;
/** A community is a `group` whose chain has `isCommunity`. */
export type ConversationKind = 'direct' | 'group';

type Suspension = ControlActionOf<'suspend_membership'>;
export type SuspensionReason = Suspension['reason'] | 'removal_lost';

export const getSuspensionReason = (action: Suspension): SuspensionReason =>
  action.reason === 'deleted' && action.isLostRemoval
    ? 'removal_lost'
    : action.reason;

export const createSuspension = (
  userId: string,
  reason: SuspensionReason,
): Suspension => ({
  type: 'suspend_membership',
  userId,
  ...(reason === 'removal_lost'
    ? { reason: 'deleted', isLostRemoval: true }
    : { reason }),
});

export const controlEventSchema = z.object({
  version: z.literal(CONTROL_EVENT_VERSION),
  conversationId: idSchema,
  /** Position in the chain, from 0. */
  index: countSchema,
  previousHash: hashSchema.nullable(),
  /** Null only for `suspend_membership`, which the server authors. */
  authorId: idSchema.nullable(),
  action: controlActionSchema,
});
export type ControlEvent = z.infer<typeof controlEventSchema>;

export const signedControlEventSchema = z.object({
  /** A `ControlEvent` as ASCII JSON. The hash and the signature cover this exact text. */
  body: z
    .string()
    .max(MAX_CONTROL_BODY_LENGTH)
    .regex(/^[ -~]*$/, 'expected printable ASCII'),
  /** For a server-authored event, a MAC that only the server checks, when a device uploads it after a restore. */
  signature: signatureSchema,
});
export type SignedControlEvent = z.infer<typeof signedControlEventSchema>;

/** Whether the body has an unknown version, action type or enum value, as an event of a later release would. */
export function isUnsupportedControlEvent({
  body,
}: SignedControlEvent): boolean {
  return !!controlEventSchema
    .safeParse(parseJson(body))
    .error?.issues.some(
      ({ code }) => code === 'invalid_value' || code === 'invalid_union',
    );
}

export const sealedKeySchema = z.object({
  prekeyId: idSchema,
  ciphertext: createBase64Schema(1168),
});
export type SealedKey = z.infer<typeof sealedKeySchema>;

export interface ControlEventAuthor {
  readonly userId: string;
  signMessage(message: Uint8Array): Uint8Array;
}

interface ChainPosition {
  readonly length: number;
  readonly headHash: string;
}

/** Builds the body of the event that follows `chain`, which is null for a new conversation. */
export function encodeControlEventBody(
  conversationId: string,
  chain: ChainPosition | null,
  authorId: string | null,
  action: ControlAction,
): string {
  const event: ControlEvent = {
    version: CONTROL_EVENT_VERSION,
    conversationId,
    index: chain?.length ?? 0,
    previousHash: chain?.headHash ?? null,
    authorId,
    action,
  };
  return JSON.stringify(event);
}

export function signControlEvent(
  conversationId: string,
  chain: ChainPosition | null,
  author: ControlEventAuthor,
  action: ControlAction,
): SignedControlEvent {
  const body = encodeControlEventBody(
    conversationId,
    chain,
    author.userId,
    action,
  );
  return {
    body,
    signature: encodeBase64(
      author.signMessage(encodeControlEventForSigning(body)),
    ),
  };
}
