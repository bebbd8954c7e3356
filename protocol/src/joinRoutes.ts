import { z } from 'zod';
import {
  groupCodePreviewSchema,
  groupCodeSettingsSchema,
  groupCodeStateSchema,
  joinRequestListSchema,
} from './joinRequests';
import { MAX_GROUP_MEMBER_COUNT } from './limits';
import { hashSchema, idSchema } from './primitives';
import { defineRoute, emptySchema } from './routeDefinition';

const idsSchema = z.array(idSchema).max(MAX_GROUP_MEMBER_COUNT);
const teamSchema = z.object({
  isTeam: z.boolean(),
  /** Null until the caller has chosen. */
  isOptedIn: z.boolean().nullable(),
});

export const joinRoutes = {
  createGroupCode: defineRoute(
    'POST',
    '/group-codes',
    'Register a code for groups that the caller administers',
    groupCodeSettingsSchema.extend({
      codeId: idSchema,
      lookupToken: hashSchema,
    }),
    groupCodeStateSchema,
  ),
  queryGroupCodes: defineRoute(
    'POST',
    '/group-codes/query',
    "Read the state of the caller's codes",
    z.object({ codeIds: idsSchema }),
    z.object({ codes: z.array(groupCodeStateSchema) }),
  ),
  revokeGroupCode: defineRoute(
    'DELETE',
    '/group-codes/:codeId',
    "Revoke one of the caller's codes",
    z.object({ codeId: idSchema }),
    emptySchema,
  ),
  previewGroupCode: defineRoute(
    'POST',
    '/group-codes/preview',
    'Read who created a code and what it covers',
    z.object({ lookupToken: hashSchema }),
    groupCodePreviewSchema,
  ),
  redeemGroupCode: defineRoute(
    'POST',
    '/group-codes/redeem',
    "Ask to join a code's groups",
    z.object({
      lookupToken: hashSchema,
      mac: hashSchema,
      isTeamOptIn: z.boolean().default(false),
    }),
    emptySchema,
  ),

  listJoinRequests: defineRoute(
    'GET',
    '/join-requests',
    "List the caller's join requests, and the requests and ended placements of the groups that it administers",
    emptySchema,
    joinRequestListSchema,
  ),
  connectJoinRequesters: defineRoute(
    'POST',
    '/join-requests/connect',
    'Connect with the requesters who used a code, before admitting them',
    z.object({ requestIds: idsSchema }),
    emptySchema,
  ),
  declineJoinRequests: defineRoute(
    'POST',
    '/join-requests/decline',
    'Decline requests for the groups that the caller administers',
    z.object({ requestIds: idsSchema }),
    emptySchema,
  ),
  withdrawJoinRequest: defineRoute(
    'POST',
    '/join-requests/:requestId/withdraw',
    "Delete the pending or the declined part of the caller's request",
    z.object({ requestId: idSchema, isDeclined: z.boolean().default(false) }),
    emptySchema,
  ),
  dismissPlacement: defineRoute(
    'DELETE',
    '/placements/:placementId',
    "End the offer of a placement's removals",
    z.object({ placementId: idSchema }),
    emptySchema,
  ),

  getTeam: defineRoute(
    'GET',
    '/groups/:conversationId/team',
    "Read whether a group is a team, and the caller's choice",
    z.object({ conversationId: idSchema }),
    teamSchema,
  ),
  setTeam: defineRoute(
    'PUT',
    '/groups/:conversationId/team',
    'Mark or unmark a group as a team',
    z.object({ conversationId: idSchema, isTeam: z.boolean() }),
    teamSchema,
  ),
  setTeamChoice: defineRoute(
    'PUT',
    '/groups/:conversationId/team/choice',
    "Choose whether to accept the connection requests of a team's members at once",
    z.object({ conversationId: idSchema, isOptedIn: z.boolean() }),
    teamSchema,
  ),
};
