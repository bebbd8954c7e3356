import { randomUUID } from 'node:crypto';
import { DAY_MS, HOUR_MS } from '@wardline/protocol';
import { runRetention } from '../../../server/src/retention/runRetention';
import { downloadMedia, uploadMedia } from '../../server/relay/support';
import { connectAccounts, registerApiAccount } from '../../support/apiAccount';
import { createRawCommunity, RAW_LISTING } from '../../support/rawCommunity';
import {
  generateBase64,
  RawConversation,
  toIdentity,
} from '../../support/rawConversation';
import { createRawGroupCode, listRequestIds } from '../../support/rawGroupCode';
import { setUpRestorableServer } from './support';

const { server, advanceServerTime, createBackup, restoreBackup, runCommand } =
  setUpRestorableServer();

const registerAccounts = accountCount =>
  Promise.all(
    Array.from({ length: accountCount }, () => registerApiAccount(server)),
  );

const expectRejection = (promise, code) =>
  expect(promise).rejects.toMatchObject({ code });

async function restoreAndReapply(dumpPath) {
  await restoreBackup(dumpPath);
  await runCommand('reapply-audit');
}

async function createTeam(admin, members) {
  for (const member of members) {
    await connectAccounts(admin, member);
  }
  const team = await RawConversation.create('group', admin, members);
  await admin.callRoute('setTeam', { ...team.target, isTeam: true });
  return team;
}

async function createLibraryEntry(admin, conversationId) {
  const entryId = randomUUID();
  const response = await uploadMedia(
    server,
    admin,
    { conversationId, messageId: entryId },
    'ciphertext',
  );
  const { objectKey } = await response.json();
  const entry = { conversationId, entryId, entryIds: [entryId], objectKey };
  await admin.callRoute('createLibraryEntry', {
    ...entry,
    ciphertext: generateBase64(256),
    objectKeys: [objectKey],
  });
  await admin.callRoute('acceptLibraryEntry', entry);
  return entry;
}

async function listBlockedIds({ userId }) {
  const { blocks } = JSON.parse(await runCommand('export-account', userId));
  return blocks.map(block => block.userId);
}

test('blocks, ended connections, a used invite and a hidden profile survive a restore', async () => {
  const [alice, blocked, unblocked, removed, addressee, invitee, stranger] =
    await registerAccounts(7);
  await connectAccounts(alice, blocked);
  await connectAccounts(alice, unblocked);
  await alice.callRoute('blockUser', unblocked);
  const connection = await connectAccounts(alice, removed);
  const request = await alice.callRoute('requestConnection', addressee);
  const invite = await stranger.callRoute('createInvite');
  await alice.callRoute('setAvailability', {
    status: 'off_duty',
    endsAt: Date.now() + HOUR_MS,
    coverUserId: null,
  });
  const dumpPath = await createBackup();

  await alice.callRoute('blockUser', blocked);
  await alice.callRoute('unblockUser', unblocked);
  await alice.callRoute('removeConnection', connection);
  await alice.callRoute('declineConnection', request);
  await invitee.callRoute('redeemInvite', invite);
  await alice.callRoute('clearAvailability');
  const expectedAccount = await alice.callRoute('updateProfile', {
    fullName: 'Test Clinician',
    profession: 'doctor',
    isListed: false,
  });
  const expectedContacts = await alice.callRoute('listContacts');
  const [lostAccount] = await registerAccounts(1);
  await alice.callRoute('blockUser', lostAccount);
  await restoreAndReapply(dumpPath);

  expect(await alice.callRoute('getAccount')).toEqual(expectedAccount);
  expect(new Set((await alice.callRoute('listContacts')).contacts)).toEqual(
    new Set(expectedContacts.contacts),
  );
  await expectRejection(
    removed.callRoute('redeemInvite', invite),
    'invite_invalid',
  );
  const { auditEvents } = JSON.parse(
    await runCommand('export-account', blocked.userId),
  );
  expect(auditEvents.map(event => event.actorId)).not.toContain(alice.userId);
});

test('a lost unblock does not undo a block that followed the restore', async () => {
  const [alice, bob] = await registerAccounts(2);
  const dumpPath = await createBackup();
  await alice.callRoute('blockUser', bob);
  await alice.callRoute('unblockUser', bob);
  await restoreBackup(dumpPath);
  await alice.callRoute('blockUser', bob);
  await runCommand('reapply-audit');
  expect(await listBlockedIds(alice)).toEqual([bob.userId]);
});

