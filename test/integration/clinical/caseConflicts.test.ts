import { queueCase } from '../../../dev/headless/clinical';
import { payloadTexts } from '../../../dev/headless/payloadTexts';
import { getChatRowContent } from '../../../src/components/chats/getChatRowContent';
import { getCaseView } from '../../../src/services/features/cases/caseView';
import { dumpRecords } from '../messaging/support';
import {
  expectCaseViews,
  reopenCase,
  resolveCase,
  setUpClinicalTests,
} from './support';

const { createWard } = setUpClinicalTests();

const ADMITTED_WITH_CONFLICT = {
  status: 'resolved',
  conclusion: { text: 'Admit' },
  staleConclusion: { text: 'Discharge' },
};

/** Bob is the author, and Alice the admin. */
async function createWardWithCase() {
  const ward = await createWard();
  const ref = await queueCase(ward.bob, ward.conversationId, {
    title: 'Chest pain',
  });
  await ward.syncOnlineMembers();

  async function reconnectBob() {
    await ward.syncOnlineMembers();
    ward.bob.setOnline(true);
    await ward.syncOnlineMembers();
  }
  return { ...ward, ref, reconnectBob };
}

test('an offline conclusion does not replace one that its author had not seen, and its author is notified', async () => {
  const { alice, bob, members, ref, conversationId, reconnectBob } =
    await createWardWithCase();
  bob.setOnline(false);
  resolveCase(bob, ref, 'Discharge');
  await bob.restartApp();
  resolveCase(alice, ref, 'Admit');
  await reconnectBob();

  expectCaseViews(members, ref, ADMITTED_WITH_CONFLICT);
  expect(bob.session.unread.getUnreadCount(ref)).toBe(2);
  expect(
    getChatRowContent(bob.session, payloadTexts, conversationId).preview.text,
  ).toContain('Your conclusion wasn’t applied');
});

test('of two conclusions in flight, the first in the log applies on every device', async () => {
  const { alice, bob, members, ref, conversationId, syncOnlineMembers } =
    await createWardWithCase();
  // Both payloads are encrypted before either reaches the server.
  const barrier = Promise.withResolvers();
  let pendingSendCount = 0;
  for (const { session } of [alice, bob]) {
    const { sendRequest } = session.socket;
    jest
      .spyOn(session.socket, 'sendRequest')
      .mockImplementation(async frame => {
        if (frame.type === 'send') {
          if (++pendingSendCount === 2) {
            barrier.resolve();
          }
          await barrier.promise;
        }
        return sendRequest(frame);
      });
  }
  resolveCase(bob, ref, 'Discharge');
  resolveCase(alice, ref, 'Admit');
  await syncOnlineMembers();

  const [firstText, secondText] = alice.listTexts(conversationId, ref.caseId);
  expectCaseViews(members, ref, {
    conclusion: { text: firstText },
    staleConclusion: { text: secondText },
  });
});

test('a member who joined between the two conclusions does not apply the stale one', async () => {
  const { alice, bob, ref, addMember, syncOnlineMembers, reconnectBob } =
    await createWardWithCase();
  bob.setOnline(false);
  resolveCase(bob, ref, 'Discharge');
  resolveCase(alice, ref, 'Admit');
  await syncOnlineMembers();
  const dana = await addMember('Dana');
  await reconnectBob();
  expectCaseViews([dana], ref, {
    status: 'earlier',
    conclusion: null,
    staleConclusion: { text: 'Discharge' },
  });
});

test('an offline conclusion does not resolve a case that was reopened since', async () => {
  const { alice, bob, members, ref, reconnectBob } = await createWardWithCase();
  bob.setOnline(false);
  resolveCase(bob, ref, 'Discharge');
  resolveCase(alice, ref, 'Observe');
  reopenCase(alice, ref);
  await reconnectBob();
  expectCaseViews(members, ref, { status: 'open', conclusion: null });
});

