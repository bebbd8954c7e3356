import { HOUR_MS } from '@wardline/protocol';
import { queueCase } from '../../../dev/headless/clinical';
import { syncDevices, waitForEpochKey } from '../../../dev/headless/scenarios';
import { EMPTY_CASE_FORM } from '../../../src/services/features/cases/caseForm';
import { toggleVote } from '../../../src/services/features/polls/polls';
import { toggleReaction } from '../../../src/services/features/reactions/reactions';
import { copySummary, resolveCase, setUpClinicalTests } from './support';

const { createWard, advanceTime } = setUpClinicalTests();

const getSummary = (device, ref) =>
  copySummary(device, ref).replace(
    /\d{4}-\d\d-\d\d \d\d:\d\d [+-]\d\d:\d\d/g,
    'TIME',
  );

/** The hours between the summary's last complete sync and its creation. */
function getSyncAgeHours(device, ref) {
  const summary = copySummary(device, ref);
  const [syncedAt, copiedAt] = [
    /Last complete sync: (.*)/,
    /Copied from .*, (.*)/,
  ].map(pattern => Date.parse(summary.match(pattern)?.[1]));
  return Math.round((copiedAt - syncedAt) / HOUR_MS);
}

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
Status at last sync: Open
Last complete sync: TIME
May be out of date: this phone isn’t in sync. Any later reply, correction or conclusion is missing.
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
Not acknowledged by anyone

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

  alice.session.messageDeletion.deleteForMe({ conversationId, messageId });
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
  for (const [timeZone, expectedOffset] of [
    ['Pacific/Marquesas', '-09:30'],
    ['Asia/Kathmandu', '+05:45'],
  ]) {
    const { appLifecycle, deviceInfo } = alice.platform;
    appLifecycle.setState('background');
    deviceInfo.setTimeSettings({ timeZone, is24HourClock: false });
    appLifecycle.setState('active');
    const summary = copySummary(alice, ref);
    const timestamp = summary.match(/Posted by .*, (.*)/)[1];
    expect([timestamp.slice(-6), Date.parse(timestamp)]).toEqual([
      expectedOffset,
      sentAt - (sentAt % 60_000),
    ]);
  }
});

test('an offline summary states its last complete sync, also after a restart', async () => {
  const { alice, bob, members, conversationId, syncOnlineMembers } =
    await createWard();
  const ref = await queueCase(bob, conversationId, { title: 'Chest pain' });
  await syncOnlineMembers();
  // An idle connection also confirms that nothing is missing.
  advanceTime(2 * HOUR_MS, members);
  await bob.waitUntil(() => getSyncAgeHours(bob, ref) === 0);

  bob.setOnline(false);
  resolveCase(alice, ref, 'Admit');
  await syncOnlineMembers();
  advanceTime(6 * HOUR_MS, members);
  await bob.restartApp();
  // A restart discards the test clock's offset.
  bob.platform.clock.shiftWallTime(8 * HOUR_MS);
  expect(getSummary(bob, ref)).toContain(`Status at last sync: Open
Last complete sync: TIME
May be out of date: this phone isn’t in sync.`);
  expect(getSyncAgeHours(bob, ref)).toBe(6);

  bob.setOnline(true);
  await syncOnlineMembers();
  await bob.waitUntil(() => getSyncAgeHours(bob, ref) === 0);
  expect(getSummary(bob, ref)).toContain('Status: Resolved');
  expect(getSummary(bob, ref)).not.toContain('May be');
});

test('the summary of a removed member ends at the removal, and reports the gap after a return', async () => {
  const { alice, bob, members, conversationId, syncOnlineMembers } =
    await createWard();
  const ref = await queueCase(bob, conversationId, { title: 'Chest pain' });
  await syncOnlineMembers();
  await alice.session.groups.removeMembers(conversationId, [bob.userId]);
  await bob.waitUntil(
    ({ conversations }) => !conversations.isMember(conversationId),
  );
  resolveCase(alice, ref, 'Admit');
  await syncDevices(conversationId, [alice]);
  advanceTime(6 * HOUR_MS, members);
  await bob.restartApp();
  await bob.session.socket.waitUntilConnected();
  await bob.session.logSync.syncConversation(conversationId);
  expect(getSummary(bob, ref)).toContain(`Status at last sync: Open
Last complete sync: TIME
May be out of date: this phone is no longer in the chat.`);
  expect(getSyncAgeHours(bob, ref)).toBe(6);

  await alice.session.groups.addMembers(conversationId, [bob.userId]);
  await waitForEpochKey(conversationId, [bob]);
  const laterRef = await queueCase(bob, conversationId, { title: 'Fall' });
  await syncOnlineMembers();
  expect(getSummary(bob, ref)).toContain('May be incomplete');
  expect(getSummary(bob, laterRef)).not.toContain('May be');
});

