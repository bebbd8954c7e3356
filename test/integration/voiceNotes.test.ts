import { setImmediate as flushTasks } from 'node:timers/promises';
import { getAttachmentKey } from '../../src/services/messaging/attachments/attachmentRef';
import { NOTES_CONVERSATION_ID } from '../../src/services/messaging/conversations/conversationStore';
import { getMainTimeline } from '../../src/services/messaging/model/refs';
import { dumpRawStorage, findEncodedText } from '../support/storageDumps';
import { setUpTestDevices } from '../support/testDevices';
import { waitUntil } from '../support/waitUntil';

const { createPair, createDevice } = setUpTestDevices();
const NOTES = getMainTimeline(NOTES_CONVERSATION_ID);

const listPlaintextPaths = device => device.platform.plaintextCache.listPaths();
const findStoredAudio = device =>
  findEncodedText(
    dumpRawStorage(device.disk.exportSnapshot()),
    'synthetic recording',
  );

/** Resolves once `durationMs` has been recorded. `outcome` resolves when the recording has ended. */
async function startRecording(device, timeline, durationMs = 60_000) {
  const outcome = device.session.voiceNotes.recordDraft(timeline);
  await flushTasks();
  device.platform.audioRecorder.getHandlers().onProgress(durationMs, -10);
  return { outcome };
}

async function recordDraft(device, timeline) {
  await startRecording(device, timeline);
  await device.session.voiceNotes.stopRecording('stopped');
}

async function sendVoiceNote(sender, recipient, conversationId) {
  await recordDraft(sender, getMainTimeline(conversationId));
  await sender.session.voiceNotes.sendDraft(getMainTimeline(conversationId));
  const { messageId } = sender.listMessages(conversationId).at(-1);
  const ref = { conversationId, messageId, attachmentIndex: 0 };
  await recipient.waitForMessage(conversationId, messageId);
  await recipient.waitUntil(
    ({ attachments }) => attachments.getDownloadStatus(ref) === 'stored',
  );
  return ref;
}

/** A player that never reaches the end. */
const ENDLESS_PLAYBACK = {
  overridePlatform: ({ audioPlayer }) => ({
    audioPlayer: {
      ...audioPlayer,
      startPlayback: (path, options) =>
        audioPlayer.startPlayback(path, { ...options, onEnd() {} }),
    },
  }),
};

test('a voice note is read only once it has been played', async () => {
  const { alice, bob, conversationId } = await createPair();
  const ref = await sendVoiceNote(alice, bob, conversationId);
  bob.readTimeline(conversationId);
  expect(bob.listMessages(conversationId)).toMatchObject([
    { isUnread: true, content: { recordings: [{ durationMs: 60_000 }] } },
  ]);

  expect(await bob.session.voiceNotes.playMessage(ref)).toBe('started');
  await alice.waitForDeliveryState(
    await alice.waitForMessage(conversationId, ref.messageId),
    'read',
  );
  await waitUntil(() => listPlaintextPaths(bob).length === 0);
});

test('one voice note plays at a time, and deletion or the lock stops it', async () => {
  const { alice, bob, conversationId } = await createPair({}, ENDLESS_PLAYBACK);
  const refs = [
    await sendVoiceNote(alice, bob, conversationId),
    await sendVoiceNote(alice, bob, conversationId),
  ];
  const { playMessage, player } = bob.session.voiceNotes;
  const listPlayingFlags = () =>
    refs.map(getAttachmentKey).map(player.isPlaying);

  expect(await Promise.all(refs.map(playMessage))).toEqual([
    'cancelled',
    'started',
  ]);
  expect(
    bob.listMessages(conversationId).map(message => !!message.isUnread),
  ).toEqual([true, false]);
  for (const stopPlayback of [
    () => bob.session.messageDeletion.deleteForMe(refs.shift()),
    () => bob.services.appLock.lockApp(),
  ]) {
    await playMessage(refs[0]);
    expect(listPlayingFlags().lastIndexOf(true)).toBe(0);
    expect(listPlaintextPaths(bob)).toHaveLength(1);
    stopPlayback();
    await flushTasks();
    expect(listPlayingFlags()).toEqual([false]);
    expect(findStoredAudio(bob)).toEqual([]);
  }
});

test('a file that is not audio is unplayable and gets no read receipt', async () => {
  const { alice, bob, conversationId } = await createPair();
  const messageId = await alice.session.sendWithAttachments(
    getMainTimeline(conversationId),
    { kind: 'voice' },
    [
      {
        plaintext: new Uint8Array(50),
        metadata: { durationMs: 1000, waveform: [1] },
      },
    ],
  );
  const ref = { conversationId, messageId, attachmentIndex: 0 };
  await bob.waitForMessage(conversationId, messageId);
  await bob.waitUntil(
    ({ attachments }) => attachments.getDownloadStatus(ref) === 'stored',
  );
  expect(await bob.session.voiceNotes.playMessage(ref)).toBe('unplayable');
  expect(bob.listMessages(conversationId)[0].isUnread).toBe(true);
  expect(listPlaintextPaths(bob)).toEqual([]);
});

