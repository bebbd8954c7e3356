import { DAY_MS } from '@wardline/protocol';
import { queueCase } from '../../dev/headless/clinical';
import { sendPhotos, waitForPhoto } from '../../dev/headless/photos';
import { syncDevices } from '../../dev/headless/scenarios';
import { runRetention } from '../../server/src/retention/runRetention';
import { shareCaseAgain } from '../../src/services/features/cases/caseSharing';
import { pinMessage } from '../../src/services/features/pinnedMessages/pinnedMessages';
import { toggleVote } from '../../src/services/features/polls/polls';
import { expect, expectAccessible } from './support';
import {
  chooseCaseAction,
  openCaseLibrary,
  openThread,
} from './support/clinicalSteps';
import {
  confirmInSheet,
  getSheet,
  getVisibleElement,
} from './support/commonSteps';
import { openListedConversation, test } from './support/groupSteps';
import { getSearchField } from './support/messagingSteps';

const SMALL_DEVICE = { width: 360, height: 640 };
const MARK = 'Possibly out of date';

const getMessageRow = (device, text) =>
  getVisibleElement(device, 'message-row').filter({ hasText: text });

test('gaps: a returning member sees what may be out of date, and what has been restated', async ({
  group: { alice, bob, carol, conversationId },
  openDevice,
}) => {
  const { composer, groups } = alice.session;
  const dose = await bob.sendText(conversationId, 'Heparin 5000 units');
  const caseRef = await queueCase(alice, conversationId, {
    title: 'Swollen calf',
    patientReference: 'Bed 4',
  });
  const pollId = composer.sendContent(caseRef, {
    kind: 'poll',
    question: 'Anticoagulate?',
    options: ['Yes', 'No'],
    isMultipleChoice: false,
  });
  pinMessage(alice.session, dose);
  await syncDevices(conversationId, [alice, bob, carol]);
  await groups.removeMembers(conversationId, [carol.userId]);
  bob.session.composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId: dose.messageId,
    text: 'Heparin STOPPED',
  });
  toggleVote(bob.session, { conversationId, messageId: pollId }, 1);
  composer.sendContent(caseRef, { kind: 'conclusion', text: 'No DVT' });
  await syncDevices(conversationId, [alice, bob]);
  await groups.addMembers(conversationId, [carol.userId]);

  const device = await openDevice(carol, SMALL_DEVICE);
  await openListedConversation(device);
  const pinnedBar = getVisibleElement(device, 'pinned-bar');
  await expect(pinnedBar).toContainText('Heparin STOPPED');
  await expect(getVisibleElement(device, 'gap-line')).toContainText(
    'while you weren’t a member',
  );
  await pinnedBar.click();
  await expect(getMessageRow(device, '5000 units')).toContainText(MARK);
  await expectAccessible(device.page);

  await openThread(device, 'Swollen calf');
  const heading = getVisibleElement(device, 'conversation-heading');
  const poll = getMessageRow(device, 'Anticoagulate?');
  await expect(heading).toContainText('Open (unconfirmed)');
  await expect(getVisibleElement(device, 'gap-line')).toBeVisible();
  await expect(poll).toContainText(MARK);
  await chooseCaseAction(device, 'Copy summary');
  await expect
    .poll(async () => (await device.getCopiedTexts()).at(-1))
    .toMatch(/Gap from .+: this phone was not in the chat/);

  await shareCaseAgain(alice.session, caseRef);
  await expect(heading).toContainText('Resolved · ');
  await expect(getMessageRow(device, 'No DVT')).toContainText('Shared by');
  await expect(poll).toContainText('1 person voted');
  await expect(poll).not.toContainText(MARK);
});

