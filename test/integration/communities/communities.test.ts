import { queueCase } from '../../../dev/headless/clinical';
import {
  createCommunity,
  joinCommunity,
} from '../../../dev/headless/communities';
import {
  connectDevices,
  createGroup,
  syncDevices,
} from '../../../dev/headless/scenarios';
import { setAccountVerified } from '../../../server/src/accounts/operatorService';
import { EMPTY_CASE_FORM } from '../../../src/services/features/cases/caseForm';
import {
  canMarkHelpful,
  isMarkedHelpful,
  setHelpfulMark,
} from '../../../src/services/features/communities/helpfulMarks';
import { parseListingForm } from '../../../src/services/features/communities/listingForm';
import { sendAsLaterRelease } from '../../support/sendAsLaterRelease';
import { dumpDecryptedRecords } from '../../support/storageDumps';
import { setUpTestDevices } from '../../support/testDevices';
import { getChain, listChatIds } from '../groups/support';
import { blockUser } from '../people/support';

const { createDevice, getServer } = setUpTestDevices({
  limits: { directoryPageSize: 2 },
});

beforeEach(() =>
  getServer().context.pool.query('delete from community_listings'),
);

const createDevices = (...names) =>
  Promise.all(names.map(name => createDevice(name, { isListed: false })));
const searchNames = async (device, query, language?) =>
  (
    await device.session.communities.searchListings({ query, language })
  ).listings.map(listing => listing.name);
const expectRejection = (request, code) =>
  expect(request).rejects.toMatchObject({ code });
const addMember = (admin, conversationId, { session: { identity } }) =>
  admin.session.submitControlChange(conversationId, () => ({
    action: {
      type: 'add_members',
      members: [
        {
          userId: identity.userId,
          identityPublicKey: identity.identityPublicKey,
        },
      ],
    },
  }));

/** Alice is the admin. None of the three is connected with another. */
async function createJoinedCommunity() {
  const members = await createDevices('Alice', 'Bob', 'Carol');
  const [alice, bob, carol] = members;
  const conversationId = await createCommunity(alice, { name: 'GP forum' });
  await joinCommunity(alice, conversationId, [bob, carol]);
  return {
    alice,
    bob,
    carol,
    members,
    conversationId,
    syncMembers: () => syncDevices(conversationId, members),
  };
}

