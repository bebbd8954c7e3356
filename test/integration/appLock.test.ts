import { MINUTE_MS, SECOND_MS } from '@wardline/protocol';
import {
  DEV_PIN_CODE,
  type HeadlessDevice,
} from '../../dev/headless/headlessDevice';
import { setUpTestDevices } from '../support/testDevices';

const WRONG_PIN_CODE = '000000';
const PROMPT = { title: 'Unlock', cancel: 'Cancel' };
const { createDevice } = setUpTestDevices();

const getLockState = (device: HeadlessDevice) =>
  device.services.appStore.getState().lock;

// `advanceTime` moves the monotonic clock, which on iOS and Android includes device sleep.
describe('returning from the background', () => {
  test.each([
    ['1 min', MINUTE_MS, 0, false],
    ['2 min', 2 * MINUTE_MS, 0, true],
    [
      '3 min with the wall clock set back by 3 min',
      3 * MINUTE_MS,
      -3 * MINUTE_MS,
      true,
    ],
    [
      '3 min with the wall clock set back by 2 min',
      3 * MINUTE_MS,
      -2 * MINUTE_MS,
      true,
    ],
    [
      '1 min with the wall clock set back by 1 min',
      MINUTE_MS,
      -MINUTE_MS,
      true,
    ],
    [
      '1 min with the wall clock corrected by 1 s',
      MINUTE_MS,
      -SECOND_MS,
      false,
    ],
    ['the wall clock alone advanced by 3 min', 0, 3 * MINUTE_MS, true],
  ])('after %s, offline', async (_name, durationMs, wallOffsetMs, isLocked) => {
    const device = await createDevice('Alice');
    const { appLifecycle, clock } = device.platform;
    device.setOnline(false);
    appLifecycle.setState('inactive');
    expect(getLockState(device)).toEqual({
      isCovered: true,
      isLocked: false,
    });
    let wasExposed = false;
    device.services.appStore.subscribe(() => {
      wasExposed ||= !Object.values(getLockState(device)).includes(true);
    });

    appLifecycle.setState('background');
    clock.advanceTime(durationMs);
    clock.shiftWallTime(wallOffsetMs);
    appLifecycle.setState('inactive');
    appLifecycle.setState('active');
    expect(getLockState(device)).toEqual({ isCovered: false, isLocked });
    expect(wasExposed).toBe(!isLocked);
  });
});

test('a cold start is locked, and the correct PIN code on the last attempt restores all ten attempts', async () => {
  const device = await createDevice('Alice');
  await device.restartApp({ shouldUnlock: false });
  const { appLock } = device.services;
  const results = await Promise.all(
    Array.from({ length: 9 }, () => appLock.unlockWithPinCode(WRONG_PIN_CODE)),
  );
  expect(results.map(result => result.remainingAttemptCount)).toEqual([
    9, 8, 7, 6, 5, 4, 3, 2, 1,
  ]);
  expect(getLockState(device).isLocked).toBe(true);

  await appLock.unlockWithPinCode(DEV_PIN_CODE);
  expect(getLockState(device).isLocked).toBe(false);
  expect(await appLock.getRemainingAttemptCount()).toBe(10);
});

test('a PIN code attempt that cannot be counted returns no result', async () => {
  const device = await createDevice('Alice');
  const { appLock } = device.services;
  appLock.lockApp();
  device.disk.setWriteHook(({ area }) => {
    if (area === 'keychain') {
      throw new Error('disk full');
    }
  });
  await expect(appLock.unlockWithPinCode(WRONG_PIN_CODE)).rejects.toThrow(
    'disk full',
  );
  await expect(appLock.unlockWithPinCode(DEV_PIN_CODE)).rejects.toThrow(
    'disk full',
  );
  expect(getLockState(device).isLocked).toBe(true);
});

test('a failure to hash the PIN code consumes no attempt', async () => {
  let shouldFail = false;
  const device = await createDevice('Alice', {
    overridePlatform: ({ crypto }) => ({
      crypto: {
        ...crypto,
        deriveScrypt: (...parameters) =>
          shouldFail
            ? Promise.reject(new Error('out of memory'))
            : crypto.deriveScrypt(...parameters),
      },
    }),
  });
  const { appLock } = device.services;
  shouldFail = true;
  await expect(appLock.unlockWithPinCode(DEV_PIN_CODE)).rejects.toThrow(
    'out of memory',
  );
  expect(await appLock.getRemainingAttemptCount()).toBe(10);
});

test('biometrics unlock only while enabled and accepted, and survive a PIN change', async () => {
  const device = await createDevice('Alice');
  const { appLock } = device.services;
  const { biometricStorage } = device.platform;
  async function tryBiometricUnlock() {
    appLock.lockApp();
    await appLock.unlockWithBiometrics(PROMPT);
    return !getLockState(device).isLocked;
  }

  expect(await tryBiometricUnlock()).toBe(false);
  await appLock.setBiometricUnlockEnabled(true);
  await appLock.changePinCode('135790');
  expect(await tryBiometricUnlock()).toBe(true);
  biometricStorage.setPromptAccepted(false);
  expect(await tryBiometricUnlock()).toBe(false);
  biometricStorage.setPromptAccepted(true);
  await biometricStorage.setSecret('another secret');
  expect(await tryBiometricUnlock()).toBe(false);
  await appLock.setBiometricUnlockEnabled(false);
  expect(device.disk.listKeys('biometric')).toEqual([]);
});
