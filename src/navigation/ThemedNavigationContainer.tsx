import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { useMemo, type ReactNode } from 'react';
import { useTheme } from '../theme';

export function ThemedNavigationContainer({
  children,
}: {
  children: ReactNode;
}) {
  const { colors, isDark } = useTheme();
  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: {
        primary: colors.accent,
        background: colors.backgroundPrimary,
        card: colors.backgroundPrimary,
        text: colors.textPrimary,
        border: colors.separator,
        notification: colors.accentStrong,
      },
    }),
    [colors, isDark],
  );
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
