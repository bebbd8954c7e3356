import { randomUUID } from 'node:crypto';
import type { ServerFrameOf } from '@wardline/protocol';
import { createSession } from '../../../server/src/users/sessions';
import {
  createRouteCaller,
  generateIdentity,
  generatePhone,
  type ApiAccount,
} from '../../support/apiAccount';
import { RawConversation } from '../../support/rawConversation';
import { RawSocket } from '../../support/rawSocket';
import type { TestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';

/** Inserts registered accounts, each connected with the first. */
export function insertAccounts(
  server: TestServer,
  count: number,
): Promise<ApiAccount[]> {
  return server.context.database.transaction().execute(async transaction => {
    const accounts: ApiAccount[] = [];
    while (accounts.length < count) {
      const identity = generateIdentity(randomUUID());
      const { userId } = identity;
      const fields = {
        phone: generatePhone(),
        prekey: identity.createPrekey(),
      };
      await transaction
        .insertInto('users')
        .values({
          ...fields,
          id: userId,
          full_name: 'Test Clinician',
          profession: 'nurse',
          identity_public_key: identity.identityPublicKey,
          created_at: new Date(),
        })
        .execute();
      if (accounts[0]) {
        await transaction
          .insertInto('connections')
          .values({
            requester_id: accounts[0].userId,
            addressee_id: userId,
            state: 'accepted',
            created_at: new Date(),
          })
          .execute();
      }
      const sessionToken = await createSession(
        transaction,
        server.clock,
        userId,
      );
      accounts.push({
        ...identity,
        ...fields,
        sessionToken,
        callRoute: createRouteCaller(server.url, sessionToken),
      });
    }
    return accounts;
  });
}

export function connectSocket(server: TestServer, account: ApiAccount) {
  return RawSocket.connect(server.url, account.sessionToken);
}

/** Two members make a direct conversation. Member `index` is online on `servers[index % servers.length]`. */
export async function createConversation(
  memberCount: number,
  ...servers: TestServer[]
) {
  const accounts = await insertAccounts(servers[0], memberCount);
  const conversation = await RawConversation.create(
    memberCount === 2 ? 'direct' : 'group',
    accounts[0],
    accounts.slice(1),
  );
  const members = await Promise.all(
    accounts.map(async (account, index) => {
      const server = servers[index % servers.length];
      return {
        ...account,
        callRoute: createRouteCaller(server.url, account.sessionToken),
        socket: await connectSocket(server, account),
      };
    }),
  );
  return { conversation, conversationId: conversation.conversationId, members };
}

export function getSequences(events: readonly { sequence: number }[]) {
  return events.map(event => event.sequence);
}

export function listIntegers(first: number, count: number) {
  return Array.from({ length: count }, (_, index) => first + index);
}

export function expectRejection(promise: Promise<unknown>, code: string) {
  return expect(promise).rejects.toMatchObject({ code });
}

export async function waitForMessages(socket: RawSocket, count: number) {
  await socket.waitUntil(() => socket.getFrames('message').length >= count);
  return socket.getFrames('message');
}

export function waitForWatermark(
  socket: RawSocket,
  kind: 'delivered' | 'read',
  { userId }: ApiAccount,
  sequence: number,
) {
  return socket.waitUntil(() =>
    socket
      .getFrames(kind)
      .flatMap(frame => frame.watermarks)
      .find(
        watermark =>
          watermark.userId === userId && watermark.sequence === sequence,
      ),
  );
}

export async function syncPage(
  socket: RawSocket,
  ...request: Parameters<RawSocket['requestSync']>
) {
  const page = await socket.requestSync(...request);
  expect(page.type).toBe('sync_page');
  return page as ServerFrameOf<'sync_page'>;
}

export async function readHeads(server: TestServer, account: ApiAccount) {
  const socket = await connectSocket(server, account);
  await socket.close();
  return socket.getFrames('ready')[0].conversations;
}

export function uploadMedia(
  server: TestServer,
  account: ApiAccount,
  query: { conversationId: string; messageId: string },
  body: RequestInit['body'],
  contentType = 'application/octet-stream',
) {
  return fetch(`${server.url}/media?${new URLSearchParams(query)}`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${account.sessionToken}`,
      'content-type': contentType,
    },
    body,
    duplex: 'half',
  });
}

export function downloadMedia(
  server: TestServer,
  account: ApiAccount,
  objectKey: string,
) {
  return fetch(`${server.url}/media/${objectKey}`, {
    headers: { authorization: `Bearer ${account.sessionToken}` },
  });
}

/** Holds a conversation's row lock, so that a test decides the order of the transactions that wait for it. */
export async function lockConversation(
  server: TestServer,
  conversationId: string,
) {
  const { pool } = server.context;
  const client = await pool.connect();
  await client.query('begin');
  await client.query(
    'select from conversations where id = $1 for no key update',
    [conversationId],
  );
  return {
    waitForWaiters: (count: number) =>
      waitUntil(async () => {
        const { rowCount } = await pool.query(
          `select from pg_stat_activity where datname = current_database() and wait_event in ('tuple', 'transactionid')`,
        );
        return rowCount === count;
      }),
    async release() {
      await client.query('commit');
      client.release();
    },
  };
}
