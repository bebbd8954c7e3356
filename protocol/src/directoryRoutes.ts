import { z } from 'zod';
import { professionSchema, profileSchema, profileTextSchema } from './accounts';
import { idSchema } from './primitives';
import { defineRoute, userIdsSchema } from './routeDefinition';
import { identityPublicKeySchema, prekeySchema } from './signedEncodings';

export const directoryRoutes = {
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
};
