import { queueCase } from '../../../dev/headless/clinical';
import { formatCaseSummary } from '../../../src/i18n/caseSummary';
import { toggleVote } from '../../../src/services/polls/polls';
import { setUpClinicalTests } from './support';

const { createWard } = setUpClinicalTests();

const getSummary = (device, ref) =>
  formatCaseSummary(device.session, ref).replace(
    /\d{4}-\d\d-\d\d \d\d:\d\d [+-]\d\d:\d\d/g,
    'TIME',
  );

test('unsent actions are listed apart from what colleagues have', async () => {
  const { alice, bob, conversationId, syncOnlineMembers } = await createWard();
  const { composer, urgency } = bob.session;
  const ref = await queueCase(bob, conversationId, { title: 'Swollen calf' });
  const pollId = composer.sendContent(ref, {
    kind: 'poll',
    question: 'Treat now?',
    options: ['Yes', 'No'],
    isMultipleChoice: false,
  });
  const doseId = composer.sendText(ref, 'Apixaban 5 mg');
  const adviceId = composer.sendText(ref, 'Stop aspirin');
  await syncOnlineMembers();
  alice.session.composer.sendText(ref, 'Platelets 20', { isUrgent: true });
  await syncOnlineMembers();

  bob.setOnline(false);
  toggleVote(bob.session, { conversationId, messageId: pollId }, 0);
  urgency.listUnacknowledged().forEach(urgency.acknowledgeMessage);
  for (const action of [
    { kind: 'close_poll', targetMessageId: pollId },
    { kind: 'edit', targetMessageId: doseId, text: 'No apixaban' },
    { kind: 'delete', targetMessageId: adviceId },
  ]) {
    composer.sendAction(conversationId, action);
  }
  composer.sendContent(ref, { kind: 'conclusion', text: 'Ask haematology' });

  expect(getSummary(bob, ref)).toBe(`Case: Swollen calf
Chat: Ward 7
Status: Open
Posted by Bob (Doctor), TIME

TIME Bob (Doctor):
  Poll (open): Treat now?
  - Yes: 0 votes
  - No: 0 votes

TIME Bob (Doctor):
  Apixaban 5 mg
  [Correction not sent: No apixaban]

TIME Bob (Doctor):
  Stop aspirin
  [Deletion not sent]

TIME Alice (Doctor), urgent:
  Platelets 20

TIME Bob (Doctor), conclusion, not sent:
  Ask haematology

Copied from Wardline by Bob (Doctor), TIME`);
});

test('replies that this device hides are counted, and a quote of corrected text is marked', async () => {
  const { alice, bob, carol, conversationId, syncOnlineMembers } =
    await createWard();
  const ref = await queueCase(bob, conversationId, { title: 'Swollen calf' });
  const doseId = bob.session.composer.sendText(ref, 'Apixaban 5 mg');
  const messageId = bob.session.composer.sendText(ref, 'Stop aspirin');
  await syncOnlineMembers();
  carol.session.composer.sendText(ref, 'She is allergic to it');
  alice.session.composer.sendText(ref, 'Agreed', {
    quote: { messageId: doseId, revision: 0 },
  });
  bob.session.composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId: doseId,
    text: 'Apixaban 10 mg',
  });
  await syncOnlineMembers();
  expect(getSummary(alice, ref)).not.toContain('Incomplete');

  alice.session.composer.deleteForMe({ conversationId, messageId });
  await alice.session.contacts.setBlocked(carol.userId, true);
  const summary = getSummary(alice, ref);
  expect(summary).toContain('Incomplete: 2 messages left out');
  expect(summary).toContain('“Apixaban 5 mg” (corrected since)');
  expect(summary).not.toMatch(/aspirin|allergic/);
});

test('a missed message is reported only for cases that precede it', async () => {
  const { alice, conversationId, syncOnlineMembers } = await createWard();
  const earlierRef = await queueCase(alice, conversationId, { title: 'Rash' });
  const { position } = await alice.sendText(conversationId, 'Handover at 8');
  const laterRef = await queueCase(alice, conversationId, { title: 'Fall' });
  await syncOnlineMembers();
  alice.session.ownWatermarks.addMissedRange(conversationId, [
    position.sequence,
    position.sequence,
  ]);
  expect(getSummary(alice, earlierRef)).toContain('May be incomplete');
  expect(getSummary(alice, laterRef)).not.toContain('May be incomplete');
});

test('a timestamp names the same minute in every time zone', async () => {
  const { alice, conversationId } = await createWard();
  const ref = await queueCase(alice, conversationId, { title: 'Rash' });
  const { sentAt } = await alice.waitForMessage(conversationId, ref.caseId);
  for (const [offsetMinutes, expectedOffset] of [
    [210, '-03:30'],
    [-345, '+05:45'],
  ]) {
    const spy = jest
      .spyOn(Date.prototype, 'getTimezoneOffset')
      .mockReturnValue(offsetMinutes);
    const summary = formatCaseSummary(alice.session, ref);
    spy.mockRestore();
    const timestamp = summary.match(/Posted by .*, (.*)/)[1];
    expect([timestamp.slice(-6), Date.parse(timestamp)]).toEqual([
      expectedOffset,
      sentAt - (sentAt % 60_000),
    ]);
  }
});
