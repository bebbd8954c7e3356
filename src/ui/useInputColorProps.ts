import type { TextInputProps } from 'react-native';
import { useTheme } from '../theme';

/** The TextInput props that match its placeholder, caret and keyboard to the theme. */
export function useInputColorProps() {
  const { colors, isDark } = useTheme();
  return {
    placeholderTextColor: colors.textTertiary,
    selectionColor: colors.accent,
    keyboardAppearance: isDark ? 'dark' : 'light',
  } satisfies TextInputProps;
}
