// Saves the fixture of the version in package.json. Needs PostgreSQL and pg_dump:
//
//   node --import tsx --disable-warning=ExperimentalWarning test/compatibility/generateFixture.ts
//
// Run it last before each release. Never regenerate or edit the fixture of a version that has been released.
import { relative } from 'node:path';
import { getFictionalPhone } from '../../dev/demo/fictionalPhone';
import { sendReply } from '../../dev/demo/sendReply';
import { queueCase } from '../../dev/headless/clinical';
import {
  DEV_PIN_CODE,
  type HeadlessDevice,
} from '../../dev/headless/headlessDevice';
import {
  createEcgJpeg,
  queuePhotos,
  sendPhotos,
  waitForPhoto,
} from '../../dev/headless/photos';
import {
  connectDevices,
  createGroup,
  registerDevice,
  syncDevices,
} from '../../dev/headless/scenarios';
import { version } from '../../package.json';
import { toggleVote } from '../../src/services/features/polls/polls';
import { MUTED_INDEFINITELY } from '../../src/services/messaging/conversationList/chatList';
import { NOTES_CONVERSATION_ID } from '../../src/services/messaging/conversations/conversationStore';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import {
  runWithCleanup,
  startTemporaryServer,
} from '../support/runWithCleanup';
import { waitUntil } from '../support/waitUntil';
import { writeFixture } from './fixtureFiles';
import { createRelease2Data } from './release2Data';

type Devices = Readonly<Record<'alice' | 'bob', HeadlessDevice>>;

/** `width` identifies the photo in the test. */
async function createPhotoOptions(caption: string, width: number) {
  return { caption, sources: [await createEcgJpeg({ width, height: 12 })] };
}

async function createDirectConversation({ alice, bob }: Devices) {
  const directConversationId = await connectDevices(alice, bob);
  const question = await alice.sendText(
    directConversationId,
    'Fentanyl 25 µg for bed 4? شكرًا 🙏',
  );
  await sendReply(
    bob,
    getMainTimeline(directConversationId),
    'Yes, once only',
    {
      quote: { messageId: question.messageId, revision: 0 },
    },
  );
  await waitForPhoto(
    alice,
    await sendPhotos(
      bob,
      directConversationId,
      await createPhotoOptions('Stored photo', 16),
    ),
  );
  const deletedMessage = await bob.sendText(directConversationId, 'Wrong chat');
  bob.session.composer.sendAction(directConversationId, {
    kind: 'delete',
    targetMessageId: deletedMessage.messageId,
  });
  await syncDevices(directConversationId, [alice, bob]);
  alice.readTimeline(directConversationId);
  await alice.waitUntil(
    ({ delivery }) => delivery.getDeliveryStatus(question)?.state === 'read',
  );
  return directConversationId;
}

async function createWardGroup({ alice, bob }: Devices) {
  const groupId = await createGroup(alice, 'Ward 7 nights', [bob]);
  const { messageId } = await bob.sendText(groupId, 'Enoxaparin 40 mg');
  bob.session.composer.sendAction(groupId, {
    kind: 'edit',
    targetMessageId: messageId,
    text: 'Enoxaparin 20 mg',
  });
  await bob.sendText(groupId, '@Alice Hart potassium 6.7', {
    isUrgent: true,
    mentionedUserIds: [alice.userId],
  });
  await alice.syncConversation(groupId);
  const { sendAction } = alice.session.composer;
  sendAction(groupId, {
    kind: 'reaction',
    targetMessageId: messageId,
    emoji: '✅',
  });
  sendAction(groupId, { kind: 'pin', messageId, isPinned: true });
  sendAction(groupId, { kind: 'set_expiry', expiryDays: 7 });
  await syncDevices(groupId, [alice, bob]);
  return groupId;
}

