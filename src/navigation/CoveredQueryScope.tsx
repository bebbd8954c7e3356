import { type ReactNode, useEffect, useState } from 'react';
import { QuerySchedulerContext } from '../hooks/useLiveQuery';
import { useMainNavigation } from '../hooks/useMainNavigation';

const IDLE_INTERVAL_MS = 500;

type UpdateTime = 'idle' | 'nextTask';

function createListenerQueue(updateTime: UpdateTime) {
  const waitsForIdle = updateTime === 'idle';
  const listeners = new Set<() => void>();
  let timer: ReturnType<typeof setInterval> | undefined;
  let isCovered = false;
  let isIdle = true;

  function flushListeners(): void {
    clearInterval(timer);
    timer = undefined;
    const dueListeners = [...listeners];
    listeners.clear();
    dueListeners.forEach(listener => listener());
  }

  function flushIfIdle(): void {
    if (isIdle || !waitsForIdle) {
      flushListeners();
    }
    isIdle = true;
  }

  return {
    scheduleListener(listener: () => void): void {
      if (isCovered) {
        listeners.add(listener);
        isIdle = false;
        timer ??= setInterval(flushIfIdle, waitsForIdle ? IDLE_INTERVAL_MS : 0);
      } else {
        listener();
      }
    },
    setCovered(value: boolean): void {
      isCovered = value;
      flushListeners();
    },
  };
}

/**
 * While another screen covers this route, its live queries wait until `updateTime`, so that they take no time
 * from typing and sending. They catch up together, at the latest when the route starts to appear.
 */
export function CoveredQueryScope({
  updateTime,
  children,
}: {
  updateTime: UpdateTime;
  children: ReactNode;
}) {
  const navigation = useMainNavigation();
  const [{ scheduleListener, setCovered }] = useState(() =>
    createListenerQueue(updateTime),
  );

  useEffect(() => {
    const subscriptions = [
      navigation.addListener('blur', () => setCovered(true)),
      navigation.addListener('focus', () => setCovered(false)),
      // The back gesture of iOS shows the route before it is focused.
      navigation.addListener('transitionStart', ({ data }) =>
        setCovered(data.closing && !navigation.isFocused()),
      ),
    ];
    return () => {
      subscriptions.forEach(unsubscribe => unsubscribe());
      setCovered(false);
    };
  }, [navigation, setCovered]);

  return (
    <QuerySchedulerContext value={scheduleListener}>
      {children}
    </QuerySchedulerContext>
  );
}
