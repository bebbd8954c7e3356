import { DAY_MS } from '@wardline/protocol';
import { queueCase } from '../../dev/headless/clinical';
import { syncDevices } from '../../dev/headless/scenarios';
import { runRetention } from '../../server/src/retention/runRetention';
import { shareCaseAgain } from '../../src/services/features/cases/caseSharing';
import { pinMessage } from '../../src/services/features/pinnedMessages/pinnedMessages';
import { toggleVote } from '../../src/services/features/polls/polls';
import { expect, expectAccessible } from './support';
import { chooseCaseAction, openThread } from './support/clinicalSteps';
import {
  confirmInSheet,
  getSheet,
  getVisibleElement,
} from './support/commonSteps';
import { openListedConversation, test } from './support/groupSteps';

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
