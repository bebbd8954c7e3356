import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { UserActivityContext } from '../../ui';

/** Runs the idle lock while mounted, and reports the input that `children` receive. */
export function IdleLockScope({ children }: { children: ReactNode }) {
  const { recordActivity, watchIdleTime } = useServices().appLock;
  useEffect(() => watchIdleTime(), [watchIdleTime]);

  function observeTouch(): false {
    recordActivity();
    return false;
  }

  return (
    <View style={styles.fill} onStartShouldSetResponderCapture={observeTouch}>
      <UserActivityContext value={recordActivity}>
        {children}
      </UserActivityContext>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
