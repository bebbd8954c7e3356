import { createFieldError } from '@wardline/protocol';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { signOut, submitSignedSignOut } from '../accounts/accountLifecycle';
import type { CodeDelivery } from '../codeDelivery/codeDelivery';
import { getCodeRequest } from '../codeDelivery/codeRequests';
import type { RateLimitName } from '../config/limits';
import type { AccountContext } from '../context/accountContext';
import { registerRoute } from '../http/registerRoute';
import { getNetworkKey } from '../rateLimits/getNetworkKey';
import { consumeRateLimit } from '../rateLimits/rateLimits';
import { requestCode, verifyCode } from './authService';

export function registerAuthRoutes(
  app: FastifyInstance,
  context: AccountContext,
  codeDelivery: CodeDelivery,
): void {
  const consumeAddressLimit = (name: RateLimitName, { ip }: FastifyRequest) =>
    consumeRateLimit(context, name, getNetworkKey(ip));

  registerRoute(app, context, 'requestCode', async ({ input, request }) => {
    if (input.channel === 'voice' && !codeDelivery.isVoiceAvailable) {
      throw createFieldError(
        'voice_unavailable',
        'channel',
        'no voice gateway is configured',
      );
    }
    await consumeAddressLimit('codeRequestsPerAddressPerHour', request);
    return requestCode(context, input);
  });
  registerRoute(app, context, 'getCodeRequest', async ({ input, request }) => {
    await consumeAddressLimit('codeStateQueriesPerAddressPerMinute', request);
    return getCodeRequest(context.database, input.requestId);
  });
  registerRoute(app, context, 'verifyCode', async ({ input, request }) => {
    await consumeAddressLimit('codeAttemptsPerAddressPerHour', request);
    return verifyCode(context, input);
  });
  registerRoute(app, context, 'signOut', ({ session }) =>
    signOut(context, session),
  );
  registerRoute(
    app,
    context,
    'submitSignedSignOut',
    async ({ input, request }) => {
      await consumeAddressLimit('signedSignOutsPerAddressPerMinute', request);
      await submitSignedSignOut(context, input);
    },
  );
}
