import {
  DEV_PIN_CODE,
  HeadlessDevice,
} from '../../dev/headless/headlessDevice';
import { revokeDevice } from '../../server/src/accounts/operatorService';
import { revokeReplacedDevices } from '../../server/src/operator/revokeReplacedDevices';
import { getSendRestriction } from '../../src/services/messaging/conversations/sendRestriction';
import { generatePhone } from '../support/apiAccount';
import { setUpTestDevices } from '../support/testDevices';
import { waitUntil } from '../support/waitUntil';

const MESSAGE_TEXT = 'Bed 4: potassium 6.8';
const { createDevice, createPair, getServer } = setUpTestDevices();

const getSessionState = (device: HeadlessDevice) =>
  device.services.appStore.getState().session;
const waitForPhase = (device: HeadlessDevice, phase: string) =>
  waitUntil(() => getSessionState(device).phase === phase);

const listStoredKeys = (device: HeadlessDevice) =>
  device.disk.listEntries().map(entry => entry.key);

async function expectWiped(device: HeadlessDevice, wipeReason?: string) {
  await waitForPhase(device, 'signedOut');
  expect(getSessionState(device).wipeReason).toBe(wipeReason);
  expect(listStoredKeys(device)).toEqual(
    device.platform.networkMonitor.isOnline() ? [] : ['pendingSignOuts'],
  );
  expect(device.services.sessionManager.getSession()).toBeNull();
}

async function startWithUnreadableKeychain(device: HeadlessDevice) {
  const readError = new Error('keychain locked');
  device.platform.secureStorage.setReadError(readError);
  await device.services.startServices();
  expect(getSessionState(device).phase).toBe('startFailed');
  expect(device.platform.crashReporter.caughtErrors.splice(0)).toEqual([
    readError,
  ]);
}

/** A device with data in every storage area. */
async function createPopulatedDevice() {
  const phone = generatePhone();
  const { alice: device, bob, conversationId } = await createPair({ phone });
  const { messageId } = await bob.sendText(conversationId, MESSAGE_TEXT);
  await device.waitForMessage(conversationId, messageId);
  await device.services.appLock.setBiometricUnlockEnabled(true);
  await device.platform.fileStorage.writeFile('first', Uint8Array.of(1));
  await device.platform.fileStorage.writeFile('second', Uint8Array.of(2));
  return { device, conversationId, phone };
}

test('9 incorrect PIN codes, a restart and 1 more wipe every store, file, cache and secret, offline', async () => {
  const { device, conversationId } = await createPopulatedDevice();
  device.session.preferences.updatePreferences({
    isCrashReportingEnabled: true,
  });
  device.setOnline(false);
  for (let attempt = 1; attempt <= 9; attempt++) {
    await device.services.appLock.unlockWithPinCode('000000');
  }
  await device.restartApp({ shouldUnlock: false });
  const { chatList } = device.session;
  const { photoPicker, crashReporter } = device.platform;
  const cleanupCount = photoPicker.getCleanupCount();
  expect(chatList.getChatSummary(conversationId).lastEntry).not.toBeNull();

  await device.services.appLock.unlockWithPinCode('000000');
  await expectWiped(device, 'pin_attempts');
  expect(chatList.getChatSummary(conversationId).lastEntry).toBeNull();
  expect(photoPicker.getCleanupCount()).toBeGreaterThan(cleanupCount);
  expect(crashReporter.isEnabled()).toBe(false);
});

test.each([
  ['the app is terminated', (index, faultIndex) => index >= faultIndex],
  ['one write fails', (index, faultIndex) => index === faultIndex],
])(
  'when %s at each write of a wipe, the next start completes it',
  async (_name, shouldFail) => {
    const { device } = await createPopulatedDevice();
    device.setOnline(false);
    const { secrets } = device.session;
    const pinCodeItem = await secrets.readSecret('pin');
    // The state that the tenth incorrect PIN code saves before the wipe begins.
    await secrets.writeSecret('pin', { ...pinCodeItem!, failedPinCount: 10 });
    const snapshot = device.disk.exportSnapshot();

    let writeCount = Infinity;
    for (let faultIndex = 0; faultIndex < writeCount; faultIndex++) {
      device.disk.importSnapshot(snapshot);
      writeCount = 0;
      device.disk.setWriteHook(({ key }) => {
        if (key !== 'pendingSignOuts' && shouldFail(writeCount++, faultIndex)) {
          throw new Error(`write failed: faultIndex=${faultIndex}`);
        }
      });
      await device.restartApp({ shouldUnlock: false });
      expect(getSessionState(device).phase).toBe('startFailed');
      if (faultIndex > 1) {
        expect(device.disk.listKeys('keychain')).not.toContain('keys');
      }

      device.disk.setWriteHook(null);
      await device.restartApp({ shouldUnlock: false });
      expect([
        faultIndex,
        getSessionState(device).phase,
        listStoredKeys(device),
      ]).toEqual([faultIndex, 'signedOut', ['pendingSignOuts']]);
    }
    expect(writeCount).toBeGreaterThanOrEqual(8);
  },
);

