import { randomBytes, randomUUID } from 'node:crypto';
import { bucketUrlSchema } from '../../server/src/config/bucketUrlSchema';
import { createBucketStore } from '../../server/src/mediaStore/bucketStore';
import { copyMediaCommand } from '../../server/src/operator/copyMediaCommand';
import { listAuditCopyKeys } from '../../server/src/restore/auditCopies';
import {
  createUploader,
  defineMediaStoreTests,
  getMediaHealth,
  readObject,
} from '../server/media/mediaStoreSuite';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { startSeaweedFs } from '../support/seaweedFs';
import { startTestServer } from '../support/testServer';
import { waitUntil } from '../support/waitUntil';
import { startStoreProxy } from './startStoreProxy';

const limits = { mediaBucketTimeoutMs: 100_000 };
const resources = new AsyncDisposableStack();
let seaweedFs;

beforeAll(async () => {
  seaweedFs = await startSeaweedFs(resources);
});
afterAll(() => resources.disposeAsync());

const startProxiedBucket = async () =>
  startStoreProxy(resources, await seaweedFs.createBucket());
const startServer = async options =>
  resources.adopt(await startTestServer({ limits, ...options }), server =>
    server.close(),
  );

describe('MediaStore', () => {
  let server;
  beforeAll(async () => {
    server = await startServer({
      mediaBucketUrl: seaweedFs.bucketUrl,
    });
  });
  afterAll(() => server.close());
  defineMediaStoreTests(() => server);
});

test('a bucket that was unreachable at the first start is used without a restart', async () => {
  const proxy = await startProxiedBucket();
  proxy.onRequest = (_request, response) => response.writeHead(403).end();
  const server = await startServer({ mediaBucketUrl: proxy.bucketUrl });
  expect(await getMediaHealth(server)).toBe(503);
  proxy.onRequest = null;
  expect(await getMediaHealth(server)).toBe(200);
  await server.close();
});

describe('a faulty bucket', () => {
  const bytes = randomBytes(200_000);
  let proxy, server, uploader, objectKey;
  beforeAll(async () => {
    proxy = await startProxiedBucket();
    server = await startServer({
      mediaBucketUrl: proxy.bucketUrl,
      limits: { ...limits, mediaQuotaBytes: 2 * bytes.length },
    });
  });
  afterAll(() => server.close());
  beforeEach(async () => {
    uploader = await createUploader(server);
    ({ objectKey } = await uploader.uploadBytes(bytes));
  });
  afterEach(() => {
    proxy.onRequest = proxy.onResponse = null;
  });

  test('an interrupted download gets 503 and none of the object', async () => {
    proxy.onResponse = ({ method }, response, body) =>
      method === 'GET' &&
      response.write(body.subarray(0, 1000), () => response.destroy());
    expect(await uploader.downloadBytes(objectKey)).toBe(503);
  });

  test.each([
    [404, 'NoSuchKey'],
    [404, 'NoSuchBucket'],
    [403, 'InvalidAccessKeyId'],
    [500, 'InternalError'],
  ])(
    'status %d with %s for every request is an outage, reported without credentials',
    async (status, code) => {
      const { accessKeyId, secretAccessKey } = bucketUrlSchema.parse(
        proxy.bucketUrl,
      ).credentials;
      proxy.onRequest = (_request, response) =>
        response
          .writeHead(status)
          .end(
            `<Error><Code>${code}</Code><Message>${accessKeyId}</Message></Error>`,
          );
      expect(await uploader.downloadBytes(objectKey)).toBe(503);
      expect(await getMediaHealth(server)).toBe(503);
      const rejection = await uploader.uploadBytes(bytes);
      expect(rejection.status).toBe(503);
      const output = server.getLogText() + JSON.stringify(rejection);
      expect(output).not.toContain(accessKeyId);
      expect(output).not.toContain(secretAccessKey.slice(0, 16));
    },
  );

  test('a read-only bucket serves downloads, fails the probe, and its failed uploads use no quota', async () => {
    proxy.onRequest = ({ method }, response) =>
      ['PUT', 'DELETE'].includes(method) && response.writeHead(403).end();
    expect((await uploader.uploadBytes(bytes)).status).toBe(503);
    expect(await getMediaHealth(server)).toBe(503);
    expect(bytes.equals(await uploader.downloadBytes(objectKey))).toBe(true);

    proxy.onRequest = null;
    expect(await getMediaHealth(server)).toBe(200);
    expect((await uploader.uploadBytes(bytes)).status).toBe(200);
  });

  test('an upload that is corrupted on its way to the bucket is not confirmed', async () => {
    proxy.onRequest = (_request, _response, body) => void body.reverse();
    expect(await uploader.uploadBytes(bytes)).toMatchObject({
      status: 503,
      error: { message: expect.stringContaining('BadDigest') },
    });
  });

  test('a bucket that stops responding times out, before or during a body', async () => {
    const store = createBucketStore(
      bucketUrlSchema.parse(proxy.bucketUrl),
      200,
    );
    const timeout = { code: 'unavailable', reason: 'TimeoutError' };
    proxy.onResponse = ({ url }, response, body) =>
      url.includes(objectKey) && response.write(body.subarray(0, 1000));
    await expect(store.openObject(objectKey)).rejects.toMatchObject(timeout);
    proxy.onRequest = ({ url }) => url.includes(objectKey);
    await expect(store.statObject(objectKey)).rejects.toMatchObject(timeout);
    await expect(store.writeObject(objectKey, [bytes])).rejects.toMatchObject(
      timeout,
    );
  });
});

