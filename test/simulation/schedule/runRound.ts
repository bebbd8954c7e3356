import type { Counters } from '../counters';
import { listFeatureOperations } from '../features/features';
import { createRandom } from '../random';
import * as accounts from './accountOperations';
import { CLUSTER_SCHEDULE } from './clusterOperations';
import * as faults from './faultOperations';
import * as groups from './groupOperations';
import * as servers from './serverOperations';
import type { ScheduleEntry, Simulation } from './simulation';
import * as transfers from './transferOperations';

export const ROUND_OPERATION_COUNT = 500;
const MAX_OPERATION_INTERVAL_MS = 600;
/** Takes the slots that no other operation has. */
const FILLER_NAME = 'text';
/** Always possible. */
const LAST_RESORT_NAME = 'skew_clock';
const DEFERRED_ATTEMPT_COUNT = 3;

/** Each round has every operation, so that one round covers every payload kind and every kind of fault. */
export const SCHEDULE: Readonly<Record<string, ScheduleEntry>> = {
  ...listFeatureOperations(),
  create_group: [1, groups.createGroup],
  add_member: [7, groups.addMember],
  add_former_member: [8, groups.addFormerMember],
  remove_member: [5, groups.removeMember],
  leave_group: [4, groups.leaveGroup],
  promote_member: [4, groups.promoteMember],
  demote_member: [1, groups.demoteMember],
  rename_group: [1, groups.renameGroup],
  close_group: [1, groups.closeGroup],
  reregister_user: [1, accounts.reregisterUser],
  delete_account: [1, accounts.deleteAccount],
  transfer_account: [1, transfers.transferAccount, [0, 0.1]],
  transfer_before_restore: [1, transfers.transferAccount, [0.45, 0.6]],
  confirm_colleague: [10, accounts.confirmColleague],
  connect_colleague: [6, accounts.connectColleague],
  drop_frames: [10, faults.dropFrames],
  stall_frames: [8, faults.stallFrames],
  duplicate_frames: [10, faults.duplicateFrames],
  disconnect_device: [6, faults.disconnectDevice],
  crash_client: [22, faults.crashClient],
  fill_disk: [7, faults.fillDisk],
  skew_clock: [4, faults.skewClock],
  start_absence: [1, faults.startAbsence, [0.1, 0.25]],
  end_absence: [1, faults.endAbsence, [0.3, 0.55]],
  skip_days: [1, faults.skipDays, [0.2, 1]],
  kill_server: [1, servers.killServer],
  terminate_connections: [1, servers.terminateConnections],
  back_up_database: [1, servers.backUpDatabase, [0.5, 0.7]],
  restore_database: [1, servers.restoreDatabase, [0.7, 0.9]],
};

function listRoundNames(
  schedule: typeof SCHEDULE,
  seed: number,
  firstIndex: number,
): string[] {
  const random = createRandom(`${seed}/round/${firstIndex}`);
  const names = Object.entries(schedule).flatMap(([name, [count]]) =>
    Array<string>(count).fill(name),
  );
  return Array.from({ length: ROUND_OPERATION_COUNT }, (_value, index) => {
    const name = names[index] ?? FILLER_NAME;
    const [, , [start, end] = [0, 1]] = schedule[name]!;
    return { name, sortKey: start + (end - start) * random.getFraction() };
  })
    .sort((left, right) => left.sortKey - right.sortKey)
    .map(({ name }) => name);
}

/**
 * Starts up to one round of operations in a seeded order, without waiting for their results. Each has its own
 * random stream, so the timing of the servers cannot shift the draws of later ones. An operation that the state does
 * not allow is deferred, and later takes a filler's slot.
 */
export async function runRound(
  simulation: Simulation,
  firstIndex: number,
  operationCount: number,
  startedOperations: Counters,
): Promise<void> {
  const { seed, clock, signal, trace } = simulation;
  const schedule = {
    ...SCHEDULE,
    ...(simulation.cluster.services && CLUSTER_SCHEDULE),
  };
  const names = listRoundNames(schedule, seed, firstIndex).slice(
    0,
    operationCount,
  );
  const deferredCounts = new Map<string, number>();

  for (const [offset, scheduledName] of names.entries()) {
    signal.throwIfAborted();
    const index = firstIndex + offset;
    const random = createRandom(`${seed}/operation/${index}`);
    await clock.advanceTime(random.getInteger(0, MAX_OPERATION_INTERVAL_MS));

    const candidates = new Set([
      ...(scheduledName === FILLER_NAME ? [] : [scheduledName]),
      ...deferredCounts.keys().take(DEFERRED_ATTEMPT_COUNT),
      FILLER_NAME,
      LAST_RESORT_NAME,
    ]);
    for (const name of candidates) {
      const [, startOperation] = schedule[name]!;
      const isStarted = await startOperation(simulation, random);
      const deferredCount =
        (deferredCounts.get(name) ?? 0) +
        Number(name === scheduledName) -
        Number(isStarted);
      // Deleting first moves a name that stays deferred behind the others.
      deferredCounts.delete(name);
      if (deferredCount > 0) {
        deferredCounts.set(name, deferredCount);
      }
      if (isStarted) {
        trace.recordEvent('schedule', 'operation_started', { index, name });
        startedOperations.incrementCount(name);
        break;
      }
    }
  }
}
