import { use, useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';
import { BeneathLockContext } from './beneathLockContext';

/** Consumes Android's Back while `isEnabled`. The most recently enabled caller that the lock does not cover receives it. */
export function useAndroidBack(isEnabled: boolean, onBack: () => void): void {
  const isBeneathLock = use(BeneathLockContext);
  const handleBack = useEffectEvent(() => {
    if (isBeneathLock) {
      return false;
    }
    onBack();
    return true;
  });
  useEffect(() => {
    if (!isEnabled || Platform.OS !== 'android') {
      return;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () =>
      handleBack(),
    );
    return () => subscription.remove();
  }, [isEnabled]);
}
