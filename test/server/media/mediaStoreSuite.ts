import { randomBytes, randomUUID } from 'node:crypto';
import { PassThrough } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { DAY_MS, MAX_MEDIA_BYTES } from '@wardline/protocol';
import { setAccountVerified } from '../../../server/src/accounts/operatorService';
import {
  assertStoreWritable,
  MARKER_KEY,
  prepareStore,
} from '../../../server/src/media/storeMarker';
import { PARTIAL_SUFFIX } from '../../../server/src/mediaStore/mediaStore';
import {
  listAuditCopyKeys,
  readUnknownCopies,
} from '../../../server/src/restore/auditCopies';
import { runRetention } from '../../../server/src/retention/runRetention';
import { startTestServer, type TestServer } from '../../support/testServer';
import { waitUntil } from '../../support/waitUntil';
import {
  createConversation,
  downloadMedia,
  insertAccounts,
  uploadMedia,
} from '../relay/support';

export async function readObject(store, key) {
  const object = await store.openObject(key);
  return object && buffer(object.body);
}

export async function createUploader(server: TestServer) {
  const {
    conversationId,
    members: [account],
  } = await createConversation(2, server);
  return {
    async uploadBytes(bytes, target = server) {
      const response = await uploadMedia(
        target,
        account,
        { conversationId, messageId: randomUUID() },
        bytes,
      );
      return { status: response.status, ...(await response.json()) };
    },
    getStatus: objectKey => account.callRoute('getMediaStatus', { objectKey }),
    /** Resolves to the status of a rejection. */
    async downloadBytes(objectKey, target = server) {
      const response = await downloadMedia(target, account, objectKey);
      const bytes = Buffer.from(await response.arrayBuffer());
      return response.ok ? bytes : response.status;
    },
  };
}

export const getMediaHealth = async ({ url }) =>
  (await fetch(`${url}/health/media`)).status;

