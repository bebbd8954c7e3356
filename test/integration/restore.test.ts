import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { join } from 'node:path';
import { promisify } from 'node:util';
import {
  connectDevices,
  createGroup,
  registerDevice,
} from '../../dev/headless/scenarios';
import {
  createApiSession,
  generatePhone,
  registerApiAccount,
} from '../support/apiAccount';
import { createFrameInterceptor } from '../support/frameInterceptor';
import { createProductionDeployment } from '../support/productionDeployment';
import { createTestDatabase } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';

const runProgram = promisify(execFile);
const resources = new AsyncDisposableStack();
const devices = [];
let deployment;
let server;
let environment;

beforeAll(async () => {
  deployment = await createProductionDeployment();
  server = await deployment.startServer();
  environment = {
    DATABASE_URL: deployment.databaseUrl,
    PORT: new URL(server.url).port,
  };
});
afterEach(() => {
  const testDevices = devices.splice(0);
  testDevices.forEach(device => device.stopApp());
  expect(
    testDevices.flatMap(device => device.platform.crashReporter.caughtErrors),
  ).toEqual([]);
});
afterAll(async () => {
  await deployment.close();
  await resources.disposeAsync();
});

async function createDevice(
  fullName,
  { phone = generatePhone(), ...options } = {},
) {
  const device = await registerDevice(server, { fullName, phone, ...options });
  devices.push(device);
  return Object.assign(device, { phone });
}

function createDevices(...names) {
  return Promise.all(names.map(name => createDevice(name)));
}

async function runAdmin(...commandArguments) {
  const { stdout, stderr } = await deployment.runAdmin(
    commandArguments,
    environment,
  );
  expect(stderr).toBe('');
  return stdout;
}

async function createBackup() {
  const dumpPath = join(deployment.directory, `${randomUUID()}.dump`);
  await runProgram('pg_dump', [
    '--format=custom',
    `--file=${dumpPath}`,
    environment.DATABASE_URL,
  ]);
  return dumpPath;
}

/** Follows the procedure in docs/operations.md. `offlineDevices` stay offline afterwards. */
async function restoreBackup(dumpPath, offlineDevices = []) {
  offlineDevices.forEach(device => device.setOnline(false));
  await server.stopProcess();
  const auditPath = `${randomUUID()}.jsonl`;
  await runAdmin('export-audit', auditPath);
  environment.DATABASE_URL = resources.use(await createTestDatabase()).url;
  await runProgram('pg_restore', [
    '--single-transaction',
    '--no-owner',
    `--dbname=${environment.DATABASE_URL}`,
    dumpPath,
  ]);
  const output = await runAdmin('reapply-audit', auditPath);
  server = await deployment.startServer(environment);
  return output;
}

function waitForMemberCount(device, conversationId, memberCount) {
  return device.waitUntil(
    ({ conversations }) =>
      conversations.chains.get(conversationId)?.members.length === memberCount,
  );
}

function countRestoreNotices(device, conversationId) {
  return device.session.timelineReader
    .listItems({ conversationId, caseId: null }, 0)
    .filter(({ entry }) => entry.notice?.kind === 'log_restored').length;
}

/** Each member sends a message, which every member must decrypt. */
async function expectWorkingConversation(conversationId, members) {
  for (const sender of members) {
    const text = randomUUID();
    const { messageId } = await sender.sendText(conversationId, text);
    for (const member of members) {
      await member.waitForMessage(conversationId, messageId);
      expect(member.listTexts(conversationId).at(-1)).toBe(text);
    }
  }
}

test('devices keep their history, detect each restore, and drop no message that reuses a sequence', async () => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  const directConversationId = await connectDevices(alice, bob);
  const expectedTexts = ['in the backup', 'after the backup'];
  await alice.sendText(directConversationId, expectedTexts[0]);
  const dumpPath = await createBackup();
  await alice.sendText(directConversationId, expectedTexts[1]);

  // Bob returns to a log that is shorter than his own, then as long, then longer.
  for (const restoreCount of [1, 2, 3]) {
    const text = `before restore ${restoreCount}`;
    expectedTexts.push(text);
    const receivedMessage = await alice.sendText(directConversationId, text);
    await alice.waitForDeliveryState(receivedMessage, 'delivered');
    await restoreBackup(dumpPath, [bob]);

    const newMessages = [];
    while (newMessages.length < 2 ** (restoreCount - 1)) {
      expectedTexts.push(`after restore ${restoreCount}.${newMessages.length}`);
      newMessages.push(
        await alice.sendText(directConversationId, expectedTexts.at(-1)),
      );
    }
    await alice.waitForDeliveryState(newMessages[0], 'sent');
    bob.setOnline(true);
    await alice.waitForDeliveryState(newMessages.at(-1), 'delivered');
    await alice.waitForDeliveryState(receivedMessage, 'delivered');
    for (const device of [alice, bob]) {
      expect(device.listTexts(directConversationId)).toEqual(expectedTexts);
      expect(countRestoreNotices(device, directConversationId)).toBe(
        restoreCount,
      );
    }
  }
  await bob.restartApp();
  await expectWorkingConversation(directConversationId, [bob, alice]);
});

