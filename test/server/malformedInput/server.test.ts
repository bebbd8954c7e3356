import { randomUUID } from 'node:crypto';
import {
  clientFrameSchema,
  controlActionSchema,
  errorResponseSchema,
  HOUR_MS,
  HTTP_STATUS_BY_ERROR_CODE,
} from '@wardline/protocol';
import fc from 'fast-check';
import { documentedRoutes } from '../../../server/src/http/createOpenApiDocument';
import { runRetention } from '../../../server/src/retention/runRetention';
import { RawConversation, readLog } from '../../support/rawConversation';
import { RawSocket } from '../../support/rawSocket';
import { setUpTestServer } from '../../support/setUpTestServer';
import { createConversation, insertAccounts } from '../relay/support';
import {
  createNearValidValues,
  encodeWithCorruption,
  RUN_COUNT,
  SEED,
} from './arbitraries';

const ERROR_LOG_LEVEL = 50;
const server = setUpTestServer();
let conversation;
let members;
let caller;
let knownValues;
let logOffset = 0;

async function createScenario() {
  await Promise.all(members?.map(member => member.socket.close()) ?? []);
  ({ conversation, members } = await createConversation(3, server));
  [caller] = members;
  const { contacts } = await caller.callRoute('listContacts');
  const userIds = members.map(member => member.userId);
  knownValues = {
    conversationId: [conversation.conversationId],
    epoch: [1, 2],
    connectionId: contacts.map(contact => contact.connectionId),
    userId: userIds,
    userIds,
    coverUserId: userIds,
    messageId: Array.from({ length: 20 }, () => randomUUID()),
    identityPublicKey: [caller.identityPublicKey],
    sessionToken: [members[1].sessionToken],
    endsAt: [Date.now() + HOUR_MS],
  };
}

beforeEach(createScenario);
afterEach(async () => {
  // Whatever was accepted must not break a later reader or job.
  await readLog(members[2].socket, conversation.conversationId);
  await runRetention(server.context);
  const logLines = server.getLogText().slice(logOffset).split('\n');
  logOffset = server.getLogText().length;
  expect(
    logLines.filter(line => line && JSON.parse(line).level >= ERROR_LOG_LEVEL),
  ).toEqual([]);
});

function checkProperty(values, checkValue) {
  return fc.assert(fc.asyncProperty(values, checkValue), {
    seed: SEED,
    numRuns: RUN_COUNT,
  });
}

function toUrlText(value) {
  return encodeURIComponent(
    (typeof value === 'string'
      ? value
      : (JSON.stringify(value) ?? '')
    ).toWellFormed(),
  );
}

const contentTypes = fc.constantFrom(
  'text/plain',
  'multipart/form-data',
  'application/json; charset=utf-16',
  ';',
  '',
);

test.each(Object.entries(documentedRoutes))(
  '%s responds to malformed input with a documented status below 500',
  async (name, route) => {
    const inputs = createNearValidValues(route.input, knownValues);
    const requests = fc.record({
      fields: inputs,
      body: encodeWithCorruption(inputs),
      contentType: fc.oneof(contentTypes, {
        weight: 15,
        arbitrary: fc.constant(
          route.hasBinaryBody ? 'application/octet-stream' : 'application/json',
        ),
      }),
    });
    await checkProperty(requests, async ({ fields, body, contentType }) => {
      const path = route.path.replace(/:(\w+)/g, (_, field) =>
        toUrlText(fields?.[field]),
      );
      const query = Object.keys(route.hasBinaryBody ? route.input.shape : {})
        .map(field => `${field}=${toUrlText(fields?.[field])}`)
        .join('&');
      const response = await fetch(`${server.url}${path}?${query}`, {
        method: route.method,
        headers: {
          authorization: `Bearer ${caller.sessionToken}`,
          'content-type': contentType,
        },
        body: route.method === 'GET' ? undefined : body,
      });
      if (route.mediaType && response.ok) {
        expect(response.headers.get('content-type')).toContain(route.mediaType);
        return response.body.cancel();
      }
      const output = await response.json();
      expect(response.status).toBeLessThan(500);
      if (!response.ok) {
        expect(
          HTTP_STATUS_BY_ERROR_CODE[
            errorResponseSchema.parse(output).error.code
          ],
        ).toBe(response.status);
      } else if (name === 'signOut' || name === 'deleteAccount') {
        [caller] = await insertAccounts(server, 1);
      } else {
        route.output.parse(output);
      }
    });
  },
);

test.each(
  controlActionSchema.options.map(schema => [schema.shape.type.value, schema]),
)('a correctly signed but malformed %s is never a 500', (type, schema) =>
  checkProperty(createNearValidValues(schema, knownValues), async action => {
    const target =
      type === 'create_conversation' ? new RawConversation() : conversation;
    const { conversationId } = target;
    const input = {
      conversationId,
      events: [target.signAction(caller, action)],
      sealedKeys: [],
    };
    for (const [routeName, route] of Object.entries(documentedRoutes)) {
      if ('events' in route.input.shape) {
        await caller.callRoute(routeName, input).then(
          () => conversation.syncChain(caller.socket),
          error =>
            expect(HTTP_STATUS_BY_ERROR_CODE[error.code]).toBeLessThan(500),
        );
      }
    }
  }),
);

describe.each(
  clientFrameSchema.options.map(schema => [schema.shape.type.value, schema]),
)('a malformed %s frame', (_, schema) => {
  const createFrames = () =>
    encodeWithCorruption(createNearValidValues(schema, knownValues));

  test('leaves an authenticated socket usable', async () => {
    const { socket } = caller;
    await checkProperty(createFrames(), async bytes => {
      socket.webSocket.send(bytes);
      await socket.requestSync(conversation.conversationId);
    });
    expect(await socket.sendMessage(conversation.target)).toMatchObject({
      type: 'message',
    });
    expect(socket.getFrames('error').map(frame => frame.code)).not.toContain(
      'internal_error',
    );
  });

  test('gets a response as the first frame', () =>
    checkProperty(createFrames(), async bytes => {
      const socket = await RawSocket.open(server.url);
      socket.webSocket.send(bytes);
      const response = await socket.waitUntil(() => socket.frames[0]);
      expect(response.code).not.toBe('internal_error');
      await (response.type === 'ready'
        ? socket.close()
        : socket.waitForClose());
    }));
});
