import { DAY_MS, HOUR_MS, MINUTE_MS, PAYLOAD_KINDS } from '@wardline/protocol';
import {
  beginTransfer,
  offerTransfer,
  transferAccount,
  waitForState,
  waitForTransfer,
  waitForTransferStep,
} from '../../../dev/headless/deviceTransfer';
import { DEV_PIN_CODE } from '../../../dev/headless/headlessDevice';
import {
  queuePhotos,
  sendPhotos,
  waitForPhoto,
} from '../../../dev/headless/photos';
import { syncDevices } from '../../../dev/headless/scenarios';
import { TABLE_CATALOGUE } from '../../../src/bootstrap/openSession';
import { createEveryContent } from '../../support/createEveryContent';
import { setUpTestServer } from '../../support/setUpTestServer';
import { waitUntil } from '../../support/waitUntil';
import {
  expectCommit,
  getState,
  pauseAtRequest,
  readSecret,
  readStorage,
  setUpTransferTests,
} from './support';

const CONTENT_KINDS = [...PAYLOAD_KINDS.values()]
  .filter(({ category }) => category === 'content')
  .map(({ kind }) => kind);
const server = setUpTestServer();
const { createDevice, createTarget, createDevices, createScenario } =
  setUpTransferTests(() => server);

const listNotices = (device, conversationId) =>
  device.session.timelineReader
    .listItems({ conversationId, caseId: null }, 0)
    .flatMap(({ entry }) => entry.notice ?? []);

test('both devices have the same tables and files, and the colleague sees no change', async () => {
  const scenario = await createDevices();
  const { source, target, colleague } = scenario;
  await server.context.pool.query(
    'update users set is_verified = true where id = $1',
    [source.userId],
  );
  const blocked = await createDevice('Mallory');
  const { groupId, directId } = await createEveryContent(
    { owner: source, colleague, blocked },
    5_000_000,
  );
  const { userId, identityPublicKey } = source.session.identity;
  const observeColleague = () => ({
    notices: [groupId, directId].map(id => listNotices(colleague, id)),
    members: colleague.session.conversations.chains.get(groupId).members,
    contactState: colleague.session.contacts.getContact(userId).state,
    pinnedKey: colleague.session.pinnedKeys.getPinnedKey(userId),
  });
  const expectedObservation = observeColleague();

  const commit = pauseAtRequest(scenario, 'POST commit');
  await beginTransfer(source, target);
  const resumeCommit = await commit;
  const snapshot = source.disk.exportSnapshot();
  const isCopied = table => !table.isHardwareBound;
  const expectedStorage = await readStorage(snapshot, isCopied);
  expect(await readStorage(target.disk.exportSnapshot(), isCopied)).toEqual(
    expectedStorage,
  );
  expect(Object.keys(expectedStorage.files)).toHaveLength(7);
  expect(
    new Set(
      Object.values(expectedStorage.tables.entry).flatMap(
        entry => entry.content?.kind ?? [],
      ),
    ),
  ).toEqual(new Set(CONTENT_KINDS));
  resumeCommit();
  await waitForTransfer(source, target);
  expect(getState(source).session.wipeReason).toBe('transferred');

  // The server's copies of the account and the profiles are fetched again.
  const isHistory = ({ name, scope }) =>
    scope === 'history' && name !== 'account' && name !== 'profile';
  await syncDevices(groupId, [target, colleague]);
  await syncDevices(directId, [target, colleague]);
  expect(await readStorage(target.disk.exportSnapshot(), isHistory)).toEqual(
    await readStorage(snapshot, isHistory),
  );
  expect(target.session.identity).toMatchObject({ userId, identityPublicKey });
  expect(getState(target).preferences.arePreviewsEnabled).toBe(true);
  await target.session.contacts.refreshContacts();
  expect(target.session.contacts.isBlocked(blocked.userId)).toBe(true);
  expect(await target.session.api.callRoute('getAccount', {})).toMatchObject({
    profile: { isVerified: true },
  });

  for (const conversationId of [groupId, directId]) {
    const { messageId } = await target.sendText(conversationId, 'New phone');
    expect(
      await colleague.waitForMessage(conversationId, messageId),
    ).toMatchObject({ content: { text: 'New phone' } });
  }
  await colleague.session.contacts.refreshContacts();
  expect(observeColleague()).toEqual(expectedObservation);
});

test('the source works during the early parts, and its changes reach the target', async () => {
  const scenario = await createScenario();
  const { source, target, colleague, conversationId } = scenario;
  const deletedPhoto = await sendPhotos(source, conversationId);
  await source.platform.fileStorage.writeFile('rewritten', Uint8Array.of(1));
  const releaseHold = source.services.deviceTransfer.holdFinalStep();
  await beginTransfer(source, target);
  await waitForTransferStep(source, 'held');
  expect(await target.platform.fileStorage.listFileNames()).toHaveLength(5);
  expect(
    [source, target].map(({ platform }) => platform.screenWakeLock.isHeld()),
  ).toEqual([true, true]);

  source.services.appLock.lockApp();
  await source.platform.fileStorage.writeFile('rewritten', Uint8Array.of(2));
  source.session.composer.sendAction(conversationId, {
    kind: 'delete',
    targetMessageId: deletedPhoto.messageId,
  });
  await waitForPhoto(
    source,
    await sendPhotos(colleague, conversationId, { caption: 'Later' }),
  );
  await syncDevices(conversationId, [source, colleague]);
  const { files } = await readStorage(source.disk.exportSnapshot());
  expect(Object.keys(files).join()).not.toContain(deletedPhoto.messageId);
  releaseHold();
  await expectCommit(scenario);
  expect((await readStorage(target.disk.exportSnapshot())).files).toEqual(
    files,
  );
});

