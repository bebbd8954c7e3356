import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { spacing } from '../theme';

interface ChipRowProps {
  /** Names the group for screen readers. */
  label: string;
  role?: 'radiogroup' | 'group';
  /** Wraps onto further lines, without side margins, instead of scrolling. */
  isWrapping?: boolean;
  children: ReactNode;
}

export function ChipRow({
  label,
  role = 'radiogroup',
  isWrapping = false,
  children,
}: ChipRowProps) {
  const group = (
    <View
      role={role}
      aria-label={label}
      style={[styles.group, isWrapping ? styles.wrapping : styles.inset]}
    >
      {children}
    </View>
  );
  if (isWrapping) {
    return group;
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0, flexShrink: 0 },
  group: { flexDirection: 'row', columnGap: spacing.sm },
  wrapping: { flexWrap: 'wrap' },
  inset: { paddingHorizontal: spacing.listMargin },
});
