import { z } from 'zod';
import { contactSchema } from './accounts';
import { idSchema, timestampSchema } from './primitives';
import { defineRoute, emptySchema } from './routeDefinition';
import { identityPublicKeySchema } from './signedEncodings';

const connectionIdSchema = z.object({ connectionId: idSchema });
const userIdSchema = z.object({ userId: idSchema });

export const contactRoutes = {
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
};