test('queued messages, and those sent to the closed source, arrive once', async () => {
  const scenario = await createScenario();
  const { source, target, colleague, conversationId } = scenario;
  source.session.socket.stopConnecting();
  source.queueText(conversationId, 'Queued');
  const queuedPhoto = await queuePhotos(source, conversationId, {
    caption: 'Queued photo',
  });
  const commit = pauseAtRequest(scenario, 'POST commit');
  await beginTransfer(source, target);
  const resumeCommit = await commit;
  const message = await colleague.sendText(conversationId, 'Meanwhile');
  resumeCommit();

  await waitForTransfer(source, target);
  await syncDevices(conversationId, [target, colleague]);
  for (const device of [target, colleague]) {
    expect(device.listTexts(conversationId).slice(2)).toEqual([
      'Meanwhile',
      'Queued',
      'Queued photo',
    ]);
  }
  expect(await waitForPhoto(colleague, queuedPhoto)).toEqual(scenario.jpeg);
  await colleague.waitForDeliveryState(message, 'delivered');
});

test('the time of writing of a queued message ignores the uptime of the target', async () => {
  const { source, target, colleague, conversationId } = await createScenario();
  source.session.socket.stopConnecting();
  const expectedTimeMs = server.clock.getWallTimeMs();
  const messageId = source.queueText(conversationId, 'Give 5 mg now');
  server.clock.advanceTime(HOUR_MS);
  target.platform.clock.advanceTime(30 * DAY_MS);
  await transferAccount(source, target);
  const { writtenAt } = await colleague.waitForMessage(
    conversationId,
    messageId,
  );
  expect(Math.abs(writtenAt - expectedTimeMs)).toBeLessThan(MINUTE_MS);
});

test('the target has its own dbKey, PIN code, wake token and alert setup', async () => {
  const { source, target } = await createScenario();
  const readWakeToken = ({ session }) =>
    session.store.openRecord(TABLE_CATALOGUE.get('pushToken')).get();
  const sourceWakeToken = await waitUntil(() => readWakeToken(source));
  const { dbKey } = await readSecret(source, 'keys');
  source.session.store
    .openRecord(TABLE_CATALOGUE.get('isAlertSetupComplete'))
    .set(true);
  await source.services.appLock.setBiometricUnlockEnabled(true);
  await source.services.appLock.checkPinCode('000000');

  await target.services.deviceTransfer.startReceiving(
    await offerTransfer(source),
    '135791',
  );
  await waitForTransferStep(source, 'confirmingDevice');
  source.services.deviceTransfer.confirmDevice();
  await waitForState(target, ({ session }) => session.phase === 'active');
  const { appLock } = target.services;
  expect(getState(target)).toMatchObject({
    lock: { isLocked: true },
    transfer: { step: { kind: 'completed' } },
  });
  expect(await appLock.getRemainingAttemptCount()).toBe(10);
  expect(await appLock.isBiometricUnlockEnabled()).toBe(false);
  expect(await appLock.checkPinCode(DEV_PIN_CODE)).toMatchObject({
    isCorrect: false,
  });
  expect(await appLock.checkPinCode('135791')).toMatchObject({
    isCorrect: true,
  });
  expect((await readSecret(target, 'keys')).dbKey).not.toBe(dbKey);
  expect(await waitUntil(() => readWakeToken(target))).not.toBe(
    sourceWakeToken,
  );
  expect(
    target.session.store
      .openRecord(TABLE_CATALOGUE.get('isAlertSetupComplete'))
      .get(),
  ).toBe(false);
});

test('each target publishes a fresh prekey, and rotates once before it sends', async () => {
  const scenario = await createScenario();
  const { colleague, conversationId } = scenario;
  async function expectFreshKeys(source, target) {
    const { epoch } = source.session.epochKeys.get(conversationId);
    const sourcePrekey = await source.session.prekeys.getCurrentPrekey();
    await transferAccount(source, target);
    const { prekeyId } = await target.session.prekeys.getCurrentPrekey();
    expect(prekeyId).not.toBe(sourcePrekey.prekeyId);
    await waitUntil(async () => {
      const { keys } = await colleague.session.api.callRoute('queryKeys', {
        userIds: [target.userId],
      });
      return keys[0].prekey.prekeyId === prekeyId;
    });
    for (const text of ['First', 'Second']) {
      const { messageId } = await target.sendText(conversationId, text);
      expect(
        await colleague.waitForMessage(conversationId, messageId),
      ).toMatchObject({
        content: { text },
        position: { epoch: epoch + 1 },
      });
    }
  }

  await expectFreshKeys(scenario.source, scenario.target);
  await expectFreshKeys(scenario.target, await createTarget(scenario.phone));
});