describe('copy-media', () => {
  const bytesByKey = new Map();
  let proxy, directoryServer, bucketServer, uploader;

  const runCommand = (
    options,
    { context } = bucketServer,
    directory = directoryServer.mediaDirectory,
  ) => copyMediaCommand.runCommand({ ...context, options }, directory);

  async function uploadToDirectory() {
    const bytes = randomBytes(1000);
    bytesByKey.set((await uploader.uploadBytes(bytes)).objectKey, bytes);
  }

  beforeAll(async () => {
    directoryServer = await startServer();
    uploader = await createUploader(directoryServer);
    await Promise.all(Array.from({ length: 20 }, uploadToDirectory));
    const { mediaStore, pool } = directoryServer.context;
    await mediaStore.writeObject(`audit/${Date.now()}-${randomUUID()}.jsonl`, [
      randomBytes(10),
    ]);
    await waitUntil(
      async () =>
        (await pool.query('select from audit_events where not is_copied'))
          .rowCount === 0,
    );
    proxy = await startProxiedBucket();
    bucketServer = await startServer({
      databaseUrl: directoryServer.databaseUrl,
      mediaBucketUrl: proxy.bucketUrl,
    });
  });

  test('it needs a bucket and the deployment’s directory', async () => {
    await expect(runCommand({}, directoryServer)).rejects.toThrow(
      'MEDIA_BUCKET_URL is not set',
    );
    const emptyDirectory = await createTemporaryDirectory(resources, 'empty');
    await expect(
      runCommand({ final: true }, bucketServer, emptyDirectory),
    ).rejects.toThrow('MEDIA_DIRECTORY is not usable');
    expect(await getMediaHealth(bucketServer)).toBe(503);
  });

  test('it rejects the bucket of another deployment', async () => {
    const otherServer = await startServer({
      mediaBucketUrl: await seaweedFs.createBucket(),
    });
    const { mediaStore } = otherServer.context;
    await expect(
      runCommand(
        { final: true },
        { context: { ...bucketServer.context, mediaStore } },
      ),
    ).rejects.toThrow(/^MEDIA_BUCKET_URL .* names another database/);
    expect(await getMediaHealth(otherServer)).toBe(200);
    await otherServer.close();
  });

  test('it verifies and resumes, and servers use the bucket only after the final run', async () => {
    const [corruptedKey] = bytesByKey.keys();
    proxy.onResponse = ({ url }, _response, body) =>
      void (url.includes(corruptedKey) && body.reverse());
    await expect(runCommand({ final: true })).rejects.toThrow(
      `key=${corruptedKey}`,
    );
    proxy.onResponse = null;
    expect(await uploader.downloadBytes(corruptedKey, bucketServer)).toBe(503);

    await runCommand({});
    expect(await getMediaHealth(bucketServer)).toBe(503);
    await uploadToDirectory();
    expect(await runCommand({ final: true })).toContain('copiedCount=1 ');
    expect(await runCommand({ final: true })).toContain('copiedCount=0 ');

    for (const [objectKey, bytes] of bytesByKey) {
      expect(await uploader.downloadBytes(objectKey, bucketServer)).toEqual(
        bytes,
      );
    }
    const [source, target] = [directoryServer, bucketServer].map(
      server => server.context.mediaStore,
    );
    const auditKeys = await listAuditCopyKeys(source);
    expect(auditKeys).not.toEqual([]);
    for (const key of auditKeys) {
      expect(await readObject(target, key)).toEqual(
        await readObject(source, key),
      );
    }
  });
});
