import { PAYLOAD_KINDS } from '@wardline/protocol';
import { checkDevices, traceCheck } from './checkDevices';
import { createCounters } from './counters';
import { startClusterServices } from './environment/clusterServices';
import { recordUnexplainedError } from './environment/environment';
import { createKeyRecorder } from './environment/keyRecorder';
import { startServerCluster } from './environment/serverCluster';
import { createTrace } from './environment/trace';
import { createVirtualClock } from './environment/virtualClock';
import {
  approveRequests,
  createCommunity,
  requestAdmission,
} from './features/communities';
import type { Checker, Violation } from './model/checker';
import { createHistory } from './model/history';
import { createRandom } from './random';
import { connectByInvite, registerDevice } from './schedule/accountOperations';
import { listClusterPhases } from './schedule/clusterOperations';
import { createGroup } from './schedule/groupOperations';
import { listProbePhases } from './schedule/probeConversations';
import { ROUND_OPERATION_COUNT, runRound } from './schedule/runRound';
import { waitForServers } from './schedule/serverOperations';
import {
  listActors,
  type Operation,
  runUserAction,
  type Simulation,
} from './schedule/simulation';
import { waitForQuiescence } from './schedule/waitForQuiescence';

const USER_COUNT = 7;
/** A shorter run can miss a payload kind by chance. */
const FULL_COVERAGE_ROUND_COUNT = 5;
const INITIAL_GROUP_COUNT = 3;
const INITIAL_JOIN_REQUEST_COUNT = 5;

export interface SimulationOptions {
  readonly seed: number;
  readonly operationCount: number;
  /** NATS and a bucket replace `NOTIFY` and the media directory. */
  readonly hasClusterServices: boolean;
  /** Written only when the run fails. */
  readonly tracePath: string;
}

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
      void runUserAction(invitee, () => connectByInvite(invitee, inviter));
    }
  });

const repeatOperation =
  (startOperation: Operation, count: number): Phase =>
  simulation => {
    for (let index = 0; index < count; index++) {
      void startOperation(
        simulation,
        createRandom(`${simulation.seed}/setup/${index}`),
      );
    }
  };

const SETUP_PHASES = [
  registerUsers,
  connectUsers,
  repeatOperation(createGroup, INITIAL_GROUP_COUNT),
  repeatOperation(createCommunity, 1),
  repeatOperation(requestAdmission, INITIAL_JOIN_REQUEST_COUNT),
  repeatOperation(approveRequests, 1),
];

/** Opening a conversation fetches the receipts of its older messages. */
const openAllConversations: Phase = simulation => {
  for (const actor of listActors(simulation)) {
    const { conversations, delivery } = actor.session;
    for (const conversationId of conversations.conversationIds.get()) {
      void runUserAction(actor, () => delivery.refreshReceipts(conversationId));
    }
  }
};

function countCommittedKinds({ loggedMessages }: Checker) {
  const commitsByKind = Map.groupBy(
    loggedMessages,
    ({ plaintext }) => plaintext?.payload.kind as string,
  );
  return Object.fromEntries(
    [...PAYLOAD_KINDS.keys()]
      .sort()
      .map(kind => [kind, commitsByKind.get(kind)?.length ?? 0]),
  );
}

/** Shows how much of the schedule had an effect, and how much the last check compared. */
function countOutcomes({ history, log, loggedMessages, outcomes }: Checker) {
  history.requests.forEach(({ outcome }) =>
    outcomes.incrementCount(`${outcome}_requests`),
  );
  log.branches
    .at(-1)!
    .forEach(row =>
      outcomes.incrementCount(
        `logged_${row.control?.action.type ?? 'messages'}`,
      ),
    );
  loggedMessages
    .filter(message => message.isLost)
    .forEach(() => outcomes.incrementCount('messages_lost_in_restores'));
  return outcomes.getCounts();
}

