import { DAY_MS } from '@wardline/protocol';
import { RawConversation, toIdentity } from '../../support/rawConversation';
import { createRawGroupCode, listRequestIds } from '../../support/rawGroupCode';
import { setUpTestServer } from '../../support/setUpTestServer';
import { insertAccounts } from './support';

const server = setUpTestServer();

test('an admission applies the team choice of its request', async () => {
  const [admin] = await insertAccounts(server, 1);
  const [requester] = await insertAccounts(server, 1);
  const group = await RawConversation.create('group', admin, []);
  const { conversationId } = group;
  await admin.callRoute('setTeam', { conversationId, isTeam: true });
  const code = await createRawGroupCode(admin, conversationId, {
    placementEndsAt: Date.now() + 900 * DAY_MS,
  });
  await requester.callRoute('previewGroupCode', code);
  await requester.callRoute('redeemGroupCode', { ...code, isTeamOptIn: true });
  await requester.callRoute('listJoinRequests');
  await admin.callRoute('connectJoinRequesters', await listRequestIds(admin));
  await group.submitAction(admin, {
    type: 'add_members',
    members: [toIdentity(requester)],
  });
  await admin.callRoute('listJoinRequests');
  expect(
    await admin.callRoute('forecastConnection', { userId: requester.userId }),
  ).toEqual({ isAcceptedAtOnce: true });
  await requester.callRoute('deleteAccount');
});
