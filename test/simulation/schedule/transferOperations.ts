import { hasErrorCode, SECOND_MS } from '@wardline/protocol';
import { DEV_PIN_CODE } from '../../../dev/headless/headlessDevice';
import { TransferError } from '../../../src/services/features/deviceTransfer/transferError';
import {
  recordFault,
  recordUnexplainedError,
} from '../environment/environment';
import type { SimulatedDevice } from '../environment/simulatedDevice';
import type { Random } from '../random';
import { addDevice, listSettledActors, verifyPhone } from './accountOperations';
import { DEVICE_FAULTS } from './faultOperations';
import {
  type Operation,
  runUserAction,
  type Simulation,
  trackTask,
} from './simulation';

const STEP_INTERVAL_MS = SECOND_MS / 2;
/** For each step. These faults come on top of the schedule's. */
const FAULT_PROBABILITY = 0.05;
const MAX_FAULT_COUNT = 3;
const CANCELLATION_PROBABILITY = 0.0005;

interface Transfer {
  readonly simulation: Simulation;
  readonly source: SimulatedDevice;
  readonly target: SimulatedDevice;
}

const getStep = ({ process }: SimulatedDevice) =>
  process.app.services.appStore.getState().transfer.step;
const getService = ({ process }: SimulatedDevice) =>
  process.app.services.deviceTransfer;
const isWorking = (device: SimulatedDevice) =>
  !!device.getSession()?.socket.isConnected();

/** A restore or a delayed request can leave the server without the source's offer, or with an earlier one. */
async function enterCode({ source, target }: Transfer, code: string) {
  try {
    await getService(target).startReceiving(code, DEV_PIN_CODE);
  } catch (error) {
    const reason = error instanceof TransferError && error.reason;
    if (
      reason !== 'no_offer' &&
      !(reason === 'wrong_code' && source.transferOfferCount > 1)
    ) {
      throw error;
    }
  }
}

/** Does what the two screens ask for next. Resolves to false when the user has to give up. */
async function performNextStep(transfer: Transfer): Promise<boolean> {
  const { simulation, source, target } = transfer;
  const step = getStep(source);
  const runOnDevice = async (
    device: SimulatedDevice,
    runAction: () => unknown,
  ) =>
    !hasErrorCode(
      await runUserAction({ simulation, device }, runAction),
      'unauthenticated',
    );

  for (const device of [source, target]) {
    if (device.getPhase() === 'startFailed') {
      await runOnDevice(
        device,
        device.process.app.services.sessionManager.restoreSession,
      );
    }
  }
  if (step.kind === 'confirmingDevice') {
    return runOnDevice(source, getService(source).confirmDevice);
  }
  if (target.getPhase() === 'signedOut') {
    return runOnDevice(target, () => verifyPhone(simulation, target));
  }
  if (step.kind === 'aborted' || getStep(target).kind === 'aborted') {
    return false;
  }
  if (target.getPhase() !== 'deviceChoice' || source.getPhase() !== 'active') {
    return true;
  }
  if (step.kind === 'showingCode') {
    return runOnDevice(target, () => enterCode(transfer, step.code));
  }
  source.transferOfferCount += 1;
  return runOnDevice(source, getService(source).startSending);
}

/** Resolves to the one device that has the account afterwards. */
async function runTransfer(
  transfer: Transfer,
  random: Random,
): Promise<SimulatedDevice> {
  const { simulation, source, target } = transfer;
  const { activeFaults, clock, trace } = simulation;
  let remainingFaultCount = MAX_FAULT_COUNT;
  const endFaults = () =>
    activeFaults.delete(endFaults) && (remainingFaultCount = 0);
  activeFaults.add(endFaults);
  let isCancelled = false;

  await target.startApp();
  for (;;) {
    await clock.waitForDelay(STEP_INTERVAL_MS);
    const [sourcePhase, targetPhase] = [source.getPhase(), target.getPhase()];
    trace.recordEvent(target.name, 'transfer', [
      sourcePhase,
      getStep(source),
      targetPhase,
      getStep(target),
    ]);
    const isHeld = getStep(source).kind === 'held';
    source.setForeground(isHeld);
    target.hasUnrecordedBanners ||= isHeld;
    if (target.identity && isWorking(source)) {
      recordUnexplainedError(
        simulation,
        target.name,
        'both devices of a transfer work',
      );
    }
    if (target.identity && ['signedOut', 'replaced'].includes(sourcePhase)) {
      return target;
    }
    if (
      isCancelled &&
      isWorking(source) &&
      ['idle', 'aborted'].includes(getStep(source).kind) &&
      ['signedOut', 'deviceChoice'].includes(targetPhase)
    ) {
      return source;
    }
    if (remainingFaultCount > 0 && random.getBoolean(FAULT_PROBABILITY)) {
      remainingFaultCount -= 1;
      random.pickItem(DEVICE_FAULTS)!(
        simulation,
        random,
        random.pickItem([source, target]),
      );
    }
    if (isCancelled) {
      [source, target]
        .filter(
          device =>
            !['idle', 'aborted', 'cancelling', 'completed'].includes(
              getStep(device).kind,
            ),
        )
        .forEach(device => getService(device).cancelTransfer());
    } else {
      isCancelled =
        random.getBoolean(CANCELLATION_PROBABILITY) ||
        !(await performNextStep(transfer));
    }
  }
}

async function moveAccount(transfer: Transfer, random: Random): Promise<void> {
  const { simulation, source, target } = transfer;
  const { devices } = simulation;
  target.identityName = source.identityName;
  target.records = source.records;
  source.isTransferring = target.isTransferring = true;
  getService(source).dismissOutcome();
  const isCommitted = (await runTransfer(transfer, random)) === target;
  source.isTransferring = target.isTransferring = false;
  target.isInBackup = source.isInBackup;
  target.isSessionLost = false;
  const [unusedDevice] = devices.splice(
    devices.indexOf(isCommitted ? source : target),
    1,
  );
  unusedDevice!.stopApp();
  recordFault(
    simulation,
    target.name,
    isCommitted ? 'committed_transfers' : 'aborted_transfers',
  );
  if (isCommitted && simulation.cluster.database.hasBackup()) {
    recordFault(simulation, target.name, 'transfers_missing_from_backup');
  }
}

/** Moves an account to a new device, with further faults on both. The model treats the two devices as one. */
export const transferAccount: Operation = (simulation, random) => {
  const source = random.pickItem(
    listSettledActors(simulation).filter(
      ({ device }) =>
        isWorking(device) &&
        (device.isInBackup || !simulation.cluster.database.hasBackup()),
    ),
  )?.device;
  if (source) {
    const target = addDevice(simulation, source.phone);
    void trackTask(
      simulation,
      moveAccount({ simulation, source, target }, random),
    );
  }
  return !!source;
};
