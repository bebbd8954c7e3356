import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../network';
import type { AppLifecycle } from '../system';

/** Reports the link, not Internet reachability: a hospital network may reach only the Wardline server. */
export function createNetworkMonitor(
  appLifecycle: AppLifecycle,
): NetworkMonitor {
  const listeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;

  // By default the library polls a Google address.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(state => {
    // `isConnected` is null while the state is unknown.
    const isConnected = state.isConnected !== false;
    if (isConnected !== isOnline) {
      isOnline = isConnected;
      listeners.forEach(listener => listener(isConnected));
    }
  });
  // iOS does not report a change that happens while the app is in the background.
  appLifecycle.addListener(state => state === 'active' && NetInfo.refresh());

  return {
    isOnline: () => isOnline,
    addListener(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
