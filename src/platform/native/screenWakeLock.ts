import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { AppState } from 'react-native';
import { createSharedLock } from '../createSharedLock';
import type { ScreenWakeLock } from '../system';

let subscription: { remove(): void } | undefined;

export const screenWakeLock: ScreenWakeLock = {
  keepAwake: createSharedLock(isHeld => {
    if (isHeld) {
      activateKeepAwake();
      // The flag belongs to the activity's window, and the wake service keeps the process alive without an activity.
      subscription = AppState.addEventListener('change', state => {
        if (state === 'active') {
          activateKeepAwake();
        }
      });
    } else {
      subscription?.remove();
      deactivateKeepAwake();
    }
  }),
};