test.each([
  [
    'a call',
    ({ platform }) => platform.audioRecorder.getHandlers().onInterruption(),
  ],
  ['the lock', ({ services }) => services.appLock.lockApp()],
  [
    'backgrounding',
    ({ platform }) => platform.appLifecycle.setState('background'),
  ],
])(
  '%s keeps the recording as an encrypted draft, which is sent once',
  async (_name, interruptRecording) => {
    const device = await createDevice('Alice');
    const { outcome } = await startRecording(device, NOTES);
    interruptRecording(device);
    expect(await outcome).toBe('interrupted');
    expect(findStoredAudio(device)).toEqual([]);

    await device.restartApp();
    const { voiceNotes } = device.session;
    expect(await voiceNotes.recordDraft(NOTES)).toBe('cancelled');
    expect(await voiceNotes.playDraft(NOTES)).toBe('started');
    await Promise.all([
      voiceNotes.sendDraft(NOTES),
      voiceNotes.sendDraft(NOTES),
    ]);
    expect(device.listMessages(NOTES_CONVERSATION_ID)).toHaveLength(1);
    expect(voiceNotes.getDraft(NOTES)).toBeNull();
    await waitUntil(() => device.disk.listKeys('files').length === 1);
  },
);

test('a recording needs the permission and one second, and stops at ten minutes', async () => {
  const device = await createDevice('Alice');
  const { voiceNotes } = device.session;
  device.platform.audioRecorder.setPermission('denied');
  expect(await voiceNotes.recordDraft(NOTES)).toBe('denied');
  device.platform.audioRecorder.setPermission('granted');

  const shortRecording = await startRecording(device, NOTES, 900);
  await voiceNotes.stopRecording('stopped');
  expect(await shortRecording.outcome).toBe('tooShort');
  expect(voiceNotes.getDraft(NOTES)).toBeNull();

  const longRecording = await startRecording(device, NOTES, 600_040.5);
  expect(await longRecording.outcome).toBe('limitReached');
  expect(voiceNotes.getDraft(NOTES).metadata.durationMs).toBe(600_000);
  expect(listPlaintextPaths(device)).toEqual([]);
});

test('a recording is kept when the clock is set back during it', async () => {
  const device = await createDevice('Alice');
  const { voiceNotes } = device.session;
  await startRecording(device, NOTES);
  for (const elapsedMs of [-5000, -4000]) {
    device.platform.audioRecorder.getHandlers().onProgress(elapsedMs, -10);
  }
  await voiceNotes.stopRecording('stopped');
  expect(voiceNotes.getDraft(NOTES)?.metadata.durationMs).toBe(61_000);
});

test('the microphone stays off after a stop during the permission prompt', async () => {
  const device = await createDevice('Alice');
  const { voiceNotes } = device.session;
  const startSpy = jest.spyOn(device.platform.audioRecorder, 'startRecording');
  const outcome = voiceNotes.recordDraft(NOTES);
  await voiceNotes.stopRecording('stopped');
  expect(await outcome).toBe('tooShort');
  expect(startSpy).not.toHaveBeenCalled();
  expect(listPlaintextPaths(device)).toEqual([]);
});

test('a recording that a full disk rejects stays in memory until it is sent', async () => {
  const device = await createDevice('Alice');
  device.disk.setWriteHook(({ area, value }) => {
    if (area === 'files' && value) {
      throw new Error('disk is full');
    }
  });
  await recordDraft(device, NOTES);
  await expect(device.session.voiceNotes.sendDraft(NOTES)).rejects.toThrow(
    'disk is full',
  );
  expect(device.session.voiceNotes.getDraft(NOTES).isSaved).toBe(false);
  expect(findStoredAudio(device)).toEqual([]);
  expect(device.platform.crashReporter.caughtErrors.splice(0)).toHaveLength(1);

  device.disk.setWriteHook(null);
  await device.session.voiceNotes.sendDraft(NOTES);
  expect(device.listMessages(NOTES_CONVERSATION_ID)).toHaveLength(1);
});

test('termination at any write leaves no plaintext after the next start, and loses no saved draft', async () => {
  const device = await createDevice('Alice');
  device.setOnline(false);
  const snapshots = [];
  const removeListener = device.disk.addWriteListener(() =>
    snapshots.push(device.disk.exportSnapshot()),
  );
  await recordDraft(device, NOTES);
  const savedSnapshotIndex = snapshots.length - 1;
  await device.session.voiceNotes.playDraft(NOTES);
  await device.session.voiceNotes.sendDraft(NOTES);
  removeListener();

  let plaintextSnapshotCount = 0;
  for (const [index, snapshot] of snapshots.entries()) {
    device.stopApp();
    await flushTasks();
    device.disk.importSnapshot(snapshot);
    plaintextSnapshotCount += Number(findStoredAudio(device).length > 0);
    await device.restartApp({ shouldUnlock: false });
    expect(listPlaintextPaths(device)).toEqual([]);
    expect(findStoredAudio(device)).toEqual([]);
    const copyCount =
      device.listMessages(NOTES_CONVERSATION_ID).length +
      Number(!!device.session.voiceNotes.getDraft(NOTES));
    expect(index < savedSnapshotIndex ? [0, 1] : [1]).toContain(copyCount);
    await waitUntil(() => device.disk.listKeys('files').length === copyCount);
  }
  expect(plaintextSnapshotCount).toBeGreaterThan(1);
});

test('a wipe during a recording leaves no file', async () => {
  const device = await createDevice('Alice');
  const { outcome } = await startRecording(device, NOTES);
  await device.services.sessionManager.signOut('signed_out');
  expect(await outcome).toBe('cancelled');
  expect([
    ...listPlaintextPaths(device),
    ...device.disk.listKeys('files'),
  ]).toEqual([]);
});
