import { z } from 'zod';
import {
  accountSchema,
  availabilityStatusSchema,
  contactSchema,
  onCallDetailsSchema,
  professionSchema,
  profileInputSchema,
  profileSchema,
  profileTextSchema,
} from './accounts';
import { pageForecastSchema, pageSchema, pagingSettingsSchema } from './alerts';
import { communityRoutes } from './communities';
import { sealedKeySchema, signedControlEventSchema } from './controlEvents';
import { languageTagSchema } from './languages';
import { libraryRoutes } from './libraryRoutes';
import { joinRoutes } from './joinRoutes';
import { MAX_GROUP_MEMBER_COUNT, REGISTRATION_CODE_LENGTH } from './limits';
import { policySchema } from './policy';
import {
  countSchema,
  hashSchema,
  idSchema,
  phoneSchema,
  signatureSchema,
  timestampSchema,
} from './primitives';
import {
  defineRoute,
  emptySchema,
  type RouteDefinition,
} from './routeDefinition';
import { identityPublicKeySchema, prekeySchema } from './signedEncodings';
import { transferRoutes } from './transfers';
import { wakeTokenSchema } from './wakeFrames';

export const MAX_RESTORE_EVENT_COUNT = 8;

const connectionIdSchema = z.object({ connectionId: idSchema });
const userIdSchema = z.object({ userId: idSchema });
const userIdsSchema = z.object({
  userIds: z.array(idSchema).max(MAX_GROUP_MEMBER_COUNT),
});

/** Control events that commit together: a change, its `rotate_key`, or both in that order. */
const controlSubmissionSchema = z.object({
  conversationId: idSchema,
  events: z.array(signedControlEventSchema).min(1).max(2),
  /** For the `rotate_key` event: exactly one copy for each member that it does not omit. */
  sealedKeys: z
    .array(sealedKeySchema.extend({ userId: idSchema }))
    .max(MAX_GROUP_MEMBER_COUNT),
});
export type ControlSubmission = z.infer<typeof controlSubmissionSchema>;

function defineControlRoute(path: string, summary: string) {
  return defineRoute(
    'POST',
    path,
    summary,
    controlSubmissionSchema,
    z.object({ sequence: countSchema }),
  );
}

