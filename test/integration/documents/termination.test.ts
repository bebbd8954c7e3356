import { setImmediate as flushTasks } from 'node:timers/promises';
import {
  createReportPdf,
  queueDocument,
  REPORT_TEXT,
} from '../../../dev/headless/documents';
import { getMainTimeline } from '../../../src/services/messaging/model/refs';
import { dumpRawStorage, findEncodedText } from '../../support/storageDumps';
import { setUpTestDevices } from '../../support/testDevices';
import { listFileNames, waitForFileCount } from '../photos/support';

const { createPair } = setUpTestDevices();
const FILE_NAME = 'Potassium results.pdf';

const findPlaintext = device =>
  [REPORT_TEXT, FILE_NAME].flatMap(text =>
    findEncodedText(dumpRawStorage(device.disk.exportSnapshot()), text),
  );

const queueReport = async (device, conversationId) =>
  queueDocument(
    device,
    getMainTimeline(conversationId),
    await createReportPdf(),
    { fileName: FILE_NAME },
  );

async function openDocument({ session }, ref) {
  const file = await session.plaintextFiles.createFile({ extension: 'pdf' });
  expect(await session.documents.decryptDocument(ref, file)).toBeNull();
  return file;
}

test('termination at any write of queueing and opening leaves no plaintext and no orphaned part after the next start', async () => {
  const { alice, conversationId } = await createPair();
  alice.setOnline(false);
  const snapshots = [];
  const removeListener = alice.disk.addWriteListener(() =>
    snapshots.push(alice.disk.exportSnapshot()),
  );
  const ref = await queueReport(alice, conversationId);
  const queuedSnapshotIndex = snapshots.length - 1;
  await (await openDocument(alice, ref)).closeFile();
  removeListener();

  let plaintextSnapshotCount = 0;
  for (const [index, snapshot] of snapshots.entries()) {
    alice.stopApp();
    await flushTasks();
    alice.disk.importSnapshot(snapshot);
    plaintextSnapshotCount += Number(findPlaintext(alice).length > 0);
    await alice.restartApp({ shouldUnlock: false });
    expect(alice.platform.plaintextCache.listPaths()).toEqual([]);
    expect(findPlaintext(alice)).toEqual([]);
    const documentCount =
      alice.session.documents.vault.getCount(conversationId);
    expect(index < queuedSnapshotIndex ? [0, 1] : [1]).toContain(documentCount);
    await waitForFileCount(alice, documentCount);
  }
  expect(plaintextSnapshotCount).toBeGreaterThan(0);
});

test('a recipient has plaintext only while the document is open, and a wipe deletes it', async () => {
  const { alice, bob, conversationId } = await createPair();
  const ref = await queueReport(alice, conversationId);
  await waitForFileCount(bob, 1);
  expect(findPlaintext(bob)).toEqual([]);

  await openDocument(bob, ref);
  expect(findPlaintext(bob)).not.toEqual([]);
  await bob.services.sessionManager.signOut('signed_out');
  expect(findPlaintext(bob)).toEqual([]);
  expect(listFileNames(bob)).toEqual([]);
});