test('a message lost with the restore shows as not delivered, and one in the backup still arrives', async () => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  const directConversationId = await connectDevices(alice, bob);
  bob.setOnline(false);
  const retainedMessage = await alice.sendText(directConversationId, 'kept');
  const dumpPath = await createBackup();
  const lostMessage = await alice.sendText(directConversationId, 'lost');
  await restoreBackup(dumpPath);
  const newMessage = await alice.sendText(directConversationId, 'new');

  bob.setOnline(true);
  await bob.waitForMessage(directConversationId, newMessage.messageId);
  bob.readTimeline(directConversationId);
  await alice.waitForDeliveryState(newMessage, 'read');
  await alice.waitForDeliveryState(retainedMessage, 'read');
  await alice.waitForDeliveryState(lostMessage, 'not_delivered');
  expect(bob.listTexts(directConversationId)).toEqual(['kept', 'new']);
});

test('a member removed after the backup stays removed', async () => {
  const [alice, bob, carol] = await createDevices('Alice', 'Bob', 'Carol');
  const groupId = await createGroup(alice, 'Ward 7', [bob, carol]);
  const dumpPath = await createBackup();
  bob.setOnline(false);
  carol.setOnline(false);
  await alice.session.groups.removeMembers(groupId, [carol.userId]);
  await restoreBackup(dumpPath);
  // Bob's copy of the new key was lost, so Alice rotates first.
  const message = await alice.sendText(groupId, 'before Bob connects');

  bob.setOnline(true);
  carol.setOnline(true);
  await alice.waitForDeliveryState(message, 'delivered');
  await expectWorkingConversation(groupId, [bob, alice]);
  await carol.syncConversation(groupId);
  expect(carol.session.conversations.isMember(groupId)).toBe(false);
  expect(carol.listTexts(groupId)).toEqual([]);
});

test('a removed member receives nothing even before any device uploads the removal', async () => {
  const [alice, bob, carol] = await createDevices('Alice', 'Bob', 'Carol');
  const groupId = await createGroup(alice, 'Ward 7', [bob, carol]);
  await alice.session.groups.promoteMember(groupId, carol.userId);
  const dumpPath = await createBackup();
  [bob, carol].forEach(device => device.setOnline(false));
  await alice.session.groups.removeMembers(groupId, [carol.userId]);
  await restoreBackup(dumpPath, [alice]);

  bob.setOnline(true);
  const message = await bob.sendText(groupId, 'under the old key');
  carol.setOnline(true);
  await carol.syncConversation(groupId);
  await expect(carol.session.groups.closeGroup(groupId)).rejects.toMatchObject({
    code: 'not_member',
  });

  alice.setOnline(true);
  await waitForMemberCount(carol, groupId, 2);
  await bob.waitForDeliveryState(message, 'not_delivered');
  await expectWorkingConversation(groupId, [bob, alice]);
  expect(carol.listTexts(groupId)).toEqual([]);
});

test('conversations created after the backup remain usable, although their connections are lost', async () => {
  const [alice, bob, carol] = await createDevices('Alice', 'Bob', 'Carol');
  const dumpPath = await createBackup();
  const directConversationId = await connectDevices(alice, bob);
  const groupId = await createGroup(alice, 'Ward 7', [bob, carol]);
  await expectWorkingConversation(groupId, [alice, bob, carol]);
  await restoreBackup(dumpPath);

  await expectWorkingConversation(directConversationId, [alice, bob]);
  await expectWorkingConversation(groupId, [alice, bob, carol]);
  expect(carol.listTexts(groupId)).toHaveLength(6);
  await alice.session.groups.removeMembers(groupId, [carol.userId]);
  await expectWorkingConversation(groupId, [alice, bob]);
});