export const routes = {
  getPolicy: defineRoute(
    'GET',
    '/policy',
    'Read the operator’s policy',
    emptySchema,
    policySchema,
    'public',
  ),
  requestCode: defineRoute(
    'POST',
    '/auth/code',
    'Send a registration code',
    z.object({
      phone: phoneSchema,
      channel: z.enum(['sms', 'voice']),
      language: languageTagSchema.optional(),
    }),
    z.object({ requestId: idSchema.optional() }),
    'public',
  ),
  getCodeRequest: defineRoute(
    'GET',
    '/auth/code/:requestId',
    'Read whether the gateway has accepted a registration code',
    z.object({ requestId: idSchema }),
    z.object({ state: z.enum(['pending', 'sent', 'failed']) }),
    'public',
  ),
  verifyCode: defineRoute(
    'POST',
    '/auth/verify',
    'Exchange a registration code for a session token',
    z.object({
      phone: phoneSchema,
      code: z
        .string()
        .length(REGISTRATION_CODE_LENGTH)
        .regex(/^\d*$/, 'expected digits'),
      /** Random and secret. A repeated request with the same key gets the same session. */
      idempotencyKey: idSchema.optional(),
      /** Admits a new account where registration is by invitation. */
      inviteCode: z.string().max(64).optional(),
    }),
    z.object({ sessionToken: z.string(), account: accountSchema }),
    'public',
  ),
  signOut: defineRoute(
    'POST',
    '/auth/sign-out',
    'End the session',
    emptySchema,
    emptySchema,
    'provisional',
  ),
  submitSignedSignOut: defineRoute(
    'POST',
    '/auth/signed-sign-out',
    'End a session whose device has deleted its token',
    z.object({ tokenHash: hashSchema, signature: signatureSchema }),
    emptySchema,
    'public',
  ),

  getAccount: defineRoute(
    'GET',
    '/me',
    'Read the account',
    emptySchema,
    accountSchema,
    'provisional',
  ),
  updateProfile: defineRoute(
    'PUT',
    '/me',
    'Set the profile',
    profileInputSchema,
    accountSchema,
    'provisional',
  ),
  deleteAccount: defineRoute(
    'DELETE',
    '/me',
    'Delete the account and all linked data',
    emptySchema,
    emptySchema,
    'session',
  ),
  publishIdentity: defineRoute(
    'PUT',
    '/me/identity',
    "Publish this session's only identity key and its first prekey",
    z.object({
      identityPublicKey: identityPublicKeySchema,
      prekey: prekeySchema,
      deviceName: profileTextSchema,
    }),
    accountSchema,
    'provisional',
  ),
  publishPrekey: defineRoute(
    'PUT',
    '/me/prekey',
    'Replace the prekey',
    prekeySchema,
    emptySchema,
  ),
  issueWakeToken: defineRoute(
    'POST',
    '/me/wake-token',
    'Return currentToken if it is valid, or else replace the wake token',
    z.object({ currentToken: wakeTokenSchema.nullable().default(null) }),
    z.object({ wakeToken: wakeTokenSchema }),
  ),
  registerPushToken: defineRoute(
    'PUT',
    '/me/push-token',
    'Accepted from clients of release 1.0.0, and ignored',
    z.object({ token: z.string().regex(/^[!-~]{1,512}$/) }),
    emptySchema,
  ),
  setAvailability: defineRoute(
    'PUT',
    '/me/availability',
    'Set availability until a time',
    z.object({
      status: availabilityStatusSchema,
      endsAt: timestampSchema,
      coverUserId: idSchema.nullable().default(null),
      onCall: onCallDetailsSchema.optional(),
    }),
    accountSchema,
  ),
  clearAvailability: defineRoute(
    'DELETE',
    '/me/availability',
    'Clear availability',
    emptySchema,
    accountSchema,
  ),

  ...transferRoutes,

  getPaging: defineRoute(
    'GET',
    '/me/paging',
    'Read whether and how the account is paged',
    emptySchema,
    pagingSettingsSchema,
  ),
  setPaging: defineRoute(
    'PUT',
    '/me/paging',
    'Allow or stop pages to the account',
    pagingSettingsSchema.pick({ isEnabled: true }),
    pagingSettingsSchema,
  ),
  setLanguage: defineRoute(
    'PUT',
    '/me/language',
    'Set the language of pages to the account',
    z.object({ language: languageTagSchema }),
    emptySchema,
  ),
  sendTestAlert: defineRoute(
    'POST',
    '/me/test-alert',
    'Page the account on every channel',
    emptySchema,
    emptySchema,
  ),
  setConversationAlerts: defineRoute(
    'PUT',
    '/conversations/:conversationId/alerts',
    "Report the caller's mute and, as an admin, the urgency restriction",
    z.object({
      conversationId: idSchema,
      mutedUntil: timestampSchema,
      /** As of `sequence` in the log. The report with the highest one applies. */
      urgencyRestriction: z
        .object({ isRestricted: z.boolean(), sequence: countSchema })
        .optional(),
    }),
    emptySchema,
  ),
  forecastPages: defineRoute(
    'POST',
    '/conversations/:conversationId/pages/forecast',
    'Read how an urgent message with these mentions would page',
    userIdsSchema.extend({ conversationId: idSchema }),
    z.object({ recipients: z.array(pageForecastSchema) }),
  ),
  queryPages: defineRoute(
    'POST',
    '/conversations/:conversationId/pages/query',
    "Read the pages of the caller's urgent message",
    z.object({ conversationId: idSchema, sequence: countSchema }),
    z.object({ pages: z.array(pageSchema) }),
  ),

  createInvite: defineRoute(
    'POST',
    '/invites',
    'Create a single-use invite code',
    emptySchema,
    z.object({ code: z.string(), expiresAt: timestampSchema }),
  ),
  redeemInvite: defineRoute(
    'POST',
    '/invites/redeem',
    "Connect with an invite's owner",
    z.object({ code: z.string().max(64) }),
    contactSchema,
  ),

  listContacts: defineRoute(
    'GET',
    '/contacts',
    'List connections and requests',
    emptySchema,
    z.object({ contacts: z.array(contactSchema) }),
  ),
  requestConnection: defineRoute(
    'POST',
    '/connections',
    'Send a connection request',
    userIdSchema,
    contactSchema,
  ),
  acceptConnection: defineRoute(
    'POST',
    '/connections/:connectionId/accept',
    'Accept a request',
    connectionIdSchema,
    contactSchema,
  ),
  declineConnection: defineRoute(
    'POST',
    '/connections/:connectionId/decline',
    'Decline or withdraw a request, or reject a re-registered colleague',
    connectionIdSchema,
    emptySchema,
  ),
  confirmConnection: defineRoute(
    'POST',
    '/connections/:connectionId/confirm',
    "Confirm a re-registered colleague's new identity key",
    connectionIdSchema.extend({ identityPublicKey: identityPublicKeySchema }),
    contactSchema,
  ),
  removeConnection: defineRoute(
    'DELETE',
    '/connections/:connectionId',
    'End an accepted connection',
    connectionIdSchema,
    emptySchema,
  ),
  forecastConnection: defineRoute(
    'GET',
    '/connections/forecast/:userId',
    'Read whether a connection request would be accepted at once',
    userIdSchema,
    z.object({ isAcceptedAtOnce: z.boolean() }),
  ),
  blockUser: defineRoute(
    'PUT',
    '/blocks/:userId',
    'Block a person',
    userIdSchema,
    emptySchema,
  ),
  unblockUser: defineRoute(
    'DELETE',
    '/blocks/:userId',
    'Unblock a person',
    userIdSchema,
    emptySchema,
  ),

  searchDirectory: defineRoute(
    'POST',
    '/directory/search',
    'Find listed professionals by text or exact phone number',
    z.object({
      query: z.string().max(200),
      profession: professionSchema.optional(),
      /** The words "on call" in `query` have the same effect. */
      isOnCall: z.boolean().optional(),
      organisation: profileTextSchema.optional(),
      pageToken: z.string().max(1024).optional(),
    }),
    z.object({
      profiles: z.array(profileSchema),
      nextPageToken: z.string().nullable(),
    }),
  ),
  queryProfiles: defineRoute(
    'POST',
    '/profiles/query',
    'Read the profiles that the caller may see',
    userIdsSchema,
    z.object({
      profiles: z.array(profileSchema),
      deletedUserIds: z.array(idSchema).optional(),
    }),
  ),
  queryKeys: defineRoute(
    'POST',
    '/keys/query',
    'Read the current keys of connections and group members',
    userIdsSchema,
    z.object({
      keys: z.array(
        z.object({
          userId: idSchema,
          identityPublicKey: identityPublicKeySchema,
          prekey: prekeySchema,
        }),
      ),
    }),
  ),

  createDirectConversation: defineControlRoute(
    '/conversations',
    'Create a direct chat',
  ),
  createGroup: defineControlRoute('/groups', 'Create a group'),
  changeGroupMembers: defineControlRoute(
    '/groups/:conversationId/members',
    'Add, remove, approve, promote or demote members, or leave',
  ),
  appendControlEvents: defineControlRoute(
    '/conversations/:conversationId/control-events',
    'Rename, close, rotate the key, or approve in a direct chat',
  ),
  restoreControlEvents: defineRoute(
    'POST',
    '/conversations/:conversationId/restore',
    'Upload control events that a restored database lacks',
    z.object({
      conversationId: idSchema,
      events: z
        .array(signedControlEventSchema)
        .min(1)
        .max(MAX_RESTORE_EVENT_COUNT),
    }),
    emptySchema,
  ),

  ...communityRoutes,
  ...libraryRoutes,

  ...joinRoutes,

  confirmMediaDownload: defineRoute(
    'PUT',
    '/media/:objectKey/receipt',
    'Report that this device has stored a downloaded photo',
    z.object({ objectKey: idSchema }),
    emptySchema,
  ),
} satisfies Record<string, RouteDefinition>;

export type RouteName = keyof typeof routes;
export type RouteRequest<Name extends RouteName> = z.input<
  (typeof routes)[Name]['input']
>;
export type RouteInput<Name extends RouteName> = z.output<
  (typeof routes)[Name]['input']
>;
export type RouteOutput<Name extends RouteName> = z.output<
  (typeof routes)[Name]['output']
>;

/** The query string of `POST /media`, whose body is `application/octet-stream`. */
export const mediaUploadQuerySchema = z.object({
  conversationId: idSchema,
  messageId: idSchema,
});
/** The response of `POST /media`, and the path parameters of `GET /media/:objectKey`. */
export const mediaObjectSchema = z.object({ objectKey: idSchema });
