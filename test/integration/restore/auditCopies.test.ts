import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join, relative } from 'node:path';
import { DAY_MS, HOUR_MS } from '@wardline/protocol';
import {
  connectDevices,
  createGroup,
  syncDevices,
} from '../../../dev/headless/scenarios';
import { runRetention } from '../../../server/src/retention/runRetention';
import { registerApiAccount } from '../../support/apiAccount';
import { waitUntil } from '../../support/waitUntil';
import {
  expectWorkingConversation,
  listNotices,
  reconnectDevices,
  setUpRestorableServer,
  waitForMembers,
} from './support';

const {
  server,
  createDevices,
  advanceServerTime,
  createBackup,
  restoreBackup,
  runCommand,
} = setUpRestorableServer();

async function listCopyPaths() {
  const directory = join(server.mediaDirectory, 'audit');
  return (await readdir(directory))
    .filter(fileName => fileName.endsWith('.jsonl'))
    .sort()
    .map(fileName => join(directory, fileName));
}

const waitForCopies = () =>
  waitUntil(async () => {
    const { rowCount } = await server.context.pool.query(
      'select from audit_events where not is_copied',
    );
    return rowCount === 0;
  });

/** Of the members, only Alice learns of Carol's removal, and she stays offline. */
async function loseRemoval({ isGroupInBackup = true, changeGroup } = {}) {
  const [alice, bob, carol] = await createDevices('Alice', 'Bob', 'Carol');
  await connectDevices(alice, bob);
  await connectDevices(alice, carol);
  const earlyDumpPath = !isGroupInBackup && (await createBackup());
  const groupId = await createGroup(alice, 'Ward 7', [bob, carol]);
  await syncDevices(groupId, [alice, bob, carol]);
  const dumpPath = earlyDumpPath || (await createBackup());
  const exportPath = `${dumpPath}.jsonl`;
  await runCommand('export-audit', exportPath);
  [bob, carol].forEach(device => device.setOnline(false));
  await alice.session.groups.removeMembers(groupId, [carol.userId]);
  await changeGroup?.({ alice, carol, groupId });
  await restoreBackup(dumpPath);
  return { alice, bob, carol, groupId, exportPath };
}

test.each([
  ['an export that is older than the removal', true, true],
  ['no operator action', true, false],
  ['a group that the backup lacks', false, false],
])(
  'withholds messages from a removed member, given %s',
  async (_title, isGroupInBackup, isExportApplied) => {
    const { alice, bob, carol, groupId, exportPath } = await loseRemoval({
      isGroupInBackup,
    });
    if (isExportApplied) {
      await runCommand('reapply-audit', exportPath);
    }

    await reconnectDevices(groupId, [bob, carol]);
    await bob.sendText(groupId, 'not for Carol');
    await reconnectDevices(groupId, [carol]);
    expect(carol.listTexts(groupId)).toEqual([]);
    expect(carol.session.composer.getSendRestriction(groupId)).toBe(
      'not_member',
    );

    await reconnectDevices(groupId, [alice]);
    await expectWorkingConversation(groupId, [alice, bob]);
  },
);

test('withholds a new title from a removed member', async () => {
  const [alice, bob, carol] = await createDevices('Alice', 'Bob', 'Carol');
  const groupId = await createGroup(alice, 'Ward 7', [bob, carol]);
  await alice.session.groups.promoteMember(groupId, bob.userId);
  await reconnectDevices(groupId, [bob, carol]);
  const dumpPath = await createBackup();
  [bob, carol].forEach(device => device.setOnline(false));
  await alice.session.groups.removeMembers(groupId, [carol.userId]);
  await restoreBackup(dumpPath);

  await reconnectDevices(groupId, [bob]);
  await bob.session.groups.renameGroup(groupId, 'Mrs Okonkwo, bed 12');
  await reconnectDevices(groupId, [carol]);
  expect(
    [bob, carol].map(
      ({ session }) =>
        session.conversations.getConversation(groupId).title.text,
    ),
  ).toEqual(['Mrs Okonkwo, bed 12', 'Ward 7']);
});

