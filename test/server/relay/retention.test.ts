import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { DAY_MS, HOUR_MS } from '@wardline/protocol';
import { deleteExpiredSignals } from '../../../server/src/cluster/signalRecovery';
import { runRetention } from '../../../server/src/retention/runRetention';
import { getDate } from '../../../server/src/runtime/clock';
import { readLog } from '../../support/rawConversation';
import { setUpTestServer } from '../../support/setUpTestServer';
import { waitUntil } from '../../support/waitUntil';
import {
  createConversation,
  downloadMedia,
  getSequences,
  syncPage,
  uploadMedia,
  waitForWatermark,
} from './support';

const server = setUpTestServer();

function runRetentionAfter(durationMs) {
  server.clock.advanceTime(durationMs);
  return runRetention(server.context);
}

async function acknowledgeSequence(members, conversationId, sequence) {
  const expectedCount = server.relay.counters.receiptCount + members.length;
  members.forEach(({ socket }) =>
    socket.sendFrame({ type: 'ack', conversationId, sequence }),
  );
  await waitUntil(() => server.relay.counters.receiptCount >= expectedCount);
}

async function uploadPhoto(conversation, sender) {
  const fields = { ...conversation.target, messageId: randomUUID() };
  const { objectKey } = await (
    await uploadMedia(server, sender, fields, 'ciphertext')
  ).json();
  return { objectKey, sendMessage: () => sender.socket.sendMessage(fields) };
}

async function downloadPhoto(account, { objectKey }) {
  expect(await (await downloadMedia(server, account, objectKey)).text()).toBe(
    'ciphertext',
  );
  await account.callRoute('confirmMediaDownload', { objectKey });
}

function hasFile({ objectKey }) {
  return existsSync(join(server.mediaDirectory, objectKey));
}

test('a message is deleted 72 hours after its last acknowledgement, or after 90 days', async () => {
  const { conversation, conversationId, members } = await createConversation(
    3,
    server,
  );
  const [{ socket }, reader, lateMember] = members;
  const listSequences = async () =>
    getSequences(await readLog(socket, conversationId));
  const first = await socket.sendMessage(conversation.target);
  const second = await socket.sendMessage(conversation.target);
  await acknowledgeSequence(members.slice(0, 2), conversationId, 4);
  await runRetentionAfter(10 * DAY_MS);
  await acknowledgeSequence([lateMember], conversationId, 3);

  await runRetentionAfter(71 * HOUR_MS);
  expect(await listSequences()).toEqual([1, 2, 3, 4]);
  await runRetentionAfter(HOUR_MS);
  expect(await listSequences()).toEqual([1, 2, 4]);
  expect(await syncPage(socket, conversationId, first)).toMatchObject({
    events: [second],
  });
  reader.socket.sendFrame({ type: 'read', conversationId, sequence: 3 });
  await waitForWatermark(socket, 'read', reader, 3);

  await runRetentionAfter(76 * DAY_MS);
  expect(await listSequences()).toEqual([1, 2, 4]);
  await runRetentionAfter(DAY_MS);
  expect(
    await syncPage(lateMember.socket, conversationId, first),
  ).toMatchObject({
    events: [],
    cursor: { sequence: 4, eventId: second.eventId },
  });
});

test('a sealed key is deleted after its acknowledgement, or 90 days after its epoch ended', async () => {
  const {
    conversation,
    conversationId,
    members: [active, absent],
  } = await createConversation(2, server);
  const listKeySequences = async ({ socket }) =>
    getSequences(
      (await readLog(socket, conversationId)).filter(event => event.sealedKey),
    );
  await conversation.submitAction(active, null);
  await acknowledgeSequence([active], conversationId, 2);

  await runRetentionAfter(71 * HOUR_MS);
  expect(await listKeySequences(active)).toEqual([2, 3]);
  await runRetentionAfter(HOUR_MS);
  expect(await listKeySequences(active)).toEqual([3]);
  expect(await listKeySequences(absent)).toEqual([2, 3]);
  await runRetentionAfter(87 * DAY_MS);
  expect(await listKeySequences(absent)).toEqual([3]);
});

test('a photo outlives its message until every recipient has downloaded it, for at most 90 days', async () => {
  const { conversation, conversationId, members } = await createConversation(
    3,
    server,
  );
  const photos = [
    await uploadPhoto(conversation, members[0]),
    await uploadPhoto(conversation, members[0]),
  ];
  await Promise.all(photos.map(photo => photo.sendMessage()));
  await acknowledgeSequence(members, conversationId, 4);
  await downloadPhoto(members[1], photos[0]);
  await runRetentionAfter(30 * DAY_MS);
  expect(await readLog(members[0].socket, conversationId)).toHaveLength(2);

  await downloadPhoto(members[2], photos[0]);
  await runRetentionAfter(71 * HOUR_MS);
  expect(photos.map(hasFile)).toEqual([true, true]);
  await runRetentionAfter(HOUR_MS);
  expect(photos.map(hasFile)).toEqual([false, true]);
  await runRetentionAfter(57 * DAY_MS);
  expect(photos.map(hasFile)).toEqual([false, false]);
});

test('unsent uploads and objects without a row are deleted after 7 days, and other files are kept', async () => {
  const {
    conversation,
    members: [sender],
  } = await createConversation(2, server);
  const files = [{ objectKey: 'notes.txt' }, { objectKey: randomUUID() }];
  for (const { objectKey } of files) {
    const path = join(server.mediaDirectory, objectKey);
    await writeFile(path, 'x');
    await utimes(path, getDate(server.clock), getDate(server.clock));
  }
  files.push(await uploadPhoto(conversation, sender));

  await runRetentionAfter(6 * DAY_MS);
  expect(files.map(hasFile)).toEqual([true, true, true]);
  await runRetentionAfter(DAY_MS);
  expect(files.map(hasFile)).toEqual([true, false, false]);
});

test("a deleted account's messages and photos expire, and so does a conversation that no device can read", async () => {
  const {
    conversation,
    conversationId,
    members: [alice, bob],
  } = await createConversation(2, server);
  const photo = await uploadPhoto(conversation, alice);
  await photo.sendMessage();
  const listTablesWith = async id => {
    await server.context.pool.query(
      `update signals set created_at = created_at - interval '2 minutes'`,
    );
    await deleteExpiredSignals(server.context.database);
    const lines = (await server.dumpDatabase())
      .split('\n')
      .filter(line => line.includes(id));
    return [
      ...new Set(lines.map(line => /^public\.(\w+)/.exec(line)[1])),
    ].sort();
  };

  await alice.callRoute('deleteAccount');
  await runRetentionAfter(0);
  expect(hasFile(photo)).toBe(true);
  await runRetentionAfter(90 * DAY_MS);
  expect(hasFile(photo)).toBe(false);
  expect(await listTablesWith(alice.userId)).toEqual([
    'audit_events',
    'chains',
    'control_events',
    'sessions',
    'users',
  ]);

  await bob.callRoute('deleteAccount');
  await runRetentionAfter(0);
  expect(await listTablesWith(conversationId)).toEqual(['audit_events']);
});
