// A failure here means that an update would lose users' data. Add a migration; do not change the fixture.
import { waitForPhoto } from '../../dev/headless/photos';
import { listLibraryEntries } from '../../src/services/features/cases/caseLibrary';
import { getCaseView } from '../../src/services/features/cases/caseView';
import { startMessageSearch } from '../../src/services/features/search/messageSearch';
import { NOTES_CONVERSATION_ID } from '../../src/services/messaging/conversations/conversationStore';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import { inspectImage } from '../support/photoFixtures';
import { listFixtureVersions } from './fixtureFiles';
import { findMessage, openFixture } from './openFixture';

async function getPhotoWidth(device, conversationId, caption) {
  const { messageId } = await device.waitUntil(() =>
    findMessage(device, conversationId, caption),
  );
  const jpeg = await waitForPhoto(device, {
    conversationId,
    messageId,
    attachmentIndex: 0,
  });
  return (await inspectImage(jpeg)).width;
}

describe.each(listFixtureVersions())('data saved by release %s', version => {
  const resources = new AsyncDisposableStack();
  let alice, bob, directChatId, groupId;

  beforeAll(async () => {
    const { fixture, startOfflineDevice } = await openFixture(
      version,
      resources,
    );
    ({ directChatId, groupId } = fixture);
    alice = await startOfflineDevice(fixture.snapshots.alice);
    bob = await startOfflineDevice(fixture.snapshots.bob);
  });
  afterEach(() => {
    expect(alice.platform.crashReporter.caughtErrors).toEqual([]);
    expect(bob.platform.crashReporter.caughtErrors).toEqual([]);
  });
  afterAll(() => resources.disposeAsync());

  // These run first, so that a sync cannot repair a record that failed to open.
  describe('offline', () => {
    test('the direct conversation has its texts, quote, photos and delivery states', async () => {
      expect(alice.listTexts(directChatId)).toEqual([
        'Fentanyl 25 µg for bed 4? شكرًا 🙏',
        'Yes, once only',
        'Stored photo',
        '[deleted]',
        'Queued text',
        'Queued photo',
      ]);
      const messages = alice.listMessages(directChatId);
      expect(messages[1]).toMatchObject({
        senderId: bob.userId,
        quote: { messageId: messages[0].messageId, revision: 0 },
      });
      expect(
        messages.flatMap(
          message =>
            alice.session.delivery.getDeliveryStatus(message)?.state ?? [],
        ),
      ).toEqual(['read', 'queued', 'queued']);
      expect(await getPhotoWidth(alice, directChatId, 'Stored photo')).toBe(16);
      expect(alice.session.media.vault.getPhotoCount(directChatId)).toBe(2);
    });

    test('the group has its title, correction, reaction, settings and urgent message', () => {
      const { chatList, conversationSettings, urgency } = alice.session;
      expect(alice.listTexts(groupId)).toEqual([
        'Enoxaparin 20 mg',
        '@Alice Hart potassium 6.7',
        'Syncope',
      ]);
      const [correction] = alice.listMessages(groupId);
      expect(correction).toMatchObject({
        edit: { earlierRevisions: [{ text: 'Enoxaparin 40 mg' }] },
        reactions: { [alice.userId]: { emoji: '✅' } },
      });
      expect(conversationSettings.getSettings(groupId)).toMatchObject({
        expiryDays: 7,
        pinnedMessageIds: [correction.messageId],
      });
      expect(chatList.getChatSummary(groupId)).toMatchObject({
        title: { text: 'Ward 7 nights' },
        isMuted: true,
        unreadCount: 2,
        mentionCount: 1,
      });
      expect(urgency.listUnacknowledged()).toMatchObject([
        { content: { text: '@Alice Hart potassium 6.7' } },
      ]);
    });

    test('the case has its root message, poll, reply and conclusion', () => {
      const [caseRef] = listLibraryEntries(alice.session);
      const caseView = getCaseView(alice.session, caseRef);
      expect(caseView).toMatchObject({
        status: 'resolved',
        conclusion: { text: 'Echo today' },
      });
      expect(caseView.caseMessage.content.details).toMatchObject({
        title: 'Syncope',
        patientReference: 'Bed 8',
        question: 'Can the echo wait?',
        situation: 'Collapsed on the stairs',
        background: 'Hypertension',
        assessment: 'Systolic murmur',
        recommendation: 'Telemetry',
        tags: ['cardiology'],
      });
      expect(alice.listMessages(groupId, caseRef.caseId)).toMatchObject([
        {
          content: { question: 'Where?', options: ['Inpatient', 'Clinic'] },
          votes: { [bob.userId]: { optionIndexes: [0], profession: 'doctor' } },
        },
        { content: { text: 'Echo before discharge' } },
        { content: { text: 'Echo today' } },
      ]);
    });

    test('the contact, draft, pinned conversation and preferences are kept', () => {
      const { contacts, profiles, drafts, chatList, appStore } = alice.session;
      expect(contacts.getContact(bob.userId).state).toBe('accepted');
      expect(profiles.getProfile(bob.userId).fullName).toBe('Bob Núñez');
      expect(drafts.getDraft(getMainTimeline(groupId))).toMatchObject({
        text: 'Bed 2 needs',
        isUrgent: true,
      });
      expect(chatList.listChatIds({ isArchived: false })).toEqual([
        directChatId,
        NOTES_CONVERSATION_ID,
        groupId,
      ]);
      expect(appStore.getState().preferences).toMatchObject({
        appearance: 'dark',
        arePreviewsEnabled: true,
        areSystemPreviewsEnabled: false,
        isCrashReportingEnabled: true,
        defaultExpiryDays: 30,
      });
    });

    test('the notes are listed and searchable, without the deleted one', async () => {
      expect(alice.listTexts(NOTES_CONVERSATION_ID)).toEqual([
        'Chase the cultures',
        ...Array.from({ length: 30 }, (_value, index) => `Bed ${index + 1}`),
      ]);
      const progress = await new Promise(resolve =>
        startMessageSearch(
          alice.session,
          { terms: ['cultures'] },
          update => update.status !== 'scanning' && resolve(update),
        ),
      );
      const { messageId } = findMessage(
        alice,
        NOTES_CONVERSATION_ID,
        'Chase the cultures',
      );
      expect(progress).toMatchObject({
        status: 'complete',
        results: [{ messageId }],
      });
    });
  });

  describe('online', () => {
    beforeAll(() => [alice, bob].forEach(device => device.setOnline(true)));

    test('messages that were queued on the device and on the server are delivered once, in order', async () => {
      expect(
        await getPhotoWidth(alice, directChatId, 'Undelivered photo'),
      ).toBe(24);
      expect(await getPhotoWidth(bob, directChatId, 'Queued photo')).toBe(32);
      await alice.waitUntil(
        ({ delivery }) =>
          delivery.getDeliveryStatus(
            findMessage(alice, directChatId, 'Queued text'),
          ).state === 'delivered',
      );
      for (const device of [alice, bob]) {
        await device.syncConversation(directChatId);
        expect(device.listTexts(directChatId).slice(4)).toEqual([
          'Undelivered photo',
          'Queued text',
          'Queued photo',
        ]);
      }
    });

    test('the group accepts a signed change and a new message', async () => {
      await alice.syncConversation(groupId);
      await alice.session.groups.renameGroup(groupId, 'Ward 7 days');
      const { messageId } = await alice.sendText(groupId, 'After the update');
      expect((await bob.waitForMessage(groupId, messageId)).content.text).toBe(
        'After the update',
      );
      expect(
        bob.session.conversations.getConversation(groupId).title.text,
      ).toBe('Ward 7 days');
    });
  });
});
