import type { ViewStyle } from 'react-native';
import { useTheme } from '../theme';
import { useControlColor } from './surface';

/** The fill and border of a text field or a code box. */
export function useFieldFrameStyle(
  isFocused: boolean,
  hasError: boolean,
): ViewStyle {
  const { colors } = useTheme();
  const backgroundColor = useControlColor();
  const validBorderColor = isFocused ? colors.accent : backgroundColor;
  return {
    backgroundColor,
    borderWidth: 2,
    borderColor: hasError ? colors.danger : validBorderColor,
  };
}
