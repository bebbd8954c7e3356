import { StyleSheet, View } from 'react-native';
import {
  COMPACT_MAX_FONT_SCALE,
  createThemedStyles,
  useTheme,
} from '../../theme';
import { AppText, Pressable } from '../../ui';
import type { MenuAction } from './menuActions';

interface MenuCardProps {
  actions: readonly MenuAction[];
  onSelect: (name: string) => void;
}

export function MenuCard({ actions, onSelect }: MenuCardProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View style={styles.card}>
      {actions.map(({ name, getLabel, icon: Icon, isDestructive }, index) => (
        <Pressable
          key={name}
          role="button"
          onPress={() => onSelect(name)}
          style={({ pressed }) => [
            styles.row,
            index > 0 && styles.separated,
            pressed && styles.pressed,
          ]}
        >
          <AppText
            variant="menuItem"
            tone={isDestructive ? 'danger' : 'primary'}
            maxFontSizeMultiplier={COMPACT_MAX_FONT_SCALE}
            style={styles.label}
          >
            {getLabel()}
          </AppText>
          <Icon
            size={19}
            color={isDestructive ? colors.dangerText : colors.textPrimary}
          />
        </Pressable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    card: {
      width: 250,
      overflow: 'hidden',
      borderRadius: radii.menu,
      backgroundColor: colors.backgroundElevated,
      boxShadow: shadows.menu,
    },
    row: {
      minHeight: sizes.menuRow,
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      paddingHorizontal: spacing.lg,
    },
    separated: {
      borderTopWidth: StyleSheet.hairlineWidth,
      borderTopColor: colors.separator,
    },
    pressed: { backgroundColor: colors.separator },
    label: { flex: 1 },
  }),
);
