import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { decodeBase64 } from '@wardline/protocol';
import { HeadlessDevice } from '../../dev/headless/headlessDevice';
import { createMemoryPlatform } from '../../dev/standIns/createMemoryPlatform';
import { createMemoryDisk } from '../../dev/standIns/memoryDisk';
import { createDeviceSecrets } from '../../src/services/infrastructure/storage/deviceSecrets';
import { createEncryptedStores } from '../../src/services/infrastructure/storage/encryptedStores';
import { dumpDecryptedRecords } from '../support/storageDumps';
import { failWritesAfter } from '../support/storageFaults';

const { snapshots, directChatId } = JSON.parse(
  readFileSync(join(__dirname, 'fixtures/1.0.0/phones.json'), 'utf8'),
);
/** Their values depend on how often the migration was interrupted. */
const PROGRESS_KEY_PATTERN = /^(journal$|transactionNumber\/|expectedNumber\/)/;

/** Offline. A time slice ends after a few steps, and no timer runs. */
async function startDevice(disk, onPhaseChange = () => {}) {
  let monotonicTimeMs = 0;
  const device = new HeadlessDevice({
    serverUrl: 'https://wardline.invalid',
    disk,
    overridePlatform: ({ clock }) => ({
      clock: {
        ...clock,
        getMonotonicTimeMs: () => (monotonicTimeMs += 2),
        startTimer: () => () => {},
        yieldToEventLoop: async () => {},
      },
    }),
  });
  const { appStore, startServices } = device.services;
  device.setOnline(false);
  appStore.subscribe(() => onPhaseChange(appStore.getState().session));
  await startServices();
  return { device, phase: appStore.getState().session.phase };
}

function createFormat1Disk() {
  const disk = createMemoryDisk();
  disk.importSnapshot(snapshots.alice);
  return disk;
}

async function openFormat1Store(disk) {
  const platform = createMemoryPlatform({ disk });
  const { dbKey } = await createDeviceSecrets(
    platform.secureStorage,
  ).readSecret('keys');
  const stores = createEncryptedStores(platform, decodeBase64(dbKey));
  return {
    readValue: key => JSON.parse(stores.readJson({ storeId: 'records', key })),
    writeValue: (key, value) =>
      stores.writeJson({
        storeId: 'records',
        key,
        json: JSON.stringify(value),
      }),
  };
}

async function migrateAndListRecords(disk) {
  const { device, phase } = await startDevice(disk);
  expect(phase).toBe('active');
  device.session.store.compactStore('main');
  device.stopApp();
  return JSON.parse(await dumpDecryptedRecords(disk.exportSnapshot()))
    .filter(([key]) => !PROGRESS_KEY_PATTERN.test(key))
    .map(record => JSON.stringify(record))
    .sort();
}

test('the migration from 1.0.0 gives the same records after a kill or a full disk at any write', async () => {
  const uninterruptedDisk = createFormat1Disk();
  let writeCount = 0;
  uninterruptedDisk.setWriteHook(() => writeCount++);
  const expectedRecords = await migrateAndListRecords(uninterruptedDisk);
  expect(writeCount).toBeGreaterThan(100);
  expect(uninterruptedDisk.listKeys('store:records')).toEqual([
    'formatVersion:',
  ]);

  for (
    let allowedWriteCount = 0;
    allowedWriteCount < writeCount;
    allowedWriteCount++
  ) {
    const disk = createFormat1Disk();
    failWritesAfter(disk, allowedWriteCount);
    (await startDevice(disk)).device.stopApp();
    disk.setWriteHook(null);
    expect(await migrateAndListRecords(disk)).toEqual(expectedRecords);
  }
});

test('a migration that fills the disk offers a retry, which completes it in the same process', async () => {
  const disk = createFormat1Disk();
  failWritesAfter(disk, 40);
  const { device, phase } = await startDevice(disk);
  expect(phase).toBe('startFailed');
  disk.setWriteHook(null);
  await device.services.sessionManager.restoreSession();
  expect(device.listTexts(directChatId)).toHaveLength(6);
  device.stopApp();
});

test('every copied store is flushed before the source is deleted', async () => {
  const disk = createFormat1Disk();
  const { device } = await startDevice(disk);
  const storeIdsWithEntries = disk
    .listEntries()
    .filter(({ key }) => /^(entry|appliedMessage|chain):/.test(key))
    .map(({ area }) => area.replace('store:', ''));
  expect(device.platform.keyValueStorage.compactedStoreIds).toEqual(
    expect.arrayContaining(storeIdsWithEntries),
  );
  device.stopApp();
});

test('progress is reported while the migration runs', async () => {
  const fractions = [];
  const { device } = await startDevice(
    createFormat1Disk(),
    ({ phase, migrationProgress }) =>
      phase === 'migrating' && fractions.push(migrationProgress),
  );
  device.stopApp();
  expect(new Set(fractions).size).toBeGreaterThan(2);
  expect(fractions).toEqual(fractions.toSorted());
});

test('an unapplied 1.0.0 journal is applied', async () => {
  const disk = createFormat1Disk();
  (await openFormat1Store(disk)).writeValue('journal', [
    { key: `mutedUntil:${directChatId}`, value: 1234 },
  ]);
  const { device } = await startDevice(disk);
  expect(device.session.chatList.getMutedUntil(directChatId)).toBe(1234);
  device.stopApp();
});

test('payloads that 1.0.0 stored as unsupported are replayed', async () => {
  const disk = createFormat1Disk();
  const { readValue, writeValue } = await openFormat1Store(disk);
  const received = readValue(`entry:${directChatId}/1`);

  function appendPlaceholder(payload) {
    const messageId = crypto.randomUUID();
    const index = readValue(`timelineLength:${directChatId}`);
    const content = {
      kind: 'unsupported',
      json: JSON.stringify({ version: 1, ...payload }),
    };
    const position = { ...received.position, sequence: 100 + index };
    writeValue(`entry:${directChatId}/${index}`, {
      ...received,
      messageId,
      content,
      position,
      isUnread: true,
    });
    writeValue(`appliedMessage:${directChatId}/${messageId}`, {
      generation: 0,
      location: { caseId: null, index },
    });
    writeValue(`timelineLength:${directChatId}`, index + 1);
    return messageId;
  }

  const thread = {
    caseId: crypto.randomUUID(),
    authorId: received.senderId,
    title: 'AF',
  };
  for (const envelope of [{ isUrgent: true }, { thread }]) {
    const targetMessageId = appendPlaceholder({
      kind: 'text',
      text: 'Digoxin 500',
      ...envelope,
    });
    appendPlaceholder({ kind: 'edit', targetMessageId, text: 'Digoxin 250' });
  }
  const { device } = await startDevice(disk);
  expect(device.listTexts(directChatId).slice(4)).toEqual([
    'Digoxin 250',
    'Queued text',
    'Queued photo',
  ]);
  expect(device.listTexts(directChatId, thread.caseId)).toEqual([
    'Digoxin 250',
  ]);
  expect(device.session.urgency.listUnacknowledged()[0].content.text).toBe(
    'Digoxin 250',
  );
  expect(device.platform.crashReporter.caughtErrors).toEqual([]);
  device.stopApp();
});