test('the summary has the case message’s urgency, and all acknowledgements and reactions', async () => {
  const { alice, bob, carol, conversationId, timeline, syncOnlineMembers } =
    await createWard();
  const { composer } = bob.session;
  const caseId = composer.sendContent(
    timeline,
    {
      kind: 'case',
      details: { ...EMPTY_CASE_FORM, title: 'Fast AF', tags: [] },
      photos: [],
    },
    { isUrgent: true },
  );
  const ref = { conversationId, caseId };
  const doseId = composer.sendText(ref, 'Digoxin 500 micrograms?');
  await syncOnlineMembers();
  expect(getSummary(alice, ref)).toContain('Not acknowledged by anyone');

  const sendReaction = ({ session }, messageId, emoji) =>
    toggleReaction(
      session,
      session.timelines.findMessage(conversationId, messageId),
      emoji,
    );
  const { urgency } = carol.session;
  urgency.listUnacknowledged().forEach(urgency.acknowledgeMessage);
  sendReaction(alice, caseId, '👍');
  sendReaction(alice, doseId, '👍');
  await syncOnlineMembers();
  composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId: doseId,
    text: 'Digoxin 250 micrograms?',
  });
  await syncOnlineMembers();
  sendReaction(carol, doseId, '❓');
  await syncOnlineMembers();

  expect(getSummary(alice, ref)).toContain(`Posted by Bob (Doctor), TIME, urgent
Acknowledged TIME Carol
Reacted 👍 (thumbs up): Alice

TIME Bob (Doctor), corrected TIME:
  Digoxin 250 micrograms?
  [Before correction: Digoxin 500 micrograms?]
Reacted ❓ (question): Carol
Reacted 👍 (thumbs up) before correction, to “Digoxin 500 micrograms?”: Alice
`);
});

test('every device gives an author the profession that they had when they wrote', async () => {
  const { carol, members, conversationId, syncOnlineMembers } =
    await createWard();
  const ref = await queueCase(carol, conversationId, { title: 'Rash' });
  await syncOnlineMembers();
  const { profiles, composer } = carol.session;
  await profiles.updateProfile({
    ...profiles.getProfile(carol.userId),
    profession: 'pharmacist',
  });
  composer.sendText(ref, 'Stop amoxicillin');
  await syncOnlineMembers();
  for (const device of members) {
    expect(getSummary(device, ref)).toContain(
      'Posted by Carol (Nurse), TIME\n\nTIME Carol (Pharmacist):',
    );
  }
});

test('a case message, reply or correction that was sent late says when it was written', async () => {
  const { alice, bob, members, conversationId, syncOnlineMembers } =
    await createWard();
  bob.setOnline(false);
  const ref = await queueCase(bob, conversationId, { title: 'Glucose 28' });
  const { composer } = bob.session;
  const targetMessageId = composer.sendText(ref, 'Give 10 units now');
  advanceTime(6 * HOUR_MS, members);
  bob.setOnline(true);
  await syncOnlineMembers();
  bob.setOnline(false);
  composer.sendAction(conversationId, {
    kind: 'edit',
    targetMessageId,
    text: 'Give 6 units now',
  });
  advanceTime(2 * HOUR_MS, members);
  bob.setOnline(true);
  await syncOnlineMembers();
  for (const device of [alice, bob]) {
    expect(getSummary(device, ref)).toContain(`Posted by Bob (Doctor), TIME
[Written TIME, 6 h earlier]

TIME Bob (Doctor), corrected TIME:
  Give 6 units now
  [Written TIME, 2 h earlier]
  [Before correction: Give 10 units now]
  [Written TIME, 6 h earlier]
`);
  }
});

test('a stale conclusion is marked as not applied', async () => {
  const { alice, bob, conversationId, syncOnlineMembers } = await createWard();
  const ref = await queueCase(bob, conversationId, { title: 'Chest pain' });
  await syncOnlineMembers();
  bob.setOnline(false);
  resolveCase(bob, ref, 'Discharge');
  resolveCase(alice, ref, 'Admit');
  await syncOnlineMembers();
  bob.setOnline(true);
  await syncOnlineMembers();
  expect(getSummary(bob, ref)).toContain(`TIME Alice (Doctor), conclusion:
  Admit

TIME Bob (Doctor), conflicting conclusion, not applied:
  Discharge
`);
});
