import { SECOND_MS } from '@wardline/protocol';
import type { Clock } from '../platform';

/** Shorter than the timeout in WakeTaskService.kt, after which timers stop. */
const WAKE_TASK_TIMEOUT_MS = 45 * SECOND_MS;

interface ManagedServices {
  /** Idempotent. */
  openServices(): Promise<void>;
  closeServices(): void;
  lockApp(): void;
}

/** The screens and the wake tasks of a process share one session, which stays open while any of them runs. */
export function createServiceLifetime(clock: Clock, services: ManagedServices) {
  let hasScreens = false;
  let taskCount = 0;

  function closeIfUnused(): void {
    if (!hasScreens && taskCount === 0) {
      services.closeServices();
    }
  }

  return {
    startServices(): Promise<void> {
      hasScreens = true;
      return services.openServices();
    },

    stopServices(): void {
      hasScreens = false;
      if (taskCount > 0) {
        // The next screens would otherwise inherit the unlocked session.
        services.lockApp();
      }
      closeIfUnused();
    },

    /** Closes the session even during a wake task, as the end of the process does. */
    terminateServices: services.closeServices,

    async runWakeTask(task: () => Promise<void>): Promise<void> {
      taskCount += 1;
      let cancelTimeout = () => {};
      try {
        await Promise.race([
          services.openServices().then(task),
          new Promise<void>(resolve => {
            cancelTimeout = clock.startTimer(resolve, WAKE_TASK_TIMEOUT_MS);
          }),
        ]);
      } finally {
        cancelTimeout();
        taskCount -= 1;
        closeIfUnused();
      }
    },
  };
}
