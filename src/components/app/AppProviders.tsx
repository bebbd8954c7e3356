import type { ReactNode } from 'react';
import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as ReduxProvider } from 'react-redux';
import { mergeRegistry } from '../../bootstrap/registries/mergeRegistry';
import type { ScreenServices } from '../../bootstrap/screenServices';
import { useAppSelector } from '../../hooks/useAppSelector';
import { ServicesContext } from '../../hooks/useServices';
import { ThemeProvider, useTheme } from '../../theme';
import { DoubleTapGuard, HapticsProvider } from '../../ui';
import type { PayloadViews } from '../payloads/payloadView';
import { PayloadViewsContext } from '../payloads/usePayloadViews';
import * as payloadViews from './payloadViews';

const PAYLOAD_VIEWS: PayloadViews = mergeRegistry(payloadViews);

interface AppProvidersProps {
  services: ScreenServices;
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
                  <PayloadViewsContext value={PAYLOAD_VIEWS}>
                    <DoubleTapGuard>{children}</DoubleTapGuard>
                  </PayloadViewsContext>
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
