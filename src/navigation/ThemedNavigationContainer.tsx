import {
  DefaultTheme,
  NavigationContainer,
  type NavigationContainerRef,
} from '@react-navigation/native';
import { useMemo, type ReactNode, type Ref } from 'react';
import { useTheme } from '../theme';
import type { MainStackParamList } from './routes/types';

interface ThemedNavigationContainerProps {
  ref?: Ref<NavigationContainerRef<MainStackParamList>>;
  children: ReactNode;
}

export function ThemedNavigationContainer({
  ref,
  children,
}: ThemedNavigationContainerProps) {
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
      ref={ref}
      theme={navigationTheme}
      documentTitle={{ enabled: false }}
    >
      {children}
    </NavigationContainer>
  );
}
