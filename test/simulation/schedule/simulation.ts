import { ProtocolError } from '@wardline/protocol';
import type { Session } from '../../../src/bootstrap/session';
import { NetworkError } from '../../../src/services/infrastructure/runtime/errors';
import {
  type Environment,
  isInjectedStorageError,
  recordWarning,
} from '../environment/environment';
import type { SimulatedDevice } from '../environment/simulatedDevice';
import type { History } from '../model/history';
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

/** A user's current device while its app is running. */
export interface Actor {
  readonly device: SimulatedDevice;
  readonly session: Session;
}

export function listCurrentDevices({ devices }: Simulation): SimulatedDevice[] {
  return devices.filter(device => !device.isReplaced);
}

export function listActors(simulation: Simulation): Actor[] {
  return listCurrentDevices(simulation).flatMap(device => {
    const session = device.getSession();
    return session ? { device, session } : [];
  });
}

/** Builds the operation that picks one of the choices that all users have, and starts it as a user action. */
export function defineUserOperation<Choice>(
  listChoices: (actor: Actor, simulation: Simulation) => readonly Choice[],
  runAction: (
    context: Actor & { simulation: Simulation; random: Random },
    choice: Choice,
  ) => unknown,
): Operation {
  return (simulation, random) => {
    for (const actor of random.shuffleItems(listActors(simulation))) {
      const choice = random.pickItem(listChoices(actor, simulation));
      if (choice !== undefined) {
        void runUserAction(simulation, actor.device, () =>
          runAction({ ...actor, simulation, random }, choice),
        );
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
 * Resolves when the action or its process ends. A rejection, a network error and a storage error are shown to the user.
 */
export async function runUserAction(
  simulation: Simulation,
  { process }: SimulatedDevice,
  runAction: () => unknown,
): Promise<void> {
  try {
    await trackTask(simulation, process.raceWithExit(Promise.try(runAction)));
  } catch (error) {
    const isExpected =
      error instanceof ProtocolError ||
      error instanceof NetworkError ||
      isInjectedStorageError(error);
    if (
      !isExpected &&
      process.isRunning() &&
      process.app.services.appStore.getState().session.phase === 'active'
    ) {
      recordWarning(simulation, 'user action', error);
    }
  }
}
