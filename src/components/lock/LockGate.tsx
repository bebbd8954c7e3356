import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { BeneathLockContext, hideToasts, InertView } from '../../ui';

interface LockGateProps {
  lockScreen: ReactNode;
  children: ReactNode;
}

/**
 * Keeps `children` mounted beneath the lock, so unlocking restores the screen, scroll position and draft.
 * The lock screen has no toast host: a toast from a screen beneath would appear in it.
 */
export function LockGate({ lockScreen, children }: LockGateProps) {
  const isLocked = useAppSelector(state => state.lock.isLocked);

  useEffect(() => {
    if (isLocked) {
      Keyboard.dismiss();
      hideToasts();
    }
  }, [isLocked]);

  return (
    <View style={styles.fill}>
      <InertView
        isInert={isLocked}
        style={[styles.fill, isLocked && styles.hidden]}
        testID="protected-content"
      >
        <BeneathLockContext value={isLocked}>{children}</BeneathLockContext>
      </InertView>
      {isLocked && <View style={StyleSheet.absoluteFill}>{lockScreen}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  hidden: { opacity: 0 },
});
