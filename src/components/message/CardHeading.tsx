import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing, useTheme } from '../../theme';
import { AppText, type IconComponent } from '../../ui';

interface CardHeadingProps {
  icon: IconComponent;
  label: string;
  tone?: 'accent' | 'success' | 'warning';
  /** Shown at the end of the line. */
  children?: ReactNode;
}

/** The first line of a card. */
export function CardHeading({
  icon: Icon,
  label,
  tone = 'accent',
  children,
}: CardHeadingProps) {
  const { tones } = useTheme();
  return (
    <View style={styles.heading}>
      <View style={styles.kind}>
        <Icon size={16} strokeWidth={2.3} color={tones[tone].text} />
        <AppText variant="sectionLabel" weight="700" tone={tone}>
          {label}
        </AppText>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    minHeight: 26,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  kind: { flexDirection: 'row', alignItems: 'center', gap: 6 },
});
