import { randomUUID } from 'node:crypto';
import { filterAcceptedConnections } from '../../../server/src/connections/filterAcceptedConnections';
import {
  connectAccounts,
  registerApiAccount,
  type ApiSession,
} from '../../support/apiAccount';
import {
  countOutcomes,
  expectRejection,
  findKeys,
  listContacts,
  listContactStates,
  registerConnectedPair,
  registerPair,
  sendRequest,
  setUpFixedClockServer,
} from './support';

const server = setUpFixedClockServer({
  limits: { connectionRequestsPerDay: 4 },
});

async function canStartConversation(user: ApiSession, other: ApiSession) {
  return (
    await filterAcceptedConnections(server.context.database, user.userId, [
      other.userId,
    ])
  ).includes(other.userId);
}

describe('a request', () => {
  test('reveals phone numbers only after its addressee accepts, which can be repeated', async () => {
    const [alice, bob] = await registerPair(server);
    const request = await sendRequest(alice, bob);
    expect(request).toMatchObject({ state: 'outgoing', phone: null });
    expect(await sendRequest(alice, bob)).toEqual(request);
    expect(await listContacts(bob)).toMatchObject([
      { state: 'incoming', phone: null },
    ]);
    await expectRejection(
      alice.callRoute('acceptConnection', request),
      'invalid_state',
    );
    const stranger = await registerApiAccount(server);
    await expectRejection(
      stranger.callRoute('acceptConnection', request),
      'not_found',
    );
    await expectRejection(
      stranger.callRoute('declineConnection', request),
      'not_found',
    );
    expect(await canStartConversation(alice, bob)).toBe(false);

    const contact = await bob.callRoute('acceptConnection', request);
    expect(contact).toMatchObject({ state: 'accepted', phone: alice.phone });
    expect(await bob.callRoute('acceptConnection', request)).toEqual(contact);
    await expectRejection(
      alice.callRoute('declineConnection', request),
      'invalid_state',
    );
    expect([
      await canStartConversation(alice, bob),
      await canStartConversation(bob, alice),
    ]).toEqual([true, true]);
  });

  test('can be declined or withdrawn, and sent again', async () => {
    const [alice, bob] = await registerPair(server);
    for (const decliner of [bob, alice]) {
      const request = await sendRequest(alice, bob);
      expect(await listContactStates(bob)).toEqual(['incoming']);
      await decliner.callRoute('declineConnection', request);
      await decliner.callRoute('declineConnection', request);
      await expectRejection(
        bob.callRoute('acceptConnection', request),
        'invalid_state',
      );
      expect([await listContacts(alice), await listContacts(bob)]).toEqual([
        [],
        [],
      ]);
    }
  });

  test('in both directions at once makes one accepted connection', async () => {
    const [alice, bob] = await registerPair(server);
    await Promise.all([sendRequest(alice, bob), sendRequest(bob, alice)]);
    expect(await listContactStates(alice)).toEqual(['accepted']);
  });

  test('is rate-limited', async () => {
    const [alice, bob] = await registerPair(server);
    expect(
      await countOutcomes(
        Array.from({ length: 6 }, () => sendRequest(alice, bob)),
      ),
    ).toEqual({ ok: 4, rate_limited: 2 });
  });
});

test.each(['requestConnection', 'blockUser'] as const)(
  '%s rejects the caller, an unknown id and an unlisted stranger',
  async routeName => {
    const [unlisted, caller] = await registerPair(server, { isListed: false });
    await expectRejection(
      caller.callRoute(routeName, { userId: caller.userId }),
      'invalid_request',
      { field: 'userId' },
    );
    await expectRejection(
      caller.callRoute(routeName, { userId: randomUUID() }),
      'not_found',
    );
    await expectRejection(
      caller.callRoute(routeName, { userId: unlisted.userId }),
      'not_found',
    );
  },
);

describe('a block', () => {
  test('changes nothing that the blocked colleague reads, and unblocking restores the connection', async () => {
    const [alice, bob] = await registerConnectedPair(server);
    const expectedView = [await listContacts(bob), await findKeys(bob, alice)];
    await alice.callRoute('blockUser', { userId: bob.userId });
    await alice.callRoute('blockUser', { userId: bob.userId });

    expect(await listContacts(alice)).toMatchObject([
      { state: 'blocked', phone: null },
    ]);
    expect([await listContacts(bob), await findKeys(bob, alice)]).toEqual(
      expectedView,
    );
    expect([
      await canStartConversation(alice, bob),
      await canStartConversation(bob, alice),
    ]).toEqual([false, false]);

    await bob.callRoute('unblockUser', { userId: alice.userId });
    expect(await listContactStates(alice)).toEqual(['blocked']);
    await alice.callRoute('unblockUser', { userId: bob.userId });
    expect(await canStartConversation(alice, bob)).toBe(true);
  });

  test('makes a request look pending to its sender, and never delivers it', async () => {
    const [alice, bob] = await registerPair(server);
    const expectedResponse = await sendRequest(
      await registerApiAccount(server),
      alice,
    );
    await alice.callRoute('declineConnection', expectedResponse);
    await alice.callRoute('blockUser', { userId: bob.userId });

    expect(await sendRequest(bob, alice)).toEqual({
      ...expectedResponse,
      connectionId: expect.any(String),
    });
    expect(await listContactStates(bob)).toEqual(['outgoing']);
    expect(await listContactStates(alice)).toEqual(['blocked']);
    await alice.callRoute('unblockUser', { userId: bob.userId });
    expect(await listContacts(alice)).toEqual([]);
  });

  test("withdraws the blocker's request and stops invites in both directions", async () => {
    const [alice, bob] = await registerPair(server);
    const request = await sendRequest(alice, bob);
    await alice.callRoute('blockUser', { userId: bob.userId });

    await expectRejection(
      bob.callRoute('acceptConnection', request),
      'invalid_state',
    );
    await expectRejection(connectAccounts(alice, bob), 'invite_invalid');
    await expectRejection(connectAccounts(bob, alice), 'invalid_state');
    await expectRejection(sendRequest(alice, bob), 'invalid_state');
  });
});
