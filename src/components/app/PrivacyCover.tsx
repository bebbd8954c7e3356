import { StyleSheet } from 'react-native';
import { Logo, Screen } from '../../ui';

/** Shown during start-up and a wipe, and in the app switcher. */
export function PrivacyCover() {
  return (
    <Screen edges={[]} style={styles.cover} testID="privacy-cover">
      <Logo size={84} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center' },
});