test('a restore revives no group code, join request, team choice, listing or teaching case', async () => {
  const [admin, member, ...requesters] = await registerAccounts(5);
  const [declined, withdrawn, admitted] = requesters;
  const team = await createTeam(admin, [member]);
  const deletedTeam = await createTeam(admin, []);
  await member.callRoute('setTeamChoice', { ...team.target, isOptedIn: true });
  const code = await createRawGroupCode(admin, team.conversationId);
  for (const requester of [declined, withdrawn, admitted]) {
    await requester.callRoute('redeemGroupCode', code);
  }
  const { requestIds } = await listRequestIds(admin);
  const { conversationId } = await createRawCommunity(admin);
  const entry = await createLibraryEntry(admin, team.conversationId);
  const dumpPath = await createBackup();

  await admin.callRoute('declineJoinRequests', { requestIds: [requestIds[0]] });
  await withdrawn.callRoute('withdrawJoinRequest', {
    requestId: requestIds[1],
  });
  await admin.callRoute('connectJoinRequesters', { requestIds });
  const admission = await team.submitAction(admin, {
    type: 'add_members',
    members: [toIdentity(admitted)],
  });
  await admin.callRoute('revokeGroupCode', code);
  await member.callRoute('setTeamChoice', { ...team.target, isOptedIn: false });
  await admin.callRoute('setTeam', { ...deletedTeam.target, isTeam: false });
  const restrictions = { isListed: false, isVerifiedOnly: true };
  await admin.callRoute('setListing', {
    ...RAW_LISTING,
    ...restrictions,
    conversationId,
  });
  await admin.callRoute('deleteLibraryEntry', entry);
  await restoreAndReapply(dumpPath);
  await admin.callRoute('restoreControlEvents', admission);

  await expectRejection(
    declined.callRoute('redeemGroupCode', code),
    'group_code_revoked',
  );
  expect(await listRequestIds(admin)).toEqual({ requestIds: [] });
  expect(await member.callRoute('getTeam', team.target)).toEqual({
    isTeam: true,
    isOptedIn: false,
  });
  expect(await admin.callRoute('getTeam', deletedTeam.target)).toMatchObject({
    isTeam: false,
  });
  expect(await admin.callRoute('getListing', { conversationId })).toMatchObject(
    { listing: restrictions },
  );
  expect(await member.callRoute('queryLibraryEntries', entry)).toEqual({
    entries: [],
  });
});

test('an admin whose removal is lost keeps no right of a member or an admin', async () => {
  const [admin, removed, member, requester] = await registerAccounts(4);
  const newMember = await registerApiAccount(server, { isListed: false });
  const team = await createTeam(admin, [removed, member]);
  const { conversationId } = team;
  await team.submitAction(admin, {
    type: 'promote_member',
    userId: removed.userId,
  });
  await member.callRoute('setTeamChoice', { conversationId, isOptedIn: true });
  const removedAdminCode = await createRawGroupCode(removed, conversationId);
  const entry = await createLibraryEntry(admin, conversationId);
  const dumpPath = await createBackup();
  const restoredChain = team.chain;
  await team.submitAction(admin, {
    type: 'remove_members',
    userIds: [removed.userId],
  });
  await restoreBackup(dumpPath);
  team.chain = restoredChain;
  await requester.callRoute(
    'redeemGroupCode',
    await createRawGroupCode(admin, conversationId),
  );

  await expectRejection(
    removed.callRoute('queryLibraryEntries', entry),
    'not_member',
  );
  expect((await downloadMedia(server, removed, entry.objectKey)).status).toBe(
    403,
  );
  expect(await listRequestIds(removed)).toEqual({ requestIds: [] });
  await expectRejection(
    requester.callRoute('previewGroupCode', removedAdminCode),
    'group_code_revoked',
  );
  await expectRejection(
    removed.callRoute('setTeam', { conversationId, isTeam: false }),
    'not_member',
  );
  expect(await removed.callRoute('requestConnection', member)).toMatchObject({
    state: 'outgoing',
  });
  await expectRejection(
    team.submitAction(removed, { type: 'close_group' }),
    'not_member',
  );

  await connectAccounts(admin, newMember);
  await team.submitAction(admin, {
    type: 'add_members',
    members: [toIdentity(newMember)],
  });
  expect(
    await removed.callRoute('queryProfiles', { userIds: [newMember.userId] }),
  ).toMatchObject({ profiles: [] });
  const { rows } = await server.context.pool.query(
    'select user_id from sealed_keys where conversation_id = $1 order by sequence desc fetch first row with ties',
    [conversationId],
  );
  expect(new Set(rows.map(row => row.user_id))).toEqual(
    new Set([admin, member, newMember].map(account => account.userId)),
  );
});

test('access changes expire after 90 days, and an old export does not repeat them', async () => {
  const [alice, bob] = await registerAccounts(2);
  const exportPath = `${await createBackup()}.jsonl`;
  await alice.callRoute('blockUser', bob);
  await runCommand('export-audit', exportPath);
  await alice.callRoute('unblockUser', bob);
  advanceServerTime(91 * DAY_MS);
  await runRetention(server.context);
  await runCommand('reapply-audit', exportPath);

  expect(await listBlockedIds(alice)).toEqual([]);
  expect(await runCommand('export-account', alice.userId)).not.toContain(
    'change_access',
  );
});
