import type { AppState, AppStore } from '../../../redux/store';
import type { ChangeTracker } from '../runtime/changeTracker';
import type { Scheduler } from '../runtime/scheduler';

/** Returns a getter that live queries can depend on. They do not observe a direct read of `appStore`. */
export function trackAppState<Value>(
  appStore: AppStore,
  changeTracker: ChangeTracker,
  scheduler: Scheduler,
  selectValue: (state: AppState) => Value,
): () => Value {
  const readValue = () => selectValue(appStore.getState());
  const signal = changeTracker.createSignal(readValue());
  scheduler.addCleanup(appStore.subscribe(() => signal.set(readValue())));
  return signal.get;
}
