import type { CancelTimer, Unsubscribe } from '../../../platform';
import { replacePolicy } from '../../../redux/features/policySlice';
import type {
  AppContext,
  SessionContext,
} from '../../infrastructure/context/sessionContext';
import {
  createScheduler,
  getRetryDelayMs,
} from '../../infrastructure/runtime/scheduler';

/**
 * Fetches the policy for a device that gets no `ready` frame: an unregistered, suspended or replaced one. Runs at
 * start, and when the network or the foreground returns.
 */
export function startPolicyFetching(
  {
    platform,
    appStore,
    api,
  }: Pick<AppContext, 'api' | 'appStore' | 'platform'>,
  getSession: () => Pick<SessionContext, 'socket'> | null,
): Unsubscribe {
  const { networkMonitor, appLifecycle } = platform;
  const scheduler = createScheduler(platform);
  const isConnected = () => !!getSession()?.socket.isConnected();
  let cancelRetry: CancelTimer | undefined;

  async function fetchPolicy(failureCount = 0): Promise<void> {
    if (
      isConnected() ||
      !networkMonitor.isOnline() ||
      appLifecycle.getState() !== 'active'
    ) {
      return;
    }
    try {
      const policy = await api.callRoute('getPolicy', {});
      // The policy of a `ready` frame that has arrived meanwhile can be newer.
      if (!isConnected()) {
        appStore.dispatch(replacePolicy(policy));
      }
    } catch (error) {
      scheduler.reportUnexpectedError(error);
      cancelRetry?.();
      cancelRetry = scheduler.startTimer(
        () => fetchPolicy(failureCount + 1),
        getRetryDelayMs(failureCount + 1, error),
      );
    }
  }

  scheduler.addCleanup(networkMonitor.addListener(() => void fetchPolicy()));
  scheduler.addCleanup(appLifecycle.addListener(() => void fetchPolicy()));
  void fetchPolicy();
  return scheduler.stopScheduler;
}
