import {
  createEcgJpeg,
  sendPhotos,
  waitForPhoto,
} from '../../../dev/headless/photos';
import { createGroup, syncDevices } from '../../../dev/headless/scenarios';
import { NOTES_CONVERSATION_ID } from '../../../src/services/messaging/conversations/conversationStore';
import { createFrameInterceptor } from '../../support/frameInterceptor';
import { setUpTestDevices } from '../../support/testDevices';
import { CASE_CONTENT, waitForFileCount } from '../photos/support';
import {
  createActionSender,
  dumpRecords,
  dumpStaleEntries,
  waitForCompaction,
} from './support';

const { createPair } = setUpTestDevices();

test.each(['everyone', 'device'])(
  'after deletion with scope %s, no record, stale entry or file holds the text or photos',
  async scope => {
    const { alice, bob, conversationId } = await createPair();
    const devices = [alice, bob];
    const timeline = { conversationId, caseId: null };
    const sendAction = createActionSender(conversationId, devices);
    const { composer, media } = alice.session;
    devices.forEach(device =>
      device.platform.keyValueStorage.retainStaleEntries(),
    );

    const { messageId } = await alice.sendText(conversationId, 'Okafor: first');
    await bob.waitForMessage(conversationId, messageId);
    const reply = await bob.sendText(conversationId, 'Agreed', {
      quote: { messageId, revision: 0 },
    });
    await sendAction(alice, {
      kind: 'edit',
      targetMessageId: messageId,
      text: 'Okafor: second',
    });
    await sendAction(bob, { kind: 'pin', messageId, isPinned: true });
    const photoRef = await sendPhotos(alice, conversationId, {
      caption: 'Okafor: caption',
    });
    const { contentKey, preview } = media.getPhoto(photoRef)!;
    const pollId = composer.sendContent(timeline, {
      kind: 'poll',
      question: 'Okafor: poll',
      options: ['Okafor: yes', 'No'],
      isMultipleChoice: false,
    });
    const caseId = await media.sendContentWithPhotos(
      timeline,
      {
        kind: 'case',
        details: {
          ...CASE_CONTENT.details,
          title: 'Okafor: case',
          patientReference: 'Okafor: 12',
          tags: ['Okafor: tag'],
        },
      },
      [(await media.renderDraft(await createEcgJpeg())).photo],
      { isUrgent: true },
    );
    await waitForPhoto(bob, photoRef);
    await waitForPhoto(bob, {
      conversationId,
      messageId: caseId,
      attachmentIndex: 0,
    });
    bob.session.composer.sendText({ conversationId, caseId }, 'Thread reply');
    await syncDevices(conversationId, devices);

    for (const targetId of [messageId, photoRef.messageId, pollId, caseId]) {
      const ref = { conversationId, messageId: targetId };
      if (scope === 'everyone') {
        alice.session.messageDeletion.deleteForEveryone(ref);
      } else {
        bob.session.messageDeletion.deleteForMe(ref);
      }
    }
    await syncDevices(conversationId, devices);

    expect((await dumpRecords(alice)).includes('Okafor:')).toBe(
      scope === 'device',
    );
    for (const device of scope === 'everyone' ? devices : [bob]) {
      expect(
        device.session.timelineReader.resolveQuote(
          conversationId,
          reply.quote!,
        ),
      ).toBeNull();
      expect(device.session.media.vault.getPhotoCount(conversationId)).toBe(0);
      expect(device.listTexts(conversationId, caseId)).toEqual([
        'Thread reply',
      ]);
      await waitForFileCount(device, 0);
      expect(await dumpStaleEntries(device)).toContain('Okafor:');
      await waitForCompaction(device);
      const dump =
        (await dumpRecords(device)) + (await dumpStaleEntries(device));
      expect(dump).toContain('Agreed');
      expect(
        ['Okafor:', contentKey, preview].filter(text => dump.includes(text)),
      ).toEqual([]);
    }
  },
);

test('a deletion for everyone erases this device’s copy while it is still queued', async () => {
  const { alice, bob, conversationId } = await createPair();
  const photoRef = await sendPhotos(alice, conversationId, {
    caption: 'Okafor: caption',
  });
  await waitForPhoto(bob, photoRef);
  await syncDevices(conversationId, [alice]);
  alice.setOnline(false);
  alice.session.messageDeletion.deleteForEveryone(photoRef);
  expect(await dumpRecords(alice)).not.toContain('Okafor:');
  await waitForFileCount(alice, 0);

  // Others still have the message, so a discarded deletion must not leave "Message deleted".
  const { outbox, messageDeletion } = alice.session;
  outbox.updateItem(outbox.listItems(conversationId)[0]!, {
    failure: 'not_member',
  });
  expect(alice.listTexts(conversationId)).toEqual(['[deleted]']);
  messageDeletion.discardFailedItems(photoRef);
  expect(alice.listTexts(conversationId)).toEqual([]);
});

