import { ProtocolError } from '@wardline/protocol';
import type { Session } from '../../../src/bootstrap/session';
import { NetworkError } from '../../../src/services/infrastructure/runtime/errors';
import {
  type Environment,
  isInjectedStorageError,
  recordUnexplainedError,
} from '../environment/environment';
import type { SimulatedDevice } from '../environment/simulatedDevice';
import type { History, RequestContext } from '../model/history';
import type { Random } from '../random';

/** The state of one run. */
export interface Simulation extends Environment {
  readonly signal: AbortSignal;
  readonly history: History;
  /** Includes replaced devices. */
  readonly devices: SimulatedDevice[];
  /** User actions that have started and not ended. */
  readonly pendingTasks: Set<Promise<unknown>>;
  /** Each function ends one fault that is in effect. */
  readonly activeFaults: Set<() => void>;
}

/** Starts its work without waiting for the result. Returns false, and does nothing, when the state does not allow it. */
export type Operation = (
  simulation: Simulation,
  random: Random,
) => boolean | Promise<boolean>;

/** An operation's count in each round, and the fractions of the round between which it is scheduled. */
export type ScheduleEntry = readonly [
  count: number,
  operation: Operation,
  window?: readonly [start: number, end: number],
];

/** A user's current device while its app is running. */
export interface Actor {
  readonly simulation: Simulation;
  readonly device: SimulatedDevice;
  readonly session: Session;
}

export interface ActionContext extends Actor {
  readonly random: Random;
}

export function listCurrentDevices({ devices }: Simulation): SimulatedDevice[] {
  return devices.filter(device => !device.isReplaced);
}

export function listActors(simulation: Simulation): Actor[] {
  return listCurrentDevices(simulation).flatMap(device => {
    const session = device.getSession();
    return session && !device.isAbsent ? { simulation, device, session } : [];
  });
}

export function getRequestContext(
  { simulation, device, session }: Actor,
  conversationId: string,
): RequestContext {
  const bodies = device.records.appliedControlBodies;
  const appliedCount = bodies.size;
  return {
    hadAppliedEvent: body => (bodies.get(body) ?? Infinity) < appliedCount,
    conversationId,
    knownChainLength: session.conversations.chains.get(conversationId)!.length,
    branchIndex: simulation.history.restoreCount,
  };
}

/** Builds the operation that picks one of the choices that all users have, and starts it as a user action. */
export function defineUserOperation<Choice>(
  listChoices: (context: ActionContext) => readonly Choice[],
  runAction: (context: ActionContext, choice: Choice) => unknown,
): Operation {
  return (simulation, random) => {
    for (const actor of random.shuffleItems(listActors(simulation))) {
      const context = { ...actor, random };
      const choice = random.pickItem(listChoices(context));
      if (choice !== undefined) {
        void runUserAction(actor, () => runAction(context, choice));
        return true;
      }
    }
    return false;
  };
}

export function trackTask<Result>(
  { pendingTasks }: Simulation,
  task: Promise<Result>,
): Promise<Result> {
  pendingTasks.add(task);
  return task.finally(() => pendingTasks.delete(task));
}

/**
 * Resolves when the action or its process ends, to the action's error if it has one. A rejection, a network error and
 * a storage error are shown to the user.
 */
export async function runUserAction(
  { simulation, device }: Pick<Actor, 'simulation' | 'device'>,
  runAction: () => unknown,
): Promise<unknown> {
  const { process, name } = device;
  const phase = device.getPhase();
  try {
    await trackTask(simulation, process.raceWithExit(Promise.try(runAction)));
    return undefined;
  } catch (error) {
    const isExplained =
      error instanceof ProtocolError ||
      error instanceof NetworkError ||
      isInjectedStorageError(error) ||
      !process.isRunning() ||
      device.getPhase() !== phase;
    if (isExplained) {
      simulation.trace.recordEvent(name, 'action_failed', String(error));
    } else {
      recordUnexplainedError(simulation, name, error);
    }
    return error;
  }
}
