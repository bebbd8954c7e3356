import { z } from 'zod';
import { profileSchema } from './accounts';
import { DAY_MS, MAX_GROUP_MEMBER_COUNT } from './limits';
import {
  countSchema,
  hashSchema,
  idSchema,
  timestampSchema,
} from './primitives';
import { identityPublicKeySchema } from './signedEncodings';

/** A shared link is this page, and the page opens `APP_JOIN_URL`. Both have the code as their fragment. */
export const JOIN_PAGE_PATH = '/join';
export const APP_JOIN_URL = 'wardline://join';

export const MAX_GROUPS_PER_CODE = 20;
const MAX_GROUP_CODE_LIFETIME_MS = 90 * DAY_MS;

const conversationIdsSchema = z.array(idSchema).readonly();

export const groupCodeSettingsSchema = z.object({
  conversationIds: z.array(idSchema).min(1).max(MAX_GROUPS_PER_CODE).readonly(),
  lifetimeMs: z.int().min(1).max(MAX_GROUP_CODE_LIFETIME_MS),
  /** Counts distinct accounts. */
  maxUseCount: z.int().min(1).max(MAX_GROUP_MEMBER_COUNT),
  placementEndsAt: timestampSchema.nullable(),
});
export type GroupCodeSettings = z.infer<typeof groupCodeSettingsSchema>;

export const groupCodeStateSchema = z.object({
  codeId: idSchema,
  expiresAt: timestampSchema,
  useCount: countSchema,
  isRevoked: z.boolean(),
});
export type GroupCodeState = z.infer<typeof groupCodeStateSchema>;

/** Covers the code's groups that the caller is not a member of. */
export const groupCodePreviewSchema = z.object({
  creator: profileSchema,
  groupCount: countSchema,
  fullGroupCount: countSchema,
  hasTeam: z.boolean(),
  placementEndsAt: timestampSchema.nullable(),
});
export type GroupCodePreview = z.infer<typeof groupCodePreviewSchema>;

const joinRequestSchema = z.object({
  requestId: idSchema,
  profile: profileSchema,
  identityPublicKey: identityPublicKeySchema,
  /** The requested groups that the caller administers. */
  conversationIds: conversationIdsSchema,
  /** Null for a request to join a community. */
  code: z
    .object({ codeId: idSchema, creatorId: idSchema, mac: hashSchema })
    .nullable(),
  /** The account has registered again, and a colleague or a group has yet to confirm its key. */
  isKeyUnconfirmed: z.boolean(),
});
export type JoinRequest = z.infer<typeof joinRequestSchema>;

const ownJoinRequestSchema = z.object({
  requestId: idSchema,
  conversationIds: conversationIdsSchema,
  /** The name of the code's creator. Null for a request without a code. */
  creatorName: z.string().nullable(),
  isDeclined: z.boolean(),
});
export type OwnJoinRequest = z.infer<typeof ownJoinRequestSchema>;

const placementSchema = z.object({
  placementId: idSchema,
  endsAt: timestampSchema,
  /** The remaining members of the placement in each group that the caller administers. */
  groups: z.array(
    z.object({ conversationId: idSchema, userIds: z.array(idSchema) }),
  ),
});
export type Placement = z.infer<typeof placementSchema>;

export const joinRequestListSchema = z.object({
  requests: z.array(joinRequestSchema),
  ownRequests: z.array(ownJoinRequestSchema),
  endedPlacements: z.array(placementSchema),
  nextPlacementEndsAt: timestampSchema.nullable(),
});
