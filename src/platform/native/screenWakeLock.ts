import {
  activateKeepAwake,
  deactivateKeepAwake,
} from '@sayem314/react-native-keep-awake';
import { createSharedLock } from '../createSharedLock';
import type { ScreenWakeLock } from '../system';

export const screenWakeLock: ScreenWakeLock = {
  keepAwake: createSharedLock(isHeld =>
    isHeld ? activateKeepAwake() : deactivateKeepAwake(),
  ),
};
