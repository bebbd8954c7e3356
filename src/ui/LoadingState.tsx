import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../theme';
import { AppText } from './AppText';
import { Spinner } from './Spinner';

export function LoadingState({ label }: { label?: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <Spinner label={label} size="large" color={colors.accent} />
      {label ? (
        <AppText
          aria-hidden
          variant="secondary"
          tone="secondary"
          align="center"
        >
          {label}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    padding: 32,
  },
});