test.each(['before', 'after'])(
  'a late member alone restores a long chain of a group created %s the backup',
  async creationTime => {
    const [alice, bob, carol] = await createDevices('Alice', 'Bob', 'Carol');
    await connectDevices(alice, carol);
    const earlyDumpPath = await createBackup();
    const groupId = await createGroup(alice, 'Ward', [bob]);
    const dumpPath =
      creationTime === 'after' ? earlyDumpPath : await createBackup();
    for (let index = 0; index < 18; index++) {
      await alice.session.groups.renameGroup(groupId, `Ward ${index}`);
    }
    await alice.session.groups.addMembers(groupId, [carol.userId]);
    await expectWorkingConversation(groupId, [alice, bob, carol]);
    await restoreBackup(dumpPath, [alice, bob]);

    await carol.sendText(groupId, 'first to return');
    alice.setOnline(true);
    await expectWorkingConversation(groupId, [alice, carol]);
    expect(alice.listTexts(groupId)).toContain('first to return');
  },
);

test('a member who registers again before a lost group is uploaded is suspended, and can be approved', async () => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  await connectDevices(alice, bob);
  const dumpPath = await createBackup();
  const lateColleague = await createDevice('Not in the backup');
  const groupId = await createGroup(alice, 'Ward 7', [bob, lateColleague]);
  await restoreBackup(dumpPath, [alice, bob]);
  const newBob = await createDevice('Bob', { phone: bob.phone });

  alice.setOnline(true);
  await waitForMemberCount(alice, groupId, 1);
  const request = await alice.waitUntil(
    ({ approvals }) => approvals.listRequests()[0],
  );
  expect(request.userId).toBe(bob.userId);
  await alice.session.approvals.confirmColleague(request);
  await expectWorkingConversation(groupId, [alice, newBob]);
});

test('a second restore that interrupts the recovery from the first is recovered from too', async () => {
  const interceptor = createFrameInterceptor();
  const alice = await createDevice('Alice', {
    overridePlatform: interceptor.overridePlatform,
  });
  const [bob, carol] = await createDevices('Bob', 'Carol');
  const groupId = await createGroup(alice, 'Ward 7', [bob, carol]);
  const dumpPath = await createBackup();
  [bob, carol].forEach(device => device.setOnline(false));
  await alice.session.groups.removeMembers(groupId, [carol.userId]);

  interceptor.mapServerFrame = frame =>
    frame.type === 'sync_page' ? null : frame;
  await restoreBackup(dumpPath);
  await alice.waitUntil(
    ({ conversations }) => conversations.logStates.get(groupId).isReplaying,
  );
  await restoreBackup(dumpPath, [alice]);
  interceptor.mapServerFrame = frame => frame;

  for (const device of [alice, bob]) {
    device.setOnline(true);
    await device.syncConversation(groupId);
  }
  expect(bob.session.conversations.chains.get(groupId).members).toHaveLength(2);
  await expectWorkingConversation(groupId, [bob, alice]);
});

test('revocations are applied again without a conflict in any chain', async () => {
  const [alice, bob, carol] = await createDevices('Alice', 'Bob', 'Carol');
  const groupIds = [];
  for (const title of ['Unchanged', 'Renamed']) {
    groupIds.push(await createGroup(alice, title, [bob, carol]));
  }
  const dumpPath = await createBackup();
  await alice.session.groups.renameGroup(groupIds[1], 'Renamed again');
  const dan = await createDevice('Dan');
  for (const revokedDevice of [carol, dan]) {
    revokedDevice.setOnline(false);
    await runAdmin('revoke', revokedDevice.phone);
  }
  for (const groupId of groupIds) {
    await expectWorkingConversation(groupId, [alice, bob]);
  }
  expect(await restoreBackup(dumpPath)).toContain(
    `type=revoke_device userId=${dan.userId}`,
  );

  for (const revokedDevice of [carol, dan]) {
    revokedDevice.setOnline(true);
    await waitUntil(() => !revokedDevice.services.sessionManager.getSession());
    await expect(
      createApiSession(server, revokedDevice.phone),
    ).rejects.toMatchObject({
      code: 'registration_blocked',
    });
  }
  for (const groupId of groupIds) {
    await expectWorkingConversation(groupId, [alice, bob]);
  }
  await runAdmin('unblock', dan.phone);
  await createApiSession(server, dan.phone);
});

test('a revocation and a deletion that no device received still end the memberships', async () => {
  const [alice, bob, carol, dan] = await createDevices(
    'Alice',
    'Bob',
    'Carol',
    'Dan',
  );
  const groupId = await createGroup(alice, 'Ward 7', [bob, carol, dan]);
  const dumpPath = await createBackup();
  // Bob is ahead of the backup but behind Alice, and returns first.
  await expectWorkingConversation(groupId, [bob]);
  [bob, carol, dan].forEach(device => device.setOnline(false));
  await alice.session.groups.renameGroup(groupId, 'Ward 8');
  alice.setOnline(false);
  await runAdmin('revoke', carol.phone);
  await runAdmin('delete', dan.phone, '--yes');
  await restoreBackup(dumpPath);

  for (const device of [bob, alice]) {
    device.setOnline(true);
    await device.syncConversation(groupId);
  }
  await waitForMemberCount(bob, groupId, 2);
  await expectWorkingConversation(groupId, [alice, bob]);
});