test('a member that was removed and added again after the backup receives messages', async () => {
  const { alice, bob, carol, groupId } = await loseRemoval({
    changeGroup: group =>
      group.alice.session.groups.addMembers(group.groupId, [
        group.carol.userId,
      ]),
  });
  await reconnectDevices(groupId, [bob, carol]);
  await expectWorkingConversation(groupId, [bob, carol]);

  await reconnectDevices(groupId, [alice]);
  await alice.session.keyRotation.rotateKey(groupId);
  await reconnectDevices(groupId, [carol]);
  expect(carol.session.composer.getSendRestriction(groupId)).toBeNull();
});

test('a fork repeats a lost removal whose readmission is lost, so a member that saw only the removal can send', async () => {
  const [alice, bob, carol, dave] = await createDevices(
    'Alice',
    'Bob',
    'Carol',
    'Dave',
  );
  const groupId = await createGroup(alice, 'Ward 7', [bob, carol, dave]);
  const dumpPath = await createBackup();
  [bob, carol].forEach(device => device.setOnline(false));
  await alice.session.groups.removeMembers(groupId, [carol.userId]);
  await waitForMembers(dave, groupId, [alice, bob, dave]);
  dave.setOnline(false);
  await alice.session.groups.addMembers(groupId, [carol.userId]);
  await restoreBackup(dumpPath);
  await reconnectDevices(groupId, [bob]);
  await bob.session.keyRotation.rotateKey(groupId);

  await reconnectDevices(groupId, [dave]);
  expect(dave.session.composer.getSendRestriction(groupId)).toBeNull();
  await expectWorkingConversation(groupId, [bob, dave]);
});

test('a member that had not received its lost admission receives it, although the connection is lost too', async () => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  const dumpPath = await createBackup();
  await connectDevices(alice, bob);
  bob.setOnline(false);
  const groupId = alice.session.groups.createGroupId();
  await alice.session.groups.createGroup(groupId, 'Ward 7', [bob.userId]);
  await restoreBackup(dumpPath);
  await reconnectDevices(groupId, [alice]);
  await alice.sendText(groupId, 'Welcome');

  bob.setOnline(true);
  await bob.waitUntil(() => bob.listTexts(groupId).length > 0, 20_000);
  expect(bob.listTexts(groupId)).toEqual(['Welcome']);
});

test('a member that had not received its lost admission receives it after its inviter has deleted the account', async () => {
  const [alice, bob, carol, dave] = await createDevices(
    'Alice',
    'Bob',
    'Carol',
    'Dave',
  );
  await connectDevices(alice, dave);
  await connectDevices(carol, dave);
  const groupId = await createGroup(alice, 'Ward 7', [bob, carol]);
  const dumpPath = await createBackup();
  dave.setOnline(false);
  await alice.session.groups.addMembers(groupId, [dave.userId]);
  await runCommand('delete', alice.userId, { yes: true });
  await waitForMembers(bob, groupId, [bob, carol, dave]);
  await restoreBackup(dumpPath);
  await runCommand('reapply-audit');
  await reconnectDevices(groupId, [bob, carol]);
  await carol.sendText(groupId, 'Welcome');

  dave.setOnline(true);
  await dave.waitUntil(() => dave.listTexts(groupId).length > 0, 20_000);
  expect(dave.listTexts(groupId)).toEqual(['Welcome']);
});

