import type { Counters } from '../counters';
import { createRandom } from '../random';
import {
  confirmColleague,
  connectColleague,
  reregisterUser,
} from './accountOperations';
import * as faults from './faultOperations';
import * as groups from './groupOperations';
import * as messages from './messageOperations';
import type { Operation, Simulation } from './simulation';

const MAX_OPERATION_INTERVAL_MS = 600;

/** Each round has every operation this many times, so that one round covers every kind of fault. */
const OPERATIONS: Record<
  string,
  readonly [count: number, operation: Operation]
> = {
  send_group_text: [190, messages.sendGroupText],
  send_direct_text: [110, messages.sendDirectText],
  send_text_burst: [15, messages.sendTextBurst],
  send_photos: [20, messages.sendPhotos],
  retry_message: [8, messages.retryMessage],
  read_conversation: [20, messages.readConversation],
  create_group: [1, groups.createGroup],
  add_member: [16, groups.addMember],
  remove_member: [7, groups.removeMember],
  leave_group: [4, groups.leaveGroup],
  promote_member: [4, groups.promoteMember],
  rename_group: [2, groups.renameGroup],
  close_group: [1, groups.closeGroup],
  reregister_user: [2, reregisterUser],
  confirm_colleague: [24, confirmColleague],
  connect_colleague: [4, connectColleague],
  drop_frames: [10, faults.dropFrames],
  stall_frames: [8, faults.stallFrames],
  duplicate_frames: [10, faults.duplicateFrames],
  disconnect_device: [6, faults.disconnectDevice],
  crash_client: [22, faults.crashClient],
  fill_disk: [7, faults.fillDisk],
  skew_clock: [5, faults.skewClock],
  skip_days: [1, faults.skipDays],
  kill_server: [1, faults.killServer],
  terminate_connections: [2, faults.terminateConnections],
};
/** Tried in order when the state does not allow the scheduled operation. The last one is always possible. */
const FALLBACK_NAMES = ['send_direct_text', 'skew_clock'];

const ROUND_NAMES = Object.entries(OPERATIONS).flatMap(([name, [count]]) =>
  Array<string>(count).fill(name),
);
export const ROUND_OPERATION_COUNT = ROUND_NAMES.length;

/**
 * Starts up to one round of operations in a seeded order, without waiting for their results. Each has its own
 * random stream, so the timing of the servers cannot shift the draws of later ones.
 */
export async function runRound(
  simulation: Simulation,
  firstIndex: number,
  operationCount: number,
  startedOperations: Counters,
): Promise<void> {
  const { seed, clock, signal } = simulation;
  const names = createRandom(`${seed}/round/${firstIndex}`)
    .shuffleItems(ROUND_NAMES)
    .slice(0, operationCount);
  for (const [offset, scheduledName] of names.entries()) {
    signal.throwIfAborted();
    const random = createRandom(`${seed}/operation/${firstIndex + offset}`);
    await clock.advanceTime(random.getInteger(0, MAX_OPERATION_INTERVAL_MS));
    for (const name of [scheduledName, ...FALLBACK_NAMES]) {
      const [, startOperation] = OPERATIONS[name]!;
      if (await startOperation(simulation, random)) {
        startedOperations.incrementCount(name);
        break;
      }
    }
  }
}
