import { setUpClinicalTests } from '../clinical/support';
import { getUnreadCount } from './support';

const { createWard } = setUpClinicalTests();

const listDroppedActions = ({ session }, timeline) =>
  session.timelineReader
    .listItems(timeline, 0)
    .filter(({ entry }) => entry.notice?.kind === 'action_dropped')
    .map(({ entry: { notice } }) => `${notice.action} ${notice.reason}`);

/** Alice and Bob are admins. Alice has posted a poll and an urgent order, and Bob a note. */
async function createScenario() {
  const ward = await createWard();
  const { alice, bob, conversationId, timeline, syncOnlineMembers } = ward;
  const { groups, composer } = alice.session;
  await groups.promoteMember(conversationId, bob.userId);
  const poll = {
    targetMessageId: composer.sendContent(timeline, {
      kind: 'poll',
      question: 'Thrombolyse?',
      options: ['Yes', 'No'],
      isMultipleChoice: false,
    }),
  };
  const order = {
    targetMessageId: composer.sendText(timeline, '10 units', {
      isUrgent: true,
    }),
  };
  const note = { targetMessageId: bob.queueText(conversationId, 'K 4.1') };
  await syncOnlineMembers();
  const actions = {
    vote: { kind: 'vote', ...poll, optionIndexes: [0], profession: 'doctor' },
    closePoll: { kind: 'close_poll', ...poll },
    acknowledge: { kind: 'acknowledge', ...order, revision: 0 },
    react: { kind: 'reaction', ...order, emoji: '✅', revision: 0 },
    pin: { kind: 'pin', messageId: order.targetMessageId, isPinned: true },
    correctOrder: { kind: 'edit', ...order, text: '4 units' },
    deleteOrder: { kind: 'delete', ...order },
    withdrawUrgency: { kind: 'withdraw_urgency', ...order },
    correctNote: { kind: 'edit', ...note, text: 'K 6.1' },
    deleteNote: { kind: 'delete', ...note },
    setExpiry: { kind: 'set_expiry', expiryDays: 7 },
    restrictUrgency: { kind: 'restrict_urgency', isUrgencyRestricted: true },
  };
  const controls = {
    nothing: () => {},
    removeBob: () => groups.removeMembers(conversationId, [bob.userId]),
    closeGroup: () => groups.closeGroup(conversationId),
  };
  const runStep = ({ session }, name) =>
    name in controls
      ? controls[name]()
      : session.composer.sendAction(conversationId, actions[name]);
  return { ...ward, runStep };
}

test.each([
  ['vote', 'closePoll', ['vote poll_closed']],
  ['vote vote', 'closePoll', ['vote poll_closed']],
  [
    'acknowledge react',
    'correctOrder',
    ['acknowledge message_corrected', 'reaction message_corrected'],
  ],
  ['acknowledge', 'withdrawUrgency', ['acknowledge urgency_withdrawn']],
  [
    'acknowledge react pin',
    'deleteOrder',
    [
      'acknowledge message_deleted',
      'reaction message_deleted',
      'pin message_deleted',
    ],
  ],
  ['correctNote', 'deleteNote', ['edit message_deleted']],
  [
    'vote acknowledge react',
    'removeBob',
    ['vote not_member', 'acknowledge not_member', 'reaction not_member'],
  ],
  [
    'pin setExpiry restrictUrgency',
    'closeGroup',
    [
      'pin conversation_closed',
      'set_expiry conversation_closed',
      'restrict_urgency conversation_closed',
    ],
  ],
  ['pin deleteNote', 'pin deleteNote', []],
  [
    'vote acknowledge react pin correctNote setExpiry restrictUrgency',
    'nothing',
    [],
  ],
])(
  'offline "%s" after another member’s "%s" reports %j to its author alone',
  async (ownSteps, otherSteps, expected) => {
    const { alice, bob, conversationId, timeline, syncOnlineMembers, runStep } =
      await createScenario();
    bob.setOnline(false);
    ownSteps.split(' ').forEach(name => runStep(bob, name));
    for (const name of otherSteps.split(' ')) {
      await runStep(alice, name);
    }
    await syncOnlineMembers();
    bob.setOnline(true);
    await syncOnlineMembers();

    expect(listDroppedActions(bob, timeline)).toEqual(expected);
    expect(listDroppedActions(alice, timeline)).toEqual([]);
    expect(bob.session.outbox.listItems(conversationId)).toEqual([]);
  },
);

test('a dropped action counts as unread until it is displayed', async () => {
  const { alice, bob, conversationId, syncOnlineMembers, runStep } =
    await createScenario();
  bob.readTimeline(conversationId);
  bob.setOnline(false);
  runStep(bob, 'vote');
  runStep(alice, 'closePoll');
  await syncOnlineMembers();
  bob.setOnline(true);
  await syncOnlineMembers();

  expect(getUnreadCount(bob, conversationId)).toBe(1);
  bob.readTimeline(conversationId);
  expect(getUnreadCount(bob, conversationId)).toBe(0);
});

test('an urgent flag that a restriction removes is reported', async () => {
  const { alice, carol, conversationId, timeline, syncOnlineMembers, runStep } =
    await createScenario();
  carol.setOnline(false);
  carol.queueText(conversationId, 'Bed 4 is unresponsive', { isUrgent: true });
  runStep(alice, 'restrictUrgency');
  await syncOnlineMembers();
  carol.setOnline(true);
  await syncOnlineMembers();

  expect(listDroppedActions(carol, timeline)).toEqual([
    'mark_urgent not_allowed',
  ]);
});

test('the rejected deletion of a message that was never sent leaves no failure', async () => {
  const { alice, bob, conversationId, timeline } = await createWard();
  bob.setOnline(false);
  const messageId = bob.queueText(conversationId, 'wrong chat');
  bob.session.messageDeletion.deleteForEveryone({ conversationId, messageId });
  await alice.session.groups.closeGroup(conversationId);
  bob.setOnline(true);
  await bob.syncConversation(conversationId);

  expect(bob.session.outbox.listItems(conversationId)).toEqual([]);
  expect(listDroppedActions(bob, timeline)).toEqual([]);
});

test('deleting a message whose frame is in flight reports that it was sent', async () => {
  const { alice, bob, conversationId, timeline, syncOnlineMembers } =
    await createWard();
  // Runs before the event is applied, so the message is still in the outbox.
  const removeListener = bob.session.socket.onFrame(['message'], event => {
    removeListener();
    bob.session.messageDeletion.deleteForEveryone(event);
  });
  bob.queueText(conversationId, 'wrong chat');
  await syncOnlineMembers();

  expect(alice.listTexts(conversationId)).toEqual(['[deleted]']);
  expect(listDroppedActions(bob, timeline)).toEqual([
    'cancel_send already_sent',
  ]);
});