test('"Try again" after a failed wipe completes it instead of reopening the session', async () => {
  const { device } = await createPopulatedDevice();
  device.setOnline(false);
  device.disk.setWriteHook(() => {
    throw new Error('storage unavailable');
  });
  await device.services.sessionManager.signOut('signed_out');
  expect(getSessionState(device).phase).toBe('startFailed');
  device.disk.setWriteHook(null);
  await device.services.sessionManager.restoreSession();
  await expectWiped(device, 'signed_out');
  await device.restartApp();
});

test('tasks that outlive a wipe recreate no keychain item or file', async () => {
  const slowWrite = Promise.withResolvers<undefined>();
  const device = await createDevice('Alice', {
    overridePlatform: ({ fileStorage }) => ({
      fileStorage: {
        ...fileStorage,
        writeFile: (name, data) =>
          slowWrite.promise.then(() => fileStorage.writeFile(name, data)),
      },
    }),
  });
  const { platform, prekeys } = device.session;
  const tasks = Promise.allSettled([
    platform.fileStorage.writeFile('in-flight', Uint8Array.of(1)),
    device.services.appLock.changePinCode('135790'),
    prekeys.replacePrekey(),
    device.services.sessionManager.wipeDevice('revoked'),
  ]);
  await waitUntil(() => !device.disk.listKeys('keychain').includes('keys'));
  slowWrite.resolve(undefined);
  await tasks;
  await expect(
    platform.fileStorage.writeFile('late', Uint8Array.of(1)),
  ).rejects.toThrow('wiped');
  await expectWiped(device, 'revoked');
});

test('a registration that is abandoned while its keys are created leaves nothing', async () => {
  const phone = generatePhone();
  const device = new HeadlessDevice({ serverUrl: getServer().url });
  const { registration, sessionManager, startServices } = device.services;
  await startServices();
  await registration.requestCode({ phone, channel: 'sms' });
  await registration.verifyCode({
    phone,
    code: await getServer().waitForCode(phone),
  });
  await registration.submitProfile({ fullName: 'Alice', profession: 'nurse' });
  await Promise.all([
    expect(registration.completeRegistration(DEV_PIN_CODE)).rejects.toThrow(),
    sessionManager.signOut('registration_cancelled'),
  ]);
  await expectWiped(device, 'registration_cancelled');
});

test('keychain items that outlived a reinstall are deleted', async () => {
  const { device } = await createPopulatedDevice();
  device.stopApp();
  device.disk.importSnapshot(
    device.disk
      .exportSnapshot()
      .filter(({ area }) => area === 'keychain' || area === 'biometric'),
  );
  await device.restartApp();
  await expectWiped(device);
});

test.each([true, false])(
  'revocation wipes a locked device (isOnline=%s at the time)',
  async isOnline => {
    const { device } = await createPopulatedDevice();
    device.services.appLock.lockApp();
    device.setOnline(isOnline);
    await revokeDevice(getServer().context, device.userId);
    device.setOnline(true);
    await expectWiped(device, 'revoked');
  },
);

test('a keychain read error wipes nothing and consumes no attempt', async () => {
  const { device, conversationId } = await createPopulatedDevice();
  const { appLock, sessionManager } = device.services;
  device.platform.secureStorage.setReadError(new Error('keychain locked'));
  for (let attempt = 1; attempt <= 10; attempt++) {
    await expect(appLock.unlockWithPinCode(DEV_PIN_CODE)).rejects.toThrow(
      'keychain',
    );
  }
  sessionManager.closeSession();
  const snapshot = device.disk.exportSnapshot();
  await sessionManager.restoreSession();
  expect(getSessionState(device).phase).toBe('startFailed');
  expect(device.disk.exportSnapshot()).toEqual(snapshot);

  await device.restartApp();
  expect(device.listTexts(conversationId)).toEqual([MESSAGE_TEXT]);
});

test('a start at which neither the keychain nor the stores are readable wipes nothing', async () => {
  const { device } = await createPopulatedDevice();
  device.stopApp();
  // Until the first unlock after a reboot, iOS rejects keychain reads and a store can appear empty.
  const snapshot = device.disk
    .exportSnapshot()
    .filter(({ area }) => area === 'keychain');
  device.disk.importSnapshot(snapshot);
  await startWithUnreadableKeychain(device);
  expect(device.disk.exportSnapshot()).toEqual(snapshot);
});

test('a start that failed in the background is repeated in the foreground, locked', async () => {
  const { device, conversationId } = await createPopulatedDevice();
  const { appLifecycle, secureStorage } = device.platform;
  device.stopApp();
  appLifecycle.setState('background');
  await startWithUnreadableKeychain(device);

  secureStorage.setReadError(null);
  appLifecycle.setState('active');
  await waitForPhase(device, 'active');
  expect(device.services.appStore.getState().lock.isLocked).toBe(true);
  expect(device.listTexts(conversationId)).toEqual([MESSAGE_TEXT]);
});

