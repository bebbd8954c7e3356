import { StyleSheet } from 'react-native';
import { sizes, useTheme } from '../../theme';
import { Spinner } from '../../ui';

export function RowSpinner() {
  const { colors } = useTheme();
  return <Spinner color={colors.iconMuted} style={styles.spinner} />;
}

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget } });
