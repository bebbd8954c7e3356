import type { ReactNode } from 'react';
import { createThemedStyles } from '../../theme';
import { Pressable } from '../../ui';

interface CaseListCardProps {
  onPress: () => void;
  children: ReactNode;
  testID: string;
}

export function CaseListCard(props: CaseListCardProps) {
  const styles = useStyles();
  return (
    <Pressable
      {...props}
      role="button"
      style={({ pressed }) => [styles.card, pressed && styles.pressed]}
    />
  );
}

const useStyles = createThemedStyles(({ colors, radii, spacing }) => ({
  card: {
    gap: 6,
    marginHorizontal: spacing.listMargin,
    marginVertical: spacing.xs,
    padding: 14,
    borderRadius: radii.card,
    backgroundColor: colors.backgroundGrouped,
  },
  pressed: { backgroundColor: colors.controlFill },
}));
