import { DAY_MS, HOUR_MS, SECOND_MS } from '@wardline/protocol';
import { recordFault } from '../environment/environment';
import type { Direction, LinkFault } from '../environment/faultyNetwork';
import type { SimulatedDevice } from '../environment/simulatedDevice';
import type { Random } from '../random';
import {
  listActors,
  listCurrentDevices,
  type Operation,
  type Simulation,
} from './simulation';

/** Long enough for three send attempts to time out. */
const MAX_FAULT_DURATION_MS = 45 * SECOND_MS;
/** Below the server's limit for an unsent upload, because the days also pass between an upload and its `send`. */
const MAX_SKIPPED_DAY_COUNT = 5;
/** Above the 90 days for which the server keeps an undelivered message. */
const ABSENCE_DAY_COUNT = 100;
const MAX_WRITE_COUNT_BEFORE_CRASH = 60;
const DIRECTION_CHOICES: readonly Direction[][] = [
  ['upstream'],
  ['downstream'],
  ['upstream', 'downstream'],
];

type DeviceFault = (
  simulation: Simulation,
  random: Random,
  device?: SimulatedDevice,
) => boolean;

const pickDevice = (simulation: Simulation, random: Random) =>
  random.pickItem(listCurrentDevices(simulation))!;

/** `startFault` returns the function that ends the fault. */
function defineTemporaryFault(
  startFault: (
    device: SimulatedDevice,
    random: Random,
    simulation: Simulation,
  ) => () => void,
): DeviceFault {
  return (simulation, random, device = pickDevice(simulation, random)) => {
    const { activeFaults, clock } = simulation;
    const revertFault = startFault(device, random, simulation);
    const endFault = () => activeFaults.delete(endFault) && revertFault();
    activeFaults.add(endFault);
    clock.startTimer(
      endFault,
      random.getInteger(SECOND_MS, MAX_FAULT_DURATION_MS),
    );
    return true;
  };
}

function defineLinkFault(fault: LinkFault): DeviceFault {
  return defineTemporaryFault(({ network }, random) => {
    const directions = random.pickItem(DIRECTION_CHOICES)!;
    directions.forEach(direction => network.startFault(direction, fault));
    return () =>
      directions.forEach(direction => network.endFault(direction, fault));
  });
}

export const dropFrames = defineLinkFault('dropped');
export const stallFrames = defineLinkFault('stalled');
export const duplicateFrames = defineLinkFault('duplicated');

export const disconnectDevice = defineTemporaryFault(
  (device, _random, simulation) => {
    recordFault(simulation, device.name, 'offline_periods');
    device.setOnline(false);
    return () => device.setOnline(true);
  },
);

/** The disk rejects every write, every write but a removal, or, when it is nearly full, some writes. */
export const fillDisk = defineTemporaryFault((device, random) => {
  device.isWriteRejected = random.pickItem<SimulatedDevice['isWriteRejected']>([
    () => true,
    write => write.value !== null,
    () => random.getBoolean(0.2),
  ])!;
  return () => (device.isWriteRejected = null);
});

export const crashClient: DeviceFault = (
  simulation,
  random,
  device = pickDevice(simulation, random),
) => {
  device.writeCountBeforeCrash = random.getInteger(
    0,
    MAX_WRITE_COUNT_BEFORE_CRASH,
  );
  return true;
};

export const DEVICE_FAULTS = [
  dropFrames,
  stallFrames,
  duplicateFrames,
  disconnectDevice,
  fillDisk,
  crashClient,
  crashClient,
];

export const skewClock: Operation = (simulation, random) => {
  const maxSkewMs = random.pickItem([HOUR_MS, DAY_MS, 400 * DAY_MS])!;
  const device = pickDevice(simulation, random);
  device.clockSkewMs = random.getInteger(-maxSkewMs, maxSkewMs);
  recordFault(simulation, device.name, 'clock_skews', device.clockSkewMs);
  return true;
};

async function advanceDays(
  { cluster, clock }: Simulation,
  dayCount: number,
): Promise<void> {
  // Stalled and duplicated frames arrive and get their responses first, because no network delays a frame for days.
  await clock.advanceTime(MAX_FAULT_DURATION_MS);
  await clock.skipTime(dayCount * DAY_MS, cluster.synchronizeClocks);
  await clock.waitForOverdueWork();
  await cluster.runRetention();
}

/** Epoch keys, prekeys and messages with a deletion period expire, and retention deletes delivered messages. */
export const skipDays: Operation = async (simulation, random) => {
  await advanceDays(simulation, random.getInteger(1, MAX_SKIPPED_DAY_COUNT));
  return true;
};

function setAbsent(device: SimulatedDevice, isAbsent: boolean): void {
  device.isAbsent = isAbsent;
  device.setOnline(true);
}

export const startAbsence: Operation = (simulation, random) => {
  const { activeFaults, trace } = simulation;
  const device = random.pickItem(listActors(simulation))?.device;
  if (!device) {
    return false;
  }
  trace.recordEvent(device.name, 'absence_started');
  setAbsent(device, true);
  const endFault = () =>
    activeFaults.delete(endFault) && setAbsent(device, false);
  activeFaults.add(endFault);
  return true;
};

/** The absent device returns after the server has deleted what it missed. No backup is restored at that age. */
export const endAbsence: Operation = async simulation => {
  const device = simulation.devices.find(({ isAbsent }) => isAbsent);
  if (!device || simulation.cluster.database.hasBackup()) {
    return false;
  }
  await advanceDays(simulation, ABSENCE_DAY_COUNT);
  recordFault(simulation, device.name, 'long_absences');
  setAbsent(device, false);
  return true;
};
