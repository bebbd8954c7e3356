import { z } from 'zod';
import {
  accountSchema,
  availabilityStatusSchema,
  onCallDetailsSchema,
  profileInputSchema,
  profileTextSchema,
} from './accounts';
import { idSchema, timestampSchema } from './primitives';
import { defineRoute, emptySchema } from './routeDefinition';
import { identityPublicKeySchema, prekeySchema } from './signedEncodings';
import { wakeTokenSchema } from './wakeFrames';

export const accountRoutes = {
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
};
