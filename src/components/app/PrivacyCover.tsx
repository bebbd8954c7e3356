import { StyleSheet, View } from 'react-native';
import { useAppSelector } from '../../hooks/useAppSelector';
import { Logo, Screen } from '../../ui';

/** Covers the window during start-up and a wipe, and while the app is inactive. */
export function PrivacyCover() {
  const isVisible = useAppSelector(
    ({ lock, session }) => lock.isCovered || session.phase === 'starting',
  );
  return (
    isVisible && (
      <View style={StyleSheet.absoluteFill} testID="privacy-cover">
        <Screen edges={[]} style={styles.content}>
          <Logo size={84} />
        </Screen>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  content: { alignItems: 'center', justifyContent: 'center' },
});
