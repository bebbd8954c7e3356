import { ActivityIndicator, StyleSheet } from 'react-native';
import { commonText } from '../../i18n/common';
import { sizes, useTheme } from '../../theme';

export function RowSpinner() {
  const { colors } = useTheme();
  return (
    <ActivityIndicator
      aria-label={commonText.loading}
      color={colors.iconMuted}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({ spinner: { width: sizes.touchTarget } });
