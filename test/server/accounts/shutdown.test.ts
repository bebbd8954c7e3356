import type { Server } from 'node:http';
import { HOUR_MS } from '@wardline/protocol';
import { startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

async function closeDuringRequest(shutdownGracePeriodMs: number) {
  const arrival = Promise.withResolvers<Server>();
  const release = Promise.withResolvers<undefined>();
  const server = await startTestServer({
    limits: { shutdownGracePeriodMs },
    registerExtraRoutes(app, context) {
      app.server.keepAliveTimeout = HOUR_MS;
      app.get('/slow', async () => {
        arrival.resolve(app.server);
        await release.promise;
        return (await context.pool.query('select 1 as value')).rows[0];
      });
    },
  });
  const result = fetch(`${server.url}/slow`).then(
    response => response.json(),
    () => 'disconnected',
  );
  const httpServer = await arrival.promise;
  const closing = server.close();
  await waitUntil(() => !httpServer.listening);
  return { result, closing, finishRequest: () => release.resolve(undefined) };
}

test('closing responds to a request in flight, and does not wait for its connection to time out', async () => {
  const { result, closing, finishRequest } = await closeDuringRequest(HOUR_MS);
  finishRequest();
  await closing;
  expect(await result).toEqual({ value: 1 });
});

test('closing drops a request that outlasts the grace period', async () => {
  const { result, closing } = await closeDuringRequest(1);
  await closing;
  expect(await result).toBe('disconnected');
});