test('services that stop while they start leave no session on the store', async () => {
  const device = await createDevice('Alice');
  const { startServices, stopServices, sessionManager } = device.services;
  device.stopApp();
  const start = startServices();
  stopServices();
  await start;
  expect(sessionManager.getSession() === null).toBe(true);
});

test.each([0, 1])(
  'the correct PIN code on the last attempt wipes nothing when the app is terminated after %d keychain writes',
  async allowedWriteCount => {
    const { device, conversationId } = await createPopulatedDevice();
    device.setOnline(false);
    const { secrets } = device.session;
    const pinCodeItem = await secrets.readSecret('pin');
    await secrets.writeSecret('pin', { ...pinCodeItem!, failedPinCount: 9 });
    let writeCount = 0;
    device.disk.setWriteHook(({ area }) => {
      if (area === 'keychain' && writeCount++ >= allowedWriteCount) {
        throw new Error('terminated');
      }
    });
    await Promise.allSettled([
      device.services.appLock.unlockWithPinCode(DEV_PIN_CODE),
    ]);

    device.disk.setWriteHook(null);
    await device.restartApp();
    expect(getSessionState(device).phase).toBe('active');
    expect(device.listTexts(conversationId)).toEqual([MESSAGE_TEXT]);
  },
);

test('a plain 401 wipes nothing', async () => {
  const { device, conversationId } = await createPopulatedDevice();
  const { secrets } = device.session;
  const storedSession = (await secrets.readSecret('session'))!;
  await secrets.writeSecret('session', {
    ...storedSession,
    sessionToken: [...storedSession.sessionToken].reverse().join(''),
  });
  await device.restartApp();
  await device.waitUntil(
    ({ socket }) => socket.getStatus() === 'unauthenticated',
  );
  await expect(device.session.profiles.refreshAccount()).rejects.toMatchObject({
    code: 'unauthenticated',
  });
  await device.restartApp();
  expect(device.listTexts(conversationId)).toEqual([MESSAGE_TEXT]);
});

test('a replaced device keeps its history behind the PIN', async () => {
  const { device, conversationId, phone } = await createPopulatedDevice();
  await createDevice('Alice', { phone });
  await waitForPhase(device, 'replaced');
  await device.restartApp({ shouldUnlock: false });
  expect(device.services.appStore.getState()).toMatchObject({
    session: { phase: 'replaced' },
    lock: { isLocked: true },
  });
  expect(device.listTexts(conversationId)).toEqual([MESSAGE_TEXT]);
});

test.each([
  ['starts', device => device.restartApp({ shouldUnlock: false })],
  [
    'returns to the foreground',
    ({ platform }) => {
      platform.appLifecycle.setState('background');
      platform.appLifecycle.setState('active');
    },
  ],
  [
    'comes online',
    device => {
      device.setOnline(false);
      device.setOnline(true);
    },
  ],
])(
  'a read-only device that is revoked later is wiped when it %s, and its replacement is not',
  async (_name, triggerCheck) => {
    const phone = generatePhone();
    let rejectionCount = 0;
    const device = await createDevice('Alice', {
      phone,
      overridePlatform: ({ transport }) => ({
        transport: {
          ...transport,
          async sendRequest(request) {
            const response = await transport.sendRequest(request);
            rejectionCount += Number(response.status === 401);
            return response;
          },
        },
      }),
    });
    const replacement = await createDevice('Alice', { phone });
    await waitForPhase(device, 'replaced');
    // The check that follows the replacement must not be the one that finds the revocation.
    await waitUntil(() => rejectionCount > 0);

    await revokeReplacedDevices(getServer().context, replacement.userId);
    await triggerCheck(device);
    await expectWiped(device, 'revoked');
    await replacement.session.profiles.refreshAccount();
    expect(getSessionState(replacement).phase).toBe('active');
  },
);

test('a live query of the send restriction follows a replacement', async () => {
  const { device, conversationId, phone } = await createPopulatedDevice();
  const { session } = device;
  const query = session.changeTracker.createLiveQuery(() =>
    getSendRestriction(session, conversationId),
  );
  let restriction = query.getSnapshot();
  query.subscribe(() => (restriction = query.getSnapshot()));
  device.setOnline(false);
  await createDevice('Alice', { phone });
  device.setOnline(true);
  await waitForPhase(device, 'replaced');
  expect(restriction).toBe('session_replaced');
});

test('signing out ends the session on the server', async () => {
  const { device } = await createPopulatedDevice();
  const { sessionToken } =
    (await device.session.secrets.readSecret('session'))!;
  await device.services.sessionManager.signOut('signed_out');
  await expectWiped(device, 'signed_out');
  const response = await fetch(`${getServer().url}/me`, {
    headers: { authorization: `Bearer ${sessionToken}` },
  });
  expect(response.status).toBe(401);
});
