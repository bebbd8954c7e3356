import { once } from 'node:events';
import { createServer } from 'node:http';
import { REQUEST_TIMEOUT_MS } from '@wardline/protocol';
import { createMemoryPlatform } from '../../../../../dev/standIns/createMemoryPlatform';
import { createApiClient } from '../apiClient';

const server = createServer();
const platform = createMemoryPlatform();

beforeAll(() => once(server.listen(0, '127.0.0.1'), 'listening'));
afterAll(() => {
  server.close().closeAllConnections();
});

async function startCall() {
  const result = createApiClient(
    platform,
    `http://127.0.0.1:${server.address().port}`,
  )
    .callRoute('createInvite', {})
    .catch(error => error);
  const [, response] = await once(server, 'request');
  return { result, response };
}

test('a call without a response times out after 10 s', async () => {
  const { result } = await startCall();
  platform.clock.advanceTime(REQUEST_TIMEOUT_MS);
  expect(await result).toMatchObject({
    name: 'NetworkError',
    reason: 'timeout',
  });
});

test.each([
  [200, 'unavailable'],
  [401, 'unavailable'],
  [413, 'payload_too_large'],
  [502, 'unavailable'],
])("a proxy's page with status %i becomes %s", async (status, expectedCode) => {
  const { result, response } = await startCall();
  response.writeHead(status).end('<html>Hospital guest network</html>');
  expect(await result).toMatchObject({
    name: 'ProtocolError',
    code: expectedCode,
  });
});
