import { ProtocolError } from '@wardline/protocol';
import type { FastifyInstance } from 'fastify';
import { signOut } from '../accounts/accountLifecycle';
import type { CodeDelivery } from '../codeDelivery/codeDelivery';
import { getCodeRequest } from '../codeDelivery/codeRequests';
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
  registerRoute(app, context, 'requestCode', async ({ input, request }) => {
    if (input.channel === 'voice' && !codeDelivery.isVoiceAvailable) {
      throw new ProtocolError(
        'voice_unavailable',
        'channel: no voice gateway is configured',
        { field: 'channel' },
      );
    }
    await consumeRateLimit(
      context,
      'codeRequestsPerAddressPerHour',
      getNetworkKey(request.ip),
    );
    return requestCode(context, input);
  });
  registerRoute(app, context, 'getCodeRequest', ({ input }) =>
    getCodeRequest(context.database, input.requestId),
  );
  registerRoute(app, context, 'verifyCode', async ({ input, request }) => {
    await consumeRateLimit(
      context,
      'codeAttemptsPerAddressPerHour',
      getNetworkKey(request.ip),
    );
    return verifyCode(context, input);
  });
  registerRoute(app, context, 'signOut', async ({ session }) => {
    await signOut(context, session);
    return {};
  });
}
