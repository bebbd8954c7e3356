import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import { SECOND_MS } from '@wardline/protocol';
import { Client } from 'pg';
import { SMTPServer } from 'smtp-server';
import {
  connectAccounts,
  createRouteCaller,
  registerApiAccount,
} from '../../support/apiAccount';
import { startLocalGateways } from '../../support/localGateways';
import { createProductionDeployment } from '../../support/productionDeployment';
import { RawConversation } from '../../support/rawConversation';
import { RawSocket } from '../../support/rawSocket';
import { waitUntil } from '../../support/waitUntil';

let deployment;
let resources;

beforeAll(async () => {
  deployment = await createProductionDeployment();
});
afterAll(() => deployment.close());
beforeEach(() => {
  resources = new AsyncDisposableStack();
});
afterEach(() => resources.disposeAsync());

async function startServer(overrides) {
  return resources.adopt(await deployment.startServer(overrides), server =>
    server.stopProcess('SIGKILL'),
  );
}

/** A direct conversation whose recipient has no socket. */
async function createScenario(server) {
  const sender = await registerApiAccount(server);
  const recipient = await registerApiAccount(server);
  await connectAccounts(sender, recipient);
  const { target } = await RawConversation.create('direct', sender, [
    recipient,
  ]);
  const digits = recipient.phone.slice(1);
  return {
    digits,
    listPageMails: () =>
      deployment.gateways.mails.filter(
        ({ recipients, content }) =>
          recipients[0].startsWith(digits) && !content.includes('code is'),
      ),
    sendUrgentMessage: async ({ url }) =>
      (await RawSocket.connect(url, sender.sessionToken)).sendMessage({
        ...target,
        alert: { level: 'urgent' },
      }),
    waitForSmsState: ({ url }, message, state) =>
      waitUntil(async () => {
        const { pages } = await createRouteCaller(url, sender.sessionToken)(
          'queryPages',
          message,
        );
        return pages[0]?.sms?.state === state;
      }),
  };
}

test('the production build hands SMTP a fixed text within 5 seconds', async () => {
  const server = await startServer();
  const { sendUrgentMessage, listPageMails } = await createScenario(server);
  await sendUrgentMessage(server);
  const mail = await waitUntil(() => listPageMails()[0], 5 * SECOND_MS);
  expect(mail.content.split('\r\n\r\n')[1].trim()).toBe(
    'You have an urgent message. Open Wardline now.',
  );
});

test('a call is posted only to VOICE_PAGING_URL, and is retried after an HTTP error', async () => {
  const pagingGateways = resources.adopt(await startLocalGateways(), gateways =>
    gateways.close(),
  );
  const server = await startServer({
    VOICE_PAGING_URL: pagingGateways.config.voiceGatewayUrl,
  });
  const { phone, callRoute } = await registerApiAccount(server);
  pagingGateways.rejectNextRequests(1);
  await callRoute('sendTestAlert');
  await waitUntil(() => pagingGateways.calls[0]);
  await server.stopProcess();
  expect(pagingGateways.calls).toEqual([
    { phone, text: expect.stringContaining('test alert') },
  ]);
  expect(deployment.gateways.calls).toEqual([]);
  expect(server.output.stdout).toContain('status=502');
  expect(server.output.stdout).not.toContain(phone.slice(1));
});

test('a page survives a kill after the commit and an SMTP rejection, and no log has the number', async () => {
  const killedServer = await startServer();
  const { digits, sendUrgentMessage, listPageMails, waitForSmsState } =
    await createScenario(killedServer);
  deployment.gateways.rejectNextRequests(Infinity);
  const message = await sendUrgentMessage(killedServer);
  await killedServer.stopProcess('SIGKILL');

  const server = await startServer();
  await waitUntil(() => server.output.stdout.includes('page attempt failed'));
  await waitForSmsState(server, message, 'retrying');
  deployment.gateways.rejectNextRequests(0);
  await waitForSmsState(server, message, 'sent');
  expect(listPageMails()).toHaveLength(1);
  expect(server.output.stdout + server.output.stderr).not.toContain(digits);
});

test('an SMTP server that hangs is reported and retried, and a kill during the attempt repeats it once', async () => {
  let receivedCount = 0;
  const hangingGateway = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 1,
    onData: stream => text(stream).then(() => receivedCount++),
  }).on('error', () => {});
  await once(hangingGateway.listen(0, '127.0.0.1'), 'listening');
  resources.defer(() => new Promise(resolve => hangingGateway.close(resolve)));
  const setupServer = await startServer();
  const { sendUrgentMessage, listPageMails, waitForSmsState } =
    await createScenario(setupServer);
  await setupServer.stopProcess('SIGKILL');

  const killedServer = await startServer({
    SMTP_URL: `smtp://127.0.0.1:${hangingGateway.server.address().port}`,
  });
  const message = await sendUrgentMessage(killedServer);
  await waitForSmsState(killedServer, message, 'retrying');
  await waitUntil(() => receivedCount === 2);
  await killedServer.stopProcess('SIGKILL');

  // Ends the lease without waiting for it.
  const client = resources.adopt(new Client(deployment.databaseUrl), () =>
    client.end(),
  );
  await client.connect();
  await client.query(
    `update page_deliveries set due_at = due_at - interval '25 seconds'`,
  );
  const server = await startServer();
  await waitForSmsState(server, message, 'sent');
  expect(listPageMails()).toHaveLength(1);
});
