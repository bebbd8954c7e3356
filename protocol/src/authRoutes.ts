import { z } from 'zod';
import { accountSchema } from './accounts';
import { languageTagSchema } from './languages';
import { REGISTRATION_CODE_LENGTH } from './limits';
import {
  hashSchema,
  idSchema,
  phoneSchema,
  signatureSchema,
} from './primitives';
import { defineRoute, emptySchema } from './routeDefinition';

export const authRoutes = {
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
};