/** What every `MediaStore` does, alone and under a server. */
export function defineMediaStoreTests(getServer: () => TestServer) {
  let server, store;
  beforeAll(() => {
    server = getServer();
    store = server.context.mediaStore;
  });

  test.each([0, 1, MAX_MEDIA_BYTES])(
    'an object of %d bytes is stored until it is deleted',
    async byteCount => {
      const [key, bytes] = [randomUUID(), randomBytes(byteCount)];
      expect(
        await store.writeObject(key, [
          bytes.subarray(0, 1000),
          bytes.subarray(1000),
        ]),
      ).toBe(byteCount);
      expect(bytes.equals(await readObject(store, key))).toBe(true);
      expect((await store.statObject(key)).byteCount).toBe(byteCount);

      await store.deleteObject(key);
      await store.deleteObject(key);
      expect(await store.openObject(key)).toBeNull();
      expect(await store.statObject(key)).toBeNull();
    },
  );

  test('an unfinished write is invisible, and a failed one leaves nothing', async () => {
    const key = randomUUID();
    const body = new PassThrough();
    const write = store.writeObject(key, body);
    await new Promise(resolve => body.write(randomBytes(1_000_000), resolve));
    expect(await store.openObject(key)).toBeNull();

    const error = new Error('body failed');
    body.destroy(error);
    await expect(write).rejects.toBe(error);
    expect((await Array.fromAsync(store.listKeys(''))).join()).not.toContain(
      key,
    );
  });

  test('a listing has every key of its own level, beyond one S3 page', async () => {
    const keys = Array.from({ length: 1001 }, (_, index) => `list/${index}`);
    const remainingKeys = [...keys, 'list/nested/0'];
    while (remainingKeys.length > 0) {
      await Promise.all(
        remainingKeys
          .splice(0, 25)
          .map(key => store.writeObject(key, [Buffer.from(key)])),
      );
    }
    expect(
      [...(await Array.fromAsync(store.listKeys('list/')))].sort(),
    ).toEqual(keys.sort());
    expect((await Array.fromAsync(store.listKeys(''))).join()).not.toContain(
      'list',
    );
    expect(await Array.fromAsync(store.listKeys('missing/'))).toEqual([]);
  });

  test('a chunked upload is served, and an oversized one is rejected', async () => {
    const { uploadBytes, downloadBytes } = await createUploader(server);
    const bytes = randomBytes(300_000);
    const { objectKey } = await uploadBytes(new Blob([bytes]).stream());
    expect(bytes.equals(await downloadBytes(objectKey))).toBe(true);
    expect(
      await uploadBytes(new Blob([Buffer.alloc(MAX_MEDIA_BYTES + 1)]).stream()),
    ).toMatchObject({ status: 413 });
  });

  test('a truncated object is not served, and only a marked store reports one as missing', async () => {
    const { uploadBytes, downloadBytes, getStatus } =
      await createUploader(server);
    const { objectKey } = await uploadBytes(randomBytes(100));
    await store.writeObject(objectKey, [randomBytes(99)]);
    expect(await downloadBytes(objectKey)).toBe(503);

    for (const key of await Array.fromAsync(store.listKeys(''))) {
      if (key !== MARKER_KEY) {
        await store.deleteObject(key);
      }
    }
    await store.deleteObject(MARKER_KEY);
    expect(await downloadBytes(objectKey)).toBe(503);
    await expect(getStatus(objectKey)).rejects.toMatchObject({
      code: 'unavailable',
    });
    expect(await uploadBytes(randomBytes(100))).toMatchObject({ status: 503 });
    expect(await getMediaHealth(server)).toBe(503);

    await store.writeObject(MARKER_KEY, []);
    expect(await downloadBytes(objectKey)).toBe(404);
    expect(await getStatus(objectKey)).toEqual({ isStored: false });
    expect(await getMediaHealth(server)).toBe(200);
  });

  test('an audit event is copied, and read back when the database lacks its copy', async () => {
    const { context } = server;
    const [{ userId }] = await insertAccounts(server, 1);
    await setAccountVerified(context, userId, true);
    await waitUntil(
      async () =>
        (
          await context.pool.query(
            'select from audit_events where not is_copied',
          )
        ).rowCount === 0,
    );
    await context.pool.query('delete from audit_copies');

    const { records, invalidPaths } = await readUnknownCopies(context);
    expect(records.flatMap(record => record.userIds)).toContain(userId);
    expect(invalidPaths).toEqual([]);
  });

  test.each(['marked', 'unmarked'])(
    'a server with another database neither adopts nor sweeps the %s store',
    async state => {
      const { uploadBytes, downloadBytes } = await createUploader(server);
      const bytes = randomBytes(100);
      const { objectKey } = await uploadBytes(bytes);
      const otherServer = await startTestServer();
      const context = {
        ...otherServer.context,
        config: server.context.config,
        // Hides the marker, because the running owner would replace a deleted one.
        mediaStore: {
          ...store,
          openObject: async key =>
            state === 'unmarked' && key === MARKER_KEY
              ? null
              : store.openObject(key),
        },
      };
      try {
        await prepareStore(context);
        otherServer.clock.advanceTime(100 * DAY_MS);
        for (const useStore of [assertStoreWritable, runRetention]) {
          await expect(useStore(context)).rejects.toThrow(
            state === 'marked' ? 'names another database' : 'is missing',
          );
        }
      } finally {
        await otherServer.close();
      }
      expect(await downloadBytes(objectKey)).toEqual(bytes);
      expect(await getMediaHealth(server)).toBe(200);
    },
  );

  test('retention deletes stale uploads, orphans, partial writes and audit copies, and no foreign object', async () => {
    const keys = ['notes.txt', randomUUID(), randomUUID() + PARTIAL_SUFFIX];
    await Promise.all(
      keys.map(key => store.writeObject(key, [randomBytes(1)])),
    );
    const { uploadBytes } = await createUploader(server);
    keys.push((await uploadBytes(randomBytes(1))).objectKey);
    async function listKeysAfter(dayCount) {
      server.clock.advanceTime(dayCount * DAY_MS);
      await runRetention(server.context);
      const storedKeys = await Array.fromAsync(store.listKeys(''));
      return keys.filter(key => storedKeys.includes(key));
    }
    const [auditKey] = await listAuditCopyKeys(store);

    expect(await listKeysAfter(6)).toEqual(keys);
    expect(await listKeysAfter(2)).toEqual(['notes.txt']);
    expect(await listAuditCopyKeys(store)).toContain(auditKey);
    expect(await listKeysAfter(90)).toEqual(['notes.txt']);
    expect(await listAuditCopyKeys(store)).not.toContain(auditKey);
    expect(await getMediaHealth(server)).toBe(200);
  });
}