async function postResolvedCase({ alice, bob }: Devices, groupId: string) {
  const thread = await queueCase(alice, groupId, {
    title: 'Syncope',
    patientReference: 'Bed 8',
    question: 'Can the echo wait?',
    situation: 'Collapsed on the stairs',
    background: 'Hypertension',
    assessment: 'Systolic murmur',
    recommendation: 'Telemetry',
    tags: ['cardiology'],
  });
  const poll = await sendReply(alice, thread, {
    kind: 'poll',
    question: 'Where?',
    options: ['Inpatient', 'Clinic'],
    isMultipleChoice: false,
  });
  await sendReply(bob, thread, 'Echo before discharge');
  toggleVote(bob.session, poll, 0);
  await sendReply(alice, thread, { kind: 'conclusion', text: 'Echo today' });
  await syncDevices(groupId, [alice, bob]);
}

/** 32 entries fill one page of the search text. */
async function writeNotes(alice: HeadlessDevice) {
  const writeNote = (text: string) =>
    alice.sendText(NOTES_CONVERSATION_ID, text);
  alice.session.messageDeletion.deleteForMe(await writeNote('Old cultures'));
  await writeNote('Chase the cultures');
  for (let bedNumber = 1; bedNumber <= 30; bedNumber++) {
    await writeNote(`Bed ${bedNumber}`);
  }
}

async function writeLocalState(
  alice: HeadlessDevice,
  directChatId: string,
  groupId: string,
) {
  const { composer, drafts, chatList, preferences } = alice.session;
  composer.sendText(getMainTimeline(directChatId), 'Queued text');
  await queuePhotos(
    alice,
    directChatId,
    await createPhotoOptions('Queued photo', 32),
  );
  await writeNotes(alice);
  drafts.updateDraft(getMainTimeline(groupId), {
    text: 'Bed 2 needs',
    isUrgent: true,
  });
  chatList.setFlag(directChatId, 'pinned', true);
  chatList.setMutedUntil(groupId, MUTED_INDEFINITELY);
  preferences.updatePreferences({
    appearance: 'dark',
    arePreviewsEnabled: true,
    isCrashReportingEnabled: true,
    defaultExpiryDays: 30,
  });
}

runWithCleanup(async resources => {
  const server = await startTemporaryServer(resources, {
    policy: {
      operatorName: 'Northfield Trust',
      isExportAllowed: false,
      idleLockMinutes: 30,
    },
  });
  const createDevice = async (fullName: string, phoneIndex: number) =>
    resources.adopt(
      await registerDevice(server, {
        fullName,
        phone: getFictionalPhone(phoneIndex),
      }),
      device => device.stopApp(),
    );
  const alice = await createDevice('Alice Hart', 1);
  const bob = await createDevice('Bob Núñez', 2);
  const directChatId = await createDirectConversation({ alice, bob });
  const groupId = await createWardGroup({ alice, bob });
  await postResolvedCase({ alice, bob }, groupId);
  const carol = await createDevice('Carol Weiß', 3);
  const release2Ids = await createRelease2Data(server, { alice, bob, carol });

  alice.setOnline(false);
  await sendPhotos(
    bob,
    directChatId,
    await createPhotoOptions('Undelivered photo', 24),
  );
  await writeLocalState(alice, directChatId, groupId);
  alice.stopApp();
  bob.stopApp();
  carol.stopApp();
  // The dump follows the server's last write for each socket.
  await waitUntil(
    async () =>
      (await server.context.pool.query('select from online_users')).rowCount ===
      0,
  );

  const directory = await writeFixture(
    version,
    {
      savedAt: new Date().toISOString(),
      pin: DEV_PIN_CODE,
      directChatId,
      groupId,
      ...release2Ids,
      snapshots: {
        alice: alice.disk.exportSnapshot(),
        bob: bob.disk.exportSnapshot(),
        carol: carol.disk.exportSnapshot(),
      },
    },
    server,
  );
  console.log(relative('.', directory));
});
