import type { SessionPhase } from '../../../redux/features/sessionSlice';
import type { AppStore } from '../../../redux/store';
import type { ChangeTracker } from '../runtime/changeTracker';
import type { Scheduler } from '../runtime/scheduler';

/** Returns a getter that live queries can depend on. They do not observe a direct read of `appStore`. */
export function trackSessionPhase(
  appStore: AppStore,
  changeTracker: ChangeTracker,
  scheduler: Scheduler,
): () => SessionPhase {
  const readPhase = () => appStore.getState().session.phase;
  const phase = changeTracker.createSignal(readPhase());
  scheduler.addCleanup(appStore.subscribe(() => phase.set(readPhase())));
  return phase.get;
}
