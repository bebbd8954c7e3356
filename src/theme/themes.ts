import { darkColors, lightColors, type ThemeColors } from './colors';
import { radii, shadows, sizes, spacing } from './metrics';
import { typography } from './typography';

export type StatusTone =
  'neutral' | 'accent' | 'success' | 'warning' | 'danger';

function createTheme(colors: ThemeColors, isDark: boolean) {
  const tones: Record<StatusTone, { text: string; tint: string }> = {
    neutral: { text: colors.textSecondary, tint: colors.controlFill },
    accent: { text: colors.accentText, tint: colors.accentTint },
    success: { text: colors.successText, tint: colors.successTint },
    warning: { text: colors.warningText, tint: colors.warningTint },
    danger: { text: colors.dangerText, tint: colors.dangerTint },
  };
  return { isDark, colors, tones, typography, spacing, radii, sizes, shadows };
}

export type Theme = Readonly<ReturnType<typeof createTheme>>;

export const lightTheme: Theme = createTheme(lightColors, false);
export const darkTheme: Theme = createTheme(darkColors, true);
