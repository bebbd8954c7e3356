import { MINUTE_MS } from '@wardline/protocol';
import { useCallback, useSyncExternalStore } from 'react';
import { useLocalTime } from './useLocalTime';
import { useSession } from './useServices';

/** Local midnight in milliseconds. It changes once a day, so that memoised rows turn "14:05" into "Yesterday". */
export function useStartOfToday(): number {
  const { serverClock, platform } = useSession();
  const { calendar } = useLocalTime();
  const subscribeToClock = useCallback(
    (listener: () => void) => {
      const timer = setInterval(listener, MINUTE_MS);
      const removeListener = platform.appLifecycle.addListener(listener);
      return () => {
        clearInterval(timer);
        removeListener();
      };
    },
    [platform],
  );
  return useSyncExternalStore(subscribeToClock, () =>
    calendar.getStartOfDayMs(serverClock.getEstimateMs()),
  );
}