describe('a lost removal that no device has uploaded', () => {
  async function endDeferral() {
    await runRetention(server.context);
    advanceServerTime(DAY_MS);
    await runRetention(server.context);
  }

  test('is repeated when the member sends, who is told and can be added again', async () => {
    const { alice, bob, carol, groupId } = await loseRemoval();
    const messageId = carol.queueText(groupId, 'from Carol');
    carol.setOnline(true);
    await carol.waitUntil(
      ({ outbox }) => outbox.listItems(groupId)[0].failure === 'not_member',
    );
    await reconnectDevices(groupId, [bob, alice]);
    for (const device of [bob, carol]) {
      expect(listNotices(device, groupId, 'member_suspended')).toMatchObject([
        { userId: carol.userId, reason: 'removal_lost' },
      ]);
    }

    await alice.session.groups.addMembers(groupId, [carol.userId]);
    await endDeferral();
    await waitForMembers(carol, groupId, [alice, bob, carol]);
    await expectWorkingConversation(groupId, [alice, bob]);
    const reply = await carol.sendText(groupId, 'Back');
    await bob.waitForMessage(groupId, reply.messageId);
    expect(carol.listTexts(groupId)).toEqual([
      ...bob.listTexts(groupId),
      'from Carol',
    ]);
    expect(
      bob.session.timelines.findMessage(groupId, messageId),
    ).toBeUndefined();
  });

  test.each(['the server', 'a device'])(
    'shows no withheld message as expired when %s supplies it',
    async source => {
      const { alice, bob, carol, groupId } = await loseRemoval();
      await reconnectDevices(groupId, [bob]);
      await bob.sendText(groupId, 'not for Carol');
      await reconnectDevices(
        groupId,
        source === 'a device' ? [alice, carol] : [carol],
      );

      expect(listNotices(carol, groupId, 'messages_missed')).toEqual([]);
      expect(listNotices(carol, groupId, 'membership_gap')).toHaveLength(1);
    },
  );

  test('is repeated after one day, also if the member has been suspended since', async () => {
    const { alice, bob, carol, groupId } = await loseRemoval();
    await runCommand('revoke', carol.userId);
    await endDeferral();

    await reconnectDevices(groupId, [bob]);
    expect(bob.session.conversations.chains.get(groupId)).toMatchObject({
      members: [{ userId: alice.userId }, { userId: bob.userId }],
      suspendedMembers: [],
    });
  });

  test('is repeated again after a further restore', async () => {
    const { alice, bob, groupId } = await loseRemoval();
    const dumpPath = await createBackup();
    await endDeferral();
    await restoreBackup(dumpPath);
    await runCommand('reapply-audit');
    await endDeferral();

    await reconnectDevices(groupId, [bob]);
    await waitForMembers(bob, groupId, [alice, bob]);
  });

  test('is not repeated after the upload of a member who missed it, so later changes survive', async () => {
    const [alice, bob, carol] = await createDevices('Alice', 'Bob', 'Carol');
    const groupId = await createGroup(alice, 'Ward 7', [bob, carol]);
    const dumpPath = await createBackup();
    await bob.sendText(groupId, 'lost');
    [bob, carol].forEach(device => device.setOnline(false));
    await alice.session.groups.removeMembers(groupId, [carol.userId]);
    await alice.session.groups.promoteMember(groupId, bob.userId);
    await restoreBackup(dumpPath);

    await reconnectDevices(groupId, [bob, alice, bob]);
    expect(bob.session.conversations.isGroupAdmin(groupId, bob.userId)).toBe(
      true,
    );
  });
});

test('a lost revocation is reported and withheld at start, and only reapply-audit wipes the device', async () => {
  const [alice, bob, carol] = await createDevices('Alice', 'Bob', 'Carol');
  const groupId = await createGroup(alice, 'Ward 7', [bob, carol]);
  // Events that earlier tests left pending must not be counted.
  await runCommand('reapply-audit');
  const dumpPath = await createBackup();
  [bob, carol].forEach(device => device.setOnline(false));
  for (const title of ['Ward 8', 'Ward 9']) {
    await alice.session.groups.renameGroup(groupId, title);
  }
  await runCommand('revoke', carol.userId);
  await waitForMembers(alice, groupId, [alice, bob]);
  await restoreBackup(dumpPath);

  await reconnectDevices(groupId, [bob, carol]);
  await bob.sendText(groupId, 'not for the stolen phone');
  await reconnectDevices(groupId, [carol]);
  expect(carol.listTexts(groupId)).toEqual([]);
  expect(server.getLogText()).toContain('run reapply-audit');

  expect(await runCommand('reapply-audit')).toContain('appliedCount=1');
  await waitUntil(() => !carol.services.sessionManager.getSession());
  expect(await runCommand('reapply-audit')).toContain('importedCount=0');
  // The fork ends the server's wait for the events before the suspension.
  await bob.session.submitControlChange(groupId, () => ({}));
  await waitForMembers(bob, groupId, [alice, bob]);
  await reconnectDevices(groupId, [alice]);
  await expectWorkingConversation(groupId, [alice, bob]);
});

