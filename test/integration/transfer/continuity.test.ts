/* What the source had started, and the target must continue. */
import { DAY_MS, HOUR_MS, MINUTE_MS } from '@wardline/protocol';
import {
  createCommunity,
  joinCommunity,
} from '../../../dev/headless/communities';
import { transferAccount } from '../../../dev/headless/deviceTransfer';
import {
  createGroup,
  syncDevices,
  waitForEpochKey,
} from '../../../dev/headless/scenarios';
import { EMPTY_CASE_FORM } from '../../../src/services/features/cases/caseForm';
import { isBulkApprovable } from '../../../src/services/features/joinRequests/assessJoinRequest';
import { setUpTestServer } from '../../support/setUpTestServer';
import { getSystemState } from '../tasks/support';
import { setUpTransferTests } from './support';

const server = setUpTestServer();
const { createDevice, createTarget, createScenario } = setUpTransferTests(
  () => server,
);

test('an urgent message repeats on the target, unless it was silenced', async () => {
  const { source, target, colleague, conversationId, phone } =
    await createScenario();
  await colleague.sendText(conversationId, 'K 7.1', { isUrgent: true });
  await syncDevices(conversationId, [source, colleague]);
  expect((await getSystemState(source)).reminder).not.toBeNull();

  await transferAccount(source, target);
  expect(source.platform.systemNotifications.getState().reminder).toBeNull();
  expect((await getSystemState(target)).reminder).not.toBeNull();

  await target.session.notifications.silenceReminder();
  expect((await getSystemState(target)).reminder).toBeNull();
  const nextTarget = await createTarget(phone);
  await transferAccount(target, nextTarget);
  expect((await getSystemState(nextTarget)).reminder).toBeNull();
});

test('a due task reminds on the target only', async () => {
  const { source, target, colleague, conversationId } = await createScenario();
  colleague.session.tasks.sendTask(
    { conversationId, caseId: null },
    {
      text: 'Repeat the potassium',
      assigneeId: source.userId,
      dueAt: server.clock.getWallTimeMs() + HOUR_MS,
    },
  );
  await syncDevices(conversationId, [source, colleague]);
  expect((await getSystemState(source)).scheduledNotifications).toHaveLength(1);

  await transferAccount(source, target);
  await getSystemState(target);
  target.stopApp();
  expect(
    [source, target].map(({ platform }) => {
      platform.clock.advanceTime(HOUR_MS + MINUTE_MS);
      return platform.systemNotifications.listDueNotifications();
    }),
  ).toMatchObject([[], [{ body: 'A job is due' }]]);
});

test('the target approves a request under a group code of the source', async () => {
  const { source, target, colleague } = await createScenario();
  const groupId = await createGroup(source, 'Ward 7', [colleague]);
  const { code } = await source.session.groupCodes.createCode({
    conversationIds: [groupId],
    lifetimeMs: DAY_MS,
    maxUseCount: 10,
    placementEndsAt: null,
  });
  await transferAccount(source, target);
  expect(target.session.groupCodes.listCodes(groupId)).toMatchObject([
    { code },
  ]);

  const requester = await createDevice('Dan');
  await requester.session.groupCodes.redeemCode(code);
  const request = await target.waitUntil(({ joinRequests }) =>
    joinRequests.listRequests().find(isBulkApprovable),
  );
  await target.session.joinRequests.approveRequests([request]);
  await waitForEpochKey(groupId, [requester]);
  await target.waitForMessage(groupId, requester.queueText(groupId, 'Hello'));
  expect(target.listTexts(groupId)).toEqual(['Hello']);
});

test('the target reads the teaching library, and accepts a proposal made to the source', async () => {
  const { source, target, colleague } = await createScenario();
  const communityId = await createCommunity(source, { name: 'Rheumatology' });
  await joinCommunity(source, communityId, [colleague]);
  const submitCase = title =>
    colleague.session.teachingLibrary.submitCase(
      communityId,
      {
        details: { ...EMPTY_CASE_FORM, title, tags: [] },
        conclusion: 'Colchicine',
        polls: [],
      },
      [],
    );
  const refs = [await submitCase('Gout'), await submitCase('Pseudogout')];
  await syncDevices(communityId, [source, colleague]);
  await source.session.teachingLibrary.acceptEntry(refs[0]);
  await syncDevices(communityId, [source, colleague]);

  await transferAccount(source, target);
  const { teachingLibrary } = target.session;
  await teachingLibrary.acceptEntry(refs[1]);
  await syncDevices(communityId, [target, colleague]);
  expect(teachingLibrary.listEntries(communityId)).toMatchObject([
    { isAccepted: true },
    { isAccepted: true },
  ]);
  const entryIds = refs.map(ref => ref.entryId);
  expect(await teachingLibrary.loadCases(communityId, entryIds)).toMatchObject({
    [entryIds[0]]: { details: { title: 'Gout' } },
    [entryIds[1]]: { details: { title: 'Pseudogout' } },
  });
});