test('a sign-out after the backup still suspends the memberships', async () => {
  const [alice, bob, carol] = await createDevices('Alice', 'Bob', 'Carol');
  const groupId = await createGroup(alice, 'Ward 7', [bob, carol]);
  const dumpPath = await createBackup();
  await alice.session.groups.renameGroup(groupId, 'Ward 8');
  [alice, bob].forEach(device => device.setOnline(false));
  await carol.services.sessionManager.signOut('signed_out');
  await restoreBackup(dumpPath);

  [alice, bob].forEach(device => device.setOnline(true));
  await waitForMemberCount(bob, groupId, 2);
  expect(
    bob.session.chatList.getChatSummary(groupId).lastEntry.notice,
  ).toMatchObject({ reason: 'signed_out' });
  await expectWorkingConversation(groupId, [alice, bob]);
});

test('suspensions, deletions, replaced devices and reversals are applied again', async () => {
  const [suspended, reinstated, deleted, replaced] = await Promise.all(
    Array.from({ length: 4 }, () => registerApiAccount(server)),
  );
  await runAdmin('suspend', reinstated.phone);
  await runAdmin('verify', reinstated.phone);
  const dumpPath = await createBackup();
  await runAdmin('suspend', suspended.phone);
  await runAdmin('unsuspend', reinstated.phone);
  await runAdmin('unverify', reinstated.phone);
  await deleted.callRoute('deleteAccount');
  await registerApiAccount(server, { phone: replaced.phone });

  // The second restore uses an export of the first restored database.
  for (let index = 0; index < 2; index++) {
    await restoreBackup(dumpPath);
    const outcomes = await Promise.all(
      [suspended, reinstated, deleted, replaced].map(account =>
        account.callRoute('getAccount').catch(error => error.code),
      ),
    );
    expect(outcomes).toMatchObject([
      'account_suspended',
      { profile: { isVerified: false } },
      'session_revoked',
      'session_replaced',
    ]);
  }
});

test('the revocation of a replaced device is applied again, and does not affect its replacement', async () => {
  const [replacedBefore, replacedAfter] = await Promise.all([
    registerApiAccount(server),
    registerApiAccount(server),
  ]);
  const replacement = await registerApiAccount(server, {
    phone: replacedBefore.phone,
  });
  const dumpPath = await createBackup();
  await registerApiAccount(server, { phone: replacedAfter.phone });
  await runAdmin('revoke-replaced', replacedBefore.phone);
  await runAdmin('revoke-replaced', replacedAfter.phone);

  await restoreBackup(dumpPath);
  const outcomes = await Promise.all(
    [replacedBefore, replacedAfter, replacement].map(account =>
      account.callRoute('getAccount').catch(error => error.code),
    ),
  );
  expect(outcomes).toMatchObject([
    'session_revoked',
    'session_revoked',
    { userId: replacement.userId },
  ]);
});

test('an offboarding hands over the group, delivers the last message, and survives a restore', async () => {
  const [leaver, bob, carol] = await createDevices('Alice', 'Bob', 'Carol');
  const groupId = await createGroup(leaver, 'Ward 7', [bob, carol]);
  carol.setOnline(false);
  const handover = await leaver.sendText(groupId, 'Bed 4 needs bloods');
  const dumpPath = await createBackup();
  leaver.setOnline(false);
  await runAdmin('offboard', leaver.phone, '--yes');
  await waitForMemberCount(bob, groupId, 2);
  await restoreBackup(dumpPath);

  carol.setOnline(true);
  await carol.waitForMessage(groupId, handover.messageId);
  await waitForMemberCount(carol, groupId, 2);
  expect(carol.session.conversations.chains.get(groupId)).toMatchObject({
    members: [{ userId: bob.userId, role: 'admin' }, { userId: carol.userId }],
    suspendedMembers: [],
  });
  await expectWorkingConversation(groupId, [bob, carol]);
  leaver.setOnline(true);
  await waitUntil(() => !leaver.disk.listKeys('keychain').includes('keys'));
  expect(await runAdmin('list', '--status', 'offboarded')).toContain(
    leaver.phone,
  );
  await registerApiAccount(server, { phone: leaver.phone });
});