test('a message that is deleted before it is sent never reaches the recipient', async () => {
  const { alice, bob, conversationId } = await createPair();
  bob.platform.keyValueStorage.retainStaleEntries();
  alice.setOnline(false);
  const messageId = alice.queueText(conversationId, 'Wrong chat');
  alice.session.messageDeletion.deleteForEveryone({
    conversationId,
    messageId,
  });
  alice.setOnline(true);
  await syncDevices(conversationId, [alice, bob]);
  expect(bob.listTexts(conversationId)).toEqual([]);
  expect(
    (await dumpRecords(alice)) + (await dumpStaleEntries(bob)),
  ).not.toContain('Wrong chat');
});

test('a queued message that the server has stored without confirming is deleted for everyone', async () => {
  const interceptor = createFrameInterceptor();
  const { alice, bob, conversationId } = await createPair({
    overridePlatform: interceptor.overridePlatform,
  });
  await syncDevices(conversationId, [alice, bob]);
  interceptor.mapServerFrame = () => null;
  const messageId = alice.queueText(conversationId, 'Wrong chat');
  await bob.waitForMessage(conversationId, messageId);
  alice.setOnline(false);
  alice.session.messageDeletion.deleteForEveryone({
    conversationId,
    messageId,
  });
  interceptor.mapServerFrame = frame => frame;
  alice.setOnline(true);
  await syncDevices(conversationId, [alice, bob]);
  expect(
    [alice, bob].flatMap(device => device.listTexts(conversationId)),
  ).toEqual(['[deleted]', '[deleted]']);
});

test('a failed correction is removed with its message, and so is the conversation’s failure mark', async () => {
  const { alice, bob } = await createPair();
  const groupId = await createGroup(alice, 'Ward 7', [bob]);
  const { messageId: targetMessageId } = await bob.sendText(
    groupId,
    'Okafor: first',
  );
  bob.setOnline(false);
  bob.session.composer.sendAction(groupId, {
    kind: 'edit',
    targetMessageId,
    text: 'Okafor: second',
  });
  expect(
    bob.session.messageDeletion.listDeletionScopes(
      bob.listMessages(groupId)[0]!,
    ),
  ).toEqual(['everyone']);
  await createActionSender(groupId, [alice])(alice, {
    kind: 'delete',
    targetMessageId,
  });
  await alice.session.groups.closeGroup(groupId);
  bob.setOnline(true);
  await syncDevices(groupId, [bob]);
  expect(await dumpRecords(bob)).not.toContain('Okafor:');
  expect(bob.session.chatList.getChatSummary(groupId).hasFailedMessage).toBe(
    false,
  );
});

test('a compaction that is due survives a restart', async () => {
  const { alice, conversationId } = await createPair();
  alice.session.messageDeletion.deleteForMe(
    await alice.sendText(conversationId, 'Note'),
  );
  await alice.restartApp();
  await waitForCompaction(alice);
  expect(alice.platform.keyValueStorage.compactedStoreIds).toEqual([
    expect.stringMatching(/^content-/),
    'main',
  ]);
});

test('notes are written, corrected and deleted without any frame', async () => {
  const interceptor = createFrameInterceptor();
  const { alice } = await createPair({
    overridePlatform: interceptor.overridePlatform,
  });
  const { composer, messageDeletion } = alice.session;
  const note = await alice.sendText(NOTES_CONVERSATION_ID, 'Okafor: first');
  composer.sendAction(NOTES_CONVERSATION_ID, {
    kind: 'edit',
    targetMessageId: note.messageId,
    text: 'Okafor: second',
  });
  expect(alice.listTexts(NOTES_CONVERSATION_ID)).toEqual(['Okafor: second']);
  expect(alice.session.messageDeletion.listDeletionScopes(note)).toEqual([
    'device',
  ]);
  messageDeletion.deleteForMe(note);
  expect(await dumpRecords(alice)).not.toContain('Okafor:');
  expect(
    interceptor.clientFrames.filter(frame => frame.type === 'send'),
  ).toEqual([]);
});
