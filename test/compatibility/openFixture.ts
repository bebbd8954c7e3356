import { mkdtempDisposable } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { HeadlessDevice } from '../../dev/headless/headlessDevice';
import { createTestDatabase, startTestServer } from '../support/testServer';
import { restoreFixture } from './fixtureFiles';

export function findMessage(device, conversationId, text, caseId = null) {
  return device
    .listMessages(conversationId, caseId)
    .find(
      ({ content }) => device.session.payloads.getPrimaryText(content) === text,
    );
}

/** Starts a server on the fixture of `version`. Every wall clock continues from `savedAt`, so nothing expires. */
export async function openFixture(
  version: string,
  resources: AsyncDisposableStack,
) {
  const storage = {
    databaseUrl: resources.use(await createTestDatabase()).url,
    mediaDirectory: resources.use(
      await mkdtempDisposable(join(tmpdir(), 'wardline-media-')),
    ).path,
  };
  const fixture = await restoreFixture(version, storage);
  const clockOffsetMs = Date.parse(fixture.savedAt) - Date.now();
  const server = await startTestServer({
    ...storage,
    clock: { getWallTimeMs: () => Date.now() + clockOffsetMs },
  });
  resources.defer(server.close);

  async function startOfflineDevice(snapshot) {
    const device = new HeadlessDevice({ serverUrl: server.url });
    resources.defer(() => device.stopApp());
    device.disk.importSnapshot(snapshot);
    device.platform.clock.shiftWallTime(clockOffsetMs);
    device.setOnline(false);
    await device.services.startServices();
    expect(
      await device.services.appLock.unlockWithPinCode(fixture.pin),
    ).toMatchObject({ isCorrect: true });
    return device;
  }

  return { fixture, server, startOfflineDevice };
}
