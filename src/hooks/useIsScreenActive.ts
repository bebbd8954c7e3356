import { useIsFocused } from '@react-navigation/native';
import { useCallback, useSyncExternalStore } from 'react';
import { useAppSelector } from './useAppSelector';
import { useServices } from './useServices';

/** Whether the user can see the screen: its route is focused, and the app is unlocked and in the foreground. */
export function useIsScreenActive(): boolean {
  const { appLifecycle } = useServices().platform;
  const isFocused = useIsFocused();
  const isLocked = useAppSelector(state => state.lock.isLocked);
  const isInForeground = useSyncExternalStore(
    useCallback(listener => appLifecycle.addListener(listener), [appLifecycle]),
    () => appLifecycle.getState() === 'active',
  );
  return isFocused && isInForeground && !isLocked;
}
