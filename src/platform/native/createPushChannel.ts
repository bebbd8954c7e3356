import { AppRegistry } from 'react-native';
import { createWakeListeners } from '../createWakeListeners';
import type { PushChannel } from '../network';
import WakeServiceAndroid from './specs/NativeWakeServiceAndroid';

/** Call while the bundle loads, because WakeTaskService.kt starts its task without an activity. Null on iOS. */
export function createPushChannel(): PushChannel | null {
  const wakeService = WakeServiceAndroid;
  if (!wakeService) {
    return null;
  }
  const { onWake, dispatchWake } = createWakeListeners();
  AppRegistry.registerHeadlessTask(
    'WardlineWake',
    () => (data: { conversationId: string | null }) =>
      dispatchWake(data.conversationId),
  );
  return {
    register: (wakeToken, socketUrl) =>
      wakeService.registerToken(wakeToken, socketUrl),
    unregister: () => wakeService.unregisterToken(),
    onWake,
  };
}
