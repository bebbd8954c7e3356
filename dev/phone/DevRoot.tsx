import { useEffect, useState } from 'react';
import { DevSettings } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from '../../App';
import { hideBootSplash } from '../../src/platform/native/hideBootSplash';
import { ThemeProvider } from '../../src/theme';
import { services } from './devPlatform';
import { selfTestContext } from './selfTestContext';
import { SelfTestScreen } from './SelfTestScreen';

export function DevRoot() {
  const [isSelfTestOpen, setIsSelfTestOpen] = useState(false);

  useEffect(() => {
    DevSettings.addMenuItem('Wardline: self-test', () => {
      hideBootSplash();
      setIsSelfTestOpen(true);
    });
  }, []);

  // The app is unmounted during the self-test, because its lock screen blocks screen capture.
  return isSelfTestOpen ? (
    <SafeAreaProvider>
      <ThemeProvider appearance="system">
        <SelfTestScreen
          context={selfTestContext}
          onClose={() => DevSettings.reload()}
        />
      </ThemeProvider>
    </SafeAreaProvider>
  ) : (
    <App services={services} onReady={hideBootSplash} />
  );
}
