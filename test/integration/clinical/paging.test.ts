import { MINUTE_MS } from '@wardline/protocol';
import { syncDevices } from '../../../dev/headless/scenarios';
import { MUTED_INDEFINITELY } from '../../../src/services/messaging/conversationList/chatList';
import { waitUntil } from '../../support/waitUntil';
import { setUpClinicalTests } from './support';

const { createWard, createPair, getServer } = setUpClinicalTests();

const queryRows = async (text, conversationId) =>
  (await getServer().context.pool.query(text, [conversationId])).rows;

test('each payload tells the server how it alerts', async () => {
  const { alice, bob, conversationId, syncOnlineMembers } = await createWard();
  const userIds = [bob.userId];
  const { messageId } = await alice.sendText(conversationId, 'Give 10 units', {
    isUrgent: true,
    mentionedUserIds: userIds,
  });
  const sendAction = (device, action) => {
    device.session.composer.sendAction(conversationId, {
      targetMessageId: messageId,
      ...action,
    });
    return syncOnlineMembers();
  };
  await sendAction(alice, { kind: 'edit', text: 'Give 4 units' });
  const { position } = bob.session.timelines.findMessage(
    conversationId,
    messageId,
  );
  await sendAction(bob, { kind: 'acknowledge', revision: 1 });
  await sendAction(alice, { kind: 'withdraw_urgency' });
  await sendAction(alice, { kind: 'edit', text: 'Give 2 units' });
  await sendAction(alice, { kind: 'delete' });

  const rows = await queryRows(
    'select alert from messages where conversation_id = $1 order by sequence',
    conversationId,
  );
  expect(rows.slice(-6).map(row => row.alert)).toEqual([
    { level: 'urgent', userIds },
    {
      level: 'urgent',
      userIds,
      cancelsMessageId: messageId,
      isFromAdmin: true,
    },
    { level: 'silent', acknowledgesSequence: position.sequence },
    { level: 'silent', cancelsMessageId: messageId, isFromAdmin: true },
    {
      level: 'normal',
      userIds,
      cancelsMessageId: messageId,
      isFromAdmin: true,
    },
    { level: 'silent', cancelsMessageId: messageId, isFromAdmin: true },
  ]);
});

test('a mute and a restriction reach the server when they were set offline, and when they are lifted', async () => {
  const { alice, conversationId } = await createWard();
  function applySettings(isSet) {
    alice.session.chatList.setMutedUntil(
      conversationId,
      isSet ? MUTED_INDEFINITELY : 0,
    );
    alice.session.composer.sendAction(conversationId, {
      kind: 'restrict_urgency',
      isUrgencyRestricted: isSet,
    });
  }
  const waitForServerState = isSet =>
    waitUntil(async () => {
      const [row] = await queryRows(
        `select is_restricted, expires_at > now() as is_muted
         from urgency_restrictions join conversation_mutes using (conversation_id) where conversation_id = $1`,
        conversationId,
      );
      return row?.is_restricted === isSet && row.is_muted === isSet;
    });
  alice.setOnline(false);
  applySettings(true);
  await alice.restartApp();
  alice.setOnline(true);
  expect(await waitForServerState(true)).toBe(true);
  applySettings(false);
  expect(await waitForServerState(false)).toBe(true);
});

test('members page again when a newly promoted admin lifts the restriction of an offline admin', async () => {
  const { alice, bob, carol, conversationId, syncOnlineMembers } =
    await createWard();
  async function setRestriction({ session }, isUrgencyRestricted) {
    session.composer.sendAction(conversationId, {
      kind: 'restrict_urgency',
      isUrgencyRestricted,
    });
    await waitUntil(async () => {
      const [row] = await queryRows(
        'select is_restricted from urgency_restrictions where conversation_id = $1',
        conversationId,
      );
      return row?.is_restricted === isUrgencyRestricted;
    }, 8000);
  }
  await setRestriction(alice, true);
  await syncOnlineMembers();
  await alice.session.groups.promoteMember(conversationId, bob.userId);
  await syncOnlineMembers();
  alice.setOnline(false);
  await setRestriction(bob, false);
  expect(
    await carol.session.paging.forecastPages(conversationId, [bob.userId]),
  ).toEqual({ recipients: [{ userId: bob.userId, outcome: 'sms_and_voice' }] });
});

test('a sender who was offline is alerted about a failed SMS', async () => {
  const { alice, bob, conversationId } = await createPair();
  const { pager, pageGateway, clock } = getServer();
  const deliverPage = jest
    .spyOn(pageGateway, 'deliverPage')
    .mockRejectedValue(new Error('rejected'));
  await alice.sendText(conversationId, 'Potassium 6.8', { isUrgent: true });
  await syncDevices(conversationId, [alice, bob]);
  await alice.waitUntil(
    ({ urgency }) =>
      urgency.listAcknowledgements(alice.listMessages(conversationId).at(-1))[0]
        .state === 'waiting',
  );
  alice.setOnline(false);
  clock.advanceTime(MINUTE_MS);
  await pager.runDueWork();
  alice.setOnline(true);
  expect(
    await alice.waitUntil(({ urgency }) => urgency.listSenderAlerts()[0]),
  ).toMatchObject({ kind: 'page_failed', userIds: [bob.userId] });
  deliverPage.mockRestore();
});
