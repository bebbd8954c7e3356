import type { TransferStep } from '../../src/redux/features/transferSlice';
import type { AppState } from '../../src/redux/store';
import {
  DEV_PIN_CODE,
  HeadlessDevice,
  type HeadlessDeviceOptions,
} from './headlessDevice';
import type { RegistrationServer } from './scenarios';

const WAIT_TIMEOUT_MS = 90_000;
const POLL_INTERVAL_MS = 5;

/** Resolves to the first truthy result of `selectValue`. It needs no session, and continues across restarts. */
export async function waitForState<Value>(
  device: HeadlessDevice,
  selectValue: (state: AppState) => Value | false | null,
  timeoutMs = WAIT_TIMEOUT_MS,
): Promise<Value> {
  const deadlineMs = performance.now() + timeoutMs;
  for (;;) {
    const state = device.services.appStore.getState();
    const value = selectValue(state);
    if (value) {
      return value;
    }
    if (performance.now() > deadlineMs) {
      throw new Error(
        `condition not met: timeoutMs=${timeoutMs} phase=${state.session.phase} transfer=${JSON.stringify(state.transfer)}`,
        { cause: device.platform.crashReporter.caughtErrors.at(-1) },
      );
    }
    await new Promise(resolve => setTimeout(resolve, POLL_INTERVAL_MS));
  }
}

export function waitForTransferStep<Kind extends TransferStep['kind']>(
  device: HeadlessDevice,
  kind: Kind,
  timeoutMs?: number,
) {
  return waitForState(
    device,
    ({ transfer: { step } }) =>
      step.kind === kind && (step as TransferStep & { kind: Kind }),
    timeoutMs,
  );
}

/** A new installation that has entered the SMS code for `phone`, which is registered on another device. */
export async function startTargetDevice(
  server: RegistrationServer,
  phone: string,
  options: Partial<HeadlessDeviceOptions> = {},
): Promise<HeadlessDevice> {
  const device = new HeadlessDevice({ serverUrl: server.url, ...options });
  const { registration, startServices } = device.services;
  await startServices();
  const [code] = await Promise.all([
    server.waitForCode(phone),
    registration.requestCode({ phone, channel: 'sms' }),
  ]);
  await registration.verifyCode({ phone, code });
  return device;
}

/** Resolves to the code that `source` shows. */
export async function offerTransfer(source: HeadlessDevice): Promise<string> {
  await source.services.deviceTransfer.startSending();
  return (await waitForTransferStep(source, 'showingCode')).code;
}

/** Everything that the user does. The devices continue by themselves. */
export async function beginTransfer(
  source: HeadlessDevice,
  target: HeadlessDevice,
): Promise<void> {
  await target.services.deviceTransfer.startReceiving(
    await offerTransfer(source),
    DEV_PIN_CODE,
  );
  await waitForTransferStep(source, 'confirmingDevice');
  source.services.deviceTransfer.confirmDevice();
}

/** Resolves once `source` is wiped, and `target` is unlocked and connected. */
export async function waitForTransfer(
  source: HeadlessDevice,
  target: HeadlessDevice,
  timeoutMs?: number,
): Promise<void> {
  await waitForState(
    target,
    ({ session }) => session.phase === 'active',
    timeoutMs,
  );
  await waitForState(source, ({ session }) => session.phase === 'signedOut');
  await target.services.appLock.unlockWithPinCode(DEV_PIN_CODE);
  await target.waitUntil(({ socket }) => socket.isConnected());
}

export async function transferAccount(
  source: HeadlessDevice,
  target: HeadlessDevice,
): Promise<void> {
  await beginTransfer(source, target);
  await waitForTransfer(source, target);
}