/** Checks the devices after each round and each probe, and stops at the first failure, which keeps the trace short. */
async function runSchedule(simulation: Simulation, operationCount: number) {
  const { errors, faults } = simulation;
  const operations = createCounters();
  const violations: Violation[] = [];
  const hasFailed = () =>
    violations.length + Object.keys(errors.getCounts()).length > 0;

  async function runPhases(phases: readonly Phase[]): Promise<void> {
    for (const runPhase of phases) {
      if (hasFailed()) {
        return;
      }
      await runPhase(simulation);
      for (const { conversationId, description } of await waitForQuiescence(
        simulation,
      )) {
        if (conversationId) {
          violations.push({
            kind: 'stuck',
            subjectId: conversationId,
            description: `${description} conversationId=${conversationId}`,
          });
        } else {
          recordUnexplainedError(simulation, 'schedule', description);
        }
      }
    }
  }

  const rounds: Phase[][] = [];
  for (let index = 0; index < operationCount; index += ROUND_OPERATION_COUNT) {
    const runOperations = () =>
      runRound(simulation, index, operationCount - index, operations);
    rounds.push(
      simulation.cluster.services
        ? listClusterPhases(runOperations, index)
        : [runOperations],
    );
  }
  const { sendingPhases, leavingPhases } = listProbePhases(
    simulation,
    violations,
  );
  let checker!: Checker;
  await runPhases(SETUP_PHASES);
  for (const phases of [...rounds, sendingPhases, leavingPhases]) {
    await runPhases([...phases, openAllConversations]);
    checker = await checkDevices(
      simulation,
      hasFailed() || !rounds.includes(phases),
    );
    violations.push(...checker.violations);
    if (hasFailed()) {
      traceCheck(simulation, checker);
      violations.forEach(({ kind, description }) =>
        simulation.trace.recordEvent('model', `violation:${kind}`, description),
      );
      break;
    }
  }
  const payloads = countCommittedKinds(checker);
  const unsentKinds = Object.keys(payloads).filter(
    kind => payloads[kind] === 0,
  );
  if (
    !hasFailed() &&
    rounds.length >= FULL_COVERAGE_ROUND_COUNT &&
    unsentKinds.length > 0
  ) {
    recordUnexplainedError(
      simulation,
      'schedule',
      `no payload was committed: kinds=${unsentKinds}`,
    );
  }
  return {
    hasFailed: hasFailed(),
    violations,
    operations: operations.getCounts(),
    faults: faults.getCounts(),
    payloads,
    outcomes: countOutcomes(checker),
    errors: errors.getCounts(),
  };
}

/** Removes its processes, database and files before it resolves or rejects. `interruption` makes it reject. */
export async function runSimulation(
  { seed, operationCount, hasClusterServices, tracePath }: SimulationOptions,
  interruption: AbortSignal,
) {
  await using resources = new AsyncDisposableStack();
  const failure = new AbortController();
  const clock = createVirtualClock();
  const environment = {
    clock,
    trace: createTrace(clock),
    errors: createCounters(),
  };
  const simulation: Simulation = {
    ...environment,
    seed,
    signal: AbortSignal.any([interruption, failure.signal]),
    cluster: await startServerCluster(
      resources,
      environment,
      hasClusterServices ? await startClusterServices(resources) : null,
      error => failure.abort(error),
    ),
    keyRecorder: createKeyRecorder(),
    faults: createCounters(),
    history: createHistory(),
    devices: [],
    pendingTasks: new Set(),
    activeFaults: new Set(),
  };
  resources.defer(() => simulation.devices.forEach(device => device.stopApp()));
  // As on iOS and Android, an unhandled rejection does not end the process.
  process.on('unhandledRejection', error =>
    recordUnexplainedError(simulation, 'unhandled_rejection', error),
  );
  process.on('uncaughtException', error =>
    failure.abort(new Error(`uncaught exception: ${error.stack}`)),
  );

  let hasFailed = true;
  try {
    await waitForServers(simulation);
    await simulation.cluster.database.installLogArchive();
    const result = await runSchedule(simulation, operationCount);
    simulation.signal.throwIfAborted();
    ({ hasFailed } = result);
    return result;
  } finally {
    if (hasFailed && !interruption.aborted) {
      await simulation.trace.writeTrace(tracePath);
      console.error(`trace: ${tracePath}`);
    }
  }
}

export type SimulationResult = Awaited<ReturnType<typeof runSimulation>>;