describe('Discover', () => {
  test('finds a listing by name, specialty and language, the largest first', async () => {
    const [alice, bob] = await createDevices('Alice', 'Bob');
    await setAccountVerified(getServer().context, alice.userId, true);
    await createCommunity(alice, {
      name: 'Little hearts',
      specialty: 'Paediatric cardiology',
    });
    await createCommunity(alice, { name: 'Médecins ruraux', language: 'fr' });
    const conversationId = await createCommunity(alice, {
      name: 'ECG club',
      specialty: 'Cardiology',
    });
    await joinCommunity(alice, conversationId, [bob]);

    for (const [query, expectedNames] of Object.entries({
      cardiologist: ['ECG club', 'Little hearts'],
      pediatrician: ['Little hearts'],
      ' MEDECINS ': ['Médecins ruraux'],
      french: ['Médecins ruraux'],
      français: ['Médecins ruraux'],
      'ecg rur': [],
      "%_'\\": [],
    })) {
      expect([query, await searchNames(bob, query)]).toEqual([
        query,
        expectedNames,
      ]);
    }
    expect(await searchNames(bob, '', 'fr')).toEqual(['Médecins ruraux']);
    const { communities } = bob.session;
    const page = await communities.searchListings({ query: '' });
    expect(page.listings[0]).toMatchObject({
      conversationId,
      memberCount: 2,
      admins: [{ fullName: 'Alice', isVerified: true, availability: null }],
    });
    expect(
      await communities.searchListings({ query: '', offset: page.nextOffset }),
    ).toMatchObject({
      listings: [{ memberCount: 1 }],
      nextOffset: null,
    });
  });

  test('omits a hidden or closed community, which only members can read and nobody can ask to join', async () => {
    const [alice, bob] = await createDevices('Alice', 'Bob');
    const hiddenId = await createCommunity(alice, {
      name: 'Hidden',
      isListed: false,
    });
    const closedId = await createCommunity(alice, { name: 'Closed' });
    await alice.session.groups.closeGroup(closedId);
    expect(await searchNames(bob, '')).toEqual([]);
    for (const conversationId of [hiddenId, closedId]) {
      expect(
        await bob.session.communities.loadListing(conversationId),
      ).toBeNull();
      expect(
        await alice.session.communities.loadListing(conversationId),
      ).toMatchObject({ isListed: false });
      await expectRejection(
        bob.session.communities.requestAdmission(conversationId),
        'not_found',
      );
    }
  });

  test('never lists a group that was not created as a community', async () => {
    const [alice] = await createDevices('Alice');
    const { communities } = alice.session;
    const listing = await communities.loadListing(
      await createCommunity(alice, { name: 'Forum' }),
    );
    await expectRejection(
      communities.saveListing(await createGroup(alice, 'Ward 7', []), listing),
      'invalid_state',
    );
  });

  test('accepts a pasted listing, and a repeated creation makes one community', async () => {
    const [alice] = await createDevices('Alice');
    const { communities, groups } = alice.session;
    const values = {
      name: ' Skin\tforum\u202e ',
      specialty: 'Dermatology\n',
      description: 'Rashes\r\n\r\n\r\n\u0000and moles ',
      language: 'en',
      isVerifiedOnly: false,
      isListed: true,
    };
    expect(
      parseListingForm({
        ...values,
        name: 'x'.repeat(61),
        description: '\u200b',
      }),
    ).toEqual({
      errors: { name: 'too_long', description: 'required' },
    });
    const conversationId = groups.createGroupId();
    await communities.createCommunity(
      conversationId,
      parseListingForm(values).listing,
    );
    await communities.createCommunity(
      conversationId,
      parseListingForm(values).listing,
    );
    expect(
      (await communities.searchListings({ query: '' })).listings,
    ).toMatchObject([
      { name: 'Skin forum', description: 'Rashes\n\nand moles' },
    ]);
  });
});

describe('admission', () => {
  test('needs one rotation, and creates no connection', async () => {
    const { alice, bob, members, conversationId } =
      await createJoinedCommunity();
    expect(getChain(bob, conversationId)).toMatchObject({
      isCommunity: true,
      epoch: 2,
    });
    for (const device of members) {
      expect(await device.session.api.callRoute('listContacts', {})).toEqual({
        contacts: [],
      });
    }
    await expectRejection(
      addMember(alice, await createGroup(alice, 'Ward 7', []), bob),
      'not_connected',
    );
    await alice.session.groups.removeMembers(conversationId, [bob.userId]);
    await expectRejection(
      addMember(alice, conversationId, bob),
      'not_connected',
    );
  });

  test('is refused for a connection who has not asked, for another community, and after a withdrawal or block', async () => {
    const [alice, bob] = await createDevices('Alice', 'Bob');
    await connectDevices(alice, bob);
    const conversationId = await createCommunity(alice, { name: 'Forum' });
    const { communities, joinRequests } = bob.session;
    await expectRejection(
      addMember(alice, conversationId, bob),
      'not_connected',
    );
    await communities.requestAdmission(conversationId);
    await expectRejection(
      addMember(alice, await createCommunity(alice, { name: 'Other' }), bob),
      'not_connected',
    );
    await joinRequests.withdrawRequest(
      await bob.waitUntil(() => joinRequests.listOwnRequests()[0]),
    );
    await expectRejection(
      addMember(alice, conversationId, bob),
      'not_connected',
    );
    await communities.requestAdmission(conversationId);
    await blockUser(bob, alice);
    await expectRejection(
      addMember(alice, conversationId, bob),
      'not_connected',
    );
  });

  test('is rejected by a device whose request the server has invented', async () => {
    const [alice, bob] = await createDevices('Alice', 'Bob');
    const conversationId = await createCommunity(alice, { name: 'Forum' });
    await bob.session.api.callRoute('requestCommunityAdmission', {
      conversationId,
    });
    await addMember(alice, conversationId, bob);
    expect(
      await bob.waitUntil(
        ({ conversations }) =>
          conversations.getConversation(conversationId).fault,
      ),
    ).toBe('untrusted_inviter');
    expect(listChatIds(bob)).toEqual([]);
  });

  test('to a verified-only community needs the badge at the request and at the approval', async () => {
    const [alice, bob] = await createDevices('Alice', 'Bob');
    const conversationId = await createCommunity(alice, {
      name: 'Forum',
      isVerifiedOnly: true,
    });
    const setVerified = isVerified =>
      setAccountVerified(getServer().context, bob.userId, isVerified);
    await expectRejection(
      bob.session.communities.requestAdmission(conversationId),
      'verification_required',
    );
    await setVerified(true);
    await bob.session.communities.requestAdmission(conversationId);
    await setVerified(false);
    await expectRejection(
      addMember(alice, conversationId, bob),
      'not_connected',
    );
    await setVerified(true);
    await joinCommunity(alice, conversationId, [bob]);
    expect(listChatIds(bob)).toEqual([conversationId]);
  });
});

