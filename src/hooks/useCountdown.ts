import { SECOND_MS } from '@wardline/protocol';
import { useEffect, useReducer } from 'react';
import { useServices } from './useServices';

/** Returns the whole seconds until `deadlineMs`, or 0. It is a wall time, so device sleep counts. */
export function useCountdown(deadlineMs: number): number {
  const { clock } = useServices().platform;
  const [tickCount, recordTick] = useReducer((count: number) => count + 1, 0);
  const secondCount = Math.max(
    0,
    Math.ceil((deadlineMs - clock.getWallTimeMs()) / SECOND_MS),
  );
  const isRunning = secondCount > 0;

  useEffect(
    () => (isRunning ? clock.startTimer(recordTick, SECOND_MS) : undefined),
    [clock, isRunning, tickCount],
  );
  return secondCount;
}
