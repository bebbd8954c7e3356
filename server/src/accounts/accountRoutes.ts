import type { FastifyInstance } from 'fastify';
import type { AccountContext } from '../context/accountContext';
import { registerRoute } from '../http/registerRoute';
import { redeemReservedInvite } from '../invites/registrationInvites';
import { deleteOwnAccount } from './accountLifecycle';
import {
  clearAvailability,
  publishPrekey,
  setAvailability,
} from './accountService';
import {
  getSessionAccount,
  publishIdentity,
  updateProfile,
} from './deviceRegistration';

export function registerAccountRoutes(
  app: FastifyInstance,
  context: AccountContext,
): void {
  registerRoute(app, context, 'getAccount', ({ session }) =>
    getSessionAccount(context, session),
  );
  registerRoute(app, context, 'updateProfile', ({ session, input }) =>
    updateProfile(context, session, input),
  );
  registerRoute(app, context, 'publishIdentity', async ({ session, input }) => {
    const account = await publishIdentity(context, session, input);
    if (account.profile) {
      await redeemReservedInvite(context, session);
    }
    return account;
  });
  registerRoute(app, context, 'setAvailability', ({ session, input }) =>
    setAvailability(context, session, input),
  );
  registerRoute(app, context, 'clearAvailability', ({ session }) =>
    clearAvailability(context, session),
  );
  registerRoute(app, context, 'publishPrekey', ({ session, input }) =>
    publishPrekey(context, session, input),
  );
  registerRoute(app, context, 'deleteAccount', ({ session }) =>
    deleteOwnAccount(context, session),
  );
}
