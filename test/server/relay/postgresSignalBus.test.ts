import { setDatabaseAvailable } from '../../support/databaseOutage';
import { setUpTestServer } from '../../support/setUpTestServer';
import { waitUntil } from '../../support/waitUntil';
import { defineSignalBusTests } from './signalBusSuite';
import { createConversation } from './support';
import { connectWakeSocket } from './wakeSockets';

describe('two processes', () => {
  defineSignalBusTests(() => ({}));
});

describe('a process that could not check its signals', () => {
  const server = setUpTestServer({ limits: { signalCheckIntervalMs: 20 } });

  test('closes its sockets once the gap exceeds maxSignalCheckGapMs', async () => {
    const {
      members: [alice],
    } = await createConversation(2, server);
    const wakes = await connectWakeSocket(server, alice);
    await setDatabaseAvailable(server.databaseUrl, false);
    await waitUntil(() => server.getLogText().includes('signal check failed'));
    Object.assign(server.context.config.limits, { maxSignalCheckGapMs: 0 });
    await setDatabaseAvailable(server.databaseUrl, true);

    expect(await alice.socket.waitForClose()).toBe(1013);
    await wakes.waitForClose();
  });
});
