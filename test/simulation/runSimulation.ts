import { createCounters } from './counters';
import { recordWarning } from './environment/environment';
import { createKeyRecorder } from './environment/keyRecorder';
import { startServerCluster } from './environment/serverCluster';
import { createVirtualClock } from './environment/virtualClock';
import { findViolations } from './model/findViolations';
import { createHistory } from './model/history';
import type { Observation } from './model/observation';
import { installLogArchive, readLog } from './model/serverLog';
import { observeDevice } from './observeDevice';
import { createRandom } from './random';
import { connectByInvite, registerDevice } from './schedule/accountOperations';
import { waitForServers } from './schedule/faultOperations';
import { createGroup } from './schedule/groupOperations';
import { ROUND_OPERATION_COUNT, runRound } from './schedule/runRound';
import {
  listActors,
  runUserAction,
  type Simulation,
} from './schedule/simulation';
import { waitForQuiescence } from './schedule/waitForQuiescence';

const USER_COUNT = 7;
const INITIAL_GROUP_COUNT = 3;

/** The devices reach quiescence after each phase. */
type Phase = (simulation: Simulation) => unknown;

const registerUsers: Phase = simulation => {
  for (let index = 0; index < USER_COUNT; index++) {
    registerDevice(simulation, `+1202555010${index}`);
  }
};

/** Each user starts with four colleagues. */
const connectUsers: Phase = simulation =>
  listActors(simulation).forEach((invitee, index, actors) => {
    for (const inviter of [actors.at(index - 1)!, actors.at(index - 2)!]) {
      void runUserAction(simulation, invitee.device, () =>
        connectByInvite(simulation, invitee, inviter),
      );
    }
  });

const createGroups: Phase = simulation => {
  for (let index = 0; index < INITIAL_GROUP_COUNT; index++) {
    void createGroup(
      simulation,
      createRandom(`${simulation.seed}/group/${index}`),
    );
  }
};

/** Opening a conversation fetches the receipts of its older messages. */
const openAllConversations: Phase = simulation => {
  for (const { device, session } of listActors(simulation)) {
    for (const conversationId of session.conversations.conversationIds.get()) {
      void runUserAction(simulation, device, () =>
        session.delivery.refreshReceipts(conversationId),
      );
    }
  }
};

async function observeSimulation({
  cluster,
  devices,
  history,
  keyRecorder,
}: Simulation): Promise<Observation> {
  devices.forEach(device => device.stopApp());
  const log = await readLog(cluster.database);
  const conversationIds = new Set(
    [...log, ...history.messages].map(({ conversationId }) => conversationId),
  );
  return {
    history,
    log,
    holdersByKey: keyRecorder.holdersByKey,
    devices: await Array.fromAsync(
      devices.filter(device => device.identity),
      device => observeDevice(device, conversationIds),
    ),
  };
}

/** Shows how much of the schedule had an effect. */
function countOutcomes({
  history,
  log,
  devices,
}: Observation): Record<string, number> {
  const { incrementCount, getCounts } = createCounters();
  history.messages.forEach(message =>
    incrementCount(`${message.outcome}_messages`),
  );
  log.forEach(row =>
    incrementCount(`logged_${row.control?.action.type ?? 'messages'}`),
  );
  for (const { timelines, releasedMessageIds } of devices) {
    releasedMessageIds.forEach(() => incrementCount('released_messages'));
    for (const { isUnsent, failure, photos } of [
      ...timelines.values(),
    ].flat()) {
      incrementCount(
        isUnsent ? `unsent_${failure ?? 'queued'}` : 'checked_bubbles',
      );
      photos.forEach(photo => photo && incrementCount('checked_photos'));
    }
  }
  return getCounts();
}

/** Removes its processes, database and files before it resolves or rejects. `interruption` makes it reject. */
export async function runSimulation(
  seed: number,
  operationCount: number,
  interruption: AbortSignal,
) {
  await using resources = new AsyncDisposableStack();
  const failure = new AbortController();
  const simulation: Simulation = {
    seed,
    signal: AbortSignal.any([interruption, failure.signal]),
    cluster: await startServerCluster(resources, error => failure.abort(error)),
    clock: createVirtualClock(),
    keyRecorder: createKeyRecorder(),
    faults: createCounters(),
    warnings: createCounters(),
    history: createHistory(),
    devices: [],
    pendingTasks: new Set(),
    activeFaults: new Set(),
  };
  resources.defer(() => simulation.devices.forEach(device => device.stopApp()));
  // As on iOS and Android, an unhandled rejection does not end the process.
  process.on('unhandledRejection', error =>
    recordWarning(simulation, 'unhandled rejection', error),
  );
  process.on('uncaughtException', error =>
    failure.abort(new Error(`uncaught exception: ${error.stack}`)),
  );
  await waitForServers(simulation);
  await installLogArchive(simulation.cluster.database);

  const operations = createCounters();
  const phases = [registerUsers, connectUsers, createGroups];
  for (let index = 0; index < operationCount; index += ROUND_OPERATION_COUNT) {
    phases.push(() =>
      runRound(simulation, index, operationCount - index, operations),
    );
  }
  let pendingWork: string[] = [];
  for (const runPhase of [...phases, openAllConversations]) {
    await runPhase(simulation);
    pendingWork = await waitForQuiescence(simulation);
    if (pendingWork.length > 0) {
      break;
    }
  }

  const observation = await observeSimulation(simulation);
  return {
    pendingWork,
    violations: findViolations(observation),
    operations: operations.getCounts(),
    faults: simulation.faults.getCounts(),
    outcomes: countOutcomes(observation),
    warnings: simulation.warnings.getCounts(),
  };
}

export type SimulationResult = Awaited<ReturnType<typeof runSimulation>>;