test('an offline reopening does not undo a later conclusion, and its author is notified', async () => {
  const ward = await createWardWithCase();
  const { alice, bob, members, ref, conversationId } = ward;
  resolveCase(bob, ref, 'Discharge');
  await ward.syncOnlineMembers();
  bob.setOnline(false);
  reopenCase(bob, ref);
  reopenCase(alice, ref);
  resolveCase(alice, ref, 'Admit');
  await ward.reconnectBob();

  expectCaseViews(members, ref, {
    status: 'resolved',
    conclusion: { text: 'Admit' },
  });
  expect(bob.session.unread.getUnreadCount(ref)).toBe(3);
  expect(
    getChatRowContent(bob.session, payloadTexts, conversationId).preview.text,
  ).toContain('Your reopening wasn’t applied');
});

test('after seeing the conflict, the author can replace the conclusion, also offline', async () => {
  const { alice, bob, members, ref, reconnectBob } = await createWardWithCase();
  bob.setOnline(false);
  resolveCase(bob, ref, 'Discharge');
  resolveCase(alice, ref, 'Admit');
  await reconnectBob();
  bob.setOnline(false);
  reopenCase(bob, ref);
  resolveCase(bob, ref, 'Observe overnight');
  await reconnectBob();
  expectCaseViews(members, ref, {
    conclusion: { text: 'Observe overnight' },
    staleConclusion: null,
  });
});

test('a retried conclusion does not replace a later one of the same author', async () => {
  const { bob, members, ref, conversationId, syncOnlineMembers, reconnectBob } =
    await createWardWithCase();
  bob.setOnline(false);
  const failedRef = {
    conversationId,
    messageId: resolveCase(bob, ref, 'Discharge'),
  };
  bob.session.outbox.updateItem(failedRef, { failure: 'no_response' });
  resolveCase(bob, ref, 'Admit');
  await reconnectBob();
  bob.session.composer.retryMessage(failedRef);
  await syncOnlineMembers();
  expectCaseViews(members, ref, ADMITTED_WITH_CONFLICT);
});

test('a copy of a stale or replaced conclusion does not become the conclusion', async () => {
  const ward = await createWardWithCase();
  const { alice, bob, members, ref, conversationId } = ward;
  resolveCase(bob, ref, 'Observe');
  reopenCase(bob, ref);
  await ward.syncOnlineMembers();
  bob.setOnline(false);
  resolveCase(bob, ref, 'Discharge');
  resolveCase(alice, ref, 'Admit');
  await ward.reconnectBob();
  for (const message of bob.listMessages(conversationId, ref.caseId)) {
    if (message.senderId === bob.userId) {
      await bob.session.resender.resendMessage(message);
    }
  }
  expect(getCaseView(bob.session, ref).conclusion.text).toBe('Admit');
  await ward.syncOnlineMembers();
  expectCaseViews(members, ref, ADMITTED_WITH_CONFLICT);
});

test('a deleted case leaves the conversation row of a member who never had its case message', async () => {
  const { bob, ref, conversationId, addMember, syncOnlineMembers } =
    await createWardWithCase();
  const dave = await addMember('Dave');
  bob.session.composer.sendText(ref, 'Troponin sent');
  await syncOnlineMembers();
  const getPreviewText = () =>
    getChatRowContent(dave.session, payloadTexts, conversationId).preview.text;
  expect(getPreviewText()).toContain('Chest pain');

  bob.session.messageDeletion.deleteForEveryone({
    conversationId,
    messageId: ref.caseId,
  });
  await syncOnlineMembers();
  expect(getPreviewText()).not.toContain('Chest pain');
  expect(await dumpRecords(dave)).not.toContain('Chest pain');
});

test("a conclusion's failed correction is not shown as the case's conclusion", async () => {
  const { alice, bob, ref, conversationId, syncOnlineMembers } =
    await createWardWithCase();
  const targetMessageId = resolveCase(bob, ref, '50 mg');
  await syncOnlineMembers();
  bob.setOnline(false);
  bob.session.composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId,
    text: '5 mg',
  });
  await alice.session.groups.removeMembers(conversationId, [bob.userId]);
  bob.setOnline(true);
  await bob.waitUntil(
    ({ outbox }) => outbox.listItems(conversationId)[0].failure,
  );

  expectCaseViews([alice, bob], ref, { conclusion: { text: '50 mg' } });
});
