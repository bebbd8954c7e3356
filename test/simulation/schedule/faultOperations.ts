import { DAY_MS, HOUR_MS, SECOND_MS } from '@wardline/protocol';
import { waitUntil } from '../../support/waitUntil';
import type { Direction, LinkFault } from '../environment/faultyNetwork';
import type { SimulatedDevice } from '../environment/simulatedDevice';
import type { Random } from '../random';
import {
  listCurrentDevices,
  type Operation,
  type Simulation,
} from './simulation';

/** Long enough for three send attempts to time out. */
const MAX_FAULT_DURATION_MS = 45 * SECOND_MS;
/** Below the server's limit for an unsent upload, because the days also pass between an upload and its `send`. */
const MAX_SKIPPED_DAY_COUNT = 5;
const MAX_WRITE_COUNT_BEFORE_CRASH = 60;
const DIRECTION_CHOICES: readonly Direction[][] = [
  ['upstream'],
  ['downstream'],
  ['upstream', 'downstream'],
];

export async function waitForServers({
  cluster,
  signal,
}: Simulation): Promise<void> {
  await waitUntil(() => signal.aborted || cluster.isReady());
  signal.throwIfAborted();
}

/** `startFault` returns the function that ends the fault. */
function defineTemporaryFault(
  startFault: (
    device: SimulatedDevice,
    random: Random,
    simulation: Simulation,
  ) => () => void,
): Operation {
  return (simulation, random) => {
    const { activeFaults, clock } = simulation;
    const revertFault = startFault(
      random.pickItem(listCurrentDevices(simulation))!,
      random,
      simulation,
    );
    const endFault = () => activeFaults.delete(endFault) && revertFault();
    activeFaults.add(endFault);
    clock.startTimer(
      endFault,
      random.getInteger(SECOND_MS, MAX_FAULT_DURATION_MS),
    );
    return true;
  };
}

function defineLinkFault(fault: LinkFault): Operation {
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
  (device, _random, { faults }) => {
    faults.incrementCount('offline_periods');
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

export const crashClient: Operation = (simulation, random) => {
  random.pickItem(listCurrentDevices(simulation))!.writeCountBeforeCrash =
    random.getInteger(0, MAX_WRITE_COUNT_BEFORE_CRASH);
  return true;
};

export const skewClock: Operation = (simulation, random) => {
  const maxSkewMs = random.pickItem([HOUR_MS, DAY_MS, 400 * DAY_MS])!;
  random.pickItem(listCurrentDevices(simulation))!.clockSkewMs =
    random.getInteger(-maxSkewMs, maxSkewMs);
  simulation.faults.incrementCount('clock_skews');
  return true;
};

/** Advances the clocks by days, so that epoch keys and prekeys expire and retention deletes delivered messages. */
export const skipDays: Operation = async ({ cluster, clock }, random) => {
  const durationMs = random.getInteger(1, MAX_SKIPPED_DAY_COUNT) * DAY_MS;
  // Stalled and duplicated frames arrive and get their responses first, because no network delays a frame for days.
  await clock.advanceTime(MAX_FAULT_DURATION_MS);
  await clock.advanceTime(durationMs);
  await clock.waitForOverdueWork();
  cluster.advanceTime(durationMs);
  return true;
};

export const killServer: Operation = async (simulation, random) => {
  const { cluster, faults } = simulation;
  await waitForServers(simulation);
  cluster.replaceServer(random.pickItem(cluster.listUrls())!);
  faults.incrementCount('server_kills');
  return true;
};

/** Waits for a starting server, which is meant to exit when it cannot migrate. */
export const terminateConnections: Operation = async simulation => {
  await waitForServers(simulation);
  if ((await simulation.cluster.terminateConnections()) > 0) {
    simulation.faults.incrementCount('database_terminations');
  }
  return true;
};