describe('content', () => {
  test('has no patient reference or urgency, even from an admin with a modified app', async () => {
    const { alice, bob, conversationId, syncMembers } =
      await createJoinedCommunity();
    const details = {
      ...EMPTY_CASE_FORM,
      title: 'Rash',
      tags: [],
      patientReference: 'Okonkwo',
    };
    alice.setOnline(false);
    const { caseId } = await queueCase(alice, conversationId, details);
    expect(
      JSON.stringify(alice.session.outbox.listItems(conversationId)),
    ).not.toContain('Okonkwo');
    alice.setOnline(true);
    await syncMembers();
    await sendAsLaterRelease(alice, conversationId, {
      kind: 'edit',
      targetMessageId: caseId,
      text: 'Hives',
      details: { ...details, title: 'Hives' },
    });
    await sendAsLaterRelease(alice, conversationId, {
      kind: 'case',
      details,
      photos: [],
      isUrgent: true,
    });
    await syncMembers();

    expect(bob.listTexts(conversationId)).toEqual(['Hives', 'Rash']);
    expect(await dumpDecryptedRecords(bob.disk.exportSnapshot())).not.toContain(
      'Okonkwo',
    );
    expect(
      bob.listMessages(conversationId).filter(message => message.urgency),
    ).toEqual([]);
    expect(alice.session.urgency.canSendUrgent(conversationId)).toBe(false);
    expect(
      await alice.session.api.callRoute('forecastPages', {
        conversationId,
        userIds: [],
      }),
    ).toEqual({ recipients: [] });
  });

  test.each(['thread', 'quote'])(
    'only the question’s author marks a reply by %s as helpful, until it is corrected',
    async replyKind => {
      const { alice, bob, carol, members, conversationId, syncMembers } =
        await createJoinedCommunity();
      const caseRef = await queueCase(bob, conversationId, { title: 'Rash' });
      await syncMembers();
      const messageId =
        replyKind === 'thread'
          ? carol.session.composer.sendText(caseRef, 'Scabies')
          : carol.queueText(conversationId, 'Scabies', {
              quote: { messageId: caseRef.caseId, revision: 0 },
            });
      const getReply = device =>
        device.session.timelines.findMessage(conversationId, messageId);
      async function expectMark(isHelpful) {
        await syncMembers();
        expect(
          members.map(device =>
            isMarkedHelpful(device.session, getReply(device)),
          ),
        ).toEqual(members.map(() => isHelpful));
      }
      await syncMembers();
      expect(
        members.map(device => canMarkHelpful(device.session, getReply(device))),
      ).toEqual([false, true, false]);
      setHelpfulMark(alice.session, getReply(alice), true);
      await expectMark(false);
      for (const isHelpful of [true, false, true]) {
        setHelpfulMark(bob.session, getReply(bob), isHelpful);
        await expectMark(isHelpful);
      }
      carol.session.composer.sendAction(conversationId, {
        kind: 'edit',
        targetMessageId: messageId,
        text: 'Eczema',
      });
      await expectMark(false);
    },
  );
});
