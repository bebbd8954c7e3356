import { HOUR_MS, MINUTE_MS, SECOND_MS } from '@wardline/protocol';
import { startTestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';
import {
  connectSocket,
  createConversation,
  expectRejection,
  waitForWatermark,
} from '../relay/support';

const URGENT_TEXT = 'You have an urgent message. Open Wardline now.';
let server;

afterEach(() => server.close());

/** The first member is the admin and the default sender. The clock moves only in `advanceTime`. */
async function createScenario(memberCount, options = {}) {
  const startTimeMs = Date.now();
  server = await startTestServer({
    clock: { getWallTimeMs: () => startTimeMs },
    ...options,
  });
  const { conversation, conversationId, members } = await createConversation(
    memberCount,
    server,
  );
  let seenCount = 0;
  return {
    conversation,
    conversationId,
    members,
    startTimeMs,
    sendMessage: (alert, sender = members[0]) =>
      sender.socket.sendMessage({
        ...conversation.target,
        alert: { level: 'urgent', ...alert },
      }),
    queryPages: async ({ sequence }) =>
      (await members[0].callRoute('queryPages', { conversationId, sequence }))
        .pages,
    /** Resolves to the new pages, each as `<channel> <member index>`. */
    async advanceTime(durationMs) {
      await server.pager.runDueWork();
      server.clock.advanceTime(durationMs);
      await server.pager.runDueWork();
      const pages = server.pageGateway.deliveredPages.slice(seenCount);
      seenCount += pages.length;
      return pages
        .map(
          ({ channel, phone }) =>
            `${channel} ${members.findIndex(member => member.phone === phone)}`,
        )
        .sort();
    },
    async sendReceipts(member, { sequence }, excludedRanges = []) {
      member.socket.sendFrame({ type: 'ack', conversationId, sequence });
      member.socket.sendFrame({
        type: 'read',
        conversationId,
        sequence,
        excludedRanges,
      });
      await waitUntil(
        async () =>
          (
            await server.context.pool.query(
              `select from memberships where user_id = $1 and watermarks #>> '{read,sequence}' = $2`,
              [member.userId, sequence],
            )
          ).rowCount,
      );
    },
  };
}

async function disconnectMembers(...members) {
  await Promise.all(members.map(({ socket }) => socket.close()));
  await waitUntil(
    async () =>
      (
        await server.context.pool.query(
          'select from online_users where user_id = any($1)',
          [members.map(({ userId }) => userId)],
        )
      ).rowCount === 0,
  );
}

test('an unread urgent message escalates from SMS to a call to its sender, once across two processes', async () => {
  const {
    members,
    sendMessage,
    advanceTime,
    queryPages,
    startTimeMs,
    conversationId,
  } = await createScenario(3);
  const peer = await server.startPeer();
  await disconnectMembers(members[2]);
  const message = await sendMessage();
  await Promise.all([peer.pager.runDueWork(), server.pager.runDueWork()]);
  await peer.close();
  expect(await advanceTime(0)).toEqual(['sms 2']);
  expect(await advanceTime(30 * SECOND_MS - 1)).toEqual([]);
  expect(await advanceTime(1)).toEqual(['sms 1']);
  expect(await advanceTime(150 * SECOND_MS - 1)).toEqual([]);
  expect(await advanceTime(1)).toEqual(['voice 1', 'voice 2']);
  expect(await advanceTime(2 * MINUTE_MS)).toEqual(['sms 0']);
  expect(await advanceTime(HOUR_MS)).toEqual([]);

  expect(await queryPages(message)).toContainEqual({
    userId: members[2].userId,
    suppression: null,
    readAt: null,
    sms: { state: 'sent', sentAt: startTimeMs },
    voice: { state: 'sent', sentAt: startTimeMs + 3 * MINUTE_MS },
  });
  expect(await members[1].callRoute('queryPages', message)).toEqual({
    pages: [],
  });
  expect(members[0].socket.getFrames('pages_changed')).toContainEqual({
    type: 'pages_changed',
    conversationId,
    messageId: message.messageId,
  });
  expect(
    server.pageGateway.deliveredPages.slice(0, 4).map(page => page.text),
  ).toEqual(Array(4).fill(URGENT_TEXT));
});

test('a read or an acknowledgement before the deadline sends no page, and an excluded sequence is unread', async () => {
  const {
    members,
    sendMessage,
    advanceTime,
    sendReceipts,
    queryPages,
    startTimeMs,
  } = await createScenario(4, { isVoiceAvailable: false });
  const message = await sendMessage();
  await advanceTime(29 * SECOND_MS);
  await sendReceipts(members[1], message);
  const acknowledgement = await sendMessage(
    { level: 'silent', acknowledgesSequence: message.sequence },
    members[2],
  );
  await sendReceipts(members[3], acknowledgement, [
    [message.sequence, message.sequence],
  ]);
  expect(await advanceTime(10 * MINUTE_MS)).toEqual(['sms 3']);
  expect(await queryPages(message)).toContainEqual({
    userId: members[1].userId,
    suppression: null,
    sms: null,
    voice: null,
    readAt: startTimeMs + 29 * SECOND_MS,
  });
});

test('only the author or an admin cancels a page, and a correction starts a new one', async () => {
  const { members, sendMessage, advanceTime } = await createScenario(4);
  const [admin, author, recipient, otherMember] = members;
  const userIds = [recipient.userId];
  for (const [canceller, expectedPages] of [
    [author, []],
    [admin, []],
    [otherMember, ['sms 1', 'sms 2', 'voice 2']],
  ]) {
    const { messageId } = await sendMessage({ userIds }, author);
    await sendMessage(
      { level: 'silent', cancelsMessageId: messageId },
      canceller,
    );
    expect(await advanceTime(10 * MINUTE_MS)).toEqual(expectedPages);
  }
  await advanceTime(HOUR_MS);
  const { messageId } = await sendMessage({ userIds }, author);
  await advanceTime(20 * SECOND_MS);
  await sendMessage({ userIds, cancelsMessageId: messageId }, author);
  expect(await advanceTime(20 * SECOND_MS)).toEqual([]);
  expect(await advanceTime(10 * SECOND_MS)).toEqual(['sms 2']);
  await sendMessage({ level: 'silent', cancelsMessageId: messageId }, author);
  expect(await advanceTime(10 * MINUTE_MS)).toEqual([]);
});

test('off duty, the switch, a block and a removal suppress a page, and a mute does not', async () => {
  const {
    members,
    conversation,
    conversationId,
    sendMessage,
    advanceTime,
    queryPages,
    startTimeMs,
  } = await createScenario(6);
  const [sender, offDuty, disabled, blocker, muted, removed] = members;
  await offDuty.callRoute('setAvailability', {
    status: 'off_duty',
    endsAt: startTimeMs + HOUR_MS,
  });
  await disabled.callRoute('setPaging', { isEnabled: false });
  await blocker.callRoute('blockUser', sender);
  await muted.callRoute('setConversationAlerts', {
    conversationId,
    mutedUntil: startTimeMs + HOUR_MS,
  });
  const { recipients } = await sender.callRoute('forecastPages', {
    conversationId,
    userIds: [],
  });
  expect(recipients.map(({ outcome }) => outcome)).toEqual([
    'off_duty',
    'unavailable',
    'unavailable',
    'sms_and_voice',
    'sms_and_voice',
  ]);

  const message = await sendMessage();
  await advanceTime(0);
  await conversation.submitAction(sender, {
    type: 'remove_members',
    userIds: [removed.userId],
  });
  expect(await advanceTime(3 * MINUTE_MS)).toEqual(['sms 4', 'voice 4']);
  for (const { userId } of [disabled, blocker]) {
    expect(await queryPages(message)).toContainEqual({
      userId,
      suppression: 'unavailable',
      sms: null,
      voice: null,
      readAt: null,
    });
  }
});

test('a large group pages only mentioned members, and a restricted member pages nobody', async () => {
  const { members, conversationId, sendMessage, advanceTime } =
    await createScenario(22);
  const { sequence } = await sendMessage();
  expect(await advanceTime(HOUR_MS)).toEqual([]);
  for (const urgencyRestriction of [
    { isRestricted: true, sequence },
    { isRestricted: false, sequence: sequence - 1 },
  ]) {
    await members[0].callRoute('setConversationAlerts', {
      conversationId,
      mutedUntil: 0,
      urgencyRestriction,
    });
  }
  expect(
    await members[1].callRoute('forecastPages', {
      conversationId,
      userIds: [members[3].userId],
    }),
  ).toEqual({ recipients: [] });
  await sendMessage({ userIds: [members[2].userId] });
  await sendMessage({ userIds: [members[3].userId] }, members[1]);
  expect(await advanceTime(5 * MINUTE_MS)).toEqual([
    'sms 0',
    'sms 2',
    'voice 2',
  ]);
  expect(await advanceTime(10 * MINUTE_MS)).toEqual(['sms 3']);
});

test('100 urgent messages share one SMS and one call, and a message after a read gets its own', async () => {
  const { members, sendMessage, advanceTime, sendReceipts } =
    await createScenario(2);
  await Promise.all(Array.from({ length: 100 }, () => sendMessage()));
  expect(await advanceTime(10 * MINUTE_MS)).toEqual([
    'sms 0',
    'sms 1',
    'voice 1',
  ]);
  expect(await advanceTime(HOUR_MS)).toEqual([]);
  await sendMessage();
  expect(await advanceTime(30 * SECOND_MS)).toEqual(['sms 1']);
  const message = await sendMessage();
  expect(await advanceTime(30 * SECOND_MS)).toEqual([]);
  await sendReceipts(members[1], message);
  await sendMessage();
  expect(await advanceTime(30 * SECOND_MS)).toEqual(['sms 1']);
});

test.each(['pagesPerSenderPerHour', 'pagesPerRecipientPerHour', 'pagesPerDay'])(
  '%s bounds pages, and the sender is told',
  async limitName => {
    const { members, conversationId, sendMessage, advanceTime, queryPages } =
      await createScenario(2, { limits: { [limitName]: 1 } });
    await expectRejection(
      members[1].callRoute('sendTestAlert'),
      'rate_limited',
    );
    const message = await sendMessage();
    expect(await advanceTime(3 * MINUTE_MS)).toEqual(['sms 1']);
    expect(await queryPages(message)).toMatchObject([
      { voice: { state: 'limited' } },
    ]);
    expect(
      await members[0].callRoute('forecastPages', {
        conversationId,
        userIds: [],
      }),
    ).toMatchObject({ recipients: [{ outcome: 'limited' }] });
  },
);

test('an undelivered direct message sends one reminder until the app connects, unless it is silent or muted', async () => {
  const { members, conversationId, sendMessage, advanceTime } =
    await createScenario(2);
  const [sender, recipient] = members;
  await disconnectMembers(recipient);
  await sendMessage({ level: 'silent' });
  expect(await advanceTime(HOUR_MS)).toEqual([]);
  await sendMessage({ level: 'normal' });
  expect(await advanceTime(15 * MINUTE_MS - 1)).toEqual([]);
  expect(await advanceTime(1)).toEqual(['sms 1']);
  const { sequence } = await sendMessage({ level: 'normal' });
  expect(await advanceTime(HOUR_MS)).toEqual([]);

  (await connectSocket(server, recipient)).sendFrame({
    type: 'ack',
    conversationId,
    sequence,
  });
  await waitForWatermark(sender.socket, 'delivered', recipient, sequence);
  await recipient.callRoute('setConversationAlerts', {
    conversationId,
    mutedUntil: server.clock.getWallTimeMs() + HOUR_MS,
  });
  await sendMessage({ level: 'normal' });
  expect(await advanceTime(15 * MINUTE_MS)).toEqual([]);
  await sendMessage({ level: 'normal', userIds: [recipient.userId] });
  expect(await advanceTime(15 * MINUTE_MS)).toEqual(['sms 1']);
});

test('a rejected page is retried and reported, and a read ends the retries', async () => {
  const deliverPage = jest.fn().mockRejectedValue(new Error('rejected'));
  const { members, sendMessage, advanceTime, queryPages, sendReceipts } =
    await createScenario(2, {
      pageGateway: { isVoiceAvailable: false, deliverPage },
    });
  await members[0].callRoute('setPaging', { isEnabled: false });
  const failedMessage = await sendMessage();
  const states = [];
  for (let index = 0; index < 7; index++) {
    await advanceTime(2 * MINUTE_MS);
    states.push((await queryPages(failedMessage))[0].sms.state);
  }
  expect(states).toEqual([...Array(5).fill('retrying'), 'failed', 'failed']);
  expect(deliverPage).toHaveBeenCalledTimes(6);
  expect(server.getLogText()).toContain('page failed after the last attempt');

  const readMessage = await sendMessage();
  await advanceTime(30 * SECOND_MS);
  await sendReceipts(members[1], readMessage);
  await advanceTime(MINUTE_MS);
  expect(deliverPage).toHaveBeenCalledTimes(7);
});

test('a message that shares a delivery before its last attempt gets all retries', async () => {
  const deliverPage = jest.fn().mockRejectedValue(new Error('rejected'));
  const { members, sendMessage, advanceTime, queryPages } =
    await createScenario(2, {
      pageGateway: { isVoiceAvailable: false, deliverPage },
    });
  await members[0].callRoute('setPaging', { isEnabled: false });
  await sendMessage();
  for (let index = 0; index < 5; index++) {
    await advanceTime(2 * MINUTE_MS);
  }
  const laterMessage = await sendMessage();
  await advanceTime(2 * MINUTE_MS);
  deliverPage.mockResolvedValue(undefined);
  await advanceTime(3 * SECOND_MS);
  expect(await queryPages(laterMessage)).toMatchObject([
    { sms: { state: 'sent' } },
  ]);
  expect(deliverPage).toHaveBeenCalledTimes(7);
});

test('a repeated test alert is sent once on each channel', async () => {
  const { members, advanceTime } = await createScenario(2);
  await Promise.all([1, 2].map(() => members[1].callRoute('sendTestAlert')));
  expect(await advanceTime(0)).toEqual(['sms 1', 'voice 1']);
  await members[1].callRoute('setPaging', { isEnabled: false });
  await expectRejection(members[1].callRoute('sendTestAlert'), 'invalid_state');
});
