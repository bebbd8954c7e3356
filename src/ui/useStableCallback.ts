import { useCallback, useLayoutEffect, useRef } from 'react';

/** Returns a function of constant identity that calls the last committed `callback`. Unlike an effect event, it can be a prop. */
export function useStableCallback<Arguments extends unknown[]>(
  callback: (...values: Arguments) => void,
): (...values: Arguments) => void {
  const callbackRef = useRef(callback);
  useLayoutEffect(() => {
    callbackRef.current = callback;
  });
  return useCallback((...values) => callbackRef.current(...values), []);
}