test('an altered copy is named and not applied, and the others are', async () => {
  const [first, second, victim] = await Promise.all(
    Array.from({ length: 3 }, () => registerApiAccount(server)),
  );
  const dumpPath = await createBackup();
  await runCommand('suspend', first.userId);
  await waitForCopies();
  const alteredPath = (await listCopyPaths()).at(-1);
  const text = await readFile(alteredPath, 'utf8');
  await writeFile(alteredPath, text.replaceAll(first.userId, victim.userId));
  await runCommand('suspend', second.userId);
  await restoreBackup(dumpPath);

  expect(await runCommand('reapply-audit')).toContain(
    relative(server.mediaDirectory, alteredPath),
  );
  const outcomes = await Promise.all(
    [second, victim].map(account =>
      account.callRoute('getAccount').catch(error => error.code),
    ),
  );
  expect(outcomes).toMatchObject([
    'account_suspended',
    { userId: victim.userId },
  ]);
});

test('the lost deletion of a suspended member closes the direct conversation', async () => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  const conversationId = await connectDevices(alice, bob);
  const { userId } = bob;
  bob.setOnline(false);
  await runCommand('revoke', userId);
  const dumpPath = await createBackup();
  alice.setOnline(false);
  await runCommand('delete', userId, { yes: true });
  await restoreBackup(dumpPath);
  await runCommand('reapply-audit');

  await reconnectDevices(conversationId, [alice]);
  expect(alice.session.composer.getSendRestriction(conversationId)).toBe(
    'conversation_closed',
  );
});

test('a suspension waits for one day at most for events that only the revoked device has', async () => {
  const [alice, bob, carol] = await createDevices('Alice', 'Bob', 'Carol');
  const groupId = await createGroup(alice, 'Ward 7', [bob, carol]);
  const dumpPath = await createBackup();
  [bob, carol].forEach(device => device.setOnline(false));
  await alice.session.groups.renameGroup(groupId, 'Ward 8');
  alice.setOnline(false);
  await runCommand('revoke', alice.userId);
  await restoreBackup(dumpPath);
  await runCommand('reapply-audit');

  for (const durationMs of [0, 23 * HOUR_MS]) {
    advanceServerTime(durationMs);
    await runRetention(server.context);
  }
  await reconnectDevices(groupId, [bob, carol]);
  expect(bob.session.conversations.chains.get(groupId).members).toHaveLength(3);

  advanceServerTime(HOUR_MS);
  await runRetention(server.context);
  await waitForMembers(bob, groupId, [bob, carol]);
  await expectWorkingConversation(groupId, [bob, carol]);
});

test("a direct conversation's suspension waits only for its other device", async () => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  const conversationId = await connectDevices(alice, bob);
  const dumpPath = await createBackup();
  bob.setOnline(false);
  await alice.session.submitControlChange(conversationId, () => ({}));
  alice.setOnline(false);
  await runCommand('revoke', alice.userId);
  await restoreBackup(dumpPath);
  await runCommand('reapply-audit');

  await reconnectDevices(conversationId, [bob]);
  expect(bob.session.conversations.chains.get(conversationId)).toMatchObject({
    members: [{ userId: bob.userId }],
    suspendedMembers: [{ userId: alice.userId }],
  });
});

test('retention deletes a copy after 90 days', async () => {
  // The earlier tests' copies have different ages.
  await waitForCopies();
  advanceServerTime(91 * DAY_MS);
  await runRetention(server.context);
  await registerApiAccount(server);
  await waitForCopies();
  const copyPaths = await listCopyPaths();
  expect(copyPaths).not.toEqual([]);
  advanceServerTime(89 * DAY_MS);
  await runRetention(server.context);
  expect(await listCopyPaths()).toEqual(copyPaths);
  advanceServerTime(2 * DAY_MS);
  await runRetention(server.context);
  expect(await listCopyPaths()).toEqual([]);
});
