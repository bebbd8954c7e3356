import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';
import type { Services } from '../../bootstrap/createServices';
import { useAppSelector } from '../../hooks/useAppSelector';
import { ServicesContext } from '../../hooks/useServices';
import { ThemeProvider, useTheme } from '../../theme';
import { DoubleTapGuard, HapticsProvider } from '../../ui';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

export function AppProviders({ services, children }: AppProvidersProps) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <ReduxProvider store={services.appStore}>
            <PreferredThemeProvider>
              <HapticsProvider haptics={services.platform.haptics}>
                <ServicesContext value={services}>
                  <DoubleTapGuard>{children}</DoubleTapGuard>
                </ServicesContext>
              </HapticsProvider>
            </PreferredThemeProvider>
          </ReduxProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function PreferredThemeProvider({ children }: { children: ReactNode }) {
  const appearance = useAppSelector(state => state.preferences.appearance);
  return (
    <ThemeProvider appearance={appearance}>
      <ThemedStatusBar />
      {children}
    </ThemeProvider>
  );
}

function ThemedStatusBar() {
  const { isDark } = useTheme();
  return <StatusBar barStyle={isDark ? 'light-content' : 'dark-content'} />;
}