test('gaps: an earlier message is marked wherever it appears', async ({
  group: { alice, bob, carol, conversationId },
  openDevice,
}) => {
  const { composer, groups } = alice.session;
  const caseRef = await queueCase(alice, conversationId, { title: 'Fall' });
  composer.sendContent(caseRef, { kind: 'conclusion', text: 'No fracture' });
  await bob.sendText(conversationId, 'Potassium 6.8', { isUrgent: true });
  await waitForPhoto(carol, await sendPhotos(alice, conversationId));
  await bob.sendText(conversationId, 'Seen, thanks');
  const { messageId } = await bob.sendText(conversationId, 'Insulin 10 units');
  await syncDevices(conversationId, [alice, bob, carol]);
  await groups.removeMembers(conversationId, [carol.userId]);
  await groups.addMembers(conversationId, [carol.userId]);
  composer.sendAction(conversationId, { ...caseRef, kind: 'reopen_case' });
  await alice.sendText(conversationId, 'Given', {
    quote: { messageId, revision: 0 },
  });

  const device = await openDevice(carol, SMALL_DEVICE);
  await getSearchField(device).fill('insulin');
  await expect(getVisibleElement(device, 'message-result')).toContainText(MARK);
  await getSearchField(device).clear();
  await expect(getVisibleElement(device, 'urgent-banner')).toContainText(MARK);
  await getVisibleElement(device, 'urgent-banner')
    .getByRole('button', { name: 'Acknowledge' })
    .click();

  await openListedConversation(device);
  await expect(
    getMessageRow(device, 'Given').getByRole('button', { name: MARK }),
  ).toContainText(MARK);
  await expect(
    getMessageRow(device, 'Insulin').filter({ hasNotText: 'Given' }),
  ).toContainText(MARK);
  // Consecutive messages share one footer, and each label has the mark.
  const firstInSequence = getMessageRow(device, 'Seen, thanks');
  await expect(firstInSequence).not.toContainText(MARK);
  await expect(
    firstInSequence.getByRole('article', { name: MARK }),
  ).toBeAttached();
  await expectAccessible(device.page);

  await device.getButton('Photo').click();
  await expect(getVisibleElement(device, 'photo-viewer-screen')).toContainText(
    MARK,
  );
  await expectAccessible(device.page);
  await device.getButton('Close').click();
  await device.getButton('Back').click();
  await openCaseLibrary(device);
  await expect(getVisibleElement(device, 'case-library-row')).toContainText(
    MARK,
  );
});

test.describe(() => {
  test.use({ serverOptions: {} });

  test('gaps: the only admin reviews and publishes after a long absence', async ({
    group: { alice, bob, conversationId },
    server,
    openDevice,
  }) => {
    const messages = [
      await alice.sendText(conversationId, 'Door code 4471'),
      await bob.sendText(conversationId, 'Old rota'),
    ];
    messages.forEach(message => pinMessage(alice.session, message));
    await syncDevices(conversationId, [alice, bob]);
    alice.session.messageDeletion.deleteForMe(messages[1]);
    alice.setOnline(false);
    await bob.sendText(conversationId, 'Missed');
    server.clock.advanceTime(100 * DAY_MS);
    await runRetention(server.context);

    const device = await openDevice(alice, SMALL_DEVICE);
    await openListedConversation(device);
    const pinnedBar = getVisibleElement(device, 'pinned-bar');
    await expect(pinnedBar).toContainText(MARK);
    await device.getButton('Review').click();
    await expect(getSheet(device, 'Review settings and pins')).toContainText(
      'Door code 4471',
    );
    await expectAccessible(device.page);
    await confirmInSheet(device, 'Publish to everyone');
    await expect(pinnedBar).not.toContainText(MARK);
    await expect(device.getButton('Review')).toBeHidden();

    await pinnedBar.click({ position: { x: 20, y: 20 } });
    await expect(pinnedBar).toContainText('isn’t on this phone');
    await pinnedBar.click();
    await confirmInSheet(device, 'Unpin');
    await bob.waitUntil(
      ({ conversationSettings }) =>
        conversationSettings.getSettings(conversationId).pinnedMessageIds
          .length === 1,
    );
  });
});
