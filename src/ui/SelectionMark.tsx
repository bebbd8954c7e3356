import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { createThemedStyles, useTheme } from '../theme';

interface SelectionMarkProps {
  isChecked: boolean;
  kind?: 'checkbox' | 'radio';
}

/** Decorative: the enclosing control has the role and the checked state. */
export function SelectionMark({
  isChecked,
  kind = 'checkbox',
}: SelectionMarkProps) {
  const { colors } = useTheme();
  const styles = useStyles();
  return (
    <View aria-hidden style={[styles.ring, isChecked && styles.checked]}>
      {isChecked &&
        (kind === 'radio' ? (
          <View style={styles.dot} />
        ) : (
          <Check size={15} strokeWidth={3.2} color={colors.textOnAccent} />
        ))}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  ring: {
    width: 24,
    height: 24,
    borderRadius: 12,
    borderWidth: 1.5,
    borderColor: colors.iconMuted,
    alignItems: 'center',
    justifyContent: 'center',
  },
  checked: { borderWidth: 0, backgroundColor: colors.accentStrong },
  dot: {
    width: 10,
    height: 10,
    borderRadius: 5,
    backgroundColor: colors.textOnAccent,
  },
}));
