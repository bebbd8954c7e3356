import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { DAY_MS } from '@wardline/protocol';
import {
  queuePhotos,
  sendPhotos,
  waitForPhoto,
} from '../../../dev/headless/photos';
import { runRetention } from '../../../server/src/retention/runRetention';
import { generatePhone } from '../../support/apiAccount';
import { setUpTestDevices } from '../../support/testDevices';
import { waitUntil } from '../../support/waitUntil';
import { createMediaInterceptor } from './support';

const { createPair, createDevice, getServer } = setUpTestDevices();

function runRetentionAfter(durationMs) {
  getServer().clock.advanceTime(durationMs);
  return runRetention(getServer().context);
}

test('a photo that waits for the confirmation of a new device is sent after it', async () => {
  const phone = generatePhone();
  const { alice, conversationId } = await createPair({}, { phone });
  const newBob = await createDevice('Bob', { phone });
  await alice.waitUntil(({ composer }) =>
    composer.getSendRestriction(conversationId),
  );
  const ref = await queuePhotos(alice, conversationId);
  await alice.restartApp();
  await alice.waitUntil(({ logSync }) => logSync.isSynced(conversationId));
  expect(alice.session.outbox.getItem(ref).uploads).toBeUndefined();

  await alice.session.approvals.confirmColleague(newBob.session.identity);
  expect(await waitForPhoto(newBob, ref)).toEqual(
    await waitForPhoto(alice, ref),
  );
});

test('the server keeps a photo whose response was lost, until the device reports that it is stored', async () => {
  const downloads = createMediaInterceptor();
  const { alice, bob, conversationId } = await createPair(
    {},
    downloads.options,
  );
  const { promise: responseLost, resolve } = Promise.withResolvers();
  downloads.handleRequest = async (request, forward) => {
    resolve(await forward(request));
    return new Promise(() => {});
  };
  const ref = await sendPhotos(alice, conversationId);
  const { objectKey } = alice.session.media.getPhoto(ref);
  await responseLost;
  bob.stopApp();
  await runRetentionAfter(4 * DAY_MS);

  // The first receipt cannot be sent.
  downloads.handleRequest = (request, forward) =>
    forward(request).finally(() => bob.setOnline(false));
  await bob.restartApp();
  expect(await waitForPhoto(bob, ref)).toEqual(await waitForPhoto(alice, ref));

  await bob.restartApp();
  bob.setOnline(true);
  await waitUntil(async () => {
    const { rowCount } = await getServer().context.pool.query(
      'select from media_downloads where object_key = $1',
      [objectKey],
    );
    return rowCount;
  });
  await runRetentionAfter(4 * DAY_MS);
  expect(existsSync(join(getServer().mediaDirectory, objectKey))).toBe(false);
  expect(downloads.requestCount).toBe(2);
});
