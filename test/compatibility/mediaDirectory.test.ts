import { assertStoreWritable } from '../../server/src/media/storeMarker';
import { createDirectoryStore } from '../../server/src/mediaStore/directoryStore';
import { createTemporaryDirectory } from '../support/createTemporaryDirectory';
import { createTestDatabase, startTestServer } from '../support/testServer';
import { restoreFixture } from './fixtureFiles';

const resources = new AsyncDisposableStack();
afterAll(() => resources.disposeAsync());

test('the directory of 1.0.0 is adopted, and still accepted after a restore of a dump from before the upgrade', async () => {
  const mediaDirectory = await createTemporaryDirectory(resources, 'media');
  // The servers get other directories, because a test server marks its own.
  async function checkDirectory(options) {
    const server = await startTestServer(options);
    await assertStoreWritable({
      ...server.context,
      mediaStore: createDirectoryStore(mediaDirectory),
    }).finally(server.close);
  }

  for (let restoreIndex = 0; restoreIndex < 2; restoreIndex++) {
    const databaseUrl = resources.use(await createTestDatabase()).url;
    const { savedAt } = await restoreFixture('1.0.0', {
      databaseUrl,
      mediaDirectory,
    });
    await checkDirectory({
      databaseUrl,
      clock: { getWallTimeMs: () => Date.parse(savedAt) },
    });
  }
  await expect(checkDirectory({})).rejects.toThrow('names another database');
});
