import { queuePhotos, waitForPhoto } from '../../../dev/headless/photos';
import { connectDevices, syncDevices } from '../../../dev/headless/scenarios';
import { setUpRestorableServer } from './support';

const { createDevices, createBackup, restoreBackup } = setUpRestorableServer();

test.each([
  ['repeats an upload that the backup lacks', false],
  ['keeps an upload that the backup has', true],
])('a sender without a gap %s', async (_title, isInBackup) => {
  const [alice, bob] = await createDevices('Alice', 'Bob');
  const conversationId = await connectDevices(alice, bob);
  await alice.sendText(conversationId, 'ECG follows');
  await syncDevices(conversationId, [alice, bob]);
  const earlyDumpPath = !isInBackup && (await createBackup());
  const { gaps, media, outbox } = alice.session;
  const unsubscribe = outbox.onItemChange(({ item }) => {
    if (item.uploads) {
      alice.setOnline(false);
    }
  });
  const ref = await queuePhotos(alice, conversationId);
  const objectKey = await alice.waitUntil(
    () => outbox.getItem(ref).uploads?.objectKeys[0],
  );
  unsubscribe();
  await restoreBackup(earlyDumpPath || (await createBackup()));

  [alice, bob].forEach(device => device.setOnline(true));
  expect(await waitForPhoto(bob, ref)).toEqual(
    (await media.readPhoto(ref)).jpeg,
  );
  expect(bob.session.media.getPhoto(ref).objectKey === objectKey).toBe(
    isInBackup,
  );
  expect(gaps.listGaps(conversationId)).toEqual([]);
});
